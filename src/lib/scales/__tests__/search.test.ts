import { parseQueryRoot, SCALES, searchScales } from "..";

function findNames(query: string): string[] {
  return searchScales(query).map(({ scale }) => scale.name);
}

describe("searchScales", () => {
  it.each([
    ["aeolian", "natural minor"],
    ["minor", "natural minor"],
    ["major", "major"],
    ["dor", "Dorian"],
    ["pentatonic minor", "minor pentatonic"],
    ["hirajoshi", "Hirajōshi"],
    ["BARTÓK", "Lydian dominant"],
    ["wholetone", "whole tone"],
    ["half whole", "half-whole diminished"],
    ["messiaen 3", "Messiaen mode 3"],
    ["locrian natural 2", "Locrian ♮2"],
    ["the blues scale", "blues"],
    ["E minor pentatonic", "minor pentatonic"],
  ])("for %p puts %s first", (query, expected) => {
    expect(findNames(query)[0]).toBe(expected);
  });

  it.each(["♭9", "flat 9", "B9", " b 9 ", "♭\ufe0f9"])("treats %p as b9", (query) => {
    expect(findNames(query)).toContain("Phrygian dominant");
    expect(findNames(query)).toEqual(findNames("b9"));
  });

  it.each(["dorian#4", "Dorian ♯4", "dorian sharp 4", "ＤＯＲＩＡＮ\u00a0＃４"])(
    "treats %p as Dorian ♯4",
    (query) => {
      expect(findNames(query)[0]).toBe("Dorian ♯4");
    },
  );

  it("puts every scale first for its own name", () => {
    expect(SCALES.filter(({ name }) => findNames(name)[0] !== name).map(({ id }) => id)).toEqual(
      [],
    );
  });

  it("finds every scale by each of its aliases", () => {
    const missedAliases = SCALES.flatMap(({ name, aliases }) =>
      aliases.filter((alias) => !findNames(alias).includes(name)),
    );
    expect(missedAliases).toEqual([]);
  });

  it("reports the alias that matched", () => {
    expect(searchScales("aeolian")[0]?.alias).toBe("Aeolian");
  });

  it.each(["", "  ", "f#"])("lists the whole catalog in order for %p", (query) => {
    expect(searchScales(query).map(({ scale }) => scale)).toEqual(SCALES);
  });

  it.each(["polka", "音階", "[*"])("finds nothing for %p", (query) => {
    expect(searchScales(query)).toEqual([]);
  });
});

describe("parseQueryRoot", () => {
  it.each([
    ["F# dorian", "english", "F#"],
    ["e flat major", "english", "Eb"],
    ["B♭ blues", "english", "Bb"],
    ["b blues", "english", "B"],
    ["b blues", "german", "Bb"],
    ["h minor", "german", "B"],
    ["b9", "english", null],
    ["dorian", "english", null],
  ] as const)("reads %p with %s names as %p", (query, noteNames, expected) => {
    expect(parseQueryRoot(query, noteNames)).toBe(expected);
  });
});
