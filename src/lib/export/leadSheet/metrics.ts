import type { Section, Song } from "@/lib/song";
import { estimateTextWidth } from "@/themes/typography";

import { PAGE_MARGIN, PAPER_DIMENSIONS, type PaperSize } from "./paper";

// Every length in this file is in points.

export const BARS_PER_ROW = 4;
export const BAR_NUMBER_WIDTH = 16;
export const HEADER_HEIGHT = 60;
export const SECTION_HEADING_HEIGHT = 23;
export const ROW_GAP = 3;
export const CHORD_PADDING = 3;
export const LYRICS_GAP = 7;
export const LYRICS_LINE_HEIGHT = 15;
/** The size of a chord's quality and slash bass, relative to its root. */
export const SUFFIX_SCALE = 0.75;
/** WebKit prints a CSS pixel as 0.8 points and Chromium as 0.75, so less fits on a page on iOS. */
export const WEBKIT_PRINT_SCALE = 0.8 / 0.75;

const MIN_ROW_HEIGHT = 26;
const MAX_ROW_HEIGHT = 48;
/** For a song that needs several pages at any row height. */
const MULTI_PAGE_ROW_HEIGHT = 38;
const MAX_TITLE_SIZE = 26;
/** Two lines at this size are as tall as one at the maximum. */
const MIN_TITLE_SIZE = 13;
const MIN_NUMERAL_SIZE = 7.5;

export type SheetMetrics = {
  titleSize: number;
  rowWidth: number;
  rowHeight: number;
  chordSize: number;
  /** The size of a numeral, relative to `chordSize`. */
  numeralScale: number;
};

/** The height of a section without its rows. Wrapped lines of lyrics are not counted. */
function measureSectionText({ lyrics }: Section): number {
  if (lyrics.trim() === "") return SECTION_HEADING_HEIGHT;
  return (
    SECTION_HEADING_HEIGHT + LYRICS_GAP + lyrics.trim().split("\n").length * LYRICS_LINE_HEIGHT
  );
}

/** The tallest rows that keep the chords and lyrics on one page. */
function fitRowHeight({ sections }: Song, contentHeight: number): number {
  const rowCount = sections.reduce(
    (sum, { barCount }) => sum + Math.ceil(barCount / BARS_PER_ROW),
    0,
  );
  const textHeight = sections.reduce(
    (sum, section) => sum + measureSectionText(section),
    HEADER_HEIGHT,
  );
  const rowHeight = Math.floor((contentHeight - textHeight) / rowCount) - ROW_GAP;
  if (rowHeight < MIN_ROW_HEIGHT) return MULTI_PAGE_ROW_HEIGHT;
  return Math.min(rowHeight, MAX_ROW_HEIGHT);
}

export function getSheetMetrics(
  song: Song,
  paperSize: PaperSize,
  hasNumerals: boolean,
): SheetMetrics {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  const rowWidth = (width - 2 * PAGE_MARGIN) / WEBKIT_PRINT_SCALE - BAR_NUMBER_WIDTH;
  const rowHeight = fitRowHeight(song, (height - 2 * PAGE_MARGIN) / WEBKIT_PRINT_SCALE);
  const chordSize = Math.round(rowHeight * (hasNumerals ? 0.45 : 0.52));
  const singleLineTitleSize = Math.floor(rowWidth / estimateTextWidth(song.title));
  return {
    titleSize: Math.min(MAX_TITLE_SIZE, Math.max(MIN_TITLE_SIZE, singleLineTitleSize)),
    rowWidth,
    rowHeight,
    chordSize,
    numeralScale: Math.max(0.55, MIN_NUMERAL_SIZE / chordSize),
  };
}
