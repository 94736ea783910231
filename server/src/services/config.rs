use clap::Args;
use url::Url;

use super::{
    Services,
    app_store::{AppStoreClient, AppStoreConfig},
    google_identity::{GoogleConfig, GoogleIdentityProvider},
    google_play::{GooglePlayClient, GooglePlayConfig},
    smtp::{SmtpConfig, SmtpMailer},
};

/// Settings of the production clients.
#[derive(Args)]
pub struct ServicesConfig {
    #[command(flatten)]
    google: GoogleConfig,

    /// Comma-separated store product ids that grant premium
    #[arg(long, env, value_delimiter = ',')]
    premium_product_ids: Vec<String>,

    #[command(flatten)]
    google_play: Option<GooglePlayConfig>,

    #[command(flatten)]
    app_store: Option<AppStoreConfig>,

    #[command(flatten)]
    smtp: Option<SmtpConfig>,
}

impl Services {
    pub fn from_config(config: ServicesConfig, public_url: &Url) -> anyhow::Result<Self> {
        let product_ids: Vec<_> = config
            .premium_product_ids
            .iter()
            .map(|id| id.trim().to_owned())
            .collect();
        let mut services = Self {
            identity_provider: Box::new(GoogleIdentityProvider::new(config.google, public_url)?),
            google_play: None,
            app_store: None,
            mailer: None,
        };
        if let Some(config) = config.google_play {
            services.google_play = Some(Box::new(GooglePlayClient::new(config, &product_ids)?));
        }
        if let Some(config) = config.app_store {
            services.app_store = Some(Box::new(AppStoreClient::new(config, &product_ids)?));
        }
        if let Some(config) = config.smtp {
            services.mailer = Some(Box::new(SmtpMailer::new(config)?));
        }
        Ok(services)
    }
}
