//! Newtypes that validate as they deserialize, and publish the same bounds in the OpenAPI document.

use chrono::{DateTime, Datelike, SecondsFormat, Utc};
use serde::{Deserialize, Serialize};
use utoipa::openapi::{ObjectBuilder, RefOr, Schema, Type};
use utoipa::{PartialSchema, ToSchema};

/// JavaScript's `Number.MAX_SAFE_INTEGER`: the app cannot represent a larger integer exactly.
const MAX_SAFE_INTEGER: i64 = (1 << 53) - 1;

macro_rules! define_integer {
    ($name:ident, $min:expr, $max:expr) => {
        #[derive(Clone, Copy, Deserialize, Eq, Hash, Ord, PartialEq, PartialOrd, Serialize)]
        #[serde(try_from = "i64")]
        pub struct $name(i64);

        impl TryFrom<i64> for $name {
            type Error = String;

            fn try_from(value: i64) -> Result<Self, String> {
                check_integer(value, $min, $max).map(|()| Self(value))
            }
        }

        impl From<$name> for i64 {
            fn from(value: $name) -> i64 {
                value.0
            }
        }

        impl PartialSchema for $name {
            fn schema() -> RefOr<Schema> {
                let schema = ObjectBuilder::new().schema_type(Type::Integer);
                schema.minimum(Some($min)).maximum(Some($max)).into()
            }
        }

        impl ToSchema for $name {}
    };
}

macro_rules! define_text {
    ($name:ident, $min:expr, $max:expr) => {
        #[derive(Clone, Deserialize, Eq, Hash, PartialEq, Serialize)]
        #[serde(try_from = "String")]
        pub struct $name(String);

        impl TryFrom<String> for $name {
            type Error = String;

            fn try_from(value: String) -> Result<Self, String> {
                check_text(&value, $min, $max).map(|()| Self(value))
            }
        }

        impl PartialSchema for $name {
            fn schema() -> RefOr<Schema> {
                let schema = ObjectBuilder::new().schema_type(Type::String);
                schema.min_length(Some($min)).max_length(Some($max)).into()
            }
        }

        impl ToSchema for $name {}
    };
}

define_integer!(AccountRevision, 0, MAX_SAFE_INTEGER);
define_integer!(BarCount, 1, 16);
define_integer!(BarIndex, 0, 15);
define_integer!(CapoFret, 0, 11);
define_integer!(EditCount, 1, MAX_SAFE_INTEGER);
define_integer!(Inversion, 0, 6);
define_integer!(PitchClass, 0, 11);
define_integer!(Pulse, 0, 6);
define_integer!(SectionOrder, 0, 19);
define_integer!(SongRevision, 1, MAX_SAFE_INTEGER);
define_integer!(Tempo, 40, 240);

define_text!(DegreeLabel, 1, 24);
define_text!(Identifier, 1, 64);
define_text!(Lyrics, 0, 2000);
define_text!(SectionName, 1, 30);
// Empty in a tombstone only, which `validate_song` checks.
define_text!(Title, 0, 80);

impl Title {
    pub const EMPTY: Self = Self(String::new());
}

fn check_integer(value: i64, min: i64, max: i64) -> Result<(), String> {
    if (min..=max).contains(&value) {
        Ok(())
    } else {
        Err(format!("expected {min} to {max}, found {value}"))
    }
}

fn check_text(value: &str, min: usize, max: usize) -> Result<(), String> {
    let length = value.chars().count();
    if !(min..=max).contains(&length) {
        Err(format!(
            "expected {min} to {max} code points, found {length}"
        ))
    } else if value.contains('\0') {
        Err("must not contain U+0000".to_owned())
    } else {
        Ok(())
    }
}

/// RFC 3339. The server returns it in UTC with milliseconds, as JavaScript's `toISOString` does.
#[derive(Clone, Copy, Deserialize, Eq, Ord, PartialEq, PartialOrd, Serialize, ToSchema)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String, format = DateTime)]
pub struct Timestamp(DateTime<Utc>);

impl TryFrom<String> for Timestamp {
    type Error = &'static str;

    fn try_from(value: String) -> Result<Self, Self::Error> {
        DateTime::parse_from_rfc3339(&value)
            .ok()
            // Milliseconds also fold away a leap second, which JavaScript cannot parse.
            .and_then(|time| DateTime::from_timestamp_millis(time.timestamp_millis()))
            .filter(|time| (0..=9999).contains(&time.year()))
            .map(Self)
            .ok_or("expected an RFC 3339 timestamp in the years 0 to 9999")
    }
}

impl From<Timestamp> for String {
    fn from(timestamp: Timestamp) -> String {
        timestamp.0.to_rfc3339_opts(SecondsFormat::Millis, true)
    }
}
