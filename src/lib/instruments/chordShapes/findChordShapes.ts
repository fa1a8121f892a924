import type { Chord } from "@/lib/theory";

import { hasChordShapes, STRING_INSTRUMENTS } from "../specifications";
import type { Tuning } from "../types";
import { getDifficulty, getPositionCost } from "./difficulty";
import { assignFingers, findGrip, getBassIndex, type Grip } from "./fingering";
import { visitShapes } from "./search";
import { getToneRequirements } from "./tones";
import type { ChordShape, Frets, SearchSpace } from "./types";

const MAX_SHAPE_COUNT = 6;
/** Shapes repeat from the octave upwards. */
const MAX_POSITION = 12;

type Candidate = { frets: Frets; grip: Grip; difficulty: number };

/** Whether `frets` is `original` with one or more strings above the bass muted. */
function isMutedVariant(frets: Frets, original: Frets): boolean {
  return (
    getBassIndex(frets) === getBassIndex(original) &&
    frets.every((fret, index) => fret === null || fret === original[index])
  );
}

/** The easiest open and the easiest movable shape on each bass string, if easier than `limit`. */
function findCandidatesAtPosition(
  space: SearchSpace,
  lowestFret: number,
  limit: number,
): Candidate[] {
  const easiestByFamily = new Map<string, Candidate>();
  visitShapes(space, lowestFret, (frets, soundingMask) => {
    const grip = findGrip(frets);
    if (!grip) return;
    const family = `${getBassIndex(frets)} ${frets.includes(0) ? "open" : "movable"}`;
    const familyLimit = easiestByFamily.get(family)?.difficulty ?? limit;
    const difficulty = getDifficulty(space, frets, grip, soundingMask, familyLimit);
    if (difficulty < familyLimit) {
      easiestByFamily.set(family, { frets: [...frets], grip, difficulty });
    }
  });
  return [...easiestByFamily.values()];
}

function findEasiestShapes(
  chord: Chord,
  { instrument, strings }: Tuning,
  capoFret: number,
  shapeCount: number,
): ChordShape[] {
  if (!hasChordShapes(instrument)) return [];
  const space: SearchSpace = {
    instrument,
    strings: strings.map((openMidi) => openMidi + capoFret),
    tones: getToneRequirements(chord, instrument),
    maxFret: STRING_INSTRUMENTS[instrument].maxFret - capoFret,
  };

  let candidates: Candidate[] = [];
  for (let lowestFret = 0; lowestFret <= Math.min(MAX_POSITION, space.maxFret); lowestFret += 1) {
    const difficultyToBeat = candidates[shapeCount - 1]?.difficulty ?? Infinity;
    if (getPositionCost(lowestFret) >= difficultyToBeat) break;
    candidates = [...candidates, ...findCandidatesAtPosition(space, lowestFret, difficultyToBeat)]
      .sort((a, b) => a.difficulty - b.difficulty)
      .filter(({ frets }, index, sorted) =>
        sorted.slice(0, index).every((easier) => !isMutedVariant(frets, easier.frets)),
      )
      .slice(0, shapeCount);
  }
  return candidates.map(({ frets, grip, difficulty }) => ({
    frets,
    fingers: assignFingers(frets, grip),
    barre: grip.barre,
    difficulty,
  }));
}

/**
 * Up to six playable shapes that sound the concert `chord`, easiest first, with frets counted from
 * the capo. Empty when none exists or the instrument has no chord shapes.
 *
 * @example findChordShapes(eFlatMajor, standardGuitar, 3)[0].frets // [null, 3, 2, 0, 1, 0]
 */
export function findChordShapes(chord: Chord, tuning: Tuning, capoFret = 0): ChordShape[] {
  return findEasiestShapes(chord, tuning, capoFret, MAX_SHAPE_COUNT);
}

/** The first of `findChordShapes`, found with less work. */
export function findEasiestShape(chord: Chord, tuning: Tuning, capoFret = 0): ChordShape | null {
  return findEasiestShapes(chord, tuning, capoFret, 1)[0] ?? null;
}

/** The MIDI notes that `shape` sounds, in string order. */
export function getShapeNotes({ frets }: ChordShape, { strings }: Tuning, capoFret = 0): number[] {
  return strings.flatMap((openMidi, index) => {
    const fret = frets[index] ?? null;
    return fret === null ? [] : [openMidi + capoFret + fret];
  });
}
