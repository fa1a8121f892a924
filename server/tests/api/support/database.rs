use tokio_postgres::{Client, NoTls};
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://postgres@127.0.0.1:5432";

/// An empty database on the PostgreSQL server at `DATABASE_URL`. Dropping it deletes the database.
pub struct TestDatabase {
    name: String,
    pub url: Url,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("fifthwise_test_{}", Uuid::new_v4().simple());
        run_maintenance_statement(&format!("CREATE DATABASE {name}")).await;
        let url = build_url(&name);
        Self { name, url }
    }

    pub async fn connect(&self) -> Client {
        connect_to(&self.url).await
    }

    pub async fn execute(&self, statements: &str) {
        let client = self.connect().await;
        client.batch_execute(statements).await.unwrap();
    }

    /// Counts the rows of `source`: a table, with an optional `WHERE` clause.
    pub async fn count_rows(&self, source: &str) -> i64 {
        let query = format!("SELECT count(*) FROM {source}");
        let client = self.connect().await;
        client.query_one(&query, &[]).await.unwrap().get(0)
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // `drop` cannot await, and the test's own runtime cannot be blocked on from inside.
        let thread = std::thread::spawn(move || {
            let runtime = tokio::runtime::Runtime::new().unwrap();
            runtime.block_on(run_maintenance_statement(&statement));
        });
        thread.join().ok();
    }
}

fn build_url(database_name: &str) -> Url {
    let configured_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.into());
    let mut url = Url::parse(&configured_url).expect("DATABASE_URL must be a URL");
    url.set_path(database_name);
    url
}

async fn run_maintenance_statement(statement: &str) {
    let client = connect_to(&build_url("postgres")).await;
    client.batch_execute(statement).await.unwrap();
}

async fn connect_to(url: &Url) -> Client {
    let (client, connection) = tokio_postgres::connect(url.as_str(), NoTls)
        .await
        .expect("PostgreSQL must be reachable at DATABASE_URL");
    tokio::spawn(connection);
    client
}
