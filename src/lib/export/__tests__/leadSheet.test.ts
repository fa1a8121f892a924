import { createSong, toKey } from "@test/songs/createSong";
import { readLeadSheetText } from "@test/songs/leadSheetText";

import { getDefaultTuning } from "@/lib/instruments";
import { setSectionLyrics, type Song } from "@/lib/song";

import { getRegionPaperSize, type LeadSheetOptions, renderLeadSheetHtml } from "..";

const DEFAULT_OPTIONS: LeadSheetOptions = {
  paperSize: "a4",
  fonts: { regular: "UmVndWxhcg==", bold: "Qm9sZA==" },
  transposition: "concert",
  noteNames: "english",
  numbering: null,
  chordShapes: null,
  details: [],
  noChordLabel: "N.C.",
};

const UKULELE_SHAPES = {
  tuning: getDefaultTuning("ukulele"),
  isLeftHanded: false,
  heading: "Ukulele",
  formatShapeName: (symbol: string) => `${symbol} shape`,
};

function renderHtml(song: Song, options: Partial<LeadSheetOptions> = {}) {
  return renderLeadSheetHtml(song, { ...DEFAULT_OPTIONS, ...options });
}

function renderText(song: Song, options: Partial<LeadSheetOptions> = {}) {
  return readLeadSheetText(renderHtml(song, options));
}

function matchNumbers(html: string, pattern: RegExp) {
  return Array.from(html.matchAll(pattern), (match) => Number(match[1]));
}

test("the sheet reads title, details, then each section with its bar numbers and chords", () => {
  const song = createSong({ Verse: "C | Am7 | F | G/B | C", Chorus: "F G" });
  expect(renderText(song, { details: [{ label: "Key", value: "C major" }] })).toBe(
    "Harbour Lights Key C major Verse 1 C Am7 F G/B 5 C Chorus 6 F G",
  );
});

test("a silent bar prints as N.C.", () => {
  expect(renderText(createSong("C | | G"))).toContain("C N.C. G");
});

test.each([
  ["roman", "C I G7 V7"],
  ["nashville", "C 1 G7 5⁷"],
] as const)("%s numerals follow their chords", (numbering, expected) => {
  expect(renderText(createSong("C | G7"), { numbering })).toContain(expected);
});

test("the chosen transposition overrides the song's", () => {
  const song = createSong("C | G/B", { transposition: "Eb" });
  expect(renderText(song, { transposition: "Bb" })).toContain("D A/C♯");
});

test("German note names apply", () => {
  expect(renderText(createSong("Bb | G/B"), { noteNames: "german" })).toContain("B G/H");
});

test("lyrics print between their section's bars and the next section", () => {
  const song = setSectionLyrics(createSong({ Verse: "C", Chorus: "G" }), "s1", "Down by the water");
  expect(renderText(song)).toContain("C Down by the water Chorus");
});

test("each chord of a split bar takes the width of its pulses", () => {
  const html = renderHtml(createSong("C F G", { timeSignature: "7/8" }));
  expect(matchNumbers(html, /flex-grow: (\d)/g)).toEqual([2, 2, 3]);
});

test("markup in the title, a section name or the lyrics stays text", () => {
  const text = '<b>AC/DC</b> "live" &amp;';
  const song = setSectionLyrics(createSong({ [text]: "C" }, { title: text }), "s1", text);
  expect(renderText(song)).toBe(`${text} ${text} 1 C ${text}`);
});

test("both fonts are embedded", () => {
  expect(renderHtml(createSong("C")).match(/url\(.*?\)/g)).toEqual([
    "url(data:font/ttf;base64,UmVndWxhcg==)",
    "url(data:font/ttf;base64,Qm9sZA==)",
  ]);
});

describe("chord shapes", () => {
  test("appear once for each distinct chord", () => {
    const html = renderHtml(createSong("C | F | C"), { chordShapes: UKULELE_SHAPES });
    expect(html.match(/<svg/g)).toHaveLength(2);
  });

  test("are named by the shape behind the capo", () => {
    const song = createSong("Eb", { key: toKey("Eb"), capoFret: 3 });
    expect(renderText(song, { chordShapes: UKULELE_SHAPES })).toContain("Ukulele E♭ C shape");
  });

  test("stay at concert pitch under a transposition", () => {
    const text = renderText(createSong("C"), { chordShapes: UKULELE_SHAPES, transposition: "Bb" });
    expect(text).toContain("D Ukulele C");
  });

  test("are mirrored for a left-handed player", () => {
    const renderShape = (isLeftHanded: boolean) =>
      renderHtml(createSong("C"), { chordShapes: { ...UKULELE_SHAPES, isLeftHanded } });
    const [width] = matchNumbers(renderShape(false), /viewBox="0 0 (\d+)/g);
    const [fingerX] = matchNumbers(renderShape(false), /<text x="(\d+)/g);
    expect(matchNumbers(renderShape(true), /<text x="(\d+)/g)).toEqual([width! - fingerX!]);
  });

  test("leave no heading in a song without chords", () => {
    expect(renderText(createSong(""), { chordShapes: UKULELE_SHAPES })).not.toContain("Ukulele");
  });
});

test.each([
  ["US", "letter"],
  ["CA", "letter"],
  ["DE", "a4"],
  [null, "a4"],
])("region %s prints on %s", (regionCode, expected) => {
  expect(getRegionPaperSize(regionCode)).toBe(expected);
});
