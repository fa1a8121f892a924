//! Builds `{ song, version }` bodies the way a device does.

use serde_json::{Value, json};
use uuid::Uuid;

pub const PHONE: &str = "00000000-0000-4000-8000-00000000000a";
pub const TABLET: &str = "00000000-0000-4000-8000-00000000000b";
pub const LAPTOP: &str = "00000000-0000-4000-8000-00000000000c";

/// A song at one point of its history, as a `{ song, version }` body.
#[derive(Clone)]
pub struct Edit(Value);

impl std::ops::Deref for Edit {
    type Target = Value;

    fn deref(&self) -> &Value {
        &self.0
    }
}

impl Edit {
    /// A new song on [`PHONE`], with one section of four bars.
    pub fn create(title: &str) -> Self {
        let id = Uuid::new_v4().to_string();
        let song = json!({
            "id": id, "title": title, "keyRoot": 0, "mode": "major", "keySpelling": "sharp",
            "tempo": 120, "timeSignature": "4/4", "transposition": "concert", "capoFret": 0,
            "playbackPattern": "sustained", "templateId": null, "conflictSourceSongId": null,
            "createdAt": "2029-05-01T10:00:00.000Z", "updatedAt": "2029-05-01T10:00:00.000Z",
            "deleted": false, "revision": 1, "sections": [],
        });
        let version = json!({ "deviceId": PHONE, "vector": { PHONE: 1 } });
        Self(json!({ "song": song, "version": version })).with_sections(1, 4, 1)
    }

    /// The next edit of this song, made on `device_id`.
    pub fn rename(&self, device_id: &str, title: &str) -> Self {
        let mut body = self.0.clone();
        let revision = body["song"]["revision"].as_i64().unwrap();
        let edit_count = body["version"]["vector"][device_id].as_i64().unwrap_or(0);
        body["song"]["title"] = json!(title);
        body["song"]["revision"] = json!(revision + 1);
        body["version"]["deviceId"] = json!(device_id);
        body["version"]["vector"][device_id] = json!(edit_count + 1);
        Self(body)
    }

    pub fn delete(&self, device_id: &str) -> Self {
        let emptied = self.rename(device_id, "").with("/song/sections", json!([]));
        emptied.with("/song/deleted", true)
    }

    /// Replaces the value at a JSON pointer.
    pub fn with(&self, pointer: &str, value: impl Into<Value>) -> Self {
        let mut body = self.0.clone();
        *body.pointer_mut(pointer).expect("pointer must exist") = value.into();
        Self(body)
    }

    pub fn with_sections(
        &self,
        section_count: usize,
        bar_count: usize,
        chords_per_bar: usize,
    ) -> Self {
        let sections = (0..section_count).map(|order| {
            let id = format!("s{order}");
            let slots = (0..bar_count * chords_per_bar).map(|index| {
                json!({
                    "id": format!("{id}-{index}"), "sectionId": id,
                    "barIndex": index / chords_per_bar, "startPulse": index % chords_per_bar,
                    "root": 7, "quality": "7", "bass": null, "degreeLabel": "V7", "inversion": 0,
                })
            });
            json!({
                "id": id, "songId": self["song"]["id"], "name": "Verse", "order": order,
                "barCount": bar_count, "lyrics": "", "chordSlots": Value::from_iter(slots),
            })
        });
        self.with("/song/sections", Value::from_iter(sections))
    }
}

/// A song at every count limit, with texts of four-byte code points: about 330 kB.
pub fn build_largest_song() -> Edit {
    let song = Edit::create(&"🎸".repeat(80)).with_sections(20, 16, 4);
    (0..20).fold(song, |song, index| {
        song.with(&format!("/song/sections/{index}/name"), "🎹".repeat(30))
            .with(&format!("/song/sections/{index}/lyrics"), "🎤".repeat(2000))
    })
}
