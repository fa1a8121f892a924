//! Purges old tombstones.

use chrono::{DateTime, TimeDelta, Utc};
use diesel::prelude::*;
use diesel_async::{AsyncConnection, AsyncPgConnection, RunQueryDsl};
use uuid::Uuid;

use crate::database::Database;
use crate::error::ApiError;
use crate::schema::{accounts, songs};

const TOMBSTONE_RETENTION: TimeDelta = TimeDelta::days(30);

/// Returns the number of purged tombstones. Each account has a short transaction of its own.
pub async fn purge_tombstones(database: &Database, now: DateTime<Utc>) -> Result<usize, ApiError> {
    let cutoff = now - TOMBSTONE_RETENTION;
    let query = songs::table
        .filter(songs::deleted_at.le(cutoff))
        .select(songs::account_id)
        .distinct();
    let account_ids: Vec<Uuid> = database
        .run(async move |connection| Ok(query.load(connection).await?))
        .await?;

    let mut tombstone_count = 0;
    for account_id in account_ids {
        tombstone_count += database
            .run(async move |connection| Ok(purge_account(connection, account_id, cutoff).await?))
            .await?;
    }
    Ok(tombstone_count)
}

async fn purge_account(
    connection: &mut AsyncPgConnection,
    account_id: Uuid,
    cutoff: DateTime<Utc>,
) -> QueryResult<usize> {
    let transaction = connection.transaction(async move |connection| {
        let account = accounts::table.find(account_id);
        // The account row is locked first, as in a push, so the two cannot deadlock.
        let lock = account.select(accounts::id).for_no_key_update();
        lock.execute(connection).await?;

        let revisions: Vec<i64> = diesel::delete(songs::table)
            .filter(songs::account_id.eq(account_id))
            .filter(songs::deleted_at.le(cutoff))
            .returning(songs::account_revision)
            .get_results(connection)
            .await?;
        if let Some(&highest_revision) = revisions.iter().max() {
            diesel::update(account.filter(accounts::purged_revision.lt(highest_revision)))
                .set(accounts::purged_revision.eq(highest_revision))
                .execute(connection)
                .await?;
        }
        Ok(revisions.len())
    });
    transaction.await
}
