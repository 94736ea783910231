//! One client's live-update WebSocket.

use std::time::Duration;

use axum::extract::ws::{CloseCode, CloseFrame, Message, WebSocket, close_code};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use tokio::{
    sync::watch,
    time::{Instant, interval_at, sleep_until, timeout},
};
use utoipa::ToSchema;

use super::subscriptions::AccountEvent;
use crate::{
    accounts::get_account,
    error::{ApiError, ApiResult},
    state::AppState,
};

const CLOSE_UNAUTHORIZED: CloseCode = 4401;
const CLOSE_ACCOUNT_DELETED: CloseCode = 4410;
const MESSAGE_TIMEOUT: Duration = Duration::from_secs(10);
/// Shorter than the idle timeout of common proxies, which is 60 seconds.
const PING_INTERVAL: Duration = Duration::from_secs(30);

/// The client's first message on `/sync/live`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LiveAuthentication {
    access_token: String,
}

/// A message from the server on `/sync/live`.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveMessage {
    Changed,
}

struct Subscriber {
    events: watch::Receiver<AccountEvent>,
    token_expires_at: DateTime<Utc>,
}

pub async fn run_socket(state: AppState, mut socket: WebSocket) {
    let code = match authenticate_socket(&state, &mut socket).await {
        Ok(subscriber) => forward_events(&state, &mut socket, subscriber).await,
        Err(ApiError::Unauthorized(_)) => CLOSE_UNAUTHORIZED,
        Err(ApiError::AccountDeleted(_)) => CLOSE_ACCOUNT_DELETED,
        Err(error) => {
            error.log_source();
            close_code::AGAIN
        }
    };
    let frame = CloseFrame {
        code,
        reason: "".into(),
    };
    if let Err(error) = send_message(&mut socket, Message::Close(Some(frame))).await {
        tracing::debug!(%error, "socket was already closed");
    }
}

async fn authenticate_socket(state: &AppState, socket: &mut WebSocket) -> ApiResult<Subscriber> {
    let authentication = read_authentication(socket)
        .await
        .ok_or(ApiError::Unauthorized("accessToken"))?;
    let claims = state
        .access_tokens
        .verify_token(&authentication.access_token)?;
    state
        .account_rate_limiter
        .admit_request(&claims.account_id)?;
    // Subscribing before the lookup leaves no moment at which a deletion could be missed.
    let mut events = state.subscriptions.subscribe(claims.account_id);
    get_account(&state.database, claims.account_id).await?;
    // The first message makes the client pull whatever changed while it was disconnected.
    events.mark_changed();
    Ok(Subscriber {
        events,
        token_expires_at: claims.expires_at,
    })
}

async fn read_authentication(socket: &mut WebSocket) -> Option<LiveAuthentication> {
    let Ok(Some(Ok(Message::Text(text)))) = timeout(MESSAGE_TIMEOUT, socket.recv()).await else {
        return None;
    };
    serde_json::from_str(&text).ok()
}

/// Runs until the socket has to close, and returns the code to close it with.
async fn forward_events(
    state: &AppState,
    socket: &mut WebSocket,
    mut subscriber: Subscriber,
) -> CloseCode {
    let token_lifetime = subscriber.token_expires_at - Utc::now();
    let token_deadline = Instant::now() + token_lifetime.to_std().unwrap_or_default();
    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    loop {
        let message = tokio::select! {
            () = state.shutdown.cancelled() => return close_code::AWAY,
            () = sleep_until(token_deadline) => return CLOSE_UNAUTHORIZED,
            _ = ping_timer.tick() => Message::Ping(Default::default()),
            Ok(()) = subscriber.events.changed() => match *subscriber.events.borrow_and_update() {
                AccountEvent::Changed => serde_json::json!(LiveMessage::Changed).to_string().into(),
                AccountEvent::Deleted => return CLOSE_ACCOUNT_DELETED,
            },
            incoming = socket.recv() => match incoming {
                Some(Ok(_)) => continue,
                Some(Err(_)) | None => return close_code::NORMAL,
            },
        };
        if send_message(socket, message).await.is_err() {
            return close_code::AWAY;
        }
    }
}

async fn send_message(socket: &mut WebSocket, message: Message) -> anyhow::Result<()> {
    Ok(timeout(MESSAGE_TIMEOUT, socket.send(message)).await??)
}
