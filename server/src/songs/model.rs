//! The song as it travels and is stored. Unknown fields are refused, because storing the song
//! without them would lose a newer app's data.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::chord_quality::ChordQuality;
use super::fields::{
    BarCount, BarIndex, CapoFret, DegreeLabel, Identifier, Inversion, Lyrics, PitchClass, Pulse,
    SectionName, SectionOrder, SongRevision, Tempo, Timestamp, Title,
};
use super::version::Version;

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct VersionedSong {
    pub song: Song,
    pub version: Version,
}

/// A live song has a title and 1 to 20 sections. A tombstone has neither.
#[derive(Clone, Deserialize, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Song {
    pub id: Uuid,
    pub title: Title,
    pub key_root: PitchClass,
    pub mode: Mode,
    pub key_spelling: KeySpelling,
    pub tempo: Tempo,
    pub time_signature: TimeSignature,
    pub transposition: Transposition,
    pub capo_fret: CapoFret,
    pub playback_pattern: PlaybackPattern,
    // With `deserialize_with`, serde requires the key even though its value can be null.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    pub template_id: Option<Identifier>,
    /// Set on a conflict copy: the song whose concurrent edit it preserves.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    pub conflict_source_song_id: Option<Uuid>,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    pub deleted: bool,
    pub revision: SongRevision,
    #[schema(max_items = 20)]
    pub sections: Vec<Section>,
}

#[derive(Clone, Deserialize, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Section {
    pub id: Identifier,
    pub song_id: Uuid,
    pub name: SectionName,
    pub order: SectionOrder,
    pub bar_count: BarCount,
    pub lyrics: Lyrics,
    /// Up to four for each bar, by increasing `startPulse`; a bar's first chord starts at pulse 0.
    pub chord_slots: Vec<ChordSlot>,
}

#[derive(Clone, Deserialize, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct ChordSlot {
    pub id: Identifier,
    pub section_id: Identifier,
    pub bar_index: BarIndex,
    pub start_pulse: Pulse,
    pub root: PitchClass,
    pub quality: ChordQuality,
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    pub bass: Option<PitchClass>,
    pub degree_label: DegreeLabel,
    pub inversion: Inversion,
}

#[derive(Clone, Copy, Deserialize, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum Mode {
    Major,
    Minor,
}

#[derive(Clone, Copy, Deserialize, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum KeySpelling {
    Sharp,
    Flat,
}

#[derive(Clone, Copy, Deserialize, PartialEq, Serialize, ToSchema)]
pub enum TimeSignature {
    #[serde(rename = "4/4")]
    FourFour,
    #[serde(rename = "3/4")]
    ThreeFour,
    #[serde(rename = "6/8")]
    SixEight,
    #[serde(rename = "7/8")]
    SevenEight,
    #[serde(rename = "5/8")]
    FiveEight,
}

#[derive(Clone, Copy, Deserialize, PartialEq, Serialize, ToSchema)]
pub enum Transposition {
    #[serde(rename = "concert")]
    Concert,
    #[serde(rename = "Bb")]
    BFlat,
    #[serde(rename = "Eb")]
    EFlat,
}

#[derive(Clone, Copy, Deserialize, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum PlaybackPattern {
    Sustained,
    Repeated,
    Arpeggio,
}

impl TimeSignature {
    pub fn pulses_per_bar(self) -> i64 {
        match self {
            Self::ThreeFour => 3,
            Self::FourFour => 4,
            Self::FiveEight => 5,
            Self::SixEight => 6,
            Self::SevenEight => 7,
        }
    }
}

impl Song {
    pub fn clear_content(&mut self) {
        self.title = Title::EMPTY;
        self.sections.clear();
    }

    /// Compares everything except when and how often the songs were edited.
    pub fn has_same_content(&self, other: &Self) -> bool {
        let with_other_history = Self {
            created_at: other.created_at,
            updated_at: other.updated_at,
            revision: other.revision,
            ..self.clone()
        };
        with_other_history == *other
    }
}
