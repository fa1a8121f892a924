use chrono::TimeDelta;

use crate::support::{EMAIL, Edit, TestApp};

#[tokio::test]
async fn every_protected_route_needs_a_token() {
    let app = TestApp::start().await;

    for response in [
        app.client.get("/songs").await,
        app.client.get("/events").await,
        app.client.try_push(&Edit::create("Song")).await,
        app.client.delete("/auth/session").await,
        app.client.delete("/account").await,
    ] {
        let response = response.assert_error(401, "unauthorized");
        assert_eq!(response.headers["www-authenticate"], "Bearer");
    }
}

#[tokio::test]
async fn an_altered_token_is_refused() {
    let (_app, client) = TestApp::start_signed_in().await;
    let (session_id, secret) = client.token.split_once('.').unwrap();

    for token in [
        session_id.to_owned(),
        format!("{session_id}."),
        format!("{session_id}.{}", "0".repeat(64)),
        format!("{}.{secret}", uuid::Uuid::nil()),
    ] {
        client
            .with_token(&token)
            .get("/songs")
            .await
            .assert_error(401, "unauthorized");
    }
}

#[tokio::test]
async fn a_256_bit_secret_is_stored_as_argon2id_only() {
    let (app, client) = TestApp::start_signed_in().await;
    let (_, secret) = client.token.split_once('.').unwrap();

    assert_eq!(hex::decode(secret).unwrap().len() * 8, 256);
    let hashed_sessions = format!(
        "sessions WHERE secret_hash LIKE '$argon2id$%' AND sessions::text NOT LIKE '%{secret}%'"
    );
    assert_eq!(app.database.count_rows(&hashed_sessions).await, 1);
}

#[tokio::test]
async fn signing_out_ends_that_session_only() {
    let (app, phone) = TestApp::start_signed_in().await;
    let tablet = app.sign_in(EMAIL).await;

    phone.delete("/auth/session").await.assert_status(204);

    phone.get("/songs").await.assert_status(401);
    tablet.get("/songs").await.assert_status(200);
}

#[tokio::test]
async fn a_session_ends_after_90_idle_days() {
    let (app, client) = TestApp::start_signed_in().await;
    app.clock.advance(TimeDelta::days(90));

    client.get("/songs").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn use_extends_a_session() {
    let (app, client) = TestApp::start_signed_in().await;

    for _ in 0..3 {
        app.clock.advance(TimeDelta::days(89));
        client.get("/songs").await.assert_status(200);
    }
}
