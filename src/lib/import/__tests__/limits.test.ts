import { SEEDED_RUN } from "@test/songs/arbitraries";
import fc from "fast-check";

import { buildSong, songSchema } from "@/lib/song";

import { chartToSongDraft, MAX_CHART_BYTES, parseChart } from "..";
import { readLyrics } from "./describeChart";

test("a section over 16 bars continues in the next", () => {
  const { sections } = parseChart(`Verse\n${"C G ".repeat(10)}`, "english");
  expect(sections.map(({ name, bars }) => [name, bars.length])).toEqual([
    ["Verse", 16],
    ["Verse (2)", 4],
  ]);
});

test("lyrics continue with their bars", () => {
  expect(readLyrics(`${"C ".repeat(16)}\nFirst line\nG\nSecond line`)).toEqual([
    "First line",
    "Second line",
  ]);
});

test("lyrics over 2,000 characters continue at a line end", () => {
  const line = "word ".repeat(250).trim();
  expect(readLyrics(`C\n${line}\n${line}`)).toEqual([line, line]);
});

test("an overlong title is shortened and reported", () => {
  expect(parseChart(`{title: ${"🎸".repeat(81)}}\nC`, "english")).toMatchObject({
    title: "🎸".repeat(80),
    notices: [{ code: "shortenedText" }],
  });
});

test("20 full sections fit", () => {
  expect(parseChart("C ".repeat(320), "english").sections).toHaveLength(20);
});

test.each([
  ["321 bars", "C ".repeat(321)],
  ["21 headings", "Verse\nC\n".repeat(21)],
  ["nested repeats", `Chorus x99\n${"|: C | G :| x999 x999\n".repeat(50)}`],
])("%s are too many sections", (_name, text) => {
  expect(parseChart(text, "english")).toMatchObject({ error: "tooManySections", sections: [] });
});

test.each([
  [MAX_CHART_BYTES, null],
  [MAX_CHART_BYTES + 1, "textTooLong"],
])("%d bytes give the error %s", (byteCount, error) => {
  expect(parseChart("C♯".padEnd(byteCount - 2), "english").error).toBe(error);
});

// oxfmt-ignore
const FRAGMENTS = [
  "C", "Am", "F#m7b5", "H7", "Bb/D", "I", "vi", "5/7", "N.C.", "%", "%%", ".", "/", "x2", "x99",
  "|", "||", "|:", ":|", "|1", ":|2", "[", "]", "{", "}", "(", ")", "#", "\\", "\\u0000", "\\ud800",
  " ", " ", " ", "\n", "\n", "\r", "\t", "-", ":", "Chorus", "Verse 1", "words", "3/4", "7/8",
  "{soc}", "{eoc}", "{sog}", "{eog}", "{sot}", "{chorus}", "{capo: 5}", "{time: 5/8}", "{title:",
  "{start_of_lyrics}", "{sov:", "Key: ", "constructor",
];

const textArbitrary = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.array(fc.constantFrom(...FRAGMENTS), { size: "medium" }).map((parts) => parts.join("")),
  fc.array(fc.constantFrom(...FRAGMENTS), { size: "medium" }).map((parts) => parts.join(" ")),
);

test("any text gives a valid song, a message, or nothing to import", () => {
  fc.assert(
    fc.property(
      textArbitrary,
      fc.boolean(),
      fc.boolean(),
      (text, isGerman, expandsSectionReferences) => {
        const chart = parseChart(text, isGerman ? "german" : "english", {
          expandsSectionReferences,
        });
        if (chart.sections.length === 0) return true;
        const draft = { ...chartToSongDraft(chart), title: chart.title ?? "Untitled" };
        return songSchema.safeParse(buildSong(draft, { id: "song-1", now: 0 })).success;
      },
    ),
    { ...SEEDED_RUN, numRuns: 3000 },
  );
});
