use std::time::Duration;

use axum::{
    Json,
    http::{StatusCode, header},
    response::{IntoResponse, Response},
};
use sea_orm::DbErr;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

pub type ApiResult<T> = Result<T, ApiError>;

/// Every failure of a request. The message is sent to the client; a source is only logged.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("{0} is missing, invalid or expired")]
    Unauthorized(&'static str),
    #[error("{0} not found")]
    NotFound(&'static str),
    #[error("method is not allowed on this route")]
    MethodNotAllowed,
    #[error("purchaseToken belongs to another account")]
    PurchaseAlreadyClaimed,
    #[error("this account can store at most {0} photos")]
    PhotoQuotaExceeded(u64),
    #[error("account {0} was deleted")]
    AccountDeleted(Uuid),
    #[error("{0}")]
    PayloadTooLarge(String),
    #[error("an account can store at most {0} records")]
    RecordQuotaExceeded(u32),
    #[error("{0}")]
    UnsupportedMediaType(String),
    #[error("the store has no active subscription for purchaseToken")]
    PurchaseNotConfirmed,
    #[error("rate limit exceeded")]
    RateLimited { retry_after: Duration },
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
    #[error("{0} is unavailable")]
    Unavailable(&'static str, #[source] anyhow::Error),
    #[error("{0} is not configured on this server")]
    NotConfigured(&'static str),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ErrorCode {
    InvalidRequest,
    Unauthorized,
    NotFound,
    MethodNotAllowed,
    PurchaseAlreadyClaimed,
    PhotoQuotaExceeded,
    AccountDeleted,
    PayloadTooLarge,
    RecordQuotaExceeded,
    UnsupportedMediaType,
    PurchaseNotConfirmed,
    RateLimited,
    InternalError,
    ServiceUnavailable,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(crate) struct ErrorBody {
    code: ErrorCode,
    message: String,
    /// The deleted account. Present only with status 410.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    account_id: Option<Uuid>,
}

impl ApiError {
    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        use ErrorCode as Code;
        use StatusCode as Status;
        match self {
            Self::InvalidRequest(_) => (Status::BAD_REQUEST, Code::InvalidRequest),
            Self::Unauthorized(_) => (Status::UNAUTHORIZED, Code::Unauthorized),
            Self::NotFound(_) => (Status::NOT_FOUND, Code::NotFound),
            Self::MethodNotAllowed => (Status::METHOD_NOT_ALLOWED, Code::MethodNotAllowed),
            Self::PurchaseAlreadyClaimed => (Status::CONFLICT, Code::PurchaseAlreadyClaimed),
            Self::PhotoQuotaExceeded(_) => (Status::CONFLICT, Code::PhotoQuotaExceeded),
            Self::AccountDeleted(_) => (Status::GONE, Code::AccountDeleted),
            Self::PayloadTooLarge(_) => (Status::PAYLOAD_TOO_LARGE, Code::PayloadTooLarge),
            Self::RecordQuotaExceeded(_) => (Status::PAYLOAD_TOO_LARGE, Code::RecordQuotaExceeded),
            Self::UnsupportedMediaType(_) => {
                (Status::UNSUPPORTED_MEDIA_TYPE, Code::UnsupportedMediaType)
            }
            Self::PurchaseNotConfirmed => {
                (Status::UNPROCESSABLE_ENTITY, Code::PurchaseNotConfirmed)
            }
            Self::RateLimited { .. } => (Status::TOO_MANY_REQUESTS, Code::RateLimited),
            Self::Internal(_) => (Status::INTERNAL_SERVER_ERROR, Code::InternalError),
            Self::Unavailable(..) | Self::NotConfigured(_) => {
                (Status::SERVICE_UNAVAILABLE, Code::ServiceUnavailable)
            }
        }
    }

    /// Logs the cause of a server-side failure. A client error has none, and its message may quote
    /// request content, so it is never logged.
    pub(crate) fn log_source(&self) {
        if let Self::Internal(source) | Self::Unavailable(_, source) = self {
            tracing::error!(source = format!("{source:#}"), "{self}");
        }
    }
}

impl From<DbErr> for ApiError {
    fn from(error: DbErr) -> Self {
        match error {
            DbErr::Conn(_) | DbErr::ConnectionAcquire(_) => {
                Self::Unavailable("the database", error.into())
            }
            _ => Self::Internal(error.into()),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        self.log_source();
        let (status, code) = self.get_status_and_code();
        let account_id = match self {
            Self::AccountDeleted(account_id) => Some(account_id),
            _ => None,
        };
        let body = ErrorBody {
            code,
            message: self.to_string(),
            account_id,
        };
        let mut response = (status, Json(body)).into_response();
        if let Self::RateLimited { retry_after } = self {
            let seconds = retry_after.as_secs() + 1;
            response
                .headers_mut()
                .insert(header::RETRY_AFTER, seconds.into());
        }
        response
    }
}
