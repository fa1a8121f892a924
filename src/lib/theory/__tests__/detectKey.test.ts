import { toChords, toKey } from "@test/songs/createSong";

import { createKey, detectKey, transposeChord } from "..";

test.each([
  ["C Am F G", "C"],
  ["G D Em C", "G"],
  ["Dm7 G7 Cmaj7", "C"],
  ["F G C", "C"],
  ["A7 D7 A7 E7 D7 A7", "A"],
  ["Am Dm E7 Am", "Am"],
  ["Em D C B7", "Em"],
  ["Dm7b5 G7 Cm7", "Cm"],
  ["Eb Cm Ab Bb", "Eb"],
  ["F#m", "F#m"],
  ["Cm7 F7 Bbmaj7 Ebmaj7 Cm7 F7 Bbmaj7 Am7b5 D7 Gm6 Gm6", "Gm"],
])("%s is in %s", (symbols, keyName) => {
  expect(detectKey(toChords(symbols))).toEqual(toKey(keyName));
});

test("transposing the chords transposes the key", () => {
  const roots = Array.from({ length: 12 }, (_, root) => root);
  const keys = roots.map((root) =>
    detectKey(toChords("C F G7 C").map((chord) => transposeChord(chord, root))),
  );
  expect(keys).toEqual(roots.map((root) => createKey(root, "major")));
});

test("no chords give C major", () => {
  expect(detectKey([])).toEqual(toKey("C"));
});
