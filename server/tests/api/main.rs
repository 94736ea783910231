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
mod live_updates;
mod openapi;
mod operation;
mod photos;
mod premium;
mod pull;
mod push;
mod rate_limits;
mod record_validation;
mod refresh_tokens;
mod rephrase;
mod sign_in;
mod startup;
mod support;
mod trim;
mod web_deletion;
