//! Stores a pushed song.

use chrono::{DateTime, Utc};
use diesel::dsl::exists;
use diesel::prelude::*;
use diesel::upsert::excluded;
use diesel_async::{AsyncConnection, AsyncPgConnection, RunQueryDsl};
use uuid::Uuid;

use super::account_state::AccountState;
use super::merge::{MergeOutcome, merge_songs};
use super::model::VersionedSong;
use crate::error::ApiError;
use crate::events::{Notification, publish_notification};
use crate::schema::{accounts, songs};

/// Tombstones do not count, so deleting a song frees its share at once.
const MAX_LIVE_SONG_COUNT: i64 = 10_000;

/// Merges `incoming` into the account in one transaction, and returns the database's epoch.
pub async fn store_song(
    connection: &mut AsyncPgConnection,
    account_id: Uuid,
    incoming: VersionedSong,
    now: DateTime<Utc>,
) -> Result<Uuid, ApiError> {
    let transaction = connection.transaction(async move |connection| {
        let account = AccountState::lock(connection, account_id).await?;
        let stored = find_song(connection, account_id, incoming.song.id).await?;
        let was_live = stored.as_ref().is_some_and(|stored| !stored.song.deleted);
        let Some(outcome) = merge_songs(stored, incoming) else {
            return Ok(account.epoch);
        };

        let writes = list_writes(connection, account_id, outcome).await?;
        let mut revision = account.revision;
        for write in &writes {
            revision += 1;
            upsert_song(connection, account_id, revision, write, now).await?;
        }
        let live_write_count = writes.iter().filter(|write| !write.song.deleted).count();
        if live_write_count > usize::from(was_live) {
            check_quota(connection, account_id).await?;
        }
        advance_account_revision(connection, account_id, revision).await?;
        Ok(account.epoch)
    });
    transaction.await
}

async fn find_song(
    connection: &mut AsyncPgConnection,
    account_id: Uuid,
    song_id: Uuid,
) -> Result<Option<VersionedSong>, ApiError> {
    let row: Option<(String, String)> = songs::table
        .find((account_id, song_id))
        .select((songs::song_json, songs::version_json))
        .get_result(connection)
        .await
        .optional()?;
    let Some((song_json, version_json)) = row else {
        return Ok(None);
    };
    Ok(Some(VersionedSong {
        song: serde_json::from_str(&song_json).map_err(ApiError::internal)?,
        version: serde_json::from_str(&version_json).map_err(ApiError::internal)?,
    }))
}

/// Lists the conflict copy, unless it exists, and then the winner. A stored winner is written
/// again too, so that the losing device's next pull receives it.
async fn list_writes(
    connection: &mut AsyncPgConnection,
    account_id: Uuid,
    outcome: MergeOutcome,
) -> Result<Vec<VersionedSong>, ApiError> {
    // Two valid vectors can merge into one with too many devices.
    outcome.winner.version.validate()?;
    if let Some(copy) = outcome.conflict_copy {
        let query = diesel::select(exists(songs::table.find((account_id, copy.song.id))));
        if !query.get_result::<bool>(connection).await? {
            return Ok(vec![copy, outcome.winner]);
        }
    }
    Ok(vec![outcome.winner])
}

async fn upsert_song(
    connection: &mut AsyncPgConnection,
    account_id: Uuid,
    account_revision: i64,
    VersionedSong { song, version }: &VersionedSong,
    now: DateTime<Utc>,
) -> Result<(), ApiError> {
    diesel::insert_into(songs::table)
        .values((
            songs::account_id.eq(account_id),
            songs::id.eq(song.id),
            songs::account_revision.eq(account_revision),
            songs::song_json.eq(serde_json::to_string(song).map_err(ApiError::internal)?),
            songs::version_json.eq(serde_json::to_string(version).map_err(ApiError::internal)?),
            songs::deleted_at.eq(song.deleted.then_some(now)),
        ))
        .on_conflict((songs::account_id, songs::id))
        .do_update()
        .set((
            songs::account_revision.eq(excluded(songs::account_revision)),
            songs::song_json.eq(excluded(songs::song_json)),
            songs::version_json.eq(excluded(songs::version_json)),
            songs::deleted_at.eq(excluded(songs::deleted_at)),
        ))
        .execute(connection)
        .await?;
    Ok(())
}

/// Runs after the writes; its error rolls them back.
async fn check_quota(connection: &mut AsyncPgConnection, account_id: Uuid) -> Result<(), ApiError> {
    let live_song_count: i64 = songs::table
        .filter(songs::account_id.eq(account_id))
        .filter(songs::deleted_at.is_null())
        .count()
        .get_result(connection)
        .await?;
    if live_song_count > MAX_LIVE_SONG_COUNT {
        return Err(ApiError::QuotaExceeded {
            limit: MAX_LIVE_SONG_COUNT,
        });
    }
    Ok(())
}

async fn advance_account_revision(
    connection: &mut AsyncPgConnection,
    account_id: Uuid,
    revision: i64,
) -> Result<(), ApiError> {
    diesel::update(accounts::table.find(account_id))
        .set(accounts::revision.eq(revision))
        .execute(connection)
        .await?;
    let notification = Notification::SongsChanged {
        account_id,
        revision,
    };
    publish_notification(connection, &notification).await
}
