//! Extractors that reject a request with an [`ApiError`].

use axum::{
    Json,
    extract::{
        FromRequest, FromRequestParts, Path, Query, Request,
        multipart::{MultipartError, MultipartRejection},
        rejection::{JsonRejection, PathRejection, QueryRejection},
        ws::rejection::WebSocketUpgradeRejection,
    },
    http::{StatusCode, request::Parts},
};
use garde::Validate;
use headers::{Authorization, HeaderMapExt, authorization::Bearer};
use serde::de::DeserializeOwned;

use crate::{
    accounts,
    entities::account,
    error::{ApiError, ApiResult},
    state::AppState,
    validation::validate_input,
};

/// The account that the request's bearer token names.
pub struct CurrentAccount(pub account::Model);

impl FromRequestParts<AppState> for CurrentAccount {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let bearer: Authorization<Bearer> = parts
            .headers
            .typed_get()
            .ok_or(ApiError::Unauthorized("access token"))?;
        let account_id = state.access_tokens.verify_token(bearer.token())?.account_id;
        tracing::Span::current().record("account_id", tracing::field::display(account_id));
        state.account_rate_limiter.admit_request(&account_id)?;
        accounts::get_account(&state.database, account_id)
            .await
            .map(Self)
    }
}

pub struct ValidJson<T>(pub T);

impl<T: DeserializeOwned + Validate<Context = ()>> FromRequest<AppState> for ValidJson<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &AppState) -> ApiResult<Self> {
        let Json(input) = Json::from_request(request, state).await?;
        validate_input(input)
            .map(Self)
            .map_err(ApiError::InvalidRequest)
    }
}

pub struct ValidQuery<T>(pub T);

impl<T: DeserializeOwned + Validate<Context = ()>> FromRequestParts<AppState> for ValidQuery<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let Query(input) = Query::from_request_parts(parts, state).await?;
        validate_input(input)
            .map(Self)
            .map_err(ApiError::InvalidRequest)
    }
}

pub struct ValidPath<T>(pub T);

impl<T: DeserializeOwned + Validate<Context = ()> + Send> FromRequestParts<AppState>
    for ValidPath<T>
{
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let Path(input) = Path::from_request_parts(parts, state).await?;
        validate_input(input)
            .map(Self)
            .map_err(ApiError::InvalidRequest)
    }
}

/// axum's rejections have the same `status` and `body_text` methods but share no trait.
macro_rules! convert_rejections {
    ($($rejection:ty),+) => {$(
        impl From<$rejection> for ApiError {
            fn from(rejection: $rejection) -> Self {
                let message = rejection.body_text();
                match rejection.status() {
                    StatusCode::PAYLOAD_TOO_LARGE => Self::PayloadTooLarge(message),
                    StatusCode::UNSUPPORTED_MEDIA_TYPE => Self::UnsupportedMediaType(message),
                    _ => Self::InvalidRequest(message),
                }
            }
        }
    )+};
}

convert_rejections!(
    JsonRejection,
    MultipartError,
    MultipartRejection,
    PathRejection,
    QueryRejection,
    WebSocketUpgradeRejection
);
