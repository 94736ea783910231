use serde_json::{Value, json};

use crate::support::{MockResponse, TestApp, TestResponse};

const COMPLETIONS_PATH: &str = "/v1/chat/completions";

fn build_completion(content: &str, finish_reason: &str) -> MockResponse {
    let choice = json!({ "message": { "content": content }, "finish_reason": finish_reason });
    MockResponse::Ok(json!({ "choices": [choice] }))
}

async fn request_note(app: &TestApp, ai_response: MockResponse) -> TestResponse {
    app.services.set_response(COMPLETIONS_PATH, ai_response);
    let body = json!({ "kind": "next_topic", "topicTitle": "Lenses", "chapterTitle": "Optics" });
    let user = app.sign_in("student").await;
    user.post("/suggest/rephrase", &body).await
}

async fn get_status_for(ai_response: MockResponse) -> u16 {
    let app = TestApp::start().await;
    request_note(&app, ai_response).await.status
}

#[tokio::test]
async fn returns_the_trimmed_completion() {
    let app = TestApp::start().await;

    let response = request_note(&app, build_completion("\nKeep going. ", "stop")).await;

    assert_eq!(response.json, json!({ "note": "Keep going." }));
}

#[tokio::test]
async fn prompt_holds_only_the_kind_and_titles() {
    let app = TestApp::start().await;

    request_note(&app, build_completion("Keep going.", "stop")).await;

    let requests = app.services.get_requests(COMPLETIONS_PATH);
    let body: Value = requests[0].body.parse().unwrap();
    assert_eq!(
        body["messages"][1]["content"],
        "Task: study the next topic of the current chapter\nTopic: Lenses\nChapter: Optics"
    );
}

#[tokio::test]
async fn answers_503_for_a_truncated_completion() {
    assert_eq!(
        get_status_for(build_completion("Keep", "length")).await,
        503
    );
}

#[tokio::test]
async fn answers_503_for_an_empty_completion() {
    assert_eq!(get_status_for(build_completion(" ", "stop")).await, 503);
}

#[tokio::test]
async fn answers_503_for_a_long_completion() {
    let completion = build_completion(&"a".repeat(201), "stop");

    assert_eq!(get_status_for(completion).await, 503);
}

#[tokio::test]
async fn answers_503_instead_of_an_upstream_401() {
    let refusal = MockResponse::Error(401, json!({ "error": { "code": 401 } }));

    assert_eq!(get_status_for(refusal).await, 503);
}

#[tokio::test]
async fn answers_503_when_the_service_does_not_respond() {
    assert_eq!(get_status_for(MockResponse::Unanswered).await, 503);
}

#[tokio::test]
async fn returns_no_note_when_no_service_is_configured() {
    let app = TestApp::start_with(&[("AI_BASE_URL", "")]).await;

    let response = request_note(&app, build_completion("Keep going.", "stop")).await;

    assert_eq!(response.json, json!({ "note": null }));
}
