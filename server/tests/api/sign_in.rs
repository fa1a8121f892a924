use chrono::TimeDelta;
use futures_util::future::join_all;

use crate::support::{EMAIL, TestApp};

/// Returns the `offset`-th code after `code`, which is wrong for any `offset` from 1.
fn build_wrong_code(code: &str, offset: u32) -> String {
    format!("{:06}", (code.parse::<u32>().unwrap() + offset) % 1_000_000)
}

async fn guess_wrong(app: &TestApp, code: &str, guess_count: u32) {
    for offset in 1..=guess_count {
        let response = app
            .client
            .verify_code(EMAIL, &build_wrong_code(code, offset))
            .await;
        response.assert_error(401, "invalid_code");
    }
}

#[tokio::test]
async fn the_emailed_code_opens_a_session() {
    let (_app, client) = TestApp::start_signed_in().await;

    client.get("/songs").await.assert_status(200);
}

#[tokio::test]
async fn the_mail_has_the_code_in_its_subject_text_and_html() {
    let app = TestApp::start().await;
    let code = app.obtain_code(EMAIL).await;

    let mail = app.mail_sink.find_last_mail(EMAIL).unwrap();
    let message = mail.parse();
    assert_eq!(
        message.subject().unwrap(),
        format!("{code} is your Fifthwise sign-in code")
    );
    assert!(
        message
            .body_text(0)
            .unwrap()
            .contains("for the next 10 minutes")
    );
    assert!(
        message
            .body_html(0)
            .unwrap()
            .contains(&format!(">{code}</p>"))
    );
}

#[tokio::test]
async fn a_request_does_not_reveal_whether_the_account_exists() {
    let (app, _) = TestApp::start_signed_in().await;

    app.client.request_code(EMAIL).await.assert_status(204);
    app.client
        .request_code("new@example.com")
        .await
        .assert_status(204);
}

#[tokio::test]
async fn case_and_surrounding_space_do_not_change_the_account() {
    let app = TestApp::start().await;
    let mut account_ids = Vec::new();
    for spelling in [EMAIL, " Writer@EXAMPLE.com\n"] {
        app.client.request_code(spelling).await.assert_status(204);
        let code = app.mail_sink.get_last_code(EMAIL);
        let response = app.client.verify_code(spelling, &code).await;
        account_ids.push(response.assert_status(200).json["accountId"].take());
    }

    assert!(account_ids[0].is_string());
    assert_eq!(account_ids[0], account_ids[1]);
}

#[tokio::test]
async fn an_invalid_address_is_refused() {
    let app = TestApp::start().await;
    let too_long = format!("a@{}com", "abcdefghi.".repeat(25));

    for email in [
        "",
        "writer",
        "a@",
        "a b@example.com",
        "a\0@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "\"a\"@example.com",
        &too_long,
    ] {
        app.client
            .request_code(email)
            .await
            .assert_invalid_field("email");
    }
}

#[tokio::test]
async fn a_code_that_is_not_six_digits_is_refused() {
    let app = TestApp::start().await;

    for code in ["", "12345", "1234567", "12345a", "١٢٣"] {
        app.client
            .verify_code(EMAIL, code)
            .await
            .assert_invalid_field("code");
    }
}

#[tokio::test]
async fn a_code_works_until_ten_minutes_have_passed() {
    let app = TestApp::start().await;
    let code = app.obtain_code(EMAIL).await;
    app.clock.advance(TimeDelta::seconds(599));

    app.client
        .verify_code(EMAIL, &code)
        .await
        .assert_status(200);
}

#[tokio::test]
async fn an_expired_code_fails() {
    let app = TestApp::start().await;
    let code = app.obtain_code(EMAIL).await;
    app.clock.advance(TimeDelta::minutes(10));

    app.client
        .verify_code(EMAIL, &code)
        .await
        .assert_error(401, "invalid_code");
}

#[tokio::test]
async fn a_used_code_fails() {
    let (app, _) = TestApp::start_signed_in().await;
    let code = app.mail_sink.get_last_code(EMAIL);

    app.client
        .verify_code(EMAIL, &code)
        .await
        .assert_error(401, "invalid_code");
}

