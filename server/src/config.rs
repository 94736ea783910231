use std::{net::SocketAddr, num::NonZeroU32, path::PathBuf};

use clap::{Parser, value_parser};
use secrecy::SecretString;
use url::Url;

/// Settings that every entry point takes.
#[derive(Parser)]
pub struct Config {
    /// PostgreSQL connection URL
    #[arg(long, env, hide_env_values = true)]
    pub database_url: SecretString,

    /// Pooled connections per instance; live updates use one more
    #[arg(long, env, default_value_t = 16, value_parser = value_parser!(u32).range(4..))]
    pub database_pool_size: u32,

    /// Address and port to bind
    #[arg(long, env, default_value = "127.0.0.1:4000")]
    pub listen_address: SocketAddr,

    /// Origin at which phones and browsers reach this server
    #[arg(long, env, value_parser = parse_origin)]
    pub public_url: Url,

    /// Directory of the privacy, terms and account deletion pages
    #[arg(long, env, default_value = "public")]
    pub public_directory: PathBuf,

    /// Signs access tokens; at least 32 bytes
    #[arg(long, env, hide_env_values = true)]
    pub access_token_secret: SecretString,

    /// Time until an access token expires
    #[arg(long, env, default_value = "900")]
    pub access_token_lifetime_seconds: NonZeroU32,

    /// Encrypts records and photos; 32 bytes in base64
    #[arg(long, env, hide_env_values = true)]
    pub encryption_key: SecretString,

    /// Authenticated requests per account, on each instance
    #[arg(long, env, default_value = "600")]
    pub account_requests_per_minute: NonZeroU32,

    /// Unauthenticated requests per client address, on each instance
    #[arg(long, env, default_value = "3000")]
    pub address_requests_per_minute: NonZeroU32,

    /// Proxies in front of the server that append to X-Forwarded-For
    #[arg(long, env, default_value_t = 0)]
    pub trusted_proxy_count: usize,

    /// Records that one account may store, tombstones included
    #[arg(long, env, default_value_t = 500_000)]
    pub max_records_per_account: u32,

    /// Base URL of a chat-completions server; unset disables rephrasing
    #[arg(long, env)]
    pub ai_base_url: Option<Url>,

    /// Model name sent to the chat-completions server
    #[arg(long, env, default_value = "default")]
    pub ai_model: String,
}

fn parse_origin(value: &str) -> anyhow::Result<Url> {
    let url = Url::parse(value)?;
    anyhow::ensure!(
        matches!(url.scheme(), "http" | "https") && url.path() == "/",
        "must be an HTTP or HTTPS URL without a path"
    );
    Ok(url)
}
