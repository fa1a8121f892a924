import { toKey } from "@test/songs/createSong";

import { parseChart } from "..";
import { describeSections, readBars, readLyrics, readNotices, readSections } from "./describeChart";
import { BAR_LINE_CHART, CHORD_SITE_CHART, CHORDPRO_CHART } from "./fixtures";

describe("a chart from a chord site", () => {
  test("gives its sections, raised by the capo", () => {
    expect(readSections(CHORD_SITE_CHART)).toEqual([
      "Intro: A | E/G# | A | E/G#",
      "Verse 1: A | E/G# | F#m7 | D",
      "Chorus: D | E | A",
    ]);
  });

  test("gives its title without the site's suffix", () => {
    expect(parseChart(CHORD_SITE_CHART, "english").title).toBe("Harbour Lights");
  });

  test("gives its lyrics", () => {
    expect(readLyrics(CHORD_SITE_CHART)).toEqual([
      "",
      "Lanterns on the water\nA bad day ends",
      "Carry me home (let it ring)",
    ]);
  });

  test("names each line that is not music", () => {
    expect(readNotices(CHORD_SITE_CHART)).toEqual([
      "1 titleFromFirstLine Harbour Lights chords",
      "2 skippedText Tuning: E A D G B E",
      "5 skippedBlock Em7 022033",
      "9 skippedBlock e|---3---2---|",
    ]);
  });
});

describe("lyrics", () => {
  test.each([
    "A bad day ends",
    "Am I a fool",
    "Am I",
    "A man",
    "I",
    "Go",
    "Do do do",
    "Break down",
    "Bridge over the bay",
    "She said: I do",
    "1 2 3 4",
    "Key to my heart",
  ])("%j is a lyric line", (line) => {
    const chart = parseChart(`C G\nLanterns on the water\nF\n${line}`, "english");
    expect(chart.sections).toMatchObject([
      { bars: { length: 3 }, lyrics: `Lanterns on the water\n${line}` },
    ]);
  });

  test("chords in parentheses among words are inline chords", () => {
    expect(readBars("(G)Lanterns on the (D7)water (oh)")).toBe("G | D7");
  });

  test("a lone A above words is a chord", () => {
    expect(readBars("A\nA bad day ends")).toBe("A");
  });

  test("chords among words are reported", () => {
    expect(readNotices("C\nthen play Am7 and G7 very softly")).toEqual(["2 chordsInLyrics Am7 G7"]);
  });

  test("a section without chords keeps its lyrics over an empty bar", () => {
    expect(parseChart("Verse\nOnly words", "english").sections).toEqual([
      { name: "Verse", bars: [[]], lyrics: "Only words" },
    ]);
  });
});

test.each([
  "e|---3---2---|",
  "|-2-3-5-5-7-|",
  "D||o--7h9--5~~~--o|| x4",
  "--4-7-4----6-9-6--|--0---5",
  "G|--9--(let ring)-----| then the verse",
  "Am: x02210",
  "| Em | 0 2 2 0 0 0|",
])("the frets in %j are skipped and not read as numbers", (line) => {
  expect(readNotices(`C\n${line}`)).toEqual([`2 skippedBlock ${line}`]);
});

describe("headings", () => {
  test.each([
    ["Chorus", "Chorus"],
    ["[Verse 2]", "Verse 2"],
    ["PRE-CHORUS:", "PRE-CHORUS"],
    ["(Bridge)", "Bridge"],
    ["**Outro**", "Outro"],
    ["[Big finish]", "Big finish"],
    ["[B]", "B"],
    ["{comment: Solo}", "Solo"],
    ["-- Start of chorus", "Chorus"],
  ])("%j names a section %j", (heading, name) => {
    expect(readSections(`${heading}\nC G`)).toEqual([`${name}: C | G`]);
  });

  test.each(["Intro: C G", "[Intro] C G", "Intro C G", "Intro - | C | G |", "Intro: [C] [G]"])(
    "%j has its chords on the same line",
    (text) => {
      expect(readSections(text)).toEqual(["Intro: C | G"]);
    },
  );
});

describe("section references", () => {
  const references = ["{chorus}", "{repeat: Chorus}", "[Chorus]", "Repeat chorus"];

  test.each(references)("%j is copied on request", (reference) => {
    const text = `Chorus\nF G\nVerse\nC\n${reference}`;
    expect(readSections(text, { expandsSectionReferences: true })).toEqual([
      "Chorus: F | G",
      "Verse: C",
      "Chorus: F | G",
    ]);
  });

  test("a reference that is not copied is reported", () => {
    expect(readNotices("Chorus\nF G\n{chorus}")).toEqual(["3 sectionReference Chorus"]);
  });
});

