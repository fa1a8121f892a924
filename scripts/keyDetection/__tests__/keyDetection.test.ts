import { toChords, toKey } from "@test/songs/createSong";

import { findBestKey } from "@/lib/theory/keyFeatures";

import type { CorpusSong } from "../../corpus";
import { countSymbolOutcomes } from "../coverage";
import { formatHarteSymbol } from "../symbols";
import { trainKeyProfile } from "../training";

function createCorpusSong(labels: string[]): CorpusSong {
  return {
    id: "song",
    tonic: 0,
    mode: "major",
    meter: "4/4",
    sections: [{ name: "verse", bars: [labels] }],
  };
}

test.each([
  ["A:min7/b3", "Am7/C"],
  ["Bb:sus4(b7,9)", "Bb9sus4"],
  ["E:7(#9)", "E7(#9)"],
  ["C:1", null],
  ["N", null],
])("the label %s is written %s", (label, expected) => {
  expect(formatHarteSymbol(label)).toBe(expected);
});

test("coverage tells exact, conventional and simplified chords apart", () => {
  const song = createCorpusSong(["C:maj", "G:7/3", "G:13", "C:5(b7)", "C:1", "N"]);
  expect(countSymbolOutcomes([song])).toEqual({
    exact: 2,
    conventional: 1,
    simplified: 1,
    unreadable: 0,
  });
});

test("a profile trained in one key finds the same progression in another", () => {
  const profile = trainKeyProfile([createCorpusSong(["D:min", "G:7", "C:maj"])]);
  expect(findBestKey(toChords("Bm E7 A"), profile)).toEqual(toKey("A"));
});
