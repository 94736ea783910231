use axum::{Json, extract::State, http::StatusCode};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    accounts,
    auth::refresh_tokens,
    error::{ApiResult, ErrorBody},
    extractors::ValidJson,
    state::AppState,
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_in))
        .routes(routes!(refresh_access_token))
        .routes(routes!(sign_out))
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
struct SignInRequest {
    #[garde(length(max = 8192))]
    id_token: String,
    #[garde(length(max = 512))]
    nonce: String,
    /// Accounts whose data is on this device.
    #[serde(default)]
    #[garde(length(max = 1000))]
    local_account_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignInResponse {
    account_id: Uuid,
    #[schema(required)]
    display_name: Option<String>,
    #[schema(required)]
    email: Option<String>,
    access_token: String,
    refresh_token: String,
    /// Those of `localAccountIds` that were deleted, and whose data the device must wipe.
    deleted_account_ids: Vec<Uuid>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct RefreshRequest {
    account_id: Uuid,
    refresh_token: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RefreshResponse {
    access_token: String,
    refresh_token: String,
}

/// Sign in with a Google ID token, creating the account on first use
#[utoipa::path(
    post,
    path = "/auth/google",
    request_body = SignInRequest,
    responses(
        (status = 200, description = "Signed in", body = SignInResponse),
        (status = 400, description = "The body is malformed", body = ErrorBody),
        (status = 401, description = "The ID token or nonce is invalid", body = ErrorBody),
        (status = 429, description = "Too many requests", body = ErrorBody),
        (status = 503, description = "Google is unavailable", body = ErrorBody),
    ),
)]
async fn sign_in(
    State(state): State<AppState>,
    ValidJson(request): ValidJson<SignInRequest>,
) -> ApiResult<Json<SignInResponse>> {
    let database = &state.database;
    let provider = &state.services.identity_provider;
    let identity = provider
        .verify_id_token(&request.id_token, &request.nonce)
        .await?;
    let account = accounts::upsert_account(database, &identity).await?;
    let deleted_account_ids =
        accounts::filter_deleted_ids(database, request.local_account_ids).await?;
    Ok(Json(SignInResponse {
        account_id: account.id,
        display_name: identity.display_name,
        email: account.email,
        access_token: state.access_tokens.issue_token(account.id)?,
        refresh_token: refresh_tokens::start_family(database, account.id).await?,
        deleted_account_ids,
    }))
}

/// Exchange a refresh token for a new pair of tokens
#[utoipa::path(
    post,
    path = "/auth/refresh",
    request_body = RefreshRequest,
    responses(
        (status = 200, description = "New tokens", body = RefreshResponse),
        (status = 400, description = "The body is malformed", body = ErrorBody),
        (status = 401, description = "The refresh token is invalid or expired", body = ErrorBody),
        (status = 410, description = "The account was deleted", body = ErrorBody),
        (status = 429, description = "Too many requests", body = ErrorBody),
    ),
)]
async fn refresh_access_token(
    State(state): State<AppState>,
    ValidJson(request): ValidJson<RefreshRequest>,
) -> ApiResult<Json<RefreshResponse>> {
    let account_id = request.account_id;
    let refresh_token =
        refresh_tokens::rotate_token(&state.database, account_id, &request.refresh_token).await?;
    Ok(Json(RefreshResponse {
        access_token: state.access_tokens.issue_token(account_id)?,
        refresh_token,
    }))
}

/// Revoke this device's refresh tokens
#[utoipa::path(
    post,
    path = "/auth/sign-out",
    request_body = RefreshRequest,
    responses(
        (status = 204, description = "The tokens are revoked, or already were"),
        (status = 400, description = "The body is malformed", body = ErrorBody),
        (status = 429, description = "Too many requests", body = ErrorBody),
    ),
)]
async fn sign_out(
    State(state): State<AppState>,
    ValidJson(request): ValidJson<RefreshRequest>,
) -> ApiResult<StatusCode> {
    refresh_tokens::revoke_family(&state.database, request.account_id, &request.refresh_token)
        .await?;
    Ok(StatusCode::NO_CONTENT)
}
