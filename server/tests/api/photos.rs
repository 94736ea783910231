use reqwest::{Method, multipart::Form};

use crate::support::{TestApp, records::build_jpeg, send_request};

const MEBIBYTE: usize = 1024 * 1024;

fn build_jpeg_of_size(byte_count: usize) -> Vec<u8> {
    let mut jpeg = build_jpeg(b"");
    jpeg.resize(byte_count, 0);
    jpeg
}

#[tokio::test]
async fn photo_reaches_a_second_device() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    user.upload_photo("photo", build_jpeg(b"diagram")).await;

    let response = app.sign_in("student").await.get("/photos/photo").await;
    assert_eq!(response.body, build_jpeg(b"diagram"));
}

#[tokio::test]
async fn another_account_cannot_fetch_a_photo() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    user.save_photo("photo").await;

    let response = app
        .sign_in("other_student")
        .await
        .get("/photos/photo")
        .await;
    assert_eq!(response.get_error(), (404, "not_found"));
}

#[tokio::test]
async fn photo_of_1_mebibyte_is_accepted() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    let response = user
        .upload_photo("photo", build_jpeg_of_size(MEBIBYTE))
        .await;

    assert_eq!(response.status, 204);
}

#[tokio::test]
async fn photo_over_1_mebibyte_is_refused() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    let response = user
        .upload_photo("photo", build_jpeg_of_size(MEBIBYTE + 1))
        .await;

    assert_eq!(response.get_error(), (413, "payload_too_large"));
}

#[tokio::test]
async fn content_other_than_jpeg_is_refused() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let contents: [&[u8]; 4] = [
        b"",
        b"<script>alert(1)</script>",
        b"\x89PNG\r\n\x1a\n\0\0\0\rIHDR",
        b"\xff\xd8\xff only a signature",
    ];

    for content in contents {
        let response = user.upload_photo("photo", content.to_vec()).await;

        assert_eq!(response.get_error(), (415, "unsupported_media_type"));
    }
}

#[tokio::test]
async fn upload_without_a_photo_field_is_refused() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    let request = user.build_request(Method::PUT, "/photos/photo");
    let response = send_request(request.multipart(Form::new().text("other", "text"))).await;

    assert_eq!(response.get_error(), (400, "invalid_request"));
}