#[tokio::test]
async fn a_code_fails_for_another_address() {
    let app = TestApp::start().await;
    let code = app.obtain_code(EMAIL).await;

    let response = app.client.verify_code("other@example.com", &code).await;
    response.assert_error(401, "invalid_code");
}

#[tokio::test]
async fn a_new_code_replaces_the_old_one() {
    let app = TestApp::start().await;
    let old_code = app.obtain_code(EMAIL).await;
    while app.obtain_code(EMAIL).await == old_code {}

    app.client
        .verify_code(EMAIL, &old_code)
        .await
        .assert_error(401, "invalid_code");
}

#[tokio::test]
async fn the_fifth_attempt_can_succeed() {
    let app = TestApp::start().await;
    let code = app.obtain_code(EMAIL).await;
    guess_wrong(&app, &code, 4).await;

    app.client
        .verify_code(EMAIL, &code)
        .await
        .assert_status(200);
}

#[tokio::test]
async fn the_sixth_attempt_fails_even_with_the_right_code() {
    let app = TestApp::start().await;
    let code = app.obtain_code(EMAIL).await;
    guess_wrong(&app, &code, 5).await;

    app.client
        .verify_code(EMAIL, &code)
        .await
        .assert_error(401, "invalid_code");
}

#[tokio::test]
async fn a_new_code_has_its_own_attempts() {
    let app = TestApp::start().await;
    guess_wrong(&app, &app.obtain_code(EMAIL).await, 5).await;

    let code = app.obtain_code(EMAIL).await;
    app.client
        .verify_code(EMAIL, &code)
        .await
        .assert_status(200);
}

#[tokio::test]
async fn fifty_parallel_guesses_get_five_attempts() {
    let app = TestApp::start().await;
    let code = app.obtain_code(EMAIL).await;
    let guesses: Vec<_> = (1..=50)
        .map(|offset| build_wrong_code(&code, offset))
        .collect();

    let responses = join_all(
        guesses
            .iter()
            .map(|guess| app.client.verify_code(EMAIL, guess)),
    )
    .await;

    assert!(
        responses
            .iter()
            .all(|response| matches!(response.status, 401 | 429))
    );
    assert_eq!(
        app.database
            .count_rows("sign_in_codes WHERE attempt_count = 5")
            .await,
        1
    );
    // Lifting the rate limit shows that the code itself is spent.
    app.database.execute("DELETE FROM rate_limits").await;
    app.client
        .verify_code(EMAIL, &code)
        .await
        .assert_error(401, "invalid_code");
}

#[tokio::test]
async fn fifty_parallel_uses_of_the_right_code_open_one_session() {
    let app = TestApp::start().await;
    let code = app.obtain_code(EMAIL).await;

    let responses = join_all((0..50).map(|_| app.client.verify_code(EMAIL, &code))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        1
    );
    assert_eq!(app.database.count_rows("sessions").await, 1);
}

#[tokio::test]
async fn a_code_is_stored_as_argon2id_at_default_cost() {
    let app = TestApp::start().await;
    app.obtain_code(EMAIL).await;

    let hashed_codes = "sign_in_codes WHERE code_hash LIKE '$argon2id$v=19$m=19456,t=2,p=1$%'";
    assert_eq!(app.database.count_rows(hashed_codes).await, 1);
}

#[tokio::test]
async fn a_rejected_mail_is_a_503() {
    let app = TestApp::start().await;
    app.mail_sink.set_rejecting(true);

    app.client
        .request_code(EMAIL)
        .await
        .assert_error(503, "mail_unavailable");
}

#[tokio::test]
async fn no_mail_is_sent_in_plain_text_when_smtp_url_requires_tls() {
    let app = TestApp::start().await;
    let smtp_url = format!("{}?tls=required", app.mail_sink.url);
    let instance = app.start_instance(&[("SMTP_URL", &smtp_url)]).await;

    instance
        .client
        .request_code(EMAIL)
        .await
        .assert_error(503, "mail_unavailable");
    assert!(app.mail_sink.find_last_mail(EMAIL).is_none());
}
