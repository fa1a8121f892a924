import {
  type Chord,
  type ChordSize,
  getDiatonicChords,
  getHarmonicFunction,
  type Key,
} from "@/lib/theory";

/** In the order of a phrase. */
export const DIATONIC_FUNCTIONS = ["tonic", "subdominant", "dominant"] as const;
export type DiatonicFunction = (typeof DIATONIC_FUNCTIONS)[number];

/** The degree index of each function's primary chord: I, IV and V. */
export const PRIMARY_DEGREE_INDEXES: Record<DiatonicFunction, number> = {
  tonic: 0,
  subdominant: 3,
  dominant: 4,
};

export function getDiatonicChord(key: Key, degreeIndex: number, size: ChordSize): Chord {
  const chord = getDiatonicChords(key, size)[degreeIndex];
  if (chord === undefined) throw new RangeError(`degreeIndex must be 0 to 6, got ${degreeIndex}`);
  return chord;
}

/** The degree indexes whose chords have `harmonicFunction`, the primary chord first. */
export function listFunctionDegreeIndexes(key: Key, harmonicFunction: DiatonicFunction): number[] {
  const primaryIndex = PRIMARY_DEGREE_INDEXES[harmonicFunction];
  const substituteIndexes = getDiatonicChords(key, "triad").flatMap((chord, degreeIndex) =>
    degreeIndex !== primaryIndex && getHarmonicFunction(chord, key) === harmonicFunction
      ? [degreeIndex]
      : [],
  );
  return [primaryIndex, ...substituteIndexes];
}
