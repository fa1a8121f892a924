import { type NoteNameSystem, parseChordSymbol } from "@/lib/theory";

import { getLineKind } from "./lineKind";
import { collapseSpaces } from "./text";
import { tokeniseChordLine } from "./tokenise";
import type { ChartItem, Token } from "./types";

const BRACKET_PATTERN = /\[([^[\]]{0,80})\]/;
const BAR_LINE_PATTERN = /:?\|+:?/g;

export function hasBrackets(line: string): boolean {
  return BRACKET_PATTERN.test(line);
}

/** Rewrites the chords of "(G)Amazing (C)grace" in brackets. A row of chords stays as it is. */
export function bracketParenthesisedChords(line: string, noteNames: NoteNameSystem): string {
  const bracketedLine = line.replace(/\(([A-H][^()\s]{0,15})\)/g, (match, symbol: string) =>
    parseChordSymbol(symbol, noteNames) ? `[${symbol}]` : match,
  );
  if (bracketedLine === line) return line;
  const otherTokens = tokeniseChordLine(bracketedLine.replace(/\[[^[\]]{0,80}\]/g, ""), noteNames);
  const hasWords =
    otherTokens.some(({ type }) => type === "unknown") && getLineKind(otherTokens) === "lyrics";
  return hasWords ? bracketedLine : line;
}

function readBracket(content: string, noteNames: NoteNameSystem): Token[] {
  const tokens = content.startsWith("*") ? [] : tokeniseChordLine(content, noteNames);
  const isRemark =
    content.startsWith("*") || (tokens.length > 1 && getLineKind(tokens) === "lyrics");
  return isRemark ? [{ type: "annotation", text: `[${content}]` }] : tokens;
}

/** Outside brackets, "A" and "I" are words unless they stand between bar lines. */
function isLyricText(text: string, noteNames: NoteNameSystem): boolean {
  const tokens = tokeniseChordLine(text, noteNames);
  const types = new Set(tokens.map((token) => token.type));
  return (
    types.has("unknown") || types.has("annotation") || (types.has("chord") && !types.has("barLine"))
  );
}

/** Reads a line with chords in brackets: "Swing [D]low", "| [C] . | [G] . | x2". */
export function readInlineChords(line: string, noteNames: NoteNameSystem): ChartItem[] {
  const parts = line.split(BRACKET_PATTERN);
  const outsideParts = parts.filter((_part, index) => index % 2 === 0);
  const hasLyrics = isLyricText(outsideParts.join(" "), noteNames);

  const tokens = parts.flatMap((part, index) => {
    if (index % 2 === 1) return readBracket(part, noteNames);
    const signs = hasLyrics ? (part.match(BAR_LINE_PATTERN) ?? []).join(" ") : part;
    return tokeniseChordLine(signs, noteNames);
  });
  const chords: ChartItem = { type: "chords", tokens, isInline: true };
  if (!hasLyrics) return [chords];

  const text = collapseSpaces(outsideParts.join("").replace(BAR_LINE_PATTERN, ""));
  return [chords, { type: "lyrics", text, isAmbiguous: false }];
}
