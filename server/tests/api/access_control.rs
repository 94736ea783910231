use chrono::Utc;
use jsonwebtoken::{EncodingKey, Header};
use serde_json::{Value, json};

use crate::support::{
    TestApp, TestUser, send_request,
    settings::ACCESS_TOKEN_SECRET,
    socket::{SocketEvent, TestSocket},
};

const PUBLIC_PATH_PREFIXES: [&str; 4] = ["/auth/", "/health", "/ready", "/sync/live"];

fn build_access_claims(user: &TestUser) -> Value {
    json!({
        "sub": user.account_id,
        "exp": Utc::now().timestamp() + 600,
        "iss": "smaran-server",
        "aud": "smaran-api",
    })
}

fn sign_token(claims: &Value, secret: &str) -> String {
    let key = EncodingKey::from_secret(secret.as_bytes()).unwrap();
    jsonwebtoken::encode(&Header::default(), claims, &key).unwrap()
}

/// Reads the OpenAPI document, so that a new route is covered without a change here.
fn list_protected_routes() -> Vec<(String, String)> {
    let document: Value = smaran_server::router::render_openapi()
        .unwrap()
        .parse()
        .unwrap();
    let mut routes = Vec::new();
    for (path, operations) in document["paths"].as_object().unwrap() {
        if !PUBLIC_PATH_PREFIXES
            .iter()
            .any(|prefix| path.starts_with(prefix))
        {
            for method in operations.as_object().unwrap().keys() {
                routes.push((method.to_uppercase(), path.replace("{id}", "1")));
            }
        }
    }
    routes
}

/// Returns the protected routes, the socket included, that do not refuse `token`.
async fn find_accepting_routes(app: &TestApp, token: Option<&str>) -> Vec<String> {
    let mut accepting_routes = Vec::new();
    let first_message = json!({ "accessToken": token }).to_string();
    let mut socket = TestSocket::open(&app.client, &first_message).await;
    if socket.receive_event().await != SocketEvent::Closed(4401) {
        accepting_routes.push("GET /sync/live".to_owned());
    }
    for (method, path) in list_protected_routes() {
        let mut request = app.client.build_request(method.parse().unwrap(), &path);
        if let Some(token) = token {
            request = request.bearer_auth(token);
        }
        if send_request(request).await.get_error() != (401, "unauthorized") {
            accepting_routes.push(format!("{method} {path}"));
        }
    }
    accepting_routes
}

async fn assert_every_route_refuses(app: &TestApp, token: Option<&str>) {
    let routes = find_accepting_routes(app, token).await;
    assert!(routes.is_empty(), "token was accepted by {routes:?}");
}

#[tokio::test]
async fn every_route_accepts_a_valid_token() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let token = sign_token(&build_access_claims(&user), ACCESS_TOKEN_SECRET);

    let routes = find_accepting_routes(&app, Some(&token)).await;

    let expected = [
        "GET /sync/live",
        "DELETE /account",
        "GET /photos/1",
        "PUT /photos/1",
        "POST /premium/verify",
        "POST /suggest/rephrase",
        "GET /sync/pull",
        "POST /sync/push",
    ];
    assert_eq!(routes, expected);
}

#[tokio::test]
async fn every_route_refuses_a_missing_token() {
    let app = TestApp::start().await;

    assert_every_route_refuses(&app, None).await;
}

#[tokio::test]
async fn every_route_refuses_an_expired_token() {
    let app = TestApp::start().await;
    let mut claims = build_access_claims(&app.sign_in("student").await);
    claims["exp"] = json!(Utc::now().timestamp() - 1);

    assert_every_route_refuses(&app, Some(&sign_token(&claims, ACCESS_TOKEN_SECRET))).await;
}

#[tokio::test]
async fn every_route_refuses_a_forged_token() {
    let app = TestApp::start().await;
    let claims = build_access_claims(&app.sign_in("student").await);

    assert_every_route_refuses(&app, Some(&sign_token(&claims, "another-secret"))).await;
}

#[tokio::test]
async fn every_route_refuses_a_token_for_another_audience() {
    let app = TestApp::start().await;
    let mut claims = build_access_claims(&app.sign_in("student").await);
    claims["aud"] = json!("another-api");

    assert_every_route_refuses(&app, Some(&sign_token(&claims, ACCESS_TOKEN_SECRET))).await;
}

#[tokio::test]
async fn every_route_refuses_a_refresh_token() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    assert_every_route_refuses(&app, Some(&user.refresh_token)).await;
}
