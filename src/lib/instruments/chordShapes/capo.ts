import { type Chord, isSameChord } from "@/lib/theory";

import type { Tuning } from "../types";
import { findEasiestShape } from "./findChordShapes";

const MAX_SUGGESTED_CAPO_FRET = 7;
const MISSING_SHAPE_DIFFICULTY = 20;
/** Added to the mean difficulty, so that a capo is suggested only for a clear gain. */
const CAPO_COST = 0.6;
const CAPO_COST_PER_FRET = 0.15;

export type ChordUsage = { chord: Chord; count: number };

/** The distinct chords in order of first use, each with its number of occurrences. */
export function countChordUsage(chords: readonly Chord[]): ChordUsage[] {
  const usages: ChordUsage[] = [];
  for (const chord of chords) {
    const usage = usages.find((candidate) => isSameChord(candidate.chord, chord));
    if (usage) usage.count += 1;
    else usages.push({ chord, count: 1 });
  }
  return usages;
}

/**
 * The capo fret, 0 to 7, with the lowest mean shape difficulty over `chords`, repeats included.
 *
 * @example suggestCapo([bFlat, eFlat, f, gMinor], standardGuitar) // 3, for G, C, D and Em shapes
 */
export function suggestCapo(chords: readonly Chord[], tuning: Tuning): number {
  if (chords.length === 0) return 0;
  const usages = countChordUsage(chords);
  const costs = Array.from({ length: MAX_SUGGESTED_CAPO_FRET + 1 }, (_, capoFret) => {
    const totalDifficulty = usages.reduce((sum, { chord, count }) => {
      const shape = findEasiestShape(chord, tuning, capoFret);
      return sum + count * (shape?.difficulty ?? MISSING_SHAPE_DIFFICULTY);
    }, 0);
    const capoCost = capoFret === 0 ? 0 : CAPO_COST + capoFret * CAPO_COST_PER_FRET;
    return totalDifficulty / chords.length + capoCost;
  });
  return costs.indexOf(Math.min(...costs));
}
