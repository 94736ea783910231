use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::scalars::{EpochMilliseconds, LocalDate, SyllabusId, TimeOfDay};
use crate::validation::check_range;

#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct TaskDetails {
    #[garde(length(utf16, min = 1, max = 120))]
    title: String,
    #[garde(dive)]
    #[schema(required)]
    topic_id: Option<SyllabusId>,
    #[garde(dive)]
    #[schema(required)]
    due_on: Option<LocalDate>,
    #[garde(dive)]
    #[schema(required)]
    due_time: Option<TimeOfDay>,
    #[garde(skip)]
    priority: TaskPriority,
    #[garde(inner(custom(check_range(1..=600))))]
    #[schema(required)]
    est_minutes: Option<i32>,
    #[garde(skip)]
    suggested: bool,
    #[garde(dive)]
    created_at: EpochMilliseconds,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum TaskPriority {
    High,
    Medium,
    Low,
}

/// Whether the task with the same record id is done.
#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct TaskStatus {
    #[garde(skip)]
    status: TaskState,
    #[garde(dive)]
    #[schema(required)]
    done_at: Option<EpochMilliseconds>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum TaskState {
    Open,
    Done,
}

#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SuggestionResponse {
    #[garde(dive)]
    topic_id: SyllabusId,
    #[garde(dive)]
    recorded_on: LocalDate,
    #[garde(skip)]
    kind: SuggestionKind,
    #[garde(skip)]
    response: SuggestionOutcome,
}

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SuggestionKind {
    OverdueRevision,
    WeakestSubject,
    NextTopic,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum SuggestionOutcome {
    Added,
    Dismissed,
}
