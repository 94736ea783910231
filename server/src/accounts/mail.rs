use crate::{
    error::{ApiError, ApiResult},
    services::Mail,
    state::AppState,
};

pub async fn send_deletion_link(state: &AppState, recipient: String, token: &str) -> ApiResult<()> {
    let mut link = state.config.public_url.clone();
    link.set_path("/confirm-deletion");
    link.query_pairs_mut().append_pair("token", token);
    let mail = Mail {
        recipient,
        subject: "Confirm that you want to delete your Smaran account",
        body: format!(include_str!("deletion_link.txt"), link = link),
    };
    send_mail(state, mail).await
}

pub async fn send_deletion_receipt(state: AppState, recipient: String) -> ApiResult<()> {
    let mail = Mail {
        recipient,
        subject: "Your Smaran account has been deleted",
        body: include_str!("deletion_receipt.txt").to_owned(),
    };
    send_mail(&state, mail).await
}

async fn send_mail(state: &AppState, mail: Mail) -> ApiResult<()> {
    let Some(mailer) = &state.services.mailer else {
        return Ok(());
    };
    mailer
        .send_mail(mail)
        .await
        .map_err(|error| ApiError::Unavailable("the mail server", error))
}
