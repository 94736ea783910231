use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::scalars::{LocalDate, TimeOfDay};
use crate::validation::{check_range, require_condition};

/// One setting. Its record's `id` equals `name`.
#[derive(Serialize, Deserialize, ToSchema, Validate, strum::IntoStaticStr)]
#[serde(tag = "name", rename_all = "camelCase")]
#[strum(serialize_all = "camelCase")]
pub enum ProfileSetting {
    DisplayName {
        #[garde(length(utf16, min = 1, max = 120))]
        value: String,
    },
    ClassLevel {
        #[garde(skip)]
        value: ClassLevel,
    },
    ExamDate {
        #[garde(dive)]
        value: LocalDate,
    },
    DailyGoalMin {
        #[garde(custom(check_range(30..=960)))]
        value: i32,
    },
    ReminderTime {
        #[garde(dive)]
        value: TimeOfDay,
    },
    Theme {
        #[garde(skip)]
        value: ThemePreference,
    },
    Intervals {
        #[garde(length(min = 1, max = 8), custom(check_intervals))]
        value: Vec<i32>,
    },
    DailyRevisionLimitMin {
        #[garde(custom(check_range(20..=960)))]
        value: i32,
    },
    DayStartTime {
        #[garde(dive, custom(check_day_start))]
        value: TimeOfDay,
    },
}

#[derive(Serialize, Deserialize, ToSchema)]
pub enum ClassLevel {
    #[serde(rename = "11")]
    Eleven,
    #[serde(rename = "12")]
    Twelve,
    #[serde(rename = "repeat")]
    Repeat,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ThemePreference {
    System,
    Light,
    Dark,
}

fn check_intervals(intervals: &[i32], context: &()) -> garde::Result {
    for interval in intervals {
        check_range(1..=365)(interval, context)?;
    }
    let is_increasing = intervals.is_sorted_by(|previous, next| previous < next);
    require_condition(is_increasing, || {
        format!("must be strictly increasing, got {intervals:?}")
    })
}

fn check_day_start(time: &TimeOfDay, context: &()) -> garde::Result {
    check_range("00:00"..="06:00")(&time.0.as_str(), context)
}
