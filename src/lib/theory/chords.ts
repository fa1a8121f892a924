import { type PitchClass, toPitchClass } from "./notes";
import { type ChordQuality, getChordSemitones } from "./qualities";

/** `bass` is the slash bass, or null when the root is in the bass. */
export type Chord = { root: PitchClass; quality: ChordQuality; bass: PitchClass | null };

/** The chord tones from the root upward, without the slash bass. */
export function getChordPitchClasses(chord: Chord): PitchClass[] {
  return getChordSemitones(chord.quality).map((semitones) => toPitchClass(chord.root + semitones));
}

export function isSameChord(first: Chord, second: Chord): boolean {
  return (
    first.root === second.root && first.quality === second.quality && first.bass === second.bass
  );
}

export function transposeChord(chord: Chord, semitones: number): Chord {
  return {
    root: toPitchClass(chord.root + semitones),
    quality: chord.quality,
    bass: chord.bass === null ? null : toPitchClass(chord.bass + semitones),
  };
}
