import { PRESET_TUNINGS } from "@test/instruments/tunings";

import { getPlayableRange, listNeckPositions, STRING_INSTRUMENTS } from "..";

const ALL_PITCH_CLASSES = Array.from({ length: 12 }, (_, pitchClass) => pitchClass);
const E_MINOR_PENTATONIC = [4, 7, 9, 11, 2];

it("finds E minor pentatonic on the low E string", () => {
  const positions = listNeckPositions([40], E_MINOR_PENTATONIC, 12);
  expect(positions.map(({ fret }) => fret)).toEqual([0, 3, 5, 7, 10, 12]);
});

describe.each(PRESET_TUNINGS.filter(({ instrument }) => instrument !== "piano"))(
  "$id",
  (tuning) => {
    const { strings, instrument } = tuning;
    const { maxFret } = STRING_INSTRUMENTS[instrument as keyof typeof STRING_INSTRUMENTS];

    it("gives each position the pitch of its string plus its fret, in the scale", () => {
      for (const root of ALL_PITCH_CLASSES) {
        const scale = E_MINOR_PENTATONIC.map((pitchClass) => (pitchClass + root) % 12);
        const invalidPositions = listNeckPositions(strings, scale, maxFret).filter(
          ({ stringIndex, fret, midi }) =>
            midi !== strings[stringIndex]! + fret || !scale.includes(midi % 12),
        );
        expect(invalidPositions).toEqual([]);
      }
    });

    it("has only notes in the range that the samples cover", () => {
      const notes = listNeckPositions(strings, ALL_PITCH_CLASSES, maxFret).map(({ midi }) => midi);
      const { min, max } = getPlayableRange(instrument);
      expect(Math.min(...notes)).toBeGreaterThanOrEqual(min);
      expect(Math.max(...notes)).toBeLessThanOrEqual(max);
    });
  },
);
