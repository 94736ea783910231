use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};

/// One valid record of each type and of each profile setting.
pub fn load_sample_records() -> Vec<Value> {
    serde_json::from_str(include_str!("sample_records.json")).unwrap()
}

pub fn build_record(record_type: &str, id: &str) -> Value {
    let mut samples = load_sample_records().into_iter();
    let mut record = samples
        .find(|sample| sample["type"] == record_type)
        .unwrap();
    record["id"] = json!(id);
    record
}

pub fn build_past_record(record_type: &str, age_in_days: i64) -> Value {
    let mut record = build_record(record_type, "record-1");
    record["data"]["recordedOn"] = json!(Utc::now().date_naive() - TimeDelta::days(age_in_days));
    record
}

pub fn build_note(id: &str, updated_at: i64, text: &str) -> Value {
    json!({
        "type": "topic_note",
        "id": id,
        "updatedAt": updated_at,
        "deleted": false,
        "data": { "topicId": "optics", "text": text, "supersededVersions": {} },
    })
}

pub fn build_notes(id_prefix: &str, count: usize) -> Vec<Value> {
    (0..count)
        .map(|index| build_note(&format!("{id_prefix}-{index}"), 1, "text"))
        .collect()
}

pub fn build_tombstone(mut record: Value, updated_at: i64) -> Value {
    record["deleted"] = json!(true);
    record["updatedAt"] = json!(updated_at);
    record
}

/// Returns the header of a 1×1 JPEG, followed by `content`.
pub fn build_jpeg(content: &[u8]) -> Vec<u8> {
    let header = b"\xff\xd8\xff\xc0\x00\x0b\x08\x00\x01\x00\x01\x01\x01\x11\x00";
    [header, content].concat()
}
