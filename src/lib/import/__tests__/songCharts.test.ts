import { SEEDED_RUN, songArbitrary } from "@test/songs/arbitraries";
import { createSong, toBars } from "@test/songs/createSong";
import fc from "fast-check";

import { getSectionBars, setSectionLyrics, setTransposition, type Song } from "@/lib/song";
import { TRANSPOSITIONS } from "@/lib/theory";

import { formatSectionChart, parseSectionChart } from "..";

function getFirstSection(song: Song) {
  return { song, section: song.sections[0]! };
}

test("writes a section in the written key", () => {
  const song = createSong("C | Am F | ", { transposition: "Bb" });
  expect(formatSectionChart(getFirstSection(song), "english")).toBe("| D | Bm G | N.C. |");
});

test("reads letters and numbers in the written key", () => {
  const target = getFirstSection(createSong("C", { transposition: "Bb" }));
  expect(parseSectionChart("D V", "english", target).sections[0]?.bars).toEqual(toBars("C | G"));
});

test("keeps the section's name and lyrics", () => {
  const song = setSectionLyrics(createSong({ Bridge: "C" }), "s1", "Carry me home");
  expect(parseSectionChart("F G", "english", getFirstSection(song)).sections).toMatchObject([
    { name: "Bridge", lyrics: "Carry me home" },
  ]);
});

test("reports a field that belongs to the whole song", () => {
  const chart = parseSectionChart("{tempo: 90}\nC", "english", getFirstSection(createSong("C")));
  expect(chart.notices).toEqual([{ code: "songField", lineNumber: 1, text: "tempo: 90" }]);
});

test("counts the song's other sections towards the limit", () => {
  const charts = Object.fromEntries(
    Array.from({ length: 20 }, (_, index) => [`Part ${index}`, "C"]),
  );
  const chart = parseSectionChart("C ".repeat(17), "english", getFirstSection(createSong(charts)));
  expect(chart.error).toBe("tooManySections");
});

test("any section reads back from its text", () => {
  const noteNamesArbitrary = fc.constantFrom("english" as const, "german" as const);
  fc.assert(
    fc.property(
      songArbitrary,
      fc.constantFrom(...TRANSPOSITIONS),
      noteNamesArbitrary,
      (song, transposition, noteNames) => {
        const target = getFirstSection(setTransposition(song, transposition));
        fc.pre(target.section.chordSlots.length > 0);
        const chart = parseSectionChart(formatSectionChart(target, noteNames), noteNames, target);
        expect(chart.sections.map(({ bars }) => bars)).toEqual([getSectionBars(target.section)]);
      },
    ),
    SEEDED_RUN,
  );
});
