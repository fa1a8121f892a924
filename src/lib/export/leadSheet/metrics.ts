import type { Song } from "@/lib/song";
import { estimateTextWidth } from "@/themes/typography";

import { PAGE_MARGIN, PAPER_DIMENSIONS, type PaperSize } from "./paper";

// Every length in this file is in points.

export const BARS_PER_ROW = 4;
export const BAR_NUMBER_WIDTH = 16;
export const HEADER_HEIGHT = 60;
export const SECTION_HEADING_HEIGHT = 25;
export const ROW_GAP = 3;
export const CHORD_PADDING = 4;

const MIN_ROW_HEIGHT = 27;
const MAX_ROW_HEIGHT = 48;
/** For a song that needs several pages at any row height. */
const MULTI_PAGE_ROW_HEIGHT = 38;
const MAX_TITLE_SIZE = 26;
const MIN_TITLE_SIZE = 11;
/** WebKit prints a CSS pixel as 0.8 points and Chromium as 0.75, so less fits on a page on iOS. */
export const WEBKIT_PRINT_SCALE = 0.8 / 0.75;

export type SheetMetrics = {
  titleSize: number;
  barWidth: number;
  rowHeight: number;
  chordSize: number;
  numeralSize: number;
};

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** The tallest rows that keep the chart on one page. */
function fitRowHeight({ sections }: Song, contentHeight: number): number {
  const rowCount = sections.reduce(
    (sum, { barCount }) => sum + Math.ceil(barCount / BARS_PER_ROW),
    0,
  );
  const availableHeight = contentHeight - HEADER_HEIGHT - sections.length * SECTION_HEADING_HEIGHT;
  const rowHeight = Math.floor(availableHeight / rowCount) - ROW_GAP;
  if (rowHeight < MIN_ROW_HEIGHT) return MULTI_PAGE_ROW_HEIGHT;
  return Math.min(rowHeight, MAX_ROW_HEIGHT);
}

export function getSheetMetrics(
  song: Song,
  paperSize: PaperSize,
  hasNumerals: boolean,
): SheetMetrics {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  const contentWidth = (width - 2 * PAGE_MARGIN) / WEBKIT_PRINT_SCALE - BAR_NUMBER_WIDTH;
  const rowHeight = fitRowHeight(song, (height - 2 * PAGE_MARGIN) / WEBKIT_PRINT_SCALE);
  return {
    titleSize: clamp(
      Math.floor(contentWidth / estimateTextWidth(song.title)),
      MIN_TITLE_SIZE,
      MAX_TITLE_SIZE,
    ),
    barWidth: contentWidth / BARS_PER_ROW,
    rowHeight,
    chordSize: Math.round(rowHeight * (hasNumerals ? 0.46 : 0.52)),
    numeralSize: clamp(Math.round(rowHeight * 0.22), 7, 10),
  };
}
