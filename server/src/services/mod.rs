//! Interfaces to external systems, and their production clients.

mod app_store;
mod app_store_status;
mod config;
mod google_identity;
mod google_keys;
mod google_play;
pub(crate) mod http;
mod smtp;

use async_trait::async_trait;
use chrono::{DateTime, Utc};
use url::Url;

pub use self::config::ServicesConfig;
use crate::error::ApiResult;

/// The external systems that an entry point hands to the server. `None` turns one off.
pub struct Services {
    pub identity_provider: Box<dyn IdentityProvider>,
    pub google_play: Option<Box<dyn StoreClient>>,
    pub app_store: Option<Box<dyn StoreClient>>,
    pub mailer: Option<Box<dyn Mailer>>,
}

pub struct Identity {
    pub subject: String,
    pub display_name: Option<String>,
    pub verified_email: Option<String>,
}

#[async_trait]
pub trait IdentityProvider: Send + Sync {
    fn build_authorization_url(
        &self,
        state: &str,
        nonce: &str,
        code_challenge: &str,
    ) -> ApiResult<Url>;

    /// Returns the ID token for an authorization code.
    async fn exchange_code(&self, code: &str, code_verifier: &str) -> ApiResult<String>;

    async fn verify_id_token(&self, id_token: &str, nonce: &str) -> ApiResult<Identity>;
}

pub struct Subscription {
    /// Stays the same across renewals, and is itself a valid purchase token.
    pub purchase_id: String,
    pub expires_at: DateTime<Utc>,
    pub replaced_purchase_id: Option<String>,
}

#[async_trait]
pub trait StoreClient: Send + Sync {
    /// Returns `None` when the store grants no premium for `purchase_token`, and an error when the
    /// store gives no answer.
    async fn confirm_subscription(
        &self,
        purchase_token: &str,
    ) -> anyhow::Result<Option<Subscription>>;
}

/// A plain-text message.
pub struct Mail {
    pub recipient: String,
    pub subject: &'static str,
    pub body: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()>;
}
