import { truncateText } from "@/lib/song";

import type { ChartNotice } from "./types";

const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const CONTROL_PATTERN = /[^\n -~\u00a1-\uffff]|[^\S\n]/g;
/** ChordPro's text markup, and the chord and tab tags of Ultimate Guitar. */
const MARKUP_PATTERN =
  /<\/?(?:b|i|u|s|tt|big|small|sub|sup|span|pre)(?: [^<>\n]{0,100})?>|\[\/?(?:ch|tab)\]/g;

/** The text's trimmed lines, with each run of white space as one space, and without markup. */
export function splitLines(text: string): string[] {
  return text
    .replace(/\r\n?|[\u0085\u2028\u2029]/g, "\n")
    .replace(INVISIBLE_PATTERN, "")
    .replace(CONTROL_PATTERN, " ")
    .replace(MARKUP_PATTERN, "")
    .split("\n")
    .map(collapseSpaces);
}

export function collapseSpaces(text: string): string {
  return text.replace(/ {2,}/g, " ").trim();
}

/** Resolves ChordPro's `\uXXXX` escapes. */
export function unescapeText(text: string): string {
  return text.replace(/\\u([\da-f]{4})/gi, (_escape, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`;
}

/** Escapes whatever `splitLines` or a ChordPro reader would interpret, on one line of text. */
export function escapeText(text: string): string {
  return text
    .replace(/[\\[\]{}\n]|<(?=[/a-z])|^[# ]| (?= |$)/g, escapeCharacter)
    .replace(INVISIBLE_PATTERN, escapeCharacter)
    .replace(CONTROL_PATTERN, (character) =>
      character === " " ? character : escapeCharacter(character),
    );
}

/** Trims and shortens a title or a name to `maxLength`, and reports a cut in `notices`. */
export function limitText(
  text: string,
  maxLength: number,
  lineNumber: number,
  notices: ChartNotice[],
): string {
  // A song drops U+0000 and lone surrogates, so a name of these alone counts as empty.
  const trimmedText = text
    .replace(/[\uD800-\uDFFF]/gu, "")
    .replaceAll("\0", "")
    .trim();
  const shortText = truncateText(trimmedText, maxLength).trim();
  if (shortText !== trimmedText) {
    notices.push({ code: "shortenedText", lineNumber, text: trimmedText, replacement: shortText });
  }
  return shortText;
}
