//! The Fifthwise sync server: sign-in by emailed code, song storage and merge, and change events.

#![deny(clippy::unwrap_used, clippy::expect_used, clippy::panic)]

pub mod application;
pub mod clock;
pub mod config;
pub mod database;
pub mod epoch;
pub mod error;
pub mod jobs;
pub mod openapi;

mod auth;
mod events;
mod http;
mod schema;
mod songs;
mod state;
mod workers;
