use serde_json::{Value, json};

use crate::support::{TestApp, records::build_record};

fn build_with_field(record_type: &str, pointer: &str, value: Value) -> Value {
    let mut record = build_record(record_type, "record-1");
    *record.pointer_mut(pointer).unwrap() = value;
    record
}

fn build_setting(name: &str, value: Value) -> Value {
    let mut record = build_record("profile_setting", name);
    record["data"] = json!({ "name": name, "value": value });
    record
}

async fn get_rejections(records: &[Value]) -> Vec<Value> {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let response = user.push_records(records).await;
    response.json["rejectedRecords"].as_array().unwrap().clone()
}

async fn assert_all_rejected(records: &[Value]) {
    let rejections = get_rejections(records).await;
    for (index, record) in records.iter().enumerate() {
        let is_rejected = rejections
            .iter()
            .any(|rejection| rejection["index"] == index);
        assert!(is_rejected, "accepted {record}");
    }
}

async fn assert_all_accepted(records: &[Value]) {
    assert_eq!(json!(get_rejections(records).await), json!([]));
}

/// Returns records whose numbers are `offset` beyond each end of their ranges.
fn build_boundary_numbers(offset: i32) -> Vec<Value> {
    let field_ranges = [
        ("task", "/data/estMinutes", 1, 600),
        ("study_session", "/data/minutes", 1, 600),
        ("study_minutes", "/data/minutes", 1, 600),
        ("mock_test", "/data/score", 0, 720),
        ("mock_test", "/data/maxScore", 542, 2000),
        ("mock_test", "/data/percentile", 0, 100),
        ("mock_test", "/data/subjects/0/correct", 0, 500),
        ("mock_test", "/data/subjects/0/incorrect", 0, 500),
        ("mock_test", "/data/subjects/0/unattempted", 0, 500),
    ];
    let mut records = vec![
        build_setting("dailyGoalMin", json!(30 - offset)),
        build_setting("dailyGoalMin", json!(960 + offset)),
        build_setting("dailyRevisionLimitMin", json!(20 - offset)),
        build_setting("dailyRevisionLimitMin", json!(960 + offset)),
        build_setting("intervals", json!([1 - offset])),
        build_setting("intervals", json!([365 + offset])),
    ];
    for (record_type, pointer, minimum, maximum) in field_ranges {
        for value in [minimum - offset, maximum + offset] {
            records.push(build_with_field(record_type, pointer, json!(value)));
        }
    }
    records
}

/// Returns records whose texts and lists are `offset` longer than their limits.
fn build_boundary_lengths(offset: usize) -> Vec<Value> {
    let build_text = |limit| json!("अ".repeat(limit + offset));
    let chapter_ids = json!(vec!["optics"; 200 + offset]);
    vec![
        build_setting("displayName", build_text(120)),
        build_setting("intervals", (1..=8 + offset).collect()),
        build_with_field("task", "/id", build_text(200)),
        build_with_field("task", "/data/title", build_text(120)),
        build_with_field("task", "/data/title", json!("🔦".repeat(60 + offset))),
        build_with_field("task", "/data/topicId", json!("a".repeat(120 + offset))),
        build_with_field("topic_note", "/data/text", build_text(20_000)),
        build_with_field("mock_test", "/data/name", build_text(80)),
        build_with_field("mock_test", "/data/weakChapterIds", chapter_ids.clone()),
        build_with_field("upcoming_test", "/data/name", build_text(80)),
        build_with_field("upcoming_test", "/data/chapterIds", chapter_ids),
    ]
}

#[tokio::test]
async fn accepts_numbers_at_their_limits() {
    assert_all_accepted(&build_boundary_numbers(0)).await;
}

#[tokio::test]
async fn rejects_numbers_beyond_their_limits() {
    assert_all_rejected(&build_boundary_numbers(1)).await;
}

#[tokio::test]
async fn accepts_a_null_unattempted_count() {
    let record = build_with_field("mock_test", "/data/subjects/0/unattempted", Value::Null);

    assert_all_accepted(&[record]).await;
}

#[tokio::test]
async fn accepts_lengths_at_their_limits() {
    assert_all_accepted(&build_boundary_lengths(0)).await;
}

#[tokio::test]
async fn rejects_lengths_beyond_their_limits() {
    assert_all_rejected(&build_boundary_lengths(1)).await;
}

#[tokio::test]
async fn rejects_empty_required_values() {
    assert_all_rejected(&[
        build_setting("displayName", json!("")),
        build_setting("intervals", json!([])),
        build_with_field("task", "/id", json!("")),
        build_with_field("task", "/data/title", json!("")),
        build_with_field("upcoming_test", "/data/chapterIds", json!([])),
    ])
    .await;
}

#[tokio::test]
async fn rejects_malformed_dates() {
    let dates = [
        "2027-02-30",
        "2027-1-9",
        "09-01-2027",
        "0000-01-01",
        "-9999-01-01",
    ];

    assert_all_rejected(&dates.map(|date| build_setting("examDate", json!(date)))).await;
}

#[tokio::test]
async fn rejects_malformed_times() {
    let times = ["24:00", "8:00", "20:60", "20:00:00"];

    assert_all_rejected(&times.map(|time| build_setting("reminderTime", json!(time)))).await;
}

#[tokio::test]
async fn rejects_a_day_start_after_six() {
    assert_all_rejected(&[build_setting("dayStartTime", json!("06:01"))]).await;
}

#[tokio::test]
async fn rejects_intervals_that_do_not_increase() {
    assert_all_rejected(&[build_setting("intervals", json!([2, 5, 5]))]).await;
}

#[tokio::test]
async fn rejects_a_setting_whose_id_is_not_its_name() {
    assert_all_rejected(&[build_record("profile_setting", "theme")]).await;
}

#[tokio::test]
async fn rejects_a_setting_that_claims_premium() {
    assert_all_rejected(&[build_setting("isPremium", json!(true))]).await;
}

#[tokio::test]
async fn rejects_an_unknown_type() {
    assert_all_rejected(&[build_with_field("task", "/type", json!("flashcard"))]).await;
}

#[tokio::test]
async fn rejects_a_topic_id_that_is_not_a_slug() {
    assert_all_rejected(&[build_with_field("task", "/data/topicId", json!("A B"))]).await;
}

#[tokio::test]
async fn rejects_an_id_with_a_null_character() {
    assert_all_rejected(&[build_record("task", "task\0")]).await;
}

#[tokio::test]
async fn reason_names_the_field_and_value() {
    let record = build_with_field("study_session", "/data/minutes", json!(0));

    let rejections = get_rejections(&[record]).await;

    assert_eq!(
        rejections[0]["reason"],
        "data.minutes: must be between 1 and 600, got 0"
    );
}
