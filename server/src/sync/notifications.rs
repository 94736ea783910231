//! Carries account events between server instances with PostgreSQL's LISTEN and NOTIFY.

use std::time::Duration;

use sea_orm::{ConnectionTrait, DbErr};
use secrecy::ExposeSecret;
use serde::{Deserialize, Serialize};
use sqlx::postgres::PgListener;
use uuid::Uuid;

use super::subscriptions::AccountEvent;
use crate::{database::build_statement, state::AppState};

const CHANNEL: &str = "account_events";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

#[derive(Serialize, Deserialize)]
struct Notification {
    account_id: Uuid,
    event: AccountEvent,
}

/// Inside a transaction, the event is delivered on commit.
pub async fn publish_event(
    connection: &impl ConnectionTrait,
    account_id: Uuid,
    event: AccountEvent,
) -> Result<(), DbErr> {
    let payload = serde_json::json!(Notification { account_id, event }).to_string();
    let statement = build_statement("SELECT pg_notify($1, $2)", [CHANNEL.into(), payload.into()]);
    connection.execute_raw(statement).await?;
    Ok(())
}

/// Forwards events to this instance's sockets until shutdown.
pub async fn start_listener(state: &AppState) -> sqlx::Result<()> {
    let listener = connect_listener(state).await?;
    let task = run_listener(state.clone(), listener);
    tokio::spawn(state.shutdown.clone().run_until_cancelled_owned(task));
    Ok(())
}

async fn run_listener(state: AppState, mut listener: PgListener) {
    loop {
        let error = forward_events(&state, listener).await.err();
        tracing::warn!(
            error = error.map(tracing::field::display),
            "LISTEN connection lost"
        );
        listener = reconnect_listener(&state).await;
        // Events published while disconnected are lost, so every client has to pull.
        state.subscriptions.notify_all_accounts();
    }
}

/// Returns when the connection is lost.
async fn forward_events(state: &AppState, mut listener: PgListener) -> anyhow::Result<()> {
    while let Some(message) = listener.try_recv().await? {
        let Notification { account_id, event } = serde_json::from_str(message.payload())?;
        state.subscriptions.notify_account(account_id, event);
    }
    Ok(())
}

async fn reconnect_listener(state: &AppState) -> PgListener {
    loop {
        tokio::time::sleep(RECONNECT_DELAY).await;
        match connect_listener(state).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!(%error, "cannot reopen the LISTEN connection"),
        }
    }
}

async fn connect_listener(state: &AppState) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect(state.config.database_url.expose_secret()).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}
