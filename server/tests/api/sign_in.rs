use chrono::Utc;
use serde_json::{Value, json};

use crate::support::{
    TestApp, TestResponse,
    google::build_claims,
    keys::{GOOGLE_KEY, generate_rsa_key},
};

async fn sign_in_with_claim(name: &str, value: Value) -> TestResponse {
    let app = TestApp::start().await;
    let mut claims = build_claims("student");
    claims[name] = value;
    app.client
        .post_id_token(&GOOGLE_KEY.sign_claims(&claims))
        .await
}

#[tokio::test]
async fn returns_the_google_name() {
    let response = sign_in_with_claim("name", json!("विद्यार्थी")).await;

    assert_eq!(response.json["displayName"], "विद्यार्थी");
}

#[tokio::test]
async fn returns_a_verified_email_in_lowercase() {
    let response = sign_in_with_claim("email", json!("Student@Example.com")).await;

    assert_eq!(response.json["email"], "student@example.com");
}

#[tokio::test]
async fn drops_an_unverified_email() {
    let response = sign_in_with_claim("email_verified", json!(false)).await;

    assert_eq!(response.json.get("email"), Some(&Value::Null));
}

#[tokio::test]
async fn keeps_the_account_when_its_email_changes() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let mut claims = build_claims("student");
    claims["email"] = json!("new@example.com");

    let response = app
        .client
        .post_id_token(&GOOGLE_KEY.sign_claims(&claims))
        .await;

    assert_eq!(response.json["accountId"], user.account_id);
}

#[tokio::test]
async fn accepts_an_authorized_party_other_than_the_audience() {
    let response = sign_in_with_claim("azp", json!("android-client")).await;

    assert_eq!(response.status, 200);
}

#[tokio::test]
async fn refuses_another_audience() {
    let response = sign_in_with_claim("aud", json!("another-client")).await;

    assert_eq!(response.get_error(), (401, "unauthorized"));
}

#[tokio::test]
async fn refuses_another_issuer() {
    let response = sign_in_with_claim("iss", json!("https://issuer.example")).await;

    assert_eq!(response.status, 401);
}

#[tokio::test]
async fn refuses_an_expired_id_token() {
    let response = sign_in_with_claim("exp", json!(Utc::now().timestamp() - 1)).await;

    assert_eq!(response.status, 401);
}

#[tokio::test]
async fn refuses_another_nonce() {
    let response = sign_in_with_claim("nonce", json!("another-nonce")).await;

    assert_eq!(response.status, 401);
}

#[tokio::test]
async fn refuses_an_id_token_without_a_nonce() {
    let response = sign_in_with_claim("nonce", Value::Null).await;

    assert_eq!(response.status, 401);
}

#[tokio::test]
async fn refuses_a_signature_by_another_key_with_the_same_id() {
    let app = TestApp::start().await;
    let id_token = generate_rsa_key(GOOGLE_KEY.id).sign_claims(&build_claims("student"));

    assert_eq!(app.client.post_id_token(&id_token).await.status, 401);
}

#[tokio::test]
async fn refuses_the_development_id_token() {
    let app = TestApp::start().await;

    assert_eq!(app.client.post_id_token("dev:student").await.status, 401);
}
