use crate::support::{TestApp, process::build_command};

async fn finish_restore(app: &TestApp, deleted_account_ids: &[&str]) {
    let mut command = build_command(app, &[]);
    command.arg("finish-restore").args(deleted_account_ids);
    assert!(command.output().await.unwrap().status.success());
}

#[tokio::test]
async fn finishing_a_restore_replaces_the_sync_epoch() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;
    let previous_page = user.pull_page(0).await;

    finish_restore(&app, &[]).await;

    assert_ne!(
        user.pull_page(0).await["syncEpoch"],
        previous_page["syncEpoch"]
    );
}

#[tokio::test]
async fn finishing_a_restore_repeats_deletions() {
    let app = TestApp::start().await;
    let user = app.sign_in("student").await;

    finish_restore(&app, &[&user.account_id]).await;

    assert_eq!(user.get("/sync/pull?since=0").await.status, 410);
}
