use reqwest::{Method, multipart::Form};
use smaran_server::jobs::Job;

use crate::support::{
    TestApp, TestUser,
    records::{build_jpeg, build_record, build_tombstone},
    send_request,
};

const MEBIBYTE: usize = 1024 * 1024;

fn build_jpeg_of_size(byte_count: usize) -> Vec<u8> {
    let mut jpeg = build_jpeg(b"");
    jpeg.resize(byte_count, 0);
    jpeg
}

async fn fill_free_quota(user: &TestUser) {
    for index in 0..50 {
        user.save_photo(&format!("photo-{index}")).await;
    }
}

async fn run_cleanup_after(app: &TestApp, day_count: u32) {
    let sql = format!("UPDATE photos SET uploaded_at = now() - interval '{day_count} days'");
    app.database.execute_sql(&sql).await;
    app.run_job(Job::DeleteOrphanedPhotos).await;
}

#[tokio::test]
async fn photo_reaches_a_second_device() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    user.upload_photo("photo", build_jpeg(b"diagram")).await;

    let response = app.sign_in("student").await.get("/photos/photo").await;
    assert_eq!(response.body, build_jpeg(b"diagram"));
}

#[tokio::test]
async fn another_account_cannot_fetch_a_photo() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    user.save_photo("photo").await;

    let response = app
        .sign_in("other_student")
        .await
        .get("/photos/photo")
        .await;
    assert_eq!(response.get_error(), (404, "not_found"));
}

#[tokio::test]
async fn photo_of_1_mebibyte_is_accepted() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    let response = user
        .upload_photo("photo", build_jpeg_of_size(MEBIBYTE))
        .await;

    assert_eq!(response.status, 204);
}

#[tokio::test]
async fn photo_over_1_mebibyte_is_refused() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    let response = user
        .upload_photo("photo", build_jpeg_of_size(MEBIBYTE + 1))
        .await;

    assert_eq!(response.get_error(), (413, "payload_too_large"));
}

#[tokio::test]
async fn content_other_than_jpeg_is_refused() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let contents: [&[u8]; 4] = [
        b"",
        b"<script>alert(1)</script>",
        b"\x89PNG\r\n\x1a\n\0\0\0\rIHDR",
        b"\xff\xd8\xff only a signature",
    ];

    for content in contents {
        let response = user.upload_photo("photo", content.to_vec()).await;

        assert_eq!(response.get_error(), (415, "unsupported_media_type"));
    }
}

#[tokio::test]
async fn upload_without_a_photo_field_is_refused() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    let request = user.build_request(Method::PUT, "/photos/photo");
    let response = send_request(request.multipart(Form::new().text("other", "text"))).await;

    assert_eq!(response.get_error(), (400, "invalid_request"));
}

#[tokio::test]
async fn free_account_cannot_exceed_50_photos() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    fill_free_quota(&user).await;

    let response = user.upload_photo("extra", build_jpeg(b"")).await;

    assert_eq!(response.get_error(), (409, "photo_quota_exceeded"));
}

#[tokio::test]
async fn repeated_upload_succeeds_at_the_quota() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    fill_free_quota(&user).await;

    let response = user.upload_photo("photo-49", build_jpeg(b"")).await;

    assert_eq!(response.status, 204);
}

#[tokio::test]
async fn premium_account_can_exceed_50_photos() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    fill_free_quota(&user).await;
    app.buy_premium(&user).await;

    let response = user.upload_photo("extra", build_jpeg(b"")).await;

    assert_eq!(response.status, 204);
}

#[tokio::test]
async fn tombstone_deletes_the_photo() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_photo("photo").await;
    let tombstone = build_tombstone(build_record("topic_photo", "photo"), 1);

    user.save_records(&[tombstone]).await;

    assert_eq!(user.get("/photos/photo").await.status, 404);
}

#[tokio::test]
async fn stale_tombstone_keeps_the_photo() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_photo("photo").await;
    let record = build_record("topic_photo", "photo");
    let stale_tombstone = build_tombstone(record.clone(), 1);
    user.save_records(&[record]).await;

    user.save_records(&[stale_tombstone]).await;

    assert_eq!(user.get("/photos/photo").await.status, 200);
}

#[tokio::test]
async fn tombstone_of_another_account_keeps_the_photo() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_photo("photo").await;
    let tombstone = build_tombstone(build_record("topic_photo", "photo"), 1);

    app.sign_in("other_student")
        .await
        .save_records(&[tombstone])
        .await;

    assert_eq!(user.get("/photos/photo").await.status, 200);
}

#[tokio::test]
async fn job_deletes_an_old_upload_without_a_record() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_photo("photo").await;
    user.save_records(&[build_record("topic_photo", "other")])
        .await;

    run_cleanup_after(&app, 31).await;

    assert_eq!(user.get("/photos/photo").await.status, 404);
}

#[tokio::test]
async fn job_keeps_a_recent_upload_without_a_record() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_photo("photo").await;

    run_cleanup_after(&app, 29).await;

    assert_eq!(user.get("/photos/photo").await.status, 200);
}

#[tokio::test]
async fn job_keeps_an_old_upload_with_a_record() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_photo("photo").await;
    user.save_records(&[build_record("topic_photo", "photo")])
        .await;

    run_cleanup_after(&app, 400).await;

    assert_eq!(user.get("/photos/photo").await.status, 200);
}
