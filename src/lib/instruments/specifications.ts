import type { ChordShapeInstrument, Instrument, Range, StringInstrument } from "./types";

type StringInstrumentSpecification = {
  hasFrets: boolean;
  /** The highest fret drawn. On a bowed instrument a fret is a semitone above the open string. */
  maxFret: number;
  /** The bounds of a custom tuning. */
  stringCount: Range;
  openStringMidi: Range;
};

export const STRING_INSTRUMENTS: Record<StringInstrument, StringInstrumentSpecification> = {
  guitar: {
    hasFrets: true,
    maxFret: 22,
    stringCount: { min: 4, max: 8 },
    openStringMidi: { min: 28, max: 69 },
  },
  bass: {
    hasFrets: true,
    maxFret: 20,
    stringCount: { min: 4, max: 6 },
    openStringMidi: { min: 23, max: 50 },
  },
  ukulele: {
    hasFrets: true,
    maxFret: 15,
    stringCount: { min: 4, max: 4 },
    openStringMidi: { min: 48, max: 74 },
  },
  violin: {
    hasFrets: false,
    maxFret: 15,
    stringCount: { min: 4, max: 5 },
    openStringMidi: { min: 48, max: 78 },
  },
  viola: {
    hasFrets: false,
    maxFret: 15,
    stringCount: { min: 4, max: 5 },
    openStringMidi: { min: 43, max: 76 },
  },
  cello: {
    hasFrets: false,
    maxFret: 15,
    stringCount: { min: 4, max: 5 },
    openStringMidi: { min: 31, max: 64 },
  },
};

/** C3 to C6. */
const KEYBOARD_RANGE: Range = { min: 48, max: 84 };

/** The MIDI notes that the instrument's diagram can show, in any preset or custom tuning. */
export function getPlayableRange(instrument: Instrument): Range {
  if (instrument === "piano") return KEYBOARD_RANGE;
  const { openStringMidi, maxFret } = STRING_INSTRUMENTS[instrument];
  return { min: openStringMidi.min, max: openStringMidi.max + maxFret };
}

export function hasChordShapes(instrument: Instrument): instrument is ChordShapeInstrument {
  return instrument === "guitar" || instrument === "ukulele";
}
