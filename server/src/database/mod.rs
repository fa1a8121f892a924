//! The connection pool. Every use of a connection is bounded in time and safe to cancel.

mod connector;
mod migrations;

use std::num::NonZeroUsize;
use std::time::Duration;

use anyhow::{Context, anyhow};
use diesel_async::AsyncPgConnection;
use diesel_async::methods::ExecuteDsl;
use diesel_async::pooled_connection::deadpool::{BuildError, Object, Pool};
use diesel_async::pooled_connection::{
    AsyncDieselConnectionManager, ManagerConfig, RecyclingMethod,
};
use futures_util::FutureExt;

use self::connector::Connector;
pub use self::migrations::MIGRATIONS;
use crate::config::DatabaseConfig;
use crate::error::ApiError;

#[derive(Clone)]
pub struct Database {
    connector: Connector,
    pool: Pool<AsyncPgConnection>,
    timeout: Duration,
}

impl Database {
    /// Connects, applies pending migrations and builds a pool of one connection.
    pub async fn open(config: DatabaseConfig) -> anyhow::Result<Self> {
        let connector = Connector::new(config.connection, config.timeout)?;
        let connection = connector
            .connect()
            .await
            .context("cannot connect to PostgreSQL at DATABASE_URL")?;
        migrations::run_migrations(connection).await?;

        Ok(Self {
            pool: build_pool(&connector, NonZeroUsize::MIN)?,
            connector,
            timeout: config.timeout,
        })
    }

    /// The same database with a separate pool. A connection's I/O runs on the thread that opened
    /// it, so a pool that only one thread uses saves two thread wake-ups for each statement.
    pub(crate) fn with_own_pool(&self, pool_size: NonZeroUsize) -> Result<Self, BuildError> {
        Ok(Self {
            pool: build_pool(&self.connector, pool_size)?,
            ..self.clone()
        })
    }

    /// Runs `operation` on a pooled connection. One timeout covers the checkout and the queries.
    pub(crate) async fn run<T>(
        &self,
        operation: impl AsyncFnOnce(&mut AsyncPgConnection) -> Result<T, ApiError>,
    ) -> Result<T, ApiError> {
        self.apply_timeout(async {
            let checkout = self.pool.get().await;
            let connection = checkout.map_err(|error| build_unavailable_error(&error))?;
            let mut guard = DiscardGuard(None);
            let result = operation(guard.0.insert(connection)).await;
            guard.return_to_pool();
            result
        })
        .await
    }

    /// Runs one statement and returns the number of affected rows.
    pub(crate) async fn execute(
        &self,
        statement: impl ExecuteDsl<AsyncPgConnection>,
    ) -> Result<usize, ApiError> {
        self.run(async move |connection| Ok(ExecuteDsl::execute(statement, connection).await?))
            .await
    }

    /// Opens a connection outside the pool, for a session-long `LISTEN`.
    pub(crate) async fn open_dedicated_connection(&self) -> Result<AsyncPgConnection, ApiError> {
        let result = self.connector.connect().await;
        result.map_err(|error| build_unavailable_error(&error))
    }

    pub(crate) async fn apply_timeout<T>(
        &self,
        operation: impl Future<Output = Result<T, ApiError>>,
    ) -> Result<T, ApiError> {
        tokio::time::timeout(self.timeout, operation)
            .await
            .map_err(|_| build_unavailable_error(&format!("no answer in {:?}", self.timeout)))?
    }
}

fn build_pool(
    connector: &Connector,
    size: NonZeroUsize,
) -> Result<Pool<AsyncPgConnection>, BuildError> {
    let connector = connector.clone();
    let mut config = ManagerConfig::default();
    // The manager discards closed connections without a test query.
    config.recycling_method = RecyclingMethod::Fast;
    config.custom_setup = Box::new(move |_| {
        let connector = connector.clone();
        async move { connector.connect_with_timeouts().await }.boxed()
    });
    // The connector holds the address, so the manager's own is unused.
    let manager = AsyncDieselConnectionManager::new_with_config("", config);
    Pool::builder(manager).max_size(size.get()).build()
}

fn build_unavailable_error(cause: &impl std::fmt::Display) -> ApiError {
    ApiError::DatabaseUnavailable(anyhow!("{cause}"))
}

/// Closes its connection when dropped. A timeout or a client's disconnect drops an operation
/// mid-transaction; back in the pool, that connection would keep its row locks while idle.
struct DiscardGuard(Option<Object<AsyncPgConnection>>);

impl DiscardGuard {
    fn return_to_pool(mut self) {
        drop(self.0.take());
    }
}

impl Drop for DiscardGuard {
    fn drop(&mut self) {
        if let Some(connection) = self.0.take() {
            drop(Object::take(connection));
        }
    }
}
