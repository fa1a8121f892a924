import { decodeWav, toFrameCount } from "@/lib/audio/wav";

import { measureAmplitude } from "../../scripts/samples/analysis";

export { getPeak, measureAmplitude, measureDetuneCents } from "../../scripts/samples/analysis";

/** The frames of a WAV file from `startSeconds`, lasting `durationSeconds`. */
export function sliceWav(
  wavBytes: Uint8Array,
  startSeconds: number,
  durationSeconds: number,
): Int16Array {
  const endSeconds = startSeconds + durationSeconds;
  return decodeWav(wavBytes).subarray(toFrameCount(startSeconds), toFrameCount(endSeconds));
}

/** The one of `candidates`, in MIDI note numbers, at which `frames` is loudest. */
export function findLoudestNote(frames: Int16Array, candidates: number[]): number | undefined {
  const amplitudes = candidates.map((midi) => measureAmplitude(frames, midi));
  return candidates[amplitudes.indexOf(Math.max(...amplitudes))];
}

/** The pitch class of the loudest note in MIDI 36–47, where playback puts the bass. */
export function detectBassPitchClass(frames: Int16Array): number {
  const bassNotes = Array.from({ length: 12 }, (_, pitchClass) => 36 + pitchClass);
  return (findLoudestNote(frames, bassNotes) ?? NaN) % 12;
}