describe("ChordPro", () => {
  test("gives its fields", () => {
    expect(parseChart(CHORDPRO_CHART, "english")).toMatchObject({
      title: "Paper Boats",
      key: toKey("Dm"),
      keySource: "stated",
      timeSignature: "6/8",
      tempo: 84,
    });
  });

  test("gives its sections, without the tab block", () => {
    expect(readSections(CHORDPRO_CHART)).toEqual([
      "Intro: Dm . . . . C | Bb A7",
      "Verse 1: Dm | C | Bb",
      "Chorus: F | A7",
    ]);
  });

  test("joins a word that a chord splits", () => {
    expect(readLyrics(CHORDPRO_CHART)).toEqual(["", "Fold the morning paper", "Sail away"]);
  });

  test("names what it skips", () => {
    expect(readNotices(CHORDPRO_CHART)).toEqual([
      "1 skippedDirective # Written for the tests.",
      "6 skippedDirective {define: Bb base-fret 1 frets x 1 3 3 3 1}",
      "12 skippedBlock {start_of_tab}",
      "24 sectionReference Chorus",
    ]);
  });

  test("a grid's margin names a section, and its blank bar completes %%", () => {
    const text =
      "{sog 1+4x2+4}\nA || G7 . | C7 . | %% . | . . |\n|s dn up | dn up |\nCoda | D7 . |.\n{eog}";
    expect(readSections(text)).toEqual(["A: G7 | C7 | G7 | C7", "Coda: D7"]);
  });

  test("only the first song of a songbook is read", () => {
    expect(readBars("{ns}\n[C]One\n{new_song}\n[G]Two")).toBe("C");
  });
});

describe("fields", () => {
  test.each(["{capo: 3}", "{meta: capo 3}", "Capo 3", "Capo: 3rd fret", "(capo on III)"])(
    "%j raises G to B♭",
    (line) => {
      expect(readBars(`${line}\nG C D7 G`)).toBe("Bb | Eb | F7 | Bb");
    },
  );

  test.each(["G", "Bb"])("under capo 3, G shapes with the stated key %s sound in B♭", (keyName) => {
    expect(parseChart(`{key: ${keyName}}\n{capo: 3}\nG C D7 G`, "english").key).toEqual(
      toKey("Bb"),
    );
  });

  test("a detected key follows the chart's sharps", () => {
    expect(parseChart("F# B C#7 F#", "english").key).toEqual(toKey("F#"));
  });

  test("German names apply to the key", () => {
    expect(parseChart("{key: B}\nB Es F", "german").key).toEqual(toKey("Bb"));
  });

  test("an unsupported meter is named", () => {
    expect(parseChart("{time: 12/8}\nC G", "english").unsupportedMeter).toBe("12/8");
  });

  test.each([
    ["{tempo: 300}", "1 invalidField tempo: 300"],
    ["{capo: 14}", "1 invalidField capo: 14"],
    ["{key: Q}", "1 invalidField key: Q"],
    ["{key: C}\n{key: D}", "2 changedField key: D"],
  ])("%j reports %j", (lines, expected) => {
    expect(readNotices(`${lines}\nC G`)).toEqual([expected]);
  });
});

test("reads a bar-line chart with fields, endings and repeats", () => {
  expect(describeSections(parseChart(BAR_LINE_CHART, "english"))).toEqual([
    "A: Bbmaj7 | Gm7 C7 | Cm7b5 . . F7 | Bbmaj7 | Gm7 C7 | F7b9",
    "B: Eb6/9 | Eb6/9 | N.C. | Bb/D | Eb6/9 | Eb6/9 | N.C. | Bb/D",
  ]);
});

describe.each<[string, (text: string) => string]>([
  ["Windows line ends", (text) => text.replaceAll("\n", "\r\n")],
  ["tabs", (text) => text.replaceAll(" ", "\t")],
  ["non-breaking spaces", (text) => text.replaceAll(" ", "\u00a0")],
  ["doubled spaces", (text) => text.replaceAll(" ", "  ")],
  ["extra blank lines", (text) => text.replaceAll("\n", "\n\n")],
  ["no blank lines", (text) => text.replaceAll("\n\n", "\n")],
  ["indentation", (text) => text.replaceAll("\n", " \n  ")],
  ["a byte-order mark", (text) => `\ufeff${text}`],
])("%s", (_name, rewriteText) => {
  test.each(Object.entries({ CHORD_SITE_CHART, CHORDPRO_CHART, BAR_LINE_CHART }))(
    "change nothing in %s",
    (_chartName, text) => {
      const expected = { ...parseChart(text, "english"), notices: expect.anything() };
      expect(parseChart(rewriteText(text), "english")).toEqual(expected);
    },
  );
});
