import type { NoteNameSystem } from "@/lib/theory";

import { readHeading, splitLeadingHeading } from "./headings";
import { bracketParenthesisedChords, hasBrackets, readInlineChords } from "./inlineChords";
import { getLineKind, listEvidentChords } from "./lineKind";
import { readPlainFields } from "./plainFields";
import { isFretNotation } from "./tablature";
import { tokeniseChordLine } from "./tokenise";
import type { ChartItem } from "./types";

export type LineContext = {
  noteNames: NoteNameSystem;
  /** How to read a line such as "a" or "1 2 3 4". */
  readsAmbiguousAsChords: boolean;
};

/** A horizontal rule: "-----". */
const RULE_PATTERN = /^[-–—=_*~#+. ]{3,}$/;
/** "3/4" before the first bar or chord, or iReal's "T34" and "T12" (12/8). */
const LEADING_METER_PATTERN =
  /^([|: ]{0,4})(?:\(?([2-7]\/4|2\/2|(?:[35679]|12)\/8)\)?(?= ?\|| [A-H])|T([2-9])([248])|T(12))/;

/** Rewrites the brackets of an iReal-style line as bar lines: "{ C | F }" and "[ C | F ]". */
function replaceIrealSigns(line: string): string {
  if (!line.includes("|")) return line;
  const withRepeats = line
    .replaceAll("{", "|:")
    .replaceAll("}", ":|")
    .replace(/\|( ?)x(?= ?[:|\]]|$)/g, "|$1%");
  const hasBracketedChord = /\[[^[\]|]{0,80}\]|\[[|:]{1,4}\]/.test(line);
  return hasBracketedChord ? withRepeats : withRepeats.replace(/\[(?!\d\.)\|?|\|?\]|\bZ$/g, "||");
}

function readChordsOrLyrics(line: string, context: LineContext): ChartItem[] {
  const inlineLine = hasBrackets(line) ? line : bracketParenthesisedChords(line, context.noteNames);
  if (hasBrackets(inlineLine)) return readInlineChords(inlineLine, context.noteNames);

  const tokens = tokeniseChordLine(line, context.noteNames);
  const kind = getLineKind(tokens);
  if (kind === "chords" || (kind === "ambiguous" && context.readsAmbiguousAsChords)) {
    return [{ type: "chords", tokens, isInline: false }];
  }
  const lyrics: ChartItem = { type: "lyrics", text: line, isAmbiguous: kind === "ambiguous" };
  const chords = listEvidentChords(tokens).join(" ");
  return chords.length > 1
    ? [lyrics, { type: "notice", code: "chordsInLyrics", text: chords }]
    : [lyrics];
}

function readContent(line: string, context: LineContext): ChartItem[] {
  const [meterText, barLine = "", meter, beatCount, beatUnit, compoundBeatCount] =
    LEADING_METER_PATTERN.exec(line) ?? [];
  // After a bar line, "5/4" without letter chords is a Nashville slash chord.
  if (!meterText || (meter && barLine && !/[A-H]/.test(line))) {
    return readChordsOrLyrics(replaceIrealSigns(line), context);
  }
  const value = meter ?? `${beatCount ?? compoundBeatCount}/${beatUnit ?? 8}`;
  const rest = line.slice(meterText.length).trim();
  const music = replaceIrealSigns(rest.startsWith("|") ? rest : barLine + rest);
  return [
    { type: "field", name: "time", value },
    ...(music ? readChordsOrLyrics(music, context) : []),
  ];
}

/** Reads a heading or fields, alone or before chords. Returns null for any other line. */
export function readLabelledLine(line: string, context: LineContext): ChartItem[] | null {
  const fields = readPlainFields(line);
  if (fields) return fields;
  const heading = readHeading(line, context.noteNames);
  if (heading) return [heading];
  const split = splitLeadingHeading(line, context.noteNames);
  return split && [split.heading, ...readContent(split.rest, context)];
}

/** Reads one line that is not a ChordPro directive or comment. */
export function readLine(line: string, context: LineContext): ChartItem[] {
  if (RULE_PATTERN.test(line)) return [];
  if (isFretNotation(line, context.noteNames)) {
    return [{ type: "notice", code: "skippedBlock", text: line }];
  }
  return readLabelledLine(line, context) ?? readContent(line, context);
}

/** Reads a row of a ChordPro grid, where words before the first bar line are a margin note. */
export function readGridLine(line: string, context: LineContext): ChartItem[] {
  const barLineIndex = line.search(/:?\|/);
  if (/^[|:]{1,3}[Ss] /.test(line.slice(barLineIndex))) {
    return [{ type: "notice", code: "skippedBlock", text: line }];
  }
  const margin = line.slice(0, Math.max(barLineIndex, 0)).trim();
  const isMarginNote =
    /^[A-Z]$/.test(margin) ||
    getLineKind(tokeniseChordLine(margin, context.noteNames)) === "lyrics";
  if (margin === "" || !isMarginNote) return readContent(line, context);
  return [
    { type: "heading", name: margin, repeatCount: 1 },
    ...readContent(line.slice(barLineIndex), context),
  ];
}
