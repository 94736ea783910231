use anyhow::{Context, anyhow};
use secrecy::ExposeSecret;
use smaran_server::config::Config;
use sqlx::{Postgres, migrate::MigrateDatabase, postgres::PgConnectOptions};

pub async fn create_database_if_missing(config: &Config) -> anyhow::Result<()> {
    let url = config.database_url.expose_secret();
    let options: PgConnectOptions = url.parse().context("DATABASE_URL is invalid")?;
    let database_exists = Postgres::database_exists(url).await.map_err(|error| {
        anyhow!(
            "Cannot connect to PostgreSQL at {}:{} as {}. Start it, or set DATABASE_URL ({error}).",
            options.get_host(),
            options.get_port(),
            options.get_username(),
        )
    })?;
    if database_exists {
        return Ok(());
    }
    match Postgres::create_database(url).await {
        // Another instance that started at the same time created it first.
        Err(_) if Postgres::database_exists(url).await? => Ok(()),
        result => result.context("cannot create the database named in DATABASE_URL"),
    }
}
