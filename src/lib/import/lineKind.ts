import type { ChordToken, Token } from "./types";

/** "ambiguous": every symbol is also a word or a count ("a", "I", "1 2 3 4"). */
type LineKind = "chords" | "lyrics" | "ambiguous";

/** Symbols that are common words in a line of lyrics. */
const WORD_SYMBOL_PATTERN =
  /^(?:[a-h].*|[A-H]o|A|E|Am|AM|As|Es|Des|Dis|Eis|His|Ais|Ebb|I|Im|i|v|\d+)$/;
/** Those among them that are far more often words than chords. */
const COMMON_WORD_PATTERN = /^(?:a|am|I|i|[DGdg]o|\d+)$/;
/** Symbols that alone on a line are more often a word or a verse number than a chord. */
const AMBIGUOUS_SYMBOL_PATTERN = /^(?:[a-h][a-z]*|I|i)$/;
/** Lines of lyrics in which every word is also a symbol. */
const SENTENCE_PATTERN = /^(?:(?:[dg]o ?)+|am I(?: a)?|I (?:am|do|go)(?: a)?)$/i;
/** Unknown words that are more likely a mistyped chord than a lyric: "Hm", "C7x", "Gmja7". */
const CHORD_SHAPE_PATTERN = /^[A-H](?:[#b♯♭]?m?$|.{0,12}[\d#♯♭/])/;

function listChordTokens(tokens: readonly Token[]): ChordToken[] {
  return tokens.filter((token) => token.type === "chord");
}

/** The line's chord symbols that cannot be mistaken for words. */
export function listEvidentChords(tokens: readonly Token[]): string[] {
  return listChordTokens(tokens)
    .map((token) => token.text)
    .filter((text) => !WORD_SYMBOL_PATTERN.test(text));
}

function isAmbiguous(chords: readonly ChordToken[]): boolean {
  const symbols = chords.map((token) => token.text);
  return (
    symbols.every((symbol) => AMBIGUOUS_SYMBOL_PATTERN.test(symbol)) ||
    /^(?:\d+|1 2 3(?: 4)?)$/.test(symbols.join(" "))
  );
}

/** Decides whether a tokenised line without brackets holds chords or lyrics. */
export function getLineKind(tokens: readonly Token[]): LineKind {
  const chords = listChordTokens(tokens);
  const unknownWords = tokens.flatMap((token) => (token.type === "unknown" ? [token.text] : []));
  const wordCount = unknownWords.filter((word) => !CHORD_SHAPE_PATTERN.test(word)).length;
  const symbolCount = chords.filter(({ text }) => !COMMON_WORD_PATTERN.test(text)).length;
  const barLineCount = tokens.filter((token) => token.type === "barLine").length;

  if (barLineCount > 0) {
    const isFramed = tokens[0]?.type === "barLine" && wordCount < barLineCount;
    const isMusic = wordCount <= chords.length || listEvidentChords(tokens).length >= 2;
    return isFramed || isMusic ? "chords" : "lyrics";
  }
  if (wordCount > 0) {
    const evidentCount = listEvidentChords(tokens).length;
    const isMostlyChords = symbolCount >= wordCount * 2;
    return evidentCount >= wordCount || isMostlyChords ? "chords" : "lyrics";
  }
  if (unknownWords.length > 0) return "chords";
  const sentence = chords.map(({ text }) => text).join(" ");
  if (SENTENCE_PATTERN.test(sentence)) return "lyrics";
  if (chords.length > 0) return isAmbiguous(chords) ? "ambiguous" : "chords";
  const hasSigns = tokens.some(({ type }) => type !== "hold" && type !== "annotation");
  return hasSigns ? "chords" : "lyrics";
}
