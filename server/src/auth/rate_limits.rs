//! Fixed-window rate limits, counted in PostgreSQL so that all instances share them.

use std::net::{IpAddr, Ipv6Addr};

use chrono::{DateTime, TimeDelta, Utc};
use diesel::dsl::case_when;
use diesel::prelude::*;
use diesel::upsert::excluded;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::email::EmailAddress;
use crate::database::Database;
use crate::error::ApiError;
use crate::schema::rate_limits::{self, hit_count, window_ends_at};

/// One limit applied to one email or IP address.
pub struct Bucket {
    id: Uuid,
    max_hit_count: i32,
    window: TimeDelta,
}

impl Bucket {
    pub fn code_requests_by_email(email: &EmailAddress) -> Self {
        Self::new("request/email", email.as_str(), 10, TimeDelta::hours(1))
    }

    pub fn code_requests_by_ip(ip: IpAddr) -> Self {
        Self::new("request/ip", &format_network(ip), 60, TimeDelta::hours(1))
    }

    /// Bounds the chance of guessing into an account at 20 in a million a day, however many codes
    /// are requested.
    pub fn failed_attempts_by_email(email: &EmailAddress) -> Self {
        Self::new("failure/email", email.as_str(), 20, TimeDelta::days(1))
    }

    pub fn failed_attempts_by_ip(ip: IpAddr) -> Self {
        Self::new("failure/ip", &format_network(ip), 100, TimeDelta::hours(1))
    }

    fn new(name: &str, subject: &str, max_hit_count: i32, window: TimeDelta) -> Self {
        Self {
            id: Uuid::new_v5(&Uuid::nil(), format!("{name}/{subject}").as_bytes()),
            max_hit_count,
            window,
        }
    }

    /// Counts a hit in one upsert, and fails if it exceeds the limit.
    pub async fn record_hit(
        &self,
        database: &Database,
        now: DateTime<Utc>,
    ) -> Result<(), ApiError> {
        let is_window_open = window_ends_at.gt(now);
        let upsert = diesel::insert_into(rate_limits::table)
            .values((
                rate_limits::bucket.eq(self.id),
                hit_count.eq(1),
                window_ends_at.eq(now + self.window),
            ))
            .on_conflict(rate_limits::bucket)
            .do_update()
            .set((
                hit_count.eq(case_when(is_window_open, hit_count + 1).otherwise(1)),
                window_ends_at
                    .eq(case_when(is_window_open, window_ends_at)
                        .otherwise(excluded(window_ends_at))),
            ))
            .returning((hit_count, window_ends_at));
        let (count, ends_at): (i32, DateTime<Utc>) = database
            .run(async |connection| Ok(upsert.get_result(connection).await?))
            .await?;

        if count > self.max_hit_count {
            let retry_after_seconds = (ends_at - now).as_seconds_f64().ceil() as i64;
            return Err(ApiError::RateLimited {
                retry_after_seconds,
            });
        }
        Ok(())
    }

    pub async fn refund_hit(&self, database: &Database) -> Result<(), ApiError> {
        let update = diesel::update(rate_limits::table.find(self.id))
            .filter(hit_count.gt(0))
            .set(hit_count.eq(hit_count - 1));
        database.execute(update).await?;
        Ok(())
    }
}

/// An IPv6 subscriber owns a whole /64, so its addresses share a bucket.
fn format_network(ip: IpAddr) -> String {
    match ip {
        IpAddr::V4(address) => address.to_string(),
        IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).to_string(),
    }
}

pub async fn delete_ended_windows(
    database: &Database,
    now: DateTime<Utc>,
) -> Result<usize, ApiError> {
    let ended = rate_limits::table.filter(window_ends_at.le(now));
    database.execute(diesel::delete(ended)).await
}
