//! Argon2id hashes of sign-in codes and session secrets, as PHC strings.

use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use anyhow::Context;
use argon2::password_hash::phc::{Output, ParamsString, PasswordHash, Salt};
use argon2::password_hash::try_generate_salt;
use argon2::{Algorithm, Argon2, Block, Params, Version};
use tokio::sync::Semaphore;

use super::codes::SignInCode;
use crate::error::ApiError;

/// Each concurrent hash holds 19 MiB and one core for tens of milliseconds.
const MAX_CONCURRENT_HASHES: usize = 2;

type Memory = Vec<Block>;

/// Hashes codes at Argon2id's default cost, off the async workers.
///
/// The working memory is reused. `Argon2::hash_password` allocates it for each hash, and glibc
/// fails to reuse such aligned blocks, so a burst of sign-ins would leave gigabytes resident.
#[derive(Clone)]
pub struct CodeHasher {
    idle_memory: Arc<Mutex<Vec<Memory>>>,
    permits: Arc<Semaphore>,
}

impl CodeHasher {
    pub fn new() -> Self {
        Self {
            idle_memory: Arc::default(),
            permits: Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)),
        }
    }

    pub async fn hash_code(&self, code: SignInCode) -> Result<String, ApiError> {
        self.run_blocking(move |memory| {
            compute_hash(code.as_str().as_bytes(), Params::DEFAULT, memory)
        })
        .await
    }

    pub async fn verify_code(&self, code: SignInCode, hash: String) -> Result<bool, ApiError> {
        self.run_blocking(move |memory| verify_hash(code.as_str().as_bytes(), &hash, memory))
            .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        work: impl FnOnce(&mut Memory) -> anyhow::Result<T> + Send + 'static,
    ) -> Result<T, ApiError> {
        let acquisition = self.permits.clone().acquire_owned();
        let permit = acquisition.await.map_err(ApiError::internal)?;
        let idle_memory = self.idle_memory.clone();
        // The task owns the permit, because it keeps running when the request is dropped.
        let task = tokio::task::spawn_blocking(move || {
            let mut memory = lock_memory(&idle_memory).pop().unwrap_or_default();
            let result = work(&mut memory);
            lock_memory(&idle_memory).push(memory);
            drop(permit);
            result.map_err(ApiError::internal)
        });
        task.await.map_err(ApiError::internal)?
    }
}

fn lock_memory(idle_memory: &Mutex<Vec<Memory>>) -> MutexGuard<'_, Vec<Memory>> {
    idle_memory.lock().unwrap_or_else(PoisonError::into_inner)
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
    compute_hash(secret, params, &mut Memory::new()).map_err(ApiError::internal)
}

pub fn verify_session_secret(secret: &[u8], hash: &str) -> Result<bool, ApiError> {
    verify_hash(secret, hash, &mut Memory::new()).map_err(ApiError::internal)
}

fn compute_hash(secret: &[u8], params: Params, memory: &mut Memory) -> anyhow::Result<String> {
    let salt = Salt::new(&try_generate_salt()?)?;
    let hash = PasswordHash {
        algorithm: Algorithm::Argon2id.ident(),
        version: Some(Version::V0x13.into()),
        params: ParamsString::try_from(&params)?,
        hash: Some(derive_output(secret, &salt, params, memory)?),
        salt: Some(salt),
    };
    Ok(hash.to_string())
}

/// Verifies at the cost that `hash` records. `Output` compares in constant time.
fn verify_hash(secret: &[u8], hash: &str, memory: &mut Memory) -> anyhow::Result<bool> {
    let hash = PasswordHash::new(hash)?;
    let salt = hash.salt.as_ref().context("the stored hash has no salt")?;
    let output = derive_output(secret, salt, Params::try_from(&hash)?, memory)?;
    Ok(hash.hash == Some(output))
}

fn derive_output(
    secret: &[u8],
    salt: &Salt,
    params: Params,
    memory: &mut Memory,
) -> anyhow::Result<Output> {
    memory.resize(params.block_count(), Block::new());
    let mut output = [0; Params::DEFAULT_OUTPUT_LEN];
    Argon2::new(Algorithm::Argon2id, Version::V0x13, params).hash_password_into_with_memory(
        secret,
        salt,
        &mut output,
        memory,
    )?;
    Ok(Output::new(&output)?)
}

#[cfg(test)]
mod tests {
    use argon2::password_hash::PasswordVerifier;

    use super::*;

    #[test]
    fn a_hash_made_in_used_memory_passes_the_librarys_verifier() -> anyhow::Result<()> {
        let mut memory = Memory::new();
        compute_hash(b"111111", Params::DEFAULT, &mut memory)?;

        let hash = compute_hash(b"222222", Params::DEFAULT, &mut memory)?;

        assert_eq!(
            Argon2::default().verify_password(b"222222", hash.as_str()),
            Ok(())
        );
        Ok(())
    }
}
