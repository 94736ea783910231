use serde_json::json;
use smaran_server::jobs::Job;

use crate::support::{TestApp, TestResponse, TestUser};

async fn rotate_token(user: &TestUser, refresh_token: &str) -> String {
    user.exchange_token(refresh_token)
        .await
        .get_string("refreshToken")
}

async fn sign_out(user: &TestUser) -> TestResponse {
    let body = json!({ "accountId": user.account_id, "refreshToken": user.refresh_token });
    user.client.post("/auth/sign-out", &body).await
}

async fn expire_tokens(app: &TestApp) {
    let sql = "UPDATE refresh_tokens SET expires_at = now() - interval '1 minute'";
    app.database.execute_sql(sql).await;
}

#[tokio::test]
async fn refresh_issues_a_working_access_token() {
    let app = TestApp::start().await;
    let mut user = app.sign_in("student").await;

    let response = user.exchange_token(&user.refresh_token).await;
    user.access_token = response.get_string("accessToken");

    assert_eq!(user.get("/sync/pull?since=0").await.status, 200);
}

#[tokio::test]
async fn token_stays_valid_when_the_response_is_lost() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    rotate_token(&user, &user.refresh_token).await;

    assert_eq!(user.exchange_token(&user.refresh_token).await.status, 200);
}

#[tokio::test]
async fn earlier_successor_stays_valid_after_a_retry() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let first_successor = rotate_token(&user, &user.refresh_token).await;

    rotate_token(&user, &user.refresh_token).await;

    assert_eq!(user.exchange_token(&first_successor).await.status, 200);
}

#[tokio::test]
async fn using_a_successor_revokes_its_parent() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let successor = rotate_token(&user, &user.refresh_token).await;

    rotate_token(&user, &successor).await;

    assert_eq!(user.exchange_token(&user.refresh_token).await.status, 401);
}

#[tokio::test]
async fn using_a_successor_revokes_its_siblings() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let first_successor = rotate_token(&user, &user.refresh_token).await;
    let second_successor = rotate_token(&user, &user.refresh_token).await;

    rotate_token(&user, &second_successor).await;

    assert_eq!(user.exchange_token(&first_successor).await.status, 401);
}

#[tokio::test]
async fn rotation_leaves_other_devices_signed_in() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let other_device = app.sign_in("student").await;

    rotate_token(&other_device, &other_device.refresh_token).await;

    assert_eq!(user.exchange_token(&user.refresh_token).await.status, 200);
}

#[tokio::test]
async fn refresh_refuses_the_token_of_another_account() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let other_user = app.sign_in("other_student").await;

    let response = user.exchange_token(&other_user.refresh_token).await;

    assert_eq!(response.status, 401);
}

#[tokio::test]
async fn refresh_refuses_an_expired_token() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    expire_tokens(&app).await;

    assert_eq!(user.exchange_token(&user.refresh_token).await.status, 401);
}

#[tokio::test]
async fn sign_out_revokes_the_successors_of_the_token() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let successor = rotate_token(&user, &user.refresh_token).await;

    sign_out(&user).await;

    assert_eq!(user.exchange_token(&successor).await.status, 401);
}

#[tokio::test]
async fn sign_out_leaves_other_devices_signed_in() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    sign_out(&app.sign_in("student").await).await;

    assert_eq!(user.exchange_token(&user.refresh_token).await.status, 200);
}

#[tokio::test]
async fn sign_out_is_idempotent() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    sign_out(&user).await;

    assert_eq!(sign_out(&user).await.status, 204);
}

#[tokio::test]
async fn job_deletes_only_expired_tokens() {
    let app = TestApp::start().await;
    app.sign_in("student").await;
    app.sign_in("student").await;
    expire_tokens(&app).await;
    app.sign_in("other_student").await;

    app.run_job(Job::DeleteExpiredTokens).await;

    assert_eq!(app.database.count_rows("refresh_tokens").await, 1);
}

#[tokio::test]
async fn refresh_answers_503_without_the_database() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    app.state.database.close_by_ref().await.unwrap();

    assert_eq!(user.exchange_token(&user.refresh_token).await.status, 503);
}
