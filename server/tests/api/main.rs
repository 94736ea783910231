//! Tests of the HTTP API with the production clients, on real PostgreSQL and local mock services.

#![allow(clippy::unwrap_used)]

mod access_control;
mod account_deletion;
mod app_store;
mod encryption;
mod errors;
mod google_flow;
mod google_keys;
mod google_play;
mod health;
mod live_updates;
mod logging;
mod openapi;
mod photo_deletion;
mod photo_quota;
mod photos;
mod premium;
mod pull;
mod push;
mod push_cursor;
mod rate_limits;
mod record_validation;
mod refresh_tokens;
mod rephrase;
mod restore;
mod shutdown;
mod sign_in;
mod startup;
mod support;
mod trim;
mod web_deletion;
