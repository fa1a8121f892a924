import { type ChordShapeLayout, findEasiestShape, layoutChordShape } from "@/lib/instruments";
import { getSongKey, listSongChords, type Song } from "@/lib/song";
import {
  createKey,
  formatChordSymbol,
  listDistinctChords,
  type NoteNameSystem,
  transposeChord,
} from "@/lib/theory";

import { type Markup, markup } from "./markup";
import type { ChordShapeOptions } from "./types";

/** From the centre of a label to its baseline, in SVG user units. */
const BASELINE_OFFSET = 3;

function renderLines(lines: ChordShapeLayout["gridLines"]): Markup[] {
  return lines.map(
    ({ x1, y1, x2, y2, strokeWidth }) =>
      markup`<line x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}" stroke-width="${strokeWidth}"/>`,
  );
}

function renderCircle({ x, y, radius }: { x: number; y: number; radius: number }): Markup {
  return markup`<circle cx="${x}" cy="${y}" r="${radius}"/>`;
}

function renderLabel({ x, y }: { x: number; y: number }, label: number): Markup {
  return markup`<text x="${x}" y="${y + BASELINE_OFFSET}">${label}</text>`;
}

function renderDiagram(layout: ChordShapeLayout): Markup {
  const { width, height, gridLines, strokes, openStrings, dots, fretLabel } = layout;
  return markup`
    <svg viewBox="0 0 ${width} ${height}">
      <g stroke="gray">${renderLines(gridLines)}</g>
      <g stroke="black" stroke-linecap="round" fill="none">${renderLines(strokes)}${openStrings.map(renderCircle)}</g>
      ${dots.map(renderCircle)}
      <g fill="white">${dots.map((dot) => renderLabel(dot, dot.finger))}</g>
      ${fretLabel && renderLabel(fretLabel, fretLabel.fret)}
    </svg>`;
}

/** The easiest shape for each distinct chord, named at concert pitch. Null when there is none. */
export function renderChordShapes(
  song: Song,
  options: ChordShapeOptions,
  noteNames: NoteNameSystem,
): Markup | null {
  const key = getSongKey(song);
  const shapeKey = createKey(key.root - song.capoFret, key.mode);
  const figures = listDistinctChords(listSongChords(song)).flatMap((chord) => {
    const shape = findEasiestShape(chord, options.tuning, song.capoFret);
    if (!shape) return [];
    const shapeSymbol = formatChordSymbol(
      transposeChord(chord, -song.capoFret),
      shapeKey,
      noteNames,
    );
    return markup`<div class="shape">
      <div class="symbol">${formatChordSymbol(chord, key, noteNames)}</div>
      ${song.capoFret > 0 ? markup`<p>${options.formatShapeName(shapeSymbol)}</p>` : null}
      ${renderDiagram(layoutChordShape(shape, options.isLeftHanded))}
    </div>`;
  });
  if (figures.length === 0) return null;
  return markup`<div class="shapes"><h2>${options.heading}</h2>${figures}</div>`;
}
