import { SAMPLE_RATE } from "@/lib/audio/wav";

const SEARCH_RANGE_CENTS = 120;
const SEARCH_STEP_CENTS = 2;

export function getPeak(frames: Int16Array | Float32Array): number {
  const { abs, max } = Math;
  let peak = 0;
  for (const frame of frames) peak = max(peak, abs(frame));
  return peak;
}

function applyHannWindow(frames: Int16Array): Float64Array {
  const { cos, PI } = Math;
  return Float64Array.from(frames, (frame, index) => {
    return frame * (1 - cos((2 * PI * index) / frames.length));
  });
}

/** The Goertzel algorithm. `midi` can be fractional. */
function computeAmplitude(windowedFrames: Float64Array, midi: number): number {
  const angle = (2 * Math.PI * 440 * 2 ** ((midi - 69) / 12)) / SAMPLE_RATE;
  const coefficient = 2 * Math.cos(angle);
  let previous = 0;
  let beforePrevious = 0;
  for (let index = 0; index < windowedFrames.length; index++) {
    const current = (windowedFrames[index] ?? 0) + coefficient * previous - beforePrevious;
    beforePrevious = previous;
    previous = current;
  }
  const real = previous - beforePrevious * Math.cos(angle);
  return (2 * Math.hypot(real, beforePrevious * Math.sin(angle))) / windowedFrames.length;
}

/** The amplitude of `frames` at the frequency of the MIDI note `midi`. */
export function measureAmplitude(frames: Int16Array, midi: number): number {
  return computeAmplitude(applyHannWindow(frames), midi);
}

/**
 * How far the fundamental of `frames` is above the MIDI note `midi`. It is the power-weighted mean
 * of the nearby spectrum, since vibrato can make a sideband the highest peak.
 */
export function measureDetuneCents(frames: Int16Array, midi: number): number {
  const windowedFrames = applyHannWindow(frames);
  let weightedCents = 0;
  let totalPower = 0;
  for (let cents = -SEARCH_RANGE_CENTS; cents <= SEARCH_RANGE_CENTS; cents += SEARCH_STEP_CENTS) {
    const power = computeAmplitude(windowedFrames, midi + cents / 100) ** 2;
    weightedCents += cents * power;
    totalPower += power;
  }
  return weightedCents / totalPower;
}
