use anyhow::{bail, ensure};
use async_trait::async_trait;
use clap::Args;
use openidconnect::{
    ClientId, IssuerUrl, Nonce,
    core::{CoreIdToken, CoreIdTokenClaims, CoreIdTokenVerifier},
};
use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;
use url::Url;

use super::{Identity, IdentityProvider, google_keys::KeyCache, http::build_http_client};
use crate::error::{ApiError, ApiResult};

const ISSUER: &str = "https://accounts.google.com";
const AUTHORIZATION_URL: &str = "https://accounts.google.com/o/oauth2/v2/auth";
const INVALID_ID_TOKEN: ApiError = ApiError::Unauthorized("idToken");

#[derive(Args)]
pub struct GoogleConfig {
    /// Client id of the Google OAuth web client
    #[arg(long, env)]
    google_client_id: String,

    /// Client secret of the Google OAuth web client
    #[arg(long, env, hide_env_values = true)]
    google_client_secret: SecretString,

    /// Google's token endpoint
    #[arg(long, env, default_value = "https://oauth2.googleapis.com/token")]
    google_token_url: Url,

    /// Google's signing keys
    #[arg(
        long,
        env,
        default_value = "https://www.googleapis.com/oauth2/v3/certs"
    )]
    google_keys_url: Url,
}

pub struct GoogleIdentityProvider {
    config: GoogleConfig,
    issuer: IssuerUrl,
    authorization_url: Url,
    callback_url: Url,
    http_client: reqwest::Client,
    key_cache: KeyCache,
}

#[derive(Deserialize)]
#[serde(untagged)]
enum TokenResponse {
    Success { id_token: String },
    Failure { error: String },
}

impl GoogleIdentityProvider {
    pub fn new(config: GoogleConfig, public_url: &Url) -> anyhow::Result<Self> {
        let client_secret = config.google_client_secret.expose_secret();
        ensure!(
            !config.google_client_id.is_empty() && !client_secret.is_empty(),
            "GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET must not be empty"
        );
        let http_client = build_http_client()?;
        Ok(Self {
            issuer: IssuerUrl::new(ISSUER.to_owned())?,
            authorization_url: AUTHORIZATION_URL.parse()?,
            callback_url: public_url.join("/auth/google/callback")?,
            key_cache: KeyCache::new(http_client.clone(), config.google_keys_url.clone()),
            http_client,
            config,
        })
    }

    /// Returns `None` when Google refuses the code or its verifier.
    async fn request_id_token(
        &self,
        code: &str,
        code_verifier: &str,
    ) -> anyhow::Result<Option<String>> {
        let form = [
            ("grant_type", "authorization_code"),
            ("code", code),
            ("code_verifier", code_verifier),
            ("client_id", &self.config.google_client_id),
            (
                "client_secret",
                self.config.google_client_secret.expose_secret(),
            ),
            ("redirect_uri", self.callback_url.as_str()),
        ];
        let request = self.http_client.post(self.config.google_token_url.clone());
        match request.form(&form).send().await?.json().await? {
            TokenResponse::Success { id_token } => Ok(Some(id_token)),
            TokenResponse::Failure { error } if error == "invalid_grant" => Ok(None),
            TokenResponse::Failure { error } => bail!("token endpoint answered {error:?}"),
        }
    }
}

#[async_trait]
impl IdentityProvider for GoogleIdentityProvider {
    fn build_authorization_url(
        &self,
        state: &str,
        nonce: &str,
        code_challenge: &str,
    ) -> ApiResult<Url> {
        let mut url = self.authorization_url.clone();
        url.query_pairs_mut().extend_pairs([
            ("response_type", "code"),
            ("client_id", &self.config.google_client_id),
            ("redirect_uri", self.callback_url.as_str()),
            ("scope", "openid email profile"),
            // Phones are shared, so the browser's current account may be someone else's.
            ("prompt", "select_account"),
            ("state", state),
            ("nonce", nonce),
            ("code_challenge", code_challenge),
            ("code_challenge_method", "S256"),
        ]);
        Ok(url)
    }

    async fn exchange_code(&self, code: &str, code_verifier: &str) -> ApiResult<String> {
        self.request_id_token(code, code_verifier)
            .await
            .map_err(create_outage_error)?
            .ok_or_else(|| ApiError::InvalidRequest("code or codeVerifier is invalid".to_owned()))
    }

    async fn verify_id_token(&self, id_token: &str, nonce: &str) -> ApiResult<Identity> {
        let header = jsonwebtoken::decode_header(id_token).map_err(|_| INVALID_ID_TOKEN)?;
        let key_id = header.kid.ok_or(INVALID_ID_TOKEN)?;
        let keys = self
            .key_cache
            .get_keys(&key_id)
            .await
            .map_err(create_outage_error)?;

        let client_id = ClientId::new(self.config.google_client_id.clone());
        let verifier = CoreIdTokenVerifier::new_public_client(client_id, self.issuer.clone(), keys);
        let id_token: CoreIdToken = id_token.parse().map_err(|_| INVALID_ID_TOKEN)?;
        id_token
            .claims(&verifier, &Nonce::new(nonce.to_owned()))
            .map(extract_identity)
            .map_err(|_| INVALID_ID_TOKEN)
    }
}

fn extract_identity(claims: &CoreIdTokenClaims) -> Identity {
    let name = claims
        .name()
        .and_then(|localized_names| localized_names.get(None));
    let verified_email = claims
        .email()
        .filter(|_| claims.email_verified() == Some(true));
    Identity {
        subject: claims.subject().to_string(),
        display_name: name.map(|name| name.to_string()),
        verified_email: verified_email.map(|email| email.to_string()),
    }
}

fn create_outage_error(source: anyhow::Error) -> ApiError {
    ApiError::Unavailable("Google sign-in", source)
}
