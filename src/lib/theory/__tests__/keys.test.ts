import { ALL_KEYS } from "@test/songs/arbitraries";
import { toKey } from "@test/songs/createSong";

import {
  createKey,
  getKeySignature,
  getParallelKey,
  getRelativeKey,
  isSameKey,
  listKeys,
  spellKeyScale,
  spellTonic,
} from "..";

test("the major keys run from seven flats to seven sharps", () => {
  expect(listKeys("major").map(spellTonic).join(" ")).toBe("Cb Gb Db Ab Eb Bb F C G D A E B F# C#");
});

test("the minor keys run from seven flats to seven sharps", () => {
  expect(listKeys("minor").map(spellTonic).join(" ")).toBe("Ab Eb Bb F C G D A E B F# C# G# D# A#");
});

test.each([
  ["C", 0],
  ["Cm", -3],
  ["F#", 6],
  ["Gb", -6],
  ["A#m", 7],
])("%s has key signature %i", (name, signature) => {
  expect(getKeySignature(toKey(name))).toBe(signature);
});

test.each([
  [1, "major", "Db"],
  [11, "major", "B"],
  [6, "major", "Gb"],
  [8, "minor", "G#"],
  [3, "minor", "Eb"],
] as const)("root %i %s defaults to %s", (root, mode, tonic) => {
  expect(spellTonic(createKey(root, mode))).toBe(tonic);
});

test("a spelling without a key signature is corrected", () => {
  expect(createKey(10, "major", "sharp")).toEqual({ root: 10, mode: "major", spelling: "flat" });
});

test("enharmonic keys are different keys", () => {
  expect(isSameKey(toKey("F#"), toKey("Gb"))).toBe(false);
});

test("the relative minor is nine semitones above its major key and shares its signature", () => {
  for (const key of listKeys("major")) {
    const relativeKey = getRelativeKey(key);
    expect([relativeKey.root, getKeySignature(relativeKey)]).toEqual([
      (key.root + 9) % 12,
      getKeySignature(key),
    ]);
  }
});

test.each([
  ["C", "Cm"],
  ["Ab", "Abm"],
  ["C#m", "C#"],
  ["Db", "C#m"],
  ["G#m", "Ab"],
])("the parallel key of %s is %s", (name, expectedName) => {
  expect(getParallelKey(toKey(name))).toEqual(toKey(expectedName));
});

test("degree 4 of G♭ major is C♭", () => {
  expect(spellKeyScale(toKey("Gb"))[3]).toBe("Cb");
});

test("every key's scale uses each letter once", () => {
  for (const key of ALL_KEYS) {
    expect(new Set(spellKeyScale(key).map((noteName) => noteName[0])).size).toBe(7);
  }
});
