use axum::{
    Router,
    extract::{DefaultBodyLimit, Request},
    http::header,
    middleware,
};
use tower_http::{
    CompressionLevel,
    compression::{CompressionLayer, DefaultPredicate, Predicate, predicate::SizeAbove},
    trace::{DefaultOnResponse, TraceLayer},
};
use tracing::{Level, Span};
use utoipa::{
    OpenApi,
    openapi::security::{Http, HttpAuthScheme, SecurityScheme},
};
use utoipa_axum::router::OpenApiRouter;

use crate::{
    error::ApiError,
    rate_limit::limit_by_address,
    request_limits::{MAX_BODY_BYTES, buffer_body, enforce_timeout},
    routes::{self, set_default_header},
    state::AppState,
    sync::socket::{LiveAuthentication, LiveMessage},
};

/// Compresses a page of records almost as well as the default level, in less time.
const GZIP_LEVEL: CompressionLevel = CompressionLevel::Precise(4);
const MIN_COMPRESSED_BYTES: u64 = 1024;

#[derive(OpenApi)]
#[openapi(
    info(title = "Smaran API"),
    components(schemas(LiveAuthentication, LiveMessage))
)]
struct ApiDocument;

/// Routes that need no access token, and so are rate limited by client address.
fn build_anonymous_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(routes::auth::build_routes())
        .merge(routes::google::build_routes())
        .merge(routes::live::build_routes())
}

fn build_account_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(routes::account::build_routes())
        .merge(routes::photos::build_routes())
        .merge(routes::premium::build_routes())
        .merge(routes::suggest::build_routes())
        .merge(routes::sync::build_routes())
}

pub fn build_router(state: &AppState) -> anyhow::Result<Router> {
    let pages = routes::pages::build_file_service(&state.config.public_directory)?;
    let compression = CompressionLayer::new()
        .quality(GZIP_LEVEL)
        .compress_when(DefaultPredicate::new().and(SizeAbove::new(MIN_COMPRESSED_BYTES)));
    let request_log = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_response(DefaultOnResponse::new().level(Level::INFO))
        .on_failure(());
    let anonymous_routes = Router::from(build_anonymous_routes())
        .merge(routes::web_deletion::build_routes(&pages))
        .route_layer(middleware::from_fn_with_state(
            state.clone(),
            limit_by_address,
        ));

    Ok(Router::new()
        .merge(anonymous_routes)
        .merge(build_account_routes())
        .merge(routes::health::build_routes())
        .fallback_service(pages)
        .method_not_allowed_fallback(reject_method)
        .layer(middleware::map_request(buffer_body))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .layer(middleware::from_fn(enforce_timeout))
        .layer(set_default_header(header::CACHE_CONTROL, "no-store"))
        .layer(set_default_header(
            header::X_CONTENT_TYPE_OPTIONS,
            "nosniff",
        ))
        .layer(compression)
        .layer(request_log)
        .with_state(state.clone()))
}

/// Returns the content of `openapi.json`.
pub fn render_openapi() -> serde_json::Result<String> {
    let mut document = OpenApiRouter::with_openapi(ApiDocument::openapi())
        .merge(build_anonymous_routes())
        .merge(build_account_routes())
        .merge(routes::health::build_routes())
        .into_openapi();
    document.info.license = None;
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("bearer", bearer_scheme);
    Ok(document.to_pretty_json()? + "\n")
}

/// Omits the query string, which can hold an authorization code or a deletion token.
fn create_request_span(request: &Request) -> Span {
    tracing::info_span!(
        "request",
        method = %request.method(),
        path = request.uri().path(),
        account_id = tracing::field::Empty,
    )
}

async fn reject_method() -> ApiError {
    ApiError::MethodNotAllowed
}
