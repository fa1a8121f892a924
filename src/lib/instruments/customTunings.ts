import * as z from "zod/mini";

import { countCodePoints } from "@/lib/song";

import { STRING_INSTRUMENTS } from "./specifications";
import { listPresetTunings } from "./tunings";
import { INSTRUMENTS, type Range, type StringInstrument, type Tuning } from "./types";

export const MAX_TUNING_NAME_LENGTH = 30;
const PERFECT_FOURTH = 5;
const PERFECT_FIFTH = 7;

export type CustomTuning = Tuning & { instrument: StringInstrument };
/** `id` is null until the tuning is first saved. */
export type TuningDraft = Omit<CustomTuning, "id"> & { id: string | null };
export type TuningNameError = "empty" | "tooLong" | "duplicate";

function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

export const customTuningSchema: z.ZodMiniType<CustomTuning> = z
  .object({
    id: z.string(),
    instrument: z.enum(INSTRUMENTS.filter((instrument) => instrument !== "piano")),
    name: z.string().check(z.minLength(1)),
    strings: z.array(z.int()),
  })
  .check(
    z.refine(({ instrument, strings }) => {
      const { stringCount, openStringMidi } = STRING_INSTRUMENTS[instrument];
      return (
        isInRange(strings.length, stringCount) &&
        strings.every((midi) => isInRange(midi, openStringMidi))
      );
    }, "strings must be within the instrument's stringCount and openStringMidi ranges"),
  );

/** @example normalizeTuningName("  Open   Em ") // "Open Em" */
export function normalizeTuningName(name: string): string {
  return name.normalize("NFC").replace(/\s+/g, " ").trim();
}

/** A name must differ, ignoring case, from the instrument's presets and other custom tunings. */
export function validateTuningName(
  draft: TuningDraft,
  customTunings: readonly Tuning[],
): TuningNameError | null {
  const name = normalizeTuningName(draft.name);
  if (name === "") return "empty";
  if (countCodePoints(name) > MAX_TUNING_NAME_LENGTH) return "tooLong";
  const isDuplicate = [...listPresetTunings(draft.instrument), ...customTunings].some(
    (tuning) =>
      tuning.id !== draft.id &&
      tuning.instrument === draft.instrument &&
      tuning.name.toLowerCase() === name.toLowerCase(),
  );
  return isDuplicate ? "duplicate" : null;
}

/** Adds a string at the bottom, a fourth below its neighbour, or a fifth on a bowed instrument. */
export function addLowString({ instrument, strings }: TuningDraft): number[] {
  const { hasFrets, openStringMidi } = STRING_INSTRUMENTS[instrument];
  const midi = (strings[0] ?? openStringMidi.max) - (hasFrets ? PERFECT_FOURTH : PERFECT_FIFTH);
  return [Math.max(midi, openStringMidi.min), ...strings];
}
