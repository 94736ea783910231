use serde_json::Value;
use smaran_server::jobs::{Job, start_scheduler};

use crate::support::{
    TestApp,
    records::{build_notes, build_past_record, build_tombstone},
    wait_until,
};

async fn trim_free_account(records: &[Value]) -> Vec<Value> {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(records).await;
    app.run_job(Job::TrimHistory).await;
    user.pull_records().await
}

async fn count_old_sessions_after_trim(days_until_premium_expiry: i32) -> usize {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(&[build_past_record("study_session", 100)])
        .await;
    let expiry = format!("now() + interval '{days_until_premium_expiry} days'");
    let sql = format!("UPDATE accounts SET premium_expires_at = {expiry}");
    app.database.execute_sql(&sql).await;
    app.run_job(Job::TrimHistory).await;
    user.pull_records().await.len()
}

#[tokio::test]
async fn deletes_sessions_and_logs_older_than_30_days_without_tombstones() {
    let records = ["study_session", "revision_log"].map(|name| build_past_record(name, 31));

    assert_eq!(trim_free_account(&records).await.len(), 0);
}

#[tokio::test]
async fn keeps_sessions_and_logs_of_the_last_30_days() {
    let records = ["study_session", "revision_log"].map(|name| build_past_record(name, 30));

    assert_eq!(trim_free_account(&records).await, records);
}

#[tokio::test]
async fn keeps_the_records_that_xp_and_streak_are_computed_from() {
    let records = ["study_minutes", "topic_event"].map(|name| build_past_record(name, 400));

    assert_eq!(trim_free_account(&records).await, records);
}

#[tokio::test]
async fn keeps_tombstones() {
    let records = [build_tombstone(build_past_record("study_session", 400), 1)];

    assert_eq!(trim_free_account(&records).await, records);
}

#[tokio::test]
async fn skips_a_premium_account() {
    assert_eq!(count_old_sessions_after_trim(1).await, 1);
}

#[tokio::test]
async fn skips_an_account_that_lapsed_29_days_ago() {
    assert_eq!(count_old_sessions_after_trim(-29).await, 1);
}

#[tokio::test]
async fn trims_an_account_that_lapsed_31_days_ago() {
    assert_eq!(count_old_sessions_after_trim(-31).await, 0);
}

#[tokio::test]
async fn runs_on_two_instances_at_once() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let second_instance = app.start_second_instance().await;
    user.save_records(&[build_past_record("study_session", 31)])
        .await;

    tokio::join!(
        app.run_job(Job::TrimHistory),
        second_instance.run_job(Job::TrimHistory)
    );

    assert_eq!(user.pull_records().await.len(), 0);
}

#[tokio::test]
async fn cursor_of_a_trimmed_record_still_returns_later_changes() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(&[build_past_record("study_session", 31)])
        .await;
    let mut cursor = 0;
    user.pull_records_after(&mut cursor).await;
    let changes = build_notes("note", 1);

    app.run_job(Job::TrimHistory).await;
    user.save_records(&changes).await;

    assert_eq!(user.pull_records_after(&mut cursor).await, changes);
}

#[tokio::test]
async fn runs_when_its_schedule_is_due() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(&[build_past_record("study_session", 31)])
        .await;
    let every_second = [(Job::TrimHistory, "* * * * * *")];

    let _scheduler = start_scheduler(&app.state, &every_second).await.unwrap();

    wait_until(async || app.database.count_rows("sync_records").await == 0).await;
}
