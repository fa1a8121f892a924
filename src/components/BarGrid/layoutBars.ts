import { getMinChipWidth } from "@/components/ChordChip/fitChordLabel";
import type { ChordLabel } from "@/hooks/useNotation";
import { sizes } from "@/themes/metrics";

export const BAR_GAP = 6;
export const CHORD_GAP = 2;
/** Lets a two-chord bar keep the column width of its neighbours on most phones. */
export const CHIP_HIT_SLOP = 3;
export const BARS_PER_ROW = 4;
const MIN_CHORD_WIDTH = sizes.touchTarget - 2 * CHIP_HIT_SLOP;

/** A bar, or the add-bar button when `barIndex` equals the section's bar count. */
export type BarCell = { barIndex: number; width: number; chordWidths: number[] };

function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Narrows `widths` to `totalWidth`. Each keeps a touch target and its share of the rest. */
function shrinkWidths(totalWidth: number, widths: readonly number[]): number[] {
  const reservedWidth = widths.length * MIN_CHORD_WIDTH;
  const ratio = (totalWidth - reservedWidth) / (sum(widths) - reservedWidth);
  return widths.map((width) => MIN_CHORD_WIDTH + (width - MIN_CHORD_WIDTH) * ratio);
}

/** Shares `totalWidth` equally, except that each item gets at least its minimum where all fit. */
function shareWidth(totalWidth: number, minWidths: readonly number[]): number[] {
  if (sum(minWidths) > Math.ceil(totalWidth)) return shrinkWidths(totalWidth, minWidths);
  let remainingWidth = totalWidth;
  let remainingCount = minWidths.length;
  for (const minWidth of [...minWidths].sort((first, second) => second - first)) {
    if (minWidth <= remainingWidth / remainingCount) break;
    remainingWidth -= minWidth;
    remainingCount -= 1;
  }
  return minWidths.map((minWidth) => Math.max(minWidth, remainingWidth / remainingCount));
}

function getMinChordWidths(labels: readonly ChordLabel[], chipScale: number): number[] {
  return labels.map((label) => Math.max(MIN_CHORD_WIDTH, getMinChipWidth(label, chipScale)));
}

function getMinBarWidth(labels: readonly ChordLabel[], chipScale: number): number {
  const chordsWidth = sum(getMinChordWidths(labels, chipScale)) + CHORD_GAP * (labels.length - 1);
  return Math.max(sizes.touchTarget, chordsWidth);
}

/**
 * Lays a section out in rows of four bars, as a musician counts them. A bar with long or many chords
 * takes width from its neighbours, and a row that cannot fit is halved.
 */
export function layoutBars(
  labelsByBar: readonly (readonly ChordLabel[])[],
  cellCount: number,
  rowWidth: number,
  chipScale: number,
): BarCell[][] {
  function layoutRow(firstIndex: number, columnCount: number): BarCell[][] {
    if (firstIndex >= cellCount) return [];
    const barIndexes = Array.from({ length: columnCount }, (_, column) => firstIndex + column);
    const minWidths = barIndexes.map((barIndex) =>
      getMinBarWidth(labelsByBar[barIndex] ?? [], chipScale),
    );
    const availableWidth = rowWidth - BAR_GAP * (columnCount - 1);
    if (columnCount > 1 && sum(minWidths) > availableWidth) {
      const half = columnCount / 2;
      return [...layoutRow(firstIndex, half), ...layoutRow(firstIndex + half, half)];
    }
    const cells = shareWidth(availableWidth, minWidths).map((width, column) => {
      const labels = labelsByBar[firstIndex + column] ?? [];
      const chordsWidth = width - CHORD_GAP * (labels.length - 1);
      const chordWidths = shareWidth(chordsWidth, getMinChordWidths(labels, chipScale));
      return { barIndex: firstIndex + column, width, chordWidths };
    });
    return [cells.filter(({ barIndex }) => barIndex < cellCount)];
  }

  const groupCount = Math.ceil(cellCount / BARS_PER_ROW);
  return Array.from({ length: groupCount }, (_, group) =>
    layoutRow(group * BARS_PER_ROW, BARS_PER_ROW),
  ).flat();
}
