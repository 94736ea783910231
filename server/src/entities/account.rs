use chrono::Utc;
use sea_orm::entity::prelude::*;

#[sea_orm::model]
#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "accounts")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub google_subject: String,
    /// Lowercase, and present only when Google has verified it.
    pub email: Option<String>,
    /// The last version assigned to one of the account's records.
    pub version: i64,
    pub sync_epoch: Uuid,
    /// Stays set after a lapse, which delays the trim.
    pub premium_expires_at: Option<DateTimeUtc>,
}

impl Model {
    /// Returns `None` unless the account is premium now.
    pub fn get_active_premium_expiry(&self) -> Option<DateTimeUtc> {
        self.premium_expires_at
            .filter(|expires_at| *expires_at > Utc::now())
    }

    pub fn is_premium(&self) -> bool {
        self.get_active_premium_expiry().is_some()
    }
}

impl ActiveModelBehavior for ActiveModel {}
