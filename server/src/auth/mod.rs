pub mod access_tokens;
pub mod opaque_tokens;
pub mod refresh_tokens;
