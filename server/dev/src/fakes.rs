use async_trait::async_trait;
use chrono::{TimeDelta, Utc};
use smaran_server::{
    error::{ApiError, ApiResult},
    services::{Identity, IdentityProvider, Mail, Mailer, Services, StoreClient, Subscription},
};
use url::Url;

const TOKEN_PREFIX: &str = "dev:";

pub fn create_fake_services() -> Services {
    Services {
        identity_provider: Box::new(FakeIdentityProvider),
        google_play: Some(Box::new(FakeStoreClient)),
        app_store: Some(Box::new(FakeStoreClient)),
        mailer: Some(Box::new(FakeMailer)),
    }
}

/// Accepts the ID token `dev:<name>`.
struct FakeIdentityProvider;

#[async_trait]
impl IdentityProvider for FakeIdentityProvider {
    fn build_authorization_url(&self, _: &str, _: &str, _: &str) -> ApiResult<Url> {
        Err(ApiError::NotConfigured("Google sign-in"))
    }

    async fn exchange_code(&self, _: &str, _: &str) -> ApiResult<String> {
        Err(ApiError::NotConfigured("Google sign-in"))
    }

    async fn verify_id_token(&self, id_token: &str, _nonce: &str) -> ApiResult<Identity> {
        let name = id_token
            .strip_prefix(TOKEN_PREFIX)
            .filter(|name| (1..=500).contains(&name.len()) && !name.contains(char::is_control))
            .ok_or(ApiError::Unauthorized("idToken"))?;
        Ok(Identity {
            subject: id_token.to_owned(),
            display_name: Some(name.to_owned()),
            verified_email: Some(format!("{}@example.com", name.replace(' ', "."))),
        })
    }
}

/// Confirms the purchase token `dev:<anything>` for one year.
struct FakeStoreClient;

#[async_trait]
impl StoreClient for FakeStoreClient {
    async fn confirm_subscription(
        &self,
        purchase_token: &str,
    ) -> anyhow::Result<Option<Subscription>> {
        Ok(purchase_token
            .starts_with(TOKEN_PREFIX)
            .then(|| Subscription {
                purchase_id: purchase_token.to_owned(),
                expires_at: Utc::now() + TimeDelta::days(365),
                replaced_purchase_id: None,
            }))
    }
}

/// Writes each message to the log.
struct FakeMailer;

#[async_trait]
impl Mailer for FakeMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        tracing::info!(
            "mail to {}: {}\n{}",
            mail.recipient,
            mail.subject,
            mail.body
        );
        Ok(())
    }
}
