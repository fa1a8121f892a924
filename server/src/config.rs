//! Settings, read from environment variables and validated before the server starts.

use std::collections::HashMap;
use std::fmt::Display;
use std::net::{IpAddr, SocketAddr};
use std::num::{NonZeroU16, NonZeroUsize};
use std::path::PathBuf;
use std::str::FromStr;
use std::time::Duration;

use anyhow::{anyhow, ensure};
use ipnet::IpNet;
use lettre::message::Mailbox;
use lettre::transport::smtp::AsyncSmtpTransportBuilder;
use lettre::{AsyncSmtpTransport, Tokio1Executor};
use url::Url;

use crate::http::STATIC_FILES;
use crate::jobs::CleanupSchedule;

pub struct Config {
    pub database: DatabaseConfig,
    pub smtp: AsyncSmtpTransportBuilder,
    pub mail_from: Mailbox,
    pub bind_address: SocketAddr,
    pub allowed_origins: Vec<String>,
    pub trusted_proxies: Vec<IpNet>,
    pub static_directory: PathBuf,
    pub cleanup_schedule: CleanupSchedule,
    pub heartbeat_interval: Duration,
}

impl Config {
    pub fn from_environment(environment: &Environment) -> Result<Self, ConfigError> {
        Ok(Self {
            database: DatabaseConfig::from_environment(environment)?,
            smtp: environment.parse_required("SMTP_URL", parse_smtp_url)?,
            mail_from: environment.parse_required("MAIL_FROM", Mailbox::from_str)?,
            bind_address: environment.parse_or(
                "BIND_ADDRESS",
                "127.0.0.1:8080",
                SocketAddr::from_str,
            )?,
            allowed_origins: environment.parse_list("ALLOWED_ORIGINS", parse_origin)?,
            trusted_proxies: environment.parse_list("TRUSTED_PROXIES", parse_network)?,
            static_directory: environment.parse_or(
                "STATIC_DIRECTORY",
                env!("CARGO_MANIFEST_DIR"),
                parse_static_directory,
            )?,
            cleanup_schedule: environment.parse_or(
                "CLEANUP_SCHEDULE",
                "0 17 * * * *",
                CleanupSchedule::from_str,
            )?,
            heartbeat_interval: environment.parse_or("HEARTBEAT_SECONDS", "15", parse_seconds)?,
        })
    }
}

pub struct DatabaseConfig {
    pub connection: tokio_postgres::Config,
    pub pool_size: NonZeroUsize,
    pub timeout: Duration,
}

impl DatabaseConfig {
    pub fn from_environment(environment: &Environment) -> Result<Self, ConfigError> {
        Ok(Self {
            connection: environment.parse_required("DATABASE_URL", parse_database_url)?,
            pool_size: environment.parse_or("DATABASE_POOL_SIZE", "16", NonZeroUsize::from_str)?,
            // Below the app's 10 s request timeout, so that the app receives the 503.
            timeout: environment.parse_or("DATABASE_TIMEOUT_SECONDS", "8", parse_seconds)?,
        })
    }
}

#[derive(Debug, thiserror::Error)]
pub enum ConfigError {
    #[error("{name} is not set")]
    Missing { name: &'static str },
    /// Omits the value, because a URL can hold a password.
    #[error("{name} is invalid: {reason}")]
    Invalid { name: &'static str, reason: String },
}

/// Environment variables by name. An empty value counts as unset.
pub struct Environment(pub HashMap<String, String>);

impl Environment {
    pub fn from_process() -> Self {
        let variables = std::env::vars_os()
            .filter_map(|(name, value)| name.into_string().ok().zip(value.into_string().ok()));
        Self(variables.collect())
    }

    fn get_value(&self, name: &str) -> Option<&str> {
        let value = self.0.get(name)?.trim();
        (!value.is_empty()).then_some(value)
    }

    fn parse_required<T, E: Display>(
        &self,
        name: &'static str,
        parse: impl Fn(&str) -> Result<T, E>,
    ) -> Result<T, ConfigError> {
        let value = self.get_value(name).ok_or(ConfigError::Missing { name })?;
        self.parse_or(name, value, parse)
    }

    fn parse_or<T, E: Display>(
        &self,
        name: &'static str,
        default: &str,
        parse: impl Fn(&str) -> Result<T, E>,
    ) -> Result<T, ConfigError> {
        parse(self.get_value(name).unwrap_or(default)).map_err(|error| ConfigError::Invalid {
            name,
            reason: format!("{error:#}"),
        })
    }

    fn parse_list<T>(
        &self,
        name: &'static str,
        parse_item: impl Fn(&str) -> anyhow::Result<T>,
    ) -> Result<Vec<T>, ConfigError> {
        self.parse_or(name, "", |list| {
            let items = list.split(',').map(str::trim);
            items
                .filter(|item| !item.is_empty())
                .map(&parse_item)
                .collect::<anyhow::Result<_>>()
        })
    }
}

fn parse_database_url(value: &str) -> anyhow::Result<tokio_postgres::Config> {
    // tokio-postgres lacks libpq's `verify-full`; with rustls, `require` verifies as much.
    let config: tokio_postgres::Config = value
        .replace("sslmode=verify-full", "sslmode=require")
        .parse()?;
    ensure!(
        !config.get_hosts().is_empty(),
        "expected a host, as in postgres://user@host/database"
    );
    Ok(config)
}

fn parse_smtp_url(value: &str) -> anyhow::Result<AsyncSmtpTransportBuilder> {
    // lettre's message already includes its source, so the error chain is dropped.
    AsyncSmtpTransport::<Tokio1Executor>::from_url(value).map_err(|error| anyhow!("{error}"))
}

fn parse_origin(value: &str) -> anyhow::Result<String> {
    let is_origin = Url::parse(value).is_ok_and(|url| url.origin().ascii_serialization() == value);
    ensure!(
        is_origin,
        "expected an origin such as https://example.com, found {value}"
    );
    Ok(value.to_owned())
}

fn parse_network(value: &str) -> anyhow::Result<IpNet> {
    value
        .parse::<IpNet>()
        .or_else(|_| value.parse::<IpAddr>().map(IpNet::from))
        .map_err(|_| anyhow!("expected an IP address or CIDR range, found {value}"))
}

fn parse_static_directory(value: &str) -> anyhow::Result<PathBuf> {
    let directory = PathBuf::from(value);
    for (_, file) in STATIC_FILES {
        ensure!(directory.join(file).is_file(), "{value} has no {file}");
    }
    Ok(directory)
}

fn parse_seconds(value: &str) -> anyhow::Result<Duration> {
    let seconds: NonZeroU16 = value.parse()?;
    Ok(Duration::from_secs(seconds.get().into()))
}
