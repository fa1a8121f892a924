import * as Interval from "@tonaljs/interval";

import type { Chord } from "./chords";
import { getDegreePitchClass, type Key, type Mode } from "./keys";
import { formatAccidental, toPitchClass } from "./notes";
import {
  CHORD_QUALITIES,
  type ChordQuality,
  formatQuality,
  formatRomanSuffix,
  getTriadQuality,
} from "./qualities";
import { getBassInterval, getRootInterval } from "./spelling";

export type NumberingSystem = "roman" | "nashville";
/** `alteration` counts semitones from that degree of the key's scale. */
export type ChordDegree = { degree: 1 | 2 | 3 | 4 | 5 | 6 | 7; alteration: -1 | 0 | 1 };

const ROMAN_NUMERALS = ["I", "II", "III", "IV", "V", "VI", "VII"];
const ROMAN_LABEL_PATTERN = /^([♭♯]?)([IV]+|[iv]+)(.*)$/;
const ALTERATIONS: Record<string, number> = { "♭": -1, "♯": 1 };
const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";

/** Labels by mode, quality and semitones above the tonic. Every edit relabels the whole song. */
const romanLabelCache: Record<Mode, Partial<Record<ChordQuality, string[]>>> = {
  major: {},
  minor: {},
};

function hasMinorThird(quality: ChordQuality): boolean {
  const triad = getTriadQuality(quality);
  return triad === "min" || triad === "dim";
}

/** The degree that the Roman numeral writes: A major in C minor is degree 6, raised by 1. */
export function getChordDegree(chord: Chord, key: Key): ChordDegree {
  const { step } = Interval.get(getRootInterval(chord, key));
  const alteration = toPitchClass(chord.root - getDegreePitchClass(step, key) + 1) - 1;
  return { degree: step + 1, alteration } as ChordDegree;
}

function buildRomanLabel(chord: Chord, key: Key): string {
  const { degree, alteration } = getChordDegree(chord, key);
  const numeral = ROMAN_NUMERALS[degree - 1] ?? "";
  const casedNumeral = hasMinorThird(chord.quality) ? numeral.toLowerCase() : numeral;
  return formatAccidental(alteration) + casedNumeral + formatRomanSuffix(chord.quality);
}

function formatRomanLabel(chord: Chord, key: Key): string {
  const labels = (romanLabelCache[key.mode][chord.quality] ??= []);
  return (labels[toPitchClass(chord.root - key.root)] ??= buildRomanLabel(chord, key));
}

/** Nashville numbers count from the major scale in both modes. */
function formatNashvilleDegree(interval: string): string {
  const { step, alt } = Interval.get(interval);
  return `${formatAccidental(alt)}${step + 1}`;
}

function formatNashvilleLabel(chord: Chord, key: Key): string {
  // A slash means a bass degree here, so the 6/9 suffix loses its own.
  const suffix = formatQuality(chord.quality)
    .replace("/", "")
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
  const label = formatNashvilleDegree(getRootInterval(chord, key)) + suffix;
  const bassInterval = getBassInterval(chord, key);
  return bassInterval === null ? label : `${label}/${formatNashvilleDegree(bassInterval)}`;
}

/**
 * @example formatNumeral({ root: 7, quality: "7", bass: 11 }, cMajor, "roman") // "V7"
 * @example formatNumeral({ root: 7, quality: "7", bass: 11 }, cMajor, "nashville") // "5⁷/7"
 */
export function formatNumeral(chord: Chord, key: Key, numbering: NumberingSystem): string {
  return numbering === "roman" ? formatRomanLabel(chord, key) : formatNashvilleLabel(chord, key);
}

/**
 * Reads a Roman label as `formatNumeral` writes it. Returns null for any other text.
 * @example parseNumeral("♭VII7", cMajor) // { root: 10, quality: "7", bass: null }
 */
export function parseNumeral(label: string, key: Key): Chord | null {
  const [, accidental = "", numeral = "", suffix] = ROMAN_LABEL_PATTERN.exec(label) ?? [];
  const degreeIndex = ROMAN_NUMERALS.indexOf(numeral.toUpperCase());
  const isLowerCase = numeral === numeral.toLowerCase();
  const quality = CHORD_QUALITIES.find(
    (candidate) =>
      formatRomanSuffix(candidate) === suffix && hasMinorThird(candidate) === isLowerCase,
  );
  if (degreeIndex === -1 || quality === undefined) return null;
  const root = toPitchClass(getDegreePitchClass(degreeIndex, key) + (ALTERATIONS[accidental] ?? 0));
  return { root, quality, bass: null };
}
