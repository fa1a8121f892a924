use actix_web::{Responder, get, web};
use actix_web_lab::sse::{self, Sse};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use futures_util::{StreamExt, stream};

use super::hub::{Signal, Subscription};
use super::notifications::RETRY_DELAY;
use crate::auth::Session;
use crate::database::Database;
use crate::error::{ApiError, ErrorResponse};
use crate::schema::{accounts, sessions};
use crate::state::AppState;

pub fn configure_routes(routes: &mut web::ServiceConfig) {
    routes.service(stream_events);
}

/// Stream the account revision
///
/// Each event's data is the account revision in decimal: first the current one, then one after each
/// change. A revision can repeat or be skipped; every event means "pull now". A comment is sent as
/// a heartbeat, by default every 15 s. The stream ends with its session.
#[utoipa::path(
    tag = "songs",
    security(("bearer" = [])),
    responses(
        (status = 200, description = "Server-sent events", content_type = "text/event-stream", body = String),
        (status = 429, description = "The account has 10 open streams", body = ErrorResponse),
        Session,
    )
)]
#[get("/events")]
pub async fn stream_events(
    state: web::Data<AppState>,
    session: Session,
) -> Result<impl Responder, ApiError> {
    // Subscribing before the read leaves no gap in which a change is missed.
    let subscription = state.event_hub.subscribe(session.account_id)?;
    let current_revision = find_account_revision(&state.database, session)
        .await?
        .ok_or(ApiError::Unauthorized)?;

    let watcher = RevisionWatcher {
        database: state.database.clone(),
        session,
        subscription,
    };
    let later_revisions = stream::unfold(watcher, async |mut watcher| {
        Some((watcher.wait_for_revision().await?, watcher))
    });
    let events = stream::iter([current_revision])
        .chain(later_revisions)
        .map(|revision| sse::Data::new(revision.to_string()).into())
        .take_until(state.event_hub.wait_until_closed());

    Ok(Sse::from_infallible_stream(events)
        .with_keep_alive(state.event_hub.heartbeat_interval)
        .customize()
        // nginx buffers responses unless told otherwise.
        .insert_header(("X-Accel-Buffering", "no")))
}

struct RevisionWatcher {
    database: Database,
    session: Session,
    subscription: Subscription,
}

impl RevisionWatcher {
    /// Returns the next account revision to send, or `None` when the session has ended.
    async fn wait_for_revision(&mut self) -> Option<i64> {
        if let Signal::Revision(revision) = self.subscription.receive_signal().await {
            return Some(revision);
        }
        loop {
            match find_account_revision(&self.database, self.session).await {
                Ok(revision) => return revision,
                // The stream stays open through a database outage, which the listener logs.
                Err(_) => tokio::time::sleep(RETRY_DELAY).await,
            }
        }
    }
}

/// Returns `None` when the session no longer exists.
async fn find_account_revision(
    database: &Database,
    session: Session,
) -> Result<Option<i64>, ApiError> {
    let query = sessions::table
        .find(session.id)
        .inner_join(accounts::table)
        .select(accounts::revision);
    database
        .run(async |connection| Ok(query.get_result(connection).await.optional()?))
        .await
}
