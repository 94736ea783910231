use crate::support::{
    TestApp,
    records::build_notes,
    socket::{
        SocketEvent::{Changed, Closed},
        TestSocket,
    },
};

#[tokio::test]
async fn announces_a_change_after_authentication() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    let mut socket = TestSocket::authenticate(&app.client, &user.access_token).await;

    assert_eq!(socket.receive_event().await, Changed);
}

#[tokio::test]
async fn announces_a_push() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let mut socket = TestSocket::subscribe(&user).await;

    user.save_records(&build_notes("note", 1)).await;

    assert_eq!(socket.receive_event().await, Changed);
}

#[tokio::test]
async fn announces_a_push_to_another_instance() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let second_instance = app.start_second_instance().await;
    let mut socket = TestSocket::subscribe(&second_instance.sign_in("student").await).await;

    user.save_records(&build_notes("note", 1)).await;

    assert_eq!(socket.receive_event().await, Changed);
}

#[tokio::test]
async fn announces_a_premium_change() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let mut socket = TestSocket::subscribe(&user).await;

    app.buy_premium(&user).await;

    assert_eq!(socket.receive_event().await, Changed);
}

#[tokio::test]
async fn announces_a_change_after_the_listen_connection_reconnects() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let mut socket = TestSocket::subscribe(&user).await;

    app.database.terminate_listen_connections().await;

    assert_eq!(socket.receive_event().await, Changed);
}

#[tokio::test]
async fn does_not_announce_the_push_of_another_account() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let other_user = app.sign_in("other_student").await;
    let mut socket = TestSocket::subscribe(&user).await;

    other_user.save_records(&build_notes("note", 1)).await;
    // Events arrive in order, so a wrong announcement would precede this deletion.
    user.delete_account().await;

    assert_ne!(socket.receive_event().await, Changed);
}

#[tokio::test]
async fn closes_on_a_malformed_first_message() {
    let app = TestApp::start().await;

    let mut socket = TestSocket::open(&app.client, "not JSON").await;

    assert_eq!(socket.receive_event().await, Closed(4401));
}

#[tokio::test]
async fn closes_when_the_token_expires() {
    let app = TestApp::start_with(&[("ACCESS_TOKEN_LIFETIME_SECONDS", "3")]).await;
    let user = app.sign_in("student").await;

    let mut socket = TestSocket::authenticate(&app.client, &user.access_token).await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[tokio::test]
async fn closes_when_the_account_is_deleted_on_another_instance() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let second_instance = app.start_second_instance().await;
    let mut socket = TestSocket::subscribe(&second_instance.sign_in("student").await).await;

    user.delete_account().await;

    assert_eq!(socket.receive_event().await, Closed(4410));
}

#[tokio::test]
async fn closes_for_an_account_that_was_already_deleted() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    user.delete_account().await;

    let mut socket = TestSocket::authenticate(&app.client, &user.access_token).await;

    assert_eq!(socket.receive_event().await, Closed(4410));
}
