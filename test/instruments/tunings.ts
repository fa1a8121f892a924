import fc from "fast-check";

import {
  type CustomTuning,
  INSTRUMENTS,
  listPresetTunings,
  STRING_INSTRUMENTS,
  type StringInstrument,
  type Tuning,
} from "@/lib/instruments";
import { serializeRecord } from "@/lib/sync";
import { TUNINGS_KEY } from "@/stores/tunings";

export const PRESET_TUNINGS = INSTRUMENTS.flatMap(listPresetTunings);

export const OPEN_E_MINOR: CustomTuning = {
  id: "custom-1",
  instrument: "guitar",
  name: "Open E minor",
  strings: [40, 47, 52, 55, 59, 64],
};

export function getPresetTuning(tuningId: string): Tuning {
  const tuning = PRESET_TUNINGS.find(({ id }) => id === tuningId);
  if (!tuning) throw new Error(`No preset tuning has the id "${tuningId}"`);
  return tuning;
}

/** For `InitialState.storageItems`. */
export function toTuningItems(...customTunings: CustomTuning[]): Record<string, string> {
  return { [TUNINGS_KEY]: serializeRecord({ customTunings }) };
}

/** Any tuning that the editor allows, in any string order. */
export function createTuningArbitrary(instrument: StringInstrument): fc.Arbitrary<CustomTuning> {
  const { stringCount, openStringMidi } = STRING_INSTRUMENTS[instrument];
  return fc
    .array(fc.integer(openStringMidi), { minLength: stringCount.min, maxLength: stringCount.max })
    .map((strings) => ({ id: "custom-1", instrument, name: "Custom", strings }));
}
