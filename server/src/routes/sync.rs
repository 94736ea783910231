use axum::{Json, extract::State};
use garde::Validate;
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::AccountErrors;
use crate::{
    error::{ApiError, ApiResult, ErrorBody},
    extractors::{CurrentAccount, ValidJson, ValidQuery},
    records::{EpochMilliseconds, SyncRecord},
    state::AppState,
    sync::{pull::load_page, push::store_records},
    validation::check_range,
};

const MAX_PAGE_RECORD_COUNT: i64 = 2000;
const MAX_PUSH_RECORD_COUNT: usize = 2000;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(push_records))
        .routes(routes!(pull_records))
}

#[derive(Deserialize, ToSchema, Validate)]
struct PushRequest {
    // Left unparsed here so that a malformed record fails alone.
    #[schema(value_type = Vec<SyncRecord>)]
    #[garde(skip)]
    records: Vec<Box<RawValue>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PushResponse {
    rejected_records: Vec<RejectedRecord>,
    /// The cursor of a client that had pulled every record before this push.
    previous_cursor: i64,
    /// That client can pull from here, which skips the records that it has just pushed.
    cursor: i64,
}

#[derive(Serialize, ToSchema)]
struct RejectedRecord {
    /// The record's index in the request.
    index: usize,
    reason: String,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct PullQuery {
    /// The `cursor` of the previous page, or 0 for the first.
    #[garde(custom(check_range(0..=i64::MAX)))]
    since: i64,
    /// The most records to return, from 1 to the default of 2,000. A slow connection needs fewer.
    #[garde(inner(custom(check_range(1..=MAX_PAGE_RECORD_COUNT))))]
    limit: Option<i64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PullResponse {
    #[schema(value_type = Vec<SyncRecord>)]
    records: Vec<Box<RawValue>>,
    cursor: i64,
    has_more: bool,
    /// When this changes, the client resets its cursor and pushes every record again.
    sync_epoch: Uuid,
    /// Null unless the account is premium now.
    #[schema(required)]
    premium_expires_at: Option<EpochMilliseconds>,
}

/// Store changed records
///
/// The greater `updatedAt` wins. A stale or repeated record is a success, and an invalid one is
/// rejected without affecting the others.
#[utoipa::path(
    post,
    path = "/sync/push",
    security(("bearer" = [])),
    request_body = PushRequest,
    responses(
        (status = 200, description = "Every valid record is committed", body = PushResponse),
        (status = 400, description = "The body is malformed", body = ErrorBody),
        (status = 413, description = "Over 2,000 records, 2 MiB or the quota", body = ErrorBody),
        AccountErrors,
    ),
)]
async fn push_records(
    State(state): State<AppState>,
    CurrentAccount(account): CurrentAccount,
    ValidJson(request): ValidJson<PushRequest>,
) -> ApiResult<Json<PushResponse>> {
    let record_count = request.records.len();
    if record_count > MAX_PUSH_RECORD_COUNT {
        return Err(ApiError::PayloadTooLarge(format!(
            "records must have at most {MAX_PUSH_RECORD_COUNT} items, got {record_count}"
        )));
    }
    let mut valid_records = Vec::with_capacity(record_count);
    let mut rejected_records = Vec::new();
    for (index, json) in request.records.into_iter().enumerate() {
        match SyncRecord::from_json(json.get()) {
            Ok(record) => valid_records.push(record),
            Err(reason) => rejected_records.push(RejectedRecord { index, reason }),
        }
    }
    let version_change = store_records(&state, &account, valid_records).await?;
    Ok(Json(PushResponse {
        rejected_records,
        previous_cursor: version_change.previous_version,
        cursor: version_change.version,
    }))
}

/// Fetch the next page of changed records
#[utoipa::path(
    get,
    path = "/sync/pull",
    security(("bearer" = [])),
    params(PullQuery),
    responses(
        (status = 200, description = "At most `limit` records and 2 MiB", body = PullResponse),
        (status = 400, description = "A parameter is missing or malformed", body = ErrorBody),
        AccountErrors,
    ),
)]
async fn pull_records(
    State(state): State<AppState>,
    CurrentAccount(account): CurrentAccount,
    ValidQuery(query): ValidQuery<PullQuery>,
) -> ApiResult<Json<PullResponse>> {
    let limit = query.limit.unwrap_or(MAX_PAGE_RECORD_COUNT);
    let page = load_page(&state, &account, query.since, limit).await?;
    Ok(Json(PullResponse {
        records: page.records,
        cursor: page.cursor,
        has_more: page.has_more,
        sync_epoch: account.sync_epoch,
        premium_expires_at: account.get_active_premium_expiry().map(Into::into),
    }))
}
