pub mod notifications;
pub mod pull;
pub mod push;
mod quota;
pub mod socket;
pub mod subscriptions;
pub mod trim;
