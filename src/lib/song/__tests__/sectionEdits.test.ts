import { createSong, toBars } from "@test/songs/createSong";
import { formatChart } from "@test/songs/formatSong";

import {
  addSection,
  createBlankSection,
  duplicateSection,
  moveSection,
  removeSection,
  renameSection,
  replaceSection,
  setSectionLyrics,
} from "..";

const song = createSong({ Verse: "C | Am", Chorus: "F | G" });
const fullSong = createSong(
  Object.fromEntries(Array.from({ length: 20 }, (_, index) => [`Part ${index}`, "C"])),
);

test("a blank section is appended with eight empty bars", () => {
  expect(addSection(song, createBlankSection("Bridge")).sections[2]).toMatchObject({
    name: "Bridge",
    order: 2,
    barCount: 8,
    chordSlots: [],
  });
});

test("a duplicate follows its source", () => {
  expect(formatChart(duplicateSection(song, "s1"))).toBe("C | Am || C | Am || F | G");
});

test("a section added after a removal gets an unused id", () => {
  const { sections } = addSection(removeSection(song, "s1"), createBlankSection("Bridge"));
  expect(new Set(sections.map(({ id }) => id)).size).toBe(2);
});

test("moving a section renumbers the order", () => {
  expect(moveSection(song, "s1", 1).sections).toMatchObject([
    { name: "Chorus", order: 0 },
    { name: "Verse", order: 1 },
  ]);
});

test("moving a section recomputes the inversions", () => {
  expect(song.sections[1]?.chordSlots[0]?.inversion).toBe(2);
  expect(moveSection(song, "s2", 0).sections[0]?.chordSlots[0]?.inversion).toBe(0);
});

test("replacing a section puts the drafts at its index", () => {
  const drafts = [
    { name: "Intro", bars: toBars("Em") },
    { name: "Verse", bars: toBars("Dm") },
  ];
  expect(formatChart(replaceSection(song, "s1", drafts))).toBe("Em || Dm || F | G");
});

test("a new name is trimmed", () => {
  expect(renameSection(song, "s1", " Intro ").sections[0]?.name).toBe("Intro");
});

test("lyrics keep their lines", () => {
  expect(setSectionLyrics(song, "s1", "One\r\n\nTwo").sections[0]?.lyrics).toBe("One\n\nTwo");
});

test("a section that an edit leaves unchanged keeps its identity", () => {
  expect(renameSection(song, "s1", "Intro").sections[1]).toBe(song.sections[1]);
});

test.each([
  ["maxSections", () => duplicateSection(fullSong, "s1")],
  ["minSections", () => removeSection(createSong("C"), "s1")],
  ["minSectionNameLength", () => renameSection(song, "s1", "")],
  ["maxSectionNameLength", () => renameSection(song, "s1", "a".repeat(31))],
  ["maxLyricsLength", () => setSectionLyrics(song, "s1", "a".repeat(2001))],
])("an edit past %s throws that limit", (limit, edit) => {
  expect(edit).toThrow(expect.objectContaining({ name: "SongLimitError", limit }));
});

test("an unknown section id is refused", () => {
  expect(() => removeSection(song, "s9")).toThrow("has no section s9");
});
