import type { BarPosition, ChordPosition, NoteEvent, Song } from "@/lib/song";

/** Null in a bar without chords. */
export function findSoundingEvent(events: NoteEvent[], position: ChordPosition): NoteEvent | null {
  const event = events.find(
    ({ sectionId, barIndex, chordIndex }) =>
      sectionId === position.sectionId &&
      barIndex === position.barIndex &&
      chordIndex === position.chordIndex,
  );
  return event ?? null;
}

/** The first of the song's `events` at or after the bar `from`, wrapping to the song's start. */
export function findUpcomingEvent(
  song: Song,
  events: NoteEvent[],
  from: BarPosition | null,
): NoteEvent | null {
  const sectionIndex = song.sections.findIndex(({ id }) => id === from?.sectionId);
  const songBarIndex = song.sections
    .slice(0, Math.max(0, sectionIndex))
    .reduce((sum, { barCount }) => sum + barCount, from?.barIndex ?? 0);
  return events.find((event) => event.songBarIndex >= songBarIndex) ?? events[0] ?? null;
}
