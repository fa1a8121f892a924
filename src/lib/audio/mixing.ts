import { PIANO_NOTE_SECONDS } from "./sampleBank";
import { toFrameCount } from "./wav";

const SILENCE = toFramePairs(new Int16Array(toFrameCount(PIANO_NOTE_SECONDS)));

/** Fades the last `fadeFrameCount` frames to zero, in place. */
export function fadeOut(frames: Int16Array, fadeFrameCount: number): void {
  const lastIndex = frames.length - 1;
  for (let distance = 0; distance < Math.min(fadeFrameCount, frames.length); distance++) {
    const index = lastIndex - distance;
    frames[index] = ((frames[index] ?? 0) * distance) / fadeFrameCount;
  }
}

/** Adds `source`, scaled by `gain`, to `target` from `startFrame` on. */
export function addFrames(
  target: Int16Array,
  source: Int16Array,
  startFrame: number,
  gain: number,
): void {
  const region = target.subarray(startFrame, startFrame + source.length);
  const frameCount = region.length;
  for (let index = 0; index < frameCount; index++) {
    region[index] = (region[index] ?? 0) + (source[index] ?? 0) * gain;
  }
}

function toFramePairs(frames: Int16Array): Int32Array {
  return new Int32Array(frames.buffer, frames.byteOffset, frames.length >> 1);
}

/**
 * Sums up to five voices of `frameCount` frames. This loop is nearly all of a song's rendering time
 * and Hermes interprets it, so it makes one pass and adds two frames at a time as one 32-bit
 * integer: `frameCount` and each voice's offset in its buffer must be even. The samples' headroom
 * rules out overflow; the carry between a pair's frames is at most 4, or -78 dBFS.
 */
export function sumVoices(voices: readonly Int16Array[], frameCount: number): Int16Array {
  const pairCount = frameCount / 2;
  const sums = new Int32Array(pairCount);
  const [first = SILENCE, second = SILENCE, third = SILENCE, fourth = SILENCE, fifth = SILENCE] =
    voices.map(toFramePairs);
  for (let index = 0; index < pairCount; index++) {
    sums[index] =
      (first[index] ?? 0) +
      (second[index] ?? 0) +
      (third[index] ?? 0) +
      (fourth[index] ?? 0) +
      (fifth[index] ?? 0);
  }
  return new Int16Array(sums.buffer);
}
