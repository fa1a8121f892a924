use reqwest::Method;

use crate::support::{ApiClient, ApiResponse, TestApp};

const ORIGIN: &str = "https://app.example.com";
const ALLOW_ORIGIN: &str = "access-control-allow-origin";

async fn send_preflight(client: &ApiClient, origin: &str) -> ApiResponse {
    let request = client
        .build_request(Method::OPTIONS, "/songs/1")
        .header("origin", origin)
        .header("access-control-request-method", "PUT")
        .header(
            "access-control-request-headers",
            "authorization, content-type",
        );
    ApiResponse::receive(request).await
}

#[tokio::test]
async fn health_is_ok_when_the_database_answers() {
    let app = TestApp::start().await;

    assert_eq!(
        app.client.get("/health").await.assert_status(200).json["status"],
        "ok"
    );
}

#[tokio::test]
async fn the_privacy_and_terms_pages_are_served_with_their_stylesheet() {
    let app = TestApp::start().await;

    for (path, content_type, excerpt) in [
        ("/privacy", "text/html; charset=utf-8", "<h1>Privacy</h1>"),
        (
            "/terms",
            "text/html; charset=utf-8",
            "<h1>Terms of use</h1>",
        ),
        ("/style.css", "text/css; charset=utf-8", "body {"),
    ] {
        let response = app.client.get(path).await.assert_status(200);
        assert_eq!(response.headers["content-type"], content_type);
        assert!(response.text.contains(excerpt), "{path}");
    }
}

#[tokio::test]
async fn the_served_openapi_file_matches_the_code() {
    let app = TestApp::start().await;

    let served = app
        .client
        .get("/openapi.json")
        .await
        .assert_status(200)
        .text;
    assert!(
        served == fifthwise_server::openapi::render_document().unwrap(),
        "openapi.json is stale: run `cargo run -- openapi > openapi.json` in server/, \
         then `npm run generate:api`"
    );
}

#[tokio::test]
async fn other_files_of_the_static_directory_are_not_served() {
    let app = TestApp::start().await;

    app.client
        .get("/Cargo.toml")
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn no_origin_is_allowed_by_default() {
    let app = TestApp::start().await;

    let preflight = send_preflight(&app.client, ORIGIN).await;
    let simple_request = app
        .client
        .with_header("origin", ORIGIN)
        .get("/health")
        .await;
    assert!(!preflight.headers.contains_key(ALLOW_ORIGIN));
    assert!(!simple_request.headers.contains_key(ALLOW_ORIGIN));
}

#[tokio::test]
async fn only_a_configured_origin_is_allowed() {
    let app = TestApp::start_with(&[("ALLOWED_ORIGINS", ORIGIN)]).await;

    assert_eq!(
        send_preflight(&app.client, ORIGIN).await.headers[ALLOW_ORIGIN],
        ORIGIN
    );
    let other = send_preflight(&app.client, "https://other.example.com").await;
    assert!(!other.headers.contains_key(ALLOW_ORIGIN));
}
