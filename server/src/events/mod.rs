//! Change events. A write sends a PostgreSQL notification, every instance's listener hands it to
//! its hub, and the hub wakes that account's server-sent event streams.

mod hub;
mod notifications;
pub mod routes;

pub use hub::EventHub;
pub use notifications::{Notification, publish_notification, relay_notifications};
pub use routes::configure_routes;
