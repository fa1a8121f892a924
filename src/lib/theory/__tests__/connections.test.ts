import { createSong, toChords, toKey } from "@test/songs/createSong";

import { getNoteEvents } from "@/lib/song";

import { listChordConnections, listProgressionSteps } from "..";

function listSteps(chart: string) {
  return listProgressionSteps(getNoteEvents(createSong(chart)));
}

function listConnections(chart: string, keyName = "C") {
  return listChordConnections(listSteps(chart), toKey(keyName));
}

describe("listProgressionSteps", () => {
  it("merges a chord that is held over several bars", () => {
    expect(listSteps("C | C | F G | G").map(({ chord }) => chord)).toEqual(toChords("C F G"));
  });

  it("ends a phrase on the last chord of every fourth bar, and on the final chord", () => {
    const steps = listSteps("C | Am | F | Dm G | C | F");

    expect(steps.filter(({ endsPhrase }) => endsPhrase).map(({ chord }) => chord)).toEqual(
      toChords("G F"),
    );
  });
});

describe("listChordConnections", () => {
  it("measures the root's motion by the shorter way", () => {
    const connections = listConnections("C | Am | F | G | C | F#");

    expect(connections.map(({ rootSemitones }) => rootSemitones)).toEqual([-3, -4, 2, 5, 6]);
  });

  it("finds the shared notes", () => {
    const connections = listConnections("C | Am | F | G");

    expect(connections.map(({ sharedNotes }) => sharedNotes)).toEqual([[0, 4], [9, 0], []]);
  });

  it("moves the voices as playback does", () => {
    expect(listConnections("C | Am")[0]?.voiceMoves).toEqual([
      { fromNote: 48, toNote: 48 },
      { fromNote: 52, toNote: 52 },
      { fromNote: 55, toNote: 57 },
    ]);
  });

  it("leads an added voice from the nearest note", () => {
    expect(listConnections("C | C7")[0]?.voiceMoves.at(-1)).toEqual({ fromNote: 55, toNote: 58 });
  });

  it.each([
    ["C", "G7 | C", "authentic"],
    ["Am", "E | Am", "authentic"],
    ["C", "F | C", "plagal"],
    ["C", "Fm | C", "plagal"],
    ["C", "F | G", "half"],
    ["C", "G | Am", "deceptive"],
    ["Am", "E7 | F", "deceptive"],
    ["Am", "Em | Am", null],
    ["C", "Gmaj7 | C", null],
    ["C", "C | G | F", null],
  ])("in %s, names the first change of %s as %s", (keyName, chart, expectedCadence) => {
    expect(listConnections(chart, keyName)[0]?.cadence).toBe(expectedCadence);
  });

  it.each([
    ["Dm7 | G7 | Cmaj7", true],
    ["Bm7b5 | E7 | Am", true],
    ["Dm | G7sus4 | G7 | C", true],
    ["D | G | C", false],
    ["Dm | Gm | C", false],
    ["G | C", false],
  ])("reports whether %s ends in a ii–V–I: %s", (chart, expected) => {
    expect(listConnections(chart).at(-1)?.completesTwoFiveOne).toBe(expected);
  });

  it("reports a secondary dominant's resolution, but not the primary dominant's", () => {
    const connections = listConnections("D7 | G7 | C");

    expect(connections.map((change) => change.resolvesSecondaryDominant)).toEqual([true, false]);
  });
});
