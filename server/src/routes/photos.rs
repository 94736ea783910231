use axum::{
    body::Bytes,
    extract::{Multipart, State, multipart::MultipartRejection},
    http::{StatusCode, header},
    response::IntoResponse,
};
use garde::Validate;
use imagesize::ImageType;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::AccountErrors;
use crate::{
    error::{ApiError, ApiResult, ErrorBody},
    extractors::{CurrentAccount, ValidPath},
    photos,
    records::RecordId,
    state::AppState,
};

const MAX_PHOTO_BYTES: usize = 1024 * 1024;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(upload_photo, download_photo))
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Path)]
struct PhotoPath {
    /// The id of the photo's `topic_photo` record.
    #[garde(dive)]
    id: RecordId,
}

/// A JPEG image of at most 1 MiB.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
struct Jpeg(Bytes);

#[derive(ToSchema)]
struct PhotoUpload {
    photo: Jpeg,
}

/// Upload a photo. Repeating an upload succeeds and changes nothing
#[utoipa::path(
    put,
    path = "/photos/{id}",
    security(("bearer" = [])),
    params(PhotoPath),
    request_body(content = PhotoUpload, content_type = "multipart/form-data"),
    responses(
        (status = 204, description = "Stored, unless its record is a tombstone"),
        (status = 400, description = "The body has no photo field", body = ErrorBody),
        (status = 409, description = "The account's photo quota is used up", body = ErrorBody),
        (status = 413, description = "The photo is over 1 MiB", body = ErrorBody),
        (status = 415, description = "The content is not a JPEG image", body = ErrorBody),
        AccountErrors,
    ),
)]
async fn upload_photo(
    State(state): State<AppState>,
    CurrentAccount(account): CurrentAccount,
    ValidPath(path): ValidPath<PhotoPath>,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<StatusCode> {
    let upload = read_upload(multipart?).await?;
    photos::store_photo(&state, account.id, &path.id.0, &upload.photo.0).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Download one of the account's photos
#[utoipa::path(
    get,
    path = "/photos/{id}",
    security(("bearer" = [])),
    params(PhotoPath),
    responses(
        (status = 200, description = "The photo", body = Jpeg, content_type = "image/jpeg"),
        (status = 404, description = "The account has no such photo", body = ErrorBody),
        AccountErrors,
    ),
)]
async fn download_photo(
    State(state): State<AppState>,
    CurrentAccount(account): CurrentAccount,
    ValidPath(path): ValidPath<PhotoPath>,
) -> ApiResult<impl IntoResponse> {
    let jpeg = photos::load_photo(&state, account.id, &path.id.0).await?;
    Ok(([(header::CONTENT_TYPE, "image/jpeg")], jpeg))
}

async fn read_upload(mut multipart: Multipart) -> ApiResult<PhotoUpload> {
    while let Some(field) = multipart.next_field().await? {
        if field.name() == Some("photo") {
            let photo = validate_jpeg(field.bytes().await?)?;
            return Ok(PhotoUpload { photo });
        }
    }
    Err(ApiError::InvalidRequest(
        "multipart field photo is missing".to_owned(),
    ))
}

fn validate_jpeg(content: Bytes) -> ApiResult<Jpeg> {
    let byte_count = content.len();
    if byte_count > MAX_PHOTO_BYTES {
        return Err(ApiError::PayloadTooLarge(format!(
            "photo must be at most {MAX_PHOTO_BYTES} bytes, got {byte_count}"
        )));
    }
    match (
        imagesize::image_type(&content),
        imagesize::blob_size(&content),
    ) {
        (Ok(ImageType::Jpeg), Ok(_)) => Ok(Jpeg(content)),
        _ => Err(ApiError::UnsupportedMediaType(
            "photo must be a JPEG image".to_owned(),
        )),
    }
}
