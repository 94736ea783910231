use std::{
    io,
    sync::{Arc, Mutex},
};

use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};

type Messages = Arc<Mutex<Vec<String>>>;

/// A local SMTP server that accepts and records every message.
pub struct SmtpSink {
    pub url: String,
    messages: Messages,
}

impl SmtpSink {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let sink = Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            messages: Messages::default(),
        };
        let messages = sink.messages.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(handle_connection(stream, messages.clone()));
            }
        });
        sink
    }

    pub fn get_messages(&self) -> Vec<String> {
        self.messages.lock().unwrap().clone()
    }
}

async fn handle_connection(mut stream: TcpStream, messages: Messages) -> io::Result<()> {
    let (reader, mut writer) = stream.split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut message = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message += &format!("{line}\n");
            }
            // Reverses the quoted-printable encoding that a long link gets.
            let message = message.replace("=\n", "").replace("=3D", "=");
            messages.lock().unwrap().push(message);
        }
        writer.write_all(b"250 ok\r\n").await?;
    }
    Ok(())
}
