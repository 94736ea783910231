use migration::{Migrator, MigratorTrait};

use crate::support::{
    TestApp, TestEnvironment,
    process::{ServerProcess, build_command},
    records::build_notes,
    wait_for,
};

/// Asserts that the server exits on `value`, and that its error message names the variable.
async fn assert_startup_fails(environment: &TestEnvironment, name: &str, value: &str) {
    let mut command = build_command(environment, &[(name, value)]);
    let output = wait_for(command.arg("serve").output()).await.unwrap();
    let stderr = String::from_utf8(output.stderr).unwrap();
    let message = stderr.split("Usage:").next().unwrap();
    assert!(
        !output.status.success() && message.contains(name),
        "{name}: {stderr}"
    );
}

#[tokio::test]
async fn missing_required_setting_stops_the_server() {
    let environment = TestEnvironment::create().await;
    let names = [
        "DATABASE_URL",
        "PUBLIC_URL",
        "ACCESS_TOKEN_SECRET",
        "ENCRYPTION_KEY",
        "GOOGLE_CLIENT_ID",
        "GOOGLE_CLIENT_SECRET",
    ];

    for name in names {
        assert_startup_fails(&environment, name, "").await;
    }
}

#[tokio::test]
async fn partly_configured_service_stops_the_server() {
    let environment = TestEnvironment::create().await;
    let names = [
        "MAIL_SENDER",
        "PLAY_PACKAGE_NAME",
        "APP_STORE_KEY_ID",
        "PREMIUM_PRODUCT_IDS",
    ];

    for name in names {
        assert_startup_fails(&environment, name, "").await;
    }
}

#[tokio::test]
async fn short_secret_stops_the_server() {
    let environment = TestEnvironment::create().await;

    for name in ["ACCESS_TOKEN_SECRET", "ENCRYPTION_KEY"] {
        assert_startup_fails(&environment, name, "c2hvcnQ=").await;
    }
}

#[tokio::test]
async fn public_url_that_is_not_an_origin_stops_the_server() {
    let environment = TestEnvironment::create().await;

    for url in ["smaran.example:443", "https://smaran.example/api"] {
        assert_startup_fails(&environment, "PUBLIC_URL", url).await;
    }
}

#[tokio::test]
async fn changed_encryption_key_stops_the_server() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(&build_notes("note", 1)).await;
    let other_key = "AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA=";

    assert_startup_fails(&app, "ENCRYPTION_KEY", other_key).await;
}

#[tokio::test]
async fn two_instances_start_at_once_on_an_empty_database() {
    let environment = TestEnvironment::create().await;

    let (first, second) = tokio::join!(
        ServerProcess::start(&environment),
        ServerProcess::start(&environment)
    );

    for server in [first, second] {
        assert_eq!(server.client.get("/ready").await.status, 200);
    }
}

#[tokio::test]
async fn migrations_can_be_reverted_and_applied_again() {
    let app = TestApp::start().await;
    app.sign_in("student").await;

    Migrator::refresh(&app.database.connection).await.unwrap();

    assert_eq!(app.database.count_rows("accounts").await, 0);
}
