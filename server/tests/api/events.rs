use reqwest::Method;

use crate::support::{EMAIL, Edit, TestApp, wait_until};

#[tokio::test]
async fn a_stream_opens_with_the_current_revision() {
    let (_app, client) = TestApp::start_signed_in().await;
    client.push(&Edit::create("Song")).await;

    assert_eq!(client.open_events().await.read_revision().await, Some(1));
}

#[tokio::test]
async fn a_write_on_one_instance_reaches_a_stream_on_another() {
    let (app, writer) = TestApp::start_signed_in().await;
    let instance = app.start_instance(&[]).await;
    let mut stream = instance
        .client
        .with_token(&writer.token)
        .open_events()
        .await;

    for revision in 1..=3 {
        writer.push(&Edit::create("Song")).await;
        assert_eq!(
            stream.read_revision_after(revision - 1).await,
            Some(revision)
        );
    }
}

#[tokio::test]
async fn a_write_reaches_the_streams_of_every_worker() {
    // Eight connections allow two workers, which accept clients in turn.
    let app = TestApp::start_with(&[("DATABASE_POOL_SIZE", "8")]).await;
    let client = app.sign_in(EMAIL).await;
    let mut streams = Vec::new();
    for _ in 0..4 {
        streams.push(client.open_events().await);
    }

    client.push(&Edit::create("Song")).await;

    for stream in &mut streams {
        assert_eq!(stream.read_revision_after(0).await, Some(1));
    }
}

#[tokio::test]
async fn a_stream_carries_its_own_accounts_changes_only() {
    let (app, client) = TestApp::start_signed_in().await;
    let other = app.sign_in("other@example.com").await;
    other.push(&Edit::create("First")).await;
    let mut stream = client.open_events().await;

    other.push(&Edit::create("Second")).await;
    client.push(&Edit::create("Own")).await;

    assert_eq!(stream.read_revision_after(0).await, Some(1));
}

#[tokio::test]
async fn an_idle_stream_keeps_receiving_heartbeats() {
    let app = TestApp::start_with(&[("HEARTBEAT_SECONDS", "1")]).await;
    let mut stream = app.sign_in(EMAIL).await.open_events().await;

    let mut frames = Vec::new();
    for _ in 0..4 {
        frames.push(stream.read_frame().await.unwrap());
    }
    let heartbeat_count = frames
        .iter()
        .filter(|frame| *frame == ": keep-alive")
        .count();
    assert!(heartbeat_count >= 2, "{frames:?}");
}

#[tokio::test]
async fn signing_out_ends_that_sessions_stream_only() {
    let (app, phone) = TestApp::start_signed_in().await;
    let tablet = app.sign_in(EMAIL).await;
    let mut phone_stream = phone.open_events().await;
    let mut tablet_stream = tablet.open_events().await;

    phone.delete("/auth/session").await.assert_status(204);

    assert_eq!(phone_stream.read_revision_after(0).await, None);
    tablet.push(&Edit::create("Song")).await;
    assert_eq!(tablet_stream.read_revision_after(0).await, Some(1));
}

#[tokio::test]
async fn deleting_the_account_ends_its_streams() {
    let (app, phone) = TestApp::start_signed_in().await;
    let mut tablet_stream = app.sign_in(EMAIL).await.open_events().await;

    phone.delete("/account").await.assert_status(204);

    assert_eq!(tablet_stream.read_revision_after(0).await, None);
}

#[tokio::test]
async fn an_eleventh_stream_is_refused_until_one_closes() {
    let (_app, client) = TestApp::start_signed_in().await;
    let mut streams = Vec::new();
    for _ in 0..10 {
        streams.push(client.open_events().await);
    }
    client
        .get("/events")
        .await
        .assert_error(429, "too_many_streams");

    streams.pop();

    wait_until("a free stream", async || {
        let response = client.build_request(Method::GET, "/events").send().await;
        response.unwrap().status() == 200
    })
    .await;
}
