import {
  type Chord,
  formatNoteName,
  parseChordSymbol,
  spellPitchClass,
  createKey,
} from "@/lib/theory";

import { parseHarteLabel } from "../corpus";

const SHORTHAND_SUFFIXES: Record<string, string> = {
  maj: "",
  min: "m",
  maj6: "6",
  min6: "m6",
  min7: "m7",
  min9: "m9",
  min11: "m11",
  min13: "m13",
  minmaj7: "m(maj7)",
  hdim7: "m7b5",
};

/** The usual names of chords that Harte syntax spells as a shorthand with added degrees. */
const COMPOUND_SUFFIXES: Record<string, string> = {
  "maj(9)": "add9",
  "min(9)": "m(add9)",
  "maj(11)": "add11",
  "maj6(9)": "6/9",
  "min6(9)": "m6/9",
  "sus4(b7)": "7sus4",
  "sus4(b7,9)": "9sus4",
  "sus4(b7,9,13)": "13sus4",
  "sus2(b7)": "7sus2",
  "5(b7)": "7(no3)",
  "aug(b7)": "7#5",
  "aug(7)": "maj7#5",
  "maj6(7)": "maj7(13)",
  "maj6(7,#11)": "maj7(#11,13)",
};

/**
 * Writes a Harte label as an ordinary chord symbol. Returns null for no chord, and for the
 * single-note shorthand "1".
 *
 * @example formatHarteSymbol("A:min7/b3") // "Am7/C"
 */
export function formatHarteSymbol(label: string): string | null {
  const chord = parseHarteLabel(label);
  const [, quality = "", shorthand = "", addedDegrees = ""] = /:((\w+)(\(.*\))?)/.exec(label) ?? [];
  if (!chord || shorthand === "1") return null;

  const suffix =
    COMPOUND_SUFFIXES[quality] ?? (SHORTHAND_SUFFIXES[shorthand] ?? shorthand) + addedDegrees;
  if (chord.bass === null) return chord.rootName + suffix;
  const bassName = spellPitchClass(chord.bass, createKey(chord.root, "major"));
  return `${chord.rootName}${suffix}/${formatNoteName(bassName, "english")}`;
}

/** The chords that the app reads from `labels`, once they are written as ordinary symbols. */
export function parseLabels(labels: readonly string[]): Chord[] {
  return labels.flatMap(
    (label) => parseChordSymbol(formatHarteSymbol(label) ?? "", "english") ?? [],
  );
}
