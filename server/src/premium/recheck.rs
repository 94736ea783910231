use chrono::{TimeDelta, Utc};
use sea_orm::{Condition, prelude::*};

use super::{find_active_subscription, purchases};
use crate::{
    entities::purchase::{self, COLUMN},
    error::ApiResult,
    state::AppState,
};

/// Longer than any pause or billing retry after which a store resumes a subscription by itself.
const RECOVERY_PERIOD: TimeDelta = TimeDelta::days(180);

/// Applies renewals and refunds, and returns the count of purchases checked. A purchase whose store
/// does not answer keeps its entitlement and is due again on the next run.
pub async fn recheck_purchases(state: &AppState) -> ApiResult<u64> {
    let mut checked_count = 0;
    for purchase in find_due_purchases(&state.database).await? {
        match recheck_purchase(state, purchase).await {
            Ok(()) => checked_count += 1,
            Err(error) => error.log_source(),
        }
    }
    Ok(checked_count)
}

/// A purchase is due daily, and hourly near its expiry so that a renewal shows promptly.
async fn find_due_purchases(database: &DatabaseConnection) -> Result<Vec<purchase::Model>, DbErr> {
    let now = Utc::now();
    let one_day = TimeDelta::days(1);
    let is_renewing = Condition::all()
        .add(
            COLUMN
                .expires_at
                .between(now - one_day, now + TimeDelta::hours(2)),
        )
        .add(COLUMN.checked_at.lt(now - TimeDelta::minutes(30)));
    let is_due = Condition::any()
        .add(COLUMN.checked_at.lt(now - one_day))
        .add(is_renewing);
    purchase::Entity::find()
        .filter(COLUMN.replaced.eq(false))
        .filter(COLUMN.expires_at.gt(now - RECOVERY_PERIOD))
        .filter(is_due)
        .all(database)
        .await
}

async fn recheck_purchase(state: &AppState, purchase: purchase::Model) -> ApiResult<()> {
    let database = &state.database;
    match find_active_subscription(state, purchase.store, &purchase.id).await? {
        Some(subscription) => {
            purchases::save_purchase(database, purchase.account_id, purchase.store, &subscription)
                .await
        }
        None => purchases::end_purchase(database, purchase).await,
    }
}
