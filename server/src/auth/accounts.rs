use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::{AsyncPgConnection, RunQueryDsl};
use uuid::Uuid;

use super::email::EmailAddress;
use crate::error::ApiError;
use crate::events::{Notification, publish_notification};
use crate::schema::{accounts, sign_in_codes};

pub async fn find_or_create_account(
    connection: &mut AsyncPgConnection,
    email: &EmailAddress,
    now: DateTime<Utc>,
) -> QueryResult<Uuid> {
    diesel::insert_into(accounts::table)
        .values((
            accounts::id.eq(Uuid::new_v4()),
            accounts::email.eq(email.as_str()),
            accounts::created_at.eq(now),
        ))
        // Unlike `DO NOTHING`, an update returns the existing row.
        .on_conflict(accounts::email)
        .do_update()
        .set(accounts::email.eq(email.as_str()))
        .returning(accounts::id)
        .get_result(connection)
        .await
}

/// Deletes the account with its code, and by cascade its songs and sessions.
pub async fn erase_account(
    connection: &mut AsyncPgConnection,
    account_id: Uuid,
) -> Result<(), ApiError> {
    // The code goes first: sign-in locks these two rows in the same order.
    let email = accounts::table.find(account_id).select(accounts::email);
    diesel::delete(sign_in_codes::table.filter(sign_in_codes::email.eq_any(email)))
        .execute(connection)
        .await?;
    diesel::delete(accounts::table.find(account_id))
        .execute(connection)
        .await?;
    publish_notification(connection, &Notification::SessionEnded { account_id }).await
}
