//! Sign-in by emailed code, sessions and account deletion.

mod accounts;
mod codes;
mod email;
mod hashing;
mod mailer;
mod rate_limits;
pub mod routes;
mod sessions;

pub use codes::delete_expired_codes;
pub use hashing::CodeHasher;
pub use mailer::Mailer;
pub use rate_limits::delete_ended_windows;
pub use routes::configure_routes;
pub use sessions::{Session, delete_idle_sessions};
