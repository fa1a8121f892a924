use lettre::Address;
use serde::Deserialize;
use utoipa::ToSchema;

/// The longest address that fits an SMTP path (RFC 5321).
const MAX_EMAIL_BYTES: usize = 254;

// No `Debug` or `Display`, so that it cannot reach a log by accident.
/// An email address. The server trims and lower-cases it.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, format = Email)]
pub struct EmailAddress(Address);

impl TryFrom<String> for EmailAddress {
    type Error = String;

    fn try_from(input: String) -> Result<Self, String> {
        let normalized = input.trim().to_lowercase();
        // Quoted local parts and IP literals are legal, but give one mailbox many spellings.
        let is_plain = !normalized.contains(|c: char| c.is_control() || c == '"' || c == '[');
        match normalized.parse() {
            Ok(address) if is_plain && normalized.len() <= MAX_EMAIL_BYTES => Ok(Self(address)),
            _ => Err(format!(
                "expected an email address of at most {MAX_EMAIL_BYTES} bytes"
            )),
        }
    }
}

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }

    pub fn to_address(&self) -> Address {
        self.0.clone()
    }
}
