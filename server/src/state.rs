use std::sync::Arc;

use ipnet::IpNet;

use crate::auth::{CodeHasher, Mailer};
use crate::clock::Clock;
use crate::database::Database;
use crate::events::EventHub;

/// The dependencies of request handlers. Clones share every one of them.
#[derive(Clone)]
pub struct AppState {
    pub clock: Arc<dyn Clock>,
    pub code_hasher: CodeHasher,
    pub database: Database,
    pub event_hub: EventHub,
    pub mailer: Mailer,
    pub trusted_proxies: Vec<IpNet>,
}
