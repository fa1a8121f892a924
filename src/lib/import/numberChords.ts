import {
  type SymbolReading,
  type Key,
  matchQuality,
  MODE_SEMITONES,
  normaliseSymbol,
  type PitchClass,
  toPitchClass,
} from "@/lib/theory";

const ROMAN_DEGREES = ["I", "II", "III", "IV", "V", "VI", "VII"];
const ACCIDENTAL_SEMITONES: Record<string, number> = { b: -1, "#": 1 };
const MAX_SYMBOL_LENGTH = 24;

const ROMAN = "VII|VI|IV|V|III|II|I|vii|vi|iv|v|iii|ii|i";
const SYMBOL_PATTERN = new RegExp(`^([b#]?)(${ROMAN}|[1-7])(.*?)(?:/([b#]?)(${ROMAN}|[1-7]))?$`);
const EXPLICIT_THIRD_PATTERN = /^(?:m(?!a[j7])|-|dim|°|o|ø|h|sus|7sus|9sus|5)/;

function isRoman(numeral: string): boolean {
  return !/\d/.test(numeral);
}

/** Roman numerals count the key's own scale. Nashville numbers always count the major scale. */
function getDegreeRoot(accidental: string, numeral: string, key: Key): PitchClass {
  const degreeIndex = isRoman(numeral)
    ? ROMAN_DEGREES.indexOf(numeral.toUpperCase())
    : Number(numeral) - 1;
  // ♭III, ♭VI and ♭VII in a minor key count from the major scale, and so equal III, VI and VII.
  const mode = isRoman(numeral) && accidental !== "b" ? key.mode : "major";
  const semitones = MODE_SEMITONES[mode][degreeIndex] ?? 0;
  return toPitchClass(key.root + semitones + (ACCIDENTAL_SEMITONES[accidental] ?? 0));
}

/**
 * Parses a Roman numeral or a Nashville number. After a slash, a Roman numeral is the target of a
 * secondary chord ("V7/ii") and a digit is the bass ("5/7").
 *
 * @example matchNumberChord("2m7", cMajor)?.chord // { root: 2, quality: "m7", bass: null }
 */
export function matchNumberChord(symbol: string, key: Key): SymbolReading | null {
  if (symbol.length > MAX_SYMBOL_LENGTH) return null;
  const [, accidental = "", numeral, suffix = "", slashAccidental = "", slashNumeral] =
    SYMBOL_PATTERN.exec(normaliseSymbol(symbol)) ?? [];
  if (!numeral) return null;

  const isImpliedMinor = /^[iv]/.test(numeral) && !EXPLICIT_THIRD_PATTERN.test(suffix);
  const match = matchQuality(isImpliedMinor ? `m${suffix}` : suffix);
  if (!match) return null;

  const slashRoot = slashNumeral ? getDegreeRoot(slashAccidental, slashNumeral, key) : null;
  const isSecondary = slashRoot !== null && isRoman(slashNumeral ?? "");
  const localKey: Key = isSecondary ? { ...key, root: slashRoot, mode: "major" } : key;
  const root = getDegreeRoot(accidental, numeral, localKey);
  const bass = isSecondary ? null : slashRoot;
  return { chord: { root, quality: match.quality, bass }, isExact: match.isExact };
}
