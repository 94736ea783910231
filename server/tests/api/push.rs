use serde_json::json;

use crate::support::{
    TestApp,
    records::{build_note, build_notes, build_tombstone, load_sample_records},
};

#[tokio::test]
async fn every_record_type_reaches_a_second_device_unchanged() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    user.save_records(&load_sample_records()).await;

    let second_device = app.sign_in("student").await;
    assert_eq!(second_device.pull_records().await, load_sample_records());
}

#[tokio::test]
async fn newer_record_replaces_the_stored_one() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(&[build_note("note", 1, "old")]).await;

    user.save_records(&[build_note("note", 2, "new")]).await;

    assert_eq!(user.pull_records().await, [build_note("note", 2, "new")]);
}

#[tokio::test]
async fn older_record_is_ignored() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(&[build_note("note", 2, "new")]).await;

    user.save_records(&[build_note("note", 1, "old")]).await;

    assert_eq!(user.pull_records().await, [build_note("note", 2, "new")]);
}

#[tokio::test]
async fn record_with_an_equal_timestamp_is_ignored() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(&[build_note("note", 1, "first")]).await;

    user.save_records(&[build_note("note", 1, "second")]).await;

    assert_eq!(user.pull_records().await, [build_note("note", 1, "first")]);
}

#[tokio::test]
async fn newest_duplicate_in_a_batch_wins() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    user.save_records(&[1, 3, 2].map(|updated_at| build_note("note", updated_at, "text")))
        .await;

    assert_eq!(user.pull_records().await, [build_note("note", 3, "text")]);
}

#[tokio::test]
async fn tombstone_keeps_its_data() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(&[build_note("note", 1, "text")]).await;
    let tombstones = [build_tombstone(build_note("note", 1, "text"), 2)];

    user.save_records(&tombstones).await;

    assert_eq!(user.pull_records().await, tombstones);
}

#[tokio::test]
async fn same_key_in_another_account_is_a_separate_record() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let other_user = app.sign_in("other_student").await;
    user.save_records(&[build_note("note", 1, "student")]).await;

    other_user
        .save_records(&[build_note("note", 2, "other_student")])
        .await;

    assert_eq!(
        user.pull_records().await,
        [build_note("note", 1, "student")]
    );
}

#[tokio::test]
async fn records_from_a_wrong_clock_are_stored() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let year_2100 = 4_102_444_800_000;
    let records = [
        build_note("behind", 0, "text"),
        build_note("ahead", year_2100, "text"),
    ];

    user.save_records(&records).await;

    assert_eq!(user.pull_records().await, records);
}

#[tokio::test]
async fn invalid_record_does_not_block_its_batch() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    user.push_records(&[json!("not a record"), build_note("note", 1, "text")])
        .await;

    assert_eq!(user.pull_records().await, [build_note("note", 1, "text")]);
}

#[tokio::test]
async fn record_with_a_lone_surrogate_is_rejected_by_index() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let records = [
        build_note("valid", 1, "text"),
        build_note("invalid", 1, "SURROGATE"),
    ];
    let body = json!({ "records": records })
        .to_string()
        .replace("SURROGATE", r"\ud83d");

    let response = user.post_raw_json("/sync/push", &body).await;

    assert_eq!(response.json["rejectedRecords"][0]["index"], 1);
}

#[tokio::test]
async fn batch_over_2000_records_is_refused() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    let response = user.push_records(&build_notes("note", 2001)).await;

    assert_eq!(response.get_error(), (413, "payload_too_large"));
}

#[tokio::test]
async fn body_over_2_mebibytes_is_refused() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let text = "x".repeat(2 * 1024 * 1024);

    let response = user.push_records(&[build_note("note", 1, &text)]).await;

    assert_eq!(response.get_error(), (413, "payload_too_large"));
}

#[tokio::test]
async fn new_record_over_the_quota_is_refused() {
    let app = TestApp::start_with(&[("MAX_RECORDS_PER_ACCOUNT", "3")]).await;
    let user = app.sign_in("student").await;
    user.save_records(&build_notes("note", 3)).await;

    let response = user.push_records(&[build_note("extra", 1, "text")]).await;

    assert_eq!(response.get_error(), (413, "record_quota_exceeded"));
}

#[tokio::test]
async fn stored_record_can_change_at_the_quota() {
    let app = TestApp::start_with(&[("MAX_RECORDS_PER_ACCOUNT", "3")]).await;
    let user = app.sign_in("student").await;
    user.save_records(&build_notes("note", 3)).await;

    let response = user.push_records(&[build_note("note-0", 2, "new")]).await;

    assert_eq!(response.status, 200);
}
