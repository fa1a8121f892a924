import keyProfile from "@/data/keyProfile.json";

import type { Chord } from "./chords";
import { findBestKey, listKeyFeatures, scoreKeyFeatures } from "./keyFeatures";
import type { Key } from "./keys";

/**
 * The most likely key of a progression, in its spelling with fewer accidentals. No chords give
 * C major.
 *
 * @example detectKey([dm7, g7, cmaj7]) // C major
 */
export function detectKey(chords: readonly Chord[]): Key {
  return findBestKey(chords, keyProfile);
}

/** How well `key` explains `chords`. Only the differences between keys are meaningful. */
export function scoreKey(chords: readonly Chord[], key: Key): number {
  return scoreKeyFeatures(listKeyFeatures(chords), key.root, keyProfile[key.mode]);
}
