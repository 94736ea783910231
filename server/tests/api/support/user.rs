use reqwest::{
    Method, RequestBuilder,
    multipart::{Form, Part},
};
use serde_json::{Value, json};

use super::{
    ApiClient, TestResponse, google::build_claims, keys::GOOGLE_KEY, records::build_jpeg,
    send_request,
};

/// One signed-in device.
#[derive(Clone)]
pub struct TestUser {
    pub client: ApiClient,
    pub account_id: String,
    pub access_token: String,
    pub refresh_token: String,
}

impl TestUser {
    pub async fn sign_in(client: &ApiClient, name: &str) -> Self {
        let id_token = GOOGLE_KEY.sign_claims(&build_claims(name));
        let response = client.post_id_token(&id_token).await;
        Self {
            client: client.clone(),
            account_id: response.get_string("accountId"),
            access_token: response.get_string("accessToken"),
            refresh_token: response.get_string("refreshToken"),
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client
            .build_request(method, path)
            .bearer_auth(&self.access_token)
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: &Value) -> TestResponse {
        send_request(self.build_request(Method::POST, path).json(body)).await
    }

    pub async fn post_raw_json(&self, path: &str, body: &str) -> TestResponse {
        let request = self
            .build_request(Method::POST, path)
            .header("content-type", "application/json");
        send_request(request.body(body.to_owned())).await
    }

    pub async fn exchange_token(&self, refresh_token: &str) -> TestResponse {
        let body = json!({ "accountId": self.account_id, "refreshToken": refresh_token });
        self.client.post("/auth/refresh", &body).await
    }

    pub async fn push_records(&self, records: &[Value]) -> TestResponse {
        self.post("/sync/push", &json!({ "records": records }))
            .await
    }

    /// Pushes `records` and fails the test unless the server accepts all of them.
    pub async fn save_records(&self, records: &[Value]) {
        let response = self.push_records(records).await;
        assert_eq!(response.json["rejectedRecords"], json!([]));
    }

    pub async fn pull_page(&self, since: i64) -> Value {
        let response = self.get(&format!("/sync/pull?since={since}")).await;
        assert_eq!(response.status, 200, "{}", response.json);
        response.json
    }

    /// Pulls every page after `cursor` and advances it.
    pub async fn pull_records_after(&self, cursor: &mut i64) -> Vec<Value> {
        let mut records = Vec::new();
        loop {
            let page = self.pull_page(*cursor).await;
            records.extend_from_slice(page["records"].as_array().unwrap());
            *cursor = page["cursor"].as_i64().unwrap();
            if page["hasMore"] == false {
                return records;
            }
        }
    }

    pub async fn pull_records(&self) -> Vec<Value> {
        self.pull_records_after(&mut 0).await
    }

    pub async fn upload_photo(&self, id: &str, content: Vec<u8>) -> TestResponse {
        let part = Part::bytes(content).file_name("photo.jpg");
        let form = Form::new().part("photo", part.mime_str("image/jpeg").unwrap());
        let request = self.build_request(Method::PUT, &format!("/photos/{id}"));
        send_request(request.multipart(form)).await
    }

    /// Uploads a valid photo and fails the test unless the server accepts it.
    pub async fn save_photo(&self, id: &str) {
        let response = self.upload_photo(id, build_jpeg(b"")).await;
        assert_eq!(response.status, 204, "{}", response.json);
    }

    pub async fn verify_purchase(&self, store: &str, purchase_token: &str) -> TestResponse {
        let body = json!({ "store": store, "purchaseToken": purchase_token });
        self.post("/premium/verify", &body).await
    }

    pub async fn delete_account(&self) -> TestResponse {
        send_request(self.build_request(Method::DELETE, "/account")).await
    }
}
