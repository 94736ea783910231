use anyhow::{Context, anyhow};
use base64::prelude::{BASE64_STANDARD, Engine};
use chacha20poly1305::{
    XChaCha20Poly1305,
    aead::{Aead, KeyInit, Payload},
};
use sea_orm::{DatabaseConnection, EntityTrait};
use secrecy::{ExposeSecret, SecretString};
use uuid::Uuid;

use crate::entities::sync_record;

const NONCE_LENGTH: usize = 24;

/// The row that a payload belongs to. A payload copied to another row fails to decrypt.
#[derive(Clone, Copy)]
pub struct RowKey<'a> {
    pub account_id: Uuid,
    pub row_type: &'a str,
    pub id: &'a str,
}

impl RowKey<'_> {
    fn to_bytes(self) -> Vec<u8> {
        [
            self.account_id.as_bytes(),
            self.row_type.as_bytes(),
            b"\0",
            self.id.as_bytes(),
        ]
        .concat()
    }
}

/// Encrypts payloads at rest. A stored payload is a random nonce followed by the ciphertext.
pub struct PayloadCipher(XChaCha20Poly1305);

impl PayloadCipher {
    pub fn new(base64_key: &SecretString) -> anyhow::Result<Self> {
        let key = BASE64_STANDARD
            .decode(base64_key.expose_secret().trim())
            .context("ENCRYPTION_KEY must be base64")?;
        XChaCha20Poly1305::new_from_slice(&key)
            .map(Self)
            .map_err(|_| anyhow!("ENCRYPTION_KEY must be 32 bytes, got {}", key.len()))
    }

    pub fn encrypt(&self, row_key: RowKey, plaintext: &[u8]) -> anyhow::Result<Vec<u8>> {
        let nonce: [u8; NONCE_LENGTH] = rand::random();
        let input = Payload {
            msg: plaintext,
            aad: &row_key.to_bytes(),
        };
        let ciphertext = self.0.encrypt(&nonce.into(), input)?;
        Ok([nonce.as_slice(), &ciphertext].concat())
    }

    pub fn decrypt(&self, row_key: RowKey, payload: &[u8]) -> anyhow::Result<Vec<u8>> {
        let (nonce, ciphertext) = payload
            .split_first_chunk::<NONCE_LENGTH>()
            .context("payload is shorter than its nonce")?;
        let input = Payload {
            msg: ciphertext,
            aad: &row_key.to_bytes(),
        };
        self.0
            .decrypt(nonce.into(), input)
            .with_context(|| format!("cannot decrypt a {} payload", row_key.row_type))
    }
}

/// Fails when `cipher` cannot read stored records, before it can write any under a second key.
pub async fn verify_encryption_key(
    database: &DatabaseConnection,
    cipher: &PayloadCipher,
) -> anyhow::Result<()> {
    if let Some(row) = sync_record::Entity::find().one(database).await? {
        let row_key = RowKey {
            account_id: row.account_id,
            row_type: &row.record_type,
            id: &row.id,
        };
        cipher
            .decrypt(row_key, &row.payload)
            .context("ENCRYPTION_KEY is not the key that encrypted this database")?;
    }
    Ok(())
}
