import { createSong } from "@test/songs/createSong";

import {
  getAccentPulses,
  getNoteEvents,
  getPulseCount,
  getPulsesPerQuarter,
  PLAYBACK_PATTERNS,
  TIME_SIGNATURES,
  type Song,
  type TimeSignature,
} from "@/lib/song";

import { PATTERNS } from "../patterns";

function listStrikes(
  pattern: Song["playbackPattern"],
  chart: string,
  timeSignature: TimeSignature,
  maxHoldPulseCount = 8,
) {
  const context = {
    accentPulses: getAccentPulses(timeSignature),
    eighthsPerPulse: 2 / getPulsesPerQuarter(timeSignature),
    maxHoldPulseCount,
  };
  const events = getNoteEvents(createSong(chart, { timeSignature }));
  return events.flatMap((event) => PATTERNS[pattern](event, context));
}

const isBass = ({ notes }: { notes: number[] }) => notes.every((note) => note < 48);

describe("sustained", () => {
  it("holds the bass and the voicing for the whole bar", () => {
    expect(listStrikes("sustained", "C", "4/4")).toEqual([
      { notes: [36, 48, 52, 55], startPulse: 0, pulseCount: 4, gain: 1 },
    ]);
  });

  it.each([
    ["4/4", [0, 2]],
    ["6/8", [0, 3]],
    ["7/8", [0, 4]],
    ["5/8", [0, 3]],
  ] as const)("strikes a slow %s bar again on a strong pulse", (timeSignature, expectedPulses) => {
    const strikes = listStrikes("sustained", "C", timeSignature, getPulseCount(timeSignature) - 1);
    expect(strikes.map(({ startPulse }) => startPulse)).toEqual(expectedPulses);
  });
});

describe("repeated", () => {
  it("plays the chord on every pulse, louder on the accents", () => {
    const chordStrikes = listStrikes("repeated", "C", "7/8").filter((strike) => !isBass(strike));
    expect(chordStrikes.map(({ gain }) => gain)).toEqual([1, 0.7, 1, 0.7, 1, 0.7, 0.7]);
  });
});

describe("arpeggio", () => {
  const listSteps = (chart: string, timeSignature: TimeSignature) =>
    listStrikes("arpeggio", chart, timeSignature)
      .filter((strike) => !isBass(strike))
      .map(({ notes }) => notes.join("+"))
      .join(" ");

  it.each([
    ["4/4", "48 52 55 52 48 52 55 52"],
    ["3/4", "48 52 55 48 52 55"],
    ["6/8", "48 52 55 48 52 55"],
    ["7/8", "48 52 55 52 48 52 55"],
    ["5/8", "48 52 55 52 48"],
  ] as const)("breaks a triad in %s as %s", (timeSignature, expectedSteps) => {
    expect(listSteps("C", timeSignature)).toBe(expectedSteps);
  });

  it("sounds every note of a chord that is too short to break", () => {
    expect(listSteps("C7 F G C", "4/4")).toMatch(/^48 52\+55\+58 /);
  });
});

describe.each(TIME_SIGNATURES)("in %s", (timeSignature) => {
  it.each(["repeated", "arpeggio"] as const)("%s plays the bass on the accents", (pattern) => {
    const bassStrikes = listStrikes(pattern, "C", timeSignature).filter(isBass);
    expect(bassStrikes.map(({ startPulse }) => startPulse)).toEqual(getAccentPulses(timeSignature));
  });

  it.each(PLAYBACK_PATTERNS)("%s never sounds more than five notes at once", (pattern) => {
    const voiceCounts = ["Cmaj7", "C9 F13", "C7 F G7/B"].flatMap((chart) => {
      const strikes = listStrikes(pattern, chart, timeSignature);
      return strikes.map(
        ({ startPulse: pulse }) =>
          strikes
            .filter(
              ({ startPulse, pulseCount }) =>
                startPulse <= pulse && pulse < startPulse + pulseCount,
            )
            .flatMap(({ notes }) => notes).length,
      );
    });
    expect(Math.max(...voiceCounts)).toBe(5);
  });
});
