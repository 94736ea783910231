use crate::support::{
    TestApp,
    records::{build_jpeg, build_note},
};

#[tokio::test]
async fn note_text_is_unreadable_in_the_tables() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    user.save_records(&[build_note("note", 1, "mitochondria")])
        .await;

    assert!(!app.database.contains_text("mitochondria").await);
}

#[tokio::test]
async fn photo_content_is_unreadable_in_the_tables() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    let response = user
        .upload_photo("photo", build_jpeg(b"mitochondria"))
        .await;

    assert_eq!(response.status, 204);
    assert!(!app.database.contains_text("mitochondria").await);
}

#[tokio::test]
async fn refresh_token_is_unreadable_in_the_tables() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    assert!(!app.database.contains_text(&user.refresh_token).await);
}

#[tokio::test]
async fn table_search_finds_an_unencrypted_payload() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(&[build_note("note", 1, "text")]).await;

    let sql = "UPDATE sync_records SET payload = 'the mitochondria'";
    app.database.execute_sql(sql).await;

    assert!(app.database.contains_text("mitochondria").await);
}

#[tokio::test]
async fn payload_moved_to_another_account_does_not_decrypt() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let other_user = app.sign_in("other_student").await;
    user.save_records(&[build_note("student", 1, "text")]).await;
    other_user
        .save_records(&[build_note("other_student", 1, "text")])
        .await;

    let sql = format!("UPDATE sync_records SET account_id = '{}'", user.account_id);
    app.database.execute_sql(&sql).await;

    let response = user.get("/sync/pull?since=0").await;
    assert_eq!(response.get_error(), (500, "internal_error"));
}
