//! Argon2id hashes of sign-in codes and session secrets.

use std::num::NonZeroUsize;
use std::sync::Arc;
use std::thread::available_parallelism;

use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use argon2::{Argon2, Params};
use tokio::sync::Semaphore;

use super::codes::SignInCode;
use crate::error::ApiError;

/// Hashes codes at Argon2id's default cost (19 MiB and tens of milliseconds each), off the async
/// workers and at most one for each core at a time.
pub struct CodeHasher {
    permits: Arc<Semaphore>,
}

impl CodeHasher {
    pub fn new() -> Self {
        let core_count = available_parallelism().map_or(1, NonZeroUsize::get);
        Self {
            permits: Arc::new(Semaphore::new(core_count)),
        }
    }

    pub async fn hash_code(&self, code: SignInCode) -> Result<String, ApiError> {
        self.run_blocking(move || compute_hash(&Argon2::default(), code.as_str().as_bytes()))
            .await
    }

    pub async fn verify_code(&self, code: SignInCode, hash: String) -> Result<bool, ApiError> {
        self.run_blocking(move || verify_hash(code.as_str().as_bytes(), &hash))
            .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        work: impl FnOnce() -> Result<T, ApiError> + Send + 'static,
    ) -> Result<T, ApiError> {
        let acquisition = self.permits.clone().acquire_owned();
        let permit = acquisition.await.map_err(ApiError::internal)?;
        // The task owns the permit, because it keeps running when the request is dropped.
        let task = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            work()
        });
        task.await.map_err(ApiError::internal)?
    }
}

/// Hashes at minimal cost: a 256-bit random secret cannot be guessed at any cost, and every
/// request verifies one.
pub fn hash_session_secret(secret: &[u8]) -> Result<String, ApiError> {
    let params = Params::new(
        Params::MIN_M_COST,
        Params::MIN_T_COST,
        Params::MIN_P_COST,
        None,
    )
    .map_err(ApiError::internal)?;
    compute_hash(&Argon2::from(params), secret)
}

/// Verifies at the cost that `hash` records.
pub fn verify_hash(secret: &[u8], hash: &str) -> Result<bool, ApiError> {
    let hash = PasswordHash::new(hash).map_err(ApiError::internal)?;
    Ok(Argon2::default().verify_password(secret, &hash).is_ok())
}

fn compute_hash(argon2: &Argon2, secret: &[u8]) -> Result<String, ApiError> {
    let hash: PasswordHash = argon2.hash_password(secret).map_err(ApiError::internal)?;
    Ok(hash.to_string())
}
