use reqwest::Method;
use smaran_server::jobs::Job;

use crate::support::{TestApp, send_request};

/// Submits a form and returns the page that it redirects to.
async fn submit_form(app: &TestApp, path: &str, fields: &[(&str, &str)]) -> String {
    let request = app.client.build_request(Method::POST, path).form(fields);
    let response = send_request(request).await;
    response.headers["location"].to_str().unwrap().to_owned()
}

async fn request_link(app: &TestApp, email: &str) -> String {
    submit_form(app, "/delete-account", &[("email", email)]).await
}

/// Creates an account and returns the path and query of the link that is mailed for it.
async fn receive_link(app: &TestApp) -> String {
    app.sign_in("student").await;
    request_link(app, "student@example.com").await;
    let messages = app.collect_mail().await;
    let mut lines = messages[0].lines();
    let link = lines.find_map(|line| line.strip_prefix("https://smaran.example"));
    link.unwrap().to_owned()
}

async fn expire_links(app: &TestApp) {
    let sql = "UPDATE deletion_tokens SET expires_at = now() - interval '1 minute'";
    app.database.execute_sql(sql).await;
}

#[tokio::test]
async fn every_page_is_served_as_html() {
    let app = TestApp::start().await;
    let paths = [
        "/privacy",
        "/terms",
        "/delete-account",
        "/deletion-requested",
        "/confirm-deletion?token=1",
        "/account-deleted",
        "/deletion-link-expired",
        "/deletion-unavailable",
    ];

    for path in paths {
        let response = app.client.get(path).await;

        assert_eq!(response.headers["content-type"], "text/html", "{path}");
    }
}

#[tokio::test]
async fn opening_the_link_deletes_nothing() {
    let app = TestApp::start().await;
    let link = receive_link(&app).await;

    app.client.get(&link).await;

    assert_eq!(app.database.count_rows("accounts").await, 1);
}

#[tokio::test]
async fn confirmation_page_sends_no_referrer() {
    let app = TestApp::start().await;

    let response = app.client.get("/confirm-deletion?token=1").await;

    assert_eq!(response.headers["referrer-policy"], "no-referrer");
}

#[tokio::test]
async fn confirming_deletes_the_account() {
    let app = TestApp::start().await;
    let link = receive_link(&app).await;

    submit_form(&app, &link, &[]).await;

    assert_eq!(app.database.count_rows("accounts").await, 0);
}

#[tokio::test]
async fn link_works_once() {
    let app = TestApp::start().await;
    let link = receive_link(&app).await;

    let first_page = submit_form(&app, &link, &[]).await;
    app.sign_in("student").await;
    let second_page = submit_form(&app, &link, &[]).await;

    assert_eq!(
        [first_page, second_page],
        ["/account-deleted", "/deletion-link-expired"]
    );
}

#[tokio::test]
async fn expired_link_is_refused() {
    let app = TestApp::start().await;
    let link = receive_link(&app).await;
    expire_links(&app).await;

    let page = submit_form(&app, &link, &[]).await;

    assert_eq!(page, "/deletion-link-expired");
}

#[tokio::test]
async fn job_deletes_expired_links() {
    let app = TestApp::start().await;
    receive_link(&app).await;
    expire_links(&app).await;

    app.run_job(Job::DeleteExpiredTokens).await;

    assert_eq!(app.database.count_rows("deletion_tokens").await, 0);
}

#[tokio::test]
async fn response_does_not_reveal_whether_an_address_has_an_account() {
    let app = TestApp::start().await;
    app.sign_in("student").await;

    for email in ["student@example.com", "unknown@example.com"] {
        assert_eq!(request_link(&app, email).await, "/deletion-requested");
    }
}

#[tokio::test]
async fn address_without_an_account_gets_no_mail() {
    let app = TestApp::start().await;
    app.sign_in("student").await;

    request_link(&app, "unknown@example.com").await;

    assert_eq!(app.collect_mail().await.len(), 0);
}

#[tokio::test]
async fn address_matches_despite_case_and_spaces() {
    let app = TestApp::start().await;
    app.sign_in("student").await;

    request_link(&app, " Student@Example.com ").await;

    assert_eq!(app.collect_mail().await.len(), 1);
}

#[tokio::test]
async fn address_gets_at_most_three_links_in_an_hour() {
    let app = TestApp::start().await;
    app.sign_in("student").await;

    for _ in 0..5 {
        request_link(&app, "student@example.com").await;
    }

    assert_eq!(app.collect_mail().await.len(), 3);
}

#[tokio::test]
async fn page_promises_no_link_when_mail_is_off() {
    let app = TestApp::start_with(&[("SMTP_URL", ""), ("MAIL_SENDER", "")]).await;

    let page = request_link(&app, "student@example.com").await;

    assert_eq!(page, "/deletion-unavailable");
}
