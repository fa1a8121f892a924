import { type Chord, isSameChord } from "./chords";
import { createKey, getRelativeKey, type Key, type Mode } from "./keys";
import { type PitchClass, toPitchClass } from "./notes";
import { type ChordQuality, getTriadQuality } from "./qualities";

/** One observation about a progression: feature `row` occurs on `root` with strength `value`. */
export type KeyFeature = { row: number; root: PitchClass; value: number };

/** One mode's weights: a row for each feature, a column for each semitone above the tonic. */
type ModeProfile = readonly (readonly number[])[];
export type KeyProfile = Record<Mode, ModeProfile>;

const CHORD_CLASSES = ["major", "dominant", "minor", "diminished", "open"] as const;
const DOMINANT_QUALITY_PATTERN = /^(?:7(?!sus)|9$|11|13)/;

/** The first and last chord count about as much as a frequent chord's share. */
const EDGE_CHORD_VALUE = 0.4;

const SHARE_ROW = 0;
const FIRST_CHORD_ROW = SHARE_ROW + CHORD_CLASSES.length;
const LAST_CHORD_ROW = FIRST_CHORD_ROW + CHORD_CLASSES.length;
const ROOT_MOTION_ROW = LAST_CHORD_ROW + CHORD_CLASSES.length;
export const KEY_FEATURE_ROW_COUNT = ROOT_MOTION_ROW + 12;

function classifyQuality(quality: ChordQuality): (typeof CHORD_CLASSES)[number] {
  if (DOMINANT_QUALITY_PATTERN.test(quality)) return "dominant";
  if (quality === "5" || quality.includes("sus")) return "open";
  const triadQuality = getTriadQuality(quality);
  if (triadQuality === "min") return "minor";
  return triadQuality === "dim" ? "diminished" : "major";
}

function createChordFeature(firstRow: number, chord: Chord, value: number): KeyFeature {
  const row = firstRow + CHORD_CLASSES.indexOf(classifyQuality(chord.quality));
  return { row, root: chord.root, value };
}

/** Merges equal occurrences into the square root of their share, so that a vamp cannot dominate. */
function mergeIntoShares(occurrences: readonly KeyFeature[]): KeyFeature[] {
  const counts = new Map<number, number>();
  for (const { row, root } of occurrences) {
    const cellIndex = row * 12 + root;
    counts.set(cellIndex, (counts.get(cellIndex) ?? 0) + 1);
  }
  return [...counts].map(([cellIndex, count]) => ({
    row: Math.floor(cellIndex / 12),
    root: cellIndex % 12,
    value: Math.sqrt(count / occurrences.length),
  }));
}

/** A progression's share of each chord and each root motion, and its first and last chord. */
export function listKeyFeatures(chords: readonly Chord[]): KeyFeature[] {
  const firstChord = chords[0];
  const lastChord = chords[chords.length - 1];
  if (!firstChord || !lastChord) return [];

  const rootMotions = chords.flatMap((chord, index) => {
    const nextChord = chords[index + 1];
    if (!nextChord || isSameChord(chord, nextChord)) return [];
    const row = ROOT_MOTION_ROW + toPitchClass(nextChord.root - chord.root);
    return [{ row, root: chord.root, value: 1 }];
  });
  return [
    ...mergeIntoShares(chords.map((chord) => createChordFeature(SHARE_ROW, chord, 1))),
    ...mergeIntoShares(rootMotions),
    createChordFeature(FIRST_CHORD_ROW, firstChord, EDGE_CHORD_VALUE),
    createChordFeature(LAST_CHORD_ROW, lastChord, EDGE_CHORD_VALUE),
  ];
}

/** The log-odds, up to a constant, that `features` come from the profile's mode on `tonic`. */
export function scoreKeyFeatures(
  features: readonly KeyFeature[],
  tonic: PitchClass,
  profile: ModeProfile,
): number {
  let score = 0;
  for (const { row, root, value } of features) {
    score += value * (profile[row]?.[toPitchClass(root - tonic)] ?? 0);
  }
  return score;
}

/** The 24 keys that detection chooses from. The first, C major, wins a tie. */
export const CANDIDATE_KEYS = (["major", "minor"] as const).flatMap((mode) =>
  Array.from({ length: 12 }, (_, root) => createKey(root, mode)),
);

/** True when `chords` end with the major dominant of `minorKey` and then its tonic. */
function endsWithCadence(chords: readonly Chord[], minorKey: Key): boolean {
  const [penultimate, last] = chords
    .filter((chord, index) => chord.root !== chords[index + 1]?.root)
    .slice(-2);
  return (
    last?.root === minorKey.root &&
    getTriadQuality(last.quality) === "min" &&
    penultimate?.root === toPitchClass(minorKey.root + 7) &&
    getTriadQuality(penultimate.quality) === "maj"
  );
}

export function findBestKey(chords: readonly Chord[], profile: KeyProfile): Key {
  const features = listKeyFeatures(chords);
  const bestKey = CANDIDATE_KEYS.map((key) => ({
    key,
    score: scoreKeyFeatures(features, key.root, profile[key.mode]),
  })).reduce((best, candidate) => (candidate.score > best.score ? candidate : best)).key;
  // A minor jazz tune spends most bars in its relative major, which a pop corpus cannot teach.
  const relativeKey = getRelativeKey(bestKey);
  return bestKey.mode === "major" && endsWithCadence(chords, relativeKey) ? relativeKey : bestKey;
}
