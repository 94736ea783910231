use serde_json::json;

use crate::support::{
    MockResponse, TestApp, TestResponse,
    google::{KEYS_PATH, build_claims, build_key_set},
    keys::{GOOGLE_KEY, NEXT_GOOGLE_KEY, SigningKey},
};

async fn sign_in_with_key(app: &TestApp, key: &SigningKey) -> TestResponse {
    let id_token = key.sign_claims(&build_claims("student"));
    app.client.post_id_token(&id_token).await
}

fn publish_key(app: &TestApp, key: &SigningKey, max_age_seconds: u32) {
    app.services
        .set_response(KEYS_PATH, build_key_set(key, max_age_seconds));
}

fn start_outage(app: &TestApp) {
    app.services
        .set_response(KEYS_PATH, MockResponse::Error(500, json!({})));
}

#[tokio::test]
async fn caches_keys_within_their_max_age() {
    let app = TestApp::start().await;

    app.sign_in("student").await;
    app.sign_in("other_student").await;

    assert_eq!(app.services.get_requests(KEYS_PATH).len(), 1);
}

#[tokio::test]
async fn refuses_a_withdrawn_key_after_its_max_age() {
    let app = TestApp::start().await;
    publish_key(&app, &GOOGLE_KEY, 0);
    app.sign_in("student").await;

    publish_key(&app, &NEXT_GOOGLE_KEY, 3600);

    assert_eq!(sign_in_with_key(&app, &GOOGLE_KEY).await.status, 401);
}

#[tokio::test]
async fn accepts_a_rotated_key_before_the_cache_expires() {
    let app = TestApp::start().await;
    app.sign_in("student").await;

    publish_key(&app, &NEXT_GOOGLE_KEY, 3600);

    assert_eq!(sign_in_with_key(&app, &NEXT_GOOGLE_KEY).await.status, 200);
}

#[tokio::test]
async fn fetches_once_for_a_repeated_unknown_key_id() {
    let app = TestApp::start().await;
    app.sign_in("student").await;

    for _ in 0..3 {
        sign_in_with_key(&app, &NEXT_GOOGLE_KEY).await;
    }

    assert_eq!(app.services.get_requests(KEYS_PATH).len(), 2);
}

#[tokio::test]
async fn answers_503_when_keys_cannot_be_fetched() {
    let app = TestApp::start().await;
    start_outage(&app);

    let response = sign_in_with_key(&app, &GOOGLE_KEY).await;

    assert_eq!(response.get_error(), (503, "service_unavailable"));
}

#[tokio::test]
async fn keeps_cached_keys_after_a_failed_fetch() {
    let app = TestApp::start().await;
    app.sign_in("student").await;
    start_outage(&app);

    sign_in_with_key(&app, &NEXT_GOOGLE_KEY).await;

    assert_eq!(sign_in_with_key(&app, &GOOGLE_KEY).await.status, 200);
}

#[tokio::test]
async fn recovers_after_an_outage() {
    let app = TestApp::start().await;
    start_outage(&app);
    sign_in_with_key(&app, &GOOGLE_KEY).await;

    publish_key(&app, &GOOGLE_KEY, 3600);

    assert_eq!(sign_in_with_key(&app, &GOOGLE_KEY).await.status, 200);
}
