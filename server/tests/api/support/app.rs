use std::collections::HashMap;
use std::sync::{Arc, Mutex};

use chrono::{DateTime, TimeDelta, Utc};
use fifthwise_server::application::Application;
use fifthwise_server::clock::Clock;
use fifthwise_server::config::{Config, DatabaseConfig, Environment};
use fifthwise_server::database::Database;
use fifthwise_server::jobs;
use tokio::sync::oneshot;

use super::{ApiClient, MailSink, TestDatabase, build_variables};

pub const EMAIL: &str = "writer@example.com";

pub struct TestClock(Mutex<DateTime<Utc>>);

impl TestClock {
    pub fn new() -> Arc<Self> {
        Arc::new(Self(Mutex::new("2030-01-01T00:00:00Z".parse().unwrap())))
    }

    pub fn advance(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}

/// One server instance, on a thread of its own. Dropping it shuts the instance down.
pub struct TestServer {
    /// Has no token.
    pub client: ApiClient,
    _shutdown: oneshot::Sender<()>,
}

impl TestServer {
    pub async fn start(variables: HashMap<String, String>, clock: Arc<dyn Clock>) -> Self {
        let (address_sender, address) = oneshot::channel();
        let (shutdown, shutdown_receiver) = oneshot::channel();
        std::thread::spawn(move || {
            actix_web::rt::System::new().block_on(async {
                let config = Config::from_environment(&Environment(variables)).unwrap();
                let application = Application::build(config, clock).await.unwrap();
                address_sender.send(application.address()).unwrap();
                let dropped = async { shutdown_receiver.await.unwrap_or_default() };
                application.run_until(dropped).await.unwrap();
            });
        });
        Self {
            client: ApiClient::new(address.await.expect("the server failed to start")),
            _shutdown: shutdown,
        }
    }
}

/// A running server with its own database, SMTP server and clock.
pub struct TestApp {
    pub client: ApiClient,
    pub clock: Arc<TestClock>,
    pub mail_sink: MailSink,
    _server: TestServer,
    pub database: TestDatabase,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    pub async fn start_with(overrides: &[(&str, &str)]) -> Self {
        let database = TestDatabase::create().await;
        let mail_sink = MailSink::start().await;
        let clock = TestClock::new();
        let variables = build_variables(&database, &mail_sink, overrides);
        let server = TestServer::start(variables, clock.clone()).await;
        Self {
            client: server.client.clone(),
            clock,
            mail_sink,
            _server: server,
            database,
        }
    }

    /// Starts an app, and returns it with a client that is signed in as [`EMAIL`].
    pub async fn start_signed_in() -> (Self, ApiClient) {
        let app = Self::start().await;
        let client = app.sign_in(EMAIL).await;
        (app, client)
    }

    pub fn get_variables(&self, overrides: &[(&str, &str)]) -> HashMap<String, String> {
        build_variables(&self.database, &self.mail_sink, overrides)
    }

    /// Starts another instance on the same database.
    pub async fn start_instance(&self, overrides: &[(&str, &str)]) -> TestServer {
        TestServer::start(self.get_variables(overrides), self.clock.clone()).await
    }

    pub async fn sign_in(&self, email: &str) -> ApiClient {
        self.client.sign_in(email, &self.mail_sink).await
    }

    pub async fn obtain_code(&self, email: &str) -> String {
        self.client.request_code(email).await.assert_status(204);
        self.mail_sink.get_last_code(email)
    }

    /// Advances the clock, then runs the scheduled cleanup once.
    pub async fn run_cleanup_after(&self, duration: TimeDelta) {
        self.clock.advance(duration);
        let environment = Environment(self.get_variables(&[]));
        let config = DatabaseConfig::from_environment(&environment).unwrap();
        let database = Database::open(config).await.unwrap();
        jobs::run_cleanup(&database, self.clock.now())
            .await
            .unwrap();
    }
}
