use serde_json::{Value, json};
use url::form_urlencoded;

use crate::support::{
    MockResponse, TestApp, TestResponse,
    google::{CLIENT_ID, TOKEN_PATH},
};

const CODE_VERIFIER: &str = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk";
const CODE_CHALLENGE: &str = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM";

fn parse_parameters(query: &str) -> Value {
    form_urlencoded::parse(query.as_bytes()).collect()
}

async fn exchange_code(app: &TestApp, google_response: MockResponse) -> TestResponse {
    app.services.set_response(TOKEN_PATH, google_response);
    let body = json!({ "code": "code-1", "codeVerifier": CODE_VERIFIER });
    app.client.post("/auth/google/token", &body).await
}

#[tokio::test]
async fn authorize_redirects_to_google_with_the_server_callback() {
    let app = TestApp::start().await;
    let query = format!("state=s&nonce=n&code_challenge={CODE_CHALLENGE}&redirect_uri=other://app");

    let response = app
        .client
        .get(&format!("/auth/google/authorize?{query}"))
        .await;

    let location = response.headers["location"].to_str().unwrap();
    let parameters = location.strip_prefix("https://accounts.google.com/o/oauth2/v2/auth?");
    let expected = json!({
        "response_type": "code",
        "client_id": CLIENT_ID,
        "redirect_uri": "https://smaran.example/auth/google/callback",
        "scope": "openid email profile",
        "prompt": "select_account",
        "state": "s",
        "nonce": "n",
        "code_challenge": CODE_CHALLENGE,
        "code_challenge_method": "S256",
    });
    assert_eq!(parameters.map(parse_parameters), Some(expected));
}

#[tokio::test]
async fn authorize_requires_a_code_challenge() {
    let app = TestApp::start().await;

    let response = app
        .client
        .get("/auth/google/authorize?state=s&nonce=n")
        .await;

    assert_eq!(response.get_error(), (400, "invalid_request"));
}

#[tokio::test]
async fn callback_passes_the_code_and_state_to_the_app() {
    let app = TestApp::start().await;

    let response = app
        .client
        .get("/auth/google/callback?code=4%2Fa&state=s&scope=email")
        .await;

    assert_eq!(
        response.headers["location"],
        "smaran://auth?code=4%2Fa&state=s"
    );
}

#[tokio::test]
async fn callback_passes_an_error_to_the_app() {
    let app = TestApp::start().await;

    let response = app
        .client
        .get("/auth/google/callback?error=access_denied&state=s")
        .await;

    assert_eq!(
        response.headers["location"],
        "smaran://auth?error=access_denied&state=s"
    );
}

#[tokio::test]
async fn exchange_returns_only_the_id_token() {
    let app = TestApp::start().await;
    let tokens = json!({ "id_token": "id-token-1", "access_token": "google-access-token" });

    let response = exchange_code(&app, MockResponse::Ok(tokens)).await;

    assert_eq!(response.json, json!({ "idToken": "id-token-1" }));
}

#[tokio::test]
async fn exchange_sends_the_verifier_and_client_secret() {
    let app = TestApp::start().await;

    exchange_code(&app, MockResponse::Ok(json!({ "id_token": "id-token-1" }))).await;

    let expected = json!({
        "grant_type": "authorization_code",
        "code": "code-1",
        "code_verifier": CODE_VERIFIER,
        "client_id": CLIENT_ID,
        "client_secret": "test-client-secret",
        "redirect_uri": "https://smaran.example/auth/google/callback",
    });
    let requests = app.services.get_requests(TOKEN_PATH);
    assert_eq!(parse_parameters(&requests[0].body), expected);
}

#[tokio::test]
async fn exchange_answers_400_for_a_refused_code() {
    let app = TestApp::start().await;
    let refusal = MockResponse::Error(400, json!({ "error": "invalid_grant" }));

    assert_eq!(exchange_code(&app, refusal).await.status, 400);
}

#[tokio::test]
async fn exchange_answers_503_when_google_refuses_the_client() {
    let app = TestApp::start().await;
    let refusal = MockResponse::Error(401, json!({ "error": "invalid_client" }));

    assert_eq!(exchange_code(&app, refusal).await.status, 503);
}
