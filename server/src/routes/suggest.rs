use axum::{Json, extract::State};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::AccountErrors;
use crate::{
    error::{ApiError, ApiResult, ErrorBody},
    extractors::{CurrentAccount, ValidJson},
    records::SuggestionKind,
    state::AppState,
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(rephrase_suggestion))
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
struct RephraseRequest {
    #[garde(skip)]
    kind: SuggestionKind,
    #[garde(length(utf16, min = 1, max = 200))]
    topic_title: String,
    #[garde(length(utf16, min = 1, max = 200))]
    chapter_title: String,
}

#[derive(Serialize, ToSchema)]
struct RephraseResponse {
    /// Null when the operator has configured no AI server.
    #[schema(required)]
    note: Option<String>,
}

/// Write a short motivating note for a suggestion
#[utoipa::path(
    post,
    path = "/suggest/rephrase",
    security(("bearer" = [])),
    request_body = RephraseRequest,
    responses(
        (status = 200, description = "The note", body = RephraseResponse),
        (status = 400, description = "The body is malformed", body = ErrorBody),
        (status = 503, description = "The AI service is failing", body = ErrorBody),
        AccountErrors,
    ),
)]
async fn rephrase_suggestion(
    State(state): State<AppState>,
    _account: CurrentAccount,
    ValidJson(request): ValidJson<RephraseRequest>,
) -> ApiResult<Json<RephraseResponse>> {
    let Some(rephrase_client) = &state.rephrase_client else {
        return Ok(Json(RephraseResponse { note: None }));
    };
    let note = rephrase_client
        .generate_note(request.kind, &request.topic_title, &request.chapter_title)
        .await
        .map_err(|error| ApiError::Unavailable("the AI service", error))?;
    Ok(Json(RephraseResponse { note: Some(note) }))
}
