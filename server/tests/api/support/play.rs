use serde_json::{Value, json};

use super::{MockResponse, TestApp, TestUser, settings::PRODUCT_ID};

pub const TOKEN_PATH: &str = "/play/token";
pub const PURCHASES_PATH: &str = "/androidpublisher/v3/applications/app.smaran/purchases";
/// 2100-01-01T00:00:00Z.
pub const EXPIRY_MILLISECONDS: i64 = 4_102_444_800_000;

pub fn build_purchase() -> Value {
    json!({
        "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
        "lineItems": [{ "productId": PRODUCT_ID, "expiryTime": "2100-01-01T00:00:00.000Z" }],
    })
}

impl TestApp {
    pub fn set_play_response(&self, purchase_token: &str, response: MockResponse) {
        let path = format!("{PURCHASES_PATH}/subscriptionsv2/tokens/{purchase_token}");
        self.services.set_response(&path, response);
    }

    /// Makes `user` premium with the Google Play purchase token `token-1`.
    pub async fn buy_premium(&self, user: &TestUser) {
        self.set_play_response("token-1", MockResponse::Ok(build_purchase()));
        let response = user.verify_purchase("google_play", "token-1").await;
        assert_eq!(response.status, 200, "{}", response.json);
    }
}
