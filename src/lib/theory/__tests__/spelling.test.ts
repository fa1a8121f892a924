import {
  ALL_CHORDS,
  ALL_KEYS,
  chordArbitrary,
  keyArbitrary,
  SEEDED_RUN,
} from "@test/songs/arbitraries";
import { toChord, toChords, toKey } from "@test/songs/createSong";
import fc from "fast-check";

import {
  CHORD_QUALITIES,
  formatChordSymbol,
  formatNoteName,
  formatQuality,
  getChordPitchClasses,
  getNotePitchClass,
  type NoteNameSystem,
  spellChordBass,
  spellChordRoot,
  spellChordTones,
} from "..";

function formatChords(symbols: string, keyName: string, noteNames: NoteNameSystem = "english") {
  return toChords(symbols)
    .map((chord) => formatChordSymbol(chord, toKey(keyName), noteNames))
    .join(" ");
}

describe("chord roots", () => {
  test("follow their degree in the key", () => {
    expect(formatChords("C C# D D# E F Gb G G# A A# B", "C")).toBe("C D♭ D E♭ E F F♯ G A♭ A B♭ B");
  });

  test("take the raised degree for a diminished chord outside the key", () => {
    expect(formatChords("Dbdim7 Ebdim Gbm7b5 Abdim7 Bbdim", "C")).toBe(
      "C♯dim7 D♯° F♯m7♭5 G♯dim7 A♯°",
    );
  });

  test("keep the key's name for a diminished chord inside the key", () => {
    expect(formatChords("Ebdim", "Cm")).toBe("E♭°");
  });

  test("take the plain enharmonic instead of a double accidental", () => {
    expect(formatChords("A", "Db")).toBe("A");
  });

  test("have at most one accidental in any key", () => {
    const roots = ALL_KEYS.flatMap((key) => ALL_CHORDS.map((chord) => spellChordRoot(chord, key)));
    expect(roots.filter((root) => root.length > 2)).toEqual([]);
  });
});

describe("a slash bass", () => {
  test.each([
    ["D/Gb", "Gm", "D/F♯"],
    ["E/Ab", "C", "E/G♯"],
  ])("that is a chord tone is spelled from the chord: %s in %s", (symbol, keyName, expected) => {
    expect(formatChords(symbol, keyName)).toBe(expected);
  });

  test("that is no chord tone is spelled from the key", () => {
    expect(formatChords("Am/G#", "C")).toBe("Am/A♭");
  });
});

describe("German note names", () => {
  test("write B as H and B♭ as B", () => {
    expect(formatChords("A Bb B Bbm/F G/B", "C", "german")).toBe("A B H Bm/F G/H");
  });

  test("leave F♯ unchanged", () => {
    expect(formatNoteName("F#", "german")).toBe("F♯");
  });
});

test.each([
  ["F##", "F𝄪"],
  ["Bbb", "B𝄫"],
])("%s is written %s", (noteName, expected) => {
  expect(formatNoteName(noteName, "english")).toBe(expected);
});

test.each([
  ["E7", "E G# B D"],
  ["Cdim7", "C Eb Gb Bbb"],
  ["Cadd11", "C E G F"],
  ["G7#9", "G B D F A#"],
])("the tones of %s are %s", (symbol, expected) => {
  expect(spellChordTones(toChord(symbol), toKey("C")).join(" ")).toBe(expected);
});

test("the 37 qualities have distinct suffixes", () => {
  expect(new Set(CHORD_QUALITIES.map(formatQuality)).size).toBe(37);
});

test("spelling never changes a pitch", () => {
  fc.assert(
    fc.property(chordArbitrary, keyArbitrary, (chord, key) => {
      const bass = spellChordBass(chord, key);
      expect(spellChordTones(chord, key).map(getNotePitchClass)).toEqual(
        getChordPitchClasses(chord),
      );
      expect(bass === null ? null : getNotePitchClass(bass)).toBe(chord.bass);
    }),
    { ...SEEDED_RUN, numRuns: 2000 },
  );
});
