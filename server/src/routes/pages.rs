use std::path::Path;

use axum::{Router, handler::HandlerWithoutStateExt, http::header};
use tower_http::services::ServeDir;

use super::set_default_header;
use crate::error::ApiError;

const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; style-src 'self'; font-src 'self'; \
    img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

/// Serves `privacy.html` at `/privacy`, and so on. Any other request gets the API's 404.
pub fn build_file_service(public_directory: &Path) -> anyhow::Result<Router> {
    anyhow::ensure!(
        public_directory.is_dir(),
        "PUBLIC_DIRECTORY must be a directory, got {}",
        public_directory.display()
    );
    let reject_request = async || ApiError::NotFound("route");
    let files = ServeDir::new(public_directory)
        .html_as_default_extension(true)
        .append_index_html_on_directories(false)
        .call_fallback_on_method_not_allowed(true)
        .fallback(reject_request.into_service());
    Ok(Router::new()
        .fallback_service(files)
        .layer(set_default_header(
            header::CONTENT_SECURITY_POLICY,
            CONTENT_SECURITY_POLICY,
        ))
        // The URL of the confirmation page holds a deletion token.
        .layer(set_default_header(header::REFERRER_POLICY, "no-referrer"))
        .layer(set_default_header(header::CACHE_CONTROL, "no-cache")))
}
