use std::{io, net::SocketAddr};

use anyhow::Context;
use axum::{Router, serve::ListenerExt};
use tokio::{
    net::TcpListener,
    signal::unix::{SignalKind, signal},
};

use crate::{config::Config, jobs, state::AppState, sync::notifications};

pub async fn bind_listener(config: &Config) -> anyhow::Result<TcpListener> {
    TcpListener::bind(config.listen_address)
        .await
        .with_context(|| format!("cannot bind LISTEN_ADDRESS {}", config.listen_address))
}

/// Serves `router` and runs the jobs until `shutdown_signal` resolves, then lets requests and mail
/// deliveries finish and closes the sockets.
pub async fn serve(
    listener: TcpListener,
    router: Router,
    state: AppState,
    shutdown_signal: impl Future<Output = ()> + Send + 'static,
) -> anyhow::Result<()> {
    notifications::start_listener(&state).await?;
    let mut scheduler = jobs::start_scheduler(&state, &jobs::SCHEDULES).await?;

    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });
    let service = router.into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service)
        .with_graceful_shutdown(shutdown_signal)
        .await?;

    state.shutdown.cancel();
    scheduler.shutdown().await?;
    state.background_tasks.close();
    state.background_tasks.wait().await;
    Ok(())
}

/// Installs the SIGINT and SIGTERM handlers and returns a future that resolves on either signal.
pub fn listen_for_shutdown() -> io::Result<impl Future<Output = ()>> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
    })
}
