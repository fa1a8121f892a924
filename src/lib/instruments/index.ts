export { getPlayableRange, hasChordShapes, STRING_INSTRUMENTS } from "./specifications";
export { getDefaultTuning, getDefaultTuningId, listPresetTunings, resolveTuning } from "./tunings";
export { INSTRUMENTS } from "./types";
export type { Instrument, Range, StringInstrument, Tuning } from "./types";
