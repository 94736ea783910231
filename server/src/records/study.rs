use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::scalars::{EpochMilliseconds, LocalDate, SyllabusId};
use crate::validation::check_range;

const MAX_SESSION_MINUTES: i32 = 600;

#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct StudySession {
    #[garde(dive)]
    #[schema(required)]
    topic_id: Option<SyllabusId>,
    #[garde(dive)]
    started_at: EpochMilliseconds,
    #[garde(custom(check_range(1..=MAX_SESSION_MINUTES)))]
    minutes: i32,
    #[garde(skip)]
    source: StudySource,
    #[garde(dive)]
    pub recorded_on: LocalDate,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum StudySource {
    Timer,
    Manual,
}

/// The duration of the study session with the same record id. It is never trimmed.
#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct StudyMinutes {
    #[garde(dive)]
    recorded_on: LocalDate,
    #[garde(custom(check_range(1..=MAX_SESSION_MINUTES)))]
    minutes: i32,
}

#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct RevisionLog {
    #[garde(dive)]
    topic_id: SyllabusId,
    #[garde(dive)]
    due_on: LocalDate,
    #[garde(dive)]
    #[schema(required)]
    done_at: Option<EpochMilliseconds>,
    #[garde(skip)]
    result: RevisionResult,
    #[garde(dive)]
    pub recorded_on: LocalDate,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum RevisionResult {
    Done,
    Snoozed,
}
