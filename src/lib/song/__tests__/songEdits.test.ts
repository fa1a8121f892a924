import { SEEDED_RUN, songArbitrary } from "@test/songs/arbitraries";
import { createSong, toKey } from "@test/songs/createSong";
import { formatChart, listDegreeLabels } from "@test/songs/formatSong";
import fc from "fast-check";

import { listKeys } from "@/lib/theory";

import {
  changeKey,
  changeMode,
  changeTimeSignature,
  countOverfullBars,
  getNoteEvents,
  getSongKey,
  setCapoFret,
  setTempo,
  setTitle,
  setTransposition,
} from "..";

describe("changeKey", () => {
  test.each([
    ["C", "C | Am | F | G", "Eb", "E♭ | Cm | A♭ | B♭"],
    ["E", "E | A | B7 | C#m", "Bb", "B♭ | E♭ | F7 | Gm"],
    ["Gb", "Gb | Cb | Db7 | Ebm", "F#", "F♯ | B | C♯7 | D♯m"],
    ["C", "G/B", "D", "A/C♯"],
  ])("in %s, %s moves to %s", (fromName, chart, toName, expected) => {
    const song = createSong(chart, { key: toKey(fromName) });
    expect(formatChart(changeKey(song, toKey(toName)))).toBe(expected);
  });

  test("to an enharmonic key keeps the MIDI notes", () => {
    const song = createSong("Gb | Cb | Db7 | Ebm", { key: toKey("Gb") });
    expect(getNoteEvents(changeKey(song, toKey("F#")))).toEqual(getNoteEvents(song));
  });

  test("keeps every label, in every key", () => {
    fc.assert(
      fc.property(songArbitrary, (song) => {
        for (const key of listKeys(song.mode)) {
          expect(listDegreeLabels(changeKey(song, key))).toEqual(listDegreeLabels(song));
        }
      }),
      SEEDED_RUN,
    );
  });

  test("is reversible, in every key", () => {
    fc.assert(
      fc.property(songArbitrary, (song) => {
        for (const key of listKeys(song.mode)) {
          expect(changeKey(changeKey(song, key), getSongKey(song))).toEqual(song);
        }
      }),
      { ...SEEDED_RUN, numRuns: 30 },
    );
  });

  test("refuses a key in the other mode", () => {
    expect(() => changeKey(createSong("C"), toKey("Am"))).toThrow("key.mode must be major");
  });
});

describe("changeMode", () => {
  test("keeping the chords recomputes their labels", () => {
    const song = changeMode(createSong("C | Am | F | G"), "minor", "keep");
    expect(formatChart(song)).toBe("C | Am | F | G");
    expect(listDegreeLabels(song)).toEqual(["I", "♯vi", "IV", "V"]);
  });

  test.each([
    ["triads", "C | Dm | Em | F | Am | Bdim", "Cm | D° | E♭ | Fm | A♭ | B♭"],
    ["sevenths", "Cmaj7 | Dm7 | Am7 | Bm7b5", "Cm7 | Dm7♭5 | A♭maj7 | B♭7"],
    ["extensions", "Cadd9 | Fmaj9 | Asus4 | Dm9", "Cm(add9) | Fm9 | A♭ | Dm7♭5"],
    ["slash basses", "C/E", "Cm/E♭"],
  ])("converting to minor moves diatonic %s", (_, chart, expected) => {
    expect(formatChart(changeMode(createSong(chart), "minor", "convert"))).toBe(expected);
  });

  test("converting to minor leaves V, V7 and chromatic chords", () => {
    const song = createSong("G | G7 | D7 | Bb");
    expect(formatChart(changeMode(song, "minor", "convert"))).toBe("G | G7 | D7 | B♭");
  });

  test("converting to major moves the minor key's chords", () => {
    const song = createSong("Am | F | Dm | Em | E7", { key: toKey("Am") });
    expect(formatChart(changeMode(song, "major", "convert"))).toBe("A | F♯m | D | E | E7");
  });
});

describe("changeTimeSignature", () => {
  test("re-spaces a split bar", () => {
    const song = changeTimeSignature(createSong("C F"), "7/8");
    expect(getNoteEvents(song).map(({ startPulse }) => startPulse)).toEqual([0, 4]);
  });

  test("keeps every chord that fits", () => {
    expect(formatChart(changeTimeSignature(createSong("C F G C | Am"), "5/8"))).toBe(
      "C F G C | Am",
    );
  });

  test("drops the fourth chord of a bar in 3/4", () => {
    expect(formatChart(changeTimeSignature(createSong("C F G C | Am"), "3/4"))).toBe("C F G | Am");
  });

  test("is announced by countOverfullBars", () => {
    expect(countOverfullBars(createSong("C F G C | C F G | Am"), "3/4")).toBe(1);
  });
});

describe("setTitle", () => {
  test("trims the title", () => {
    expect(setTitle(createSong("C"), "  Paper Boats\n").title).toBe("Paper Boats");
  });

  test("counts code points, so 80 emoji fit", () => {
    expect(setTitle(createSong("C"), "🎸".repeat(80)).title).toBe("🎸".repeat(80));
  });

  test("removes NUL and unpaired surrogates", () => {
    expect(setTitle(createSong("C"), "a\0b\uD83Cc🎸").title).toBe("abc🎸");
  });
});

test.each([
  ["minTitleLength", () => setTitle(createSong("C"), " ")],
  ["maxTitleLength", () => setTitle(createSong("C"), "a".repeat(81))],
  ["minTempo", () => setTempo(createSong("C"), 39)],
  ["maxTempo", () => setTempo(createSong("C"), 241)],
  ["maxCapoFret", () => setCapoFret(createSong("C"), 12)],
])("an edit past %s throws that limit", (limit, edit) => {
  expect(edit).toThrow(expect.objectContaining({ name: "SongLimitError", limit }));
});

test("a tempo that is not a number is refused", () => {
  expect(() => setTempo(createSong("C"), Number.NaN)).toThrow("must be an integer");
});

test("a transposition or a capo leaves the sound unchanged", () => {
  const song = createSong("C | G");
  expect(getNoteEvents(setCapoFret(setTransposition(song, "Bb"), 3))).toEqual(getNoteEvents(song));
});

test("an edit that changes nothing returns the same song", () => {
  const song = createSong("C");
  expect(changeKey(setTempo(song, song.tempo), toKey("C"))).toBe(song);
});
