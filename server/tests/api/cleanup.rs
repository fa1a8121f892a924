use chrono::TimeDelta;

use crate::support::{EMAIL, Edit, PHONE, TestApp, wait_until};

/// Asserts that the cleanup keeps `table`'s rows until `lifetime` has passed, and no longer.
async fn assert_lifetime(app: &TestApp, table: &str, lifetime: TimeDelta) {
    let second = TimeDelta::seconds(1);
    app.run_cleanup_after(lifetime - second).await;
    assert_ne!(app.database.count_rows(table).await, 0);
    app.run_cleanup_after(second).await;
    assert_eq!(app.database.count_rows(table).await, 0);
}

#[tokio::test]
async fn a_tombstone_is_purged_30_days_after_the_server_received_it() {
    let (app, client) = TestApp::start_signed_in().await;
    // The song's own `updatedAt` is months before the clock.
    client.push(&Edit::create("Song").delete(PHONE)).await;

    assert_lifetime(&app, "songs", TimeDelta::days(30)).await;
}

#[tokio::test]
async fn a_song_that_replaced_its_tombstone_is_not_purged() {
    let (app, client) = TestApp::start_signed_in().await;
    let song = Edit::create("Song");
    client.push(&song.delete(PHONE)).await;
    client
        .push(&song.rename(PHONE, "Song").rename(PHONE, "Restored"))
        .await;

    app.run_cleanup_after(TimeDelta::days(31)).await;

    assert_eq!(client.pull(0).await.get_titles(), ["Restored"]);
}

#[tokio::test]
async fn a_code_is_deleted_when_it_expires() {
    let app = TestApp::start().await;
    app.obtain_code(EMAIL).await;

    assert_lifetime(&app, "sign_in_codes", TimeDelta::minutes(10)).await;
}

#[tokio::test]
async fn a_session_is_deleted_after_90_idle_days() {
    let (app, _) = TestApp::start_signed_in().await;

    assert_lifetime(&app, "sessions", TimeDelta::days(90)).await;
}

#[tokio::test]
async fn a_rate_limit_row_is_deleted_when_its_window_ends() {
    let app = TestApp::start().await;
    app.obtain_code(EMAIL).await;

    assert_lifetime(&app, "rate_limits", TimeDelta::hours(1)).await;
}

#[tokio::test]
async fn the_server_runs_the_cleanup_on_its_schedule() {
    let app = TestApp::start_with(&[("CLEANUP_SCHEDULE", "* * * * * *")]).await;
    app.obtain_code(EMAIL).await;
    app.clock.advance(TimeDelta::minutes(10));

    wait_until("the code's deletion", async || {
        app.database.count_rows("sign_in_codes").await == 0
    })
    .await;
}
