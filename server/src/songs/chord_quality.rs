use serde::{Deserialize, Serialize};
use utoipa::openapi::{ObjectBuilder, RefOr, Schema, Type};
use utoipa::{PartialSchema, ToSchema};

const QUALITY_IDS: [&str; 37] = [
    "maj", "min", "dim", "aug", "7", "maj7", "m7", "m7b5", "sus2", "sus4", "add9", "5", "6", "m6",
    "69", "m69", "dim7", "mMaj7", "7sus4", "9sus4", "madd9", "add11", "9", "m9", "maj9", "11",
    "m11", "13", "m13", "maj13", "7b5", "7#5", "7b9", "7#9", "7#11", "7b13", "maj7#11",
];

/// One of the app's chord quality ids. The server stores it and never interprets it.
#[derive(Clone, Deserialize, PartialEq, Serialize)]
#[serde(try_from = "String")]
pub struct ChordQuality(String);

impl TryFrom<String> for ChordQuality {
    type Error = String;

    fn try_from(id: String) -> Result<Self, String> {
        if QUALITY_IDS.contains(&id.as_str()) {
            Ok(Self(id))
        } else {
            Err(format!("expected one of {}", QUALITY_IDS.join(", ")))
        }
    }
}

impl PartialSchema for ChordQuality {
    fn schema() -> RefOr<Schema> {
        let schema = ObjectBuilder::new().schema_type(Type::String);
        schema.enum_values(Some(QUALITY_IDS)).into()
    }
}

impl ToSchema for ChordQuality {}
