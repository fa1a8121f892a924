//! Carries notifications between instances by LISTEN/NOTIFY.

use std::convert::Infallible;
use std::pin::pin;
use std::time::Duration;

use anyhow::anyhow;
use diesel::sql_types::Text;
use diesel_async::{AsyncPgConnection, RunQueryDsl, SimpleAsyncConnection};
use futures_util::StreamExt;
use serde::{Deserialize, Serialize};
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::hub::{EventHub, Signal};
use crate::error::ApiError;
use crate::state::AppState;

const CHANNEL: &str = "fifthwise_events";
pub(super) const RETRY_DELAY: Duration = Duration::from_secs(1);

diesel::define_sql_function! {
    // The function returns `void`, for which Diesel has no type. The result is never read.
    fn pg_notify(channel: Text, payload: Text) -> Text;
}

#[derive(Deserialize, Serialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Notification {
    SongsChanged { account_id: Uuid, revision: i64 },
    SessionEnded { account_id: Uuid },
    EpochChanged,
}

/// Sends `notification` to every instance. In a transaction, PostgreSQL delivers it at commit.
pub async fn publish_notification(
    connection: &mut AsyncPgConnection,
    notification: &Notification,
) -> Result<(), ApiError> {
    let payload = serde_json::to_string(notification).map_err(ApiError::internal)?;
    diesel::select(pg_notify(CHANNEL, payload))
        .execute(connection)
        .await?;
    Ok(())
}

/// Hands notifications to the hub until it is dropped, and reconnects after every failure.
pub async fn relay_notifications(state: &AppState) -> Infallible {
    loop {
        let Err(error) = listen_until_failure(state).await;
        tracing::warn!(
            cause = error.describe_cause(),
            "event listener is reconnecting"
        );
        sleep(RETRY_DELAY).await;
    }
}

async fn listen_until_failure(state: &AppState) -> Result<Infallible, ApiError> {
    let AppState {
        database,
        event_hub,
        ..
    } = state;
    let mut connection = database.open_dedicated_connection().await?;
    let listen = format!("LISTEN {CHANNEL}");
    database
        .apply_timeout(async { Ok(connection.batch_execute(&listen).await?) })
        .await?;
    // Notifications sent while this instance was not listening are lost.
    event_hub.reload_all_streams();

    loop {
        match timeout(
            event_hub.heartbeat_interval,
            receive_payload(&mut connection),
        )
        .await
        {
            Ok(payload) => dispatch_payload(event_hub, &payload?),
            // Only a query reveals a connection that the network dropped silently.
            Err(_) => {
                database
                    .apply_timeout(async { Ok(connection.batch_execute("SELECT 1").await?) })
                    .await?;
            }
        }
    }
}

async fn receive_payload(connection: &mut AsyncPgConnection) -> Result<String, ApiError> {
    match pin!(connection.notifications_stream()).next().await {
        Some(notification) => Ok(notification?.payload),
        None => Err(ApiError::DatabaseUnavailable(anyhow!("connection closed"))),
    }
}

fn dispatch_payload(event_hub: &EventHub, payload: &str) {
    match serde_json::from_str(payload) {
        Ok(Notification::SongsChanged {
            account_id,
            revision,
        }) => event_hub.signal_account(account_id, Signal::Revision(revision)),
        Ok(Notification::SessionEnded { account_id }) => {
            event_hub.signal_account(account_id, Signal::Reload);
        }
        Ok(Notification::EpochChanged) => event_hub.reload_all_streams(),
        Err(error) => tracing::warn!(%error, "ignored an unknown notification"),
    }
}
