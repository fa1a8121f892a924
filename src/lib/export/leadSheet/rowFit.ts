import { estimateTextWidth } from "@/themes/typography";

import { BARS_PER_ROW, CHORD_PADDING, type SheetMetrics, SUFFIX_SCALE } from "./metrics";

export type ChordText = { root: string; suffix: string; numeral: string | null };

/** In points. A bar whose chords do not fit at this size takes width from its neighbours. */
const MIN_READABLE_CHORD_SIZE = 12;

/** The width of a bar's text at the full chord size, in points. */
function measureText(chords: ChordText[], { chordSize, numeralScale }: SheetMetrics): number {
  return chords.reduce((width, { root, suffix, numeral }) => {
    const symbolWidth = estimateTextWidth(root) + SUFFIX_SCALE * estimateTextWidth(suffix);
    return (
      width + chordSize * Math.max(symbolWidth, numeralScale * estimateTextWidth(numeral ?? ""))
    );
  }, 0);
}

/** For each bar of a row, the factor on its font size, at most 1, at which the whole row fits. */
export function fitRowScales(bars: ChordText[][], metrics: SheetMetrics): number[] {
  const readableScale = MIN_READABLE_CHORD_SIZE / metrics.chordSize;
  let rowTextWidth = 0;
  let rowPadding = 0;
  const barScales = bars.map((chords) => {
    const textWidth = measureText(chords, metrics);
    const padding = 2 * CHORD_PADDING * chords.length;
    const fittingScale = (metrics.rowWidth / BARS_PER_ROW - padding) / textWidth;
    const scale = Math.min(1, Math.max(readableScale, fittingScale));
    rowTextWidth += scale * textWidth;
    rowPadding += padding;
    return scale;
  });
  const rowScale = Math.min(1, (metrics.rowWidth - rowPadding) / rowTextWidth);
  return barScales.map((scale) => scale * rowScale);
}
