import { buildSong, SONG_LIMITS, type Song } from "@/lib/song";
import { CHORD_QUALITIES, createKey } from "@/lib/theory";

const CHORDS = CHORD_QUALITIES.flatMap((quality) =>
  Array.from({ length: 12 }, (_, index) => ({ root: (index * 7) % 12, quality, bass: null })),
);
/** Shares no factor with the number of chords, so none is picked twice. */
const CHORD_STEP = 13;

/** A song of one chord a bar that cycles through `chordCount` distinct chords. */
export function createVariedSong(barCount: number, tempo: number, chordCount = barCount): Song {
  const bars = Array.from({ length: barCount }, (_, barIndex) => {
    const chord = CHORDS[((barIndex % chordCount) * CHORD_STEP) % CHORDS.length];
    return chord ? [{ chord, startPulse: 0 }] : [];
  });
  const { maxBars } = SONG_LIMITS;
  const sections = Array.from({ length: Math.ceil(barCount / maxBars) }, (_, index) => ({
    name: "Verse",
    bars: bars.slice(index * maxBars, (index + 1) * maxBars),
  }));
  const draft = { title: "Varied", key: createKey(0, "major"), tempo, sections };
  return buildSong(draft, { id: "varied", now: 0 });
}
