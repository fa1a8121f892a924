import { getPresetTuning } from "@test/instruments/tunings";
import { toChord, toChords } from "@test/songs/createSong";

import {
  type ChordShape,
  findChordShapes,
  findEasiestShape,
  getShapeNotes,
  layoutChordShape,
  suggestCapo,
} from "..";

const GUITAR = getPresetTuning("guitar-standard");
const UKULELE = getPresetTuning("ukulele-standard");

function formatTab(values: ChordShape["frets"]): string {
  return values.map((value) => value ?? "x").join("");
}

function findFirstShape(symbol: string, tuning = GUITAR, capoFret = 0): ChordShape {
  return findChordShapes(toChord(symbol), tuning, capoFret)[0]!;
}

describe("the first shape", () => {
  it.each([
    ["C", "x32010"],
    ["G", "320003"],
    ["D", "xx0232"],
    ["A", "x02220"],
    ["E", "022100"],
    ["Am", "x02210"],
    ["Em", "022000"],
    ["Dm", "xx0231"],
    ["F", "133211"],
    ["Bm", "x24432"],
    ["A7", "x02020"],
    ["B7", "x21202"],
    ["D7", "xx0212"],
    ["E7", "020100"],
    ["Bb", "x13331"],
    ["F#m", "244222"],
    ["B", "x24442"],
    ["Db", "x46664"],
    ["Eb", "x68886"],
    ["Ab", "466544"],
    ["Cm", "x35543"],
    ["C#m", "x46654"],
    ["Ebm", "x68876"],
    ["Fm", "133111"],
    ["Gm", "355333"],
    ["C7", "x32310"],
    ["G7", "320001"],
    ["F7", "131211"],
    ["Bb7", "x13131"],
    ["Eb7", "xx1323"],
    ["Am7", "x02010"],
    ["Dm7", "xx0211"],
    ["Cm7", "x35343"],
    ["F#m7", "242222"],
    ["Gm7", "353333"],
    ["Cmaj7", "x32000"],
    ["Fmaj7", "xx3210"],
    ["Cadd9", "x32030"],
    ["Asus4", "x02230"],
    ["G/B", "x20003"],
    ["G5", "355xxx"],
  ])("of %s on the guitar is %s", (symbol, expected) => {
    expect(formatTab(findFirstShape(symbol).frets)).toBe(expected);
  });

  it.each([
    ["C", "0003"],
    ["G", "0232"],
    ["F", "2010"],
    ["Am", "2000"],
    ["D", "2220"],
    ["G7", "0212"],
    ["Bb", "3211"],
    ["Em", "0432"],
    ["Bm", "4222"],
    ["Db", "1114"],
    ["E7", "1202"],
    ["Dm7", "2213"],
  ])("of %s on the ukulele is %s", (symbol, expected) => {
    expect(formatTab(findFirstShape(symbol, UKULELE).frets)).toBe(expected);
  });

  it.each([
    ["D", "guitar-open-d", "000000"],
    ["G", "guitar-open-g", "x00000"],
    ["Dsus4", "guitar-dadgad", "000000"],
    ["D", "guitar-drop-d", "000232"],
    ["G", "ukulele-baritone", "0003"],
  ])("of %s in %s is %s", (symbol, tuningId, expected) => {
    expect(formatTab(findFirstShape(symbol, getPresetTuning(tuningId)).frets)).toBe(expected);
  });
});

describe("findChordShapes", () => {
  it("offers the barre shapes after the open one", () => {
    const tabs = findChordShapes(toChord("G"), GUITAR).map(({ frets }) => formatTab(frets));
    expect(tabs.slice(0, 2)).toEqual(["320003", "355433"]);
  });

  it("counts frets from the capo", () => {
    expect(formatTab(findFirstShape("Eb", GUITAR, 3).frets)).toBe("x32010");
  });

  it("plays a slash chord without its bass on the ukulele", () => {
    expect(formatTab(findFirstShape("C/B", UKULELE).frets)).toBe("0003");
  });

  it("finds nothing when no hand could reach the tones", () => {
    const unisonTuning = { ...UKULELE, strings: [60, 60, 60, 60] };
    expect(findChordShapes(toChord("Db"), unisonTuning)).toEqual([]);
    expect(findEasiestShape(toChord("Db"), unisonTuning)).toBeNull();
  });

  it.each(["piano-standard", "bass-standard", "violin-standard"])(
    "finds nothing for %s",
    (tuningId) => {
      expect(findChordShapes(toChord("C"), getPresetTuning(tuningId))).toEqual([]);
    },
  );
});

describe("fingers", () => {
  it.each([
    ["C", "x32x1x"],
    ["D", "xxx132"],
    ["F", "134211"],
    ["Bm", "x13421"],
    ["B7", "x213x4"],
  ])("for %s on the guitar are %s", (symbol, expected) => {
    expect(formatTab(findFirstShape(symbol).fingers)).toBe(expected);
  });

  it("for C on the ukulele are the third alone", () => {
    expect(formatTab(findFirstShape("C", UKULELE).fingers)).toBe("xxx3");
  });
});

it("sounds a shape at concert pitch under the capo", () => {
  expect(getShapeNotes(findFirstShape("Eb", GUITAR, 3), GUITAR, 3)).toEqual([51, 55, 58, 63, 67]);
});

describe("suggestCapo", () => {
  it.each([
    ["Bb Eb F Gm", 3],
    ["Ab Db Eb Fm", 1],
    ["B E F# G#m", 4],
    ["G D Em C", 0],
    ["C Am F G", 0],
    ["", 0],
  ])("for %p on the guitar is fret %i", (symbols, expected) => {
    expect(suggestCapo(toChords(symbols), GUITAR)).toBe(expected);
  });

  it("weighs each chord by how often it is played", () => {
    expect(suggestCapo(toChords("G G G G G G G G Ab"), GUITAR)).toBe(0);
    expect(suggestCapo(toChords("G Ab Ab Ab Ab Ab Ab Ab Ab"), GUITAR)).toBeGreaterThan(0);
  });
});

describe("layoutChordShape", () => {
  it.each([
    [false, "right"],
    [true, "left"],
  ])("with isLeftHanded %p draws a ukulele C's finger on the %s", (isLeftHanded, expected) => {
    const { dots, openStrings } = layoutChordShape(findFirstShape("C", UKULELE), isLeftHanded);
    expect(openStrings.every(({ x }) => x < dots[0]!.x) ? "right" : "left").toBe(expected);
  });

  it("starts at the nut when the shape fits the first four frets", () => {
    expect(layoutChordShape(findFirstShape("Bm"), false).fretLabel).toBeNull();
  });

  it("labels the first fret of a higher shape", () => {
    expect(layoutChordShape(findFirstShape("Ab"), false).fretLabel?.fret).toBe(4);
  });
});
