use actix_cors::Cors;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header;
use actix_web::middleware::DefaultHeaders;
use tracing::Span;
use tracing_actix_web::RootSpanBuilder;

use crate::error::ApiError;

const PREFLIGHT_MAX_AGE_SECONDS: usize = 3600;

pub fn build_cors(allowed_origins: &[String]) -> Cors {
    let cors = Cors::default()
        .allowed_methods(["GET", "POST", "PUT", "DELETE"])
        .allow_any_header()
        .expose_headers([header::RETRY_AFTER])
        .max_age(PREFLIGHT_MAX_AGE_SECONDS);
    allowed_origins
        .iter()
        .fold(cors, |cors, origin| cors.allowed_origin(origin))
}

pub fn build_default_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
}

/// Logs the method, route pattern and status. The library's default span also records the client's
/// IP address and 4xx messages, which can quote a request's values.
pub struct RequestSpan;

impl RootSpanBuilder for RequestSpan {
    fn on_request_start(request: &ServiceRequest) -> Span {
        tracing::info_span!("request", method = %request.method(), route = request.match_pattern())
    }

    fn on_request_end<B: MessageBody>(
        span: Span,
        outcome: &Result<ServiceResponse<B>, actix_web::Error>,
    ) {
        let (status, error) = match outcome {
            Ok(response) => (response.status(), response.response().error()),
            Err(error) => (error.as_response_error().status_code(), Some(error)),
        };
        if status.is_server_error() {
            let api_error = error.and_then(|error| error.as_error::<ApiError>());
            let cause = api_error.map(ApiError::describe_cause);
            tracing::error!(parent: &span, status = status.as_u16(), cause, "request failed");
        } else {
            tracing::debug!(parent: &span, status = status.as_u16(), "request finished");
        }
    }
}
