//! Decides who is premium, from what the stores report.

mod purchases;
pub mod recheck;

use chrono::Utc;
use uuid::Uuid;

use crate::{
    accounts::get_account,
    entities::{account, purchase::Store},
    error::{ApiError, ApiResult},
    services::{Subscription, http::redact_url},
    state::AppState,
};

/// Assigns a purchase that the store confirms to the account, and returns the updated account.
pub async fn verify_purchase(
    state: &AppState,
    account_id: Uuid,
    store: Store,
    purchase_token: &str,
) -> ApiResult<account::Model> {
    let subscription = find_active_subscription(state, store, purchase_token)
        .await?
        .ok_or(ApiError::PurchaseNotConfirmed)?;
    purchases::save_purchase(&state.database, account_id, store, &subscription).await?;
    if let Some(replaced_id) = &subscription.replaced_purchase_id {
        purchases::mark_replaced(&state.database, account_id, store, replaced_id).await?;
    }
    get_account(&state.database, account_id).await
}

async fn find_active_subscription(
    state: &AppState,
    store: Store,
    purchase_token: &str,
) -> ApiResult<Option<Subscription>> {
    let (store_name, client) = match store {
        Store::GooglePlay => ("Google Play", &state.services.google_play),
        Store::AppStore => ("the App Store", &state.services.app_store),
    };
    let client = client.as_ref().ok_or(ApiError::NotConfigured(store_name))?;
    let subscription = client
        .confirm_subscription(purchase_token)
        .await
        .map_err(|error| ApiError::Unavailable(store_name, redact_url(error)))?;
    Ok(subscription.filter(|subscription| subscription.expires_at > Utc::now()))
}
