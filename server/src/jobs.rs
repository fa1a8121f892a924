//! The scheduled cleanup. It is idempotent, so every instance runs it without coordination.

use std::str::FromStr;
use std::sync::Arc;

use anyhow::anyhow;
use chrono::{DateTime, Utc};
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::clock::Clock;
use crate::database::Database;
use crate::error::ApiError;
use crate::{auth, songs};

/// A cron expression with a seconds field, in UTC.
pub struct CleanupSchedule(String);

impl FromStr for CleanupSchedule {
    type Err = anyhow::Error;

    fn from_str(expression: &str) -> anyhow::Result<Self> {
        // The scheduler exposes its parser only through the job constructors.
        Job::new(expression, |_, _| {})
            .map_err(|_| anyhow!("expected a six-field cron expression, found {expression}"))?;
        Ok(Self(expression.to_owned()))
    }
}

pub(crate) async fn build_scheduler(
    schedule: &CleanupSchedule,
    database: Database,
    clock: Arc<dyn Clock>,
) -> anyhow::Result<JobScheduler> {
    let job = Job::new_async(&schedule.0, move |_, _| {
        let database = database.clone();
        let now = clock.now();
        Box::pin(async move {
            if let Err(error) = run_cleanup(&database, now).await {
                tracing::error!(cause = error.describe_cause(), "cleanup failed");
            }
        })
    })?;
    let scheduler = JobScheduler::new().await?;
    scheduler.add(job).await?;
    Ok(scheduler)
}

/// Deletes the codes, sessions, rate-limit windows and tombstones that have expired at `now`.
pub async fn run_cleanup(database: &Database, now: DateTime<Utc>) -> Result<(), ApiError> {
    let code_count = auth::delete_expired_codes(database, now).await?;
    let session_count = auth::delete_idle_sessions(database, now).await?;
    let rate_limit_count = auth::delete_ended_windows(database, now).await?;
    let tombstone_count = songs::purge_tombstones(database, now).await?;
    tracing::info!(
        code_count,
        session_count,
        rate_limit_count,
        tombstone_count,
        "deleted expired rows"
    );
    Ok(())
}
