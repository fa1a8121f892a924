use std::path::Path;

use actix_files::NamedFile;
use actix_web::{HttpResponse, get, web};
use diesel_async::SimpleAsyncConnection;
use serde::Serialize;
use utoipa::ToSchema;

use crate::error::{ApiError, ErrorResponse};
use crate::state::AppState;

/// Each route, with its file under `STATIC_DIRECTORY`. Nothing else in that directory is served.
pub const STATIC_FILES: [(&str, &str); 4] = [
    ("/openapi.json", "openapi.json"),
    ("/privacy", "pages/privacy.html"),
    ("/terms", "pages/terms.html"),
    ("/style.css", "pages/style.css"),
];

pub fn configure_routes(routes: &mut web::ServiceConfig, static_directory: &Path) {
    for (route, file) in STATIC_FILES {
        let path = static_directory.join(file);
        let send_file = move || {
            let path = path.clone();
            async move { NamedFile::open(path).map_err(ApiError::internal) }
        };
        routes.route(route, web::get().to(send_file));
    }
    routes
        .service(check_health)
        .default_service(web::to(reject_unknown_route));
}

#[derive(Serialize, ToSchema)]
struct HealthResponse {
    status: &'static str,
}

/// Report whether the database answers
#[utoipa::path(
    tag = "operations",
    responses(
        (status = 200, description = "The database answers", body = HealthResponse),
        (status = 503, description = "The database is unavailable", body = ErrorResponse),
    )
)]
#[get("/health")]
pub async fn check_health(state: web::Data<AppState>) -> Result<HttpResponse, ApiError> {
    state
        .database
        .run(async |connection| Ok(connection.batch_execute("SELECT 1").await?))
        .await?;
    Ok(HttpResponse::Ok().json(HealthResponse { status: "ok" }))
}

async fn reject_unknown_route() -> Result<HttpResponse, ApiError> {
    Err(ApiError::NotFound)
}
