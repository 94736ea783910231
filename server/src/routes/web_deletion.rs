//! The forms of the account deletion pages. Each posts to its own URL and redirects to a page.

use axum::{
    Form, Router,
    extract::{
        Query, State,
        rejection::{FormRejection, QueryRejection},
    },
    response::Redirect,
    routing::post,
};
use serde::Deserialize;

use crate::{accounts::deletion_links, error::ApiError, state::AppState};

pub fn build_routes(pages: &Router) -> Router<AppState> {
    Router::new()
        .route(
            "/delete-account",
            post(request_link).get_service(pages.clone()),
        )
        .route(
            "/confirm-deletion",
            post(confirm_deletion).get_service(pages.clone()),
        )
}

#[derive(Deserialize)]
struct LinkRequest {
    email: String,
}

#[derive(Deserialize)]
struct Confirmation {
    token: String,
}

async fn request_link(
    State(state): State<AppState>,
    form: Result<Form<LinkRequest>, FormRejection>,
) -> Redirect {
    let Ok(Form(request)) = form else {
        return Redirect::to("/delete-account");
    };
    if state.services.mailer.is_none() {
        return Redirect::to("/deletion-unavailable");
    }
    // The lookup runs in the background too, so response time cannot reveal that an account exists.
    state.spawn_task(deletion_links::send_deletion_links(
        state.clone(),
        request.email,
    ));
    Redirect::to("/deletion-requested")
}

async fn confirm_deletion(
    State(state): State<AppState>,
    query: Result<Query<Confirmation>, QueryRejection>,
) -> Redirect {
    let Ok(Query(confirmation)) = query else {
        return Redirect::to("/deletion-link-expired");
    };
    match deletion_links::confirm_deletion(&state, &confirmation.token).await {
        Ok(()) | Err(ApiError::AccountDeleted(_)) => Redirect::to("/account-deleted"),
        Err(ApiError::Unauthorized(_)) => Redirect::to("/deletion-link-expired"),
        Err(error) => {
            error.log_source();
            Redirect::to("/deletion-unavailable")
        }
    }
}
