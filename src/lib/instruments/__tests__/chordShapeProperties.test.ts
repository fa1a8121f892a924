import { createTuningArbitrary, getPresetTuning, PRESET_TUNINGS } from "@test/instruments/tunings";
import { ALL_CHORDS, chordArbitrary, SEEDED_RUN } from "@test/songs/arbitraries";
import fc from "fast-check";

import { type Chord, getChordIntervals, getChordPitchClasses } from "@/lib/theory";

import {
  type ChordShape,
  findChordShapes,
  findEasiestShape,
  hasChordShapes,
  STRING_INSTRUMENTS,
  type Tuning,
} from "..";

const SHAPE_TUNINGS = PRESET_TUNINGS.filter(({ instrument }) => hasChordShapes(instrument));

type ShapeCase = { chord: Chord; tuning: Tuning; capoFret: number };

/** The root, third, seventh, any altered tone and the tone that names the chord. */
function listEssentialTones(chord: Chord): number[] {
  const intervals = getChordIntervals(chord.quality);
  return getChordPitchClasses(chord).filter(
    (_, index) => index === intervals.length - 1 || !/^(5P|9M|11P)$/.test(intervals[index]!),
  );
}

function listViolations(shape: ChordShape, { chord, tuning, capoFret }: ShapeCase): string[] {
  const { frets, fingers, barre } = shape;
  const notes = frets.flatMap((fret, index) =>
    fret === null ? [] : [tuning.strings[index]! + capoFret + fret],
  );
  const isGuitar = tuning.instrument === "guitar";
  const bass = chord.bass ?? chord.root;
  const allowedTones = [...getChordPitchClasses(chord), ...(isGuitar ? [bass] : [])];
  const frettedFrets = frets.filter((fret): fret is number => Boolean(fret));
  const singleFingers = fingers.filter((finger) => finger !== null && !(barre && finger === 1));
  const { maxFret } = STRING_INSTRUMENTS[isGuitar ? "guitar" : "ukulele"];

  const rules = {
    onlyChordTones: notes.every((midi) => allowedTones.includes(midi % 12)),
    essentialTones: listEssentialTones(chord).every((tone) =>
      notes.some((midi) => midi % 12 === tone),
    ),
    bassLowest: !isGuitar || Math.min(...notes) % 12 === bass,
    reachableSpan: Math.max(...frettedFrets) - Math.min(...frettedFrets) <= 3,
    onTheNeck: frettedFrets.every((fret) => fret + capoFret <= maxFret),
    fingerOnEachFret: frets.every(
      (fret, index) => Boolean(fret) === [1, 2, 3, 4].includes(fingers[index]!),
    ),
    oneStringAFinger: new Set(singleFingers).size === singleFingers.length,
    nothingOpenUnderBarre: !barre || !frets.slice(barre.firstStringIndex).includes(0),
  };
  return Object.entries(rules).flatMap(([rule, holds]) =>
    holds ? [] : [`${rule}: ${JSON.stringify(chord)} ${frets.join()}`],
  );
}

function findViolations(shapeCase: ShapeCase): string[] {
  const { chord, tuning, capoFret } = shapeCase;
  return findChordShapes(chord, tuning, capoFret).flatMap((shape) =>
    listViolations(shape, shapeCase),
  );
}

const caseArbitrary = fc.record({
  chord: chordArbitrary,
  tuning: fc.oneof(
    fc.constantFrom(...SHAPE_TUNINGS),
    createTuningArbitrary("guitar"),
    createTuningArbitrary("ukulele"),
  ),
  capoFret: fc.nat({ max: 11 }),
});

it.each(SHAPE_TUNINGS)("every shape in $id sounds its chord and can be held", (tuning) => {
  expect(ALL_CHORDS.flatMap((chord) => findViolations({ chord, tuning, capoFret: 0 }))).toEqual([]);
});

it("every shape sounds its chord and can be held, with any slash bass, custom tuning and capo", () => {
  fc.assert(
    fc.property(caseArbitrary, (shapeCase) => {
      expect(findViolations(shapeCase)).toEqual([]);
    }),
    { ...SEEDED_RUN, numRuns: 1000 },
  );
});

it.each(["guitar-standard", "ukulele-standard"])("every chord has a shape in %s", (tuningId) => {
  const tuning = getPresetTuning(tuningId);
  expect(ALL_CHORDS.filter((chord) => findEasiestShape(chord, tuning) === null)).toEqual([]);
});

it("the easiest shape comes first", () => {
  fc.assert(
    fc.property(caseArbitrary, ({ chord, tuning, capoFret }) => {
      const shapes = findChordShapes(chord, tuning, capoFret);
      const difficulties = shapes.map(({ difficulty }) => difficulty);
      expect(difficulties).toEqual([...difficulties].sort((a, b) => a - b));
      expect(findEasiestShape(chord, tuning, capoFret)).toEqual(shapes[0] ?? null);
    }),
    { ...SEEDED_RUN, numRuns: 300 },
  );
});
