import { toChord, toChords, toKey } from "@test/songs/createSong";

import {
  type ChordPair,
  getBorrowedChords,
  getDominantResolutions,
  getRelatedKeys,
  listDistinctChords,
  listDistinctMoves,
  removeRepeatedChords,
} from "..";

function toPairs(text: string): ChordPair[] {
  return text.split(" ").map((pair) => {
    const [from = "", to = ""] = pair.split(">");
    return { from: toChord(from), to: toChord(to) };
  });
}

describe("getBorrowedChords", () => {
  it("takes a major key's chords from its parallel minor", () => {
    expect(getBorrowedChords(toKey("C"), "triad")).toEqual(toChords("Cm Ddim Eb Fm Gm Ab Bb"));
  });

  it("starts a minor key's chords with the major V", () => {
    expect(getBorrowedChords(toKey("Am"), "triad")).toEqual(toChords("E A Bm C#m D F#m G#dim"));
  });

  it("borrows sevenths", () => {
    expect(getBorrowedChords(toKey("Am"), "seventh")[0]).toEqual(toChord("E7"));
  });
});

it.each([
  ["C", "G7>C A7>Dm B7>Em C7>F D7>G E7>Am"],
  ["Am", "E7>Am G7>C A7>Dm B7>Em C7>F D7>G"],
])("lists the dominants of %s with their targets", (keyName, expectedPairs) => {
  expect(getDominantResolutions(toKey(keyName))).toEqual(toPairs(expectedPairs));
});

it.each([
  ["C", ["C", "F", "G", "Am", "Cm"]],
  ["Em", ["Em", "Am", "Bm", "G", "E"]],
  ["F#", ["F#", "B", "C#", "D#m", "F#m"]],
])("lists the keys related to %s", (keyName, expectedNames) => {
  expect(getRelatedKeys(toKey(keyName), "triad").map(({ key }) => key)).toEqual(
    expectedNames.map(toKey),
  );
});

it("lists each chord once, in order of first occurrence", () => {
  expect(listDistinctChords(toChords("C G C G7 Am"))).toEqual(toChords("C G G7 Am"));
});

it("removes a chord's immediate repeats only", () => {
  expect(removeRepeatedChords(toChords("C C C7 G C"))).toEqual(toChords("C C7 G C"));
});

it("lists each move once, without the changes that stay on one wedge", () => {
  expect(listDistinctMoves(toChords("C G G7 C G"))).toEqual(toPairs("C>G G7>C"));
});
