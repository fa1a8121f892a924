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

import { type Markup, markup } from "./markup";
import type { SheetMetrics } from "./metrics";
import { type ChordText, fitRowScales } from "./rowFit";
import type { LeadSheetOptions } from "./types";

export type RowContext = {
  options: LeadSheetOptions;
  metrics: SheetMetrics;
  writtenKey: Key;
  timeSignature: TimeSignature;
};

function formatChordText(concertChord: Chord, { options, writtenKey }: RowContext): ChordText {
  const chord = toWrittenChord(concertChord, options.transposition);
  const root = formatNoteName(spellChordRoot(chord, writtenKey), options.noteNames);
  return {
    root,
    suffix: formatChordSymbol(chord, writtenKey, options.noteNames).slice(root.length),
    numeral: options.numbering && formatNumeral(chord, writtenKey, options.numbering),
  };
}

/** Each chord takes its pulses' share of the bar. A split bar marks every pulse on its lower edge. */
function renderChords(bar: Bar, context: RowContext): Markup[] {
  return bar.map(({ chord }, chordIndex) => {
    const { root, suffix, numeral } = formatChordText(chord, context);
    const pulseCount = getChordPulseCount(bar, chordIndex, context.timeSignature);
    const pulseMarks = Array.from({ length: pulseCount }, () => markup`<i></i>`);
    return markup`
      <div class="chord" style="flex-grow: ${pulseCount}">
        <div class="symbol">${root}<small>${suffix}</small></div>
        ${numeral && markup`<div class="numeral">${numeral}</div>`}
        ${bar.length > 1 ? markup`<div class="pulses">${pulseMarks}</div>` : null}
      </div>`;
  });
}

export function renderRow(bars: Bar[], firstBarNumber: number, context: RowContext): Markup {
  const { metrics, options } = context;
  const scales = fitRowScales(
    bars.map((bar) =>
      bar.length > 0
        ? bar.map(({ chord }) => formatChordText(chord, context))
        : [{ root: "", suffix: options.noChordLabel, numeral: null }],
    ),
    metrics,
  );
  const noChord = markup`<div class="chord"><div class="no-chord">${options.noChordLabel}</div></div>`;
  const boxes = bars.map(
    (bar, index) => markup`
      <div class="bar" style="font-size: ${(scales[index] ?? 1).toFixed(2)}em">
        ${bar.length > 0 ? renderChords(bar, context) : noChord}
      </div>`,
  );
  return markup`<div class="row"><div class="bar-number">${firstBarNumber}</div>${boxes}</div>`;
}
