import { type Bar, getChordPulseCount, type TimeSignature } from "@/lib/song";
import {
  type Chord,
  formatChordSymbol,
  formatNoteName,
  formatNumeral,
  type Key,
  spellChordRoot,
  toWrittenChord,
} from "@/lib/theory";
import { estimateTextWidth } from "@/themes/typography";

import { type Markup, markup } from "./markup";
import { CHORD_PADDING, type SheetMetrics } from "./metrics";
import { SUFFIX_SCALE } from "./styles";
import type { LeadSheetOptions } from "./types";

export type BarContext = {
  options: LeadSheetOptions;
  metrics: SheetMetrics;
  writtenKey: Key;
  timeSignature: TimeSignature;
};

type ChordText = { root: string; suffix: string; numeral: string | null };

function formatChordText(concertChord: Chord, { options, writtenKey }: BarContext): ChordText {
  const chord = toWrittenChord(concertChord, options.transposition);
  const root = formatNoteName(spellChordRoot(chord, writtenKey), options.noteNames);
  return {
    root,
    suffix: formatChordSymbol(chord, writtenKey, options.noteNames).slice(root.length),
    numeral: options.numbering && formatNumeral(chord, writtenKey, options.numbering),
  };
}

/** The font sizes, in points, at which all of a bar's chords fit side by side. */
function fitFontSizes(
  chords: ChordText[],
  metrics: SheetMetrics,
): { symbolSize: number; numeralSize: number } {
  const availableWidth = metrics.barWidth - (chords.length + 1) * CHORD_PADDING;
  const measureBar = (symbolSize: number, numeralSize: number): number =>
    chords.reduce((width, { root, suffix, numeral }) => {
      const symbolWidth =
        symbolSize * (estimateTextWidth(root) + SUFFIX_SCALE * estimateTextWidth(suffix));
      return width + Math.max(symbolWidth, numeralSize * estimateTextWidth(numeral ?? ""));
    }, 0);

  let { chordSize: symbolSize, numeralSize } = metrics;
  while (measureBar(symbolSize, numeralSize) > availableWidth) {
    symbolSize -= 0.5;
    numeralSize = Math.min(numeralSize, symbolSize * SUFFIX_SCALE);
  }
  return { symbolSize, numeralSize };
}

/** Each chord takes its pulses' share of the bar. A split bar marks every pulse on its lower edge. */
export function renderBar(bar: Bar, context: BarContext): Markup {
  if (bar.length === 0) {
    return markup`<div class="bar"><div class="chord"><div class="no-chord">${context.options.noChordLabel}</div></div></div>`;
  }
  const chords = bar.map(({ chord }) => formatChordText(chord, context));
  const { symbolSize, numeralSize } = fitFontSizes(chords, context.metrics);
  const cells = chords.map(({ root, suffix, numeral }, chordIndex) => {
    const pulseCount = getChordPulseCount(bar, chordIndex, context.timeSignature);
    const pulseMarks = Array.from({ length: pulseCount }, () => markup`<i></i>`);
    return markup`
      <div class="chord" style="flex-grow: ${pulseCount}">
        <div class="symbol" style="font-size: ${symbolSize}pt">${root}<small>${suffix}</small></div>
        ${numeral && markup`<div class="numeral" style="font-size: ${numeralSize}pt">${numeral}</div>`}
        ${bar.length > 1 ? markup`<div class="pulses">${pulseMarks}</div>` : null}
      </div>`;
  });
  return markup`<div class="bar">${cells}</div>`;
}
