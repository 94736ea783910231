use futures_util::{SinkExt, StreamExt};
use serde_json::json;
use tokio::net::TcpStream;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async, tungstenite::Message};

use super::{ApiClient, TestUser, wait_for};

#[derive(Debug, PartialEq)]
pub enum SocketEvent {
    Changed,
    Closed(u16),
}

pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestSocket {
    pub async fn open(client: &ApiClient, first_message: &str) -> Self {
        let url = format!("ws://{}/sync/live", client.address);
        let (mut stream, _) = connect_async(url).await.unwrap();
        stream.send(Message::text(first_message)).await.unwrap();
        Self(stream)
    }

    pub async fn authenticate(client: &ApiClient, access_token: &str) -> Self {
        Self::open(client, &json!({ "accessToken": access_token }).to_string()).await
    }

    /// Authenticates as `user` and consumes the initial message.
    pub async fn subscribe(user: &TestUser) -> Self {
        let mut socket = Self::authenticate(&user.client, &user.access_token).await;
        assert_eq!(socket.receive_event().await, SocketEvent::Changed);
        socket
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        loop {
            if let SocketEvent::Closed(code) = self.receive_event().await {
                return code;
            }
        }
    }

    pub async fn receive_event(&mut self) -> SocketEvent {
        wait_for(async {
            loop {
                match self.0.next().await.unwrap().unwrap() {
                    Message::Ping(_) => {}
                    Message::Text(text) if text == r#"{"type":"changed"}"# => {
                        return SocketEvent::Changed;
                    }
                    Message::Close(Some(frame)) => return SocketEvent::Closed(frame.code.into()),
                    other => panic!("unexpected message {other:?}"),
                }
            }
        })
        .await
    }
}
