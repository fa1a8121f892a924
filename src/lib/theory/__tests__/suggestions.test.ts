import { statSync } from "node:fs";

import { chordArbitrary, keyArbitrary, SEEDED_RUN } from "@test/songs/arbitraries";
import { toChord, toChords, toKey } from "@test/songs/createSong";
import fc from "fast-check";

import { createKey, getSuggestionReason, suggestNextChords, transposeChord } from "..";
import { toChordToken } from "../suggestionsModel";

describe("suggestNextChords", () => {
  it.each([
    ["C", "", "C"],
    ["Em", "", "Em"],
    ["C", "Dm G", "C"],
    ["C", "C Am F", "G"],
    ["G", "G B7", "Em"],
    ["Am", "Am Dm E7", "Am"],
  ])("in %s, follows [%s] with %s", (keyName, symbols, expectedSymbol) => {
    expect(suggestNextChords(toChords(symbols), toKey(keyName))[0]).toEqual(
      toChord(expectedSymbol),
    );
  });

  it("prefers the song's own rare change to the corpus's usual one", () => {
    expect(suggestNextChords(toChords("C F#m Eb C F#m"), toKey("C"))[0]).toEqual(toChord("Eb"));
  });

  it("tells two continuations of one chord apart by the chords before it", () => {
    const previousChords = toChords("C F G Am Dm G C F G Am Dm G C F G");

    expect(suggestNextChords(previousChords, toKey("C"))[0]).toEqual(toChord("Am"));
  });

  it("keeps the quality that the song gave a chord", () => {
    expect(suggestNextChords(toChords("Dm7 G7 Cmaj7 Dm7"), toKey("C"))[0]).toEqual(toChord("G7"));
  });

  it("ignores how long each chord is held", () => {
    expect(suggestNextChords(toChords("C C Am Am Am F"), toKey("C"))).toEqual(
      suggestNextChords(toChords("C Am F"), toKey("C")),
    );
  });

  it("returns five different triads, none of them the last chord's", () => {
    const property = fc.property(
      fc.array(chordArbitrary, { minLength: 1 }),
      keyArbitrary,
      (chords, key) => {
        const comparedChords = [...suggestNextChords(chords, key), chords.at(-1)!];
        return new Set(comparedChords.map((chord) => toChordToken(chord, 0))).size === 6;
      },
    );

    fc.assert(property, SEEDED_RUN);
  });

  it("transposes with the song", () => {
    const property = fc.property(fc.array(chordArbitrary), keyArbitrary, (chords, key) => {
      const transposedChords = chords.map((chord) => transposeChord(chord, 3));
      expect(suggestNextChords(transposedChords, createKey(key.root + 3, key.mode))).toEqual(
        suggestNextChords(chords, key).map((chord) => transposeChord(chord, 3)),
      );
    });

    fc.assert(property, SEEDED_RUN);
  });

  it("reads a table of under 50 kB", () => {
    expect(statSync(require.resolve("@/data/chordTransitions.json")).size).toBeLessThan(50_000);
  });
});

describe("getSuggestionReason in C major", () => {
  it.each([
    ["C Am F C", "Am", { type: "repetition" }],
    ["C E7", "Am", { type: "resolution" }],
    ["F", "C", { type: "home" }],
    ["C", "Am", { type: "tonicSubstitute" }],
    ["C", "F", { type: "departure" }],
    ["C", "G", { type: "tension" }],
    ["C", "Bb", { type: "borrowed" }],
    ["C", "D", { type: "secondaryDominant", target: toChord("G") }],
    ["C", "F#m", { type: "chromatic" }],
  ])("after [%s], explains %s as %j", (symbols, symbol, expectedReason) => {
    expect(getSuggestionReason(toChord(symbol), toChords(symbols), toKey("C"))).toEqual(
      expectedReason,
    );
  });
});
