import * as Interval from "@tonaljs/interval";

import { getScale, getScaleTitle, type Scale, SCALES } from "..";

function getSemitones({ intervals }: Scale): number[] {
  return intervals.map(Interval.semitones);
}

function findDuplicates(getKey: (scale: Scale) => string): string[] {
  const keys = SCALES.map(getKey);
  return SCALES.filter((scale, index) => keys.indexOf(getKey(scale)) !== index).map(({ id }) => id);
}

it("holds at least 100 scales", () => {
  expect(SCALES.length).toBeGreaterThanOrEqual(100);
});

it("holds no two scales with the same intervals", () => {
  expect(findDuplicates((scale) => getSemitones(scale).join())).toEqual([]);
});

it("gives each scale its own id", () => {
  expect(findDuplicates(({ id }) => id)).toEqual([]);
});

it("gives each scale an alias", () => {
  expect(SCALES.filter(({ aliases }) => aliases.length === 0)).toEqual([]);
});

it("has formulas that ascend from the root within an octave", () => {
  const invalidScales = SCALES.filter((scale) => {
    const semitones = getSemitones(scale);
    const isAscending = semitones.every((value, index) => value < (semitones[index + 1] ?? 12));
    return semitones[0] !== 0 || !isAscending;
  });
  expect(invalidScales).toEqual([]);
});

it("has at most two notes on a degree, so that solid and hollow markers tell them apart", () => {
  const invalidScales = SCALES.filter(({ intervals }) =>
    intervals.some((interval, index) => interval[0] === intervals[index + 2]?.[0]),
  );
  expect(invalidScales).toEqual([]);
});

it.each([
  ["major", [0, 2, 4, 5, 7, 9, 11]],
  ["dorian", [0, 2, 3, 5, 7, 9, 10]],
  ["mixolydian", [0, 2, 4, 5, 7, 9, 10]],
  ["blues", [0, 3, 5, 6, 7, 10]],
  ["hirajoshi", [0, 2, 3, 7, 8]],
])("has the usual formula for %s", (scaleId, expected) => {
  expect(getSemitones(getScale(scaleId))).toEqual(expected);
});

it("capitalises a name that stands alone", () => {
  expect(getScaleTitle(getScale("minor-pentatonic"))).toBe("Minor pentatonic");
});

it("rejects an unknown id", () => {
  expect(() => getScale("dorain")).toThrow('scaleId "dorain"');
});
