//! Schema migrations. They name tables and columns as strings, so a change to an entity never
//! changes what an earlier migration does.

mod m20270109_000001_create_accounts;
mod m20270109_000002_create_account_data;

pub use sea_orm_migration::MigratorTrait;
use sea_orm_migration::prelude::*;

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        vec![
            Box::new(m20270109_000001_create_accounts::Migration),
            Box::new(m20270109_000002_create_account_data::Migration),
        ]
    }
}

/// Starts a table whose rows belong to an account and are deleted with it.
fn define_account_table(table: &'static str) -> TableCreateStatement {
    Table::create()
        .table(table)
        .col(sea_orm_migration::schema::uuid("account_id"))
        .foreign_key(
            ForeignKey::create()
                .from(table, "account_id")
                .to("accounts", "id")
                .on_delete(ForeignKeyAction::Cascade),
        )
        .to_owned()
}

fn define_index(table: &'static str, columns: &[&'static str]) -> IndexCreateStatement {
    let mut index = Index::create();
    index
        .name(format!("{table}_{}_index", columns.join("_")))
        .table(table);
    for column in columns {
        index.col(*column);
    }
    index
}
