import { createTuningArbitrary, getPresetTuning } from "@test/instruments/tunings";
import { SEEDED_RUN } from "@test/songs/arbitraries";
import fc from "fast-check";

import { getPlayableRange, INSTRUMENTS } from "@/lib/instruments";

import { buildScaleRun, getScale, spellRootName, spellScale } from "..";

const E_MINOR_PENTATONIC = spellScale(getScale("minor-pentatonic"), "E");

it("runs up an octave from the lowest root and back", () => {
  expect(buildScaleRun(E_MINOR_PENTATONIC, getPresetTuning("guitar-standard"))).toEqual([
    40, 43, 45, 47, 50, 52, 50, 47, 45, 43, 40,
  ]);
});

it("starts in the middle octave on the piano", () => {
  expect(buildScaleRun(E_MINOR_PENTATONIC, getPresetTuning("piano-standard"))[0]).toBe(64);
});

it("starts above the lowest string of a re-entrant tuning", () => {
  expect(buildScaleRun(E_MINOR_PENTATONIC, getPresetTuning("ukulele-standard"))[0]).toBe(64);
});

it("stays in the playable range in every custom tuning", () => {
  const tuningArbitrary = fc
    .constantFrom(...INSTRUMENTS.filter((instrument) => instrument !== "piano"))
    .chain(createTuningArbitrary);
  fc.assert(
    fc.property(tuningArbitrary, fc.nat({ max: 11 }), (tuning, root) => {
      const run = buildScaleRun(spellScale(getScale("major"), spellRootName(root, "flat")), tuning);
      const { min, max } = getPlayableRange(tuning.instrument);
      expect(run.filter((midi) => midi < min || midi > max)).toEqual([]);
    }),
    { ...SEEDED_RUN, numRuns: 500 },
  );
});
