use reqwest::Method;
use serde_json::json;
use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    net::TcpStream,
};

use crate::support::{TestApp, send_request};

#[tokio::test]
async fn malformed_json_answers_400() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    for body in ["", "{", "{}", r#"{"records": 1}"#] {
        let response = user.post_raw_json("/sync/push", body).await;

        assert_eq!(response.get_error(), (400, "invalid_request"), "{body}");
    }
}

#[tokio::test]
async fn missing_content_type_answers_415() {
    let app = TestApp::start().await;

    let request = app.client.build_request(Method::POST, "/auth/google");
    let response = send_request(request.body("{}")).await;

    assert_eq!(response.get_error(), (415, "unsupported_media_type"));
}

#[tokio::test]
async fn get_of_an_unknown_route_answers_404() {
    let app = TestApp::start().await;

    for path in [
        "/",
        "/unknown",
        "/fonts",
        "/%00",
        "/..%2fCargo.toml",
        &format!("/{}", "a".repeat(300)),
    ] {
        let response = app.client.get(path).await;

        assert_eq!(response.get_error(), (404, "not_found"), "{path}");
    }
}

#[tokio::test]
async fn post_to_an_unknown_route_answers_404() {
    let app = TestApp::start().await;

    let response = app.client.post("/unknown", &json!({})).await;

    assert_eq!(response.get_error(), (404, "not_found"));
}

#[tokio::test]
async fn wrong_method_answers_405() {
    let app = TestApp::start().await;

    for path in ["/sync/push", "/auth/refresh"] {
        let response = app.client.get(path).await;

        assert_eq!(response.get_error(), (405, "method_not_allowed"), "{path}");
    }
}

#[tokio::test]
async fn socket_route_without_an_upgrade_answers_400() {
    let app = TestApp::start().await;

    let response = app.client.get("/sync/live").await;

    assert_eq!(response.get_error(), (400, "invalid_request"));
}

#[tokio::test]
async fn refusing_a_large_request_keeps_the_connection_open() {
    let app = TestApp::start().await;
    let mut connection = TcpStream::connect(app.client.address).await.unwrap();
    let requests = [
        "PUT /photos/1 HTTP/1.1\r\nHost: localhost\r\nContent-Length: 1000000\r\n\r\n",
        &"x".repeat(1_000_000),
        "GET /health HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\n\r\n",
    ]
    .concat();

    connection.write_all(requests.as_bytes()).await.unwrap();

    let mut responses = String::new();
    connection.read_to_string(&mut responses).await.unwrap();
    assert!(responses.contains("HTTP/1.1 200 OK"), "{responses}");
}
