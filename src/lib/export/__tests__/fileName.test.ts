import { SEEDED_RUN } from "@test/songs/arbitraries";
import fc from "fast-check";

import { toFileName } from "..";

test.each([
  ["Harbour Lights", "Harbour Lights.pdf"],
  ['<b>AC/DC</b> "live"', "b AC DC b live.pdf"],
  ["Lesson 4: ii–V–I", "Lesson 4 ii–V–I.pdf"],
  ["Überleitung in F♯ 🎸", "Überleitung in F♯ 🎸.pdf"],
  ["Take 2 [demo] 100%", "Take 2 demo 100.pdf"],
  ["...and then.", "and then.pdf"],
  ["Aux", "Aux_.pdf"],
  ["???", "Song.pdf"],
])("the title %s gives %s", (title, expected) => {
  expect(toFileName(title, "pdf", "Song")).toBe(expected);
});

test("a title of 80 emoji fits in 255 bytes", () => {
  expect(Buffer.byteLength(toFileName("🎸".repeat(80), "mid", "Song"))).toBeLessThanOrEqual(255);
});

test("any title gives one visible path segment", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary-ascii" }), (title) => {
      expect(toFileName(title, "mid", "Song")).toMatch(/^[^./\\ ][^/\\\p{Cc}]*\.mid$/u);
    }),
    { ...SEEDED_RUN, numRuns: 1000 },
  );
});
