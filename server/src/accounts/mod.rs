pub(crate) mod deletion;
pub(crate) mod deletion_links;
mod mail;
pub mod restore;

use sea_orm::{
    DatabaseTransaction, QuerySelect, Set,
    prelude::*,
    sea_query::{LockType, OnConflict},
};

use crate::{
    entities::{account, deleted_account},
    error::{ApiError, ApiResult},
    services::Identity,
};

/// Returns the account of `identity`, creating it on the first sign-in.
pub(crate) async fn upsert_account(
    database: &DatabaseConnection,
    identity: &Identity,
) -> ApiResult<account::Model> {
    let new_account = account::ActiveModel {
        id: Set(Uuid::new_v4()),
        google_subject: Set(identity.subject.clone()),
        email: Set(identity.verified_email.as_deref().map(normalize_email)),
        version: Set(0),
        sync_epoch: Set(Uuid::new_v4()),
        premium_expires_at: Set(None),
    };
    let update_email = OnConflict::column(account::Column::GoogleSubject)
        .update_column(account::Column::Email)
        .to_owned();
    Ok(account::Entity::insert(new_account)
        .on_conflict(update_email)
        .exec_with_returning(database)
        .await?)
}

pub(crate) async fn get_account(
    database: &DatabaseConnection,
    account_id: Uuid,
) -> ApiResult<account::Model> {
    match account::Entity::find_by_id(account_id)
        .one(database)
        .await?
    {
        Some(account) => Ok(account),
        None => Err(get_missing_account_error(database, account_id).await),
    }
}

/// Returns the account and holds its row lock, which serializes all writes to the account's data.
pub(crate) async fn lock_account(
    transaction: &DatabaseTransaction,
    account_id: Uuid,
) -> ApiResult<account::Model> {
    let query = account::Entity::find_by_id(account_id).lock(LockType::NoKeyUpdate);
    match query.one(transaction).await? {
        Some(account) => Ok(account),
        None => Err(get_missing_account_error(transaction, account_id).await),
    }
}

/// A phone wipes its data on 410, so only a recorded deletion gives that. An account that is merely
/// unknown, as on an empty database, gives 401.
pub(crate) async fn get_missing_account_error(
    connection: &impl ConnectionTrait,
    account_id: Uuid,
) -> ApiError {
    match deleted_account::Entity::find_by_id(account_id)
        .one(connection)
        .await
    {
        Ok(Some(_)) => ApiError::AccountDeleted(account_id),
        Ok(None) => ApiError::Unauthorized("account"),
        Err(error) => error.into(),
    }
}

pub(crate) async fn filter_deleted_ids(
    database: &DatabaseConnection,
    account_ids: Vec<Uuid>,
) -> ApiResult<Vec<Uuid>> {
    let rows = deleted_account::Entity::find()
        .filter(deleted_account::COLUMN.id.is_in(account_ids))
        .all(database)
        .await?;
    Ok(rows.into_iter().map(|row| row.id).collect())
}

fn normalize_email(email: &str) -> String {
    email.trim().to_lowercase()
}
