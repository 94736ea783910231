use chrono::{DateTime, Datelike, NaiveDate, NaiveTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::validation::{check_printable, check_range, require_condition};

/// The limit of a JavaScript `Date`. A phone with a wrong clock must still sync.
const MAX_EPOCH_MILLISECONDS: i64 = 8_640_000_000_000_000;

/// An instant, in milliseconds since the Unix epoch.
#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, Validate)]
#[garde(transparent)]
pub struct EpochMilliseconds(
    #[garde(custom(check_range(-MAX_EPOCH_MILLISECONDS..=MAX_EPOCH_MILLISECONDS)))] pub i64,
);

impl From<DateTime<Utc>> for EpochMilliseconds {
    fn from(instant: DateTime<Utc>) -> Self {
        Self(instant.timestamp_millis())
    }
}

/// A date in the student's calendar, as `YYYY-MM-DD`.
#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[garde(transparent)]
pub struct LocalDate(#[garde(custom(check_date))] pub String);

/// A time on the 24-hour clock, as `HH:mm`.
#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[garde(transparent)]
pub struct TimeOfDay(#[garde(custom(check_time))] pub String);

/// A topic or chapter id: a lowercase slug of up to 120 characters.
#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[garde(transparent)]
pub struct SyllabusId(#[garde(length(min = 1, max = 120), custom(check_slug))] String);

/// 1 to 200 characters, without control characters.
#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[garde(transparent)]
pub struct RecordId(
    #[garde(length(utf16, min = 1, max = 200), custom(check_printable))] pub String,
);

// chrono also parses unpadded and space-padded fields, so both checks format the value again.
fn check_date(value: &str, (): &()) -> garde::Result {
    let is_valid = value
        .parse::<NaiveDate>()
        .is_ok_and(|date| (1..=9999).contains(&date.year()) && date.to_string() == value);
    require_condition(is_valid, || {
        format!("must be a date as YYYY-MM-DD, got {value:?}")
    })
}

fn check_time(value: &str, (): &()) -> garde::Result {
    let is_valid = NaiveTime::parse_from_str(value, "%H:%M")
        .is_ok_and(|time| time.format("%H:%M").to_string() == value);
    require_condition(is_valid, || {
        format!("must be a time as HH:mm, got {value:?}")
    })
}

fn check_slug(value: &str, (): &()) -> garde::Result {
    let is_valid = value
        .bytes()
        .all(|byte| matches!(byte, b'a'..=b'z' | b'0'..=b'9' | b'-' | b'_' | b'.'));
    require_condition(is_valid, || {
        format!("must be a lowercase slug, got {value:?}")
    })
}
