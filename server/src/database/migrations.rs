use anyhow::anyhow;
use diesel::sql_types::BigInt;
use diesel_async::{AsyncMigrationHarness, AsyncPgConnection, RunQueryDsl};
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};

pub const MIGRATIONS: EmbeddedMigrations = embed_migrations!();

/// An arbitrary advisory lock key that every instance shares.
const MIGRATION_LOCK_KEY: i64 = i64::from_be_bytes(*b"fifthwis");

/// Applies pending migrations, one instance at a time. Closing `connection` releases the lock.
pub async fn run_migrations(mut connection: AsyncPgConnection) -> anyhow::Result<()> {
    diesel::sql_query("SELECT pg_advisory_lock($1)")
        .bind::<BigInt, _>(MIGRATION_LOCK_KEY)
        .execute(&mut connection)
        .await?;

    // The harness blocks its thread.
    tokio::task::spawn_blocking(move || {
        let mut harness = AsyncMigrationHarness::new(connection);
        let versions = harness
            .run_pending_migrations(MIGRATIONS)
            .map_err(|error| anyhow!("cannot migrate the database: {error}"))?;
        for version in versions {
            tracing::info!(%version, "applied migration");
        }
        Ok(())
    })
    .await?
}
