use chrono::TimeDelta;

use crate::support::{ApiClient, ApiResponse, EMAIL, TestApp};

const TRUST_LOOPBACK: [(&str, &str); 1] = [("TRUSTED_PROXIES", "10.0.0.0/8, 127.0.0.1")];

async fn exhaust_code_requests(app: &TestApp) {
    for _ in 0..10 {
        app.obtain_code(EMAIL).await;
    }
}

/// Fails 100 attempts, each for a different address, so that only the IP limit is reached.
async fn exhaust_ip_failures(client: &ApiClient) {
    for index in 0..100 {
        let response = client
            .verify_code(&format!("{index}@example.com"), "000000")
            .await;
        response.assert_status(401);
    }
}

async fn guess_code(client: &ApiClient) -> ApiResponse {
    client.verify_code(EMAIL, "000000").await
}

fn forward_for(app: &TestApp, hops: &str) -> ApiClient {
    app.client.with_header("x-forwarded-for", hops)
}

#[tokio::test]
async fn the_eleventh_request_for_an_address_is_told_when_to_retry() {
    let app = TestApp::start().await;
    exhaust_code_requests(&app).await;
    app.clock.advance(TimeDelta::minutes(20));

    let response = app
        .client
        .request_code(EMAIL)
        .await
        .assert_error(429, "rate_limited");
    assert_eq!(response.headers["retry-after"], "2400");
}

#[tokio::test]
async fn a_limit_resets_when_its_window_ends() {
    let app = TestApp::start().await;
    exhaust_code_requests(&app).await;
    app.clock.advance(TimeDelta::hours(1));

    app.client.request_code(EMAIL).await.assert_status(204);
}

#[tokio::test]
async fn instances_share_a_limit() {
    let app = TestApp::start().await;
    exhaust_code_requests(&app).await;

    let instance = app.start_instance(&[]).await;
    instance.client.request_code(EMAIL).await.assert_status(429);
}

#[tokio::test]
async fn undelivered_mail_does_not_count_against_the_address() {
    let app = TestApp::start().await;
    app.mail_sink.set_rejecting(true);
    for _ in 0..10 {
        app.client.request_code(EMAIL).await.assert_status(503);
    }
    app.mail_sink.set_rejecting(false);

    app.client.request_code(EMAIL).await.assert_status(204);
}

#[tokio::test]
async fn an_ip_address_gets_60_code_requests() {
    let app = TestApp::start().await;
    for index in 0..60 {
        app.obtain_code(&format!("{index}@example.com")).await;
    }

    app.client
        .request_code(EMAIL)
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn an_address_gets_20_failed_attempts_from_any_ip_address() {
    let app = TestApp::start_with(&TRUST_LOOPBACK).await;
    for index in 0..20 {
        guess_code(&forward_for(&app, &format!("192.0.2.{index}")))
            .await
            .assert_status(401);
    }

    let code = app.obtain_code(EMAIL).await;
    app.client
        .verify_code(EMAIL, &code)
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn a_successful_attempt_does_not_count_as_failed() {
    let (app, _) = TestApp::start_signed_in().await;

    for _ in 0..20 {
        guess_code(&app.client).await.assert_status(401);
    }
}

#[tokio::test]
async fn forwarded_for_is_ignored_without_a_trusted_proxy() {
    let app = TestApp::start().await;
    exhaust_ip_failures(&forward_for(&app, "192.0.2.1")).await;

    guess_code(&forward_for(&app, "192.0.2.2"))
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits() {
    let app = TestApp::start_with(&TRUST_LOOPBACK).await;
    exhaust_ip_failures(&forward_for(&app, "192.0.2.1")).await;

    guess_code(&forward_for(&app, "192.0.2.2"))
        .await
        .assert_status(401);
}

#[tokio::test]
async fn the_client_is_the_rightmost_hop_that_is_not_a_trusted_proxy() {
    let app = TestApp::start_with(&TRUST_LOOPBACK).await;
    exhaust_ip_failures(&forward_for(&app, "192.0.2.1")).await;

    let client = forward_for(&app, "198.51.100.7, 192.0.2.1:4711, 10.1.2.3");
    guess_code(&client).await.assert_status(429);
}

#[tokio::test]
async fn an_ipv6_subnet_shares_a_limit() {
    let app = TestApp::start_with(&TRUST_LOOPBACK).await;
    exhaust_ip_failures(&forward_for(&app, "2001:db8:0:1::1")).await;

    guess_code(&forward_for(&app, "2001:db8:0:1::2"))
        .await
        .assert_status(429);
    guess_code(&forward_for(&app, "2001:db8:0:2::1"))
        .await
        .assert_status(401);
}
