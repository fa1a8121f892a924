import type { ChordPosition } from "@/lib/song";

import { findBarIndex, getBarSeconds, type TrackPlan } from "./trackPlan";

/** A span of a track during which the display does not change: a chord, a rest or a count. */
export type Cue = {
  startSeconds: number;
  endSeconds: number;
  /** Null during the count-in. A bar without chords has `chordIndex` 0. */
  position: ChordPosition | null;
  /** The 1-based pulse during the count-in, otherwise null. */
  countInNumber: number | null;
};

/** Keeps a time on a boundary from being rounded into the cue before it. */
export const EPSILON_SECONDS = 1e-6;

/** A time past the end of `plan` wraps to its first bar if it loops, and stays in its last if not. */
function locateBar(plan: TrackPlan, seconds: number): { barIndex: number; offsetSeconds: number } {
  const barSeconds = getBarSeconds(plan);
  const elapsedBarCount = Math.floor((Math.max(0, seconds) + EPSILON_SECONDS) / barSeconds);
  if (!plan.isLooping && elapsedBarCount >= plan.bars.length) {
    return { barIndex: plan.bars.length - 1, offsetSeconds: barSeconds - 2 * EPSILON_SECONDS };
  }
  return {
    barIndex: elapsedBarCount % plan.bars.length,
    offsetSeconds: Math.max(0, seconds - elapsedBarCount * barSeconds),
  };
}

export function getCueAt(plan: TrackPlan, seconds: number): Cue {
  const { barIndex, offsetSeconds } = locateBar(plan, seconds);
  const bar = plan.bars[barIndex];
  const barStartSeconds = seconds - offsetSeconds;
  const pulse = Math.floor((offsetSeconds + EPSILON_SECONDS) / plan.pulseSeconds);
  const toSeconds = (barPulse: number): number => barStartSeconds + barPulse * plan.pulseSeconds;

  if (!bar?.position) {
    const [startSeconds, endSeconds] = [toSeconds(pulse), toSeconds(pulse + 1)];
    return { startSeconds, endSeconds, position: null, countInNumber: pulse + 1 };
  }
  const event = bar.events.find(({ startPulse, pulseCount }) => pulse < startPulse + pulseCount);
  return {
    startSeconds: toSeconds(event?.startPulse ?? 0),
    endSeconds: event
      ? toSeconds(event.startPulse + event.pulseCount)
      : barStartSeconds + getBarSeconds(plan),
    position: { ...bar.position, chordIndex: event?.chordIndex ?? 0 },
    countInNumber: null,
  };
}

/**
 * The time in `target` at the same bar, and the same fraction of it, as `seconds` in `source`. If
 * `target` lacks that bar, the start of the next bar that it has.
 */
export function mapTrackSeconds(source: TrackPlan, seconds: number, target: TrackPlan): number {
  const { barIndex, offsetSeconds } = locateBar(source, seconds);
  for (const [distance, { position }] of source.bars.slice(barIndex).entries()) {
    const targetBarIndex = position ? findBarIndex(target, position) : -1;
    if (targetBarIndex === -1) continue;
    const barFraction = distance === 0 ? offsetSeconds / getBarSeconds(source) : 0;
    return (targetBarIndex + barFraction) * getBarSeconds(target);
  }
  return 0;
}
