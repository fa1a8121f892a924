use serde_json::{Value, json};

use crate::support::{ApiResponse, Edit, LAPTOP, PHONE, TABLET, TestApp};

const LATER: &str = "2029-05-02T10:00:00.000Z";

/// Pushes `edits` in order into a new account, and returns a pull from 0.
async fn push_all(edits: &[&Edit]) -> ApiResponse {
    let (_app, client) = TestApp::start_signed_in().await;
    for edit in edits {
        client.push(edit).await;
    }
    client.pull(0).await
}

/// Two edits of one song that have not seen each other, with equal `revision` and `updatedAt`.
fn build_concurrent_edits() -> (Edit, Edit) {
    let base = Edit::create("Base");
    (base.rename(PHONE, "Phone"), base.rename(TABLET, "Tablet"))
}

#[track_caller]
fn assert_conflict(page: &ApiResponse, expected_winner: &str, expected_copy: &str) {
    assert_eq!(page.get_titles(), [expected_copy, expected_winner]);
    let [copy, winner] = [0, 1].map(|index| &page.get_changes()[index]["song"]);
    assert_eq!(copy["conflictSourceSongId"], winner["id"]);
    assert_eq!(winner["conflictSourceSongId"], Value::Null);
}

#[tokio::test]
async fn a_new_song_is_returned_as_it_was_sent() {
    let song = Edit::create("Überleitung \"live\" 🎸")
        .with("/song/templateId", "blues-12-bar")
        .with("/song/sections/0/lyrics", "one\ntwo\\")
        .with("/song/sections/0/chordSlots/0/bass", 11);

    assert_eq!(push_all(&[&song]).await.get_changes(), [(*song).clone()]);
}

#[tokio::test]
async fn a_timestamp_is_returned_in_utc_with_milliseconds() {
    let song = Edit::create("Song").with("/song/updatedAt", "2029-05-01T12:00:00.123456+02:00");

    let page = push_all(&[&song]).await;
    assert_eq!(
        page.get_changes()[0]["song"]["updatedAt"],
        "2029-05-01T10:00:00.123Z"
    );
}

#[tokio::test]
async fn a_retry_changes_nothing() {
    let song = Edit::create("Song");

    assert_eq!(push_all(&[&song, &song]).await.json["nextSince"], 1);
}

#[tokio::test]
async fn a_delayed_earlier_edit_changes_nothing() {
    let first = Edit::create("First");

    let page = push_all(&[&first.rename(TABLET, "Second"), &first]).await;
    assert_eq!(page.get_titles(), ["Second"]);
}

#[tokio::test]
async fn an_edit_that_includes_the_stored_one_replaces_it_whatever_its_revision() {
    let first = Edit::create("First").with("/song/revision", 9);
    let second = first.rename(TABLET, "Second").with("/song/revision", 2);

    assert_eq!(push_all(&[&first, &second]).await.get_titles(), ["Second"]);
}

#[tokio::test]
async fn the_higher_revision_wins_in_either_order() {
    let (phone, tablet) = build_concurrent_edits();
    let (phone, tablet) = (
        phone.with("/song/revision", 5),
        tablet.with("/song/updatedAt", LATER),
    );

    assert_conflict(&push_all(&[&phone, &tablet]).await, "Phone", "Tablet");
    assert_conflict(&push_all(&[&tablet, &phone]).await, "Phone", "Tablet");
}

#[tokio::test]
async fn at_equal_revisions_the_later_update_wins_in_either_order() {
    let (phone, tablet) = build_concurrent_edits();
    let tablet = tablet.with("/song/updatedAt", LATER);

    assert_conflict(&push_all(&[&phone, &tablet]).await, "Tablet", "Phone");
    assert_conflict(&push_all(&[&tablet, &phone]).await, "Tablet", "Phone");
}

#[tokio::test]
async fn at_a_full_tie_the_stored_song_wins() {
    let (phone, tablet) = build_concurrent_edits();

    assert_conflict(&push_all(&[&phone, &tablet]).await, "Phone", "Tablet");
}

