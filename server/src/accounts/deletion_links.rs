//! Single-use links that delete an account without the app.

use chrono::{TimeDelta, Utc};
use sea_orm::{Set, TransactionTrait, prelude::*};

use super::{deletion::delete_account, lock_account, mail, normalize_email};
use crate::{
    auth::opaque_tokens::{generate_token, hash_token},
    entities::{
        account,
        deletion_token::{self, COLUMN},
    },
    error::{ApiError, ApiResult},
    state::AppState,
};

const TOKEN_LIFETIME: TimeDelta = TimeDelta::hours(1);
/// Anyone can request a link for any address, so this caps the mail that one student receives.
const MAX_UNEXPIRED_TOKEN_COUNT: u64 = 3;

/// Mails a link for each account that has the address `email`.
pub async fn send_deletion_links(state: AppState, email: String) -> ApiResult<()> {
    let email = normalize_email(&email);
    // PostgreSQL refuses U+0000 in a parameter, so no stored address has one.
    if email.contains('\0') {
        return Ok(());
    }
    let accounts = account::Entity::find()
        .filter(account::COLUMN.email.eq(email.as_str()))
        .all(&state.database)
        .await?;
    for account in accounts {
        if let Some(token) = issue_token(&state.database, account.id).await? {
            mail::send_deletion_link(&state, email.clone(), &token).await?;
        }
    }
    Ok(())
}

/// Deletes the account that `token` was issued for, and the token with it.
pub async fn confirm_deletion(state: &AppState, token: &str) -> ApiResult<()> {
    let row = deletion_token::Entity::find_by_id(hash_token(token))
        .filter(COLUMN.expires_at.gt(Utc::now()))
        .one(&state.database)
        .await?
        .ok_or(ApiError::Unauthorized("token"))?;
    delete_account(state, row.account_id).await
}

pub async fn delete_expired_tokens(database: &DatabaseConnection) -> ApiResult<u64> {
    let result = deletion_token::Entity::delete_many()
        .filter(COLUMN.expires_at.lte(Utc::now()))
        .exec(database)
        .await?;
    Ok(result.rows_affected)
}

async fn issue_token(database: &DatabaseConnection, account_id: Uuid) -> ApiResult<Option<String>> {
    let transaction = database.begin().await?;
    lock_account(&transaction, account_id).await?;
    let unexpired_token_count = deletion_token::Entity::find()
        .filter(COLUMN.account_id.eq(account_id))
        .filter(COLUMN.expires_at.gt(Utc::now()))
        .count(&transaction)
        .await?;
    if unexpired_token_count >= MAX_UNEXPIRED_TOKEN_COUNT {
        return Ok(None);
    }

    let token = generate_token();
    let row = deletion_token::ActiveModel {
        token_hash: Set(hash_token(&token)),
        account_id: Set(account_id),
        expires_at: Set(Utc::now() + TOKEN_LIFETIME),
    };
    row.insert(&transaction).await?;
    transaction.commit().await?;
    Ok(Some(token))
}
