//! Songs: their wire format, the merge of concurrent edits, and the pull cursor.

mod account_state;
mod chord_quality;
mod fields;
mod merge;
mod model;
mod pull;
mod purge;
mod push;
pub mod routes;
mod validation;
mod version;

pub use purge::purge_tombstones;
pub use routes::configure_routes;
