use chrono::{TimeDelta, Utc};
use sea_orm::{Condition, QuerySelect, QueryTrait, TransactionTrait, prelude::*};

use crate::entities::{account, sync_record};

/// How long a free account's history is kept, and how long after a lapse the trim starts.
const RETENTION_PERIOD: TimeDelta = TimeDelta::days(30);

/// Deletes old study sessions and revision logs of free accounts and returns their count. It writes
/// no tombstone and deletes none, so phones keep their copies.
pub async fn trim_free_accounts(database: &DatabaseConnection) -> Result<u64, DbErr> {
    let cutoff = Utc::now() - RETENTION_PERIOD;
    let owners_of_expired_records = sync_record::Entity::find()
        .select_only()
        .column(sync_record::Column::AccountId)
        .filter(match_expired_records(cutoff))
        .into_query();
    let account_ids: Vec<Uuid> = account::Entity::find()
        .select_only()
        .column(account::Column::Id)
        .filter(match_free_accounts(cutoff))
        .filter(account::COLUMN.id.in_subquery(owners_of_expired_records))
        .into_tuple()
        .all(database)
        .await?;

    let mut deleted_count = 0;
    for account_id in account_ids {
        deleted_count += trim_account(database, account_id, cutoff).await?;
    }
    Ok(deleted_count)
}

async fn trim_account(
    database: &DatabaseConnection,
    account_id: Uuid,
    cutoff: DateTimeUtc,
) -> Result<u64, DbErr> {
    let transaction = database.begin().await?;
    // Checked again under the row lock: an account that upgraded meanwhile must keep its history.
    let free_account = account::Entity::find_by_id(account_id)
        .filter(match_free_accounts(cutoff))
        .lock_shared()
        .one(&transaction)
        .await?;
    if free_account.is_none() {
        return Ok(0);
    }
    let result = sync_record::Entity::delete_many()
        .filter(sync_record::COLUMN.account_id.eq(account_id))
        .filter(match_expired_records(cutoff))
        .exec(&transaction)
        .await?;
    transaction.commit().await?;
    Ok(result.rows_affected)
}

fn match_free_accounts(cutoff: DateTimeUtc) -> Condition {
    Condition::any()
        .add(account::COLUMN.premium_expires_at.is_null())
        .add(account::COLUMN.premium_expires_at.lt(cutoff))
}

fn match_expired_records(cutoff: DateTimeUtc) -> Condition {
    Condition::all()
        .add(sync_record::COLUMN.recorded_on.lt(cutoff.date_naive()))
        .add(sync_record::COLUMN.deleted.eq(false))
}
