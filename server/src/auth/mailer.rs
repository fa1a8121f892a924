use std::time::Duration;

use anyhow::anyhow;
use lettre::message::{Mailbox, MultiPart};
use lettre::transport::smtp;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use uuid::Uuid;

use super::codes::{CODE_LIFETIME, SignInCode};
use super::email::EmailAddress;
use crate::error::ApiError;

const TEXT_TEMPLATE: &str = include_str!("../../templates/sign_in.txt");
const HTML_TEMPLATE: &str = include_str!("../../templates/sign_in.html");
/// Below the app's 10 s request timeout, so that the app receives the 503.
const SEND_TIMEOUT: Duration = Duration::from_secs(8);

#[derive(Clone)]
pub struct Mailer {
    sender: Mailbox,
    transport: AsyncSmtpTransport<Tokio1Executor>,
}

impl Mailer {
    pub fn new(transport: AsyncSmtpTransport<Tokio1Executor>, sender: Mailbox) -> Self {
        Self { sender, transport }
    }

    pub async fn send_code(
        &self,
        recipient: &EmailAddress,
        code: &SignInCode,
    ) -> Result<(), ApiError> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(recipient.to_address().into())
            .message_id(Some(format!(
                "<{}@{}>",
                Uuid::new_v4(),
                self.sender.email.domain()
            )))
            .subject(format!("{} is your Fifthwise sign-in code", code.as_str()))
            .multipart(MultiPart::alternative_plain_html(
                render_template(TEXT_TEMPLATE, code),
                render_template(HTML_TEMPLATE, code),
            ))
            .map_err(|_| ApiError::invalid_field("email", "not valid in a mail header"))?;

        let cause = match tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await {
            Ok(Ok(_)) => return Ok(()),
            Ok(Err(error)) => redact_error(&error),
            Err(_) => anyhow!("no answer from the SMTP server in {SEND_TIMEOUT:?}"),
        };
        Err(ApiError::MailUnavailable(cause))
    }
}

fn render_template(template: &str, code: &SignInCode) -> String {
    template
        .replace("{code}", code.as_str())
        .replace("{minutes}", &CODE_LIFETIME.num_minutes().to_string())
}

/// Drops the text of an SMTP reply, which often quotes the recipient's address.
fn redact_error(error: &smtp::Error) -> anyhow::Error {
    match error.status() {
        Some(status) => anyhow!("the SMTP server replied {status}"),
        None => anyhow!("{error}"),
    }
}
