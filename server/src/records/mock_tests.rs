use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::scalars::{EpochMilliseconds, LocalDate, RecordId, SyllabusId};
use crate::validation::check_range;

const MAX_NAME_LENGTH: usize = 80;
const MAX_CHAPTER_COUNT: usize = 200;
const MAX_QUESTION_COUNT: i32 = 500;

#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct MockTest {
    #[garde(dive)]
    taken_on: LocalDate,
    #[garde(length(utf16, min = 1, max = MAX_NAME_LENGTH))]
    name: String,
    #[garde(custom(check_range(0..=self.max_score)))]
    score: i32,
    #[garde(custom(check_range(1..=2000)))]
    max_score: i32,
    #[garde(inner(custom(check_range(0.0..=100.0))))]
    #[schema(required)]
    percentile: Option<f64>,
    #[garde(dive, length(max = 5))]
    subjects: Vec<SubjectResult>,
    #[garde(dive)]
    #[schema(required)]
    upcoming_test_id: Option<RecordId>,
    #[garde(dive, length(max = MAX_CHAPTER_COUNT))]
    weak_chapter_ids: Vec<SyllabusId>,
    #[garde(dive)]
    created_at: EpochMilliseconds,
}

#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
struct SubjectResult {
    #[garde(skip)]
    subject_id: TestSubjectId,
    #[garde(custom(check_range(0..=MAX_QUESTION_COUNT)))]
    correct: i32,
    #[garde(custom(check_range(0..=MAX_QUESTION_COUNT)))]
    incorrect: i32,
    /// Null when the student left the count blank.
    #[garde(inner(custom(check_range(0..=MAX_QUESTION_COUNT))))]
    #[schema(required)]
    unattempted: Option<i32>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum TestSubjectId {
    Physics,
    Chemistry,
    Botany,
    Zoology,
    Biology,
}

#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpcomingTest {
    #[garde(length(utf16, min = 1, max = MAX_NAME_LENGTH))]
    name: String,
    #[garde(dive)]
    scheduled_on: LocalDate,
    #[garde(dive, length(min = 1, max = MAX_CHAPTER_COUNT))]
    chapter_ids: Vec<SyllabusId>,
}
