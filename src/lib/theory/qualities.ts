import * as ChordType from "@tonaljs/chord-type";
import * as Interval from "@tonaljs/interval";

// oxfmt-ignore
export const BASIC_CHORD_QUALITIES = [
  "maj", "min", "dim", "aug", "7", "maj7", "m7", "m7b5", "sus2", "sus4", "add9",
] as const;

// oxfmt-ignore
export const CHORD_QUALITIES = [
  ...BASIC_CHORD_QUALITIES,
  "5", "6", "m6", "69", "m69", "dim7", "mMaj7", "7sus4", "9sus4", "madd9", "add11",
  "9", "m9", "maj9", "11", "m11", "13", "m13", "maj13",
  "7b5", "7#5", "7b9", "7#9", "7#11", "7b13", "maj7#11",
] as const;

export type ChordQuality = (typeof CHORD_QUALITIES)[number];
export type TriadQuality = "maj" | "min" | "dim" | "aug" | "sus2" | "sus4" | "5";

type QualityNotation = { triad: TriadQuality; symbolSuffix: string; romanSuffix: string };

const NOTATIONS: Record<ChordQuality, QualityNotation> = {
  maj: { triad: "maj", symbolSuffix: "", romanSuffix: "" },
  min: { triad: "min", symbolSuffix: "m", romanSuffix: "" },
  dim: { triad: "dim", symbolSuffix: "°", romanSuffix: "°" },
  aug: { triad: "aug", symbolSuffix: "+", romanSuffix: "+" },
  "7": { triad: "maj", symbolSuffix: "7", romanSuffix: "7" },
  maj7: { triad: "maj", symbolSuffix: "maj7", romanSuffix: "maj7" },
  m7: { triad: "min", symbolSuffix: "m7", romanSuffix: "7" },
  m7b5: { triad: "dim", symbolSuffix: "m7♭5", romanSuffix: "ø7" },
  sus2: { triad: "sus2", symbolSuffix: "sus2", romanSuffix: "sus2" },
  sus4: { triad: "sus4", symbolSuffix: "sus4", romanSuffix: "sus4" },
  add9: { triad: "maj", symbolSuffix: "add9", romanSuffix: "add9" },
  "5": { triad: "5", symbolSuffix: "5", romanSuffix: "5" },
  "6": { triad: "maj", symbolSuffix: "6", romanSuffix: "6" },
  m6: { triad: "min", symbolSuffix: "m6", romanSuffix: "6" },
  "69": { triad: "maj", symbolSuffix: "6/9", romanSuffix: "6/9" },
  m69: { triad: "min", symbolSuffix: "m6/9", romanSuffix: "6/9" },
  dim7: { triad: "dim", symbolSuffix: "dim7", romanSuffix: "°7" },
  mMaj7: { triad: "min", symbolSuffix: "m(maj7)", romanSuffix: "(maj7)" },
  "7sus4": { triad: "sus4", symbolSuffix: "7sus4", romanSuffix: "7sus4" },
  "9sus4": { triad: "sus4", symbolSuffix: "9sus4", romanSuffix: "9sus4" },
  madd9: { triad: "min", symbolSuffix: "m(add9)", romanSuffix: "(add9)" },
  add11: { triad: "maj", symbolSuffix: "add11", romanSuffix: "add11" },
  "9": { triad: "maj", symbolSuffix: "9", romanSuffix: "9" },
  m9: { triad: "min", symbolSuffix: "m9", romanSuffix: "9" },
  maj9: { triad: "maj", symbolSuffix: "maj9", romanSuffix: "maj9" },
  "11": { triad: "maj", symbolSuffix: "11", romanSuffix: "11" },
  m11: { triad: "min", symbolSuffix: "m11", romanSuffix: "11" },
  "13": { triad: "maj", symbolSuffix: "13", romanSuffix: "13" },
  m13: { triad: "min", symbolSuffix: "m13", romanSuffix: "13" },
  maj13: { triad: "maj", symbolSuffix: "maj13", romanSuffix: "maj13" },
  "7b5": { triad: "maj", symbolSuffix: "7♭5", romanSuffix: "7♭5" },
  "7#5": { triad: "aug", symbolSuffix: "7♯5", romanSuffix: "7♯5" },
  "7b9": { triad: "maj", symbolSuffix: "7♭9", romanSuffix: "7♭9" },
  "7#9": { triad: "maj", symbolSuffix: "7♯9", romanSuffix: "7♯9" },
  "7#11": { triad: "maj", symbolSuffix: "7♯11", romanSuffix: "7♯11" },
  "7b13": { triad: "maj", symbolSuffix: "7♭13", romanSuffix: "7♭13" },
  "maj7#11": { triad: "maj", symbolSuffix: "maj7♯11", romanSuffix: "maj7♯11" },
};

/** The one quality that tonal's chord dictionary lacks. */
const ADD11_INTERVALS = ["1P", "3M", "5P", "11P"];

const semitonesByQuality = new Map<ChordQuality, readonly number[]>();

/** @example getChordIntervals("m7") // ["1P", "3m", "5P", "7m"] */
export function getChordIntervals(quality: ChordQuality): string[] {
  return quality === "add11" ? ADD11_INTERVALS : ChordType.get(quality).intervals;
}

/** @example getChordSemitones("add9") // [0, 4, 7, 14] */
export function getChordSemitones(quality: ChordQuality): readonly number[] {
  let semitones = semitonesByQuality.get(quality);
  if (!semitones) {
    semitones = getChordIntervals(quality).map(Interval.semitones);
    semitonesByQuality.set(quality, semitones);
  }
  return semitones;
}

/** @example getTriadQuality("m7b5") // "dim" */
export function getTriadQuality(quality: ChordQuality): TriadQuality {
  return NOTATIONS[quality].triad;
}

/**
 * The part of a chord symbol after the root.
 * @example formatQuality("m7b5") // "m7♭5"
 */
export function formatQuality(quality: ChordQuality): string {
  return NOTATIONS[quality].symbolSuffix;
}

/**
 * The part of a Roman label after the numeral, whose case already shows the third.
 * @example formatRomanSuffix("m7") // "7"
 */
export function formatRomanSuffix(quality: ChordQuality): string {
  return NOTATIONS[quality].romanSuffix;
}
