import { ALL_CHORDS, chordArbitrary, SEEDED_RUN } from "@test/songs/arbitraries";
import { toChord, toChords } from "@test/songs/createSong";
import fc from "fast-check";

import { type Chord, getNotePitchClass, voiceChord, type Voicing } from "..";

function voiceProgression(chords: Chord[]): Voicing[] {
  let previous: Voicing | null = null;
  return chords.map((chord) => (previous = voiceChord(chord, previous)));
}

function expectPitchClasses({ notes }: Voicing, noteNames: string) {
  expect(new Set(notes.map((note) => note % 12))).toEqual(
    new Set(noteNames.split(" ").map(getNotePitchClass)),
  );
}

/** Reference implementation: builds a close-position chord upward from every possible lowest note. */
function listCloseVoicings(notes: number[]): number[][] {
  const pitchClasses = notes.map((note) => note % 12);
  return Array.from({ length: 25 }, (_, index) => 48 + index)
    .filter((lowestNote) => pitchClasses.includes(lowestNote % 12))
    .map((lowestNote) =>
      pitchClasses
        .map((pitchClass) => lowestNote + ((pitchClass - lowestNote + 120) % 12))
        .sort((a, b) => a - b),
    )
    .filter((candidate) => Math.max(...candidate) <= 72);
}

function measureDistance(first: number[], second: number[]): number {
  if (first.length < second.length) return measureDistance(second, first);
  const movements = first.map((note, index) =>
    first.length === second.length
      ? Math.abs(note - second[index]!)
      : Math.min(...second.map((otherNote) => Math.abs(note - otherNote))),
  );
  return movements.reduce((sum, movement) => sum + movement);
}

test("C Am F G moves each voice by the smallest step", () => {
  expect(voiceProgression(toChords("C Am F G"))).toEqual([
    { notes: [48, 52, 55], bass: 36, inversion: 0 },
    { notes: [48, 52, 57], bass: 45, inversion: 1 },
    { notes: [48, 53, 57], bass: 41, inversion: 2 },
    { notes: [50, 55, 59], bass: 43, inversion: 2 },
  ]);
});

test("any first chord is built upward from its root in octave 3", () => {
  const lowestNotes = ALL_CHORDS.map((chord) => voiceChord(chord, null).notes[0]);
  expect(lowestNotes).toEqual(ALL_CHORDS.map(({ root }) => 48 + root));
});

test("a slash bass replaces the root in the bass", () => {
  expect(voiceChord(toChord("G/B"), null).bass).toBe(47);
});

describe("a chord with more than four tones", () => {
  const previous = voiceChord(toChord("G"), null);

  test("omits the root first", () => {
    expectPitchClasses(voiceChord(toChord("C9"), previous), "E G Bb D");
  });

  test("omits the fifth next", () => {
    expectPitchClasses(voiceChord(toChord("C13"), previous), "E Bb D A");
  });

  test("omits the fifth and the ninth when it is the first chord", () => {
    expectPitchClasses(voiceChord(toChord("C13"), null), "C E Bb A");
  });

  test("keeps its root over a slash bass", () => {
    expectPitchClasses(voiceChord(toChord("C9/G"), previous), "C E Bb D");
  });
});

describe("in any progression", () => {
  const voicingsArbitrary = fc.array(chordArbitrary, { minLength: 2 }).map(voiceProgression);
  const options = { ...SEEDED_RUN, numRuns: 500 };

  test("a chord has at most four voices, within MIDI 48 to 72", () => {
    fc.assert(
      fc.property(voicingsArbitrary, (voicings) =>
        voicings.every(
          ({ notes }) => notes.length <= 4 && notes.every((note) => note >= 48 && note <= 72),
        ),
      ),
      options,
    );
  });

  test("each chord takes the nearest candidate, and the lower one on a tie", () => {
    fc.assert(
      fc.property(voicingsArbitrary, (voicings) => {
        voicings.slice(1).forEach(({ notes }, index) => {
          const previousNotes = voicings[index]!.notes;
          const [nearestNotes] = listCloseVoicings(notes).sort(
            (a, b) => measureDistance(a, previousNotes) - measureDistance(b, previousNotes),
          );
          expect(notes).toEqual(nearestNotes);
        });
      }),
      options,
    );
  });
});
