//! The App Store's answer about a subscription.

use chrono::{DateTime, Utc, serde::ts_milliseconds_option};
use jsonwebtoken::dangerous::insecure_decode_claims;
use serde::{Deserialize, de::DeserializeOwned};

use super::Subscription;

const STATUS_ACTIVE: u8 = 1;
const STATUS_GRACE_PERIOD: u8 = 4;

#[derive(Deserialize)]
pub struct StatusResponse {
    data: Vec<SubscriptionGroup>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SubscriptionGroup {
    last_transactions: Vec<LastTransaction>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LastTransaction {
    status: u8,
    original_transaction_id: String,
    signed_transaction_info: String,
    signed_renewal_info: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct TransactionInfo {
    bundle_id: String,
    product_id: String,
    #[serde(default, with = "ts_milliseconds_option")]
    expires_date: Option<DateTime<Utc>>,
    revocation_date: Option<i64>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct RenewalInfo {
    #[serde(default, with = "ts_milliseconds_option")]
    grace_period_expires_date: Option<DateTime<Utc>>,
}

impl StatusResponse {
    /// Returns the longest subscription to one of `product_ids` in the app `bundle_id`.
    pub fn find_subscription(
        self,
        bundle_id: &str,
        product_ids: &[String],
    ) -> anyhow::Result<Option<Subscription>> {
        let mut subscriptions = Vec::new();
        for transaction in self
            .data
            .into_iter()
            .flat_map(|group| group.last_transactions)
        {
            if let Some(expires_at) = transaction.get_premium_expiry(bundle_id, product_ids)? {
                subscriptions.push(Subscription {
                    purchase_id: transaction.original_transaction_id,
                    expires_at,
                    replaced_purchase_id: None,
                });
            }
        }
        Ok(subscriptions
            .into_iter()
            .max_by_key(|subscription| subscription.expires_at))
    }
}

impl LastTransaction {
    fn get_premium_expiry(
        &self,
        bundle_id: &str,
        product_ids: &[String],
    ) -> anyhow::Result<Option<DateTime<Utc>>> {
        let info: TransactionInfo = decode_payload(&self.signed_transaction_info)?;
        let is_premium_product =
            info.bundle_id == bundle_id && product_ids.contains(&info.product_id);
        if !is_premium_product || info.revocation_date.is_some() {
            return Ok(None);
        }
        Ok(match self.status {
            STATUS_ACTIVE => info.expires_date,
            STATUS_GRACE_PERIOD => {
                decode_payload::<RenewalInfo>(&self.signed_renewal_info)?.grace_period_expires_date
            }
            _ => None,
        })
    }
}

/// Skips the signature: `jws` came from Apple over TLS. Never pass it a value from a client.
fn decode_payload<T: DeserializeOwned>(jws: &str) -> anyhow::Result<T> {
    Ok(insecure_decode_claims(jws)?)
}