#[tokio::test]
async fn a_stored_winner_reaches_a_device_that_has_already_pulled_it() {
    let (_app, client) = TestApp::start_signed_in().await;
    let (phone, tablet) = build_concurrent_edits();
    client.push(&phone).await;
    client.push(&tablet).await;

    assert_conflict(&client.pull(1).await, "Phone", "Tablet");
}

#[tokio::test]
async fn a_conflict_stores_the_maximum_of_both_vectors() {
    let (phone, tablet) = build_concurrent_edits();

    let page = push_all(&[&phone, &tablet]).await;
    let expected = json!({ "deviceId": PHONE, "vector": { PHONE: 2, TABLET: 1 } });
    assert_eq!(page.get_changes()[1]["version"], expected);
}

#[tokio::test]
async fn a_later_edit_keeps_the_counts_that_it_has_not_seen() {
    let (phone, tablet) = build_concurrent_edits();

    let page = push_all(&[&phone, &tablet, &phone.rename(LAPTOP, "Laptop")]).await;
    let expected = json!({ "deviceId": LAPTOP, "vector": { PHONE: 2, TABLET: 1, LAPTOP: 1 } });
    assert_eq!(page.get_changes()[1]["version"], expected);
}

#[tokio::test]
async fn a_retry_of_the_losing_edit_changes_nothing() {
    let (phone, tablet) = build_concurrent_edits();

    assert_eq!(
        push_all(&[&phone, &tablet, &tablet]).await.json["nextSince"],
        3
    );
}

#[tokio::test]
async fn a_conflict_copy_is_a_valid_song_that_can_be_edited() {
    let (_app, client) = TestApp::start_signed_in().await;
    let (phone, tablet) = build_concurrent_edits();
    client.push(&phone).await;
    client.push(&tablet).await;
    let copy = tablet.with("", client.pull(0).await.get_changes()[0].clone());

    client.push(&copy.rename(PHONE, "Rescued")).await;

    assert_eq!(client.pull(0).await.get_titles(), ["Phone", "Rescued"]);
}

#[tokio::test]
async fn an_existing_conflict_copy_is_not_overwritten() {
    let (phone, tablet) = build_concurrent_edits();
    let page = push_all(&[&phone, &tablet]).await;
    let edited_copy = tablet
        .with("", page.get_changes()[0].clone())
        .rename(PHONE, "Rescued");

    // After a restore, devices push the copy and both original edits again.
    let page = push_all(&[&edited_copy, &phone, &tablet]).await;
    assert_conflict(&page, "Phone", "Rescued");
}

#[tokio::test]
async fn each_losing_edit_gets_its_own_copy() {
    let (phone, tablet) = build_concurrent_edits();
    let phone = phone.with("/song/revision", 9);

    let page = push_all(&[&phone, &tablet, &tablet.rename(TABLET, "Tablet again")]).await;
    assert_eq!(page.get_titles(), ["Tablet", "Tablet again", "Phone"]);
}

#[tokio::test]
async fn concurrent_edits_with_the_same_content_make_no_copy() {
    let (phone, tablet) = build_concurrent_edits();
    let tablet = tablet
        .rename(TABLET, "Phone")
        .with("/song/updatedAt", LATER);

    assert_eq!(push_all(&[&phone, &tablet]).await.get_titles(), ["Phone"]);
}

#[tokio::test]
async fn a_losing_tombstone_makes_no_copy() {
    let base = Edit::create("Base");

    let page = push_all(&[&base.rename(PHONE, "Phone"), &base.delete(TABLET)]).await;
    assert_eq!(page.get_titles(), ["Phone"]);
}

#[tokio::test]
async fn an_edit_that_loses_to_a_tombstone_is_kept_as_a_copy() {
    let base = Edit::create("Base");

    let page = push_all(&[&base.delete(TABLET), &base.rename(PHONE, "Phone")]).await;
    assert_conflict(&page, "", "Phone");
}

#[tokio::test]
async fn a_tombstone_keeps_no_title_lyrics_or_chords() {
    let song = Edit::create("Secret");
    let tombstone_with_content = song.rename(PHONE, "Secret").with("/song/deleted", true);

    let page = push_all(&[&song, &tombstone_with_content]).await;
    assert_eq!(page.get_changes(), [(*song.delete(PHONE)).clone()]);
}
