use reqwest::Method;
use sea_orm::{ConnectionTrait, DatabaseTransaction, TransactionTrait};
use serde_json::{Value, json};
use tokio::{net::TcpStream, task::JoinHandle};

use crate::support::{
    MockResponse, TestApp, TestEnvironment, TestUser,
    play::PURCHASES_PATH,
    process::{ServerProcess, build_command},
    records::{build_note, build_notes},
    socket::{SocketEvent, TestSocket},
    wait_until,
};

/// A push that waits inside PostgreSQL until `lock` ends.
struct BlockedPush {
    lock: DatabaseTransaction,
    response: JoinHandle<reqwest::Result<reqwest::Response>>,
}

async fn start_blocked_push(
    environment: &TestEnvironment,
    user: &TestUser,
    records: &[Value],
) -> BlockedPush {
    let database = &environment.database;
    let lock = database.connection.begin().await.unwrap();
    lock.execute_unprepared("SELECT FROM accounts FOR UPDATE")
        .await
        .unwrap();
    let request = user.build_request(Method::POST, "/sync/push");
    let response = tokio::spawn(request.json(&json!({ "records": records })).send());
    wait_until(async || database.count_blocked_connections().await == 1).await;
    BlockedPush { lock, response }
}

async fn finish_restore(app: &TestApp, deleted_account_ids: &[&str]) {
    let mut command = build_command(app, &[]);
    command.arg("finish-restore").args(deleted_account_ids);
    assert!(command.output().await.unwrap().status.success());
}

#[tokio::test]
async fn kill_during_a_push_loses_nothing_acknowledged() {
    let environment = TestEnvironment::create().await;
    let mut server = ServerProcess::start(&environment).await;
    let mut user = TestUser::sign_in(&server.client, "student").await;
    let acknowledged = build_notes("acknowledged", 100);
    let interrupted = build_notes("interrupted", 100);
    user.save_records(&acknowledged).await;
    let push = start_blocked_push(&environment, &user, &interrupted).await;

    server.send_sigkill().await;
    push.lock.rollback().await.unwrap();
    let restarted_server = ServerProcess::start(&environment).await;
    user.client = restarted_server.client.clone();
    user.save_records(&interrupted).await;

    assert_eq!(
        user.pull_records().await,
        [acknowledged, interrupted].concat()
    );
}

#[tokio::test]
async fn shutdown_lets_a_running_push_finish() {
    let environment = TestEnvironment::create().await;
    let server = ServerProcess::start(&environment).await;
    let user = TestUser::sign_in(&server.client, "student").await;
    let push = start_blocked_push(&environment, &user, &build_notes("note", 1)).await;

    server.send_sigterm().await;
    wait_until(async || TcpStream::connect(server.client.address).await.is_err()).await;
    push.lock.rollback().await.unwrap();

    assert_eq!(push.response.await.unwrap().unwrap().status(), 200);
}

#[tokio::test]
async fn shutdown_closes_sockets_as_going_away() {
    let environment = TestEnvironment::create().await;
    let server = ServerProcess::start(&environment).await;
    let user = TestUser::sign_in(&server.client, "student").await;
    let mut socket = TestSocket::subscribe(&user).await;

    server.send_sigterm().await;

    assert_eq!(socket.receive_event().await, SocketEvent::Closed(1001));
}

#[tokio::test]
async fn shutdown_exits_successfully() {
    let environment = TestEnvironment::create().await;
    let server = ServerProcess::start(&environment).await;

    server.send_sigterm().await;

    assert!(server.wait_for_exit().await.status.success());
}

#[tokio::test]
async fn log_holds_no_token_or_content() {
    let environment = TestEnvironment::create().await;
    let server = ServerProcess::start(&environment).await;
    let user = TestUser::sign_in(&server.client, "private-name").await;
    let purchase_path = format!("{PURCHASES_PATH}/subscriptionsv2/tokens/private-purchase");
    environment
        .services
        .set_response(&purchase_path, MockResponse::Error(500, json!({})));

    user.save_records(&[build_note("note", 1, "private-note")])
        .await;
    user.post("/sync/push", &json!({ "records": "private-value" }))
        .await;
    user.get("/auth/google/callback?code=private-code").await;
    user.verify_purchase("google_play", "private-purchase")
        .await;
    user.exchange_token(&user.refresh_token).await;
    user.delete_account().await;
    server.send_sigterm().await;

    let log = server.wait_for_exit().await.log;
    assert!(log.contains("/premium/verify"));
    for secret in ["private-", &user.access_token, &user.refresh_token] {
        assert!(!log.contains(secret), "{secret} is in {log}");
    }
}

#[tokio::test]
async fn readiness_fails_without_the_database() {
    let app = TestApp::start().await;

    app.state.database.close_by_ref().await.unwrap();

    assert_eq!(app.client.get("/ready").await.status, 503);
}

#[tokio::test]
async fn liveness_succeeds_without_the_database() {
    let app = TestApp::start().await;

    app.state.database.close_by_ref().await.unwrap();

    assert_eq!(app.client.get("/health").await.status, 200);
}

#[tokio::test]
async fn refresh_answers_503_without_the_database() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    app.state.database.close_by_ref().await.unwrap();

    assert_eq!(user.exchange_token(&user.refresh_token).await.status, 503);
}

#[tokio::test]
async fn finishing_a_restore_replaces_the_sync_epoch() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let previous_page = user.pull_page(0).await;

    finish_restore(&app, &[]).await;

    assert_ne!(
        user.pull_page(0).await["syncEpoch"],
        previous_page["syncEpoch"]
    );
}

#[tokio::test]
async fn finishing_a_restore_repeats_deletions() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    finish_restore(&app, &[&user.account_id]).await;

    assert_eq!(user.get("/sync/pull?since=0").await.status, 410);
}
