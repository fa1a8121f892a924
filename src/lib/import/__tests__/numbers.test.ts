import { toKey } from "@test/songs/createSong";

import { parseChart } from "..";
import { readBars, readSections } from "./describeChart";

test.each([
  ["C", "I ii II V7 vii° ♭VII", "C | Dm | D | G7 | Bdim | Bb"],
  ["C", "ii7 viiø7 Imaj7 #iv°7", "Dm7 | Bm7b5 | Cmaj7 | F#dim7"],
  ["C", "V/V V7/ii vii°/V", "D | A7 | F#dim"],
  ["C", "I–V–vi–IV", "C | G | Am | F"],
  ["Em", "i ii° III iv V7 VI VII", "Em | F#dim | G | Am | B7 | C | D"],
  ["Am", "i bVII bVI V", "Am | G | F | E"],
  ["C", "1 2m 2 5⁷ 7° ♭7 5/7", "C | Dm | D | G7 | Bdim | Bb | G/B"],
  ["G", "1 6- 2-7 b7", "G | Em | Am7 | F"],
  ["Em", "1m 2° ♭3 4m 5⁷ ♭6 ♭7", "Em | F#dim | G | Am | B7 | C | D"],
  ["D", "1-5-6m-4", "D | A | Bm | G"],
  ["D", "|1 4|5 1| N.C. |", "D G | A D | N.C."],
  ["C", "#iv° V", "F#dim | G"],
  ["G", "1\nLanterns on\n4 5\nthe water", "G | C | D"],
])("in %s, %j", (keyName, text, expected) => {
  expect(readBars(`{key: ${keyName}}\n${text}`)).toBe(expected);
});

test("numbers follow a chosen key", () => {
  expect(readSections("Key: C\nI IV", { key: toKey("Eb") })).toEqual(["A: Eb | Ab"]);
});

test("numbers follow the key of the letter chords beside them", () => {
  expect(readBars("G C D7 G\nvi IV")).toBe("G | C | D7 | G | Em | C");
});

test("numbers without a key are marked as assuming one", () => {
  expect(parseChart("i iv V", "english")).toMatchObject({ key: toKey("Am"), keySource: "assumed" });
});
