use std::{net::IpAddr, ops::Deref, sync::Arc};

use sea_orm::DatabaseConnection;
use tokio_util::{sync::CancellationToken, task::TaskTracker};
use uuid::Uuid;

use crate::{
    auth::access_tokens::AccessTokens,
    config::Config,
    database,
    encryption::{PayloadCipher, verify_encryption_key},
    error::ApiResult,
    rate_limit::RateLimiter,
    rephrase::RephraseClient,
    services::Services,
    sync::subscriptions::Subscriptions,
};

/// A shared handle to the resources of one server instance.
#[derive(Clone)]
pub struct AppState(Arc<Resources>);

pub struct Resources {
    pub config: Config,
    pub database: DatabaseConnection,
    pub(crate) services: Services,
    pub(crate) access_tokens: AccessTokens,
    pub(crate) cipher: PayloadCipher,
    pub(crate) rephrase_client: Option<RephraseClient>,
    pub(crate) subscriptions: Subscriptions,
    pub(crate) account_rate_limiter: RateLimiter<Uuid>,
    pub(crate) address_rate_limiter: RateLimiter<IpAddr>,
    /// Sockets and mail deliveries, which shutdown waits for.
    pub background_tasks: TaskTracker,
    pub(crate) shutdown: CancellationToken,
}

impl AppState {
    /// Validates the secrets, connects to PostgreSQL and applies pending migrations.
    pub async fn initialize(config: Config, services: Services) -> anyhow::Result<Self> {
        let access_tokens = AccessTokens::new(&config)?;
        let cipher = PayloadCipher::new(&config.encryption_key)?;
        let database = database::connect_and_migrate(&config).await?;
        verify_encryption_key(&database, &cipher).await?;
        Ok(Self(Arc::new(Resources {
            database,
            services,
            access_tokens,
            cipher,
            rephrase_client: RephraseClient::from_config(&config)?,
            subscriptions: Subscriptions::default(),
            account_rate_limiter: RateLimiter::new(config.account_requests_per_minute),
            address_rate_limiter: RateLimiter::new(config.address_requests_per_minute),
            background_tasks: TaskTracker::new(),
            shutdown: CancellationToken::new(),
            config,
        })))
    }

    /// Runs `task` without delaying the current request, and logs its failure.
    pub(crate) fn spawn_task(&self, task: impl Future<Output = ApiResult<()>> + Send + 'static) {
        self.background_tasks
            .spawn(async move { task.await.inspect_err(|error| error.log_source()) });
    }
}

impl Deref for AppState {
    type Target = Resources;

    fn deref(&self) -> &Resources {
        &self.0
    }
}
