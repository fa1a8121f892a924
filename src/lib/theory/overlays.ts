import { type Chord, isSameChord } from "./chords";
import {
  FIFTH_SEMITONES,
  getChordPosition,
  getKeyAtIndex,
  getKeyPosition,
  isSamePosition,
} from "./circleOfFifths";
import { type ChordSize, getDiatonicChords } from "./harmony";
import { getParallelKey, getRelativeKey, type Key } from "./keys";
import { toPitchClass } from "./notes";

export type ChordPair = { from: Chord; to: Chord };
export type KeyRelation = "tonic" | "subdominant" | "dominant" | "relative" | "parallel";
export type RelatedKey = { relation: KeyRelation; key: Key; tonicChord: Chord };

/** The parallel key's chords. In minor the major V comes first, as the one that songs use most. */
export function getBorrowedChords(key: Key, size: ChordSize): Chord[] {
  const chords = getDiatonicChords(getParallelKey(key), size);
  if (key.mode === "major") return chords;
  const dominantRoot = toPitchClass(key.root + FIFTH_SEMITONES);
  return [
    ...chords.filter(({ root }) => root === dominantRoot),
    ...chords.filter(({ root }) => root !== dominantRoot),
  ];
}

/** The dominant seventh of each major and minor triad of `key`, by degree, the key's own V7 first. */
export function getDominantResolutions(key: Key): ChordPair[] {
  return getDiatonicChords(key, "triad")
    .filter(({ quality }) => quality !== "dim")
    .map((target) => ({
      from: { root: toPitchClass(target.root + FIFTH_SEMITONES), quality: "7", bass: null },
      to: target,
    }));
}

/** `key` itself, its two neighbours on the circle, and its relative and parallel keys. */
export function getRelatedKeys(key: Key, size: ChordSize): RelatedKey[] {
  const getAdjacentKey = (stepCount: number): Key =>
    getKeyAtIndex(toPitchClass(getKeyPosition(key).index + stepCount), key.mode, key);
  const keysByRelation: [KeyRelation, Key][] = [
    ["tonic", key],
    ["subdominant", getAdjacentKey(-1)],
    ["dominant", getAdjacentKey(1)],
    ["relative", getRelativeKey(key)],
    ["parallel", getParallelKey(key)],
  ];
  return keysByRelation.flatMap(([relation, relatedKey]) => {
    const [tonicChord] = getDiatonicChords(relatedKey, size);
    return tonicChord ? [{ relation, key: relatedKey, tonicChord }] : [];
  });
}

/** Each chord once, in order of first occurrence. */
export function listDistinctChords(chords: readonly Chord[]): Chord[] {
  const distinctChords: Chord[] = [];
  for (const chord of chords) {
    if (!distinctChords.some((other) => isSameChord(other, chord))) distinctChords.push(chord);
  }
  return distinctChords;
}

/** Omits each chord that equals the one before it. */
export function removeRepeatedChords(chords: readonly Chord[]): Chord[] {
  return chords.filter((chord, index) => {
    const previousChord = chords[index - 1];
    return !previousChord || !isSameChord(previousChord, chord);
  });
}

/** Each move between two positions of the circle once, in order of first occurrence. */
export function listDistinctMoves(chords: readonly Chord[]): ChordPair[] {
  const movesByPositions = new Map<string, ChordPair>();
  chords.forEach((to, chordIndex) => {
    const from = chords[chordIndex - 1];
    if (!from) return;
    const start = getChordPosition(from);
    const end = getChordPosition(to);
    const moveId = `${start.ring} ${start.index} ${end.ring} ${end.index}`;
    if (!isSamePosition(start, end) && !movesByPositions.has(moveId)) {
      movesByPositions.set(moveId, { from, to });
    }
  });
  return [...movesByPositions.values()];
}
