import type { Chord } from "@/lib/theory";

import { SONG_LIMITS, SongLimitError } from "./limits";

export const TIME_SIGNATURES = ["4/4", "3/4", "6/8", "7/8", "5/8"] as const;
export type TimeSignature = (typeof TIME_SIGNATURES)[number];

export type BarChord = { chord: Chord; startPulse: number };
/** Chords in pulse order. An empty bar is silent. */
export type Bar = BarChord[];

type Meter = {
  pulseCount: number;
  pulsesPerQuarter: number;
  accentPulses: number[];
  /** The default start pulses of a bar, indexed by its chord count. */
  startPulses: number[][];
};

const METERS: Record<TimeSignature, Meter> = {
  "4/4": {
    pulseCount: 4,
    pulsesPerQuarter: 1,
    accentPulses: [0],
    startPulses: [[], [0], [0, 2], [0, 2, 3], [0, 1, 2, 3]],
  },
  "3/4": {
    pulseCount: 3,
    pulsesPerQuarter: 1,
    accentPulses: [0],
    startPulses: [[], [0], [0, 2], [0, 1, 2]],
  },
  "6/8": {
    pulseCount: 6,
    pulsesPerQuarter: 2,
    accentPulses: [0, 3],
    startPulses: [[], [0], [0, 3], [0, 2, 4], [0, 2, 3, 5]],
  },
  "7/8": {
    pulseCount: 7,
    pulsesPerQuarter: 2,
    accentPulses: [0, 2, 4],
    startPulses: [[], [0], [0, 4], [0, 2, 4], [0, 2, 4, 6]],
  },
  "5/8": {
    pulseCount: 5,
    pulsesPerQuarter: 2,
    accentPulses: [0, 3],
    startPulses: [[], [0], [0, 3], [0, 2, 3], [0, 2, 3, 4]],
  },
};

/** Pulses in a bar. A pulse is a quarter note in x/4 and an eighth note in x/8. */
export function getPulseCount(timeSignature: TimeSignature): number {
  return METERS[timeSignature].pulseCount;
}

export function getPulsesPerQuarter(timeSignature: TimeSignature): number {
  return METERS[timeSignature].pulsesPerQuarter;
}

/** @example getAccentPulses("7/8") // [0, 2, 4] */
export function getAccentPulses(timeSignature: TimeSignature): number[] {
  return METERS[timeSignature].accentPulses;
}

export function getMaxChordsPerBar(timeSignature: TimeSignature): number {
  return Math.min(SONG_LIMITS.maxChordsPerBar, getPulseCount(timeSignature));
}

/** `tempo` counts quarter notes a minute in every meter. */
export function getPulseSeconds(timeSignature: TimeSignature, tempo: number): number {
  return 60 / tempo / getPulsesPerQuarter(timeSignature);
}

/** Builds a bar with `chords` on the meter's default start pulses. */
export function spaceChords(chords: readonly Chord[], timeSignature: TimeSignature): Bar {
  const startPulses = METERS[timeSignature].startPulses[chords.length];
  return chords.map((chord, index) => {
    const startPulse = startPulses?.[index];
    if (startPulse === undefined) throw new SongLimitError("maxChordsPerBar", chords.length);
    return { chord, startPulse };
  });
}

/** The number of pulses that the chord at `chordIndex` lasts. */
export function getChordPulseCount(
  bar: Bar,
  chordIndex: number,
  timeSignature: TimeSignature,
): number {
  const endPulse = bar[chordIndex + 1]?.startPulse ?? getPulseCount(timeSignature);
  return endPulse - (bar[chordIndex]?.startPulse ?? 0);
}

/** True when a bar's start pulses begin at 0, ascend and stay within the meter. */
export function hasValidStartPulses(
  bar: readonly { startPulse: number }[],
  timeSignature: TimeSignature,
): boolean {
  return bar.every(({ startPulse }, index) => {
    const previous = bar[index - 1];
    const isInOrder = previous ? startPulse > previous.startPulse : startPulse === 0;
    return isInOrder && Number.isInteger(startPulse) && startPulse < getPulseCount(timeSignature);
  });
}
