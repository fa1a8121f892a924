import { createSong, toChord } from "@test/songs/createSong";
import { formatChart } from "@test/songs/formatSong";

import {
  appendChord,
  clearBar,
  getNoteEvents,
  insertBar,
  removeBar,
  removeChord,
  setChord,
  type Song,
} from "..";

const song = createSong("C | F G | Am");
const fullSectionSong = createSong(Array(16).fill("C").join("|"));
const secondBar = { sectionId: "s1", barIndex: 1 };
const eMinor = toChord("Em");

function listSecondBarPulses(editedSong: Song) {
  return getNoteEvents(editedSong)
    .filter(({ barIndex }) => barIndex === 1)
    .map(({ startPulse }) => startPulse);
}

test("inserting a bar shifts the later bars", () => {
  expect(formatChart(insertBar(song, secondBar))).toBe("C |  | F G | Am");
});

test("a bar can be inserted after the last one", () => {
  expect(formatChart(insertBar(song, { sectionId: "s1", barIndex: 3 }))).toBe("C | F G | Am | ");
});

test("clearing a bar keeps it, silent", () => {
  expect(formatChart(clearBar(song, secondBar))).toBe("C |  | Am");
});

test("removing a bar shifts the later bars", () => {
  expect(formatChart(removeBar(song, secondBar))).toBe("C | Am");
});

test("replacing a chord updates its label", () => {
  const { sections } = setChord(song, { ...secondBar, chordIndex: 1 }, eMinor);
  expect(sections[0]?.chordSlots[2]).toMatchObject({
    ...eMinor,
    startPulse: 2,
    degreeLabel: "iii",
  });
});

test("adding a chord re-spaces the bar", () => {
  expect(listSecondBarPulses(setChord(song, { ...secondBar, chordIndex: 2 }, eMinor))).toEqual([
    0, 2, 3,
  ]);
});

test("removing the first chord moves the next to pulse 0", () => {
  expect(listSecondBarPulses(removeChord(song, { ...secondBar, chordIndex: 0 }))).toEqual([0]);
});

test("setting the chord that is already there returns the same song", () => {
  expect(setChord(song, { ...secondBar, chordIndex: 0 }, toChord("F"))).toBe(song);
});

describe("appendChord", () => {
  test("fills the first empty bar", () => {
    expect(formatChart(appendChord(createSong("C | | "), eMinor, "Chorus"))).toBe("C | Em | ");
  });

  test("grows the last section when no bar is empty", () => {
    expect(formatChart(appendChord(song, eMinor, "Chorus"))).toBe("C | F G | Am | Em");
  });

  test("adds a section when the last one is full", () => {
    expect(appendChord(fullSectionSong, eMinor, "Chorus").sections[1]).toMatchObject({
      name: "Chorus",
      chordSlots: [eMinor],
    });
  });
});

test.each([
  ["maxBars", () => insertBar(fullSectionSong, secondBar)],
  ["minBars", () => removeBar(createSong("C"), { sectionId: "s1", barIndex: 0 })],
  [
    "maxChordsPerBar",
    () => setChord(createSong("C | C F G C"), { ...secondBar, chordIndex: 4 }, eMinor),
  ],
])("an edit past %s throws that limit", (limit, edit) => {
  expect(edit).toThrow(expect.objectContaining({ name: "SongLimitError", limit }));
});

test("a bar index outside the section is refused", () => {
  expect(() => clearBar(song, { sectionId: "s1", barIndex: 3 })).toThrow(
    "barIndex must be from 0 to 2",
  );
});
