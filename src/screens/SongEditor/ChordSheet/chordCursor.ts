import {
  type ChordPosition,
  getNoteEvents,
  getSectionBars,
  type NoteEvent,
  type Song,
} from "@/lib/song";

/** What surrounds a position, which may be a chord, a silent bar, or a new chord at a bar's end. */
type ChordContext = {
  event: NoteEvent | undefined;
  earlierEvents: NoteEvent[];
  previousPosition: ChordPosition | undefined;
  nextPosition: ChordPosition | undefined;
};

function listPositions(song: Song): ChordPosition[] {
  return song.sections.flatMap((section) =>
    getSectionBars(section).flatMap((bar, barIndex) =>
      Array.from({ length: Math.max(1, bar.length) }, (_, chordIndex) => ({
        sectionId: section.id,
        barIndex,
        chordIndex,
      })),
    ),
  );
}

export function getChordContext(song: Song, position: ChordPosition): ChordContext {
  const sectionIds = song.sections.map(({ id }) => id);
  const compareToPosition = (other: ChordPosition): number =>
    sectionIds.indexOf(other.sectionId) - sectionIds.indexOf(position.sectionId) ||
    other.barIndex - position.barIndex ||
    other.chordIndex - position.chordIndex;
  const events = getNoteEvents(song);
  const positions = listPositions(song);
  return {
    event: events.find((event) => compareToPosition(event) === 0),
    earlierEvents: events.filter((event) => compareToPosition(event) < 0),
    previousPosition: positions.filter((other) => compareToPosition(other) < 0).at(-1),
    nextPosition: positions.find((other) => compareToPosition(other) > 0),
  };
}
