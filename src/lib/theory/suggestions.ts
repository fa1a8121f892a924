import transitionTable from "@/data/chordTransitions.json";

import type { Chord } from "./chords";
import { getDominantTarget, getHarmonicFunction } from "./harmony";
import { getParallelKey, type Key } from "./keys";
import { getTriadQuality } from "./qualities";
import { rankNextTriads, removeRepeatedTriads, toChordToken } from "./suggestionsModel";

export type SuggestionReason =
  | { type: "repetition" | "resolution" | "home" | "tonicSubstitute" | "departure" | "tension" }
  | { type: "borrowed" | "chromatic" }
  | { type: "secondaryDominant"; target: Chord };

const SUGGESTION_COUNT = 5;

/**
 * The five most probable next chords, best first. Each differs from the last chord in root or
 * triad, and takes the quality that the song last gave it: G7 in a song that has G7.
 * @example suggestNextChords([dMinor, gSeventh], cMajor)[0] // C
 */
export function suggestNextChords(previousChords: readonly Chord[], key: Key): Chord[] {
  return rankNextTriads(previousChords, key, transitionTable)
    .slice(0, SUGGESTION_COUNT)
    .map((triad) => {
      const lastUse = previousChords.findLast(
        ({ root, quality }) => root === triad.root && getTriadQuality(quality) === triad.quality,
      );
      return { ...triad, quality: lastUse?.quality ?? triad.quality };
    });
}

function repeatsEarlierChange(chord: Chord, previousChords: readonly Chord[]): boolean {
  const tokens = removeRepeatedTriads(previousChords).map((other) => toChordToken(other, 0));
  const chordToken = toChordToken(chord, 0);
  return tokens.some((token, index) => token === tokens.at(-1) && tokens[index + 1] === chordToken);
}

function getChromaticReason(chord: Chord, key: Key): SuggestionReason {
  const target = getDominantTarget(chord, key);
  if (target) return { type: "secondaryDominant", target };
  const isBorrowed = getHarmonicFunction(chord, getParallelKey(key)) !== "chromatic";
  return { type: isBorrowed ? "borrowed" : "chromatic" };
}

/** Why `chord` can follow `previousChords`: the song's own history first, then harmonic function. */
export function getSuggestionReason(
  chord: Chord,
  previousChords: readonly Chord[],
  key: Key,
): SuggestionReason {
  if (repeatsEarlierChange(chord, previousChords)) return { type: "repetition" };

  const lastChord = previousChords.at(-1);
  const resolution = lastChord && getDominantTarget(lastChord, key);
  if (resolution?.root === chord.root) return { type: "resolution" };

  switch (getHarmonicFunction(chord, key)) {
    case "tonic":
      return { type: chord.root === key.root ? "home" : "tonicSubstitute" };
    case "subdominant":
      return { type: "departure" };
    case "dominant":
      return { type: "tension" };
    case "chromatic":
      return getChromaticReason(chord, key);
  }
}
