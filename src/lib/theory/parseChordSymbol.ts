import type { Chord } from "./chords";
import { matchQuality } from "./matchQuality";
import { type NoteNameSystem, type PitchClass, toPitchClass } from "./notes";

/** `isExact` is false where the symbol's tones were simplified to the nearest quality. */
export type SymbolReading = { chord: Chord; isExact: boolean };

const MAX_SYMBOL_LENGTH = 32;

const LETTER_SEMITONES: Record<string, number> = {
  C: 0,
  D: 2,
  E: 4,
  F: 5,
  G: 7,
  A: 9,
  B: 11,
  H: 11,
};
const ACCIDENTAL_SEMITONES: Record<string, number> = {
  "#": 1,
  "##": 2,
  b: -1,
  bb: -2,
  is: 1,
  es: -1,
  s: -1,
};

// "As" and "Es" are German flats, but "Asus4" and "Esus" are suspended chords.
const NOTE_PATTERNS: Record<NoteNameSystem, RegExp> = {
  english: /^[A-Ga-g](?:##?|bb?)?/,
  german: /^(?:[AEae]s(?!us)|[A-Ha-h](?:##?|bb?|is|es)?)/,
};

const GLYPH_REPLACEMENTS: [RegExp, string][] = [
  [/♭/g, "b"],
  [/♯/g, "#"],
  [/𝄫/g, "bb"],
  [/𝄪/g, "##"],
  [/[♮\s]/g, ""],
  [/[∆△▵^]/g, "Δ"],
  [/[Ø∅⌀]/g, "ø"],
  [/[º˚]/g, "°"],
  [/[‐‑–—−]/g, "-"],
];

/**
 * Reduces the glyphs that people type or paste to one spelling each.
 *
 * @example normaliseSymbol("B♭△⁷") // "BbΔ7"
 */
export function normaliseSymbol(symbol: string): string {
  if (/^[\w#/()+,-]*$/.test(symbol)) return symbol;
  return GLYPH_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    symbol,
  ).normalize("NFKC");
}

function matchNote(
  text: string,
  noteNames: NoteNameSystem,
): { pitchClass: PitchClass; rest: string } | null {
  const noteName = NOTE_PATTERNS[noteNames].exec(text)?.[0];
  if (!noteName) return null;

  const letter = noteName.charAt(0).toUpperCase();
  const isGermanBFlat = noteNames === "german" && letter === "B" && noteName.length === 1;
  const offset = isGermanBFlat ? -1 : (ACCIDENTAL_SEMITONES[noteName.slice(1)] ?? 0);
  return {
    pitchClass: toPitchClass((LETTER_SEMITONES[letter] ?? 0) + offset),
    rest: text.slice(noteName.length),
  };
}

/** Like `parseChordSymbol`, and also reports whether the chord has exactly the symbol's tones. */
export function matchChordSymbol(symbol: string, noteNames: NoteNameSystem): SymbolReading | null {
  // "♭7" is a scale degree, although it normalises to the lower-case chord "b7".
  if (symbol.length > MAX_SYMBOL_LENGTH || symbol.trimStart().startsWith("♭")) return null;
  const text = normaliseSymbol(symbol);
  const root = matchNote(text, noteNames);
  if (!root) return null;

  // The last slash starts a bass only before a note name: "6/9" is a suffix.
  const slashIndex = root.rest.lastIndexOf("/");
  const noteAfterSlash =
    slashIndex < 0 ? null : matchNote(root.rest.slice(slashIndex + 1), noteNames);
  const bass = noteAfterSlash?.rest === "" ? noteAfterSlash.pitchClass : null;
  const suffix = bass === null ? root.rest : root.rest.slice(0, slashIndex);

  // German charts write a minor chord with a lower-case root: "a", "fis7".
  const isImpliedMinor =
    noteNames === "german" && /^[a-h]/.test(text) && /^(?:[679]|$)/.test(suffix);
  const match = matchQuality(isImpliedMinor ? `m${suffix}` : suffix);
  if (!match) return null;

  return { chord: { root: root.pitchClass, quality: match.quality, bass }, isExact: match.isExact };
}

/**
 * Parses a chord symbol as people type it. A chord outside the supported qualities gives the
 * nearest one, and text that is not a chord gives null.
 *
 * @example parseChordSymbol("B♭-7/F", "english") // { root: 10, quality: "m7", bass: 5 }
 * @example parseChordSymbol("H7/Fis", "german") // { root: 11, quality: "7", bass: 6 }
 */
export function parseChordSymbol(symbol: string, noteNames: NoteNameSystem): Chord | null {
  return matchChordSymbol(symbol, noteNames)?.chord ?? null;
}
