//! The rules that span several fields. Each field's own bounds are in its type.

use std::collections::{HashMap, HashSet};

use super::fields::{BarIndex, Identifier, Title};
use super::model::{ChordSlot, Section, Song};
use crate::error::ApiError;

const MAX_SECTION_COUNT: usize = 20;
const MAX_CHORDS_PER_BAR: usize = 4;

/// A field's path, relative to the value being checked, and the rule that it breaks.
struct Violation {
    path: String,
    reason: String,
}

impl Violation {
    fn prepend_path(self, parent: &str) -> Self {
        let path = format!("{parent}.{}", self.path);
        Self { path, ..self }
    }
}

/// Returns a `Violation` of the field at `$path` unless `$condition` holds.
macro_rules! require {
    ($condition:expr, $path:literal, $($reason:tt)+) => {
        let is_satisfied: bool = $condition;
        if !is_satisfied {
            return Err(Violation { path: $path.to_owned(), reason: format!($($reason)+) });
        }
    };
}

/// Validates a live song. A tombstone has no content to validate.
pub fn validate_song(song: &Song) -> Result<(), ApiError> {
    check_song(song).map_err(|Violation { path, reason }| {
        ApiError::invalid_field(format!("song.{path}"), reason)
    })
}

fn check_song(song: &Song) -> Result<(), Violation> {
    require!(song.title != Title::EMPTY, "title", "must not be empty");
    let section_count = song.sections.len();
    require!(
        (1..=MAX_SECTION_COUNT).contains(&section_count),
        "sections",
        "expected 1 to {MAX_SECTION_COUNT} sections, found {section_count}"
    );

    let mut checker = SectionChecker {
        song,
        section_ids: HashSet::new(),
        slot_ids: HashSet::new(),
    };
    for (index, section) in song.sections.iter().enumerate() {
        checker
            .check_section(section)
            .map_err(|violation| violation.prepend_path(&format!("sections[{index}]")))?;
    }
    Ok(())
}

/// Checks one song's sections, and remembers the ids that it has seen.
struct SectionChecker<'a> {
    song: &'a Song,
    section_ids: HashSet<&'a Identifier>,
    slot_ids: HashSet<&'a Identifier>,
}

impl<'a> SectionChecker<'a> {
    fn check_section(&mut self, section: &'a Section) -> Result<(), Violation> {
        require!(
            self.section_ids.insert(&section.id),
            "id",
            "must be unique in the song"
        );
        require!(
            section.song_id == self.song.id,
            "songId",
            "must equal song.id"
        );
        for (index, slot) in section.chord_slots.iter().enumerate() {
            self.check_slot(section, slot)
                .map_err(|violation| violation.prepend_path(&format!("chordSlots[{index}]")))?;
        }
        check_bars(&section.chord_slots)
    }

    fn check_slot(&mut self, section: &Section, slot: &'a ChordSlot) -> Result<(), Violation> {
        require!(
            self.slot_ids.insert(&slot.id),
            "id",
            "must be unique in the song"
        );
        require!(
            slot.section_id == section.id,
            "sectionId",
            "must equal its section's id"
        );
        let bar_count = i64::from(section.bar_count);
        require!(
            i64::from(slot.bar_index) < bar_count,
            "barIndex",
            "must be below the section's barCount, {bar_count}"
        );
        let pulse_count = self.song.time_signature.pulses_per_bar();
        require!(
            i64::from(slot.start_pulse) < pulse_count,
            "startPulse",
            "must be below the {pulse_count} pulses of a bar"
        );
        Ok(())
    }
}

fn check_bars(slots: &[ChordSlot]) -> Result<(), Violation> {
    let mut pulses_by_bar: HashMap<BarIndex, Vec<i64>> = HashMap::new();
    for slot in slots {
        let pulses = pulses_by_bar.entry(slot.bar_index).or_default();
        pulses.push(slot.start_pulse.into());
    }
    for (bar_index, pulses) in pulses_by_bar {
        let bar_index = i64::from(bar_index);
        require!(
            pulses.len() <= MAX_CHORDS_PER_BAR,
            "chordSlots",
            "barIndex {bar_index} has more than {MAX_CHORDS_PER_BAR} chords"
        );
        require!(
            pulses.first() == Some(&0),
            "chordSlots",
            "barIndex {bar_index} must begin with a chord at startPulse 0"
        );
        require!(
            pulses.is_sorted_by(|earlier, later| earlier < later),
            "chordSlots",
            "barIndex {bar_index} must list its chords by increasing startPulse"
        );
    }
    Ok(())
}
