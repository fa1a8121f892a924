import { EPSILON_SECONDS, getStepSeconds, renderSequence, type SampleBank } from "@/lib/audio";

import type { TrackRequest } from "./trackPlayer";

/** A track of evenly spaced steps that plays once and reports the sounding step's index. */
export function createSequenceRequest(options: {
  steps: readonly (readonly number[])[];
  loadBank: () => Promise<SampleBank>;
  onStep: (stepIndex: number) => void;
}): TrackRequest {
  const { steps, loadBank, onStep } = options;
  const stepSeconds = getStepSeconds(steps);
  return {
    renderWavChunks: async () => [renderSequence(await loadBank(), steps)],
    isLooping: false,
    getStartSeconds: () => 0,
    onPosition(seconds) {
      const stepIndex = Math.floor((Math.max(0, seconds) + EPSILON_SECONDS) / stepSeconds);
      onStep(Math.min(stepIndex, steps.length - 1));
      return (stepIndex + 1) * stepSeconds;
    },
  };
}
