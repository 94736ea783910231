use std::{
    hash::Hash,
    net::{IpAddr, SocketAddr},
    num::NonZeroU32,
};

use axum::{
    extract::{ConnectInfo, Request, State},
    http::HeaderMap,
    middleware::Next,
    response::Response,
};
use governor::{DefaultKeyedRateLimiter, Quota, clock::Clock};

use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

pub struct RateLimiter<Key: Clone + Eq + Hash>(DefaultKeyedRateLimiter<Key>);

impl<Key: Clone + Eq + Hash> RateLimiter<Key> {
    pub fn new(requests_per_minute: NonZeroU32) -> Self {
        let quota = Quota::per_minute(requests_per_minute);
        Self(governor::RateLimiter::keyed(quota))
    }

    pub fn admit_request(&self, key: &Key) -> ApiResult<()> {
        self.0
            .check_key(key)
            .map_err(|denial| ApiError::RateLimited {
                retry_after: denial.wait_time_from(self.0.clock().now()),
            })
    }

    pub fn remove_idle_keys(&self) {
        self.0.retain_recent();
    }
}

/// Middleware for routes without an account. Authenticated routes are limited by account instead,
/// because many students share one carrier address.
pub async fn limit_by_address(
    State(state): State<AppState>,
    ConnectInfo(peer_address): ConnectInfo<SocketAddr>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    let client_address = get_forwarded_address(request.headers(), state.config.trusted_proxy_count)
        .unwrap_or(peer_address.ip());
    state.address_rate_limiter.admit_request(&client_address)?;
    Ok(next.run(request).await)
}

/// Counts from the right, because the client controls every entry before those of trusted proxies.
fn get_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let entry = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .nth_back(trusted_proxy_count.checked_sub(1)?)?;
    str::from_utf8(entry).ok()?.trim().parse().ok()
}
