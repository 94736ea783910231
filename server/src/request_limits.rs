//! Middleware that bounds the size and duration of every request.

use std::time::Duration;

use axum::{
    body::Bytes,
    extract::{Request, rejection::BytesRejection},
    http::{StatusCode, request::Parts},
    middleware::Next,
    response::Response,
};

use crate::error::{ApiError, ApiResult};

pub const MAX_BODY_BYTES: usize = 2 * 1024 * 1024;
/// Includes reading the body, so it must cover the 90 seconds that the app allows a photo upload.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(90);

/// Reads the whole body before a route can refuse the request. Answering earlier resets the
/// connection, which hides the status from the client and makes a proxy mark this instance as down.
pub async fn buffer_body(parts: Parts, body: Result<Bytes, BytesRejection>) -> ApiResult<Request> {
    let body = body.map_err(|rejection| match rejection.status() {
        StatusCode::PAYLOAD_TOO_LARGE => {
            ApiError::PayloadTooLarge(format!("body must be at most {MAX_BODY_BYTES} bytes"))
        }
        _ => ApiError::InvalidRequest(rejection.body_text()),
    })?;
    Ok(Request::from_parts(parts, body.into()))
}

/// Unlike tower-http's `TimeoutLayer`, this answers with the API's error body.
pub async fn enforce_timeout(request: Request, next: Next) -> ApiResult<Response> {
    tokio::time::timeout(REQUEST_TIMEOUT, next.run(request))
        .await
        .map_err(|error| ApiError::Unavailable("the server", error.into()))
}
