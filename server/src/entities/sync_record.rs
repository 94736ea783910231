use sea_orm::entity::prelude::*;

#[sea_orm::model]
#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "sync_records")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub account_id: Uuid,
    #[sea_orm(primary_key, auto_increment = false)]
    pub record_type: String,
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: String,
    /// Epoch milliseconds on the device that wrote the record.
    pub updated_at: i64,
    pub deleted: bool,
    /// Set only for the record types that the trim deletes.
    pub recorded_on: Option<Date>,
    /// Increases with commit order within an account. The pull cursor.
    pub version: i64,
    /// The encrypted JSON of the whole record.
    pub payload: Vec<u8>,
}

impl ActiveModelBehavior for ActiveModel {}
