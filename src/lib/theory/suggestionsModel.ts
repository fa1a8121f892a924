import type { Chord } from "./chords";
import type { Key, Mode } from "./keys";
import { type PitchClass, toPitchClass } from "./notes";
import { getTriadQuality, type TriadQuality } from "./qualities";

/** A root and a triad, relative to a reference note: "7M" is the major triad 7 semitones above it. */
export type ChordToken = string;
export type TokenCounts = Record<ChordToken, number>;

/** Each count is a number of songs, so that a chord repeated within one song counts once. */
export type TransitionTable = {
  /** Counts of the next token, by mode and by the space-separated tokens that precede it. */
  progressions: Record<Mode, Record<string, TokenCounts>>;
  /** Counts of the next token relative to the previous chord's root, by the previous triad. */
  rootMotions: Record<string, TokenCounts>;
};

export const MAX_CORPUS_CONTEXT_LENGTH = 3;
const MAX_SONG_CONTEXT_LENGTH = 16;
/** Witten-Bell weights: the pseudo-count of the shorter context, for each distinct next token. */
const CORPUS_BACKOFF_WEIGHT = 3;
const SONG_BACKOFF_WEIGHT = 1;
/** The factor by which a chord that the song already has is more probable than a new one. */
const REUSE_FACTOR = 1.75;

const TOKEN_TRIADS = ["maj", "min", "dim", "aug"] as const;
/** A chord with no third counts as major. */
const TRIAD_SUFFIXES: Record<TriadQuality, string> = {
  maj: "M",
  min: "m",
  dim: "d",
  aug: "a",
  sus2: "M",
  sus4: "M",
  "5": "M",
};

/** @example toChordToken(gSeventh, 0) // "7M" */
export function toChordToken(chord: Chord, referenceNote: PitchClass): ChordToken {
  return toPitchClass(chord.root - referenceNote) + getTriadSuffix(chord);
}

export function getTriadSuffix(chord: Chord): string {
  return TRIAD_SUFFIXES[getTriadQuality(chord.quality)];
}

/** Omits each chord that has the root and the triad of the one before it. */
export function removeRepeatedTriads(chords: readonly Chord[]): Chord[] {
  const tokens = chords.map((chord) => toChordToken(chord, 0));
  return chords.filter((_chord, index) => tokens[index] !== tokens[index - 1]);
}

type Candidate = { chord: Chord; token: ChordToken; probability: number };

function normalize(candidates: Candidate[]): void {
  const total = candidates.reduce((sum, { probability }) => sum + probability, 0);
  for (const candidate of candidates) candidate.probability /= total;
}

/** Witten-Bell interpolation of `counts` with the candidates' current probabilities. */
function interpolate(candidates: Candidate[], counts: TokenCounts, backoffWeight: number): void {
  const values = Object.values(counts);
  const backoffCount = backoffWeight * values.length;
  const total = values.reduce((sum, count) => sum + count, backoffCount);
  for (const candidate of candidates) {
    const count = counts[candidate.token] ?? 0;
    candidate.probability = (count + backoffCount * candidate.probability) / total;
  }
}

/** All 48 triads, weighted by their frequency in the mode and by the root motion that reaches them. */
function createCandidates(
  lastChord: Chord | undefined,
  key: Key,
  table: TransitionTable,
): Candidate[] {
  const chordCounts = table.progressions[key.mode][""] ?? {};
  const motionCounts = lastChord ? table.rootMotions[getTriadSuffix(lastChord)] : undefined;
  const candidates: Candidate[] = [];
  for (let semitones = 0; semitones < 12; semitones++) {
    for (const quality of TOKEN_TRIADS) {
      const chord: Chord = { root: toPitchClass(key.root + semitones), quality, bass: null };
      const token = toChordToken(chord, key.root);
      const motionCount = lastChord && motionCounts?.[toChordToken(chord, lastChord.root)];
      const probability = ((chordCounts[token] ?? 0) + 1) * ((motionCount ?? 0) + 1);
      candidates.push({ chord, token, probability });
    }
  }
  normalize(candidates);
  return candidates;
}

/** Entry `n` counts the tokens that followed earlier occurrences of the last `n + 1` tokens. */
function countSongContinuations(tokens: readonly ChordToken[]): TokenCounts[] {
  const countsByContextLength: TokenCounts[] = [];
  tokens.forEach((token, index) => {
    for (let offset = 0; offset < Math.min(index, MAX_SONG_CONTEXT_LENGTH); offset++) {
      if (tokens[index - 1 - offset] !== tokens[tokens.length - 1 - offset]) break;
      const counts = (countsByContextLength[offset] ??= {});
      counts[token] = (counts[token] ?? 0) + 1;
    }
  });
  return countsByContextLength;
}

/** Every triad other than the last chord's, most probable first. */
export function rankNextTriads(
  previousChords: readonly Chord[],
  key: Key,
  table: TransitionTable,
): Chord[] {
  const tokens = removeRepeatedTriads(previousChords).map((chord) => toChordToken(chord, key.root));
  const candidates = createCandidates(previousChords.at(-1), key, table).filter(
    ({ token }) => token !== tokens.at(-1),
  );

  for (let length = 1; length <= Math.min(tokens.length, MAX_CORPUS_CONTEXT_LENGTH); length++) {
    const counts = table.progressions[key.mode][tokens.slice(-length).join(" ")];
    if (counts) interpolate(candidates, counts, CORPUS_BACKOFF_WEIGHT);
  }

  const usedTokens = new Set(tokens);
  for (const candidate of candidates) {
    if (usedTokens.has(candidate.token)) candidate.probability *= REUSE_FACTOR;
  }
  normalize(candidates);

  for (const counts of countSongContinuations(tokens)) {
    interpolate(candidates, counts, SONG_BACKOFF_WEIGHT);
  }
  return candidates.sort((a, b) => b.probability - a.probability).map(({ chord }) => chord);
}
