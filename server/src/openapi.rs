//! The OpenAPI document, generated from the handlers and their types.

use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::{Modify, OpenApi};

use crate::{auth, events, http, songs};

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Fifthwise sync API",
        description = "Sign-in by emailed code, and song sync between an account's devices."
    ),
    paths(
        auth::routes::request_code,
        auth::routes::verify_code,
        auth::routes::delete_session,
        auth::routes::delete_account,
        songs::routes::pull_songs,
        songs::routes::push_song,
        events::routes::stream_events,
        http::routes::check_health,
    ),
    modifiers(&BearerScheme)
)]
struct ApiDocument;

struct BearerScheme;

impl Modify for BearerScheme {
    fn modify(&self, document: &mut utoipa::openapi::OpenApi) {
        let scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
        let components = document.components.get_or_insert_default();
        components.add_security_scheme("bearer", scheme);
    }
}

/// Returns the contents of `openapi.json`.
pub fn render_document() -> serde_json::Result<String> {
    let mut document = ApiDocument::openapi();
    // Otherwise the document carries a licence with an empty name.
    document.info.license = None;
    Ok(document.to_pretty_json()? + "\n")
}
