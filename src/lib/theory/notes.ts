import * as Note from "@tonaljs/note";

/** 0 (C) to 11 (B). */
export type PitchClass = number;
/** tonal's ASCII spelling without an octave: "Bb", "F#", "F##". */
export type NoteName = string;
export type NoteNameSystem = "english" | "german";

const ACCIDENTAL_SYMBOLS: Record<number, string> = { [-2]: "𝄫", [-1]: "♭", 1: "♯", 2: "𝄪" };

/** @example toPitchClass(-1) // 11 */
export function toPitchClass(semitones: number): PitchClass {
  return ((semitones % 12) + 12) % 12;
}

/** @example getNotePitchClass("Cb") // 11 */
export function getNotePitchClass(noteName: NoteName): PitchClass {
  return Note.get(noteName).chroma;
}

/** @example formatAccidental(-1) // "♭" */
export function formatAccidental(alteration: number): string {
  return ACCIDENTAL_SYMBOLS[alteration] ?? "";
}

/**
 * Returns the plain enharmonic of a note that has more than `maxAccidentals` accidentals.
 * @example limitAccidentals("Bbb", 1) // "A"
 */
export function limitAccidentals(noteName: NoteName, maxAccidentals: number): NoteName {
  return Math.abs(Note.get(noteName).alt) > maxAccidentals ? Note.simplify(noteName) : noteName;
}

/**
 * @example formatNoteName("Bb", "english") // "B♭"
 * @example formatNoteName("Bb", "german") // "B"
 */
export function formatNoteName(noteName: NoteName, noteNames: NoteNameSystem): string {
  const { letter, alt } = Note.get(limitAccidentals(noteName, 2));
  if (noteNames === "german" && letter === "B") {
    return alt === -1 ? "B" : `H${formatAccidental(alt)}`;
  }
  return letter + formatAccidental(alt);
}
