use serde_json::{Value, json};
use smaran_server::jobs::Job;

use crate::support::{
    MockResponse, TestApp, TestUser,
    play::{EXPIRY_MILLISECONDS, build_purchase},
};

async fn get_expiry(user: &TestUser) -> Option<i64> {
    user.pull_page(0).await["premiumExpiresAt"].as_i64()
}

async fn get_epoch(user: &TestUser) -> Value {
    user.pull_page(0).await["syncEpoch"].clone()
}

async fn recheck_next_day(app: &TestApp, store_response: MockResponse) {
    app.set_play_response("token-1", store_response);
    let sql = "UPDATE purchases SET checked_at = now() - interval '25 hours'";
    app.database.execute_sql(sql).await;
    app.run_job(Job::RecheckPurchases).await;
}

async fn replace_purchase(app: &TestApp, user: &TestUser) {
    let mut purchase = build_purchase();
    purchase["linkedPurchaseToken"] = json!("token-1");
    app.set_play_response("token-2", MockResponse::Ok(purchase));
    user.verify_purchase("google_play", "token-2").await;
}

#[tokio::test]
async fn entitlement_reaches_a_second_device() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    app.buy_premium(&user).await;

    let second_device = app.sign_in("student").await;
    assert_eq!(get_expiry(&second_device).await, Some(EXPIRY_MILLISECONDS));
}

#[tokio::test]
async fn forged_billing_result_grants_nothing() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let body = json!({
        "store": "google_play",
        "purchaseToken": "dev:forged",
        "isPremium": true,
        "expiresAt": EXPIRY_MILLISECONDS,
    });

    user.post("/premium/verify", &body).await;

    assert_eq!(get_expiry(&user).await, None);
}

#[tokio::test]
async fn purchase_of_another_account_is_refused() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    app.buy_premium(&app.sign_in("other_student").await).await;

    let response = user.verify_purchase("google_play", "token-1").await;

    assert_eq!(response.get_error(), (409, "purchase_already_claimed"));
}

#[tokio::test]
async fn unconfigured_store_answers_503() {
    let overrides = [
        ("PLAY_PACKAGE_NAME", ""),
        ("PLAY_SERVICE_ACCOUNT_FILE", ""),
        ("PLAY_API_URL", ""),
    ];
    let app = TestApp::start_with(&overrides).await;
    let user = app.sign_in("student").await;

    let response = user.verify_purchase("google_play", "token-1").await;

    assert_eq!(response.get_error(), (503, "service_unavailable"));
}

#[tokio::test]
async fn becoming_premium_replaces_the_sync_epoch() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let free_epoch = get_epoch(&user).await;

    app.buy_premium(&user).await;

    assert_ne!(get_epoch(&user).await, free_epoch);
}

#[tokio::test]
async fn renewal_keeps_the_sync_epoch() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    app.buy_premium(&user).await;
    let premium_epoch = get_epoch(&user).await;
    let mut renewal = build_purchase();
    renewal["lineItems"][0]["expiryTime"] = json!("2101-01-01T00:00:00Z");

    recheck_next_day(&app, MockResponse::Ok(renewal)).await;

    assert_eq!(get_epoch(&user).await, premium_epoch);
}

#[tokio::test]
async fn replaced_purchase_stops_granting_premium() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    app.buy_premium(&user).await;

    replace_purchase(&app, &app.sign_in("other_student").await).await;

    assert_eq!(get_expiry(&user).await, None);
}

#[tokio::test]
async fn replaced_purchase_cannot_be_restored() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    app.buy_premium(&user).await;
    replace_purchase(&app, &app.sign_in("other_student").await).await;

    let response = user.verify_purchase("google_play", "token-1").await;

    assert_eq!(response.status, 422);
}

#[tokio::test]
async fn recheck_applies_a_renewal() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    app.buy_premium(&user).await;
    let mut renewal = build_purchase();
    renewal["lineItems"][0]["expiryTime"] = json!("2101-01-01T00:00:00Z");

    recheck_next_day(&app, MockResponse::Ok(renewal)).await;

    assert_eq!(get_expiry(&user).await, Some(4_133_980_800_000));
}

#[tokio::test]
async fn recheck_ends_a_refunded_purchase() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    app.buy_premium(&user).await;
    let mut refund = build_purchase();
    refund["subscriptionState"] = json!("SUBSCRIPTION_STATE_EXPIRED");

    recheck_next_day(&app, MockResponse::Ok(refund)).await;

    assert_eq!(get_expiry(&user).await, None);
}

#[tokio::test]
async fn recheck_keeps_the_entitlement_during_a_store_outage() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    app.buy_premium(&user).await;

    recheck_next_day(&app, MockResponse::Error(503, json!({}))).await;

    assert_eq!(get_expiry(&user).await, Some(EXPIRY_MILLISECONDS));
}

#[tokio::test]
async fn recheck_skips_a_purchase_that_was_checked_today() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    app.buy_premium(&user).await;
    app.set_play_response("token-1", MockResponse::Error(410, json!({})));

    app.run_job(Job::RecheckPurchases).await;

    assert_eq!(get_expiry(&user).await, Some(EXPIRY_MILLISECONDS));
}

#[tokio::test]
async fn recheck_asks_hourly_about_a_purchase_that_just_expired() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    app.buy_premium(&user).await;
    let sql = "UPDATE accounts SET premium_expires_at = now();
        UPDATE purchases SET expires_at = now(), checked_at = now() - interval '1 hour'";
    app.database.execute_sql(sql).await;

    app.run_job(Job::RecheckPurchases).await;

    assert_eq!(get_expiry(&user).await, Some(EXPIRY_MILLISECONDS));
}
