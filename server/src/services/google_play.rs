//! Subscriptions in the Google Play Developer API.

use std::path::PathBuf;

use anyhow::Context;
use async_trait::async_trait;
use chrono::{DateTime, Utc};
use clap::Args;
use gcp_auth::{CustomServiceAccount, TokenProvider};
use reqwest::{Method, RequestBuilder, StatusCode};
use serde::Deserialize;
use url::Url;

use super::{
    StoreClient, Subscription,
    http::{UPSTREAM_TIMEOUT, append_path, build_http_client},
};

const SCOPE: &str = "https://www.googleapis.com/auth/androidpublisher";
/// A cancelled subscription stays paid for until its expiry time.
const PREMIUM_STATES: [&str; 3] = [
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
];

#[derive(Args)]
#[group(requires_all = ["play_package_name", "play_service_account_file", "premium_product_ids"])]
pub struct GooglePlayConfig {
    /// The Android app's package name; unset disables Google Play purchases
    #[arg(long, env, required = false)]
    play_package_name: String,

    /// JSON key of a service account with access to the app in Play Console
    #[arg(long, env, required = false)]
    play_service_account_file: PathBuf,

    /// Origin of the Google Play Developer API
    #[arg(long, env, default_value = "https://androidpublisher.googleapis.com")]
    play_api_url: Url,
}

pub struct GooglePlayClient {
    purchases_url: Url,
    product_ids: Vec<String>,
    service_account: CustomServiceAccount,
    http_client: reqwest::Client,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SubscriptionPurchase {
    subscription_state: String,
    acknowledgement_state: Option<String>,
    #[serde(default)]
    line_items: Vec<LineItem>,
    linked_purchase_token: Option<String>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LineItem {
    product_id: String,
    expiry_time: Option<DateTime<Utc>>,
}

impl GooglePlayClient {
    pub fn new(config: GooglePlayConfig, product_ids: &[String]) -> anyhow::Result<Self> {
        let path = [
            "androidpublisher",
            "v3",
            "applications",
            &config.play_package_name,
            "purchases",
        ];
        Ok(Self {
            purchases_url: append_path(&config.play_api_url, &path)?,
            product_ids: product_ids.to_vec(),
            service_account: CustomServiceAccount::from_file(&config.play_service_account_file)
                .context("cannot load PLAY_SERVICE_ACCOUNT_FILE")?,
            http_client: build_http_client()?,
        })
    }

    async fn build_request(&self, method: Method, path: &[&str]) -> anyhow::Result<RequestBuilder> {
        let token =
            tokio::time::timeout(UPSTREAM_TIMEOUT, self.service_account.token(&[SCOPE])).await??;
        let url = append_path(&self.purchases_url, path)?;
        Ok(self
            .http_client
            .request(method, url)
            .bearer_auth(token.as_str()))
    }

    async fn fetch_purchase(
        &self,
        purchase_token: &str,
    ) -> anyhow::Result<Option<SubscriptionPurchase>> {
        let path = ["subscriptionsv2", "tokens", purchase_token];
        let response = self.build_request(Method::GET, &path).await?.send().await?;
        match response.status() {
            StatusCode::BAD_REQUEST | StatusCode::NOT_FOUND | StatusCode::GONE => Ok(None),
            _ => Ok(Some(response.error_for_status()?.json().await?)),
        }
    }

    /// Google Play refunds a purchase that is not acknowledged within 3 days.
    async fn acknowledge_purchase(
        &self,
        product_id: &str,
        purchase_token: &str,
    ) -> anyhow::Result<()> {
        let action = format!("{purchase_token}:acknowledge");
        let path = ["subscriptions", product_id, "tokens", &action];
        let request = self.build_request(Method::POST, &path).await?;
        request
            .json(&serde_json::json!({}))
            .send()
            .await?
            .error_for_status()?;
        Ok(())
    }
}

#[async_trait]
impl StoreClient for GooglePlayClient {
    async fn confirm_subscription(
        &self,
        purchase_token: &str,
    ) -> anyhow::Result<Option<Subscription>> {
        let purchase = self.fetch_purchase(purchase_token).await?;
        let Some(purchase) = purchase
            .filter(|purchase| PREMIUM_STATES.contains(&purchase.subscription_state.as_str()))
        else {
            return Ok(None);
        };
        let longest_item = purchase
            .line_items
            .iter()
            .filter(|item| self.product_ids.contains(&item.product_id))
            .filter_map(|item| Some((item.expiry_time?, &item.product_id)))
            .max();
        let Some((expires_at, product_id)) = longest_item else {
            return Ok(None);
        };

        if purchase.acknowledgement_state.as_deref() == Some("ACKNOWLEDGEMENT_STATE_PENDING") {
            self.acknowledge_purchase(product_id, purchase_token)
                .await?;
        }
        Ok(Some(Subscription {
            purchase_id: purchase_token.to_owned(),
            expires_at,
            replaced_purchase_id: purchase.linked_purchase_token,
        }))
    }
}
