mod app;
mod client;
mod database;
mod event_stream;
mod mail_sink;
mod process;
mod proxy;
mod songs;
mod wait;

pub use app::{EMAIL, TestApp, TestServer};
pub use client::{ApiClient, ApiResponse};
pub use database::TestDatabase;
pub use mail_sink::MailSink;
pub use process::{ServerProcess, build_command, build_variables};
pub use proxy::{DatabaseProxy, ProxyMode};
pub use songs::{Edit, LAPTOP, PHONE, TABLET, build_largest_song};
pub use wait::wait_until;
