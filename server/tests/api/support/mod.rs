mod app;
mod client;
mod database;
pub mod google;
pub mod keys;
mod locks;
mod mock_services;
pub mod play;
pub mod process;
pub mod records;
pub mod settings;
mod smtp;
pub mod socket;
mod user;

use std::time::Duration;

pub use self::{
    app::{TestApp, TestEnvironment},
    client::{ApiClient, TestResponse, send_request},
    mock_services::MockResponse,
    user::TestUser,
};

/// Bounds a wait that a passing test ends at once.
const FAILURE_TIMEOUT: Duration = Duration::from_secs(60);

pub async fn wait_for<T>(future: impl Future<Output = T>) -> T {
    tokio::time::timeout(FAILURE_TIMEOUT, future).await.unwrap()
}

pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    wait_for(async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(10)).await;
        }
    })
    .await;
}
