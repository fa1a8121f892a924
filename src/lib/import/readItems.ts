import { SONG_LIMITS } from "@/lib/song";
import type { NoteNameSystem } from "@/lib/theory";

import { type Directive, parseDirective, readDirective, readEnvironmentStart } from "./directives";
import { hasBrackets } from "./inlineChords";
import { getLineKind } from "./lineKind";
import { type LineContext, readGridLine, readLabelledLine, readLine } from "./readLine";
import { tokeniseChordLine } from "./tokenise";
import type { ChartItem, NumberedItem } from "./types";

type ReaderState = LineContext & { environment: string | null; hasMusic: boolean };

const SKIPPED_ENVIRONMENTS = new Set(["abc", "tab", "ly", "svg", "strum", "musicxml"]);
/** Stands for the environment of everything after `{new_song}`. */
const NEXT_SONG = "new_song";
/** Every bar full, and a rehearsal letter, which looks like a chord, on every section. */
const MAX_CHORD_COUNT =
  SONG_LIMITS.maxSections * (SONG_LIMITS.maxBars * SONG_LIMITS.maxChordsPerBar + 1);
const DIRECTIVE_PATTERN = /(\{[^{}]*\})/;

function readComment(directive: Directive, context: LineContext): ChartItem[] {
  const text = directive.value;
  const items = text ? readLabelledLine(text, context) : [];
  return items ?? [{ type: "notice", code: "skippedText", text }];
}

/** Reads a directive, and updates `state.environment`. */
function applyDirective(directive: Directive, state: ReaderState): ChartItem[] {
  const [, boundary, environment = ""] = /^(start|end)_of_(\w*)/.exec(directive.name) ?? [];
  const isSkipping = SKIPPED_ENVIRONMENTS.has(state.environment ?? "");
  if (boundary === "end") {
    state.environment = null;
    return isSkipping ? [] : [{ type: "environmentEnd" }];
  }
  if (boundary === "start") {
    state.environment = environment;
    return SKIPPED_ENVIRONMENTS.has(environment)
      ? [{ type: "notice", code: "skippedBlock", text: directive.source }]
      : [readEnvironmentStart(environment, directive.value)];
  }
  if (isSkipping) return [];
  if (directive.name === NEXT_SONG && state.hasMusic) {
    state.environment = NEXT_SONG;
    return [{ type: "notice", code: "nextSong", text: directive.source }];
  }
  return directive.name === "comment" ? readComment(directive, state) : readDirective(directive);
}

/** ChordPro's text output prints a directive as a remark: "-- Title: …", "-- Start of chorus". */
function parseRemark(line: string): Directive | null {
  const remark = /^-- (.*[^-])$/.exec(line)?.[1];
  if (!remark) return null;
  const name = remark.toLowerCase().replaceAll(" ", "_");
  if (/^(?:(?:start|end)_of_\w+|chorus)$/.test(name)) return { name, value: "", source: line };
  return { name: "comment", value: remark, source: line };
}

/** "#" starts a comment, except before a sharpened degree: "#iv° V". */
function isComment(line: string, noteNames: NoteNameSystem): boolean {
  if (!line.startsWith("#")) return false;
  return !/^#[\dIViv]/.test(line) || getLineKind(tokeniseChordLine(line, noteNames)) === "lyrics";
}

function readText(line: string, state: ReaderState): ChartItem[] {
  if (SKIPPED_ENVIRONMENTS.has(state.environment ?? "")) return [];
  if (isComment(line, state.noteNames))
    return [{ type: "notice", code: "skippedDirective", text: line }];
  if (state.environment === "lyrics" && !hasBrackets(line)) {
    return [{ type: "lyrics", text: line, isAmbiguous: false }];
  }
  if (line === "") return [];
  return state.environment === "grid" ? readGridLine(line, state) : readLine(line, state);
}

