import {
  type Bar,
  getMaxChordsPerBar,
  getPulseCount,
  hasValidStartPulses,
  spaceChords,
  type TimeSignature,
} from "@/lib/song";
import {
  type Chord,
  formatChordSymbol,
  getTriadQuality,
  type Key,
  matchChordSymbol,
  type NoteNameSystem,
  parseChordSymbol,
  transposeChord,
} from "@/lib/theory";

import { matchNumberChord } from "./numberChords";
import type { CellToken, ChartNotice, ChordToken } from "./types";

export type BarContext = {
  key: Key;
  capoFret: number;
  timeSignature: TimeSignature;
  noteNames: NoteNameSystem;
  report: (notice: Omit<ChartNotice, "lineNumber">) => void;
};

function readChord({ text, notation }: ChordToken, context: BarContext): Chord | null {
  const { key, noteNames, report } = context;
  const match =
    notation === "letter" ? matchChordSymbol(text, noteNames) : matchNumberChord(text, key);
  if (!match) {
    report({ code: "unknownSymbol", text });
    return null;
  }
  const isLowerCaseMinor =
    noteNames === "german" &&
    /^[a-h][^m-]*$/.test(text) &&
    notation === "letter" &&
    getTriadQuality(match.chord.quality) === "min";
  if (!match.isExact || isLowerCaseMinor) {
    const replacement = formatChordSymbol(match.chord, key, noteNames);
    report({ code: match.isExact ? "lowerCaseMinor" : "simplifiedChord", text, replacement });
  }
  // Numbers count from the sounding key, which already includes the capo.
  return notation === "letter" ? transposeChord(match.chord, context.capoFret) : match.chord;
}

/** The chord that starts in `cell`. Reports an unknown symbol. */
export function readCell(cell: CellToken, context: BarContext): Chord | null {
  if (cell.type === "chord") return readChord(cell, context);
  if (cell.type === "unknown" || cell.type === "barRepeat") {
    const isGerman = parseChordSymbol(cell.text, "german") !== null;
    context.report({ code: isGerman ? "germanSymbol" : "unknownSymbol", text: cell.text });
  }
  return null;
}

function formatCells(cells: readonly CellToken[]): string {
  return cells.map((cell) => cell.text).join(" ");
}

/** Spreads more chords than a bar holds over the fewest bars, evenly. */
function spreadChords(chords: readonly Chord[], timeSignature: TimeSignature): Bar[] {
  const barCount = Math.ceil(chords.length / getMaxChordsPerBar(timeSignature));
  const chordsPerBar = Math.ceil(chords.length / barCount);
  return Array.from({ length: barCount }, (_, index) =>
    spaceChords(chords.slice(index * chordsPerBar, (index + 1) * chordsPerBar), timeSignature),
  );
}

/**
 * Reads the cells between two bar lines. Beat marks give the start pulses, and a bar that opens
 * with one continues `heldChord`. An overfull bar becomes several.
 */
export function readBar(
  cells: readonly CellToken[],
  heldChord: Chord | null,
  context: BarContext,
): Bar[] {
  const { timeSignature, report } = context;
  const pulseCount = getPulseCount(timeSignature);
  const bar = cells.flatMap((cell, index) => {
    const chord = index === 0 && cell.type === "hold" ? heldChord : readCell(cell, context);
    return chord ? [{ chord, startPulse: (index * pulseCount) / cells.length }] : [];
  });
  const chords = bar.map(({ chord }) => chord);
  if (chords.length === 0) return [[]];

  if (chords.length > getMaxChordsPerBar(timeSignature)) {
    report({ code: "overfullBar", text: formatCells(cells) });
    return spreadChords(chords, timeSignature);
  }
  const hasBeatMarks = cells.some((cell) => cell.type === "hold");
  const isExact = hasValidStartPulses(bar, timeSignature);
  // A bar cannot hold a rest beside a chord.
  if ((hasBeatMarks && !isExact) || cells.some((cell) => cell.type === "noChord")) {
    report({ code: "respacedBar", text: formatCells(cells) });
  }
  return [hasBeatMarks && isExact ? bar : spaceChords(chords, timeSignature)];
}
