import { SONG_LIMITS } from "@/lib/song";

const MINUTE_MS = 60_000;
/** A longer pause than the slowest tempo's beat, with some slack, starts a new measurement. */
const MAX_TAP_INTERVAL_MS = 2000;
const MAX_TAP_COUNT = 8;

export function clampTempo(tempo: number): number {
  return Math.min(SONG_LIMITS.maxTempo, Math.max(SONG_LIMITS.minTempo, tempo));
}

/** Returns the recent tap times, in milliseconds, after a tap at `now`. */
export function appendTap(tapTimes: readonly number[], now: number): number[] {
  const isContinued = now - (tapTimes.at(-1) ?? -Infinity) <= MAX_TAP_INTERVAL_MS;
  return isContinued ? [...tapTimes, now].slice(-MAX_TAP_COUNT) : [now];
}

/** The mean tempo of `tapTimes` within the song limits, or null before the second tap. */
export function getTappedTempo(tapTimes: readonly number[]): number | null {
  if (tapTimes.length < 2) return null;
  const meanIntervalMs = (Math.max(...tapTimes) - Math.min(...tapTimes)) / (tapTimes.length - 1);
  return clampTempo(Math.round(MINUTE_MS / meanIntervalMs));
}
