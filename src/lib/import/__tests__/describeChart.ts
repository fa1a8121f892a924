import type { NoteNameSystem } from "@/lib/theory";

import { type Chart, type ChartOptions, formatBarRows, parseChart } from "..";

/** Each section as "name: bars", in English symbols: "Verse: C | Am | F . . G". */
export function describeSections({ sections, key, timeSignature }: Chart): string[] {
  return sections.map(({ name, bars }) => {
    const rows = formatBarRows(bars, { key, timeSignature, noteNames: "english" });
    return `${name}: ${rows.map((row) => row.slice(2, -2)).join(" | ")}`;
  });
}

export function readSections(text: string, options?: ChartOptions): string[] {
  return describeSections(parseChart(text, "english", options));
}

/** The bars of every section, without the names. */
export function readBars(text: string, noteNames: NoteNameSystem = "english"): string {
  return describeSections(parseChart(text, noteNames))
    .map((section) => section.replace(/^.*: /, ""))
    .join(" | ");
}

export function readLyrics(text: string): string[] {
  return parseChart(text, "english").sections.map(({ lyrics }) => lyrics);
}

/** Each notice as "line code text". */
export function readNotices(text: string, options?: ChartOptions): string[] {
  return parseChart(text, "english", options).notices.map(
    ({ lineNumber, code, text: source }) => `${lineNumber} ${code} ${source}`,
  );
}
