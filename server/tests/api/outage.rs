use tokio::io::AsyncWriteExt;
use tokio::net::TcpStream;

use crate::support::{
    ApiClient, DatabaseProxy, EMAIL, Edit, ProxyMode, TestApp, TestServer, wait_until,
};

const SHORT_TIMEOUTS: [(&str, &str); 2] = [
    ("DATABASE_TIMEOUT_SECONDS", "2"),
    ("HEARTBEAT_SECONDS", "1"),
];
const BLOCKED_QUERIES: &str =
    "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

/// Two instances and one session. The second instance reaches PostgreSQL through `proxy`.
struct Cluster {
    direct: ApiClient,
    proxied: ApiClient,
    proxy: DatabaseProxy,
    _proxied_instance: TestServer,
    app: TestApp,
}

impl Cluster {
    async fn start(overrides: &[(&str, &str)]) -> Self {
        let (app, direct) = TestApp::start_signed_in().await;
        let proxy = DatabaseProxy::start(&app.database.url).await;
        let overrides = [overrides, &[("DATABASE_URL", proxy.url.as_str())]].concat();
        let instance = app.start_instance(&overrides).await;
        let cluster = Self {
            proxied: instance.client.with_token(&direct.token),
            direct,
            proxy,
            _proxied_instance: instance,
            app,
        };
        cluster.wait_until_healthy().await;
        cluster
    }

    async fn wait_until_healthy(&self) {
        wait_until("/health", async || {
            self.proxied.get("/health").await.status == 200
        })
        .await;
    }
}

/// Locks `songs`, which holds a push mid-transaction, after it has locked its account.
async fn lock_songs_table(app: &TestApp) -> tokio_postgres::Client {
    let connection = app.database.connect().await;
    connection
        .batch_execute("BEGIN; LOCK TABLE songs")
        .await
        .unwrap();
    connection
}

async fn wait_until_push_blocks(app: &TestApp) {
    wait_until("a blocked push", async || {
        app.database.count_rows(BLOCKED_QUERIES).await > 0
    })
    .await;
}

#[tokio::test]
async fn every_database_route_answers_503_while_postgresql_is_down() {
    let cluster = Cluster::start(&[]).await;
    let client = &cluster.proxied;
    cluster.proxy.set_mode(ProxyMode::Close);

    for response in [
        client.get("/health").await,
        client.request_code(EMAIL).await,
        client.verify_code(EMAIL, "000000").await,
        client.get("/songs").await,
        client.try_push(&Edit::create("Song")).await,
        client.get("/events").await,
        client.delete("/auth/session").await,
        client.delete("/account").await,
    ] {
        response.assert_error(503, "database_unavailable");
    }
}

#[tokio::test]
async fn requests_succeed_as_soon_as_postgresql_returns() {
    let cluster = Cluster::start(&[]).await;
    cluster.proxy.set_mode(ProxyMode::Close);
    cluster.proxied.get("/health").await.assert_status(503);

    cluster.proxy.set_mode(ProxyMode::Forward);

    cluster
        .proxied
        .try_push(&Edit::create("Song"))
        .await
        .assert_status(200);
}

#[tokio::test]
async fn a_stream_survives_an_outage_and_reports_what_it_missed() {
    for mode in [ProxyMode::Close, ProxyMode::Stall] {
        let cluster = Cluster::start(&SHORT_TIMEOUTS).await;
        let mut stream = cluster.proxied.open_events().await;
        cluster.proxy.set_mode(mode);
        cluster.direct.push(&Edit::create("During")).await;

        cluster.proxy.set_mode(ProxyMode::Forward);

        assert_eq!(stream.read_revision_after(0).await, Some(1));
        cluster.direct.push(&Edit::create("After")).await;
        assert_eq!(stream.read_revision_after(1).await, Some(2));
    }
}

#[tokio::test]
async fn a_silent_postgresql_causes_a_503_and_the_pool_recovers() {
    let cluster = Cluster::start(&SHORT_TIMEOUTS).await;
    cluster.proxy.set_mode(ProxyMode::Stall);

    cluster
        .proxied
        .get("/songs")
        .await
        .assert_error(503, "database_unavailable");

    cluster.proxy.set_mode(ProxyMode::Forward);
    cluster.wait_until_healthy().await;
}

#[tokio::test]
async fn a_backend_terminated_mid_transaction_is_a_503() {
    let (app, client) = TestApp::start_signed_in().await;
    let _lock = lock_songs_table(&app).await;
    let song = Edit::create("Song");

    let (response, ()) = tokio::join!(client.try_push(&song), async {
        wait_until_push_blocks(&app).await;
        let terminate = format!("SELECT pg_terminate_backend(pid) FROM {BLOCKED_QUERIES}");
        app.database.execute(&terminate).await;
    });

    response.assert_error(503, "database_unavailable");
}

#[tokio::test]
async fn a_client_reset_mid_transaction_releases_the_account() {
    // Without PostgreSQL's own timeout, only closing the connection can release the lock.
    let cluster = Cluster::start(&[("DATABASE_TIMEOUT_SECONDS", "600")]).await;
    let lock = lock_songs_table(&cluster.app).await;
    let song = Edit::create("Abandoned");
    let (id, body) = (song["song"]["id"].as_str().unwrap(), song.to_string());
    let request = format!(
        "PUT /songs/{id} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {}\r\n\
         Content-Type: application/json\r\nContent-Length: {}\r\n\r\n{body}",
        cluster.proxied.token,
        body.len(),
    );
    let mut socket = TcpStream::connect(cluster.proxied.address).await.unwrap();
    socket.write_all(request.as_bytes()).await.unwrap();
    wait_until_push_blocks(&cluster.app).await;

    socket.set_zero_linger().unwrap();
    drop(socket);
    // A later request's round trip gives the instance time to notice the reset.
    cluster.proxied.get("/privacy").await.assert_status(200);
    drop(lock);

    cluster
        .direct
        .try_push(&Edit::create("Next"))
        .await
        .assert_status(200);
}

#[tokio::test]
async fn an_instance_cut_off_mid_transaction_releases_the_account() {
    let cluster = Cluster::start(&[("DATABASE_TIMEOUT_SECONDS", "4")]).await;
    let lock = lock_songs_table(&cluster.app).await;
    let song = Edit::create("Cut off");

    let (response, ()) = tokio::join!(cluster.proxied.try_push(&song), async {
        wait_until_push_blocks(&cluster.app).await;
        cluster.proxy.set_mode(ProxyMode::Stall);
        drop(lock);
    });

    response.assert_status(503);
    cluster
        .direct
        .try_push(&Edit::create("Next"))
        .await
        .assert_status(200);
}
