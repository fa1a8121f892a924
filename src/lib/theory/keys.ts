import * as Interval from "@tonaljs/interval";
import * as Note from "@tonaljs/note";
import * as ScaleType from "@tonaljs/scale-type";

import { type NoteName, type PitchClass, toPitchClass } from "./notes";

export type Mode = "major" | "minor";
export type Key = { root: PitchClass; mode: Mode; spelling: "sharp" | "flat" };

const MAX_KEY_SIGNATURE = 7;
const FIFTH_SEMITONES = 7;
/** The tonic of each mode's key without accidentals. */
const NATURAL_TONICS: Record<Mode, NoteName> = { major: "C", minor: "A" };
const NATURAL_TONIC_PITCH_CLASSES: Record<Mode, PitchClass> = { major: 0, minor: 9 };

const MODE_INTERVALS: Record<Mode, readonly string[]> = {
  major: ScaleType.get("major").intervals,
  minor: ScaleType.get("minor").intervals,
};

/** Semitones above the tonic of degrees 1 to 7. Minor is the natural minor. */
export const MODE_SEMITONES: Record<Mode, readonly number[]> = {
  major: MODE_INTERVALS.major.map(Interval.semitones),
  minor: MODE_INTERVALS.minor.map(Interval.semitones),
};

/** Clockwise steps on the circle of fifths from the key without accidentals: 0 to 11. */
function countFifths(root: PitchClass, mode: Mode): number {
  return toPitchClass((root - NATURAL_TONIC_PITCH_CLASSES[mode]) * FIFTH_SEMITONES);
}

function createKeyFromSignature(signature: number, mode: Mode): Key {
  const root = toPitchClass(NATURAL_TONIC_PITCH_CLASSES[mode] + signature * FIFTH_SEMITONES);
  return { root, mode, spelling: signature < 0 ? "flat" : "sharp" };
}

/**
 * The number of sharps (positive) or flats (negative). `key.spelling` decides only where both
 * signatures exist.
 * @example getKeySignature(createKey(0, "minor")) // -3
 */
export function getKeySignature(key: Key): number {
  const sharpCount = countFifths(key.root, key.mode);
  const flatCount = 12 - sharpCount;
  if (sharpCount > MAX_KEY_SIGNATURE) return -flatCount;
  if (flatCount > MAX_KEY_SIGNATURE) return sharpCount;
  return key.spelling === "sharp" ? sharpCount : -flatCount;
}

/**
 * Creates a key whose `spelling` agrees with its signature. Without `spelling`, takes the signature
 * with fewer accidentals, and flats on a tie.
 * @example createKey(1, "major") // D♭ major
 * @example createKey(10, "major", "sharp") // B♭ major: A♯ major has no signature
 */
export function createKey(root: PitchClass, mode: Mode, spelling?: Key["spelling"]): Key {
  const defaultSpelling = countFifths(root, mode) < 6 ? "sharp" : "flat";
  const signature = getKeySignature({ root, mode, spelling: spelling ?? defaultSpelling });
  return createKeyFromSignature(signature, mode);
}

/** Enharmonic keys, such as F♯ and G♭ major, are different keys. */
export function isSameKey(first: Key, second: Key): boolean {
  return first.mode === second.mode && getKeySignature(first) === getKeySignature(second);
}

/** All 15 keys of `mode`, from seven flats to seven sharps. */
export function listKeys(mode: Mode): Key[] {
  return Array.from({ length: 2 * MAX_KEY_SIGNATURE + 1 }, (_, index) =>
    createKeyFromSignature(index - MAX_KEY_SIGNATURE, mode),
  );
}

function getOppositeMode(mode: Mode): Mode {
  return mode === "major" ? "minor" : "major";
}

/** The other mode's key with the same signature: C major gives A minor. */
export function getRelativeKey(key: Key): Key {
  return createKeyFromSignature(getKeySignature(key), getOppositeMode(key.mode));
}

/** The other mode's key on the same tonic: C major gives C minor, and D♭ major gives C♯ minor. */
export function getParallelKey(key: Key): Key {
  const signature = getKeySignature(key) + (key.mode === "major" ? -3 : 3);
  return createKey(key.root, getOppositeMode(key.mode), signature < 0 ? "flat" : "sharp");
}

/** @example spellTonic(createKey(3, "major")) // "Eb" */
export function spellTonic(key: Key): NoteName {
  return Note.transposeFifths(NATURAL_TONICS[key.mode], getKeySignature(key));
}

/** @example spellKeyScale(createKey(5, "major")) // ["F", "G", "A", "Bb", "C", "D", "E"] */
export function spellKeyScale(key: Key): NoteName[] {
  return MODE_INTERVALS[key.mode].map(Note.transposeFrom(spellTonic(key)));
}

/** The scale degree of `pitchClass` from 0 to 6, or -1 outside the key. */
export function findDegreeIndex(pitchClass: PitchClass, key: Key): number {
  return MODE_SEMITONES[key.mode].indexOf(toPitchClass(pitchClass - key.root));
}

export function isInKey(pitchClass: PitchClass, key: Key): boolean {
  return findDegreeIndex(pitchClass, key) !== -1;
}

/** The pitch class of the scale degree at `degreeIndex`, which wraps above 6. */
export function getDegreePitchClass(degreeIndex: number, key: Key): PitchClass {
  const semitones = MODE_SEMITONES[key.mode][degreeIndex % 7];
  if (semitones === undefined) {
    throw new RangeError(`degreeIndex must be a non-negative integer, got ${degreeIndex}`);
  }
  return toPitchClass(key.root + semitones);
}
