import { type Chord, transposeChord } from "./chords";
import { createKey, getKeySignature, type Key } from "./keys";

export const TRANSPOSITIONS = ["concert", "Bb", "Eb"] as const;
export type Transposition = (typeof TRANSPOSITIONS)[number];

/** Semitones from concert pitch up to written pitch. */
const WRITTEN_OFFSETS: Record<Transposition, number> = { concert: 0, Bb: 2, Eb: 9 };

/** Takes the spelling with fewer accidentals; a tie of six follows the spelling of `key`. */
function transposeKey(key: Key, semitones: number): Key {
  if (semitones === 0) return key;
  const transposedKey = createKey(key.root + semitones, key.mode);
  const isTie = Math.abs(getKeySignature(transposedKey)) === 6;
  if (!isTie) return transposedKey;
  return createKey(transposedKey.root, key.mode, getKeySignature(key) < 0 ? "flat" : "sharp");
}

/** Concert C major reads D major on a B♭ instrument. */
export function toWrittenKey(concertKey: Key, transposition: Transposition): Key {
  return transposeKey(concertKey, WRITTEN_OFFSETS[transposition]);
}

export function toConcertKey(writtenKey: Key, transposition: Transposition): Key {
  return transposeKey(writtenKey, -WRITTEN_OFFSETS[transposition]);
}

export function toWrittenChord(concertChord: Chord, transposition: Transposition): Chord {
  return transposeChord(concertChord, WRITTEN_OFFSETS[transposition]);
}

export function toConcertChord(writtenChord: Chord, transposition: Transposition): Chord {
  return transposeChord(writtenChord, -WRITTEN_OFFSETS[transposition]);
}
