use std::collections::HashSet;

use reqwest::Method;
use tokio::task::JoinHandle;

use crate::support::{
    TestApp, TestUser,
    records::{build_note, build_notes},
    send_request,
};

fn spawn_writer(user: TestUser, writer_index: usize) -> JoinHandle<()> {
    tokio::spawn(async move {
        for batch_index in 0..25 {
            let records = build_notes(&format!("{writer_index}-{batch_index}"), 3);
            user.save_records(&records).await;
        }
    })
}

#[tokio::test]
async fn returns_only_changes_after_the_cursor() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(&build_notes("note", 3)).await;
    let mut cursor = 0;
    user.pull_records_after(&mut cursor).await;
    let changes = [build_note("note-0", 2, "edited")];

    user.save_records(&changes).await;

    assert_eq!(user.pull_records_after(&mut cursor).await, changes);
}

#[tokio::test]
async fn returns_an_old_edit_that_was_pushed_late() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(&[build_note("online", 10, "text")]).await;
    let mut cursor = 0;
    user.pull_records_after(&mut cursor).await;
    let changes = [build_note("offline", 9, "text")];

    user.save_records(&changes).await;

    assert_eq!(user.pull_records_after(&mut cursor).await, changes);
}

#[tokio::test]
async fn returns_nothing_from_another_account() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let other_user = app.sign_in("other_student").await;

    user.save_records(&build_notes("student", 2)).await;
    other_user
        .save_records(&build_notes("other_student", 2))
        .await;

    assert_eq!(user.pull_records().await, build_notes("student", 2));
}

#[tokio::test]
async fn page_holds_at_most_2000_records() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(&build_notes("first", 3)).await;
    user.save_records(&build_notes("second", 2000)).await;

    let page = user.pull_page(0).await;

    assert_eq!(page["records"].as_array().unwrap().len(), 2000);
}

#[tokio::test]
async fn page_holds_at_most_limit_records() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(&build_notes("note", 3)).await;

    let response = user.get("/sync/pull?since=0&limit=2").await;

    assert_eq!(response.json["records"].as_array().unwrap().len(), 2);
}

#[tokio::test]
async fn limit_outside_1_to_2000_is_refused() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    for limit in [0, 2001] {
        let response = user.get(&format!("/sync/pull?since=0&limit={limit}")).await;

        assert_eq!(response.get_error(), (400, "invalid_request"), "{limit}");
    }
}

#[tokio::test]
async fn paging_inside_a_batch_misses_no_record() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let batches = [
        build_notes("first", 3),
        build_notes("second", 2000),
        build_notes("third", 160),
    ];

    for batch in &batches {
        user.save_records(batch).await;
    }

    assert_eq!(user.pull_records().await, batches.concat());
}

#[tokio::test]
async fn page_of_large_records_ends_early() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let text = "अ".repeat(20_000);
    let records: Vec<_> = (0..40)
        .map(|index| build_note(&index.to_string(), 1, &text))
        .collect();

    for batch in records.chunks(20) {
        user.save_records(batch).await;
    }

    assert_eq!(user.pull_page(0).await["hasMore"], true);
}

#[tokio::test]
async fn page_is_compressed() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.save_records(&build_notes("note", 100)).await;

    let request = user.build_request(Method::GET, "/sync/pull?since=0");
    let response = send_request(request.header("accept-encoding", "gzip")).await;

    assert_eq!(response.headers["content-encoding"], "gzip");
}

#[tokio::test]
async fn malformed_cursor_is_refused() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    for query in [
        "",
        "since=",
        "since=abc",
        "since=-1",
        "since=1.5",
        "since=99999999999999999999",
    ] {
        let response = user.get(&format!("/sync/pull?{query}")).await;

        assert_eq!(response.get_error(), (400, "invalid_request"), "{query}");
    }
}

#[tokio::test]
async fn polling_reader_misses_no_record_of_concurrent_pushes() {
    let app = TestApp::start().await;
    let second_instance = app.start_second_instance().await;
    let devices = [
        app.sign_in("student").await,
        second_instance.sign_in("student").await,
    ];
    let reader = &devices[0];
    let writers: Vec<_> = (0..8)
        .map(|index| spawn_writer(devices[index % 2].clone(), index))
        .collect();

    let mut cursor = 0;
    let mut records = Vec::new();
    while !writers.iter().all(JoinHandle::is_finished) {
        records.extend(reader.pull_records_after(&mut cursor).await);
    }
    records.extend(reader.pull_records_after(&mut cursor).await);

    let ids: HashSet<_> = records.iter().map(|record| &record["id"]).collect();
    assert_eq!(ids.len(), 600);
}
