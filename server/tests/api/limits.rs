use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{ApiClient, Edit, PHONE, TABLET, TestApp, build_largest_song};

const MEBIBYTE: usize = 1024 * 1024;

/// Returns an account that holds 10,000 songs, and the last of them.
async fn start_with_full_account() -> (TestApp, ApiClient, Edit) {
    let (app, client) = TestApp::start_signed_in().await;
    let fill = "
        INSERT INTO songs (account_id, id, account_revision, song_json, version_json)
        SELECT id, gen_random_uuid(), number, '{}', '{}'
        FROM accounts, generate_series(1, 9999) AS number;
        UPDATE accounts SET revision = 9999";
    app.database.execute(fill).await;
    let song = Edit::create("Last");
    client.push(&song).await;
    (app, client, song)
}

fn build_vector(device_count: usize) -> Value {
    let other_devices = (1..device_count).map(|_| Uuid::new_v4().to_string());
    other_devices
        .chain([PHONE.into()])
        .map(|id| (id, json!(1)))
        .collect()
}

#[tokio::test]
async fn the_largest_valid_song_is_stored_whole() {
    let (_app, client) = TestApp::start_signed_in().await;
    let song = build_largest_song();

    client.push(&song).await;

    assert_eq!(client.pull(0).await.get_changes(), [(*song).clone()]);
}

#[tokio::test]
async fn a_body_is_at_most_one_mebibyte() {
    let (_app, client) = TestApp::start_signed_in().await;
    let song = Edit::create("Song");
    let path = format!("/songs/{}", song["song"]["id"].as_str().unwrap());
    let mut body = song.to_string();
    body += &" ".repeat(MEBIBYTE - body.len());

    client
        .send_json(Method::PUT, &path, &body)
        .await
        .assert_status(200);
    let response = client.send_json(Method::PUT, &path, body + " ").await;
    response.assert_error(413, "body_too_large");
}

#[tokio::test]
async fn a_full_account_refuses_a_new_song() {
    let (app, client, _) = start_with_full_account().await;

    client
        .try_push(&Edit::create("Extra"))
        .await
        .assert_error(422, "quota_exceeded");
    assert_eq!(app.database.count_rows("songs").await, 10_000);
}

#[tokio::test]
async fn a_full_account_accepts_edits() {
    let (_app, client, song) = start_with_full_account().await;

    client
        .try_push(&song.rename(PHONE, "Edited"))
        .await
        .assert_status(200);
}

#[tokio::test]
async fn deleting_a_song_makes_room_at_once() {
    let (_app, client, song) = start_with_full_account().await;
    client.push(&song.delete(PHONE)).await;

    client
        .try_push(&Edit::create("Replacement"))
        .await
        .assert_status(200);
}

#[tokio::test]
async fn a_full_account_refuses_a_conflict_rather_than_drop_its_loser() {
    let (_app, client, song) = start_with_full_account().await;
    client.push(&song.rename(PHONE, "Phone")).await;

    let winning_edit = song.rename(TABLET, "Tablet").with("/song/revision", 9);
    client
        .try_push(&winning_edit)
        .await
        .assert_error(422, "quota_exceeded");
    assert_eq!(client.pull(9999).await.get_titles(), ["Phone"]);
}

#[tokio::test]
async fn a_merged_vector_has_at_most_1000_devices() {
    let (_app, client) = TestApp::start_signed_in().await;
    let song = Edit::create("Song");
    client
        .push(&song.with("/version/vector", build_vector(1000)))
        .await;

    let response = client.try_push(&song.rename(TABLET, "Edited")).await;
    response.assert_invalid_field("version.vector");
}
