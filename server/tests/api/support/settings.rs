use std::{collections::BTreeMap, fs, path::Path};

use serde_json::json;

use super::{
    TestEnvironment, google,
    keys::{APP_STORE_KEY, GOOGLE_KEY},
    play,
};

pub const ACCESS_TOKEN_SECRET: &str = "test-only-access-token-secret-0123456789";
pub const PRODUCT_ID: &str = "premium_yearly";

/// Values of environment variables. An empty value unsets the variable.
pub type Overrides<'a> = &'a [(&'a str, &'a str)];

/// Returns settings that point every external system at the environment's mocks.
pub fn build_settings(
    environment: &TestEnvironment,
    overrides: Overrides,
) -> BTreeMap<String, String> {
    let mock_url = environment.services.url.as_str();
    let key_directory = &environment.key_directory;
    let service_account = json!({
        "client_email": "server@example.com",
        "private_key": GOOGLE_KEY.pem,
        "token_uri": format!("{mock_url}{}", play::TOKEN_PATH),
    });
    let play_key_file = write_file(key_directory, "play.json", &service_account.to_string());
    let app_store_key_file = write_file(key_directory, "app-store.p8", &APP_STORE_KEY.pem);
    let defaults = [
        ("DATABASE_URL", environment.database.url.as_str()),
        ("DATABASE_POOL_SIZE", "4"),
        ("LISTEN_ADDRESS", "127.0.0.1:0"),
        ("PUBLIC_URL", "https://smaran.example"),
        ("ACCESS_TOKEN_SECRET", ACCESS_TOKEN_SECRET),
        (
            "ENCRYPTION_KEY",
            "dGVzdC1vbmx5LWVuY3J5cHRpb24ta2V5LTAxMjM0NTY=",
        ),
        ("GOOGLE_CLIENT_ID", google::CLIENT_ID),
        ("GOOGLE_CLIENT_SECRET", "test-client-secret"),
        (
            "GOOGLE_KEYS_URL",
            &format!("{mock_url}{}", google::KEYS_PATH),
        ),
        (
            "GOOGLE_TOKEN_URL",
            &format!("{mock_url}{}", google::TOKEN_PATH),
        ),
        ("PREMIUM_PRODUCT_IDS", PRODUCT_ID),
        ("PLAY_PACKAGE_NAME", "app.smaran"),
        ("PLAY_SERVICE_ACCOUNT_FILE", &play_key_file),
        ("PLAY_API_URL", mock_url),
        ("APP_STORE_BUNDLE_ID", "app.smaran"),
        ("APP_STORE_ISSUER_ID", "test-issuer"),
        ("APP_STORE_KEY_ID", APP_STORE_KEY.id),
        ("APP_STORE_KEY_FILE", &app_store_key_file),
        ("APP_STORE_API_URL", &format!("{mock_url}/production")),
        ("APP_STORE_SANDBOX_URL", &format!("{mock_url}/sandbox")),
        ("SMTP_URL", &environment.smtp.url),
        ("MAIL_SENDER", "Smaran <no-reply@smaran.example>"),
        ("AI_BASE_URL", mock_url),
    ];
    let mut settings: BTreeMap<_, _> = defaults
        .iter()
        .chain(overrides)
        .map(|(name, value)| (name.to_string(), value.to_string()))
        .collect();
    settings.retain(|_, value| !value.is_empty());
    settings
}

fn write_file(directory: &Path, name: &str, content: &str) -> String {
    let path = directory.join(name);
    fs::write(&path, content).unwrap();
    path.display().to_string()
}
