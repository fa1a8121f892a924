import type { ChordLabel } from "@/hooks/useNotation";
import { estimateTextWidth, textStyles } from "@/themes";

const HORIZONTAL_PADDING = 6;
const SHAPE_WIDTH = 11;
const MIN_READABLE_SYMBOL_SIZE = 13;
const MIN_SINGLE_LINE_SYMBOL_SIZE = 11;
const MIN_READABLE_NUMERAL_SIZE = 10;

type FittedLabel = { symbolLines: string[]; symbolSize: number; numeralSize: number };

/** The narrowest chip in which `label` is still comfortable to read. */
export function getMinChipWidth({ symbol, numeral }: ChordLabel, scale = 1): number {
  const symbolWidth = estimateTextWidth(symbol) * MIN_READABLE_SYMBOL_SIZE;
  const numeralWidth = estimateTextWidth(numeral) * MIN_READABLE_NUMERAL_SIZE;
  return Math.max(symbolWidth, numeralWidth) * scale + HORIZONTAL_PADDING;
}

/** The largest font sizes, in points, at which `label` fits a chip of `chipWidth`. */
export function fitChordLabel(
  { symbol, numeral }: ChordLabel,
  chipWidth: number,
  fontScale: number,
  hasShape: boolean,
): FittedLabel {
  const getFittingSize = (text: string): number =>
    (chipWidth - HORIZONTAL_PADDING) / estimateTextWidth(text);
  const symbolLines =
    getFittingSize(symbol) < MIN_SINGLE_LINE_SYMBOL_SIZE ? symbol.split(/(?=\/[A-H])/) : [symbol];
  const maxSymbolSize =
    (textStyles.chord.fontSize * fontScale) / (symbolLines.length > 1 ? 1.5 : 1);
  const numeralWidth = chipWidth - HORIZONTAL_PADDING - (hasShape ? SHAPE_WIDTH : 0);
  return {
    symbolLines,
    symbolSize: Math.min(maxSymbolSize, ...symbolLines.map(getFittingSize)),
    numeralSize: Math.min(
      textStyles.numeral.fontSize * fontScale,
      numeralWidth / estimateTextWidth(numeral),
    ),
  };
}
