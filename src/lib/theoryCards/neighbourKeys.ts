import {
  createKey,
  FIFTH_SEMITONES,
  getDegreePitchClass,
  type NoteName,
  spellPitchClass,
  getKeySignature,
  type Key,
  MODE_SEMITONES,
  type Mode,
} from "@/lib/theory";

import { getTonicMidi } from "./intervals";

export type FifthDirection = "down" | "up";

/** The degree index that gains an accidental: F to F♯ and B to B♭, from C major or A minor. */
const CHANGED_DEGREE_INDEXES: Record<Mode, Record<FifthDirection, number>> = {
  major: { up: 3, down: 6 },
  minor: { up: 5, down: 1 },
};

export type NeighbourKey = {
  key: Key;
  /** The degree index, in the original key, of the one note that the two scales do not share. */
  changedDegreeIndex: number;
  /** That note, as the original key spells it. */
  changedNote: NoteName;
  /** The degree index, in the neighbour, of the original key's tonic. */
  tonicDegreeIndex: number;
};

/** The adjacent key on the circle. Past seven accidentals it is the enharmonic key. */
export function getNeighbourKey(key: Key, direction: FifthDirection): NeighbourKey {
  const step = direction === "up" ? 1 : -1;
  const spelling = getKeySignature(key) + step < 0 ? "flat" : "sharp";
  const changedDegreeIndex = CHANGED_DEGREE_INDEXES[key.mode][direction];
  return {
    key: createKey(key.root + step * FIFTH_SEMITONES, key.mode, spelling),
    changedDegreeIndex,
    changedNote: spellPitchClass(getDegreePitchClass(changedDegreeIndex, key), key),
    tonicDegreeIndex: direction === "up" ? 3 : 4,
  };
}

/** The ascending scale as MIDI notes, from the tonic to its octave. */
export function listScaleMidiNotes(key: Key): number[] {
  return [...MODE_SEMITONES[key.mode], 12].map((semitones) => getTonicMidi(key) + semitones);
}
