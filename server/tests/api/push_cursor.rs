use crate::support::{
    TestApp,
    records::{build_note, build_notes},
};

#[tokio::test]
async fn previous_cursor_is_that_of_a_complete_pull_before_the_push() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(&build_notes("earlier", 3)).await;
    let page = user.pull_page(0).await;

    let response = user.push_records(&build_notes("pushed", 2)).await;

    assert_eq!(response.json["previousCursor"], page["cursor"]);
}

#[tokio::test]
async fn pull_from_the_push_cursor_returns_only_later_records() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let response = user.push_records(&build_notes("pushed", 2)).await;
    let mut cursor = response.json["cursor"].as_i64().unwrap();
    user.save_records(&[build_note("later", 1, "text")]).await;

    let records = user.pull_records_after(&mut cursor).await;

    assert_eq!(records, [build_note("later", 1, "text")]);
}

#[tokio::test]
async fn push_without_a_valid_record_does_not_move_the_cursor() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(&build_notes("earlier", 3)).await;

    let response = user.push_records(&[build_note("", 1, "text")]).await;

    assert_eq!(response.json["previousCursor"], 3);
    assert_eq!(response.json["cursor"], 3);
}
