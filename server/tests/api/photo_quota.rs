use crate::support::{TestApp, records::build_jpeg};

/// Gives every account the photos `photo-1` to `photo-{photo_count}`.
async fn insert_photos(app: &TestApp, photo_count: u32) {
    let sql = format!(
        "INSERT INTO photos (account_id, id, payload, uploaded_at)
         SELECT id, 'photo-' || generate_series(1, {photo_count}), '', now() FROM accounts"
    );
    app.database.execute_sql(&sql).await;
}

#[tokio::test]
async fn free_account_cannot_exceed_50_photos() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    insert_photos(&app, 50).await;

    let response = user.upload_photo("extra", build_jpeg(b"")).await;

    assert_eq!(response.get_error(), (409, "photo_quota_exceeded"));
}

#[tokio::test]
async fn repeated_upload_succeeds_at_the_quota() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    insert_photos(&app, 50).await;

    let response = user.upload_photo("photo-49", build_jpeg(b"")).await;

    assert_eq!(response.status, 204);
}

#[tokio::test]
async fn premium_account_can_exceed_50_photos() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    insert_photos(&app, 50).await;
    app.buy_premium(&user).await;

    let response = user.upload_photo("extra", build_jpeg(b"")).await;

    assert_eq!(response.status, 204);
}

#[tokio::test]
async fn premium_account_cannot_exceed_5000_photos() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    insert_photos(&app, 5000).await;
    app.buy_premium(&user).await;

    let response = user.upload_photo("extra", build_jpeg(b"")).await;

    assert_eq!(response.get_error(), (409, "photo_quota_exceeded"));
}

#[tokio::test]
async fn concurrent_uploads_cannot_exceed_the_quota() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    insert_photos(&app, 49).await;
    let first_upload = user.upload_photo("first", build_jpeg(b""));
    let second_upload = user.upload_photo("second", build_jpeg(b""));

    app.database
        .overlap_writes(first_upload, second_upload)
        .await;

    assert_eq!(app.database.count_rows("photos").await, 50);
}
