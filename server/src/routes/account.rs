use axum::{extract::State, http::StatusCode};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::AccountErrors;
use crate::{accounts::deletion, error::ApiResult, extractors::CurrentAccount, state::AppState};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(delete_account))
}

/// Delete the account and all of its data
#[utoipa::path(
    delete,
    path = "/account",
    security(("bearer" = [])),
    responses((status = 204, description = "Deleted"), AccountErrors),
)]
async fn delete_account(
    State(state): State<AppState>,
    CurrentAccount(account): CurrentAccount,
) -> ApiResult<StatusCode> {
    deletion::delete_account(&state, account.id).await?;
    Ok(StatusCode::NO_CONTENT)
}
