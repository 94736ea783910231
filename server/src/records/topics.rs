use std::collections::BTreeMap;

use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::scalars::{EpochMilliseconds, LocalDate, RecordId, SyllabusId};
use crate::validation::require_condition;

/// A snapshot of a topic after one action.
#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct TopicEvent {
    #[garde(dive)]
    topic_id: SyllabusId,
    #[garde(skip)]
    action: TopicAction,
    #[garde(dive)]
    recorded_on: LocalDate,
    #[garde(dive)]
    #[schema(required)]
    completed_on: Option<LocalDate>,
    #[garde(skip)]
    cycle_index: u32,
    #[garde(skip)]
    stage: u32,
    #[garde(skip)]
    sequence: u32,
    #[garde(dive)]
    #[schema(required)]
    next_review_on: Option<LocalDate>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum TopicAction {
    Complete,
    Import,
    Revise,
    Reschedule,
    Reset,
    Clear,
}

/// The note that one installation holds for a topic.
#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct TopicNote {
    #[garde(dive)]
    topic_id: SyllabusId,
    #[garde(length(utf16, max = 20_000))]
    text: String,
    /// Maps the id of each note that this one replaces to that note's `updatedAt`.
    #[garde(dive, length(max = 500), custom(check_note_ids))]
    superseded_versions: BTreeMap<String, EpochMilliseconds>,
}

/// A photo whose bytes are at `/photos/{id}`, under its record's id.
#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct TopicPhoto {
    #[garde(dive)]
    topic_id: SyllabusId,
    #[garde(dive)]
    created_at: EpochMilliseconds,
}

fn check_note_ids(versions: &BTreeMap<String, EpochMilliseconds>, (): &()) -> garde::Result {
    versions.keys().try_for_each(|id| {
        let is_valid = RecordId(id.clone()).validate().is_ok();
        require_condition(is_valid, || format!("keys must be record ids, got {id:?}"))
    })
}
