use std::{io, path::Path};

use axum::{
    Router,
    extract::{Request, State},
    http::header,
    response::{IntoResponse, Response},
};
use tower_http::services::ServeDir;

use super::set_default_header;
use crate::error::{ApiError, ApiResult};

const UNKNOWN_ROUTE: ApiError = ApiError::NotFound("route");
const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; style-src 'self'; font-src 'self'; \
    img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

/// Serves `privacy.html` at `/privacy`, and so on. Any other request gets the API's 404.
pub fn build_file_service(public_directory: &Path) -> anyhow::Result<Router> {
    anyhow::ensure!(
        public_directory.is_dir(),
        "PUBLIC_DIRECTORY must be a directory, got {}",
        public_directory.display()
    );
    let files = ServeDir::new(public_directory)
        .html_as_default_extension(true)
        .append_index_html_on_directories(false)
        .call_fallback_on_method_not_allowed(true)
        .fallback(Router::new().fallback(reject_unknown_route));
    Ok(Router::new()
        .fallback(serve_file)
        .with_state(files)
        .layer(set_default_header(
            header::CONTENT_SECURITY_POLICY,
            CONTENT_SECURITY_POLICY,
        ))
        // The URL of the confirmation page holds a deletion token.
        .layer(set_default_header(header::REFERRER_POLICY, "no-referrer"))
        .layer(set_default_header(header::CACHE_CONTROL, "no-cache")))
}

async fn serve_file(
    State(mut files): State<ServeDir<Router>>,
    request: Request,
) -> ApiResult<Response> {
    match files.try_call(request).await {
        Ok(response) => Ok(response.into_response()),
        Err(error) if error.kind() == io::ErrorKind::InvalidFilename => Err(UNKNOWN_ROUTE),
        Err(error) => Err(ApiError::Internal(error.into())),
    }
}

async fn reject_unknown_route() -> ApiError {
    UNKNOWN_ROUTE
}
