use chrono::Utc;
use serde_json::{Value, json};

use super::{MockResponse, keys::SigningKey};

pub const CLIENT_ID: &str = "test-client.apps.googleusercontent.com";
pub const KEYS_PATH: &str = "/google/certs";
pub const TOKEN_PATH: &str = "/google/token";
pub const NONCE: &str = "test-nonce";

pub fn build_claims(name: &str) -> Value {
    let now = Utc::now().timestamp();
    json!({
        "iss": "https://accounts.google.com",
        "aud": CLIENT_ID,
        "sub": format!("google-{name}"),
        "iat": now,
        "exp": now + 3600,
        "nonce": NONCE,
        "name": name,
        "email": format!("{name}@example.com"),
        "email_verified": true,
    })
}

pub fn build_key_set(key: &SigningKey, max_age_seconds: u32) -> MockResponse {
    MockResponse::Cacheable {
        body: json!({ "keys": [key.to_public_jwk()] }),
        max_age_seconds,
    }
}
