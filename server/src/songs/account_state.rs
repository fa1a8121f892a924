use diesel::prelude::*;
use diesel_async::{AsyncPgConnection, RunQueryDsl};
use uuid::Uuid;

use crate::error::ApiError;
use crate::schema::{accounts, database_epoch};

/// An account's counters, with the epoch that they belong to.
#[derive(HasQuery)]
#[diesel(table_name = accounts)]
pub struct AccountState {
    pub revision: i64,
    pub purged_revision: i64,
    #[diesel(select_expression = database_epoch::table
        .select(database_epoch::epoch)
        .single_value()
        .assume_not_null())]
    pub epoch: Uuid,
}

impl AccountState {
    /// Fails with 401 if the account was deleted after the request was authenticated.
    pub async fn read(connection: &mut AsyncPgConnection, id: Uuid) -> Result<Self, ApiError> {
        let row = Self::query().find(id).get_result(connection).await;
        row.optional()?.ok_or(ApiError::Unauthorized)
    }

    /// Like [`Self::read`], and serializes the account's writers until the transaction ends.
    pub async fn lock(connection: &mut AsyncPgConnection, id: Uuid) -> Result<Self, ApiError> {
        let query = Self::query().find(id).for_no_key_update();
        let row = query.get_result(connection).await;
        row.optional()?.ok_or(ApiError::Unauthorized)
    }
}
