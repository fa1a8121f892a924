import { getChordPitchClasses, matchChordSymbol, toPitchClass } from "@/lib/theory";

import { type CorpusSong, parseHarteLabel } from "../corpus";
import { formatHarteSymbol } from "./symbols";

/**
 * - "exact": the parsed chord has the label's root, bass and notes.
 * - "conventional": it has the symbol's own quality, which is played without a tone that Harte
 *   syntax stacks: the third of 11, the eleventh of 13, the fifth of 7♭13.
 */
type Outcome = "exact" | "conventional" | "simplified" | "unreadable";

function formatNoteSet(pitchClasses: readonly (number | null)[]): string {
  return [...new Set(pitchClasses.filter((pitchClass) => pitchClass !== null))]
    .sort((a, b) => a - b)
    .join();
}

function getOutcome(label: string): Outcome | null {
  const expected = parseHarteLabel(label);
  const symbol = formatHarteSymbol(label);
  if (!expected || !symbol) return null;

  const match = matchChordSymbol(symbol, "english");
  if (match?.chord.root !== expected.root || match.chord.bass !== expected.bass)
    return "unreadable";
  const expectedNotes = expected.intervals.map((semitones) =>
    toPitchClass(expected.root + semitones),
  );
  const hasSameNotes =
    formatNoteSet([...getChordPitchClasses(match.chord), expected.bass]) ===
    formatNoteSet([...expectedNotes, expected.bass]);
  if (hasSameNotes) return "exact";
  return match.isExact ? "conventional" : "simplified";
}

/** Counts the corpus's chords by how they parse when written as ordinary symbols. */
export function countSymbolOutcomes(songs: readonly CorpusSong[]): Record<Outcome, number> {
  const counts = { exact: 0, conventional: 0, simplified: 0, unreadable: 0 };
  for (const label of songs.flatMap((song) => song.sections.flatMap(({ bars }) => bars.flat()))) {
    const outcome = getOutcome(label);
    if (outcome) counts[outcome]++;
  }
  return counts;
}
