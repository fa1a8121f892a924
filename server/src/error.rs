//! The one error type of request handling, and its HTTP representation.

use std::fmt::Display;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use diesel::pg::sql_state;
use diesel::result::{DatabaseErrorKind, Error as DieselError};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

/// `Display` is the message that the client receives. The cause of a 5xx goes to the log only.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    MalformedRequest(String),
    #[error("the bearer token is missing, invalid or expired")]
    Unauthorized,
    #[error("code is incorrect, expired or already used")]
    InvalidCode,
    #[error("no route matches this method and path")]
    NotFound,
    #[error("since and baseline precede a purged tombstone; pull again from since=0")]
    CursorExpired { epoch: Uuid },
    #[error("body exceeds {limit} bytes")]
    BodyTooLarge { limit: usize },
    #[error("Content-Type must be application/json")]
    UnsupportedMediaType,
    #[error("{field}: {reason}")]
    InvalidField { field: String, reason: String },
    #[error("the account already holds {limit} songs")]
    QuotaExceeded { limit: i64 },
    #[error("rate limit exceeded; retry in {retry_after_seconds} s")]
    RateLimited { retry_after_seconds: i64 },
    #[error("the account already has {limit} open event streams")]
    TooManyStreams { limit: usize },
    #[error("the database is unavailable")]
    DatabaseUnavailable(#[source] anyhow::Error),
    #[error("the sign-in mail could not be sent")]
    MailUnavailable(#[source] anyhow::Error),
    #[error("internal server error")]
    Internal(#[source] anyhow::Error),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    MalformedRequest,
    Unauthorized,
    InvalidCode,
    NotFound,
    CursorExpired,
    BodyTooLarge,
    UnsupportedMediaType,
    InvalidField,
    QuotaExceeded,
    RateLimited,
    TooManyStreams,
    DatabaseUnavailable,
    MailUnavailable,
    InternalError,
}

#[derive(Serialize, ToSchema)]
pub struct ErrorResponse {
    code: ErrorCode,
    /// For developers. With `invalid_field` it starts with the field's path.
    message: String,
    /// The database's epoch, with `cursor_expired` only.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    epoch: Option<Uuid>,
}

impl ApiError {
    pub fn invalid_field(field: impl Display, reason: impl Display) -> Self {
        Self::InvalidField {
            field: field.to_string(),
            reason: reason.to_string(),
        }
    }

    pub fn internal(cause: impl Into<anyhow::Error>) -> Self {
        Self::Internal(cause.into())
    }

    /// Returns the error's cause chain on one line, for the log.
    pub fn describe_cause(&self) -> String {
        match self {
            Self::DatabaseUnavailable(cause)
            | Self::MailUnavailable(cause)
            | Self::Internal(cause) => format!("{self}: {cause:#}"),
            _ => self.to_string(),
        }
    }

    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        use ErrorCode as Code;
        use StatusCode as Status;

        match self {
            Self::MalformedRequest(_) => (Status::BAD_REQUEST, Code::MalformedRequest),
            Self::Unauthorized => (Status::UNAUTHORIZED, Code::Unauthorized),
            Self::InvalidCode => (Status::UNAUTHORIZED, Code::InvalidCode),
            Self::NotFound => (Status::NOT_FOUND, Code::NotFound),
            Self::CursorExpired { .. } => (Status::GONE, Code::CursorExpired),
            Self::BodyTooLarge { .. } => (Status::PAYLOAD_TOO_LARGE, Code::BodyTooLarge),
            Self::UnsupportedMediaType => {
                (Status::UNSUPPORTED_MEDIA_TYPE, Code::UnsupportedMediaType)
            }
            Self::InvalidField { .. } => (Status::UNPROCESSABLE_ENTITY, Code::InvalidField),
            Self::QuotaExceeded { .. } => (Status::UNPROCESSABLE_ENTITY, Code::QuotaExceeded),
            Self::RateLimited { .. } => (Status::TOO_MANY_REQUESTS, Code::RateLimited),
            Self::TooManyStreams { .. } => (Status::TOO_MANY_REQUESTS, Code::TooManyStreams),
            Self::DatabaseUnavailable(_) => {
                (Status::SERVICE_UNAVAILABLE, Code::DatabaseUnavailable)
            }
            Self::MailUnavailable(_) => (Status::SERVICE_UNAVAILABLE, Code::MailUnavailable),
            Self::Internal(_) => (Status::INTERNAL_SERVER_ERROR, Code::InternalError),
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.get_status_and_code().0
    }

    fn error_response(&self) -> HttpResponse {
        let (status, code) = self.get_status_and_code();
        let mut response = HttpResponse::build(status);
        let mut body = ErrorResponse {
            code,
            message: self.to_string(),
            epoch: None,
        };
        match self {
            Self::Unauthorized => {
                response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
            }
            Self::RateLimited {
                retry_after_seconds,
            } => {
                response.insert_header((header::RETRY_AFTER, *retry_after_seconds));
            }
            Self::CursorExpired { epoch } => body.epoch = Some(*epoch),
            _ => {}
        }
        response.json(body)
    }
}

impl From<DieselError> for ApiError {
    fn from(error: DieselError) -> Self {
        if is_transient(&error) {
            Self::DatabaseUnavailable(error.into())
        } else {
            Self::internal(error)
        }
    }
}

/// Whether `error` comes from an outage, failover or overload, so that a retry can succeed.
fn is_transient(error: &DieselError) -> bool {
    match error {
        DieselError::DatabaseError(
            DatabaseErrorKind::UnableToSendCommand
            | DatabaseErrorKind::ClosedConnection
            | DatabaseErrorKind::ReadOnlyTransaction,
            _,
        )
        | DieselError::BrokenTransactionManager
        | DieselError::RollbackErrorOnCommit { .. } => true,
        DieselError::DatabaseError(_, information) => matches!(
            information.sqlstate(),
            Some(
                sql_state::ADMIN_SHUTDOWN
                    | sql_state::CRASH_SHUTDOWN
                    | sql_state::DISK_FULL
                    | sql_state::IDLE_IN_TRANSACTION_SESSION_TIMEOUT
                    | sql_state::OUT_OF_MEMORY
                    | sql_state::QUERY_CANCELED
                    | sql_state::T_R_DEADLOCK_DETECTED
            )
        ),
        _ => false,
    }
}
