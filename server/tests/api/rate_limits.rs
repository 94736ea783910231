use reqwest::Method;

use crate::support::{TestApp, TestResponse, send_request};

const ACCOUNT_LIMIT: (&str, &str) = ("ACCOUNT_REQUESTS_PER_MINUTE", "1");
const ADDRESS_LIMIT: (&str, &str) = ("ADDRESS_REQUESTS_PER_MINUTE", "1");
const ONE_PROXY: (&str, &str) = ("TRUSTED_PROXY_COUNT", "1");

async fn exceed_account_limit(app: &TestApp) -> TestResponse {
    let user = app.sign_in("student").await;
    user.pull_page(0).await;
    user.get("/sync/pull?since=0").await
}

async fn send_forwarded_request(app: &TestApp, forwarded_for: &str) -> u16 {
    let request = app
        .client
        .build_request(Method::GET, "/auth/google/callback");
    let response = send_request(request.header("x-forwarded-for", forwarded_for)).await;
    response.status
}

#[tokio::test]
async fn account_over_its_limit_gets_429() {
    let app = TestApp::start_with(&[ACCOUNT_LIMIT]).await;

    let response = exceed_account_limit(&app).await;

    assert_eq!(response.get_error(), (429, "rate_limited"));
}

#[tokio::test]
async fn refusal_says_when_to_retry() {
    let app = TestApp::start_with(&[ACCOUNT_LIMIT]).await;

    let response = exceed_account_limit(&app).await;

    let retry_after = response.headers["retry-after"].to_str().unwrap();
    assert!((1..=61).contains(&retry_after.parse().unwrap()));
}

#[tokio::test]
async fn limit_of_one_account_does_not_affect_another() {
    let app = TestApp::start_with(&[ACCOUNT_LIMIT]).await;
    let other_user = app.sign_in("other_student").await;

    exceed_account_limit(&app).await;

    assert_eq!(other_user.get("/sync/pull?since=0").await.status, 200);
}

#[tokio::test]
async fn address_limit_does_not_apply_to_authenticated_routes() {
    let app = TestApp::start_with(&[ADDRESS_LIMIT]).await;
    let user = app.sign_in("student").await;

    assert_eq!(user.get("/sync/pull?since=0").await.status, 200);
}

#[tokio::test]
async fn forwarded_header_is_ignored_without_a_trusted_proxy() {
    let app = TestApp::start_with(&[ADDRESS_LIMIT]).await;

    send_forwarded_request(&app, "192.0.2.1").await;

    assert_eq!(send_forwarded_request(&app, "192.0.2.2").await, 429);
}

#[tokio::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits() {
    let app = TestApp::start_with(&[ADDRESS_LIMIT, ONE_PROXY]).await;

    send_forwarded_request(&app, "192.0.2.1").await;

    assert_eq!(send_forwarded_request(&app, "192.0.2.2").await, 303);
}

#[tokio::test]
async fn entry_that_the_client_prepends_is_ignored() {
    let app = TestApp::start_with(&[ADDRESS_LIMIT, ONE_PROXY]).await;
    send_forwarded_request(&app, "192.0.2.1").await;

    let status = send_forwarded_request(&app, "192.0.2.2, 192.0.2.1").await;

    assert_eq!(status, 429);
}
