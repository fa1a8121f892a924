//! HTTP plumbing that belongs to no domain.

mod client_ip;
mod json_body;
mod middleware;
pub mod routes;

pub use client_ip::get_client_ip;
pub use json_body::JsonBody;
pub use middleware::{RequestSpan, build_cors, build_default_headers};
pub use routes::{STATIC_FILES, configure_routes};
