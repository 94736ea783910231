use std::time::Duration;

use anyhow::anyhow;
use url::Url;

/// Below the app's request timeout of 15 seconds.
pub const UPSTREAM_TIMEOUT: Duration = Duration::from_secs(10);

pub fn build_http_client() -> reqwest::Result<reqwest::Client> {
    reqwest::Client::builder()
        .timeout(UPSTREAM_TIMEOUT)
        .redirect(reqwest::redirect::Policy::none())
        .build()
}

/// Appends percent-encoded `segments`, so that client input in one cannot change the endpoint.
pub fn append_path(base_url: &Url, segments: &[&str]) -> anyhow::Result<Url> {
    let mut url = base_url.clone();
    url.path_segments_mut()
        .map_err(|()| anyhow!("base_url must be an HTTP URL, got {base_url}"))?
        .pop_if_empty()
        .extend(segments);
    Ok(url)
}

/// Removes the URL from a request error, for URLs that hold a token and so must not be logged.
pub fn redact_url(error: anyhow::Error) -> anyhow::Error {
    match error.downcast::<reqwest::Error>() {
        Ok(request_error) => request_error.without_url().into(),
        Err(other) => other,
    }
}
