use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use secrecy::ExposeSecret;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::{
    config::Config,
    error::{ApiError, ApiResult},
};

const ALGORITHM: Algorithm = Algorithm::HS256;
const ISSUER: &str = "smaran-server";
const AUDIENCE: &str = "smaran-api";
const MIN_SECRET_LENGTH: usize = 32;

#[derive(Serialize, Deserialize)]
pub struct AccessClaims {
    #[serde(rename = "sub")]
    pub account_id: Uuid,
    #[serde(rename = "exp", with = "chrono::serde::ts_seconds")]
    pub expires_at: DateTime<Utc>,
    iss: String,
    aud: String,
}

pub struct AccessTokens {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    lifetime: TimeDelta,
}

impl AccessTokens {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let secret = config.access_token_secret.expose_secret().as_bytes();
        anyhow::ensure!(
            secret.len() >= MIN_SECRET_LENGTH,
            "ACCESS_TOKEN_SECRET must be at least {MIN_SECRET_LENGTH} bytes, got {}",
            secret.len()
        );
        let mut validation = Validation::new(ALGORITHM);
        validation.set_issuer(&[ISSUER]);
        validation.set_audience(&[AUDIENCE]);
        validation.set_required_spec_claims(&["sub", "exp", "iss", "aud"]);
        validation.leeway = 0;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
            lifetime: TimeDelta::seconds(config.access_token_lifetime_seconds.get().into()),
        })
    }

    pub fn issue_token(&self, account_id: Uuid) -> anyhow::Result<String> {
        let claims = AccessClaims {
            account_id,
            expires_at: Utc::now() + self.lifetime,
            iss: ISSUER.to_owned(),
            aud: AUDIENCE.to_owned(),
        };
        Ok(jsonwebtoken::encode(
            &Header::new(ALGORITHM),
            &claims,
            &self.encoding_key,
        )?)
    }

    pub fn verify_token(&self, token: &str) -> ApiResult<AccessClaims> {
        jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
            .map(|decoded| decoded.claims)
            .map_err(|_| ApiError::Unauthorized("access token"))
    }
}
