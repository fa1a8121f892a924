import { decodeWav, SAMPLE_RATE, toFrameCount } from "@/lib/audio/wav";

/** The frames of a WAV file from `startSeconds`, lasting `durationSeconds`. */
export function sliceWav(
  wavBytes: Uint8Array,
  startSeconds: number,
  durationSeconds: number,
): Int16Array {
  const endSeconds = startSeconds + durationSeconds;
  return decodeWav(wavBytes).subarray(toFrameCount(startSeconds), toFrameCount(endSeconds));
}

export function getPeak(frames: Int16Array): number {
  return frames.reduce((peak, frame) => Math.max(peak, Math.abs(frame)), 0);
}

/** The amplitude at the frequency of `midi`, which can be fractional: Goertzel under a Hann window. */
export function measureAmplitude(frames: Int16Array, midi: number): number {
  const { cos, hypot, sin, PI } = Math;
  const step = (2 * PI * 440 * 2 ** ((midi - 69) / 12)) / SAMPLE_RATE;
  const coefficient = 2 * cos(step);
  let previous = 0;
  let beforePrevious = 0;
  frames.forEach((frame, index) => {
    const windowed = frame * (1 - cos((2 * PI * index) / frames.length));
    const current = windowed + coefficient * previous - beforePrevious;
    beforePrevious = previous;
    previous = current;
  });
  const magnitude = hypot(previous - beforePrevious * cos(step), beforePrevious * sin(step));
  return (2 * magnitude) / frames.length;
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
