import { appendTap, getTappedTempo } from "../tapTempo";

test("one tap gives no tempo", () => {
  expect(getTappedTempo([0])).toBeNull();
});

test("uneven taps give their mean tempo", () => {
  expect(getTappedTempo([0, 480, 1020, 1500])).toBe(120);
});

test("taps faster than the limit give the limit", () => {
  expect(getTappedTempo([0, 100])).toBe(240);
});

test("a long pause starts a new measurement", () => {
  expect(appendTap([0, 500], 5000)).toEqual([5000]);
});
