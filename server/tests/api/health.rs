use crate::support::TestApp;

#[tokio::test]
async fn readiness_fails_without_the_database() {
    let app = TestApp::start().await;

    app.state.database.close_by_ref().await.unwrap();

    assert_eq!(app.client.get("/ready").await.status, 503);
}

#[tokio::test]
async fn liveness_succeeds_without_the_database() {
    let app = TestApp::start().await;

    app.state.database.close_by_ref().await.unwrap();

    assert_eq!(app.client.get("/health").await.status, 200);
}
