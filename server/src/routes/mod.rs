//! HTTP handlers, with their request and response types.

pub mod account;
pub mod auth;
pub mod google;
pub mod health;
pub mod live;
pub mod pages;
pub mod photos;
pub mod premium;
pub mod suggest;
pub mod sync;
pub mod web_deletion;

use axum::http::{HeaderName, HeaderValue};
use tower_http::set_header::SetResponseHeaderLayer;
use utoipa::IntoResponses;

use crate::error::ErrorBody;

/// Documents the failures that every route with an access token shares.
#[derive(IntoResponses)]
#[expect(dead_code, reason = "only the OpenAPI document uses the variants")]
enum AccountErrors {
    /// The access token is missing, invalid or expired
    #[response(status = 401)]
    Unauthorized(ErrorBody),
    /// The account was deleted
    #[response(status = 410)]
    AccountDeleted(ErrorBody),
    /// Too many requests; see the Retry-After header
    #[response(status = 429)]
    RateLimited(ErrorBody),
}

pub fn set_default_header(
    name: HeaderName,
    value: &'static str,
) -> SetResponseHeaderLayer<HeaderValue> {
    SetResponseHeaderLayer::if_not_present(name, HeaderValue::from_static(value))
}
