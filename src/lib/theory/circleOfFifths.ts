import type { Chord } from "./chords";
import { createKey, getKeySignature, type Key, listKeys, type Mode } from "./keys";
import { toPitchClass } from "./notes";
import { getTriadQuality } from "./qualities";

export type CircleRing = Mode | "diminished";
/** `index` counts clockwise fifths from C major, A minor and B°: 0 to 11. */
export type CirclePosition = { ring: CircleRing; index: number };

export const FIFTH_SEMITONES = 7;
/** The root of each ring's chord at index 0. */
const FIRST_ROOTS: Record<CircleRing, number> = { major: 0, minor: 9, diminished: 11 };
const RING_QUALITIES = { major: "maj", minor: "min", diminished: "dim" } as const;

/** The signed number of clockwise steps on the shorter arc, from -5 to 6. */
export function countCircleSteps(fromIndex: number, toIndex: number): number {
  return toPitchClass(toIndex - fromIndex + 5) - 5;
}

export function getKeyPosition(key: Key): CirclePosition {
  return { ring: key.mode, index: toPitchClass(getKeySignature(key)) };
}

function getChordRing(chord: Chord): CircleRing {
  const triad = getTriadQuality(chord.quality);
  if (triad === "dim") return "diminished";
  return triad === "min" ? "minor" : "major";
}

/** Augmented chords and chords with no third are on the major ring. */
export function getChordPosition(chord: Chord): CirclePosition {
  const ring = getChordRing(chord);
  return { ring, index: toPitchClass((chord.root - FIRST_ROOTS[ring]) * FIFTH_SEMITONES) };
}

export function isSamePosition(first: CirclePosition, second: CirclePosition): boolean {
  return first.ring === second.ring && first.index === second.index;
}

/** @example getPositionTriad({ ring: "minor", index: 1 }) // Em */
export function getPositionTriad({ ring, index }: CirclePosition): Chord {
  const root = toPitchClass(FIRST_ROOTS[ring] + index * FIFTH_SEMITONES);
  return { root, quality: RING_QUALITIES[ring], bass: null };
}

/**
 * The key at `index`. The three indexes around `selectedKey` follow its spelling, because their
 * chords belong to it; elsewhere the fewest accidentals win, and a tie follows `selectedKey`.
 */
export function getKeyAtIndex(index: number, mode: Mode, selectedKey: Key): Key {
  const { root } = getPositionTriad({ ring: mode, index });
  const stepCount = countCircleSteps(getKeyPosition(selectedKey).index, index);
  const followsSelectedKey = Math.abs(stepCount) <= 1 || index === 6;
  return createKey(root, mode, followsSelectedKey ? selectedKey.spelling : undefined);
}

/** The key of the same mode at `index`, never with seven accidentals. A tie follows `key`. */
export function rotateKeyToIndex(key: Key, index: number): Key {
  const wrappedIndex = toPitchClass(index);
  const { root } = getPositionTriad({ ring: key.mode, index: wrappedIndex });
  return createKey(root, key.mode, wrappedIndex === 6 ? key.spelling : undefined);
}

/** The spellings of `key`, flat first: G♭ and F♯ major have two, and G major has one. */
export function listEnharmonicKeys(key: Key): Key[] {
  return listKeys(key.mode).filter(({ root }) => root === key.root);
}
