import { createSong, toKey } from "@test/songs/createSong";

import { getSongScale, suggestSongScaleType } from "..";

describe("suggestSongScaleType", () => {
  it.each([
    ["A", "A | A | A | A | D | D | A | A | E | D | A | E"],
    ["Am", "Am7 | Am7 | Am7 | Am7 | Dm7 | Dm7 | Am7 | Am7 | F7 | E7 | Am7 | E7"],
  ])("suggests the blues scale for a twelve-bar form in %s", (key, chart) => {
    expect(suggestSongScaleType(createSong(chart, { key: toKey(key) }))).toBe("blues");
  });

  it("suggests the blues scale for I7 and IV7 in any form", () => {
    expect(suggestSongScaleType(createSong("A7 | D9", { key: toKey("A") }))).toBe("blues");
  });

  it.each([
    ["I7 as a secondary dominant", "C | C7 | F | G7"],
    ["twelve bars of another form", "C | G | Am | F | C | G | Am | F | C | G | F | C"],
  ])("suggests the diatonic scale for %s", (_, chart) => {
    expect(suggestSongScaleType(createSong(chart, { key: toKey("C") }))).toBe("diatonic");
  });
});

it.each([
  ["A", "diatonic", "major"],
  ["A", "pentatonic", "major pentatonic"],
  ["A", "blues", "blues"],
  ["Am", "diatonic", "natural minor"],
  ["Am", "pentatonic", "minor pentatonic"],
  ["Am", "blues", "blues"],
] as const)("in %s, the %s scale of a song is %s", (key, scaleType, expected) => {
  expect(getSongScale(createSong(key, { key: toKey(key) }), scaleType).name).toBe(expected);
});
