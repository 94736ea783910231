use chrono::{TimeDelta, Utc};
use sea_orm::{Set, TransactionTrait, prelude::*};

use super::opaque_tokens::{generate_token, hash_token};
use crate::{
    accounts::lock_account,
    entities::refresh_token::{self, COLUMN},
    error::{ApiError, ApiResult},
};

const TOKEN_LIFETIME: TimeDelta = TimeDelta::days(180);

/// Returns the first refresh token of a device that has just signed in.
pub async fn start_family(database: &DatabaseConnection, account_id: Uuid) -> ApiResult<String> {
    insert_token(database, account_id, Uuid::new_v4(), None).await
}

/// Returns a successor of `token`. Because the response can be lost, `token` and all of its
/// successors stay valid until one of those successors is used.
pub async fn rotate_token(
    database: &DatabaseConnection,
    account_id: Uuid,
    token: &str,
) -> ApiResult<String> {
    let transaction = database.begin().await?;
    lock_account(&transaction, account_id).await?;
    let current = find_token(&transaction, account_id, token)
        .await?
        .filter(|current| current.expires_at > Utc::now())
        .ok_or(ApiError::Unauthorized("refreshToken"))?;

    let is_not_successor = sea_orm::Condition::any()
        .add(COLUMN.parent_hash.is_null())
        .add(COLUMN.parent_hash.ne(current.token_hash.clone()));
    refresh_token::Entity::delete_many()
        .filter(COLUMN.family_id.eq(current.family_id))
        .filter(COLUMN.token_hash.ne(current.token_hash.clone()))
        .filter(is_not_successor)
        .exec(&transaction)
        .await?;
    let successor = insert_token(
        &transaction,
        account_id,
        current.family_id,
        Some(current.token_hash),
    )
    .await?;
    transaction.commit().await?;
    Ok(successor)
}

/// Revokes every token of the device that holds `token`. An unknown token is already revoked.
pub async fn revoke_family(
    database: &DatabaseConnection,
    account_id: Uuid,
    token: &str,
) -> ApiResult<()> {
    let Some(current) = find_token(database, account_id, token).await? else {
        return Ok(());
    };
    let transaction = database.begin().await?;
    lock_account(&transaction, account_id).await?;
    refresh_token::Entity::delete_many()
        .filter(COLUMN.family_id.eq(current.family_id))
        .exec(&transaction)
        .await?;
    Ok(transaction.commit().await?)
}

pub async fn delete_expired_tokens(database: &DatabaseConnection) -> ApiResult<u64> {
    let result = refresh_token::Entity::delete_many()
        .filter(COLUMN.expires_at.lte(Utc::now()))
        .exec(database)
        .await?;
    Ok(result.rows_affected)
}

async fn find_token(
    connection: &impl ConnectionTrait,
    account_id: Uuid,
    token: &str,
) -> Result<Option<refresh_token::Model>, DbErr> {
    refresh_token::Entity::find_by_id(hash_token(token))
        .filter(COLUMN.account_id.eq(account_id))
        .one(connection)
        .await
}

async fn insert_token(
    connection: &impl ConnectionTrait,
    account_id: Uuid,
    family_id: Uuid,
    parent_hash: Option<Vec<u8>>,
) -> ApiResult<String> {
    let token = generate_token();
    let row = refresh_token::ActiveModel {
        token_hash: Set(hash_token(&token)),
        account_id: Set(account_id),
        family_id: Set(family_id),
        parent_hash: Set(parent_hash),
        expires_at: Set(Utc::now() + TOKEN_LIFETIME),
    };
    row.insert(connection).await?;
    Ok(token)
}
