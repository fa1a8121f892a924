import { ALL_KEYS } from "@test/songs/arbitraries";
import { toChord, toChords, toKey } from "@test/songs/createSong";

import {
  getChordPitchClasses,
  getDiatonicChords,
  getDominantTarget,
  getHarmonicFunction,
  getNotePitchClass,
  spellKeyScale,
} from "..";

test.each([
  ["triad", [0, 2, 4]],
  ["seventh", [0, 2, 4, 6]],
] as const)("each diatonic %s stacks scale thirds, in every key", (size, steps) => {
  for (const key of ALL_KEYS) {
    const scale = spellKeyScale(key).map(getNotePitchClass);
    const stackedThirds = scale.map((_, index) => steps.map((step) => scale[(index + step) % 7]));
    expect(getDiatonicChords(key, size).map(getChordPitchClasses)).toEqual(stackedThirds);
  }
});

test.each([
  ["C", "C Em Am C7 Csus4", "tonic"],
  ["C", "Dm F Dm7b5", "subdominant"],
  ["C", "G G7 Bdim", "dominant"],
  ["C", "D E7 Fm Bb Gm F#dim", "chromatic"],
  ["Am", "Am C", "tonic"],
  ["Am", "Bdim Dm F", "subdominant"],
  ["Am", "Em E E7 G G#dim G#dim7", "dominant"],
  ["Am", "A D Bb G#", "chromatic"],
])("in %s, %s are %s", (keyName, symbols, expected) => {
  const functions = toChords(symbols).map((chord) => getHarmonicFunction(chord, toKey(keyName)));
  expect(new Set(functions)).toEqual(new Set([expected]));
});

test.each([
  ["B7", "G", "Em"],
  ["A", "G", "D"],
  ["G7", "G", "C"],
  ["E", "Am", "Am"],
])("%s in %s resolves to %s", (symbol, keyName, target) => {
  expect(getDominantTarget(toChord(symbol), toKey(keyName))).toEqual(toChord(target));
});

test.each(["C", "Em7", "Bb7", "F#7"])("%s has no dominant target in C", (symbol) => {
  expect(getDominantTarget(toChord(symbol), toKey("C"))).toBeNull();
});
