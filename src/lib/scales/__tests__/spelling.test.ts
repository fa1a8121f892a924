import { toChord, toKey } from "@test/songs/createSong";
import * as Interval from "@tonaljs/interval";

import { getNotePitchClass } from "@/lib/theory";

import { getScale, SCALES, spellScale, spellScaleRoot, spellScaleWithChord } from "..";

const NATURAL_ROOTS = ["C", "D", "E", "F", "G", "A", "B"];
const ALL_ROOTS = [...NATURAL_ROOTS, "C#", "Db", "D#", "Eb", "F#", "Gb", "G#", "Ab", "A#", "Bb"];

describe("spellScale", () => {
  it.each([
    ["C", "dorian-sharp4", "C D Eb F# G A Bb"],
    ["Gb", "major", "Gb Ab Bb Cb Db Eb F"],
    ["F#", "harmonic-minor", "F# G# A B C# D E#"],
    ["G#", "harmonic-minor", "G# A# B C# D# E F##"],
    ["E", "blues", "E G A Bb B D"],
    ["C", "altered", "C Db D# E F# Ab Bb"],
  ])("spells %s %s as %s", (root, scaleId, expected) => {
    const notes = spellScale(getScale(scaleId), root);
    expect(notes.map(({ name }) => name).join(" ")).toBe(expected);
  });

  it("gives every note of every scale on every root the pitch of its interval", () => {
    for (const scale of SCALES) {
      for (const root of ALL_ROOTS) {
        const pitchClasses = spellScale(scale, root).map(({ name }) => getNotePitchClass(name));
        expect(pitchClasses).toEqual(
          scale.intervals.map(
            (interval) => (getNotePitchClass(root) + Interval.semitones(interval)) % 12,
          ),
        );
      }
    }
  });

  it("uses each letter once in a seven-note scale, except the altered scale", () => {
    const scalesWithRepeatedLetters = SCALES.filter(
      (scale) =>
        scale.intervals.length === 7 &&
        Array.from({ length: 12 }, (_, pitchClass) =>
          spellScale(scale, spellScaleRoot(scale, { pitchClass, spelling: null })),
        ).some((notes) => new Set(notes.map(({ name }) => name[0])).size < 7),
    );
    expect(scalesWithRepeatedLetters.map(({ id }) => id)).toEqual(["altered"]);
  });

  it("labels degrees and intervals", () => {
    const notes = spellScale(getScale("blues"), "E");
    expect(notes.map(({ degreeLabel }) => degreeLabel).join(" ")).toBe("1 ♭3 4 ♭5 5 ♭7");
    expect(notes.map(({ intervalLabel }) => intervalLabel).join(" ")).toBe("P1 m3 P4 d5 P5 m7");
  });

  it("marks the higher of two notes on one degree", () => {
    const notes = spellScale(getScale("blues"), "E");
    expect(notes.filter(({ isAlternate }) => isAlternate).map(({ name }) => name)).toEqual(["B"]);
  });
});

describe("spellScaleRoot", () => {
  it.each([
    ["major", 1, "Db"],
    ["natural-minor", 1, "C#"],
    ["major", 6, "Gb"],
    ["natural-minor", 3, "Eb"],
    ["natural-minor", 8, "G#"],
  ])(
    "takes fewer accidentals, or the flat on a tie: %s on %i is %s",
    (scaleId, pitchClass, expected) => {
      expect(spellScaleRoot(getScale(scaleId), { pitchClass, spelling: null })).toBe(expected);
    },
  );

  it("keeps the spelling that the user chose", () => {
    expect(spellScaleRoot(getScale("major"), { pitchClass: 1, spelling: "sharp" })).toBe("C#");
  });
});

describe("spellScaleWithChord", () => {
  it("spells the scale on the key's tonic", () => {
    expect(
      spellScaleWithChord(getScale("natural-minor"), toKey("Dm"), null)
        .map(({ name }) => name)
        .join(" "),
    ).toBe("D E F G A Bb C");
  });

  it("adds a chord's tones from outside the scale", () => {
    expect(spellScaleWithChord(getScale("major"), toKey("G"), toChord("B7")).slice(7)).toEqual([
      expect.objectContaining({ name: "D#", degreeLabel: "♯5", isAlternate: true }),
    ]);
  });
});
