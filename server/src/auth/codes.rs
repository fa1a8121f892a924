//! Sign-in codes: one for each address, single use, with a lifetime and an attempt limit.

use chrono::{DateTime, TimeDelta, Utc};
use diesel::prelude::*;
use diesel_async::{AsyncPgConnection, RunQueryDsl};
use rand::rngs::{StdRng, SysRng};
use rand::{RngExt, SeedableRng};
use serde::Deserialize;
use utoipa::ToSchema;

use super::email::EmailAddress;
use crate::database::Database;
use crate::error::ApiError;
use crate::schema::sign_in_codes;

pub const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPT_COUNT: i32 = 5;

// No `Debug` or `Display`, so that it cannot reach a log by accident.
/// The six digits of a sign-in mail.
#[derive(Clone, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(pattern = "^[0-9]{6}$")]
pub struct SignInCode(String);

impl SignInCode {
    pub fn generate() -> Result<Self, ApiError> {
        // Seeded from the OS for each code: `SysRng` is fallible, so it cannot sample a range.
        let mut generator = StdRng::try_from_rng(&mut SysRng).map_err(ApiError::internal)?;
        Ok(Self(format!("{:06}", generator.random_range(0..1_000_000))))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for SignInCode {
    type Error = &'static str;

    fn try_from(input: String) -> Result<Self, Self::Error> {
        if input.len() == 6 && input.bytes().all(|byte| byte.is_ascii_digit()) {
            Ok(Self(input))
        } else {
            Err("expected six digits")
        }
    }
}

/// Stores `code_hash` as the address's only code.
pub async fn replace_code(
    database: &Database,
    email: &EmailAddress,
    code_hash: &str,
    now: DateTime<Utc>,
) -> Result<(), ApiError> {
    let columns = (
        sign_in_codes::code_hash.eq(code_hash),
        sign_in_codes::attempt_count.eq(0),
        sign_in_codes::expires_at.eq(now + CODE_LIFETIME),
    );
    let upsert = diesel::insert_into(sign_in_codes::table)
        .values((sign_in_codes::email.eq(email.as_str()), columns))
        .on_conflict(sign_in_codes::email)
        .do_update()
        .set(columns);
    database.execute(upsert).await?;
    Ok(())
}

/// Counts an attempt and returns the hash to compare with. One statement checks and increments
/// the count before any comparison, so parallel guesses cannot exceed the limit.
pub async fn begin_attempt(
    database: &Database,
    email: &EmailAddress,
    now: DateTime<Utc>,
) -> Result<String, ApiError> {
    let update = diesel::update(sign_in_codes::table.find(email.as_str()))
        .filter(sign_in_codes::expires_at.gt(now))
        .filter(sign_in_codes::attempt_count.lt(MAX_ATTEMPT_COUNT))
        .set(sign_in_codes::attempt_count.eq(sign_in_codes::attempt_count + 1))
        .returning(sign_in_codes::code_hash);
    database
        .run(async |connection| {
            let code_hash = update.get_result(connection).await.optional()?;
            code_hash.ok_or(ApiError::InvalidCode)
        })
        .await
}

/// Deletes the verified code. Fails if a concurrent request has used or replaced it.
pub async fn consume_code(
    connection: &mut AsyncPgConnection,
    email: &EmailAddress,
    code_hash: &str,
) -> Result<(), ApiError> {
    let row_count = diesel::delete(sign_in_codes::table.find(email.as_str()))
        .filter(sign_in_codes::code_hash.eq(code_hash))
        .execute(connection)
        .await?;
    if row_count == 0 {
        return Err(ApiError::InvalidCode);
    }
    Ok(())
}

pub async fn delete_expired_codes(
    database: &Database,
    now: DateTime<Utc>,
) -> Result<usize, ApiError> {
    let expired = sign_in_codes::table.filter(sign_in_codes::expires_at.le(now));
    database.execute(diesel::delete(expired)).await
}
