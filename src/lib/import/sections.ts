import { SONG_LIMITS, truncateText } from "@/lib/song";

import type { Passage } from "./passages";
import { limitText, unescapeText } from "./text";
import type { ChartNotice, ChartSection } from "./types";

const { maxBars, maxLyricsLength, maxSectionNameLength } = SONG_LIMITS;

/** Takes as many whole lines as a section holds. Only a single overlong line is cut. */
function splitLyrics(lyrics: string): [fitting: string, overflow: string] {
  // A code point is at most two UTF-16 units, so the slice bounds the work on a long text.
  const head = truncateText(lyrics.slice(0, maxLyricsLength * 2), maxLyricsLength);
  if (head === lyrics) return [lyrics, ""];
  const lineEndIndex = lyrics.lastIndexOf("\n", head.length);
  if (lineEndIndex <= 0) return [head, lyrics.slice(head.length)];
  return [lyrics.slice(0, lineEndIndex), lyrics.slice(lineEndIndex + 1)];
}

function formatPartName(name: string, partIndex: number): string {
  if (partIndex === 0) return name;
  const suffix = ` (${partIndex + 1})`;
  return truncateText(name, maxSectionNameLength - suffix.length) + suffix;
}

/** Splits a passage into sections within the limits on bars and lyrics. Lyrics follow their bars. */
export function splitPassage(
  passage: Passage,
  defaultName: string,
  notices: ChartNotice[],
): ChartSection[] {
  const { bars, lyricLines, lineNumber } = passage;
  const name =
    limitText(unescapeText(passage.name ?? ""), maxSectionNameLength, lineNumber, notices) ||
    defaultName;
  const partCount = Math.max(1, Math.ceil(bars.length / maxBars));

  const sections: ChartSection[] = [];
  let overflow = "";
  for (let partIndex = 0; partIndex < partCount || overflow !== ""; partIndex++) {
    const partLines = lyricLines
      .filter(
        ({ barIndex }) => Math.min(Math.floor(barIndex / maxBars), partCount - 1) === partIndex,
      )
      .map(({ text }) => text);
    const [lyrics, rest] = splitLyrics(
      (overflow ? [overflow, ...partLines] : partLines).join("\n"),
    );
    const partBars = bars.slice(partIndex * maxBars, (partIndex + 1) * maxBars);
    sections.push({
      name: formatPartName(name, partIndex),
      bars: partBars.length > 0 ? partBars : [[]],
      lyrics,
    });
    overflow = rest;
  }

  if (bars.length === 0) notices.push({ code: "sectionWithoutChords", lineNumber, text: name });
  if (sections.length > 1) notices.push({ code: "continuedSection", lineNumber, text: name });
  return sections;
}
