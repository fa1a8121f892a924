import { parseChart } from "..";
import { readBars, readNotices, readSections } from "./describeChart";

describe("bars", () => {
  test.each([
    ["| C Am | F . G . | % |", "C Am | F G | F G"],
    ["C | Am | F | G", "C | Am | F | G"],
    ["|C|Am|\n|F|G|", "C | Am | F | G"],
    ["|| C | G ||\n| F |.", "C | G | F"],
    ["| C / / G | F/// |", "C . . G | F"],
    ["| C . . . | . . G . |", "C | C G"],
    ["| C | N.C. | G |", "C | N.C. | G"],
    ["| C | G | %% | F |", "C | G | C | G | F"],
    ["| [C] | [F] [G] |", "C | F G"],
    ["│ C │ G ‖", "C | G"],
  ])("%j", (text, expected) => {
    expect(readBars(text)).toBe(expected);
  });

  test.each([
    ["4/4", "C F G", [0, 2, 3]],
    ["3/4", "C G", [0, 2]],
    ["7/8", "C . . G . . .", [0, 3]],
    ["6/8", "C . G", [0, 4]],
    ["4/4", "C . . . . . G .", [0, 3]],
  ])("in %s, | %s | starts on pulses %j", (meter, cells, expected) => {
    const [bar] = parseChart(`{time: ${meter}}\n| ${cells} |`, "english").sections[0]!.bars;
    expect(bar!.map(({ startPulse }) => startPulse)).toEqual(expected);
  });

  test("an overfull bar keeps every chord", () => {
    expect(readBars("| C Dm Em F G Am |")).toBe("C Dm Em | F G Am");
  });

  test("an unknown symbol leaves its bar empty", () => {
    expect(readBars("| C | Xyz | G |")).toBe("C | N.C. | G");
  });
});

describe("rows without bar lines", () => {
  test.each([
    "C Am F G",
    "c am f g",
    "C-Am-F-G",
    "C - Am - F - G",
    "C----Am----F----G----",
    "C, Am, F, G",
    "C → Am → F → G",
    "(C) Am* F G.",
    "C/// A min F G",
  ])("%j has one bar for each chord", (text) => {
    expect(readBars(text)).toBe("C | Am | F | G");
  });
});

describe("repeats", () => {
  test.each([
    ["|: C | G :|", "C | G | C | G"],
    ["|: C |\n| G :| F |", "C | G | C | G | F"],
    ["| C | G :|", "C | G | C | G"],
    ["||: C :||: G :||", "C | C | G | G"],
    ["| F |: C :| x3", "F | C | C | C"],
    ["| F |: C :|\n(3 times)", "F | C | C | C"],
    ["| F |\n| C | G | x2", "F | C | G | C | G"],
    ["C G (×2)", "C | G | C | G"],
    ["C 2x G x 3", "C | C | G | G | G"],
    ["|: C G Am :|", "C | G | Am | C | G | Am"],
    ["|: C |1. G :|2. F |", "C | G | C | F"],
    ["|: C |1 G :|2 F :|3 Am |", "C | G | C | F | C | Am"],
    ["Chorus x2\nC G", "C | G | C | G"],
  ])("%j", (text, expected) => {
    expect(readBars(text)).toBe(expected);
  });

  test("a closing sign does not reach into the section before", () => {
    expect(readSections("Intro\n| F |\nVerse\n| C :|")).toEqual(["Intro: F", "Verse: C | C"]);
  });
});

test("reads an iReal-style chart", () => {
  expect(readSections("*A\n{T34 C^7 |N1 A-7 } |N2 Dh7 G7b9 | x |\n*B\n[ F^7 | Bo7 ]")).toEqual([
    "A: Cmaj7 | Am7 | Cmaj7 | Dm7b5 G7b9 | Dm7b5 G7b9",
    "B: Fmaj7 | Bdim7",
  ]);
});

describe("notices", () => {
  test.each([
    ["C G\nF Cmja7 G", "2 unknownSymbol Cmja7"],
    ["C H7 Em", "1 germanSymbol H7"],
    ["C G7(b9,#11)", "1 simplifiedChord G7(b9,#11)"],
    ["| % | C |", "1 unknownSymbol %"],
    ["| C | | G |", "1 emptyBar | |"],
    ["3/4\n| C F G Am |", "2 overfullBar C F G Am"],
    ["| C . G |", "1 respacedBar C . G"],
    ["| C N.C. |", "1 respacedBar C N.C."],
    ["| F |\n|: C | G |", "2 unclosedRepeat |:"],
    ["|: C |\n|: G :|", "1 unclosedRepeat |:"],
    ["x2 C G", "1 skippedText x2"],
    ["Am 4 C", "1 skippedText 4"],
    ["C G (let ring)", "1 skippedText (let ring)"],
    ["| C . . | G . D |", "1 inferredMeter 3/4"],
  ])("%j reports %j", (text, expected) => {
    expect(readNotices(text)).toEqual([expected]);
  });

  test("a chart that is kept exactly has none", () => {
    expect(readNotices("|: C Am | F . . G | % :|")).toEqual([]);
  });
});
