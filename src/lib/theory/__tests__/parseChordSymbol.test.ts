import { chordArbitrary, keyArbitrary, SEEDED_RUN } from "@test/songs/arbitraries";
import { toChord } from "@test/songs/createSong";
import fc from "fast-check";

import { CHORD_QUALITIES, formatChordSymbol, matchChordSymbol, parseChordSymbol } from "..";

// oxfmt-ignore
const SPELLINGS: Record<string, string[]> = {
  C: ["C", "Cmaj", "CM", "C major", "c", " C "],
  Bb: ["Bb", "B♭", "A#", "A♯", "bb"],
  Cm: ["Cm", "C-", "C−", "Cmin", "Cmi", "C minor", "cm"],
  Cdim: ["Cdim", "C°", "Cº", "Co", "Cm(b5)"],
  Caug: ["Caug", "C+", "C(#5)", "C5+"],
  C7: ["C7", "C⁷", "Cdom7", "C(7)"],
  Cmaj7: ["Cmaj7", "CM7", "CMaj7", "Cma7", "CΔ", "C∆7", "C△", "C^7", "Cj7", "C7M"],
  Cm7: ["Cm7", "C-7", "Cmin7", "Cmi7"],
  Cm7b5: ["Cm7b5", "Cm7♭5", "Cm7(b5)", "C-7b5", "Cm7-5", "Cø", "CØ7", "Ch7", "Cm7(5-)"],
  Cdim7: ["Cdim7", "C°7", "Co7"],
  CmMaj7: ["CmM7", "Cm(maj7)", "C-Δ", "C-^7", "Cminmaj7", "Cm/maj7", "Cm#7"],
  Csus4: ["Csus", "Csus4", "C4", "C(sus4)"],
  C7sus4: ["C7sus", "C7sus4", "Csus7", "C7/4"],
  C9sus4: ["C9sus", "Csus9", "C7sus4(9)"],
  Cadd9: ["Cadd9", "C(add9)", "Cadd2", "C2", "C(9)"],
  Cmadd9: ["Cmadd9", "Cm(add9)", "C-add9"],
  C69: ["C6/9", "C69", "C6add9", "C6(9)"],
  C9: ["C9", "C7(9)", "C7/9"],
  Cmaj9: ["Cmaj9", "CΔ9", "Cmaj7(9)"],
  C7b9: ["C7b9", "C7(b9)", "C7(♭9)", "C7-9"],
  "C7#5": ["C7#5", "C+7", "C7+", "Caug7", "C7+5"],
  C5: ["C5", "C(no3)"],
  Cb5: ["Cb5", "B5"],
  "C69/E": ["C6/9/E"],
  "D/F#": ["D/F#", "D/F♯", "D/f#"],
};

test.each(Object.entries(SPELLINGS))("reads each spelling of %s", (expected, symbols) => {
  const matches = symbols.map((symbol) => [symbol, matchChordSymbol(symbol, "english")]);
  expect(matches).toEqual(
    symbols.map((symbol) => [symbol, { chord: toChord(expected), isExact: true }]),
  );
});

test.each(CHORD_QUALITIES)("reads the quality id %s as a suffix", (quality) => {
  expect(parseChordSymbol(`D${quality}`, "english")?.quality).toBe(quality);
});

test.each([
  ["H7/F#", "B7/F#"],
  ["H7/Fis", "B7/F#"],
  ["B", "Bb"],
  ["Bm/F", "Bbm/F"],
  ["Bb", "Bb"],
  ["G/H", "G/B"],
  ["Es", "Eb"],
  ["Esus4", "Esus4"],
  ["Assus2", "Absus2"],
  ["Des7", "Db7"],
  ["fis7", "F#m7"],
])("reads German %s as %s", (symbol, expected) => {
  expect(parseChordSymbol(symbol, "german")).toEqual(toChord(expected));
});

test.each([
  ["C7(b9,#11)", "C7b9"],
  ["C7alt", "C7#9"],
  ["C13sus4", "C9sus4"],
  ["Cm7(11)", "Cm11"],
  ["C7(no3)", "C7"],
  ["Cmaj7#5", "Cmaj7"],
])("simplifies %s to %s", (symbol, expected) => {
  expect(matchChordSymbol(symbol, "english")).toEqual({ chord: toChord(expected), isExact: false });
});

test.each([
  "",
  "N.C.",
  "♭7",
  "H7",
  "Chorus",
  "Bad",
  "Add",
  "Ah",
  "C/",
  "C/X",
  "C77",
  "C8",
  "C7(b9",
  "Cmja7",
])("rejects %j", (symbol) => {
  expect(parseChordSymbol(symbol, "english")).toBeNull();
});

test("reads back every symbol that the app prints", () => {
  const noteNamesArbitrary = fc.constantFrom("english" as const, "german" as const);
  fc.assert(
    fc.property(chordArbitrary, keyArbitrary, noteNamesArbitrary, (chord, key, noteNames) => {
      expect(parseChordSymbol(formatChordSymbol(chord, key, noteNames), noteNames)).toEqual(chord);
    }),
    { ...SEEDED_RUN, numRuns: 3000 },
  );
});
