use crate::support::{EMAIL, Edit, TABLET, TestApp};

const OTHER_EMAIL: &str = "other@example.com";

#[tokio::test]
async fn an_account_cannot_read_anothers_songs() {
    let (app, owner) = TestApp::start_signed_in().await;
    let other = app.sign_in(OTHER_EMAIL).await;
    owner.push(&Edit::create("Private")).await;
    other.push(&Edit::create("Own")).await;

    assert_eq!(other.pull(0).await.get_titles(), ["Own"]);
}

#[tokio::test]
async fn the_same_song_id_is_a_separate_song_in_each_account() {
    let (app, owner) = TestApp::start_signed_in().await;
    let other = app.sign_in(OTHER_EMAIL).await;
    let song = Edit::create("Original");
    owner.push(&song).await;

    other.push(&song.rename(TABLET, "Overwritten")).await;

    assert_eq!(owner.pull(0).await.get_titles(), ["Original"]);
    assert_eq!(other.pull(0).await.get_titles(), ["Overwritten"]);
}

#[tokio::test]
async fn deleting_an_account_deletes_its_songs_sessions_and_code() {
    let (app, phone) = TestApp::start_signed_in().await;
    app.sign_in(EMAIL).await;
    app.obtain_code(EMAIL).await;
    phone.push(&Edit::create("Song")).await;

    phone.delete("/account").await.assert_status(204);

    for table in ["accounts", "songs", "sessions", "sign_in_codes"] {
        assert_eq!(app.database.count_rows(table).await, 0, "{table}");
    }
}

#[tokio::test]
async fn deleting_an_account_leaves_other_accounts() {
    let (app, client) = TestApp::start_signed_in().await;
    let other = app.sign_in(OTHER_EMAIL).await;
    other.push(&Edit::create("Kept")).await;

    client.delete("/account").await.assert_status(204);

    assert_eq!(other.pull(0).await.get_titles(), ["Kept"]);
}