function readSourceLine(line: string, state: ReaderState): ChartItem[] {
  if (line.startsWith("#")) return readText(line, state);
  const remark = state.environment === "lyrics" ? null : parseRemark(line);
  if (remark) return applyDirective(remark, state);

  const parts = line.split(DIRECTIVE_PATTERN);
  const directives = parts.map(parseDirective);
  if (directives.every((directive) => directive === null)) {
    // A directive's value can hold braces of its own: "{title: %{subtitle}}".
    const directive = parseDirective(line);
    return directive ? applyDirective(directive, state) : readText(line, state);
  }
  return parts.flatMap((part, index) => {
    const directive = directives[index];
    if (directive) return applyDirective(directive, state);
    return part.trim() === "" ? [] : readText(part.trim(), state);
  });
}

function readLines(lines: readonly string[], context: LineContext): NumberedItem[] | null {
  const state: ReaderState = { ...context, environment: null, hasMusic: false };
  const items: NumberedItem[] = [];
  let continuedText = "";
  let chordCount = 0;
  for (const [index, line] of lines.entries()) {
    if (state.environment === NEXT_SONG) break;
    if (line.endsWith("\\") && index < lines.length - 1) {
      continuedText += line.slice(0, -1);
      continue;
    }
    for (const item of readSourceLine(continuedText + line, state)) {
      items.push({ ...item, lineNumber: index + 1 });
      state.hasMusic ||= item.type === "chords" || item.type === "lyrics";
      if (item.type === "chords")
        chordCount += item.tokens.filter(({ type }) => type === "chord").length;
    }
    if (chordCount > MAX_CHORD_COUNT) return null;
    continuedText = "";
  }
  return items;
}

/** "a" or "1" alone is a chord in a chart that has no words, or that writes other chords so. */
function shouldReadAmbiguousAsChords(items: readonly NumberedItem[]): boolean {
  const lyricLines = items.filter((item) => item.type === "lyrics");
  if (!lyricLines.some(({ isAmbiguous }) => isAmbiguous)) return false;
  const chords = items
    .flatMap((item) => (item.type === "chords" ? item.tokens : []))
    .filter((token) => token.type === "chord");
  const hasOnlyCapitalLetters =
    chords.length > 0 && chords.every(({ text }) => /^[A-H]/.test(text));
  return lyricLines.every(({ isAmbiguous }) => isAmbiguous) || !hasOnlyCapitalLetters;
}

function getRehearsalLetter(item: NumberedItem): string | null {
  const [token, ...otherTokens] = item.type === "chords" && item.isInline ? item.tokens : [];
  const isLetter =
    token?.type === "chord" && otherTokens.length === 0 && /^[A-H]$/.test(token.text);
  return isLetter ? token.text : null;
}

/** "[A]" is a heading where each such letter stands alone, right above chords without brackets. */
function resolveRehearsalLetters(items: NumberedItem[]): NumberedItem[] {
  const areHeadings = items.every((item, index) => {
    if (item.type !== "chords" || !item.isInline) return true;
    const nextItem = items[index + 1];
    return getRehearsalLetter(item) !== null && nextItem?.type === "chords" && !nextItem.isInline;
  });
  if (!areHeadings) return items;
  return items.map((item) => {
    const name = getRehearsalLetter(item);
    return name ? { type: "heading", name, repeatCount: 1, lineNumber: item.lineNumber } : item;
  });
}

/**
 * Reads every line of a chart into fields, headings, chord rows, lyrics and notices. Returns null
 * as soon as there are more chords than any song holds.
 */
export function readItems(
  lines: readonly string[],
  noteNames: NoteNameSystem,
): NumberedItem[] | null {
  let items = readLines(lines, { noteNames, readsAmbiguousAsChords: false });
  if (items && shouldReadAmbiguousAsChords(items)) {
    items = readLines(lines, { noteNames, readsAmbiguousAsChords: true });
  }
  return items && resolveRehearsalLetters(items);
}
