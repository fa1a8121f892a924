use std::io::{self, IsTerminal};
use std::process::ExitCode;
use std::sync::Arc;

use clap::{Parser, Subcommand};
use fifthwise_server::application::Application;
use fifthwise_server::clock::SystemClock;
use fifthwise_server::config::{Config, DatabaseConfig, Environment};
use fifthwise_server::database::Database;
use fifthwise_server::{epoch, openapi};
use tracing_subscriber::EnvFilter;
use tracing_subscriber::filter::LevelFilter;

#[derive(Parser)]
#[command(version, about)]
struct Arguments {
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Subcommand)]
enum Command {
    /// Apply pending migrations and serve the API (the default)
    Serve,
    /// Change the database's epoch; run this after restoring a backup
    RotateEpoch,
    /// Print the OpenAPI document
    Openapi,
}

#[tokio::main]
async fn main() -> ExitCode {
    let command = Arguments::parse().command.unwrap_or(Command::Serve);
    match run_command(command).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(command: Command) -> anyhow::Result<()> {
    init_tracing()?;
    let environment = Environment::from_process();
    match command {
        Command::Serve => {
            let config = Config::from_environment(&environment)?;
            let application = Application::build(config, Arc::new(SystemClock)).await?;
            application.run_until(listen_for_shutdown()?).await?;
        }
        Command::RotateEpoch => {
            let config = DatabaseConfig::from_environment(&environment)?;
            let database = Database::open(config).await?;
            println!("{}", epoch::rotate_epoch(&database).await?);
        }
        Command::Openapi => print!("{}", openapi::render_document()?),
    }
    Ok(())
}

fn init_tracing() -> anyhow::Result<()> {
    let filter = EnvFilter::builder()
        .with_default_directive(LevelFilter::INFO.into())
        .from_env_lossy()
        // At debug level the driver logs query parameters, which include email addresses.
        .add_directive("tokio_postgres=warn".parse()?);
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_writer(io::stderr)
        .with_ansi(io::stderr().is_terminal())
        .init();
    Ok(())
}

/// Returns a future that resolves on SIGINT or SIGTERM.
#[cfg(unix)]
fn listen_for_shutdown() -> io::Result<impl Future<Output = ()>> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    })
}

/// Returns a future that resolves on Ctrl+C.
#[cfg(windows)]
fn listen_for_shutdown() -> io::Result<impl Future<Output = ()>> {
    let mut interrupt = tokio::signal::windows::ctrl_c()?;
    Ok(async move {
        interrupt.recv().await;
    })
}
