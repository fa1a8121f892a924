import * as Note from "@tonaljs/note";

import { type NoteName, type PitchClass, toPitchClass } from "@/lib/theory";

import { getOctave } from "./pitch";

export type NeckPosition = { stringIndex: number; fret: number; midi: number };

/** Every position up to `maxFret` that sounds one of `pitchClasses`, by fret and then by string. */
export function listNeckPositions(
  strings: readonly number[],
  pitchClasses: readonly PitchClass[],
  maxFret: number,
): NeckPosition[] {
  return Array.from({ length: maxFret + 1 }, (_, fret) =>
    strings.map((openMidi, stringIndex) => ({ stringIndex, fret, midi: openMidi + fret })),
  )
    .flat()
    .filter(({ midi }) => pitchClasses.includes(toPitchClass(midi)));
}

/** E♭ and B♭: a tuning with either one is conventionally written in flats. */
const FLAT_PITCH_CLASSES = [3, 10];

type OpenString = { midi: number; name: NoteName; octave: number };

/** @example spellOpenStrings([54]) // [{ midi: 54, name: "F#", octave: 3 }] */
export function spellOpenStrings(strings: readonly number[]): OpenString[] {
  const usesFlats = strings.some((midi) => FLAT_PITCH_CLASSES.includes(toPitchClass(midi)));
  return strings.map((midi) => ({
    midi,
    name: Note.pitchClass(usesFlats ? Note.fromMidi(midi) : Note.fromMidiSharps(midi)),
    octave: getOctave(midi),
  }));
}
