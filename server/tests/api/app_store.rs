use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use serde_json::{Value, json};

use crate::support::{
    MockResponse, TestApp, TestResponse, keys::APP_STORE_KEY, settings::PRODUCT_ID,
};

const PRODUCTION_PATH: &str = "/production/inApps/v1/subscriptions/1002";
const SANDBOX_PATH: &str = "/sandbox/inApps/v1/subscriptions/1002";
const EXPIRES_DATE: i64 = 4_102_444_800_000;
const GRACE_PERIOD_EXPIRES_DATE: i64 = 4_103_000_000_000;

fn build_transaction() -> Value {
    json!({ "bundleId": "app.smaran", "productId": PRODUCT_ID, "expiresDate": EXPIRES_DATE })
}

fn build_status(status: u8, transaction: &Value) -> MockResponse {
    let renewal = json!({ "gracePeriodExpiresDate": GRACE_PERIOD_EXPIRES_DATE });
    let last_transaction = json!({
        "status": status,
        "originalTransactionId": "1001",
        "signedTransactionInfo": APP_STORE_KEY.sign_claims(transaction),
        "signedRenewalInfo": APP_STORE_KEY.sign_claims(&renewal),
    });
    MockResponse::Ok(json!({ "data": [{ "lastTransactions": [last_transaction] }] }))
}

fn build_not_found() -> MockResponse {
    MockResponse::Error(404, json!({ "errorCode": 4_040_010 }))
}

async fn verify_with_response(app: &TestApp, store_response: MockResponse) -> TestResponse {
    app.services.set_response(PRODUCTION_PATH, store_response);
    let user = app.sign_in("student").await;
    user.verify_purchase("app_store", "1002").await
}

async fn verify_with_field(name: &str, value: Value) -> TestResponse {
    let mut transaction = build_transaction();
    transaction[name] = value;
    verify_with_response(&TestApp::start().await, build_status(1, &transaction)).await
}

#[tokio::test]
async fn active_subscription_grants_premium_until_it_expires() {
    let app = TestApp::start().await;

    let response = verify_with_response(&app, build_status(1, &build_transaction())).await;

    assert_eq!(response.json["premiumExpiresAt"], EXPIRES_DATE);
}

#[tokio::test]
async fn grace_period_grants_premium_until_it_ends() {
    let app = TestApp::start().await;

    let response = verify_with_response(&app, build_status(4, &build_transaction())).await;

    assert_eq!(response.json["premiumExpiresAt"], GRACE_PERIOD_EXPIRES_DATE);
}

#[tokio::test]
async fn unpaid_statuses_are_not_confirmed() {
    let app = TestApp::start().await;

    for status in [2, 3, 5] {
        let response = verify_with_response(&app, build_status(status, &build_transaction())).await;

        assert_eq!(response.status, 422, "{status}");
    }
}

#[tokio::test]
async fn another_bundle_is_not_confirmed() {
    let response = verify_with_field("bundleId", json!("app.other")).await;

    assert_eq!(response.status, 422);
}

#[tokio::test]
async fn another_product_is_not_confirmed() {
    let response = verify_with_field("productId", json!("other")).await;

    assert_eq!(response.status, 422);
}

#[tokio::test]
async fn revoked_transaction_is_not_confirmed() {
    let response = verify_with_field("revocationDate", json!(1000)).await;

    assert_eq!(response.status, 422);
}

#[tokio::test]
async fn transaction_unknown_in_production_is_found_in_the_sandbox() {
    let app = TestApp::start().await;
    app.services
        .set_response(SANDBOX_PATH, build_status(1, &build_transaction()));

    let response = verify_with_response(&app, build_not_found()).await;

    assert_eq!(response.json["premiumExpiresAt"], EXPIRES_DATE);
}

#[tokio::test]
async fn transaction_unknown_in_both_environments_is_not_confirmed() {
    let app = TestApp::start().await;
    app.services.set_response(SANDBOX_PATH, build_not_found());

    let response = verify_with_response(&app, build_not_found()).await;

    assert_eq!(response.status, 422);
}

#[tokio::test]
async fn another_transaction_of_a_claimed_subscription_is_refused() {
    let app = TestApp::start().await;
    let status = build_status(1, &build_transaction());
    app.services
        .set_response("/production/inApps/v1/subscriptions/1003", status.clone());
    let other_user = app.sign_in("other_student").await;
    other_user.verify_purchase("app_store", "1003").await;

    assert_eq!(verify_with_response(&app, status).await.status, 409);
}

#[tokio::test]
async fn store_failure_answers_503() {
    let app = TestApp::start().await;

    for status in [401, 429, 500] {
        let response = verify_with_response(&app, MockResponse::Error(status, Value::Null)).await;

        assert_eq!(response.status, 503, "{status}");
    }
}

#[tokio::test]
async fn lookup_carries_a_token_signed_for_the_app() {
    let app = TestApp::start().await;
    let key = DecodingKey::from_jwk(&APP_STORE_KEY.to_public_jwk()).unwrap();
    let mut validation = Validation::new(Algorithm::ES256);
    validation.set_audience(&["appstoreconnect-v1"]);
    validation.set_issuer(&["test-issuer"]);
    validation.set_required_spec_claims(&["aud", "iss", "exp"]);

    verify_with_response(&app, build_status(1, &build_transaction())).await;

    let request = &app.services.get_requests(PRODUCTION_PATH)[0];
    let authorization = request.headers["authorization"].to_str().unwrap();
    let token = authorization.strip_prefix("Bearer ").unwrap();
    let decoded = jsonwebtoken::decode::<Value>(token, &key, &validation).unwrap();
    assert_eq!(decoded.claims["bid"], "app.smaran");
}
