use sea_orm::{ExprTrait, prelude::*};

use crate::{
    entities::{
        account,
        sync_record::{self, COLUMN, Column},
    },
    error::{ApiError, ApiResult},
    records::SyncRecord,
    state::AppState,
};

/// Refuses a batch whose new keys would take the account past its quota. It takes no lock, so
/// concurrent batches can overshoot the quota by their own size.
pub async fn check_record_quota(
    state: &AppState,
    account: &account::Model,
    records: &[SyncRecord],
) -> ApiResult<()> {
    let quota = state.config.max_records_per_account;
    let batch_count = records.len() as u64;
    // Every stored record used up a version, so most accounts need no count.
    if account.version.unsigned_abs() + batch_count <= u64::from(quota) {
        return Ok(());
    }

    let stored_records = sync_record::Entity::find().filter(COLUMN.account_id.eq(account.id));
    let stored_count = stored_records.clone().count(&state.database).await?;
    let key_columns = Expr::tuple([Expr::col(Column::RecordType), Expr::col(Column::Id)]);
    let batch_keys: Vec<_> = records
        .iter()
        .map(|record| (record.get_type(), record.id.0.as_str()))
        .collect();
    let existing_count = stored_records
        .filter(key_columns.in_tuples(batch_keys))
        .count(&state.database)
        .await?;

    let new_count = batch_count - existing_count;
    if new_count > 0 && stored_count + new_count > u64::from(quota) {
        return Err(ApiError::RecordQuotaExceeded(quota));
    }
    Ok(())
}
