//! Sessions and their bearer tokens, `<session id>.<256-bit secret in hex>`.

use std::collections::BTreeMap;

use actix_web::dev::Payload;
use actix_web::http::header;
use actix_web::{FromRequest, HttpRequest, web};
use anyhow::anyhow;
use chrono::{DateTime, TimeDelta, Utc};
use diesel::prelude::*;
use diesel_async::{AsyncPgConnection, RunQueryDsl};
use futures_util::future::LocalBoxFuture;
use hex::FromHex;
use rand::TryRng;
use rand::rngs::SysRng;
use utoipa::openapi::{Content, Ref, RefOr, Response, ResponseBuilder, ResponsesBuilder};
use utoipa::{IntoResponses, ToSchema};
use uuid::Uuid;

use super::hashing::{hash_session_secret, verify_session_secret};
use crate::database::Database;
use crate::error::{ApiError, ErrorResponse};
use crate::events::{Notification, publish_notification};
use crate::schema::sessions;
use crate::state::AppState;

const IDLE_LIFETIME: TimeDelta = TimeDelta::days(90);
/// `last_used_at` is written at most this often, so that most requests only read the session.
const LAST_USED_RESOLUTION: TimeDelta = TimeDelta::hours(1);

type Secret = [u8; 32];

/// An authenticated session. As an extractor, it answers 401 without a valid bearer token.
#[derive(Clone, Copy)]
pub struct Session {
    pub id: Uuid,
    pub account_id: Uuid,
}

impl FromRequest for Session {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let state = request
                .app_data::<web::Data<AppState>>()
                .ok_or_else(|| ApiError::internal(anyhow!("AppState is not registered")))?;
            let (id, secret) = parse_bearer_token(&request).ok_or(ApiError::Unauthorized)?;
            let now = state.clock.now();
            state
                .database
                .run(async |connection| authenticate_session(connection, id, &secret, now).await)
                .await
        })
    }
}

/// Documents the extractor's errors on each route that lists `Session` among its responses.
impl IntoResponses for Session {
    fn responses() -> BTreeMap<String, RefOr<Response>> {
        let describe_error = |description| {
            let content = Content::new(Some(Ref::from_schema_name(ErrorResponse::name())));
            ResponseBuilder::new()
                .description(description)
                .content("application/json", content)
        };
        ResponsesBuilder::new()
            .response("401", describe_error("The token is invalid"))
            .response("503", describe_error("The database is unavailable"))
            .build()
            .into()
    }
}

fn parse_bearer_token(request: &HttpRequest) -> Option<(Uuid, Secret)> {
    let authorization = request.headers().get(header::AUTHORIZATION)?;
    let (scheme, token) = authorization.to_str().ok()?.split_once(' ')?;
    if !scheme.eq_ignore_ascii_case("Bearer") {
        return None;
    }
    let (id, secret) = token.split_once('.')?;
    Some((id.parse().ok()?, Secret::from_hex(secret).ok()?))
}

async fn authenticate_session(
    connection: &mut AsyncPgConnection,
    id: Uuid,
    secret: &Secret,
    now: DateTime<Utc>,
) -> Result<Session, ApiError> {
    let (account_id, secret_hash, last_used_at): (Uuid, String, DateTime<Utc>) = sessions::table
        .find(id)
        .select((
            sessions::account_id,
            sessions::secret_hash,
            sessions::last_used_at,
        ))
        .get_result(connection)
        .await
        .optional()?
        .ok_or(ApiError::Unauthorized)?;

    let idle_time = now - last_used_at;
    if idle_time >= IDLE_LIFETIME || !verify_session_secret(secret, &secret_hash)? {
        return Err(ApiError::Unauthorized);
    }
    if idle_time >= LAST_USED_RESOLUTION {
        diesel::update(sessions::table.find(id))
            .set(sessions::last_used_at.eq(now))
            .execute(connection)
            .await?;
    }
    Ok(Session { id, account_id })
}

/// Creates a session and returns its bearer token.
pub async fn create_session(
    connection: &mut AsyncPgConnection,
    account_id: Uuid,
    now: DateTime<Utc>,
) -> Result<String, ApiError> {
    let id = Uuid::new_v4();
    let mut secret = Secret::default();
    SysRng
        .try_fill_bytes(&mut secret)
        .map_err(ApiError::internal)?;
    diesel::insert_into(sessions::table)
        .values((
            sessions::id.eq(id),
            sessions::account_id.eq(account_id),
            sessions::secret_hash.eq(hash_session_secret(&secret)?),
            sessions::last_used_at.eq(now),
        ))
        .execute(connection)
        .await?;
    Ok(format!("{id}.{}", hex::encode(secret)))
}

/// Deletes the session and ends its event streams on every instance.
pub async fn revoke_session(
    connection: &mut AsyncPgConnection,
    session: Session,
) -> Result<(), ApiError> {
    diesel::delete(sessions::table.find(session.id))
        .execute(connection)
        .await?;
    let account_id = session.account_id;
    publish_notification(connection, &Notification::SessionEnded { account_id }).await
}

pub async fn delete_idle_sessions(
    database: &Database,
    now: DateTime<Utc>,
) -> Result<usize, ApiError> {
    let idle = sessions::table.filter(sessions::last_used_at.le(now - IDLE_LIFETIME));
    database.execute(diesel::delete(idle)).await
}
