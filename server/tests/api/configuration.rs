use fifthwise_server::config::{Config, ConfigError, Environment};

fn read_config(overrides: &[(&str, &str)]) -> Result<Config, ConfigError> {
    let required = [
        ("DATABASE_URL", "postgres://fifthwise@localhost/fifthwise"),
        ("SMTP_URL", "smtp://localhost"),
        ("MAIL_FROM", "sign-in@example.com"),
    ];
    let variables = required.iter().chain(overrides);
    let variables = variables.map(|&(name, value)| (name.into(), value.into()));
    Config::from_environment(&Environment(variables.collect()))
}

fn get_error_message(name: &str, value: &str) -> String {
    let error = read_config(&[(name, value)]).err();
    error
        .unwrap_or_else(|| panic!("{name}={value} was accepted"))
        .to_string()
}

#[test]
fn the_server_binds_to_loopback_by_default() {
    assert_eq!(
        read_config(&[]).unwrap().bind_address.to_string(),
        "127.0.0.1:8080"
    );
}

#[test]
fn a_missing_variable_is_named() {
    for name in ["DATABASE_URL", "SMTP_URL", "MAIL_FROM"] {
        assert_eq!(get_error_message(name, ""), format!("{name} is not set"));
    }
}

#[test]
fn an_invalid_variable_is_named() {
    for (name, value) in [
        ("DATABASE_URL", "mysql://localhost/fifthwise"),
        ("DATABASE_POOL_SIZE", "0"),
        ("DATABASE_TIMEOUT_SECONDS", "soon"),
        ("SMTP_URL", "https://example.com"),
        ("MAIL_FROM", "Fifthwise"),
        ("BIND_ADDRESS", "8080"),
        ("ALLOWED_ORIGINS", "*"),
        ("ALLOWED_ORIGINS", "https://example.com/app"),
        ("TRUSTED_PROXIES", "proxy.example.com"),
        ("STATIC_DIRECTORY", "migrations"),
        ("CLEANUP_SCHEDULE", "hourly"),
        ("HEARTBEAT_SECONDS", "0"),
    ] {
        let message = get_error_message(name, value);
        assert!(
            message.starts_with(&format!("{name} is invalid: ")),
            "{message}"
        );
    }
}

#[test]
fn an_error_does_not_repeat_a_password() {
    for (name, value) in [
        (
            "DATABASE_URL",
            "postgres://user:s3cret@localhost:port/fifthwise",
        ),
        ("SMTP_URL", "smtp://user:s3cret@localhost:port"),
    ] {
        assert!(!get_error_message(name, value).contains("s3cret"));
    }
}

#[test]
fn sslmode_verify_full_requires_tls() {
    let url = "postgres://db.example.com/fifthwise?sslmode=verify-full";

    let connection = read_config(&[("DATABASE_URL", url)])
        .unwrap()
        .database
        .connection;
    assert_eq!(
        connection.get_ssl_mode(),
        tokio_postgres::config::SslMode::Require
    );
}
