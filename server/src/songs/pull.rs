//! Reads a page of changes after a cursor.

use diesel::prelude::*;
use diesel::sql_types::Text;
use diesel_async::{AsyncPgConnection, RunQueryDsl};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::account_state::AccountState;
use super::fields::AccountRevision;
use super::model::VersionedSong;
use crate::error::ApiError;
use crate::schema::songs;

const MAX_PAGE_SONG_COUNT: i64 = 100;
const MAX_PAGE_BYTES: i32 = 1024 * 1024;

diesel::define_sql_function! {
    /// Reads the length from the value's header, without fetching or decompressing the value.
    fn octet_length(value: Text) -> Integer;
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct Cursor {
    /// The previous response's `nextSince`. Omit it, or send 0, to pull everything.
    #[param(value_type = Option<i64>, minimum = 0)]
    since: Option<AccountRevision>,
    /// The previous response's `baseline`. Ignored when `since` is 0.
    #[param(value_type = Option<i64>, minimum = 0)]
    baseline: Option<AccountRevision>,
}

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct PullResponse {
    /// In account revision order: at most 100, and at most 1 MiB unless there is only one.
    #[schema(value_type = Vec<VersionedSong>)]
    changes: Vec<StoredChange>,
    /// The next request's `since`.
    next_since: i64,
    /// The account revision at which the pull from 0 began.
    baseline: i64,
    has_more: bool,
    /// Names the database's history. It changes when a backup is restored.
    epoch: Uuid,
}

/// A [`VersionedSong`] as stored.
#[derive(Queryable)]
struct StoredChange {
    song_json: String,
    version_json: String,
}

impl StoredChange {
    /// An upper bound on the bytes that this change adds to a page.
    fn count_bytes(&self) -> usize {
        self.song_json.len() + self.version_json.len() + r#",{"song":,"version":}]}"#.len()
    }
}

impl PullResponse {
    /// Splices the stored JSON in verbatim. It was validated when it was pushed, and serde's
    /// `RawValue` would spend a third of a full page's CPU time on scanning it again.
    pub fn to_json(&self) -> String {
        let mut json = format!(
            r#"{{"nextSince":{},"baseline":{},"hasMore":{},"epoch":"{}","changes":["#,
            self.next_since, self.baseline, self.has_more, self.epoch
        );
        // One allocation: growing by doubling would copy the page again.
        json.reserve(self.changes.iter().map(StoredChange::count_bytes).sum());
        for (index, change) in self.changes.iter().enumerate() {
            if index > 0 {
                json.push(',');
            }
            json.extend([r#"{"song":"#, &change.song_json]);
            json.extend([r#","version":"#, &change.version_json, "}"]);
        }
        json + "]}"
    }
}

/// Reads the counters and the songs from one snapshot, so that `nextSince` matches the page.
pub async fn read_page(
    connection: &mut AsyncPgConnection,
    account_id: Uuid,
    cursor: &Cursor,
) -> Result<PullResponse, ApiError> {
    let mut transaction = connection.build_transaction().repeatable_read().read_only();
    transaction
        .run(async |connection| {
            let account = AccountState::read(connection, account_id).await?;
            let since = cursor.since.map_or(0, i64::from);
            let baseline = match since {
                0 => account.revision,
                _ => cursor.baseline.map_or(0, i64::from),
            };
            if since.max(baseline) < account.purged_revision {
                return Err(ApiError::CursorExpired {
                    epoch: account.epoch,
                });
            }

            let page_end = find_page_end(connection, account_id, since).await?;
            let next_since = page_end.unwrap_or(account.revision);
            Ok(PullResponse {
                changes: load_changes(connection, account_id, since, next_since).await?,
                next_since,
                baseline,
                has_more: page_end.is_some(),
                epoch: account.epoch,
            })
        })
        .await
}

/// Returns the last account revision that fits the page, or `None` if every change fits.
async fn find_page_end(
    connection: &mut AsyncPgConnection,
    account_id: Uuid,
    since: i64,
) -> QueryResult<Option<i64>> {
    let byte_count = octet_length(songs::song_json) + octet_length(songs::version_json);
    let sizes: Vec<(i64, i32)> = songs::table
        .filter(songs::account_id.eq(account_id))
        .filter(songs::account_revision.gt(since))
        .order(songs::account_revision)
        .limit(MAX_PAGE_SONG_COUNT + 1)
        .select((songs::account_revision, byte_count))
        .load(connection)
        .await?;

    let mut page_bytes = 0;
    let mut last_revision = None;
    for (song_count, (revision, byte_count)) in (1..).zip(sizes) {
        page_bytes += byte_count;
        let is_over_limit = song_count > MAX_PAGE_SONG_COUNT || page_bytes > MAX_PAGE_BYTES;
        // The first song always fits, or the pull could not advance.
        if is_over_limit && last_revision.is_some() {
            return Ok(last_revision);
        }
        last_revision = Some(revision);
    }
    Ok(None)
}

async fn load_changes(
    connection: &mut AsyncPgConnection,
    account_id: Uuid,
    since: i64,
    last_revision: i64,
) -> QueryResult<Vec<StoredChange>> {
    songs::table
        .filter(songs::account_id.eq(account_id))
        .filter(songs::account_revision.between(since + 1, last_revision))
        .order(songs::account_revision)
        .select((songs::song_json, songs::version_json))
        .load(connection)
        .await
}
