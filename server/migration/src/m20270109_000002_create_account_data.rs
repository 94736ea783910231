use sea_orm_migration::{prelude::*, schema::*};

use crate::{define_account_table, define_index};

/// Identifiers need no linguistic order, and byte order makes their index faster to update.
const BYTE_ORDER_COLLATION: &str = r#"COLLATE "C""#;

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let sync_records = define_account_table("sync_records")
            .col(text("record_type").extra(BYTE_ORDER_COLLATION))
            .col(text("id").extra(BYTE_ORDER_COLLATION))
            .col(big_integer("updated_at"))
            .col(boolean("deleted"))
            .col(date_null("recorded_on"))
            .col(big_integer("version"))
            .col(blob("payload"))
            .primary_key(
                Index::create()
                    .col("account_id")
                    .col("record_type")
                    .col("id"),
            )
            .to_owned();
        let photos = define_account_table("photos")
            .col(text("id").extra(BYTE_ORDER_COLLATION))
            .col(blob("payload"))
            .col(timestamp_with_time_zone("uploaded_at"))
            .primary_key(Index::create().col("account_id").col("id"))
            .to_owned();
        let purchases = define_account_table("purchases")
            .col(text("store"))
            .col(text("id"))
            .col(timestamp_with_time_zone("expires_at"))
            .col(timestamp_with_time_zone("checked_at"))
            .col(boolean("replaced"))
            .primary_key(Index::create().col("store").col("id"))
            .to_owned();

        for table in [sync_records, photos, purchases] {
            manager.create_table(table).await?;
        }
        for index in [
            define_index("sync_records", &["account_id", "version"]),
            define_index("purchases", &["account_id"]),
        ] {
            manager.create_index(index).await?;
        }
        Ok(())
    }

    async fn down(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let tables = Table::drop()
            .table("purchases")
            .table("photos")
            .table("sync_records")
            .to_owned();
        manager.drop_table(tables).await
    }
}
