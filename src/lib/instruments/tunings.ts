import * as Note from "@tonaljs/note";

import { TUNING_PRESETS, type TuningPreset } from "@/data/tunings";

import type { Instrument, Tuning } from "./types";

function parseMidi(note: string): number {
  const midi = Note.midi(note);
  if (midi === null) throw new Error(`note "${note}" is not in scientific pitch notation`);
  return midi;
}

function toTuning(instrument: Instrument, { slug, name, notes }: TuningPreset): Tuning {
  const strings = notes.split(" ").filter(Boolean).map(parseMidi);
  return { id: `${instrument}-${slug}`, instrument, name, strings };
}

export function listPresetTunings(instrument: Instrument): Tuning[] {
  return TUNING_PRESETS[instrument].map((preset) => toTuning(instrument, preset));
}

export function getDefaultTuning(instrument: Instrument): Tuning {
  return toTuning(instrument, TUNING_PRESETS[instrument][0]);
}

export function getDefaultTuningId(instrument: Instrument): string {
  return getDefaultTuning(instrument).id;
}

/** Falls back to the default when `tuningId` is unknown or belongs to another instrument. */
export function resolveTuning(
  instrument: Instrument,
  tuningId: string,
  customTunings: readonly Tuning[],
): Tuning {
  const match = [...listPresetTunings(instrument), ...customTunings].find(
    (tuning) => tuning.id === tuningId && tuning.instrument === instrument,
  );
  return match ?? getDefaultTuning(instrument);
}
