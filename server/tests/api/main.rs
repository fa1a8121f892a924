//! Black-box tests. Each one starts a real server with a database, an SMTP server and a clock of
//! its own. They share one binary, because linking dominates the build time.

mod account;
mod cleanup;
mod concurrency;
mod configuration;
mod cursor;
mod events;
mod limits;
mod merge;
mod migrations;
mod outage;
mod pages;
mod process;
mod rate_limits;
mod sessions;
mod sign_in;
mod support;
mod validation;
