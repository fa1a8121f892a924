export const INSTRUMENTS = [
  "guitar",
  "piano",
  "bass",
  "ukulele",
  "violin",
  "viola",
  "cello",
] as const;

export type Instrument = (typeof INSTRUMENTS)[number];
export type StringInstrument = Exclude<Instrument, "piano">;
export type ChordShapeInstrument = Extract<Instrument, "guitar" | "ukulele">;

export type Tuning = {
  id: string;
  instrument: Instrument;
  name: string;
  /**
   * Open-string MIDI notes in physical order, from the string drawn at the bottom. A re-entrant
   * tuning is therefore not ascending. Empty for the piano.
   */
  strings: readonly number[];
};

/** Both bounds are inclusive. */
export type Range = { min: number; max: number };
