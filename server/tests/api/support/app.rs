use std::{fs, ops::Deref, path::PathBuf, rc::Rc};

use clap::{CommandFactory, FromArgMatches, Parser};
use serde_json::json;
use smaran_server::{
    config::Config,
    jobs::{self, Job},
    router::build_router,
    server,
    services::{Services, ServicesConfig},
    state::AppState,
};
use tokio::sync::{Semaphore, SemaphorePermit};
use uuid::Uuid;

use super::{
    ApiClient, MockResponse, TestUser,
    database::TestDatabase,
    google,
    keys::GOOGLE_KEY,
    mock_services::MockServices,
    play,
    settings::{Overrides, build_settings},
    smtp::SmtpSink,
    wait_until,
};

/// Keeps a machine with many cores below PostgreSQL's default of 100 connections.
static CONCURRENCY_LIMIT: Semaphore = Semaphore::const_new(6);

/// Everything outside the server, private to one test.
pub struct TestEnvironment {
    pub database: TestDatabase,
    pub services: MockServices,
    pub smtp: SmtpSink,
    pub key_directory: PathBuf,
    _permit: SemaphorePermit<'static>,
}

impl TestEnvironment {
    pub async fn create() -> Self {
        let permit = CONCURRENCY_LIMIT.acquire().await.unwrap();
        let key_directory =
            PathBuf::from(env!("CARGO_TARGET_TMPDIR")).join(Uuid::new_v4().to_string());
        fs::create_dir_all(&key_directory).unwrap();
        let services = MockServices::start().await;
        let play_token = json!({ "access_token": "play-access-token", "expires_in": 3600 });
        services.set_response(play::TOKEN_PATH, MockResponse::Ok(play_token));
        services.set_response(google::KEYS_PATH, google::build_key_set(&GOOGLE_KEY, 3600));
        Self {
            database: TestDatabase::create().await,
            services,
            smtp: SmtpSink::start().await,
            key_directory,
            _permit: permit,
        }
    }
}

impl Drop for TestEnvironment {
    fn drop(&mut self) {
        fs::remove_dir_all(&self.key_directory).unwrap();
    }
}

/// A server instance inside the test process.
pub struct TestApp {
    environment: Rc<TestEnvironment>,
    pub state: AppState,
    pub client: ApiClient,
}

#[derive(Parser)]
struct Arguments {
    #[command(flatten)]
    config: Config,
    #[command(flatten)]
    services_config: ServicesConfig,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    pub async fn start_with(overrides: Overrides<'_>) -> Self {
        Self::start_in(Rc::new(TestEnvironment::create().await), overrides).await
    }

    pub async fn start_second_instance(&self) -> Self {
        Self::start_in(self.environment.clone(), &[]).await
    }

    async fn start_in(environment: Rc<TestEnvironment>, overrides: Overrides<'_>) -> Self {
        let Arguments {
            config,
            services_config,
        } = parse_settings(&environment, overrides);
        let services = Services::from_config(services_config, &config.public_url).unwrap();
        let state = AppState::initialize(config, services).await.unwrap();
        let router = build_router(&state).unwrap();
        let listener = server::bind_listener(&state.config).await.unwrap();
        let client = ApiClient::new(listener.local_addr().unwrap());
        tokio::spawn(server::serve(
            listener,
            router,
            state.clone(),
            std::future::pending(),
        ));
        Self {
            environment,
            state,
            client,
        }
    }

    pub async fn sign_in(&self, name: &str) -> TestUser {
        TestUser::sign_in(&self.client, name).await
    }

    pub async fn run_job(&self, job: Job) {
        jobs::run_job(&self.state, job).await.unwrap();
    }

    /// Waits for pending deliveries, then returns every message sent so far.
    pub async fn collect_mail(&self) -> Vec<String> {
        wait_until(async || self.state.background_tasks.is_empty()).await;
        self.smtp.get_messages()
    }
}

impl Deref for TestApp {
    type Target = TestEnvironment;

    fn deref(&self) -> &TestEnvironment {
        &self.environment
    }
}

/// Passes the settings as flags and ignores the process environment, which all tests share.
fn parse_settings(environment: &TestEnvironment, overrides: Overrides) -> Arguments {
    let flags = build_settings(environment, overrides)
        .into_iter()
        .map(|(name, value)| format!("--{}={value}", name.to_lowercase().replace('_', "-")));
    let command = Arguments::command()
        .no_binary_name(true)
        .mut_args(|argument| argument.env(None));
    Arguments::from_arg_matches(&command.try_get_matches_from(flags).unwrap()).unwrap()
}
