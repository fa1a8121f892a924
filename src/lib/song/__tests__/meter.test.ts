import { toChords } from "@test/songs/createSong";

import { getAccentPulses, getPulseCount, getPulseSeconds, spaceChords } from "..";

test.each([
  ["4/4", 2],
  ["3/4", 1.5],
  ["6/8", 1.5],
  ["7/8", 1.75],
  ["5/8", 1.25],
] as const)("a bar of %s at 120 BPM lasts %d s", (timeSignature, seconds) => {
  expect(getPulseCount(timeSignature) * getPulseSeconds(timeSignature, 120)).toBe(seconds);
});

test.each([
  ["4/4", [1]],
  ["3/4", [1]],
  ["6/8", [1, 4]],
  ["7/8", [1, 3, 5]],
  ["5/8", [1, 4]],
] as const)("%s accents pulses %j", (timeSignature, pulseNumbers) => {
  expect(getAccentPulses(timeSignature).map((pulse) => pulse + 1)).toEqual(pulseNumbers);
});

test.each([
  ["4/4", ["0 2", "0 2 3", "0 1 2 3"]],
  ["3/4", ["0 2", "0 1 2"]],
  ["6/8", ["0 3", "0 2 4", "0 2 3 5"]],
  ["7/8", ["0 4", "0 2 4", "0 2 4 6"]],
  ["5/8", ["0 3", "0 2 3", "0 2 3 4"]],
] as const)("split bars of %s start on pulses %j", (timeSignature, expected) => {
  const bars = expected.map((_, index) =>
    spaceChords(toChords("C F G C").slice(0, index + 2), timeSignature),
  );
  expect(bars.map((bar) => bar.map(({ startPulse }) => startPulse).join(" "))).toEqual(expected);
});

test("a bar of 3/4 refuses a fourth chord", () => {
  expect(() => spaceChords(toChords("C F G C"), "3/4")).toThrow("maxChordsPerBar");
});
