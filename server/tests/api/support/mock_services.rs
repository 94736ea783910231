use std::{
    collections::HashMap,
    sync::{Arc, Mutex},
};

use axum::{
    Json, Router,
    extract::State,
    http::{HeaderMap, StatusCode, Uri, header},
    response::{IntoResponse, Response},
};
use serde_json::Value;
use tokio::net::TcpListener;

#[derive(Clone)]
pub enum MockResponse {
    Ok(Value),
    Cacheable { body: Value, max_age_seconds: u32 },
    Error(u16, Value),
    Unanswered,
}

#[derive(Clone)]
pub struct RecordedRequest {
    pub headers: HeaderMap,
    pub body: String,
}

#[derive(Default)]
struct Endpoint {
    response: Option<MockResponse>,
    requests: Vec<RecordedRequest>,
}

type Endpoints = Arc<Mutex<HashMap<String, Endpoint>>>;

/// One local HTTP server that answers for Google, both stores and the AI service.
pub struct MockServices {
    pub url: String,
    endpoints: Endpoints,
}

impl MockServices {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("http://{}", listener.local_addr().unwrap());
        let endpoints = Endpoints::default();
        let router = Router::new()
            .fallback(handle_request)
            .with_state(endpoints.clone());
        tokio::spawn(axum::serve(listener, router).into_future());
        Self { url, endpoints }
    }

    pub fn set_response(&self, path: &str, response: MockResponse) {
        let mut endpoints = self.endpoints.lock().unwrap();
        endpoints.entry(path.to_owned()).or_default().response = Some(response);
    }

    pub fn get_requests(&self, path: &str) -> Vec<RecordedRequest> {
        let mut endpoints = self.endpoints.lock().unwrap();
        endpoints
            .entry(path.to_owned())
            .or_default()
            .requests
            .clone()
    }
}

async fn handle_request(
    State(endpoints): State<Endpoints>,
    uri: Uri,
    headers: HeaderMap,
    body: String,
) -> Response {
    let response = {
        let mut endpoints = endpoints.lock().unwrap();
        let endpoint = endpoints.entry(uri.path().to_owned()).or_default();
        endpoint.requests.push(RecordedRequest { headers, body });
        endpoint.response.clone()
    };
    match response {
        Some(MockResponse::Ok(body)) => Json(body).into_response(),
        Some(MockResponse::Cacheable {
            body,
            max_age_seconds,
        }) => {
            let cache_control = format!("public, max-age={max_age_seconds}, must-revalidate");
            ([(header::CACHE_CONTROL, cache_control)], Json(body)).into_response()
        }
        Some(MockResponse::Error(status, body)) => {
            (StatusCode::from_u16(status).unwrap(), Json(body)).into_response()
        }
        Some(MockResponse::Unanswered) => std::future::pending().await,
        None => StatusCode::NOT_FOUND.into_response(),
    }
}
