use serde_json::json;
use tokio::net::TcpListener;
use uuid::Uuid;

use crate::support::{
    TestApp,
    google::{NONCE, build_claims},
    keys::GOOGLE_KEY,
    records::{build_jpeg, build_notes},
};

#[tokio::test]
async fn removes_every_row_of_the_account() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(&build_notes("note", 1)).await;
    user.save_photo("photo").await;
    app.buy_premium(&user).await;

    user.delete_account().await;

    for table in [
        "accounts",
        "refresh_tokens",
        "sync_records",
        "photos",
        "purchases",
    ] {
        assert_eq!(app.database.count_rows(table).await, 0, "{table}");
    }
}

#[tokio::test]
async fn leaves_other_accounts_intact() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let other_user = app.sign_in("other_student").await;
    other_user.save_records(&build_notes("note", 2)).await;

    user.delete_account().await;

    assert_eq!(other_user.pull_records().await, build_notes("note", 2));
}

#[tokio::test]
async fn signing_in_again_gives_an_empty_account() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(&build_notes("note", 1)).await;

    user.delete_account().await;

    assert_eq!(app.sign_in("student").await.pull_records().await.len(), 0);
}

#[tokio::test]
async fn authenticated_route_names_the_deleted_account() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    user.delete_account().await;

    let response = user.get("/sync/pull?since=0").await;
    assert_eq!(
        (response.status, response.get_string("accountId")),
        (410, user.account_id)
    );
}

#[tokio::test]
async fn push_during_the_deletion_answers_410() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let records = build_notes("note", 1);
    let push = user.push_records(&records);

    let response = app
        .database
        .overlap_writes(user.delete_account(), push)
        .await;

    assert_eq!(response.get_error(), (410, "account_deleted"));
}

#[tokio::test]
async fn upload_during_the_deletion_answers_410() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let upload = user.upload_photo("photo", build_jpeg(b""));

    let response = app
        .database
        .overlap_writes(user.delete_account(), upload)
        .await;

    assert_eq!(response.get_error(), (410, "account_deleted"));
}

#[tokio::test]
async fn refresh_answers_410_before_it_checks_the_token() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    user.delete_account().await;

    let response = user.exchange_token("unknown-token").await;
    assert_eq!(response.get_error(), (410, "account_deleted"));
}

#[tokio::test]
async fn emptied_database_answers_401_instead_of_410() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    app.database.execute_sql("DELETE FROM accounts").await;

    assert_eq!(user.exchange_token(&user.refresh_token).await.status, 401);
}

#[tokio::test]
async fn sign_in_reports_which_local_accounts_were_deleted() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let other_user = app.sign_in("other_student").await;
    user.delete_account().await;
    let body = json!({
        "idToken": GOOGLE_KEY.sign_claims(&build_claims("other_student")),
        "nonce": NONCE,
        "localAccountIds": [user.account_id, other_user.account_id, Uuid::new_v4()],
    });

    let response = app.client.post("/auth/google", &body).await;

    assert_eq!(response.json["deletedAccountIds"], json!([user.account_id]));
}

#[tokio::test]
async fn mails_a_receipt() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    user.delete_account().await;

    let expected = "To: student@example.com\nSubject: Your Smaran account has been deleted";
    assert!(app.collect_mail().await[0].contains(expected));
}

#[tokio::test]
async fn does_not_wait_for_the_mail_server() {
    let unresponsive_listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let smtp_url = format!("smtp://{}", unresponsive_listener.local_addr().unwrap());
    let app = TestApp::start_with(&[("SMTP_URL", &smtp_url)]).await;

    app.sign_in("student").await.delete_account().await;

    assert_eq!(app.state.background_tasks.len(), 1);
}

#[tokio::test]
async fn succeeds_when_mail_is_off() {
    let app = TestApp::start_with(&[("SMTP_URL", ""), ("MAIL_SENDER", "")]).await;
    let user = app.sign_in("student").await;

    assert_eq!(user.delete_account().await.status, 204);
}
