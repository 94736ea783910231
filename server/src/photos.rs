use chrono::{TimeDelta, Utc};
use sea_orm::{ExprTrait, QuerySelect, QueryTrait, Set, TransactionTrait, prelude::*};

use crate::{
    accounts::lock_account,
    encryption::RowKey,
    entities::{
        account,
        photo::{self, COLUMN},
        sync_record,
    },
    error::{ApiError, ApiResult},
    state::AppState,
};

const RECORD_TYPE: &str = "topic_photo";
const FREE_PHOTO_QUOTA: u64 = 50;
/// More than the app's limit of 6 photos on every topic of the syllabus.
const PREMIUM_PHOTO_QUOTA: u64 = 5000;
/// A phone pushes a photo's record after the upload, and may go offline between the two.
const ORPHAN_RETENTION_PERIOD: TimeDelta = TimeDelta::days(30);

/// Stores a photo. Photos are immutable, so a repeated upload only renews `uploaded_at`.
pub async fn store_photo(
    state: &AppState,
    account_id: Uuid,
    id: &str,
    jpeg: &[u8],
) -> ApiResult<()> {
    let payload = state.cipher.encrypt(build_row_key(account_id, id), jpeg)?;
    let transaction = state.database.begin().await?;
    let account = lock_account(&transaction, account_id).await?;
    // A slow upload can arrive after the deletion of its photo.
    let tombstone = find_tombstones(account_id).filter(sync_record::COLUMN.id.eq(id));
    if tombstone.count(&transaction).await? > 0 {
        return Ok(());
    }

    let renewal = photo::Entity::update_many()
        .col_expr(photo::Column::UploadedAt, Expr::value(Utc::now()))
        .filter(COLUMN.account_id.eq(account_id))
        .filter(COLUMN.id.eq(id))
        .exec(&transaction)
        .await?;
    if renewal.rows_affected == 0 {
        check_photo_quota(&transaction, &account).await?;
        let row = photo::ActiveModel {
            account_id: Set(account_id),
            id: Set(id.to_owned()),
            payload: Set(payload),
            uploaded_at: Set(Utc::now()),
        };
        photo::Entity::insert(row)
            .exec_without_returning(&transaction)
            .await?;
    }
    Ok(transaction.commit().await?)
}

pub async fn load_photo(state: &AppState, account_id: Uuid, id: &str) -> ApiResult<Vec<u8>> {
    let row = photo::Entity::find_by_id((account_id, id.to_owned()))
        .one(&state.database)
        .await?
        .ok_or(ApiError::NotFound("photo"))?;
    Ok(state
        .cipher
        .decrypt(build_row_key(account_id, id), &row.payload)?)
}

pub async fn delete_tombstoned_photos(
    database: &DatabaseConnection,
    account_id: Uuid,
) -> Result<(), DbErr> {
    let tombstone_ids = find_tombstones(account_id)
        .select_only()
        .column(sync_record::Column::Id)
        .into_query();
    photo::Entity::delete_many()
        .filter(COLUMN.account_id.eq(account_id))
        .filter(COLUMN.id.in_subquery(tombstone_ids))
        .exec(database)
        .await?;
    Ok(())
}

/// Deletes old uploads that no `topic_photo` record refers to, and returns their count.
pub async fn delete_orphaned_photos(database: &DatabaseConnection) -> Result<u64, DbErr> {
    let referring_records = sync_record::Entity::find()
        .filter(
            sync_record::Column::AccountId
                .into_expr()
                .equals(photo::Column::AccountId.as_column_ref()),
        )
        .filter(
            sync_record::Column::Id
                .into_expr()
                .equals(photo::Column::Id.as_column_ref()),
        )
        .filter(sync_record::COLUMN.record_type.eq(RECORD_TYPE))
        .filter(sync_record::COLUMN.deleted.eq(false))
        .into_query();
    let result = photo::Entity::delete_many()
        .filter(COLUMN.uploaded_at.lt(Utc::now() - ORPHAN_RETENTION_PERIOD))
        .filter(Expr::not_exists(referring_records))
        .exec(database)
        .await?;
    Ok(result.rows_affected)
}

async fn check_photo_quota(
    connection: &impl ConnectionTrait,
    account: &account::Model,
) -> ApiResult<()> {
    let quota = if account.is_premium() {
        PREMIUM_PHOTO_QUOTA
    } else {
        FREE_PHOTO_QUOTA
    };
    let stored_photos = photo::Entity::find().filter(COLUMN.account_id.eq(account.id));
    if stored_photos.count(connection).await? >= quota {
        return Err(ApiError::PhotoQuotaExceeded(quota));
    }
    Ok(())
}

fn find_tombstones(account_id: Uuid) -> Select<sync_record::Entity> {
    sync_record::Entity::find()
        .filter(sync_record::COLUMN.account_id.eq(account_id))
        .filter(sync_record::COLUMN.record_type.eq(RECORD_TYPE))
        .filter(sync_record::COLUMN.deleted.eq(true))
}

fn build_row_key(account_id: Uuid, id: &str) -> RowKey<'_> {
    RowKey {
        account_id,
        row_type: "photo",
        id,
    }
}
