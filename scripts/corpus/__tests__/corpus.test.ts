import { getHarteTriad, listCorpusChords, parseHarteLabel, splitIntoFolds } from "..";

describe("parseHarteLabel", () => {
  it("resolves the shorthand and the slash bass", () => {
    expect(parseHarteLabel("A:min7/b3")).toEqual({
      rootName: "A",
      root: 9,
      intervals: [0, 3, 7, 10],
      bass: 0,
    });
  });

  it("adds the degrees in parentheses", () => {
    expect(parseHarteLabel("Bb:sus4(b7,9)")?.intervals).toEqual([0, 2, 5, 7, 10]);
  });

  it.each(["N", "X"])("returns null for %s", (label) => {
    expect(parseHarteLabel(label)).toBeNull();
  });

  it("names a malformed label in its error", () => {
    expect(() => parseHarteLabel("C:major")).toThrow('"C:major"');
  });
});

it.each([
  ["C:7(#9)", "maj"],
  ["C:min7(b13)", "min"],
  ["C:hdim7", "dim"],
  ["C:aug(b7)", "aug"],
  ["C:sus4", "maj"],
])("getHarteTriad reduces %s to %s", (label, expectedTriad) => {
  expect(getHarteTriad(parseHarteLabel(label)!)).toBe(expectedTriad);
});

it("listCorpusChords follows a key change across sections", () => {
  const chords = listCorpusChords({
    id: "song",
    tonic: 0,
    mode: "major",
    meter: "4/4",
    sections: [
      { name: "verse", bars: [["C:maj"], ["N"]] },
      { name: "chorus", bars: [["D:maj"]] },
    ],
    keyChanges: [{ bar: 2, tonic: 2 }],
  });

  expect(chords.map(({ tonic }) => tonic)).toEqual([0, 2]);
});

it("splitIntoFolds tests each item once, in a fold that does not train on it", () => {
  const folds = splitIntoFolds([0, 1, 2, 3, 4, 5]);

  expect(folds.map(({ testItems }) => testItems)).toEqual([[0, 5], [1], [2], [3], [4]]);
  expect(folds[0]?.trainingItems).toEqual([1, 2, 3, 4]);
});
