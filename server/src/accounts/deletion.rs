use sea_orm::{DatabaseTransaction, Set, TransactionTrait, prelude::*};

use super::{lock_account, mail};
use crate::{
    entities::{account, deleted_account},
    error::ApiResult,
    state::AppState,
    sync::{notifications::publish_event, subscriptions::AccountEvent},
};

/// Deletes the account with all of its data, closes its sockets and mails a receipt.
pub async fn delete_account(state: &AppState, account_id: Uuid) -> ApiResult<()> {
    let transaction = state.database.begin().await?;
    let account = lock_account(&transaction, account_id).await?;
    delete_account_rows(&transaction, account_id).await?;
    transaction.commit().await?;
    // After restoring a backup, the operator repeats the deletions that this line records.
    tracing::info!(%account_id, "account deleted");

    if let Some(email) = account.email {
        state.spawn_task(mail::send_deletion_receipt(state.clone(), email));
    }
    Ok(())
}

pub(super) async fn delete_account_rows(
    transaction: &DatabaseTransaction,
    account_id: Uuid,
) -> Result<(), DbErr> {
    account::Entity::delete_by_id(account_id)
        .exec(transaction)
        .await?;
    deleted_account::Entity::insert(deleted_account::ActiveModel {
        id: Set(account_id),
    })
    .on_conflict_do_nothing()
    .exec_without_returning(transaction)
    .await?;
    publish_event(transaction, account_id, AccountEvent::Deleted).await
}
