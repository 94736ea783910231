use sea_orm_migration::{prelude::*, schema::*};

use crate::{define_account_table, define_index};

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let accounts = Table::create()
            .table("accounts")
            .col(uuid("id").primary_key())
            .col(text("google_subject").unique_key())
            .col(text_null("email"))
            .col(big_integer("version"))
            .col(uuid("sync_epoch"))
            .col(timestamp_with_time_zone_null("premium_expires_at"))
            .to_owned();
        let deleted_accounts = Table::create()
            .table("deleted_accounts")
            .col(uuid("id").primary_key())
            .to_owned();
        let refresh_tokens = define_account_table("refresh_tokens")
            .col(blob("token_hash").primary_key())
            .col(uuid("family_id"))
            .col(blob_null("parent_hash"))
            .col(timestamp_with_time_zone("expires_at"))
            .to_owned();
        let deletion_tokens = define_account_table("deletion_tokens")
            .col(blob("token_hash").primary_key())
            .col(timestamp_with_time_zone("expires_at"))
            .to_owned();

        for table in [accounts, deleted_accounts, refresh_tokens, deletion_tokens] {
            manager.create_table(table).await?;
        }
        for index in [
            define_index("accounts", &["email"]),
            define_index("refresh_tokens", &["account_id"]),
            define_index("refresh_tokens", &["family_id"]),
            define_index("deletion_tokens", &["account_id"]),
        ] {
            manager.create_index(index).await?;
        }
        Ok(())
    }

    async fn down(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let tables = Table::drop()
            .table("deletion_tokens")
            .table("refresh_tokens")
            .table("deleted_accounts")
            .table("accounts")
            .to_owned();
        manager.drop_table(tables).await
    }
}
