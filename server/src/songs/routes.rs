use actix_web::http::header::ContentType;
use actix_web::{HttpResponse, get, put, web};
use actix_web_lab::extract::{Query, QueryDeserializeError};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::VersionedSong;
use super::pull::{Cursor, PullResponse, read_page};
use super::push::store_song;
use super::validation::validate_song;
use crate::auth::Session;
use crate::error::{ApiError, ErrorResponse};
use crate::http::JsonBody;
use crate::state::AppState;

pub fn configure_routes(routes: &mut web::ServiceConfig) {
    routes.service(pull_songs).service(push_song);
}

#[derive(Serialize, ToSchema)]
struct PushResponse {
    /// Names the database's history. It changes when a backup is restored.
    epoch: Uuid,
}

/// Pull the songs that changed after a cursor
#[utoipa::path(
    tag = "songs",
    security(("bearer" = [])),
    params(Cursor),
    responses(
        (status = 200, description = "A page of changes", body = PullResponse),
        (status = 410, description = "The cursor precedes a purged tombstone: pull from 0. The body has `epoch`", body = ErrorResponse),
        (status = 422, description = "`since` or `baseline` is invalid", body = ErrorResponse),
        Session,
    )
)]
#[get("/songs")]
pub async fn pull_songs(
    state: web::Data<AppState>,
    session: Session,
    cursor: Result<Query<Cursor>, QueryDeserializeError>,
) -> Result<HttpResponse, ApiError> {
    let cursor = cursor.map_err(|error| ApiError::invalid_field(error.path(), error.source()))?;
    let page = state
        .database
        .run(async |connection| read_page(connection, session.account_id, &cursor).await)
        .await?;
    Ok(HttpResponse::Ok()
        .content_type(ContentType::json())
        .body(page.to_json()))
}

/// Push one song or tombstone
///
/// The push is idempotent. Of two concurrent edits the higher `revision` wins, then the later
/// `updatedAt`, and the other is kept as a conflict copy. The result arrives by pull.
#[utoipa::path(
    tag = "songs",
    security(("bearer" = [])),
    params(("id" = Uuid, Path, description = "Equal to `song.id`")),
    request_body = VersionedSong,
    responses(
        (status = 200, description = "The song is merged", body = PushResponse),
        (status = 400, description = "The body is not well-formed JSON", body = ErrorResponse),
        (status = 413, description = "The body exceeds 1 MiB", body = ErrorResponse),
        (status = 422, description = "A field is invalid, or the account holds 10,000 songs", body = ErrorResponse),
        Session,
    )
)]
#[put("/songs/{id}")]
pub async fn push_song(
    state: web::Data<AppState>,
    session: Session,
    id: web::Path<String>,
    body: JsonBody,
) -> Result<HttpResponse, ApiError> {
    let mut incoming: VersionedSong = body.parse().await?;
    if id.parse() != Ok(incoming.song.id) {
        return Err(ApiError::invalid_field(
            "song.id",
            "must equal the id in the path",
        ));
    }
    incoming.version.validate()?;
    if incoming.song.deleted {
        incoming.song.clear_content();
    } else {
        validate_song(&incoming.song)?;
    }

    let now = state.clock.now();
    let epoch = state
        .database
        .run(async |connection| store_song(connection, session.account_id, incoming, now).await)
        .await?;
    Ok(HttpResponse::Ok().json(PushResponse { epoch }))
}
