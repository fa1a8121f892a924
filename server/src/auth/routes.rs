use actix_web::{HttpRequest, HttpResponse, delete, post, web};
use diesel_async::AsyncConnection;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::accounts;
use super::codes::{self, SignInCode};
use super::email::EmailAddress;
use super::rate_limits::Bucket;
use super::sessions::{self, Session};
use crate::error::{ApiError, ErrorResponse};
use crate::http::{JsonBody, get_client_ip};
use crate::state::AppState;

pub fn configure_routes(routes: &mut web::ServiceConfig) {
    routes
        .service(request_code)
        .service(verify_code)
        .service(delete_session)
        .service(delete_account);
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    email: EmailAddress,
}

#[derive(Deserialize, ToSchema)]
struct VerifyRequest {
    email: EmailAddress,
    code: SignInCode,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VerifyResponse {
    /// The bearer token. It expires after 90 idle days.
    token: String,
    account_id: Uuid,
}

/// Email a sign-in code
#[utoipa::path(
    tag = "auth",
    request_body = CodeRequest,
    responses(
        (status = 204, description = "The code was sent, whether or not the account exists"),
        (status = 422, description = "`email` is invalid", body = ErrorResponse),
        (status = 429, description = "Too many requests", body = ErrorResponse,
            headers(("Retry-After" = u32, description = "Seconds until the limit resets"))),
        (status = 503, description = "The mail server or the database is unavailable", body = ErrorResponse),
    )
)]
#[post("/auth/request")]
pub async fn request_code(
    state: web::Data<AppState>,
    request: HttpRequest,
    body: JsonBody,
) -> Result<HttpResponse, ApiError> {
    let CodeRequest { email } = body.parse().await?;
    let (database, now) = (&state.database, state.clock.now());

    let ip_bucket = Bucket::code_requests_by_ip(get_client_ip(&request, &state.trusted_proxies)?);
    let email_bucket = Bucket::code_requests_by_email(&email);
    ip_bucket.record_hit(database, now).await?;
    email_bucket.record_hit(database, now).await?;

    let code = SignInCode::generate()?;
    let code_hash = state.code_hasher.hash_code(code.clone()).await?;
    codes::replace_code(database, &email, &code_hash, now).await?;
    if let Err(error) = state.mailer.send_code(&email, &code).await {
        // Retries during a mail outage must not lock the address out.
        email_bucket.refund_hit(database).await?;
        return Err(error);
    }
    Ok(HttpResponse::NoContent().finish())
}

/// Exchange a sign-in code for a session, creating the account if it is new
#[utoipa::path(
    tag = "auth",
    request_body = VerifyRequest,
    responses(
        (status = 200, description = "The new session", body = VerifyResponse),
        (status = 401, description = "The code is incorrect, expired, used or out of attempts", body = ErrorResponse),
        (status = 422, description = "`email` or `code` is invalid", body = ErrorResponse),
        (status = 429, description = "Too many failed attempts", body = ErrorResponse,
            headers(("Retry-After" = u32, description = "Seconds until the limit resets"))),
        (status = 503, description = "The database is unavailable", body = ErrorResponse),
    )
)]
#[post("/auth/verify")]
pub async fn verify_code(
    state: web::Data<AppState>,
    request: HttpRequest,
    body: JsonBody,
) -> Result<HttpResponse, ApiError> {
    let VerifyRequest { email, code } = body.parse().await?;
    let (database, now) = (&state.database, state.clock.now());

    // An attempt counts as failed until it succeeds, so parallel guesses cannot pass the limits.
    let buckets = [
        Bucket::failed_attempts_by_ip(get_client_ip(&request, &state.trusted_proxies)?),
        Bucket::failed_attempts_by_email(&email),
    ];
    for bucket in &buckets {
        bucket.record_hit(database, now).await?;
    }
    let code_hash = codes::begin_attempt(database, &email, now).await?;
    if !state
        .code_hasher
        .verify_code(code, code_hash.clone())
        .await?
    {
        return Err(ApiError::InvalidCode);
    }
    for bucket in &buckets {
        bucket.refund_hit(database).await?;
    }

    let response = database
        .run(async |connection| {
            let transaction = connection.transaction(async |connection| {
                codes::consume_code(connection, &email, &code_hash).await?;
                let account_id = accounts::find_or_create_account(connection, &email, now).await?;
                let token = sessions::create_session(connection, account_id, now).await?;
                Ok(VerifyResponse { token, account_id })
            });
            transaction.await
        })
        .await?;
    Ok(HttpResponse::Ok().json(response))
}

/// Sign out
#[utoipa::path(
    tag = "auth",
    security(("bearer" = [])),
    responses(
        (status = 204, description = "The session has ended"),
        Session,
    )
)]
#[delete("/auth/session")]
pub async fn delete_session(
    state: web::Data<AppState>,
    session: Session,
) -> Result<HttpResponse, ApiError> {
    state
        .database
        .run(async |connection| sessions::revoke_session(connection, session).await)
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Delete the account
#[utoipa::path(
    tag = "auth",
    security(("bearer" = [])),
    responses(
        (status = 204, description = "The account, its songs, sessions and code are deleted"),
        Session,
    )
)]
#[delete("/account")]
pub async fn delete_account(
    state: web::Data<AppState>,
    session: Session,
) -> Result<HttpResponse, ApiError> {
    state
        .database
        .run(async |connection| {
            let transaction = connection.transaction(async |connection| {
                accounts::erase_account(connection, session.account_id).await
            });
            transaction.await
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
