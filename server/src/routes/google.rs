//! The authorization-code flow, relayed because Google does not redirect to an app's URI scheme.

use axum::{Json, extract::State, response::Redirect};
use garde::Validate;
use serde::{Deserialize, Serialize};
use url::form_urlencoded;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    error::{ApiResult, ErrorBody},
    extractors::{ValidJson, ValidQuery},
    state::AppState,
};

const APP_REDIRECT_URI: &str = "smaran://auth";

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(redirect_to_google))
        .routes(routes!(redirect_to_app))
        .routes(routes!(exchange_code))
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct AuthorizeQuery {
    #[garde(length(min = 1, max = 512))]
    state: String,
    #[garde(length(min = 1, max = 512))]
    nonce: String,
    /// The S256 challenge of the PKCE code verifier.
    #[garde(length(equal = 43))]
    code_challenge: String,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct CallbackQuery {
    code: Option<String>,
    state: Option<String>,
    error: Option<String>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
struct CodeExchangeRequest {
    #[garde(length(min = 1, max = 2048))]
    code: String,
    #[garde(length(min = 43, max = 128))]
    code_verifier: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CodeExchangeResponse {
    id_token: String,
}

/// Start signing in with Google in the browser
#[utoipa::path(
    get,
    path = "/auth/google/authorize",
    params(AuthorizeQuery),
    responses(
        (status = 303, description = "Redirect to Google"),
        (status = 400, description = "A parameter is missing or malformed", body = ErrorBody),
    ),
)]
async fn redirect_to_google(
    State(state): State<AppState>,
    ValidQuery(query): ValidQuery<AuthorizeQuery>,
) -> ApiResult<Redirect> {
    let provider = &state.services.identity_provider;
    let url =
        provider.build_authorization_url(&query.state, &query.nonce, &query.code_challenge)?;
    Ok(Redirect::to(url.as_str()))
}

/// Return Google's answer to the app
#[utoipa::path(
    get,
    path = "/auth/google/callback",
    params(CallbackQuery),
    responses((status = 303, description = "Redirect to smaran://auth")),
)]
async fn redirect_to_app(ValidQuery(query): ValidQuery<CallbackQuery>) -> Redirect {
    let mut parameters = form_urlencoded::Serializer::new(String::new());
    match (&query.error, &query.code) {
        (Some(error), _) => parameters.append_pair("error", error),
        (None, Some(code)) => parameters.append_pair("code", code),
        (None, None) => parameters.append_pair("error", "invalid_request"),
    };
    if let Some(state) = &query.state {
        parameters.append_pair("state", state);
    }
    Redirect::to(&format!("{APP_REDIRECT_URI}?{}", parameters.finish()))
}

/// Exchange an authorization code for a Google ID token
#[utoipa::path(
    post,
    path = "/auth/google/token",
    request_body = CodeExchangeRequest,
    responses(
        (status = 200, description = "The ID token", body = CodeExchangeResponse),
        (status = 400, description = "The code or its verifier is invalid", body = ErrorBody),
        (status = 429, description = "Too many requests", body = ErrorBody),
        (status = 503, description = "Google is unavailable", body = ErrorBody),
    ),
)]
async fn exchange_code(
    State(state): State<AppState>,
    ValidJson(request): ValidJson<CodeExchangeRequest>,
) -> ApiResult<Json<CodeExchangeResponse>> {
    let provider = &state.services.identity_provider;
    let id_token = provider
        .exchange_code(&request.code, &request.code_verifier)
        .await?;
    Ok(Json(CodeExchangeResponse { id_token }))
}
