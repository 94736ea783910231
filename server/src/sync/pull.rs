use sea_orm::FromQueryResult;
use serde_json::value::RawValue;
use uuid::Uuid;

use crate::{
    database::build_statement,
    encryption::{PayloadCipher, RowKey},
    entities::account,
    error::ApiResult,
    state::AppState,
};

/// Must exceed the largest valid record, or a page could never advance past that record.
const MAX_PAGE_BYTES: i64 = 2 * 1024 * 1024;

pub struct Page {
    /// The stored JSON of each record, which is not deserialized again.
    pub records: Vec<Box<RawValue>>,
    pub cursor: i64,
    pub has_more: bool,
}

#[derive(FromQueryResult)]
struct PageRow {
    record_type: String,
    id: String,
    version: i64,
    payload: Vec<u8>,
    has_successor: bool,
}

/// Returns at most `limit` of the account's records after the version `since`.
pub async fn load_page(
    state: &AppState,
    account: &account::Model,
    since: i64,
    limit: i64,
) -> ApiResult<Page> {
    let mut page = Page {
        records: Vec::new(),
        cursor: since,
        has_more: false,
    };
    if since >= account.version {
        return Ok(page);
    }

    let values = [
        account.id.into(),
        since.into(),
        limit.into(),
        MAX_PAGE_BYTES.into(),
    ];
    let statement = build_statement(include_str!("pull.sql"), values);
    for row in PageRow::find_by_statement(statement)
        .all(&state.database)
        .await?
    {
        page.records
            .push(decrypt_record(&state.cipher, account.id, &row)?);
        page.cursor = row.version;
        page.has_more = row.has_successor;
    }
    Ok(page)
}

fn decrypt_record(
    cipher: &PayloadCipher,
    account_id: Uuid,
    row: &PageRow,
) -> anyhow::Result<Box<RawValue>> {
    let row_key = RowKey {
        account_id,
        row_type: &row.record_type,
        id: &row.id,
    };
    let json = String::from_utf8(cipher.decrypt(row_key, &row.payload)?)?;
    Ok(RawValue::from_string(json)?)
}
