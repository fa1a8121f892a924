import { SONG_LIMITS } from "@/lib/song";
import { createKey, type NoteNameSystem } from "@/lib/theory";

import { BarWriter } from "./barWriter";
import { groupIntoBlocks } from "./blocks";
import { findChartKey } from "./chartKey";
import { declaresEnglishNoteNames } from "./directives";
import { findTimeSignature, readFields } from "./fields";
import { inferTimeSignature } from "./inferMeter";
import { writePassages } from "./passages";
import { readPreamble } from "./preamble";
import { readItems } from "./readItems";
import { splitPassage } from "./sections";
import { splitLines } from "./text";
import type { Chart, ChartError, ChartNotice, ChartOptions, NumberedItem, Token } from "./types";

export const MAX_CHART_BYTES = 100_000;

export function isChartTooLong(text: string): boolean {
  return text.length > MAX_CHART_BYTES || new TextEncoder().encode(text).length > MAX_CHART_BYTES;
}

function createFailedChart(error: ChartError): Chart {
  return {
    title: null,
    key: createKey(0, "major"),
    keySource: "assumed",
    tempo: null,
    timeSignature: "4/4",
    unsupportedMeter: null,
    capoFret: 0,
    sections: [],
    notices: [],
    error,
  };
}

/** An excerpt cannot change its song's fields. Its capo still tells what the chords sound like. */
function reportSongFields(items: readonly NumberedItem[]): NumberedItem[] {
  return items.map((item) =>
    item.type === "field" && item.name !== "capo"
      ? {
          type: "notice",
          code: "songField",
          lineNumber: item.lineNumber,
          text: `${item.name}: ${item.value}`,
        }
      : item,
  );
}

function isPlainBarLine(token: Token): boolean {
  return token.type === "barLine" && !token.opensRepeat && !token.closesRepeat;
}

/**
 * Parses a chord chart: bar lines, a row of chords, chords over lyrics, ChordPro, or Roman or
 * Nashville numbers. Never throws: `notices` names whatever was not kept exactly, and `error` is
 * set past a limit.
 *
 * @example parseChart("| C Am | F . G . | % |", "english").sections[0].bars.length // 3
 */
export function parseChart(
  text: string,
  noteNames: NoteNameSystem,
  options: ChartOptions = {},
): Chart {
  if (isChartTooLong(text)) return createFailedChart("textTooLong");
  const {
    defaultSectionName = "A",
    maxSectionCount = SONG_LIMITS.maxSections,
    expandsSectionReferences = false,
  } = options;

  const lines = splitLines(text);
  const chartNoteNames = declaresEnglishNoteNames(lines) ? "english" : noteNames;
  const lineItems = readItems(lines, chartNoteNames);
  if (!lineItems) return createFailedChart("tooManySections");
  const items = options.isExcerpt ? reportSongFields(lineItems) : readPreamble(lineItems);
  const rows = items.filter((item) => item.type === "chords");
  const tokens = rows.flatMap((row) => row.tokens);

  const notices: ChartNotice[] = [];
  const fields = readFields(items, chartNoteNames, notices);
  const { key, keySource } = options.key
    ? { key: options.key, keySource: "chosen" as const }
    : findChartKey(
        tokens.filter((token) => token.type === "chord"),
        fields,
        chartNoteNames,
      );

  const knownTimeSignature = options.timeSignature ?? findTimeSignature(fields.meter);
  const timeSignature =
    knownTimeSignature ?? inferTimeSignature(rows.map((row) => row.tokens)) ?? "4/4";
  if (!knownTimeSignature && timeSignature !== "4/4") {
    notices.push({
      code: "inferredMeter",
      lineNumber: rows[0]?.lineNumber ?? 1,
      text: timeSignature,
    });
  }

  const writer = new BarWriter({
    key,
    capoFret: fields.capoFret,
    timeSignature,
    noteNames: chartNoteNames,
    hasPlainBarLines: tokens.some(isPlainBarLine),
    maxBarCount: maxSectionCount * SONG_LIMITS.maxBars,
    notices,
  });
  const blocks = groupIntoBlocks(items, notices);
  const passages = writePassages(
    blocks,
    writer,
    { expandsSectionReferences, maxSectionCount },
    notices,
  );
  const sections = passages?.flatMap((passage) =>
    splitPassage(passage, defaultSectionName, notices),
  );
  if (!sections || sections.length > maxSectionCount) {
    // Leaving the references out can bring the chart under the limit.
    const references = notices.filter(({ code }) => code === "sectionReference");
    return { ...createFailedChart("tooManySections"), notices: references };
  }

  return {
    title: fields.title,
    key,
    keySource,
    tempo: fields.tempo,
    timeSignature,
    unsupportedMeter: findTimeSignature(fields.meter) ? null : fields.meter,
    capoFret: fields.capoFret,
    sections,
    notices: notices.sort((first, second) => first.lineNumber - second.lineNumber),
    error: null,
  };
}
