//! Opens PostgreSQL connections, with TLS when the address calls for it.

use std::net::IpAddr;
use std::sync::Arc;
use std::time::Duration;

use anyhow::anyhow;
use diesel::{ConnectionError, ConnectionResult};
use diesel_async::{AsyncPgConnection, SimpleAsyncConnection};
use tokio_postgres::config::{Host, SslMode};
use tokio_postgres::tls::MakeTlsConnect;
use tokio_postgres::{Config, NoTls, Socket};
use tokio_postgres_rustls::MakeRustlsConnect;

#[derive(Clone)]
pub struct Connector {
    config: Arc<Config>,
    timeout: Duration,
    tls: Option<MakeRustlsConnect>,
}

impl Connector {
    pub fn new(config: Config, timeout: Duration) -> anyhow::Result<Self> {
        let tls = should_use_tls(&config).then(load_tls).transpose()?;
        Ok(Self {
            config: Arc::new(config),
            timeout,
            tls,
        })
    }

    pub async fn connect(&self) -> ConnectionResult<AsyncPgConnection> {
        let attempt = async {
            match &self.tls {
                Some(tls) => self.connect_with(tls.clone()).await,
                None => self.connect_with(NoTls).await,
            }
        };
        tokio::time::timeout(self.timeout, attempt)
            .await
            .map_err(build_connection_error)?
    }

    /// Connects with server-side timeouts, so that PostgreSQL releases this instance's locks even
    /// when the network hides that the instance is gone.
    pub async fn connect_with_timeouts(&self) -> ConnectionResult<AsyncPgConnection> {
        let mut connection = self.connect().await?;
        let milliseconds = self.timeout.as_millis();
        let statements = format!(
            "SET statement_timeout = {milliseconds}; \
             SET idle_in_transaction_session_timeout = {milliseconds}"
        );
        connection
            .batch_execute(&statements)
            .await
            .map_err(ConnectionError::CouldntSetupConfiguration)?;
        Ok(connection)
    }

    async fn connect_with<T>(&self, tls: T) -> ConnectionResult<AsyncPgConnection>
    where
        T: MakeTlsConnect<Socket, Stream: Send + 'static>,
    {
        let result = self.config.connect(tls).await;
        let (client, connection) = result.map_err(build_connection_error)?;
        AsyncPgConnection::try_from_client_and_connection(client, connection).await
    }
}

fn build_connection_error(cause: impl Into<anyhow::Error>) -> ConnectionError {
    ConnectionError::BadConnection(format!("{:#}", cause.into()))
}

fn load_tls() -> anyhow::Result<MakeRustlsConnect> {
    let (tls, _unreadable_certificates) = MakeRustlsConnect::with_native_certs()
        .map_err(|errors| anyhow!("DATABASE_URL needs TLS, but no root loaded: {errors:?}"))?;
    Ok(tls)
}

/// rustls verifies the certificate even under the default `sslmode=prefer`, which a stock local
/// PostgreSQL's self-signed one fails. So `prefer` skips TLS when the traffic stays on this host.
fn should_use_tls(config: &Config) -> bool {
    match config.get_ssl_mode() {
        SslMode::Disable => false,
        SslMode::Prefer => !config.get_hosts().iter().all(is_local_host),
        _ => true,
    }
}

fn is_local_host(host: &Host) -> bool {
    match host {
        Host::Tcp(name) => {
            name == "localhost" || name.parse().is_ok_and(|ip: IpAddr| ip.is_loopback())
        }
        #[cfg(unix)]
        Host::Unix(_) => true,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn tls_follows_the_host_and_sslmode() -> anyhow::Result<()> {
        for (url, expected) in [
            ("postgres://127.0.0.1/songs", false),
            ("postgres://[::1]/songs", false),
            ("postgres://localhost/songs", false),
            ("postgres://localhost/songs?sslmode=require", true),
            ("postgres://db.example.com/songs", true),
            ("postgres://db.example.com/songs?sslmode=disable", false),
        ] {
            assert_eq!(should_use_tls(&url.parse()?), expected, "{url}");
        }
        Ok(())
    }
}
