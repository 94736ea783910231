//! Accounts, sync and premium for the Smaran app.
//!
//! An entry point builds [`services::Services`], passes them to [`state::AppState::initialize`]
//! and calls [`server::serve`].

pub mod accounts;
mod auth;
pub mod config;
mod database;
mod encryption;
mod entities;
pub mod error;
mod extractors;
pub mod jobs;
mod photos;
mod premium;
mod rate_limit;
mod records;
mod rephrase;
mod request_limits;
pub mod router;
mod routes;
pub mod server;
pub mod services;
pub mod state;
mod sync;
mod validation;
