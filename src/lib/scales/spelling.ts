import * as Interval from "@tonaljs/interval";
import * as Note from "@tonaljs/note";

import {
  type Chord,
  formatAccidental,
  getNotePitchClass,
  type Key,
  limitAccidentals,
  type NoteName,
  type PitchClass,
  spellChordBass,
  spellChordTones,
  spellTonic,
} from "@/lib/theory";

import type { Scale } from "./catalog";

const DEGREES = [1, 2, 3, 4, 5, 6, 7] as const;

export const LABEL_MODES = ["notes", "intervals", "degrees"] as const;
export type LabelMode = (typeof LABEL_MODES)[number];

export type ScaleNote = {
  name: NoteName;
  pitchClass: PitchClass;
  /** Above the root: 0 to 11. */
  semitones: number;
  degree: (typeof DEGREES)[number];
  /** Relative to the major scale: "♭3". */
  degreeLabel: string;
  /** "m3". */
  intervalLabel: string;
  /** True for the higher of two notes on one degree, and for a chord tone outside the scale. */
  isAlternate: boolean;
};

/** With a null `spelling`, each scale takes the name of a black key that suits it. */
export type ScaleRoot = { pitchClass: PitchClass; spelling: Key["spelling"] | null };

function createScaleNote(root: NoteName, intervalName: string, isAlternate: boolean): ScaleNote {
  const { step, alt, chroma, q: quality } = Interval.get(intervalName);
  const degree = DEGREES[step];
  if (degree === undefined) throw new RangeError(`intervalName "${intervalName}" is not valid`);
  const name = limitAccidentals(Note.transpose(root, intervalName), 2);
  return {
    name,
    pitchClass: getNotePitchClass(name),
    semitones: chroma,
    degree,
    degreeLabel: `${formatAccidental(alt)}${degree}`,
    intervalLabel: `${quality}${degree}`,
    isAlternate,
  };
}

/** @example spellScale(getScale("dorian"), "D").map((note) => note.name) // D E F G A B C */
export function spellScale({ intervals }: Scale, root: NoteName): ScaleNote[] {
  const steps = intervals.map((interval) => Interval.get(interval).step);
  return intervals.map((interval, index) =>
    createScaleNote(root, interval, steps[index] === steps[index - 1]),
  );
}

/** A white key has the same name in both spellings. */
export function spellRootName(pitchClass: PitchClass, spelling: Key["spelling"]): NoteName {
  const note = spelling === "sharp" ? Note.fromMidiSharps(pitchClass) : Note.fromMidi(pitchClass);
  return Note.pitchClass(note);
}

function countAccidentals({ intervals }: Scale, root: NoteName): number {
  return intervals.reduce(
    (count, interval) => count + Math.abs(Note.get(Note.transpose(root, interval)).alt),
    0,
  );
}

/** The chosen spelling, or else the one that needs fewer accidentals: the flat on a tie. */
export function getRootSpelling(scale: Scale, root: ScaleRoot): Key["spelling"] {
  if (root.spelling) return root.spelling;
  const sharpCount = countAccidentals(scale, spellRootName(root.pitchClass, "sharp"));
  const flatCount = countAccidentals(scale, spellRootName(root.pitchClass, "flat"));
  return sharpCount < flatCount ? "sharp" : "flat";
}

/** @example spellScaleRoot(getScale("natural-minor"), { pitchClass: 1, spelling: null }) // "C#" */
export function spellScaleRoot(scale: Scale, root: ScaleRoot): NoteName {
  return spellRootName(root.pitchClass, getRootSpelling(scale, root));
}

/** @example toScaleRoot("Gb") // { pitchClass: 6, spelling: "flat" } */
export function toScaleRoot(noteName: NoteName): ScaleRoot {
  const { chroma, alt } = Note.get(noteName);
  if (alt === 0) return { pitchClass: chroma, spelling: null };
  return { pitchClass: chroma, spelling: alt > 0 ? "sharp" : "flat" };
}

/** `scale` on the tonic of `key`, followed by the notes of `chord` that are outside it. */
export function spellScaleWithChord(scale: Scale, key: Key, chord: Chord | null): ScaleNote[] {
  const tonic = spellTonic(key);
  const notes = spellScale(scale, tonic);
  if (!chord) return notes;

  for (const name of [...spellChordTones(chord, key), spellChordBass(chord, key)]) {
    if (name === null || notes.some((note) => note.pitchClass === getNotePitchClass(name)))
      continue;
    notes.push(createScaleNote(tonic, Interval.distance(tonic, name), true));
  }
  return notes;
}
