//! Version vectors, which tell concurrent edits from retries.

use std::collections::BTreeMap;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::fields::EditCount;
use crate::error::ApiError;

/// Every installation that ever edited a song has an entry, so this is far above real use.
const MAX_DEVICE_COUNT: usize = 1000;

#[derive(Clone, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Version {
    /// The device that made the last edit.
    pub device_id: Uuid,
    /// The last edit count of each device, by device id. It has an entry for `deviceId`.
    vector: BTreeMap<Uuid, EditCount>,
}

impl Version {
    pub fn validate(&self) -> Result<(), ApiError> {
        let reason = if !self.vector.contains_key(&self.device_id) {
            "has no entry for version.deviceId".to_owned()
        } else if self.vector.len() > MAX_DEVICE_COUNT {
            format!("expected at most {MAX_DEVICE_COUNT} devices")
        } else {
            return Ok(());
        };
        Err(ApiError::invalid_field("version.vector", reason))
    }

    pub fn get_edit_count(&self, device_id: Uuid) -> i64 {
        self.vector.get(&device_id).map_or(0, |&count| count.into())
    }

    /// Whether this version has seen `other`'s last edit.
    pub fn includes(&self, other: &Self) -> bool {
        self.get_edit_count(other.device_id) >= other.get_edit_count(other.device_id)
    }

    /// Raises each device's count to the maximum of both vectors.
    pub fn merge_vector(&mut self, other: &Self) {
        for (&device_id, &other_count) in &other.vector {
            let count = self.vector.entry(device_id).or_insert(other_count);
            *count = other_count.max(*count);
        }
    }
}
