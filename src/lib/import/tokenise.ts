import { createKey, type NoteNameSystem, parseChordSymbol } from "@/lib/theory";

import { matchNumberChord } from "./numberChords";
import type { ChordToken, Token } from "./types";

// Whether a number is a chord does not depend on the key.
const ANY_KEY = createKey(0, "major");

/** "|", "||", "|:", ":|", ":||:", "|]" and a final "|." */
const BAR_LINE_PATTERN = /(:?\|(?:\||:(?=\|))*(?::|\]|\.(?=\s*$))?)/;
/** A remark in parentheses counts as one word. */
const WORD_PATTERN = /\([^()]{1,80}\)(?=\s|$)|\S+/g;
// No chord or sign starts with these letters, which spares most lyrics the chord parser.
const PLAIN_WORD_PATTERN = /^(?!nc|tacet)[j-uwyz][a-z'’]+[,.]?$/i;
const NO_CHORD_PATTERN = /^(?:n\.?c\.?|n\/c|tacet)$/i;
const HOLD_PATTERN = /^(?:[./·•…]{1,8}|[-–—_]{1,3})$/;
const SEPARATOR_PATTERN = /^(?:[,;→>]|[-=]>|[–—_=]{4,})$/;
const REPEAT_COUNT_PATTERN = /^(?:[x×*](\d{1,3})|(\d{1,3})[x×])$/i;
/** "x 3", "3 x", "repeat 3 times" */
const SPACED_REPEAT_COUNT_PATTERN =
  /(^|[\s(|])(?:[x×] (\d{1,3})|(?:repeat |play )?(\d{1,3}) (?:times|[x×](?=\)|$)))(?=$|[\s)])/gi;
