import { type Chord, getChordPitchClasses } from "./chords";
import {
  findDegreeIndex,
  getDegreePitchClass,
  getParallelKey,
  isInKey,
  type Key,
  type Mode,
} from "./keys";
import { type PitchClass, toPitchClass } from "./notes";
import {
  CHORD_QUALITIES,
  type ChordQuality,
  getChordIntervals,
  getTriadQuality,
} from "./qualities";

export type ChordSize = "triad" | "seventh";
export type HarmonicFunction = "tonic" | "subdominant" | "dominant" | "chromatic";

const DOMINANT_SEMITONES = 7;
const LEADING_TONE_SEMITONES = 11;

/** The result of stacking scale thirds on degrees 1 to 7. */
const DIATONIC_QUALITIES: Record<Mode, Record<ChordSize, ChordQuality[]>> = {
  major: {
    triad: ["maj", "min", "min", "maj", "maj", "min", "dim"],
    seventh: ["maj7", "m7", "m7", "maj7", "7", "m7", "m7b5"],
  },
  minor: {
    triad: ["min", "dim", "maj", "min", "min", "maj", "maj"],
    seventh: ["m7", "m7b5", "maj7", "m7", "m7", "maj7", "7"],
  },
};

const DEGREE_FUNCTIONS: Record<Mode, HarmonicFunction[]> = {
  major: ["tonic", "subdominant", "tonic", "subdominant", "dominant", "tonic", "dominant"],
  minor: ["tonic", "subdominant", "tonic", "subdominant", "dominant", "subdominant", "dominant"],
};

/** The chords on degrees 1 to 7. A minor key uses the natural minor scale. */
export function getDiatonicChords(key: Key, size: ChordSize): Chord[] {
  return DIATONIC_QUALITIES[key.mode][size].map((quality, degreeIndex) => ({
    root: getDegreePitchClass(degreeIndex, key),
    quality,
    bass: null,
  }));
}

function findThird(chord: Chord): PitchClass | null {
  const intervals = getChordIntervals(chord.quality);
  if (intervals.includes("3M")) return toPitchClass(chord.root + 4);
  if (intervals.includes("3m")) return toPitchClass(chord.root + 3);
  return null;
}

/** True for V and ♯vii° of a minor key, which take the leading tone from the harmonic minor. */
function isHarmonicMinorDominant(chord: Chord, key: Key): boolean {
  if (key.mode !== "minor") return false;
  const semitones = toPitchClass(chord.root - key.root);
  const isDiminished = getTriadQuality(chord.quality) === "dim";
  return semitones === DOMINANT_SEMITONES || (semitones === LEADING_TONE_SEMITONES && isDiminished);
}

/** A chord whose root or third is outside the key is chromatic, except V and ♯vii° in minor. */
export function getHarmonicFunction(chord: Chord, key: Key): HarmonicFunction {
  if (isHarmonicMinorDominant(chord, key)) return "dominant";
  const third = findThird(chord);
  if (third !== null && !isInKey(third, key)) return "chromatic";
  return DEGREE_FUNCTIONS[key.mode][findDegreeIndex(chord.root, key)] ?? "chromatic";
}

/**
 * The key's major or minor triad that `chord` resolves to as a dominant: B7 in G gives Em, and D7
 * gives G. A major triad counts as a dominant only on degree 5 or when it is chromatic.
 */
export function getDominantTarget(chord: Chord, key: Key): Chord | null {
  const intervals = getChordIntervals(chord.quality);
  const isDominantSeventh = intervals.includes("3M") && intervals.includes("7m");
  const isDominantTriad =
    chord.quality === "maj" &&
    (toPitchClass(chord.root - key.root) === DOMINANT_SEMITONES ||
      getHarmonicFunction(chord, key) === "chromatic");
  if (!isDominantSeventh && !isDominantTriad) return null;

  const degreeIndex = findDegreeIndex(chord.root - DOMINANT_SEMITONES, key);
  const target = getDiatonicChords(key, "triad")[degreeIndex];
  return target && target.quality !== "dim" ? target : null;
}

/**
 * Moves a diatonic chord of `key` to the same degrees of the parallel key: Am7 in C major becomes
 * A♭maj7. The major key's dominant and every chord with a tone outside `key` stay.
 */
export function convertToParallelKey(chord: Chord, key: Key): Chord {
  const tones = getChordPitchClasses(chord);
  const isMajorDominant =
    key.mode === "major" && toPitchClass(chord.root - key.root) === DOMINANT_SEMITONES;
  if (isMajorDominant || !tones.every((tone) => isInKey(tone, key))) return chord;

  const parallelKey = getParallelKey(key);
  const convertTone = (tone: PitchClass): PitchClass =>
    isInKey(tone, key) ? getDegreePitchClass(findDegreeIndex(tone, key), parallelKey) : tone;
  const root = convertTone(chord.root);
  const convertedTones = tones.map(convertTone).join();
  const matchingQuality = CHORD_QUALITIES.find(
    (quality) => getChordPitchClasses({ root, quality, bass: null }).join() === convertedTones,
  );
  // No quality matches when an extension becomes an altered tone: keep the degree's plain chord.
  const hasSeventh = getChordIntervals(chord.quality).some((interval) => interval.startsWith("7"));
  const plainQualities = DIATONIC_QUALITIES[parallelKey.mode][hasSeventh ? "seventh" : "triad"];
  return {
    root,
    quality: matchingQuality ?? plainQualities[findDegreeIndex(root, parallelKey)] ?? chord.quality,
    bass: chord.bass === null ? null : convertTone(chord.bass),
  };
}
