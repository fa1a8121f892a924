import { getBassIndex, type Grip } from "./fingering";
import { countBits, FULL_STRUM_STRING_COUNT } from "./tones";
import type { Frets, SearchSpace } from "./types";

/** Each weight is relative to placing one finger. */
const COSTS = {
  finger: 1,
  barre: 1.6,
  /** For each fret between the nut and the hand. */
  position: 0.5,
  /** By the distance between the lowest and the highest fretted note. Ukulele frets are closer. */
  span: { guitar: [0, 0.1, 0.5, 4], ukulele: [0, 0.1, 0.5, 2.2] },
  /** Two fingers far apart on the lowest fret, with the others reaching between them. */
  splitFingers: 2,
  /** Fingers that stretch two or more frets on both sides of the index finger. */
  doubleStretch: 2.5,
  /** A bass finger two or more frets above the finger on the next string. */
  reverseStretch: 2,
  /** For each open string between two fretted ones, which both fingers must arch clear of. */
  enclosedOpenString: 0.15,
  /** For each string that the strum starts above. */
  skippedString: 0.7,
  /** For each muted string that the strum passes over. */
  dampedString: 1.9,
  /** For each open string, for each fret that the hand reaches beyond the open position. */
  openStringOutOfPosition: 0.8,
  /** For each string that does not sound above its lower-tuned neighbour. */
  voiceCrossing: 1,
  /** A second or a fourth directly above the root, in the bass register. */
  unclearBass: 1.3,
  omittedTone: 1.1,
};

const OPEN_POSITION_MAX_FRET = 3;
const SPLIT_MIN_STRING_DISTANCE = 3;
const BASS_REGISTER_MAX_MIDI = 54;
const UNCLEAR_BASS_INTERVALS = [1, 2, 5];

/** A lower bound on the difficulty of any shape whose lowest fretted note is `lowestFret`. */
export function getPositionCost(lowestFret: number): number {
  return lowestFret * COSTS.position;
}

function hasSplitFingers(frets: Frets, { lowestFret, highestFret, barre }: Grip): boolean {
  if (barre || highestFret === lowestFret) return false;
  const firstIndex = frets.indexOf(lowestFret);
  const lastIndex = frets.lastIndexOf(lowestFret);
  const highestFretIndex = frets.indexOf(highestFret, firstIndex);
  const isBetween = highestFretIndex !== -1 && highestFretIndex < lastIndex;
  return isBetween && lastIndex - firstIndex >= SPLIT_MIN_STRING_DISTANCE;
}

function hasDoubleStretch(frets: Frets, { lowestFret }: Grip): boolean {
  const indexFingerString = frets.indexOf(lowestFret);
  const isStretch = (fret: number | null): boolean => fret !== null && fret >= lowestFret + 2;
  return (
    frets.slice(0, indexFingerString).some(isStretch) &&
    frets.slice(indexFingerString).some(isStretch)
  );
}

function hasReverseStretch(frets: Frets, { barre }: Grip): boolean {
  const bassIndex = getBassIndex(frets);
  const bassFret = frets[bassIndex] ?? 0;
  const nextFret = frets[bassIndex + 1] ?? 0;
  return !barre && nextFret > 0 && bassFret >= nextFret + 2;
}

function countEnclosedOpenStrings(frets: Frets): number {
  return frets.filter((fret, index) => fret === 0 && frets[index - 1] && frets[index + 1]).length;
}

function getHandCost(grip: Grip, { instrument }: SearchSpace): number {
  return (
    grip.fingerCount * COSTS.finger +
    getPositionCost(grip.lowestFret) +
    (COSTS.span[instrument][grip.highestFret - grip.lowestFret] ?? Infinity) +
    (grip.barre ? COSTS.barre : 0)
  );
}

function getStrumCost(frets: Frets, grip: Grip, strumStringCount: number): number {
  const bassIndex = getBassIndex(frets);
  // The extra low strings of a 7- or 8-string guitar are skipped for free.
  const extraStringCount = Math.max(0, frets.length - FULL_STRUM_STRING_COUNT);
  const reach = Math.max(0, grip.highestFret - OPEN_POSITION_MAX_FRET);
  let cost = Math.max(0, bassIndex - extraStringCount) * COSTS.skippedString;
  for (const fret of frets.slice(bassIndex, bassIndex + strumStringCount)) {
    if (fret === null) cost += COSTS.dampedString;
    if (fret === 0) cost += reach * COSTS.openStringOutOfPosition;
  }
  return cost;
}

function getVoicingCost(frets: Frets, { strings, tones }: SearchSpace): number {
  let cost = 0;
  let noteCount = 0;
  let previousOpenMidi = 0;
  let previousMidi = 0;
  strings.forEach((openMidi, index) => {
    const fret = frets[index] ?? null;
    if (fret === null) return;
    const midi = openMidi + fret;
    const isLowSecondVoice = noteCount === 1 && midi <= BASS_REGISTER_MAX_MIDI;
    const isAboveRoot = isLowSecondVoice && tones.bass === tones.root;
    if (isAboveRoot && UNCLEAR_BASS_INTERVALS.includes(midi - previousMidi)) {
      cost += COSTS.unclearBass;
    }
    if (openMidi > previousOpenMidi && midi <= previousMidi) cost += COSTS.voiceCrossing;
    noteCount += 1;
    previousOpenMidi = openMidi;
    previousMidi = midi;
  });
  return cost;
}

/**
 * `soundingMask` holds a bit for each pitch class that `frets` sounds. Returns Infinity as soon as
 * the difficulty is known to reach `limit`, which most shapes do.
 */
export function getDifficulty(
  space: SearchSpace,
  frets: Frets,
  grip: Grip,
  soundingMask: number,
  limit: number,
): number {
  const baseCost =
    getHandCost(grip, space) + getStrumCost(frets, grip, space.tones.strumStringCount);
  if (baseCost >= limit) return Infinity;
  return (
    baseCost +
    (hasSplitFingers(frets, grip) ? COSTS.splitFingers : 0) +
    (hasDoubleStretch(frets, grip) ? COSTS.doubleStretch : 0) +
    (hasReverseStretch(frets, grip) ? COSTS.reverseStretch : 0) +
    countEnclosedOpenStrings(frets) * COSTS.enclosedOpenString +
    getVoicingCost(frets, space) +
    countBits(space.tones.allowedMask & ~soundingMask) * COSTS.omittedTone
  );
}
