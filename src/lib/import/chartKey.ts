import {
  type Chord,
  createKey,
  detectKey,
  type Key,
  type NoteNameSystem,
  parseChordSymbol,
  scoreKey,
  transposeChord,
} from "@/lib/theory";

import type { ChartFields } from "./fields";
import type { Chart, ChordToken } from "./types";

const MINOR_TONIC_PATTERN = /^(?:i(?![iv])|1(?:m(?!a)|-))/;

/**
 * ChordPro defines `{key}` as the key of the shapes, but many charts state the sounding key.
 * `soundingChords` decide between the two.
 */
function getSoundingKey(statedKey: Key, capoFret: number, soundingChords: readonly Chord[]): Key {
  if (capoFret === 0) return statedKey;
  const raisedKey = createKey(statedKey.root + capoFret, statedKey.mode);
  const isSounding = scoreKey(soundingChords, statedKey) > scoreKey(soundingChords, raisedKey);
  return isSounding ? statedKey : raisedKey;
}

/** Spells a detected key with sharps where the chart does: F♯ and not G♭. */
function matchSpelling(key: Key, tokens: readonly ChordToken[]): Key {
  const sharpCount = tokens.filter(({ text }) => /^[A-H](?:[#♯]|is)/i.test(text)).length;
  const flatCount = tokens.filter(({ text }) => /^[A-H][b♭]/.test(text)).length;
  if (sharpCount === flatCount) return key;
  return createKey(key.root, key.mode, sharpCount > flatCount ? "sharp" : "flat");
}

/** The chart's sounding key: the stated one, or else the one that its letter chords suggest. */
export function findChartKey(
  tokens: readonly ChordToken[],
  { key, soundingKey, capoFret }: ChartFields,
  noteNames: NoteNameSystem,
): Pick<Chart, "key" | "keySource"> {
  if (soundingKey) return { key: soundingKey, keySource: "stated" };

  const soundingChords = tokens.flatMap(({ text, notation }) => {
    const chord = notation === "letter" ? parseChordSymbol(text, noteNames) : null;
    return chord ? [transposeChord(chord, capoFret)] : [];
  });
  if (key) return { key: getSoundingKey(key, capoFret, soundingChords), keySource: "stated" };

  if (soundingChords.length > 0) {
    const detectedKey = detectKey(soundingChords);
    const spelledKey = capoFret === 0 ? matchSpelling(detectedKey, tokens) : detectedKey;
    return { key: spelledKey, keySource: "detected" };
  }
  const hasMinorTonic = tokens.some(({ text }) => MINOR_TONIC_PATTERN.test(text));
  return {
    key: hasMinorTonic ? createKey(9, "minor") : createKey(0, "major"),
    keySource: "assumed",
  };
}
