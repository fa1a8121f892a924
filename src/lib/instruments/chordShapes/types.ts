import type { PitchClass } from "@/lib/theory";

import type { ChordShapeInstrument } from "../types";

/** The masks hold one bit for each pitch class. */
export type ToneRequirements = {
  root: PitchClass;
  allowedMask: number;
  essentialMask: number;
  /** The pitch class of the lowest note, or null when any chord tone may be lowest. */
  bass: PitchClass | null;
  /** How many adjacent strings, from the bass upwards, the shape may use. */
  strumStringCount: number;
};

/** `strings` and `maxFret` already allow for the capo. */
export type SearchSpace = {
  instrument: ChordShapeInstrument;
  strings: readonly number[];
  maxFret: number;
  tones: ToneRequirements;
};

/** One entry a string, in the tuning's order: a fret counted from the capo, or null when muted. */
export type Frets = readonly (number | null)[];

/** The index finger laid across an inclusive range of string indexes. */
export type Barre = { fret: number; firstStringIndex: number; lastStringIndex: number };

export type ChordShape = {
  frets: Frets;
  /** One entry a string: 1 (index) to 4 (little finger), or null when open or muted. */
  fingers: readonly (number | null)[];
  barre: Barre | null;
  /** A relative cost; lower is easier. */
  difficulty: number;
};
