use serde_json::{Value, json};

use crate::support::{
    MockResponse, TestApp, TestResponse,
    play::{EXPIRY_MILLISECONDS, PURCHASES_PATH, build_purchase},
};

fn get_acknowledge_path() -> String {
    format!("{PURCHASES_PATH}/subscriptions/premium_yearly/tokens/token-1:acknowledge")
}

async fn verify_with_response(app: &TestApp, store_response: MockResponse) -> TestResponse {
    app.set_play_response("token-1", store_response);
    let user = app.sign_in("student").await;
    user.verify_purchase("google_play", "token-1").await
}

async fn verify_with_field(app: &TestApp, pointer: &str, value: &str) -> TestResponse {
    let mut purchase = build_purchase();
    *purchase.pointer_mut(pointer).unwrap() = json!(value);
    verify_with_response(app, MockResponse::Ok(purchase)).await
}

async fn verify_unacknowledged_purchase(app: &TestApp) -> TestResponse {
    verify_with_field(
        app,
        "/acknowledgementState",
        "ACKNOWLEDGEMENT_STATE_PENDING",
    )
    .await
}

#[tokio::test]
async fn paid_states_grant_premium_until_the_expiry_time() {
    let app = TestApp::start().await;

    for state in ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"] {
        let state = format!("SUBSCRIPTION_STATE_{state}");
        let response = verify_with_field(&app, "/subscriptionState", &state).await;

        assert_eq!(
            response.json["premiumExpiresAt"], EXPIRY_MILLISECONDS,
            "{state}"
        );
    }
}

#[tokio::test]
async fn unpaid_states_are_not_confirmed() {
    let app = TestApp::start().await;

    for state in ["PENDING", "PAUSED", "ON_HOLD", "EXPIRED"] {
        let state = format!("SUBSCRIPTION_STATE_{state}");
        let response = verify_with_field(&app, "/subscriptionState", &state).await;

        assert_eq!(response.status, 422, "{state}");
    }
}

#[tokio::test]
async fn past_expiry_time_is_not_confirmed() {
    let app = TestApp::start().await;

    let response = verify_with_field(&app, "/lineItems/0/expiryTime", "2020-01-01T00:00:00Z").await;

    assert_eq!(response.get_error(), (422, "purchase_not_confirmed"));
}

#[tokio::test]
async fn another_product_is_not_confirmed() {
    let app = TestApp::start().await;

    let response = verify_with_field(&app, "/lineItems/0/productId", "other").await;

    assert_eq!(response.status, 422);
}

#[tokio::test]
async fn invalid_token_is_not_confirmed() {
    let app = TestApp::start().await;

    for status in [400, 404, 410] {
        let response = verify_with_response(&app, MockResponse::Error(status, Value::Null)).await;

        assert_eq!(response.status, 422, "{status}");
    }
}

#[tokio::test]
async fn store_failure_answers_503() {
    let app = TestApp::start().await;

    for status in [401, 403, 429, 500] {
        let response = verify_with_response(&app, MockResponse::Error(status, Value::Null)).await;

        assert_eq!(response.status, 503, "{status}");
    }
}

#[tokio::test]
async fn lookup_carries_the_service_account_token() {
    let app = TestApp::start().await;

    verify_with_response(&app, MockResponse::Ok(build_purchase())).await;

    let path = format!("{PURCHASES_PATH}/subscriptionsv2/tokens/token-1");
    let headers = &app.services.get_requests(&path)[0].headers;
    assert_eq!(headers["authorization"], "Bearer play-access-token");
}

#[tokio::test]
async fn token_with_url_syntax_cannot_alias_a_claimed_purchase() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    app.buy_premium(&app.sign_in("other_student").await).await;

    for alias in ["token-1?a", "token-1#a", "a/../token-1", "token%2D1"] {
        let response = user.verify_purchase("google_play", alias).await;

        assert_eq!(response.status, 422, "{alias}");
    }
}

#[tokio::test]
async fn new_purchase_is_acknowledged() {
    let app = TestApp::start().await;
    app.services
        .set_response(&get_acknowledge_path(), MockResponse::Ok(json!({})));

    verify_unacknowledged_purchase(&app).await;

    assert_eq!(app.services.get_requests(&get_acknowledge_path()).len(), 1);
}

#[tokio::test]
async fn failed_acknowledgement_answers_503() {
    let app = TestApp::start().await;
    app.services
        .set_response(&get_acknowledge_path(), MockResponse::Error(500, json!({})));

    assert_eq!(verify_unacknowledged_purchase(&app).await.status, 503);
}