/** The space in "C maj7" or "G7 (b9)". */
const SPACED_SUFFIX_PATTERN =
  /\b([A-H][#b♯♭]?(?:m?7|m)?) (?=(?:maj(?:or|7|9)?|min(?:or|7|9)?|dim7?|aug|sus[24]?|add\d{1,2}|\([b#♭♯]\d{1,2}\))(?:$|[\s|/,]))/g;
/** "1-5-6m-4" is a row, but "2-7" is a minor seventh chord. */
const JOINED_NUMBERS_PATTERN = /^[b#]?[1-7]m?(?:-[b#]?[1-7]m?){2,}$|^[1-7]m?-[1-6]m?$/;
// Without a full stop, a digit is an ending only before a letter chord: "|1 4 |" is Nashville.
const ENDING_PATTERN = /^ ?\[?([1-4])\.(?= [^.]|[A-H])|^(?:\[| ?N)?([1-4])>? ?(?=[A-H%])/;
/** What joins the chords of "C-G", "C→G" or "C,G". */
const JOINER_PATTERN = /->|[–—→>,;~]|-(?=[^-/,])/;

const BAR_REPEAT_COUNTS = new Map([
  ["%", 1],
  ["𝄎", 1],
  ["./.", 1],
  ["•/•", 1],
  ["%%", 2],
]);

const BAR_GLYPHS: [RegExp, string][] = [
  [/[│¦｜]/g, "|"],
  [/[‖║]/g, "||"],
  [/𝄆/g, "|:"],
  [/𝄇/g, ":|"],
];

function readChord(text: string, noteNames: NoteNameSystem): ChordToken | null {
  if (parseChordSymbol(text, noteNames)) return { type: "chord", text, notation: "letter" };
  return matchNumberChord(text, ANY_KEY) ? { type: "chord", text, notation: "number" } : null;
}

function readSimpleWord(word: string, noteNames: NoteNameSystem): Token[] | null {
  const barCount = BAR_REPEAT_COUNTS.get(word);
  if (barCount) return [{ type: "barRepeat", text: word, barCount }];
  if (word === "" || SEPARATOR_PATTERN.test(word)) return [];
  if (HOLD_PATTERN.test(word)) {
    return Array.from(/^[./]/.test(word) ? word : ".", (text) => ({ type: "hold", text }));
  }
  if (NO_CHORD_PATTERN.test(word)) return [{ type: "noChord", text: word }];

  const [, countAfter, countBefore] = REPEAT_COUNT_PATTERN.exec(word) ?? [];
  const count = Number(countAfter ?? countBefore);
  if (count > 0) return [{ type: "repeatCount", count }];

  const chord = JOINED_NUMBERS_PATTERN.test(word) ? null : readChord(word, noteNames);
  return chord && [chord];
}

/** Reads a chord with beat marks or punctuation attached: "C///", "G*", "(Am", "F,". */
function readDecoratedWord(word: string, noteNames: NoteNameSystem): Token[] | null {
  const simpleTokens = readSimpleWord(word, noteNames);
  if (simpleTokens) return simpleTokens;

  const [, symbol = "", beatMarks = ""] =
    /^[("“]?(.{1,32}?)([./]{0,8})[)"”*!,;]{0,3}$/.exec(word) ?? [];
  const symbolTokens = symbol ? readSimpleWord(symbol, noteNames) : null;
  return symbolTokens && [...symbolTokens, ...(readSimpleWord(beatMarks, noteNames) ?? [])];
}

function readEveryPart(parts: string[], noteNames: NoteNameSystem): Token[] | null {
  const partTokens = parts.map((part) => readDecoratedWord(part, noteNames));
  return partTokens.includes(null) ? null : partTokens.flatMap((tokens) => tokens ?? []);
}

function readWord(word: string, noteNames: NoteNameSystem): Token[] {
  if (PLAIN_WORD_PATTERN.test(word)) return [{ type: "unknown", text: word }];
  if (/^\(.*\)$/.test(word)) {
    const tokens = readEveryPart(word.slice(1, -1).split(/[\s–—]|-(?=[A-H])/), noteNames);
    return tokens ?? [{ type: "annotation", text: word }];
  }
  const tokens = readDecoratedWord(word, noteNames);
  if (tokens) return tokens;

  // A joined row, such as "C-G-Am-F", keeps its readable chords where one symbol is unknown.
  const parts = word.split(JOINER_PATTERN);
  if (parts.length === 1) return [{ type: "unknown", text: word }];
  const partTokens = parts.map((part) => readDecoratedWord(part, noteNames));
  const readableCount = partTokens.filter((part) => part !== null).length;
  if (readableCount * 2 <= parts.length) return [{ type: "unknown", text: word }];
  return parts.flatMap((text, index) => partTokens[index] ?? [{ type: "unknown", text }]);
}

/** Reads the text between two bar lines, which an ending's number can open: "|1.", ":|2". */
function readSegment(segment: string, noteNames: NoteNameSystem): Token[] {
  const ending = ENDING_PATTERN.exec(segment);
  const words = segment.slice(ending?.[0].length ?? 0).match(WORD_PATTERN) ?? [];
  const tokens = words.flatMap((word) => readWord(word, noteNames));
  if (!ending) return tokens;
  return [{ type: "ending", number: Number(ending[1] ?? ending[2]) }, ...tokens];
}

/**
 * Beside letter chords, a digit counts beats or frets and is not a Nashville number. Beside other
 * numbers, "b7" is the flattened seventh degree and not the chord B7.
 */
function resolveDigits(tokens: Token[]): Token[] {
  const chords = tokens.filter((token) => token.type === "chord");
  if (!chords.some(({ notation }) => notation === "number")) return tokens;
  const hasLetters = chords.some(({ text }) => /^[A-H]/.test(text));
  return tokens.map((token) => {
    if (token.type !== "chord") return token;
    if (hasLetters)
      return /^\d/.test(token.text) ? { type: "annotation", text: token.text } : token;
    return /^b[1-7]/.test(token.text) ? { ...token, notation: "number" } : token;
  });
}

/**
 * Splits a line into chords, bar lines and repeat signs. Any other word is an "unknown" token.
 *
 * @example tokeniseChordLine("| C . | x2", "english") // barLine, chord, hold, barLine, repeatCount
 */
export function tokeniseChordLine(line: string, noteNames: NoteNameSystem): Token[] {
  const text = BAR_GLYPHS.reduce((result, [glyph, barLine]) => result.replace(glyph, barLine), line)
    .replace(/(?:\s|-{2,})+/g, " ")
    .replace(/\bN\. C\./g, "N.C.")
    .replace(/\((no|omit|add) (?=\d)/g, "($1")
    .replace(SPACED_SUFFIX_PATTERN, "$1")
    .replace(SPACED_REPEAT_COUNT_PATTERN, "$1x$2$3");

  const tokens = text.split(BAR_LINE_PATTERN).flatMap((part, index): Token[] => {
    if (index === 0)
      return (part.match(WORD_PATTERN) ?? []).flatMap((word) => readWord(word, noteNames));
    if (index % 2 === 0) return readSegment(part, noteNames);
    return [
      {
        type: "barLine",
        closesRepeat: part.startsWith(":"),
        opensRepeat: part.endsWith(":"),
        isSingle: part === "|",
      },
    ];
  });
  return resolveDigits(tokens);
}
