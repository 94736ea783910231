use std::net::SocketAddr;

use reqwest::{Client, Method, RequestBuilder, header::HeaderMap, redirect};
use serde_json::{Value, json};

use super::google::NONCE;

#[derive(Clone)]
pub struct ApiClient {
    pub address: SocketAddr,
    http_client: Client,
}

pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Vec<u8>,
    /// `Value::Null` when the body is not JSON.
    pub json: Value,
}

impl ApiClient {
    pub fn new(address: SocketAddr) -> Self {
        let builder = Client::builder()
            .no_proxy()
            .redirect(redirect::Policy::none());
        Self {
            address,
            http_client: builder.build().unwrap(),
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.http_client
            .request(method, format!("http://{}{path}", self.address))
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: &Value) -> TestResponse {
        send_request(self.build_request(Method::POST, path).json(body)).await
    }

    pub async fn post_id_token(&self, id_token: &str) -> TestResponse {
        let body = json!({ "idToken": id_token, "nonce": NONCE });
        self.post("/auth/google", &body).await
    }
}

impl TestResponse {
    /// Returns the status and the `code` of the error body.
    pub fn get_error(&self) -> (u16, &str) {
        (self.status, self.json["code"].as_str().unwrap_or_default())
    }

    pub fn get_string(&self, field: &str) -> String {
        let value = self.json[field].as_str();
        value
            .unwrap_or_else(|| panic!("no {field} in {}", self.json))
            .to_owned()
    }
}

pub async fn send_request(request: RequestBuilder) -> TestResponse {
    let response = request.send().await.unwrap();
    let status = response.status().as_u16();
    let headers = response.headers().clone();
    let body = response.bytes().await.unwrap().to_vec();
    let json = serde_json::from_slice(&body).unwrap_or_default();
    TestResponse {
        status,
        headers,
        body,
        json,
    }
}
