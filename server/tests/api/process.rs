//! Tests of the binary itself: its exit status, signals, log and subcommands.

use reqwest::Method;
use serde_json::json;

use crate::support::{
    DatabaseProxy, EMAIL, Edit, ProxyMode, ServerProcess, TestApp, build_command,
};

async fn get_startup_error(app: &TestApp, overrides: &[(&str, &str)]) -> String {
    let output = build_command(&app.get_variables(overrides))
        .output()
        .await
        .unwrap();
    assert_eq!(output.status.code(), Some(1));
    String::from_utf8(output.stderr).unwrap()
}

#[tokio::test]
async fn a_configuration_error_is_one_line() {
    let app = TestApp::start().await;

    let message = get_startup_error(&app, &[("SMTP_URL", "")]).await;
    assert_eq!(message, "error: SMTP_URL is not set\n");
}

#[tokio::test]
async fn an_unreachable_database_names_its_variable() {
    let app = TestApp::start().await;
    let proxy = DatabaseProxy::start(&app.database.url).await;
    proxy.set_mode(ProxyMode::Close);

    let message = get_startup_error(&app, &[("DATABASE_URL", proxy.url.as_str())]).await;
    assert!(
        message.contains("cannot connect to PostgreSQL at DATABASE_URL"),
        "{message}"
    );
}

#[tokio::test]
async fn a_port_in_use_names_its_variable() {
    let app = TestApp::start().await;
    let address = app.client.address.to_string();

    let message = get_startup_error(&app, &[("BIND_ADDRESS", &address)]).await;
    assert!(
        message.contains("cannot listen on BIND_ADDRESS"),
        "{message}"
    );
}

#[tokio::test]
async fn sigterm_ends_open_streams_and_exits_successfully() {
    let (app, client) = TestApp::start_signed_in().await;
    let process = ServerProcess::start(&app.get_variables(&[])).await;
    let mut stream = process.client.with_token(&client.token).open_events().await;

    let (status, _) = process.terminate().await;

    assert!(status.success());
    // A stream that was cut rather than ended fails this read.
    assert_eq!(stream.read_revision_after(0).await, None);
}

#[tokio::test]
async fn the_debug_log_holds_no_address_code_token_or_song() {
    let app = TestApp::start().await;
    let process = ServerProcess::start(&app.get_variables(&[("RUST_LOG", "debug")])).await;
    let client = process.client.sign_in(EMAIL, &app.mail_sink).await;
    let code = app.mail_sink.get_last_code(EMAIL);
    client.push(&Edit::create("Private title")).await;
    // Both of these errors quote the address.
    client
        .send_json(Method::POST, "/auth/request", json!(EMAIL))
        .await
        .assert_status(422);
    app.mail_sink.set_rejecting(true);
    client.request_code(EMAIL).await.assert_status(503);

    let (_, log) = process.terminate().await;

    assert!(log.contains("the SMTP server replied 451"), "{log}");
    // Each line starts with a timestamp, whose six decimals could equal the code.
    for (_timestamp, line) in log.lines().filter_map(|line| line.split_once(' ')) {
        for secret in [EMAIL, &code, &client.token, "Private title"] {
            assert!(!line.contains(secret), "{line}");
        }
    }
}

#[tokio::test]
async fn rotate_epoch_changes_the_epoch_of_a_running_server() {
    let (app, client) = TestApp::start_signed_in().await;
    let old_epoch = client.pull(0).await.json["epoch"].take();
    let variables = [("DATABASE_URL".into(), app.database.url.to_string())];

    let output = build_command(&variables.into())
        .arg("rotate-epoch")
        .output()
        .await
        .unwrap();

    let new_epoch = client.pull(0).await.json["epoch"].take();
    assert_ne!(new_epoch, old_epoch);
    assert_eq!(new_epoch, str::from_utf8(&output.stdout).unwrap().trim());
}
