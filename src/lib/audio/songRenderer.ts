import { getAccentPulses, getPulseCount, getPulsesPerQuarter } from "@/lib/song";

import { createFrameCache } from "./frameCache";
import { addClick } from "./metronome";
import { addFrames, mixNotes } from "./mixing";
import { PATTERNS, type PatternContext } from "./patterns";
import { PIANO_NOTE_SECONDS, type SampleBank } from "./sampleBank";
import { getBarKey, getBarSeconds, type TrackBar, type TrackPlan } from "./trackPlan";
import { encodeWavHeader, SAMPLE_RATE, toFrameCount, toPcmBytes } from "./wav";

const MAX_CACHE_BYTE_COUNT = 16 * 1024 * 1024;
/** The count-in has no chords to leave room for. */
const COUNT_IN_GAIN = 3;

export type SongRenderer = {
  /** The WAV header, then one chunk a bar. The caller can yield to the UI between chunks. */
  renderTrack(plan: TrackPlan): Iterable<Uint8Array>;
  /** Caches the bars of `plan`, one an iteration, until the cache is half full of them. */
  warmCache(plan: TrackPlan): Iterable<void>;
};

function getPatternContext(plan: TrackPlan): PatternContext {
  return {
    accentPulses: getAccentPulses(plan.timeSignature),
    eighthsPerPulse: 2 / getPulsesPerQuarter(plan.timeSignature),
    maxHoldPulseCount: PIANO_NOTE_SECONDS / plan.pulseSeconds,
  };
}

function addClicks(frames: Int16Array, plan: TrackPlan, gain: number): void {
  const accentPulses = getAccentPulses(plan.timeSignature);
  for (let pulse = 0; pulse < getPulseCount(plan.timeSignature); pulse++) {
    addClick(frames, toFrameCount(pulse * plan.pulseSeconds), accentPulses.includes(pulse), gain);
  }
}

export function createSongRenderer(pianoBank: SampleBank): SongRenderer {
  const cache = createFrameCache(MAX_CACHE_BYTE_COUNT);

  function addChords(frames: Int16Array, bar: TrackBar, plan: TrackPlan): void {
    const context = getPatternContext(plan);
    const strikes = bar.events.flatMap((event) => PATTERNS[plan.pattern](event, context));
    let silenceStartFrame = 0;
    for (const { notes, startPulse, pulseCount, gain } of strikes) {
      // Both are rounded down, so that a strike never runs into the next one.
      const startFrame = Math.floor(startPulse * plan.pulseSeconds * SAMPLE_RATE);
      const frameCount = Math.floor(pulseCount * plan.pulseSeconds * SAMPLE_RATE);
      const strikeFrames = cache.getOrRender(`strike ${notes.join()} ${frameCount}`, () =>
        mixNotes(pianoBank, notes, frameCount),
      );
      // A native copy is far faster than an interpreted sum.
      if (gain === 1 && startFrame >= silenceStartFrame) frames.set(strikeFrames, startFrame);
      else addFrames(frames, strikeFrames, startFrame, gain);
      silenceStartFrame = Math.max(silenceStartFrame, startFrame + strikeFrames.length);
    }
  }

  /** One frame longer than the bar, since rounding makes bar lengths differ by a frame. */
  function renderBar(bar: TrackBar, plan: TrackPlan): Int16Array {
    const isCountIn = bar.position === null;
    const { timeSignature, pattern, pulseSeconds, hasMetronome } = plan;
    const content = isCountIn ? "count-in" : getBarKey(bar);
    const key = `bar ${timeSignature} ${pattern} ${pulseSeconds} ${hasMetronome} ${content}`;
    return cache.getOrRender(key, () => {
      const frames = new Int16Array(toFrameCount(getBarSeconds(plan)) + 1);
      addChords(frames, bar, plan);
      if (isCountIn) addClicks(frames, plan, COUNT_IN_GAIN);
      else if (hasMetronome) addClicks(frames, plan, 1);
      return frames;
    });
  }

  return {
    *renderTrack(plan) {
      // Each bar starts at its own rounded time, so rounding errors do not accumulate.
      const getStartFrame = (barIndex: number): number =>
        toFrameCount(barIndex * getBarSeconds(plan));
      yield encodeWavHeader(getStartFrame(plan.bars.length));
      for (const [barIndex, bar] of plan.bars.entries()) {
        const frameCount = getStartFrame(barIndex + 1) - getStartFrame(barIndex);
        yield toPcmBytes(renderBar(bar, plan).subarray(0, frameCount));
      }
    },

    *warmCache(plan) {
      const distinctBars = new Map(plan.bars.map((bar) => [getBarKey(bar), bar]));
      let byteCount = 0;
      for (const bar of distinctBars.values()) {
        // The other half holds the strikes that the bars are mixed from.
        if (byteCount >= MAX_CACHE_BYTE_COUNT / 2) return;
        byteCount += renderBar(bar, plan).byteLength;
        yield;
      }
    },
  };
}
