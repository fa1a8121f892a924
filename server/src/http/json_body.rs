use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::web::BytesMut;
use actix_web::{FromRequest, HttpMessage, HttpRequest};
use futures_util::TryStreamExt;
use serde::de::{DeserializeOwned, IgnoredAny};

use crate::error::ApiError;

const MAX_BODY_BYTES: usize = 1024 * 1024;

/// An unread JSON request body. Actix runs extractors concurrently; reading in the handler
/// means that a request is authenticated before its body is buffered or validated.
pub struct JsonBody {
    is_json: bool,
    payload: Payload,
}

impl FromRequest for JsonBody {
    type Error = ApiError;
    type Future = Ready<Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let content_type = request.content_type();
        ready(Ok(Self {
            is_json: content_type.eq_ignore_ascii_case("application/json"),
            payload: payload.take(),
        }))
    }
}

impl JsonBody {
    /// Reads and deserializes the body. An error's message starts with the failing field's path.
    pub async fn parse<T: DeserializeOwned>(self) -> Result<T, ApiError> {
        if !self.is_json {
            return Err(ApiError::UnsupportedMediaType);
        }
        let bytes = read_payload(self.payload).await?;
        let mut deserializer = serde_json::Deserializer::from_slice(&bytes);
        let value = serde_path_to_error::deserialize(&mut deserializer)
            .map_err(|error| convert_error(&error, &bytes))?;
        deserializer.end().map_err(build_malformed_body_error)?;
        Ok(value)
    }
}

async fn read_payload(mut payload: Payload) -> Result<BytesMut, ApiError> {
    let mut bytes = BytesMut::new();
    while let Some(chunk) = payload
        .try_next()
        .await
        .map_err(build_malformed_body_error)?
    {
        if bytes.len() + chunk.len() > MAX_BODY_BYTES {
            return Err(ApiError::BodyTooLarge {
                limit: MAX_BODY_BYTES,
            });
        }
        bytes.extend_from_slice(&chunk);
    }
    Ok(bytes)
}

fn build_malformed_body_error(cause: impl std::fmt::Display) -> ApiError {
    ApiError::MalformedRequest(format!("body: {cause}"))
}

fn convert_error(error: &serde_path_to_error::Error<serde_json::Error>, body: &[u8]) -> ApiError {
    // `Error::is_syntax` cannot decide this: it is also true for a number in place of an enum.
    if let Err(syntax_error) = serde_json::from_slice::<IgnoredAny>(body) {
        return build_malformed_body_error(syntax_error);
    }
    match error.path().iter().next() {
        Some(_) => ApiError::invalid_field(error.path(), error.inner()),
        None => ApiError::invalid_field("body", error.inner()),
    }
}
