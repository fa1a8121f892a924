import { type Bar, getPulseCount, spaceChords, type TimeSignature } from "@/lib/song";
import {
  type Chord,
  formatChordSymbol,
  type Key,
  normaliseSymbol,
  type NoteNameSystem,
} from "@/lib/theory";

export const BARS_PER_ROW = 4;

type BarFormat = {
  key: Key;
  timeSignature: TimeSignature;
  noteNames: NoteNameSystem;
  /** Writes a cell for every pulse, as a ChordPro grid needs, even where the spacing is default. */
  marksEveryPulse?: boolean;
};

/** A chord symbol in characters that any keyboard has: "Bbdim", "F#m7b5". */
function formatAsciiSymbol(chord: Chord, { key, noteNames }: BarFormat): string {
  return normaliseSymbol(formatChordSymbol(chord, key, noteNames)).replace("°", "dim");
}

function hasDefaultSpacing(bar: Bar, timeSignature: TimeSignature): boolean {
  return spaceChords(
    bar.map(({ chord }) => chord),
    timeSignature,
  ).every(({ startPulse }, index) => startPulse === bar[index]?.startPulse);
}

function formatBar(bar: Bar, format: BarFormat): string {
  if (!format.marksEveryPulse && hasDefaultSpacing(bar, format.timeSignature)) {
    return bar.map(({ chord }) => formatAsciiSymbol(chord, format)).join(" ") || "N.C.";
  }
  return Array.from({ length: getPulseCount(format.timeSignature) }, (_, pulse) => {
    const barChord = bar.find(({ startPulse }) => startPulse === pulse);
    if (barChord) return formatAsciiSymbol(barChord.chord, format);
    return pulse === 0 ? "N.C." : ".";
  }).join(" ");
}

/**
 * Writes bars as rows of a bar-line chart, which `parseChart` reads back exactly.
 *
 * @example formatBarRows(bars, format) // ["| C | Am | F . . G | N.C. |"]
 */
export function formatBarRows(bars: readonly Bar[], format: BarFormat): string[] {
  return Array.from({ length: Math.ceil(bars.length / BARS_PER_ROW) }, (_, rowIndex) => {
    const rowBars = bars.slice(rowIndex * BARS_PER_ROW, (rowIndex + 1) * BARS_PER_ROW);
    return `| ${rowBars.map((bar) => formatBar(bar, format)).join(" | ")} |`;
  });
}

export function mapBarChords(bars: readonly Bar[], mapChord: (chord: Chord) => Chord): Bar[] {
  return bars.map((bar) =>
    bar.map(({ chord, startPulse }) => ({ chord: mapChord(chord), startPulse })),
  );
}
