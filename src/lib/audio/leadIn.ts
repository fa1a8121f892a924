import { getBarKey, getBarSeconds, repeatBars, type TrackBar, type TrackPlan } from "./trackPlan";

/** Changing from the lead-in to the loop leaves a short gap, so it is deferred this long. */
const MIN_LEAD_IN_SECONDS = 120;
/** The most audio that is mixed before playback starts. A repeated bar is mixed once. */
const MAX_DISTINCT_SECONDS = 300;
const COUNT_IN_BAR: TrackBar = { position: null, events: [] };

/** A track that plays once while the loop is rendered. The loop takes over at `nextBarIndex`. */
export type LeadIn = { plan: TrackPlan; nextBarIndex: number };

/** The longest prefix of `bars` that stays within `MAX_DISTINCT_SECONDS`. */
function limitDistinctBars(bars: TrackBar[], barSeconds: number): TrackBar[] {
  const barKeys = new Set<string>();
  const excessIndex = bars.findIndex(
    (bar) => barKeys.add(getBarKey(bar)).size * barSeconds > MAX_DISTINCT_SECONDS,
  );
  return excessIndex === -1 ? bars : bars.slice(0, excessIndex);
}

/**
 * Returns null where `loop` can start by itself. A count-in needs a lead-in so that it is exactly in
 * time and never repeated, and a loop with many distinct bars needs one to start without a wait.
 */
export function planLeadIn(
  loop: TrackPlan,
  startBarIndex: number,
  hasCountIn: boolean,
): LeadIn | null {
  const barSeconds = getBarSeconds(loop);
  const isSlowToRender = limitDistinctBars(loop.bars, barSeconds).length < loop.bars.length;
  if (!hasCountIn && !isSlowToRender) return null;

  const firstPass = loop.bars.slice(startBarIndex);
  const laterPasses = repeatBars(loop.bars, MIN_LEAD_IN_SECONDS / barSeconds - firstPass.length);
  const songBars = limitDistinctBars([...firstPass, ...laterPasses], barSeconds);
  return {
    plan: { ...loop, bars: hasCountIn ? [COUNT_IN_BAR, ...songBars] : songBars, isLooping: false },
    nextBarIndex: (startBarIndex + songBars.length) % loop.bars.length,
  };
}
