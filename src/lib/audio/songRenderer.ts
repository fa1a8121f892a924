import { getAccentPulses, getPulseCount, getPulsesPerQuarter } from "@/lib/song";

import { createFrameCache } from "./frameCache";
import { addClick } from "./metronome";
import { addFrames, fadeOut, sumVoices } from "./mixing";
import { PATTERNS, type PatternContext } from "./patterns";
import { getNoteFrames, PIANO_NOTE_SECONDS, type SampleBank } from "./sampleBank";
import {
  getSegmentKey,
  getVoiceKey,
  type Segment,
  splitIntoSegments,
  type Voice,
} from "./segments";
import { getBarKey, getBarSeconds, type TrackBar, type TrackPlan } from "./trackPlan";
import { encodeWavHeader, toFrameCount, toPcmBytes } from "./wav";

const MAX_CACHE_BYTE_COUNT = 16 * 1024 * 1024;
/** The count-in has no chords to leave room for. */
const COUNT_IN_GAIN = 3;
const RELEASE_FRAME_COUNT = toFrameCount(0.015);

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
  // Separate, so that a long song's bars do not evict the few voices that all of them use.
  const voiceCache = createFrameCache(MAX_CACHE_BYTE_COUNT);

  function renderVoice(voice: Voice): Int16Array {
    return voiceCache.getOrRender(getVoiceKey(voice), () => {
      const sample = getNoteFrames(pianoBank, voice.note, voice.frameCount);
      const frames = new Int16Array(voice.frameCount);
      // A native copy is far faster than an interpreted loop.
      if (voice.gain === 1) frames.set(sample);
      else addFrames(frames, sample, 0, voice.gain);
      fadeOut(frames, RELEASE_FRAME_COUNT);
      return frames;
    });
  }

  function renderSegment(segment: Segment): Int16Array {
    return cache.getOrRender(`segment ${getSegmentKey(segment)}`, () => {
      const voiceFrames = segment.voices.map((voice) =>
        renderVoice(voice).subarray(segment.startFrame - voice.startFrame),
      );
      return sumVoices(voiceFrames, segment.frameCount);
    });
  }

  function writeChords(frames: Int16Array, bar: TrackBar, plan: TrackPlan): void {
    const context = getPatternContext(plan);
    const strikes = bar.events.flatMap((event) => PATTERNS[plan.pattern](event, context));
    for (const segment of splitIntoSegments(strikes, plan.pulseSeconds)) {
      frames.set(renderSegment(segment), segment.startFrame);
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
      writeChords(frames, bar, plan);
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
        // The other half holds the segments that the bars are mixed from.
        if (byteCount >= MAX_CACHE_BYTE_COUNT / 2) return;
        byteCount += renderBar(bar, plan).byteLength;
        yield;
      }
    },
  };
}
