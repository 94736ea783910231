use std::time::Duration;

use anyhow::ensure;
use headers::{CacheControl, HeaderMapExt};
use openidconnect::{JsonWebKey, core::CoreJsonWebKeySet};
use tokio::{sync::Mutex, time::Instant};
use url::Url;

/// Any client can name an unknown key id, so that may cause only this frequent a fetch.
const UNKNOWN_KEY_FETCH_INTERVAL: Duration = Duration::from_secs(60);
const DEFAULT_MAX_AGE: Duration = Duration::from_secs(60);

/// Caches Google's signing keys for as long as their `Cache-Control` header allows.
pub struct KeyCache {
    http_client: reqwest::Client,
    keys_url: Url,
    entry: Mutex<CacheEntry>,
}

#[derive(Default)]
struct CacheEntry {
    keys: CoreJsonWebKeySet,
    expires_at: Option<Instant>,
    unknown_key_fetched_at: Option<Instant>,
    failed_at: Option<Instant>,
}

impl KeyCache {
    pub fn new(http_client: reqwest::Client, keys_url: Url) -> Self {
        Self {
            http_client,
            keys_url,
            entry: Mutex::default(),
        }
    }

    /// Returns the key set, fetching it when it has expired or lacks `key_id`.
    pub async fn get_keys(&self, key_id: &str) -> anyhow::Result<CoreJsonWebKeySet> {
        let requested_at = Instant::now();
        let mut entry = self.entry.lock().await;
        let is_expired = entry
            .expires_at
            .is_none_or(|expires_at| expires_at <= requested_at);
        if !is_expired {
            if entry.contains_key(key_id) {
                return Ok(entry.keys.clone());
            }
            if entry
                .unknown_key_fetched_at
                .is_some_and(|time| time.elapsed() < UNKNOWN_KEY_FETCH_INTERVAL)
            {
                ensure!(entry.failed_at.is_none(), "the last key fetch failed");
                return Ok(entry.keys.clone());
            }
            entry.unknown_key_fetched_at = Some(requested_at);
        }

        // Requests queued behind a failed fetch share its result instead of timing out in turn.
        ensure!(
            entry
                .failed_at
                .is_none_or(|failed_at| failed_at < requested_at),
            "a concurrent key fetch failed"
        );
        let result = self.fetch_keys().await;
        entry.failed_at = result.is_err().then(Instant::now);
        let (keys, max_age) = result?;
        entry.keys = keys.clone();
        entry.expires_at = Some(requested_at + max_age);
        Ok(keys)
    }

    async fn fetch_keys(&self) -> reqwest::Result<(CoreJsonWebKeySet, Duration)> {
        let request = self.http_client.get(self.keys_url.clone());
        let response = request.send().await?.error_for_status()?;
        let cache_control = response.headers().typed_get::<CacheControl>();
        let max_age = cache_control.and_then(|header| header.max_age());
        Ok((response.json().await?, max_age.unwrap_or(DEFAULT_MAX_AGE)))
    }
}

impl CacheEntry {
    fn contains_key(&self, key_id: &str) -> bool {
        let mut key_ids = self.keys.keys().iter().filter_map(JsonWebKey::key_id);
        key_ids.any(|id| id.as_str() == key_id)
    }
}
