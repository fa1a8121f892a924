import type { Tuning } from "@/lib/instruments";
import type { NoteNameSystem, NumberingSystem, Transposition } from "@/lib/theory";

import type { PaperSize } from "./paper";

/** TrueType files in base64. */
export type LeadSheetFonts = { regular: string; bold: string };

export type ChordShapeOptions = {
  tuning: Tuning;
  isLeftHanded: boolean;
  heading: string;
  /** Names the shape fingered behind a capo: "C" gives "C shape". */
  formatShapeName: (symbol: string) => string;
};

export type LeadSheetOptions = {
  paperSize: PaperSize;
  fonts: LeadSheetFonts;
  /** Overrides the song's own transposition. */
  transposition: Transposition;
  noteNames: NoteNameSystem;
  /** Null leaves out the numeral line. */
  numbering: NumberingSystem | null;
  /** Null leaves out the chord shapes. */
  chordShapes: ChordShapeOptions | null;
  /** The line under the title: key, tempo, meter and so on. */
  details: { label: string; value: string }[];
  noChordLabel: string;
};
