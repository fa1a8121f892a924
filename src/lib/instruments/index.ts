export { countChordUsage, suggestCapo } from "./chordShapes/capo";
export { findChordShapes, findEasiestShape } from "./chordShapes/findChordShapes";
export { layoutChordShape } from "./chordShapes/layout";
export type { ChordShapeLayout } from "./chordShapes/layout";
export type { ChordShape } from "./chordShapes/types";
export { getPlayableRange, hasChordShapes, STRING_INSTRUMENTS } from "./specifications";
export { getDefaultTuning, getDefaultTuningId, listPresetTunings, resolveTuning } from "./tunings";
export { INSTRUMENTS } from "./types";
export type { Instrument, Range, StringInstrument, Tuning } from "./types";
