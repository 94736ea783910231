use axum::{
    extract::{State, WebSocketUpgrade, ws::rejection::WebSocketUpgradeRejection},
    response::Response,
};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    error::{ApiResult, ErrorBody},
    state::AppState,
    sync::socket::run_socket,
};

/// A client sends only its access token, so a small buffer keeps idle sockets cheap.
const MAX_MESSAGE_BYTES: usize = 2048;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_socket))
}

/// Open a WebSocket that announces changes
///
/// The client's first message is a `LiveAuthentication`. The server sends a `LiveMessage` after
/// authentication and after each change. It closes with code 4401 when the access token is invalid
/// or expires, and with 4410 when the account is deleted.
#[utoipa::path(
    get,
    path = "/sync/live",
    responses(
        (status = 101, description = "Switching to the WebSocket protocol"),
        (status = 400, description = "The request is not a WebSocket upgrade", body = ErrorBody),
        (status = 429, description = "Too many requests", body = ErrorBody),
    ),
)]
async fn open_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let tasks = state.background_tasks.clone();
    Ok(upgrade?
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .write_buffer_size(0)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(move |socket| tasks.track_future(run_socket(state, socket))))
}
