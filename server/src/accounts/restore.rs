use sea_orm::{TransactionTrait, prelude::*, sea_query::PgFunc};

use super::deletion::delete_account_rows;
use crate::{config::Config, database::connect_and_migrate, entities::account};

/// Prepares a restored backup for use. A new sync epoch makes each phone upload all of its records,
/// which recovers what was written after the backup.
pub async fn finish_restore(config: &Config, deleted_account_ids: &[Uuid]) -> anyhow::Result<()> {
    let database = connect_and_migrate(config).await?;
    let transaction = database.begin().await?;
    for account_id in deleted_account_ids {
        delete_account_rows(&transaction, *account_id).await?;
    }
    let result = account::Entity::update_many()
        .col_expr(account::Column::SyncEpoch, PgFunc::gen_random_uuid().into())
        .exec(&transaction)
        .await?;
    transaction.commit().await?;
    tracing::info!(account_count = result.rows_affected, "sync epochs replaced");
    Ok(())
}
