use std::collections::{HashMap, hash_map::Entry};

use sea_orm::FromQueryResult;
use uuid::Uuid;

use super::{notifications::publish_event, quota::check_record_quota, subscriptions::AccountEvent};
use crate::{
    accounts::get_missing_account_error,
    database::build_statement,
    encryption::{PayloadCipher, RowKey},
    entities::account,
    error::ApiResult,
    photos::delete_tombstoned_photos,
    records::SyncRecord,
    state::AppState,
};

/// The account's version before and after a batch. No other record has a version in between.
#[derive(FromQueryResult)]
pub struct VersionChange {
    pub previous_version: i64,
    pub version: i64,
}

/// Atomically stores each record that is newer than the stored one with its key.
pub async fn store_records(
    state: &AppState,
    account: &account::Model,
    records: Vec<SyncRecord>,
) -> ApiResult<VersionChange> {
    if records.is_empty() {
        return Ok(VersionChange {
            previous_version: account.version,
            version: account.version,
        });
    }
    let records = deduplicate_records(records);
    check_record_quota(state, account, &records).await?;

    let payloads = records
        .iter()
        .map(|record| encrypt_record(&state.cipher, account.id, record))
        .collect::<anyhow::Result<Vec<_>>>()?;
    let values = [
        account.id.into(),
        collect_column(&records, |record| record.get_type().to_owned()).into(),
        collect_column(&records, |record| record.id.0.clone()).into(),
        collect_column(&records, |record| record.updated_at.0).into(),
        collect_column(&records, |record| record.deleted).into(),
        // SeaORM cannot bind NULL inside an array, so the statement reads "" as NULL.
        collect_column(&records, |record| {
            record.get_trim_date().unwrap_or_default().to_owned()
        })
        .into(),
        payloads.into(),
    ];
    let statement = build_statement(include_str!("push.sql"), values);
    let query = VersionChange::find_by_statement(statement);
    let Some(version_change) = query.one(&state.database).await? else {
        return Err(get_missing_account_error(&state.database, account.id).await);
    };

    // A separate statement also sees an upload that committed while the push waited for its lock.
    if records.iter().any(SyncRecord::is_photo_tombstone) {
        delete_tombstoned_photos(&state.database, account.id).await?;
    }

    // A transaction that notifies holds a database-wide lock while its commit is flushed, so this
    // follows the commit. A repeated batch notifies too, in case its first attempt stopped here.
    publish_event(&state.database, account.id, AccountEvent::Changed).await?;
    Ok(version_change)
}

/// Keeps the newest record of each key, because one upsert cannot change a row twice.
fn deduplicate_records(records: Vec<SyncRecord>) -> Vec<SyncRecord> {
    let mut index_by_key = HashMap::with_capacity(records.len());
    let mut unique_records: Vec<SyncRecord> = Vec::with_capacity(records.len());
    for record in records {
        match index_by_key.entry((record.get_type(), record.id.0.clone())) {
            Entry::Vacant(entry) => {
                entry.insert(unique_records.len());
                unique_records.push(record);
            }
            Entry::Occupied(entry) => {
                let existing = &mut unique_records[*entry.get()];
                if record.updated_at.0 > existing.updated_at.0 {
                    *existing = record;
                }
            }
        }
    }
    unique_records
}

fn encrypt_record(
    cipher: &PayloadCipher,
    account_id: Uuid,
    record: &SyncRecord,
) -> anyhow::Result<Vec<u8>> {
    let row_key = RowKey {
        account_id,
        row_type: record.get_type(),
        id: &record.id.0,
    };
    cipher.encrypt(row_key, &serde_json::to_vec(record)?)
}

fn collect_column<T>(records: &[SyncRecord], get_value: impl Fn(&SyncRecord) -> T) -> Vec<T> {
    records.iter().map(get_value).collect()
}
