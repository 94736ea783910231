use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use clap::Args;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
};
use secrecy::{ExposeSecret, SecretString};

use super::{Mail, Mailer};

/// lettre's own timeout covers only connecting.
const DELIVERY_TIMEOUT: Duration = Duration::from_secs(20);

#[derive(Args)]
#[group(requires_all = ["smtp_url", "mail_sender"])]
pub struct SmtpConfig {
    /// SMTP connection URL; unset disables mail
    #[arg(long, env, required = false, hide_env_values = true)]
    smtp_url: SecretString,

    /// From address of outgoing mail
    #[arg(long, env, required = false)]
    mail_sender: Mailbox,
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(config: SmtpConfig) -> anyhow::Result<Self> {
        let url = config.smtp_url.expose_secret();
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(url)
            .context("SMTP_URL is invalid")?
            .build();
        Ok(Self {
            transport,
            sender: config.mail_sender,
        })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        let message = Message::builder()
            .message_id(None)
            .from(self.sender.clone())
            .to(mail.recipient.parse()?)
            .subject(mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)?;
        tokio::time::timeout(DELIVERY_TIMEOUT, self.transport.send(message)).await??;
        Ok(())
    }
}
