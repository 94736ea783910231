use smaran_server::jobs::Job;

use crate::support::{
    TestApp,
    records::{build_record, build_tombstone},
};

async fn run_cleanup_after(app: &TestApp, day_count: u32) {
    let sql = format!("UPDATE photos SET uploaded_at = now() - interval '{day_count} days'");
    app.database.execute_sql(&sql).await;
    app.run_job(Job::DeleteOrphanedPhotos).await;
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
async fn tombstone_deletes_a_concurrent_upload() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let tombstones = [build_tombstone(build_record("topic_photo", "photo"), 1)];

    app.database
        .overlap_writes(user.save_photo("photo"), user.save_records(&tombstones))
        .await;

    assert_eq!(user.get("/photos/photo").await.status, 404);
}

#[tokio::test]
async fn upload_after_its_tombstone_is_discarded() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let tombstone = build_tombstone(build_record("topic_photo", "photo"), 1);
    user.save_records(&[tombstone]).await;

    user.save_photo("photo").await;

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
