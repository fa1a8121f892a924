import { toPitchClass } from "@/lib/theory";

const BLACK_KEY_PITCH_CLASSES = [1, 3, 6, 8, 10];

/** @example getOctave(60) // 4 */
export function getOctave(midi: number): number {
  return Math.floor(midi / 12) - 1;
}

export function isBlackKey(midi: number): boolean {
  return BLACK_KEY_PITCH_CLASSES.includes(toPitchClass(midi));
}
