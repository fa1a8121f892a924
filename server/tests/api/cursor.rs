use chrono::TimeDelta;
use serde_json::json;

use crate::support::{ApiClient, Edit, PHONE, TestApp, build_largest_song};

/// Leaves a live song at account revision 1 and 4, and a purged tombstone at 3.
async fn start_with_purged_tombstone() -> (TestApp, ApiClient) {
    let (app, client) = TestApp::start_signed_in().await;
    let deleted_song = Edit::create("Deleted");
    client.push(&Edit::create("First")).await;
    client.push(&deleted_song).await;
    client.push(&deleted_song.delete(PHONE)).await;
    client.push(&Edit::create("Last")).await;
    app.run_cleanup_after(TimeDelta::days(30)).await;
    (app, client)
}

#[tokio::test]
async fn a_new_account_has_an_empty_last_page() {
    let (_app, client) = TestApp::start_signed_in().await;

    let page = client.pull(0).await.json;
    let expected = json!({
        "changes": [], "nextSince": 0, "baseline": 0, "hasMore": false, "epoch": page["epoch"],
    });
    assert_eq!(page, expected);
}

#[tokio::test]
async fn since_is_the_account_revision_and_not_the_songs() {
    let (_app, client) = TestApp::start_signed_in().await;
    client
        .push(&Edit::create("Old").with("/song/revision", 40))
        .await;
    let since = client.pull(0).await.json["nextSince"].as_i64().unwrap();

    client.push(&Edit::create("New")).await;

    assert_eq!(client.pull(since).await.get_titles(), ["New"]);
}

#[tokio::test]
async fn push_and_pull_name_the_same_epoch() {
    let (_app, client) = TestApp::start_signed_in().await;

    let epoch = client.push(&Edit::create("Song")).await.json["epoch"].take();
    assert!(epoch.is_string());
    assert_eq!(client.pull(0).await.json["epoch"], epoch);
}

#[tokio::test]
async fn a_page_holds_at_most_100_songs() {
    let (_app, client) = TestApp::start_signed_in().await;
    for number in 1..=101 {
        client.push(&Edit::create(&number.to_string())).await;
    }

    let first_page = client.pull(0).await;
    assert_eq!(first_page.get_changes().len(), 100);
    assert_eq!(first_page.json["hasMore"], true);
    assert_eq!(first_page.json["nextSince"], 100);
    assert_eq!(client.pull(100).await.get_titles(), ["101"]);
    assert_eq!(client.pull(1).await.json["hasMore"], false);
}

#[tokio::test]
async fn a_page_holds_at_most_one_mebibyte() {
    let (_app, client) = TestApp::start_signed_in().await;
    for _ in 0..4 {
        client.push(&build_largest_song()).await;
    }

    let first_page = client.pull(0).await;
    assert!(first_page.text.len() <= 1024 * 1024);
    assert_eq!(first_page.json["hasMore"], true);
    assert_eq!(first_page.json["nextSince"], first_page.get_changes().len());
}

#[tokio::test]
async fn the_baseline_is_set_at_since_0_and_echoed_afterwards() {
    let (_app, client) = TestApp::start_signed_in().await;
    client.push(&Edit::create("First")).await;
    client.push(&Edit::create("Second")).await;

    assert_eq!(
        client.get("/songs?since=0&baseline=1").await.json["baseline"],
        2
    );
    assert_eq!(
        client.get("/songs?since=1&baseline=1").await.json["baseline"],
        1
    );
}

#[tokio::test]
async fn a_cursor_before_a_purged_tombstone_is_gone() {
    let (_app, client) = start_with_purged_tombstone().await;

    let response = client.get("/songs?since=2&baseline=2").await;
    let response = response.assert_error(410, "cursor_expired");
    assert_eq!(response.json["epoch"], client.pull(0).await.json["epoch"]);
}

#[tokio::test]
async fn a_cursor_that_has_seen_the_purged_tombstone_continues() {
    let (_app, client) = start_with_purged_tombstone().await;

    assert_eq!(
        client.get("/songs?since=3&baseline=0").await.get_titles(),
        ["Last"]
    );
}

#[tokio::test]
async fn a_pull_that_began_after_the_deletion_continues() {
    let (_app, client) = start_with_purged_tombstone().await;

    assert_eq!(
        client.get("/songs?since=1&baseline=3").await.get_titles(),
        ["Last"]
    );
}

#[tokio::test]
async fn the_last_page_advances_past_a_purged_tombstone() {
    let (app, client) = TestApp::start_signed_in().await;
    client.push(&Edit::create("Kept")).await;
    client.push(&Edit::create("Deleted").delete(PHONE)).await;
    app.run_cleanup_after(TimeDelta::days(30)).await;

    let page = client.pull(0).await;
    assert_eq!(page.get_titles(), ["Kept"]);
    assert_eq!(page.json["nextSince"], 2);
}

#[tokio::test]
async fn an_invalid_cursor_is_refused_by_name() {
    let (_app, client) = TestApp::start_signed_in().await;

    for name in ["since", "baseline"] {
        for value in [
            "-1",
            "1.5",
            "abc",
            "9223372036854775807",
            "99999999999999999999",
        ] {
            client
                .get(&format!("/songs?{name}={value}"))
                .await
                .assert_invalid_field(name);
        }
    }
}
