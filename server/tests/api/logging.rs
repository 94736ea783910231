use serde_json::json;

use crate::support::{
    MockResponse, TestEnvironment, TestUser, play::PURCHASES_PATH, process::ServerProcess,
    records::build_note,
};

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
async fn log_names_a_deleted_account_for_a_later_restore() {
    let environment = TestEnvironment::create().await;
    let server = ServerProcess::start(&environment).await;
    let user = TestUser::sign_in(&server.client, "student").await;

    user.delete_account().await;
    server.send_sigterm().await;

    let account_id = user.account_id;
    let expected = format!(r#""message":"account deleted","account_id":"{account_id}""#);
    assert!(server.wait_for_exit().await.log.contains(&expected));
}
