import {
  ALL_CHORDS,
  ALL_KEYS,
  chordArbitrary,
  keyArbitrary,
  SEEDED_RUN,
} from "@test/songs/arbitraries";
import { toChord, toChords, toKey } from "@test/songs/createSong";
import fc from "fast-check";

import {
  createKey,
  formatNumeral,
  getChordDegree,
  type NumberingSystem,
  parseNumeral,
  transposeChord,
} from "..";

function formatLabels(symbols: string, keyName: string, numbering: NumberingSystem) {
  return toChords(symbols)
    .map((chord) => formatNumeral(chord, toKey(keyName), numbering))
    .join(" ");
}

test.each([
  ["C", "C Dm D G7 Bdim Bb G/B", "I ii II V7 vii° ♭VII V"],
  ["Em", "Em F#dim G Am B7 C D", "i ii° III iv V7 VI VII"],
  ["Cm", "Ab A Bb B", "VI ♯VI VII ♯VII"],
  ["G", "B7", "III7"],
  ["C", "Cmaj7 C#dim7 Dm7 Bm7b5 Gsus4 Caug", "Imaj7 ♯i°7 ii7 viiø7 Vsus4 I+"],
  ["Am", "G#dim Bb", "♯vii° ♭II"],
])("Roman labels in %s: %s", (keyName, symbols, expected) => {
  expect(formatLabels(symbols, keyName, "roman")).toBe(expected);
});

test.each([
  ["C", "C Dm D G7 Bdim Bb G/B", "1 2m 2 5⁷ 7° ♭7 5/7"],
  ["Em", "Em F#dim G Am B7 C D", "1m 2° ♭3 4m 5⁷ ♭6 ♭7"],
  ["Cm", "Ab A Bb B", "♭6 6 ♭7 7"],
  ["C", "Dm7 C69 E/G# C/Bb G9/A", "2m⁷ 1⁶⁹ 3/♯5 1/♭7 5⁹/6"],
])("Nashville numbers in %s: %s", (keyName, symbols, expected) => {
  expect(formatLabels(symbols, keyName, "nashville")).toBe(expected);
});

test("a degree is altered relative to the key's own scale", () => {
  expect(getChordDegree(toChord("A"), toKey("Cm"))).toEqual({ degree: 6, alteration: 1 });
});

test.each(["roman", "nashville"] as const)("a %s label is the same in every key", (numbering) => {
  fc.assert(
    fc.property(chordArbitrary, keyArbitrary, (chord, key) => {
      expect(formatNumeral(transposeChord(chord, key.root), key, numbering)).toBe(
        formatNumeral(chord, createKey(0, key.mode), numbering),
      );
    }),
    { ...SEEDED_RUN, numRuns: 1000 },
  );
});

test("parseNumeral inverts every Roman label in every key", () => {
  for (const key of ALL_KEYS) {
    const parsedChords = ALL_CHORDS.map((chord) =>
      parseNumeral(formatNumeral(chord, key, "roman"), key),
    );
    expect(parsedChords).toEqual(ALL_CHORDS);
  }
});

test.each(["", "VIII", "Iv", "V8", "Iø7", "5"])("parseNumeral rejects %j", (label) => {
  expect(parseNumeral(label, toKey("C"))).toBeNull();
});
