import { type Markup, markup } from "./markup";
import {
  BAR_NUMBER_WIDTH,
  BARS_PER_ROW,
  CHORD_PADDING,
  HEADER_HEIGHT,
  LYRICS_GAP,
  LYRICS_LINE_HEIGHT,
  ROW_GAP,
  SECTION_HEADING_HEIGHT,
  type SheetMetrics,
  SUFFIX_SCALE,
} from "./metrics";
import { PAGE_MARGIN, PAPER_DIMENSIONS } from "./paper";
import type { LeadSheetOptions } from "./types";

/** Ink on paper, whatever the app's theme. It uses no backgrounds, which WebKit does not print. */
export function renderStyles(
  { fonts, paperSize }: LeadSheetOptions,
  metrics: SheetMetrics,
): Markup {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  return markup`<style>
@font-face { font-family: Sheet; font-weight: 400; src: url(data:font/ttf;base64,${fonts.regular}); }
@font-face { font-family: Sheet; font-weight: 700; src: url(data:font/ttf;base64,${fonts.bold}); }
@page {
  size: ${width}pt ${height}pt;
  margin: ${PAGE_MARGIN}pt;
  @bottom-right { content: counter(page); font: 8pt Sheet; }
}
@page :first { @bottom-right { content: none; } }
@media screen { html { width: ${width}pt; margin: auto; padding: ${PAGE_MARGIN}pt; } }

* { box-sizing: border-box; margin: 0; }
html { --ink: #000; --secondary: #57534e; --rule: #b8b3ae; -webkit-text-size-adjust: none; }
body { padding: 0 1pt 0 ${BAR_NUMBER_WIDTH - 1}pt; color: var(--ink); font: 11pt/1.4 Sheet, sans-serif; overflow-wrap: anywhere; }

header { display: flex; flex-direction: column; justify-content: flex-end; min-height: ${HEADER_HEIGHT}pt; padding-bottom: 7pt; border-bottom: 1.5pt solid; }
h1 { font-size: ${metrics.titleSize}pt; line-height: 1.2; letter-spacing: -0.02em; }
.details { display: flex; flex-wrap: wrap; column-gap: 12pt; margin-top: 4pt; font-size: 10pt; }
.details span { color: var(--secondary); }

h2 { height: ${SECTION_HEADING_HEIGHT}pt; padding-top: 10pt; font-size: 11pt; line-height: 13pt; white-space: nowrap; }
.chart, .shape { break-inside: avoid; }
.row { position: relative; display: flex; padding-top: ${ROW_GAP}pt; font-size: ${metrics.chordSize}pt; }
.bar-number { position: absolute; right: 100%; padding-right: 3pt; color: var(--secondary); font-size: 6.5pt; white-space: nowrap; }
.bar { display: flex; flex: 0 1 ${100 / BARS_PER_ROW}%; height: ${metrics.rowHeight}pt; border: 0.75pt solid var(--rule); border-left: none; border-right-color: var(--ink); }
.bar-number + .bar { border-left: 0.75pt solid var(--ink); }
.row:last-child .bar:last-child { border-right: 2.25pt double var(--ink); }
section:last-of-type .row:last-child .bar:last-child { border-right-style: solid; }

.chord { position: relative; display: flex; flex: 1 1 0; flex-direction: column; justify-content: center; line-height: 1.1; white-space: nowrap; }
.chord > * { padding: 0 ${CHORD_PADDING - 1}pt 0 ${CHORD_PADDING + 1}pt; }
.symbol { font-weight: 700; }
.symbol small, .no-chord { font-size: ${SUFFIX_SCALE}em; }
.numeral, .no-chord { color: var(--secondary); }
.numeral { font-size: ${metrics.numeralScale}em; }
.pulses { position: absolute; bottom: 0; left: ${CHORD_PADDING + 2}pt; display: flex; width: 100%; padding: 0; }
.pulses i { flex: 1; height: ${metrics.rowHeight / 12}pt; border-left: 0.75pt solid var(--secondary); }

.lyrics { padding-top: ${LYRICS_GAP}pt; line-height: ${LYRICS_LINE_HEIGHT}pt; white-space: pre-wrap; }

.shapes h2 { break-after: avoid; }
.shape { display: inline-block; width: 16.6%; padding-top: 7pt; text-align: center; vertical-align: top; }
.shape p { color: var(--secondary); font-size: 8pt; }
.shape svg { display: block; height: 63pt; max-width: 100%; margin: 2pt auto 0; }
.shape text { font-size: 8.5px; font-weight: 700; text-anchor: middle; }
</style>`;
}
