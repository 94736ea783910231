//! Stored purchases, and the account entitlement that follows from them.

use chrono::Utc;
use sea_orm::{
    DatabaseTransaction, IntoActiveModel, QueryOrder, Set, TransactionTrait, prelude::*,
};

use crate::{
    accounts::lock_account,
    entities::{
        account,
        purchase::{self, Store},
    },
    error::{ApiError, ApiResult},
    services::Subscription,
    sync::{notifications::publish_event, subscriptions::AccountEvent},
};

/// Records an active subscription. The first account to present a purchase owns it.
pub async fn save_purchase(
    database: &DatabaseConnection,
    account_id: Uuid,
    store: Store,
    subscription: &Subscription,
) -> ApiResult<()> {
    let transaction = database.begin().await?;
    let account = lock_account(&transaction, account_id).await?;
    let purchase =
        find_or_insert_purchase(&transaction, account_id, store, &subscription.purchase_id).await?;
    if purchase.account_id != account_id {
        return Err(ApiError::PurchaseAlreadyClaimed);
    }
    if purchase.replaced {
        return Err(ApiError::PurchaseNotConfirmed);
    }

    update_expiry(&transaction, purchase, subscription.expires_at).await?;
    update_entitlement(&transaction, account).await?;
    Ok(transaction.commit().await?)
}

/// Ends the purchase that a newer one took over, so that one payment cannot serve two accounts.
pub async fn mark_replaced(
    database: &DatabaseConnection,
    account_id: Uuid,
    store: Store,
    purchase_id: &str,
) -> ApiResult<()> {
    let mut purchase = find_or_insert_purchase(database, account_id, store, purchase_id)
        .await?
        .into_active_model();
    purchase.replaced = Set(true);
    end_purchase(database, purchase.update(database).await?).await
}

/// Makes `purchase` expire now, unless it already has.
pub async fn end_purchase(
    database: &DatabaseConnection,
    purchase: purchase::Model,
) -> ApiResult<()> {
    let transaction = database.begin().await?;
    let account = lock_account(&transaction, purchase.account_id).await?;
    let expires_at = purchase.expires_at.min(Utc::now());
    update_expiry(&transaction, purchase, expires_at).await?;
    update_entitlement(&transaction, account).await?;
    Ok(transaction.commit().await?)
}

async fn find_or_insert_purchase(
    connection: &impl ConnectionTrait,
    account_id: Uuid,
    store: Store,
    purchase_id: &str,
) -> ApiResult<purchase::Model> {
    let new_purchase = purchase::ActiveModel {
        store: Set(store),
        id: Set(purchase_id.to_owned()),
        account_id: Set(account_id),
        expires_at: Set(Utc::now()),
        checked_at: Set(Utc::now()),
        replaced: Set(false),
    };
    purchase::Entity::insert(new_purchase)
        .on_conflict_do_nothing()
        .exec_without_returning(connection)
        .await?;
    purchase::Entity::find_by_id((store, purchase_id.to_owned()))
        .one(connection)
        .await?
        .ok_or_else(|| anyhow::anyhow!("purchase was deleted concurrently").into())
}

async fn update_expiry(
    transaction: &DatabaseTransaction,
    purchase: purchase::Model,
    expires_at: DateTimeUtc,
) -> Result<(), DbErr> {
    let mut purchase = purchase.into_active_model();
    purchase.expires_at = Set(expires_at);
    purchase.checked_at = Set(Utc::now());
    purchase.update(transaction).await?;
    Ok(())
}

/// Sets the account's premium expiry to that of its longest purchase.
async fn update_entitlement(
    transaction: &DatabaseTransaction,
    account: account::Model,
) -> ApiResult<()> {
    let expires_at = purchase::Entity::find()
        .filter(purchase::COLUMN.account_id.eq(account.id))
        .order_by_desc(purchase::Column::ExpiresAt)
        .one(transaction)
        .await?
        .map(|purchase| purchase.expires_at);
    if expires_at == account.premium_expires_at {
        return Ok(());
    }

    let becomes_premium =
        !account.is_premium() && expires_at.is_some_and(|expiry| expiry > Utc::now());
    let mut account = account.into_active_model();
    account.premium_expires_at = Set(expires_at);
    if becomes_premium {
        // A new epoch makes every phone upload the history that the trim deleted.
        account.sync_epoch = Set(Uuid::new_v4());
    }
    let account = account.update(transaction).await?;
    Ok(publish_event(transaction, account.id, AccountEvent::Changed).await?)
}
