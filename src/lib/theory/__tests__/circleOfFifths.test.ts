import { ALL_KEYS } from "@test/songs/arbitraries";
import { toChord, toKey } from "@test/songs/createSong";

import {
  countCircleSteps,
  getChordPosition,
  getDiatonicChords,
  getKeyAtIndex,
  getKeyPosition,
  listEnharmonicKeys,
  type Mode,
  rotateKeyToIndex,
  spellTonic,
} from "..";

function spellRing(mode: Mode, selectedKeyName: string) {
  const selectedKey = toKey(selectedKeyName);
  return Array.from({ length: 12 }, (_, index) =>
    spellTonic(getKeyAtIndex(index, mode, selectedKey)),
  ).join(" ");
}

describe("getKeyAtIndex", () => {
  it("orders the major keys by fifths", () => {
    expect(spellRing("major", "C")).toBe("C G D A E B F# Db Ab Eb Bb F");
  });

  it("puts each relative minor at its major key's index", () => {
    expect(spellRing("minor", "F")).toBe("A E B F# C# G# Eb Bb F C G D");
  });

  it.each([
    ["F#", "B F# C#"],
    ["Gb", "Cb Gb Db"],
  ])("spells the neighbours of %s as %s", (keyName, expectedNames) => {
    expect(spellRing("major", keyName)).toContain(expectedNames);
  });
});

it("places the seven chords of every key in one block around it", () => {
  for (const key of ALL_KEYS) {
    const block = getDiatonicChords(key, "seventh").map((chord) => {
      const { ring, index } = getChordPosition(chord);
      return `${ring} ${countCircleSteps(getKeyPosition(key).index, index)}`;
    });

    expect(block.sort().join()).toBe(
      "diminished 0,major -1,major 0,major 1,minor -1,minor 0,minor 1",
    );
  }
});

it.each(["Gsus4", "G5", "Gaug", "G7/B"])("places %s on the G major wedge", (symbol) => {
  expect(getChordPosition(toChord(symbol))).toEqual({ ring: "major", index: 1 });
});

it.each([
  ["C", -3, "Eb"],
  ["Am", 1, "Em"],
  ["B", 6, "F#"],
  ["Db", 6, "Gb"],
  ["F#", 7, "Db"],
])("rotates %s to index %i as %s", (keyName, index, expectedName) => {
  expect(rotateKeyToIndex(toKey(keyName), index)).toEqual(toKey(expectedName));
});

it("lists both spellings of F♯ major", () => {
  expect(listEnharmonicKeys(toKey("F#"))).toEqual([toKey("Gb"), toKey("F#")]);
});
