use std::time::Duration;

use anyhow::Context;
use migration::{Migrator, MigratorTrait};
use sea_orm::{
    ConnectOptions, ConnectionTrait, Database, DatabaseConnection, DatabaseTransaction, DbBackend,
    DbErr, Statement, TransactionTrait, Value,
};
use secrecy::ExposeSecret;

use crate::config::Config;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
const IDLE_TIME_BEFORE_PING: Duration = Duration::from_secs(5);

pub async fn connect_and_migrate(config: &Config) -> anyhow::Result<DatabaseConnection> {
    let mut options = ConnectOptions::new(config.database_url.expose_secret());
    options
        .max_connections(config.database_pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire_if_idle_for(IDLE_TIME_BEFORE_PING)
        .sqlx_logging(false);
    // SeaORM's own error for a bad URL quotes it, password included.
    let url = url::Url::parse(options.get_url()).context("DATABASE_URL must be a URL")?;
    anyhow::ensure!(
        matches!(url.scheme(), "postgres" | "postgresql"),
        "DATABASE_URL must start with postgres://"
    );
    let database = Database::connect(options)
        .await
        .context("cannot connect to PostgreSQL at DATABASE_URL")?;

    let transaction = acquire_advisory_lock(&database, "migrations").await?;
    Migrator::up(&transaction, None).await?;
    transaction.commit().await?;
    Ok(database)
}

/// Waits for a lock that all server instances share. It is held until the transaction ends.
pub async fn acquire_advisory_lock(
    database: &DatabaseConnection,
    lock_name: &str,
) -> Result<DatabaseTransaction, DbErr> {
    let transaction = database.begin().await?;
    let sql = "SELECT pg_advisory_xact_lock(hashtext(current_schema()), hashtext($1))";
    transaction
        .execute_raw(build_statement(sql, [lock_name.into()]))
        .await?;
    Ok(transaction)
}

pub fn build_statement(sql: &str, values: impl IntoIterator<Item = Value>) -> Statement {
    Statement::from_sql_and_values(DbBackend::Postgres, sql, values)
}
