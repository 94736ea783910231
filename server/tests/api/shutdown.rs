use reqwest::Method;
use sea_orm::DatabaseTransaction;
use serde_json::{Value, json};
use tokio::{net::TcpStream, task::JoinHandle};

use crate::support::{
    TestEnvironment, TestUser,
    process::ServerProcess,
    records::build_notes,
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
    let lock = database.lock_accounts().await;
    let request = user.build_request(Method::POST, "/sync/push");
    let response = tokio::spawn(request.json(&json!({ "records": records })).send());
    database.wait_for_blocked_connections(1).await;
    BlockedPush { lock, response }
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
