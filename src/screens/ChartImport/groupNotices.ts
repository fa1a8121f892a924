import type { ChartNotice, ChartNoticeCode } from "@/lib/import";

/** A warning affects the music. A remark is about layout or text around it. */
export type Severity = "warning" | "remark";

export type NoticeEntry = Pick<ChartNotice, "text" | "replacement"> & { lineNumbers: number[] };
export type NoticeGroup = { code: ChartNoticeCode; entries: NoticeEntry[] };

const SEVERITIES: Record<ChartNoticeCode, Severity> = {
  unknownSymbol: "warning",
  germanSymbol: "warning",
  simplifiedChord: "warning",
  lowerCaseMinor: "warning",
  chordsInLyrics: "warning",
  emptyBar: "warning",
  overfullBar: "warning",
  respacedBar: "warning",
  unclosedRepeat: "warning",
  sectionWithoutChords: "warning",
  invalidField: "warning",
  changedField: "warning",
  songField: "warning",
  nextSong: "warning",
  inferredMeter: "remark",
  sectionReference: "remark",
  continuedSection: "remark",
  shortenedText: "remark",
  titleFromFirstLine: "remark",
  skippedText: "remark",
  skippedBlock: "remark",
  skippedDirective: "remark",
};

/** Groups the notices of one severity by code, with one entry for each distinct text. */
export function groupNotices(notices: readonly ChartNotice[], severity: Severity): NoticeGroup[] {
  const entriesByCode = new Map<ChartNoticeCode, Map<string, NoticeEntry>>();
  for (const { code, text, replacement, lineNumber } of notices) {
    if (SEVERITIES[code] !== severity) continue;
    const entries = entriesByCode.get(code) ?? new Map<string, NoticeEntry>();
    const entry = entries.get(text) ?? { text, replacement, lineNumbers: [] };
    if (entry.lineNumbers.at(-1) !== lineNumber) entry.lineNumbers.push(lineNumber);
    entriesByCode.set(code, entries.set(text, entry));
  }
  return [...entriesByCode].map(([code, entries]) => ({ code, entries: [...entries.values()] }));
}
