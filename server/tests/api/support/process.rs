use std::collections::HashMap;
use std::process::{ExitStatus, Stdio};

use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::process::{Child, ChildStderr, Command};

use super::client::ApiClient;
use super::database::TestDatabase;
use super::mail_sink::MailSink;
use super::wait::with_timeout;

pub fn build_variables(
    database: &TestDatabase,
    mail_sink: &MailSink,
    overrides: &[(&str, &str)],
) -> HashMap<String, String> {
    let defaults = [
        ("DATABASE_URL", database.url.as_str()),
        ("SMTP_URL", &mail_sink.url),
        ("MAIL_FROM", "Fifthwise <sign-in@example.com>"),
        ("BIND_ADDRESS", "127.0.0.1:0"),
        // Parallel tests share PostgreSQL's 100 connections.
        ("DATABASE_POOL_SIZE", "3"),
        // A busy machine must not cause a 503.
        ("DATABASE_TIMEOUT_SECONDS", "60"),
        // On 29 February only, so that the cleanup does not run in the middle of a test.
        ("CLEANUP_SCHEDULE", "0 0 0 29 2 *"),
    ];
    let variables = defaults.iter().chain(overrides);
    variables
        .map(|&(name, value)| (name.into(), value.into()))
        .collect()
}

/// Returns a command for the server's binary, with `variables` as its whole environment.
pub fn build_command(variables: &HashMap<String, String>) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_fifthwise-server"));
    command.env_clear().envs(variables).kill_on_drop(true);
    command
}

/// The server's binary, running as a child process.
pub struct ServerProcess {
    pub client: ApiClient,
    child: Child,
    log: BufReader<ChildStderr>,
}

impl ServerProcess {
    pub async fn start(variables: &HashMap<String, String>) -> Self {
        let mut child = build_command(variables)
            .stderr(Stdio::piped())
            .spawn()
            .unwrap();
        let mut log = BufReader::new(child.stderr.take().unwrap());
        let mut startup_log = String::new();
        let address = loop {
            let read = with_timeout("a log line", log.read_line(&mut startup_log)).await;
            assert!(read.unwrap() > 0, "the server exited: {startup_log}");
            if let Some((_, address)) = startup_log.split_once("listening on http://") {
                break address.trim().parse().unwrap();
            }
        };
        Self {
            client: ApiClient::new(address),
            child,
            log,
        }
    }

    pub fn get_process_id(&self) -> String {
        self.child.id().unwrap().to_string()
    }

    /// Sends SIGTERM, and returns the exit status and the log since startup.
    pub async fn terminate(mut self) -> (ExitStatus, String) {
        let kill = format!("kill -TERM {}", self.get_process_id());
        Command::new("sh")
            .args(["-c", &kill])
            .status()
            .await
            .unwrap();
        let mut log = String::new();
        with_timeout("the exit", self.log.read_to_string(&mut log))
            .await
            .unwrap();
        (self.child.wait().await.unwrap(), log)
    }
}
