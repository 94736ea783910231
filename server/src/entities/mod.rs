//! SeaORM entities, one per table.

pub mod account;
pub mod deleted_account;
pub mod deletion_token;
pub mod photo;
pub mod purchase;
pub mod refresh_token;
pub mod sync_record;
