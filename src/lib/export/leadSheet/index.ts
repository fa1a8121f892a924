import { getSectionBars, getSongKey, type Section, type Song } from "@/lib/song";
import { toWrittenKey } from "@/lib/theory";

import { renderChordShapes } from "./chordShapes";
import { type Markup, markup } from "./markup";
import { BARS_PER_ROW, getSheetMetrics } from "./metrics";
import { renderRow, type RowContext } from "./rows";
import { renderStyles } from "./styles";
import type { LeadSheetOptions } from "./types";

function renderSection(section: Section, firstBarNumber: number, context: RowContext): Markup {
  const bars = getSectionBars(section);
  const rows: Markup[] = [];
  for (let barIndex = 0; barIndex < bars.length; barIndex += BARS_PER_ROW) {
    rows.push(
      renderRow(bars.slice(barIndex, barIndex + BARS_PER_ROW), firstBarNumber + barIndex, context),
    );
  }
  const lyrics = section.lyrics.trim();
  return markup`
    <section>
      <div class="chart"><h2>${section.name}</h2>${rows}</div>
      ${lyrics && markup`<p class="lyrics" dir="auto">${lyrics}</p>`}
    </section>`;
}

/** A self-contained HTML document to print. A page break never falls inside a section's bars. */
export function renderLeadSheetHtml(song: Song, options: LeadSheetOptions): string {
  const context: RowContext = {
    options,
    metrics: getSheetMetrics(song, options.paperSize, options.numbering !== null),
    writtenKey: toWrittenKey(getSongKey(song), options.transposition),
    timeSignature: song.timeSignature,
  };
  const sections: Markup[] = [];
  let barNumber = 1;
  for (const section of song.sections) {
    sections.push(renderSection(section, barNumber, context));
    barNumber += section.barCount;
  }
  const details = options.details.map(
    ({ label, value }) => markup`<p><span>${label}</span> <b>${value}</b></p>`,
  );

  return markup`<!DOCTYPE html>
    <html>
      <head>
        <meta charset="utf-8">
        <title>${song.title}</title>
        ${renderStyles(options, context.metrics)}
      </head>
      <body>
        <header><h1>${song.title}</h1><div class="details">${details}</div></header>
        ${sections}
        ${options.chordShapes && renderChordShapes(song, options.chordShapes, options.noteNames)}
      </body>
    </html>`.source;
}
