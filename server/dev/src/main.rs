//! The development entry point: the real router with fake sign-in, stores and mail.

mod database;
mod fakes;

use std::{io::IsTerminal, process::ExitCode};

use axum::{
    extract::State,
    http::{StatusCode, header},
    routing::post,
};
use clap::{Arg, CommandFactory, FromArgMatches};
use smaran_server::{
    config::Config,
    error::ApiResult,
    jobs::{Job, run_job},
    router::build_router,
    server,
    state::AppState,
};
use tower_http::cors::CorsLayer;
use tracing_subscriber::EnvFilter;

const DEFAULT_LOG_FILTER: &str = "warn,smaran_server=info,smaran_dev_server=info";

/// Defaults for the settings that the release binary requires. The environment overrides them.
const DEFAULT_SETTINGS: [(&str, &str); 5] = [
    (
        "database_url",
        "postgres://postgres@localhost:5432/smaran_dev",
    ),
    ("public_url", "http://localhost:4000"),
    (
        "public_directory",
        concat!(env!("CARGO_MANIFEST_DIR"), "/../public"),
    ),
    (
        "access_token_secret",
        "development-only-access-token-secret",
    ),
    (
        "encryption_key",
        "ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE=",
    ),
];

#[tokio::main]
async fn main() -> ExitCode {
    tracing_subscriber::fmt()
        .with_env_filter(
            EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into()),
        )
        .with_ansi(std::io::stderr().is_terminal())
        .with_writer(std::io::stderr)
        .init();
    match run_server().await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("{error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_server() -> anyhow::Result<()> {
    let config = read_config()?;
    database::create_database_if_missing(&config).await?;
    let state = AppState::initialize(config, fakes::create_fake_services()).await?;
    let router = build_router(&state)?
        .route("/dev/trim", post(trim_history).with_state(state.clone()))
        .layer(CorsLayer::very_permissive().expose_headers([header::RETRY_AFTER]));

    let shutdown_signal = server::listen_for_shutdown()?;
    let listener = server::bind_listener(&state.config).await?;
    println!("listening on http://{}", listener.local_addr()?);
    server::serve(listener, router, state, shutdown_signal).await
}

fn read_config() -> Result<Config, clap::Error> {
    let mut command = Config::command();
    for (name, value) in DEFAULT_SETTINGS {
        command = command.mut_arg(name, |argument: Arg| {
            argument.required(false).default_value(value)
        });
    }
    Config::from_arg_matches(&command.get_matches())
}

async fn trim_history(State(state): State<AppState>) -> ApiResult<StatusCode> {
    run_job(&state, Job::TrimHistory).await?;
    Ok(StatusCode::NO_CONTENT)
}
