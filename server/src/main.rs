use std::path::PathBuf;

use anyhow::Context;
use clap::Parser;
use smaran_server::{
    accounts,
    config::Config,
    router, server,
    services::{Services, ServicesConfig},
    state::AppState,
};
use tracing_subscriber::EnvFilter;
use uuid::Uuid;

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Apply pending migrations, then serve the API and the web pages
    Serve {
        #[command(flatten)]
        config: Config,
        #[command(flatten)]
        services_config: Box<ServicesConfig>,
    },
    /// Repeat account deletions and replace every sync epoch, after a backup was restored
    FinishRestore {
        #[command(flatten)]
        config: Config,
        /// Accounts that were deleted after the backup was taken
        deleted_account_ids: Vec<Uuid>,
    },
    /// Write the OpenAPI document
    WriteOpenapi { output_path: PathBuf },
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let log_filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "info,sqlx=warn".into());
    tracing_subscriber::fmt()
        .json()
        .with_span_list(false)
        .with_env_filter(log_filter)
        .init();

    match Command::parse() {
        Command::Serve {
            config,
            services_config,
        } => {
            let services = Services::from_config(*services_config, &config.public_url)?;
            let state = AppState::initialize(config, services).await?;
            let router = router::build_router(&state)?;
            let shutdown_signal = server::listen_for_shutdown()?;
            let listener = server::bind_listener(&state.config).await?;
            tracing::info!(address = %listener.local_addr()?, "listening");
            server::serve(listener, router, state, shutdown_signal).await
        }
        Command::FinishRestore {
            config,
            deleted_account_ids,
        } => accounts::restore::finish_restore(&config, &deleted_account_ids).await,
        Command::WriteOpenapi { output_path } => {
            std::fs::write(&output_path, router::render_openapi()?)
                .with_context(|| format!("cannot write {}", output_path.display()))
        }
    }
}
