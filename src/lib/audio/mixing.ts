import { getNoteFrames, type SampleBank } from "./sampleBank";
import { toFrameCount } from "./wav";

const RELEASE_FRAME_COUNT = toFrameCount(0.015);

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

/** Sums up to five voices in one pass, which an interpreter runs far faster than a pass each. */
function sumVoices(target: Int16Array, voices: Int16Array[]): void {
  const frameCount = target.length;
  const silence = new Int16Array(frameCount);
  const [first = silence, second = silence, third = silence, fourth = silence, fifth = silence] =
    voices;
  for (let index = 0; index < frameCount; index++) {
    target[index] =
      (first[index] ?? 0) +
      (second[index] ?? 0) +
      (third[index] ?? 0) +
      (fourth[index] ?? 0) +
      (fifth[index] ?? 0);
  }
}

/** One to five MIDI notes struck together and released after at most `maxFrameCount` frames. */
export function mixNotes(
  bank: SampleBank,
  notes: readonly number[],
  maxFrameCount: number,
): Int16Array {
  const voices = notes.map((note) => getNoteFrames(bank, note, maxFrameCount));
  const frames = new Int16Array(Math.max(...voices.map((voice) => voice.length)));
  const [firstVoice] = voices;
  if (firstVoice && voices.length === 1) frames.set(firstVoice);
  else sumVoices(frames, voices);
  fadeOut(frames, RELEASE_FRAME_COUNT);
  return frames;
}
