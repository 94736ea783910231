//! Subscriptions in the App Store Server API.

use std::path::PathBuf;

use anyhow::{Context, bail};
use async_trait::async_trait;
use chrono::Utc;
use clap::Args;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use reqwest::StatusCode;
use serde::Deserialize;
use url::Url;

use super::{
    StoreClient, Subscription,
    app_store_status::StatusResponse,
    http::{append_path, build_http_client},
};

const TRANSACTION_NOT_FOUND: i64 = 4_040_010;
const API_TOKEN_LIFETIME_SECONDS: i64 = 300;

#[derive(Args)]
#[group(requires_all = [
    "app_store_bundle_id",
    "app_store_issuer_id",
    "app_store_key_id",
    "app_store_key_file",
    "premium_product_ids",
])]
pub struct AppStoreConfig {
    /// The iOS app's bundle id; unset disables App Store purchases
    #[arg(long, env, required = false)]
    app_store_bundle_id: String,

    /// Issuer id of the In-App Purchase key
    #[arg(long, env, required = false)]
    app_store_issuer_id: String,

    /// Id of the In-App Purchase key
    #[arg(long, env, required = false)]
    app_store_key_id: String,

    /// The In-App Purchase key, as a .p8 file
    #[arg(long, env, required = false)]
    app_store_key_file: PathBuf,

    /// Origin of the production App Store Server API
    #[arg(long, env, default_value = "https://api.storekit.apple.com")]
    app_store_api_url: Url,

    /// Origin of the sandbox App Store Server API
    #[arg(long, env, default_value = "https://api.storekit-sandbox.apple.com")]
    app_store_sandbox_url: Url,
}

pub struct AppStoreClient {
    config: AppStoreConfig,
    product_ids: Vec<String>,
    signing_key: EncodingKey,
    http_client: reqwest::Client,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ErrorResponse {
    error_code: i64,
}

impl AppStoreClient {
    pub fn new(config: AppStoreConfig, product_ids: &[String]) -> anyhow::Result<Self> {
        let key =
            std::fs::read(&config.app_store_key_file).context("cannot read APP_STORE_KEY_FILE")?;
        Ok(Self {
            config,
            product_ids: product_ids.to_vec(),
            signing_key: EncodingKey::from_ec_pem(&key).context("APP_STORE_KEY_FILE is invalid")?,
            http_client: build_http_client()?,
        })
    }

    fn sign_api_token(&self) -> anyhow::Result<String> {
        let mut header = Header::new(Algorithm::ES256);
        header.kid = Some(self.config.app_store_key_id.clone());
        let issued_at = Utc::now().timestamp();
        let claims = serde_json::json!({
            "iss": self.config.app_store_issuer_id,
            "iat": issued_at,
            "exp": issued_at + API_TOKEN_LIFETIME_SECONDS,
            "aud": "appstoreconnect-v1",
            "bid": self.config.app_store_bundle_id,
        });
        Ok(jsonwebtoken::encode(&header, &claims, &self.signing_key)?)
    }

    /// Falls back to the sandbox, where App Review and TestFlight make their purchases.
    async fn fetch_status(&self, transaction_id: &str) -> anyhow::Result<Option<StatusResponse>> {
        for base_url in [
            &self.config.app_store_api_url,
            &self.config.app_store_sandbox_url,
        ] {
            let url = append_path(base_url, &["inApps", "v1", "subscriptions", transaction_id])?;
            let response = self
                .http_client
                .get(url)
                .bearer_auth(self.sign_api_token()?)
                .send()
                .await?;
            match response.status() {
                StatusCode::BAD_REQUEST => return Ok(None),
                StatusCode::NOT_FOUND => {
                    let ErrorResponse { error_code } = response.json().await?;
                    if error_code != TRANSACTION_NOT_FOUND {
                        bail!("subscription lookup failed with errorCode {error_code}");
                    }
                }
                _ => return Ok(Some(response.error_for_status()?.json().await?)),
            }
        }
        Ok(None)
    }
}

#[async_trait]
impl StoreClient for AppStoreClient {
    async fn confirm_subscription(
        &self,
        purchase_token: &str,
    ) -> anyhow::Result<Option<Subscription>> {
        match self.fetch_status(purchase_token).await? {
            Some(status) => {
                status.find_subscription(&self.config.app_store_bundle_id, &self.product_ids)
            }
            None => Ok(None),
        }
    }
}
