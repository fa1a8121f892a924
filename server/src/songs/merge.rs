//! Decides what to store when a pushed song meets the stored one. Performs no I/O.

use uuid::Uuid;

use super::model::VersionedSong;

/// The rows that a push writes.
pub struct MergeOutcome {
    pub winner: VersionedSong,
    pub conflict_copy: Option<VersionedSong>,
}

/// Returns `None` for a retry, which changes nothing.
pub fn merge_songs(stored: Option<VersionedSong>, incoming: VersionedSong) -> Option<MergeOutcome> {
    let Some(stored) = stored else {
        return Some(MergeOutcome {
            winner: incoming,
            conflict_copy: None,
        });
    };
    if stored.version.includes(&incoming.version) {
        return None;
    }

    let is_concurrent = !incoming.version.includes(&stored.version);
    let get_rank = |edit: &VersionedSong| (edit.song.revision, edit.song.updated_at);
    let (mut winner, loser) = if is_concurrent && get_rank(&stored) >= get_rank(&incoming) {
        (stored, incoming)
    } else {
        (incoming, stored)
    };
    winner.version.merge_vector(&loser.version);

    let needs_copy =
        is_concurrent && !loser.song.deleted && !loser.song.has_same_content(&winner.song);
    Some(MergeOutcome {
        winner,
        conflict_copy: needs_copy.then(|| build_conflict_copy(loser)),
    })
}

/// The copy's id derives from the losing edit, so that edit never yields two copies.
fn build_conflict_copy(loser: VersionedSong) -> VersionedSong {
    let VersionedSong { mut song, version } = loser;
    let device_id = version.device_id;
    let edit_name = format!("{device_id}:{}", version.get_edit_count(device_id));

    song.conflict_source_song_id = Some(song.id);
    song.id = Uuid::new_v5(&song.id, edit_name.as_bytes());
    for section in &mut song.sections {
        section.song_id = song.id;
    }
    VersionedSong { song, version }
}
