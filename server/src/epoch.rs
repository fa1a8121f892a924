//! The epoch names the database's history. A device that sees it change pushes all its songs again.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use crate::database::Database;
use crate::error::ApiError;
use crate::events::{Notification, publish_notification};
use crate::schema::database_epoch;

/// Replaces the epoch with a random one and wakes every event stream.
pub async fn rotate_epoch(database: &Database) -> Result<Uuid, ApiError> {
    let epoch = Uuid::new_v4();
    database
        .run(async |connection| {
            diesel::update(database_epoch::table)
                .set(database_epoch::epoch.eq(epoch))
                .execute(connection)
                .await?;
            publish_notification(connection, &Notification::EpochChanged).await
        })
        .await?;
    Ok(epoch)
}
