import { ALL_KEYS } from "@test/songs/arbitraries";
import { toChord, toKey } from "@test/songs/createSong";

import { toConcertChord, toConcertKey, toWrittenChord, toWrittenKey, TRANSPOSITIONS } from "..";

test.each([
  ["C", "Bb", "D"],
  ["C", "Eb", "A"],
  ["F#", "Bb", "Ab"],
  ["E", "Bb", "F#"],
  ["C#m", "Bb", "D#m"],
  ["C#", "concert", "C#"],
] as const)("concert %s for %s reads %s", (concertName, transposition, writtenName) => {
  expect(toWrittenKey(toKey(concertName), transposition)).toEqual(toKey(writtenName));
});

test("the written key sounds the concert tonic, in every key", () => {
  for (const transposition of TRANSPOSITIONS) {
    const roots = ALL_KEYS.map(
      (key) => toConcertKey(toWrittenKey(key, transposition), transposition).root,
    );
    expect(roots).toEqual(ALL_KEYS.map(({ root }) => root));
  }
});

test("a written chord moves its root and its bass", () => {
  expect(toWrittenChord(toChord("G7/B"), "Eb")).toEqual(toChord("E7/G#"));
});

test("a written D sounds C on a B♭ instrument", () => {
  expect(toConcertChord(toChord("D"), "Bb")).toEqual(toChord("C"));
});
