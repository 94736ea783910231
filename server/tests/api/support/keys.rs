//! Signing keys, generated once per test run.

use std::sync::LazyLock;

use aws_lc_rs::{
    encoding::AsDer,
    rsa::{KeyPair as RsaKeyPair, KeySize},
    signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair},
};
use base64::prelude::{BASE64_STANDARD, Engine};
use jsonwebtoken::{Algorithm, EncodingKey, Header, jwk::Jwk};
use serde_json::Value;

pub static GOOGLE_KEY: LazyLock<SigningKey> = LazyLock::new(|| generate_rsa_key("google-1"));
pub static NEXT_GOOGLE_KEY: LazyLock<SigningKey> = LazyLock::new(|| generate_rsa_key("google-2"));
pub static APP_STORE_KEY: LazyLock<SigningKey> = LazyLock::new(|| generate_ec_key("app-store-1"));

pub struct SigningKey {
    pub id: &'static str,
    pub pem: String,
    algorithm: Algorithm,
    encoding_key: EncodingKey,
}

impl SigningKey {
    pub fn sign_claims(&self, claims: &Value) -> String {
        let mut header = Header::new(self.algorithm);
        header.kid = Some(self.id.to_owned());
        jsonwebtoken::encode(&header, claims, &self.encoding_key).unwrap()
    }

    pub fn to_public_jwk(&self) -> Jwk {
        let mut jwk = Jwk::from_encoding_key(&self.encoding_key, self.algorithm).unwrap();
        jwk.common.key_id = Some(self.id.to_owned());
        jwk
    }
}

pub fn generate_rsa_key(id: &'static str) -> SigningKey {
    let key_pair = RsaKeyPair::generate(KeySize::Rsa2048).unwrap();
    let pem = encode_pem(key_pair.as_der().unwrap().as_ref());
    SigningKey {
        id,
        algorithm: Algorithm::RS256,
        encoding_key: EncodingKey::from_rsa_pem(pem.as_bytes()).unwrap(),
        pem,
    }
}

fn generate_ec_key(id: &'static str) -> SigningKey {
    let key_pair = EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING).unwrap();
    let pem = encode_pem(key_pair.to_pkcs8v1().unwrap().as_ref());
    SigningKey {
        id,
        algorithm: Algorithm::ES256,
        encoding_key: EncodingKey::from_ec_pem(pem.as_bytes()).unwrap(),
        pem,
    }
}

fn encode_pem(pkcs8: &[u8]) -> String {
    let body = BASE64_STANDARD.encode(pkcs8);
    format!("-----BEGIN PRIVATE KEY-----\n{body}\n-----END PRIVATE KEY-----\n")
}
