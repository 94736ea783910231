use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    error::{ApiError, ApiResult, ErrorBody},
    state::AppState,
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(check_liveness))
        .routes(routes!(check_readiness))
}

/// Report that the process is running
#[utoipa::path(get, path = "/health", responses((status = 200, description = "Running")))]
async fn check_liveness() {}

/// Report whether the database answers
#[utoipa::path(
    get,
    path = "/ready",
    responses(
        (status = 200, description = "Ready"),
        (status = 503, description = "The database is unavailable", body = ErrorBody),
    ),
)]
async fn check_readiness(State(state): State<AppState>) -> ApiResult<()> {
    let result = state.database.ping().await;
    result.map_err(|error| ApiError::Unavailable("the database", error.into()))
}
