//! The records that the app syncs, and their validation rules.

mod mock_tests;
mod planner;
mod profile;
mod scalars;
mod study;
mod topics;

use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use self::{
    mock_tests::{MockTest, UpcomingTest},
    planner::{SuggestionResponse, TaskDetails, TaskStatus},
    profile::ProfileSetting,
    study::{RevisionLog, StudyMinutes, StudySession},
    topics::{TopicEvent, TopicNote, TopicPhoto},
};
pub use self::{
    planner::SuggestionKind,
    scalars::{EpochMilliseconds, RecordId},
};
use crate::validation::{require_condition, validate_input};

/// The unit of sync, keyed by `type` and `id`. A tombstone has `deleted` set and keeps its `data`.
#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SyncRecord {
    #[garde(dive, custom(check_setting_id(&self.data)))]
    pub id: RecordId,
    #[garde(dive)]
    pub updated_at: EpochMilliseconds,
    #[garde(skip)]
    pub deleted: bool,
    #[serde(flatten)]
    #[garde(dive)]
    pub data: RecordData,
}

#[derive(Serialize, Deserialize, ToSchema, Validate, strum::IntoStaticStr)]
#[serde(tag = "type", content = "data", rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum RecordData {
    ProfileSetting(#[garde(dive)] ProfileSetting),
    TopicEvent(#[garde(dive)] TopicEvent),
    TopicNote(#[garde(dive)] TopicNote),
    Task(#[garde(dive)] TaskDetails),
    TaskStatus(#[garde(dive)] TaskStatus),
    StudySession(#[garde(dive)] StudySession),
    StudyMinutes(#[garde(dive)] StudyMinutes),
    RevisionLog(#[garde(dive)] RevisionLog),
    MockTest(#[garde(dive)] MockTest),
    UpcomingTest(#[garde(dive)] UpcomingTest),
    SuggestionResponse(#[garde(dive)] SuggestionResponse),
    TopicPhoto(#[garde(dive)] TopicPhoto),
}

impl SyncRecord {
    /// Parses and validates one record. The error is the rejection reason for the client.
    pub fn from_json(json: &str) -> Result<Self, String> {
        let record = serde_json::from_str(json).map_err(|error| error.to_string())?;
        // garde names the content of a tuple variant `[0]`, which has no counterpart in the JSON.
        validate_input(record).map_err(|reason| reason.replacen("data[0]", "data", 1))
    }

    pub fn get_type(&self) -> &'static str {
        (&self.data).into()
    }

    pub fn is_photo_tombstone(&self) -> bool {
        self.deleted && matches!(self.data, RecordData::TopicPhoto(_))
    }

    /// Returns `recordedOn` for the types that the free tier's trim deletes.
    pub fn get_trim_date(&self) -> Option<&str> {
        match &self.data {
            RecordData::StudySession(session) => Some(&session.recorded_on.0),
            RecordData::RevisionLog(log) => Some(&log.recorded_on.0),
            _ => None,
        }
    }
}

fn check_setting_id(data: &RecordData) -> impl FnOnce(&RecordId, &()) -> garde::Result {
    move |RecordId(id), ()| {
        let RecordData::ProfileSetting(setting) = data else {
            return Ok(());
        };
        let name: &str = setting.into();
        require_condition(id == name, || {
            format!("must equal the setting's name {name:?}, got {id:?}")
        })
    }
}
