import { getPlayableRange, type Tuning } from "@/lib/instruments";
import { toPitchClass } from "@/lib/theory";

import type { ScaleNote } from "./spelling";

const MIDDLE_C = 60;

/** The lowest root on the strings, or the one in the piano's middle octave. */
export function getStartMidi(notes: readonly ScaleNote[], tuning: Tuning): number {
  const root = notes[0]?.pitchClass ?? 0;
  const lowestMidi = tuning.instrument === "piano" ? MIDDLE_C : Math.min(...tuning.strings);
  const startMidi = lowestMidi + toPitchClass(root - lowestMidi);
  const isOctaveInRange = startMidi + 12 <= getPlayableRange(tuning.instrument).max;
  return isOctaveInRange ? startMidi : startMidi - 12;
}

/** The MIDI notes of one octave of the scale, up and back down. */
export function buildScaleRun(notes: readonly ScaleNote[], tuning: Tuning): number[] {
  const startMidi = getStartMidi(notes, tuning);
  const ascendingNotes = notes.map((note) => startMidi + note.semitones);
  return [...ascendingNotes, startMidi + 12, ...[...ascendingNotes].reverse()];
}
