import { chordArbitrary, keyArbitrary, SEEDED_RUN } from "@test/songs/arbitraries";
import { createSong, toKey } from "@test/songs/createSong";
import fc from "fast-check";

import { chartToSongDraft, parseChart } from "@/lib/import";
import {
  type Bar,
  buildSong,
  getMaxChordsPerBar,
  getPulseCount,
  setSectionLyrics,
  SONG_LIMITS,
  TIME_SIGNATURES,
  type TimeSignature,
} from "@/lib/song";

import { formatChordPro } from "../chordPro";

const IDENTITY = { id: "song-1", now: 0 };

test("writes fields, a grid and lyrics", () => {
  const song = setSectionLyrics(createSong("C | F G | ", { tempo: 96 }), "s1", "Carry me home");
  expect(formatChordPro(song)).toBe(`{title: Harbour Lights}
{key: C}
{time: 4/4}
{tempo: 96}
{x_note_names: english}

{start_of_grid: label="Verse" shape="4x4"}
| C . . . | F . G . | N.C. . . . |
{end_of_grid}
{start_of_lyrics}
Carry me home
{end_of_lyrics}
`);
});

test("lowers chords to their shapes under a capo", () => {
  const song = createSong("Bb | F7/A", { key: toKey("Bb"), capoFret: 3 });
  expect(formatChordPro(song).split("\n")).toEqual(
    expect.arrayContaining(["{key: G}", "{capo: 3}", "| G . . . | D7/F# . . . |"]),
  );
});

// oxfmt-ignore
const SYNTAX_FRAGMENTS = [
  "C G", "Chorus", "[Am]", "{title: x}", "{end_of_lyrics}", "# ", "| ", "x2", "-- Chorus", "Capo 2",
  "\\", "\\u0041", '"', "label=", "<b>", " ", "  ", "\t", "\n", "\u00a0", "\u2028", "\ufeff", "é", "🎸",
];

const textArbitrary = fc.oneof(
  fc.string({ unit: "binary", maxLength: 12 }),
  fc.array(fc.constantFrom(...SYNTAX_FRAGMENTS), { maxLength: 8 }).map((parts) => parts.join("")),
);
const nameArbitrary = textArbitrary
  .map((text) => Array.from(text).slice(0, SONG_LIMITS.maxSectionNameLength).join(""))
  .filter((text) => /[^\s\0]/.test(text));

function createBarArbitrary(timeSignature: TimeSignature): fc.Arbitrary<Bar> {
  const laterPulses = Array.from(
    { length: getPulseCount(timeSignature) - 1 },
    (_, index) => index + 1,
  );
  const soundingBar = fc
    .subarray(laterPulses, { maxLength: getMaxChordsPerBar(timeSignature) - 1 })
    .chain((pulses) =>
      fc.tuple(
        ...[0, ...pulses].map((startPulse) =>
          chordArbitrary.map((chord) => ({ chord, startPulse })),
        ),
      ),
    );
  return fc.option(soundingBar, { nil: [] as Bar });
}

const draftArbitrary = fc.constantFrom(...TIME_SIGNATURES).chain((timeSignature) =>
  fc.record({
    title: nameArbitrary,
    key: keyArbitrary,
    tempo: fc.integer({ min: SONG_LIMITS.minTempo, max: SONG_LIMITS.maxTempo }),
    timeSignature: fc.constant(timeSignature),
    capoFret: fc.nat(SONG_LIMITS.maxCapoFret),
    sections: fc.array(
      fc.record({
        name: nameArbitrary,
        bars: fc.array(createBarArbitrary(timeSignature), {
          minLength: 1,
          maxLength: SONG_LIMITS.maxBars,
        }),
        lyrics: textArbitrary,
      }),
      { minLength: 1, maxLength: SONG_LIMITS.maxSections },
    ),
  }),
);

test.each(["english", "german"] as const)(
  "any song imports back unchanged with %s names",
  (noteNames) => {
    fc.assert(
      fc.property(draftArbitrary, (draft) => {
        const song = buildSong(draft, IDENTITY);
        const chart = parseChart(formatChordPro(song), noteNames);
        expect(chart.notices).toEqual([]);
        expect(buildSong(chartToSongDraft(chart), IDENTITY)).toEqual(song);
      }),
      { ...SEEDED_RUN, numRuns: 200 },
    );
  },
);
