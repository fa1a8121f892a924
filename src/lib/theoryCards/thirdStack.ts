import {
  type Chord,
  getChordSemitones,
  type Key,
  type NoteName,
  spellKeyScale,
} from "@/lib/theory";

export type StackedThird = { id: "3m" | "3M"; semitones: number };

/**
 * The key's scale starting at `degreeIndex`, so that the chord on that degree is at indexes 0, 2, 4
 * and 6.
 * @example rotateKeyScale(cMajor, 4) // ["G", "A", "B", "C", "D", "E", "F"]
 */
export function rotateKeyScale(key: Key, degreeIndex: number): NoteName[] {
  const scale = spellKeyScale(key);
  return [...scale.slice(degreeIndex), ...scale.slice(0, degreeIndex)];
}

/** The thirds between consecutive tones of a triad or seventh chord, from the root upward. */
export function listStackedThirds(chord: Chord): StackedThird[] {
  const thirds: StackedThird[] = [];
  let lowerTone = 0;
  for (const tone of getChordSemitones(chord.quality).slice(1)) {
    const semitones = tone - lowerTone;
    thirds.push({ id: semitones === 4 ? "3M" : "3m", semitones });
    lowerTone = tone;
  }
  return thirds;
}
