use axum::{Json, extract::State};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::AccountErrors;
use crate::{
    entities::purchase::Store,
    error::{ApiResult, ErrorBody},
    extractors::{CurrentAccount, ValidJson},
    premium,
    records::EpochMilliseconds,
    state::AppState,
    validation::check_printable,
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(verify_purchase))
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
struct VerifyPurchaseRequest {
    #[garde(skip)]
    store: Store,
    /// Google Play's purchase token, or an App Store transaction id.
    #[garde(length(min = 1, max = 2048), custom(check_printable))]
    purchase_token: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VerifyPurchaseResponse {
    /// Null unless the account is premium now.
    #[schema(required)]
    premium_expires_at: Option<EpochMilliseconds>,
}

/// Ask the store about a purchase, and grant premium when it is active
#[utoipa::path(
    post,
    path = "/premium/verify",
    security(("bearer" = [])),
    request_body = VerifyPurchaseRequest,
    responses(
        (status = 200, description = "The entitlement", body = VerifyPurchaseResponse),
        (status = 400, description = "The body is malformed", body = ErrorBody),
        (status = 409, description = "Another account owns the purchase", body = ErrorBody),
        (status = 422, description = "The store does not confirm the purchase", body = ErrorBody),
        (status = 503, description = "The store is down or not configured", body = ErrorBody),
        AccountErrors,
    ),
)]
async fn verify_purchase(
    State(state): State<AppState>,
    CurrentAccount(account): CurrentAccount,
    ValidJson(request): ValidJson<VerifyPurchaseRequest>,
) -> ApiResult<Json<VerifyPurchaseResponse>> {
    let account =
        premium::verify_purchase(&state, account.id, request.store, &request.purchase_token)
            .await?;
    Ok(Json(VerifyPurchaseResponse {
        premium_expires_at: account.get_active_premium_expiry().map(Into::into),
    }))
}
