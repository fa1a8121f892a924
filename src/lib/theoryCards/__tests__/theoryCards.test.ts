import {
  type Chord,
  createKey,
  formatChordSymbol,
  getChordPitchClasses,
  getDiatonicChords,
  getKeySignature,
  getNotePitchClass,
  type Key,
  listKeys,
  spellChordTones,
  spellKeyScale,
  spellTonic,
  toPitchClass,
} from "@/lib/theory";

import {
  DIATONIC_FUNCTIONS,
  getKeyFacts,
  getNeighbourKey,
  getProgressionChords,
  listFunctionDegreeIndexes,
  listScaleMidiNotes,
  listStackedThirds,
  listTonicIntervals,
  PROGRESSION_IDS,
  rotateKeyScale,
  voiceProgression,
} from "..";

const C_MAJOR = createKey(0, "major");
const A_MINOR = createKey(9, "minor");
const ALL_KEYS = [...listKeys("major"), ...listKeys("minor")].map(
  (key) => [`${spellTonic(key)} ${key.mode}`, key] as const,
);

function formatChords(chords: Chord[], key: Key) {
  return chords.map((chord) => formatChordSymbol(chord, key, "english")).join(" ");
}

function countSharedTones(first: Chord, second: Chord) {
  return getChordPitchClasses(first).filter((tone) => getChordPitchClasses(second).includes(tone))
    .length;
}

describe("listTonicIntervals", () => {
  it("spells each note by its interval", () => {
    const noteNames = listTonicIntervals(createKey(3, "major")).map(({ noteName }) => noteName);
    expect(noteNames.join(" ")).toBe("Fb F Gb G Ab A Bb Cb C Db D Eb");
  });

  it("marks the intervals of the minor scale", () => {
    const intervalsInKey = listTonicIntervals(A_MINOR).filter(({ isInKey }) => isInKey);
    expect(intervalsInKey.map(({ id }) => id).join(" ")).toBe("2M 3m 4P 5P 6m 7m 8P");
  });
});

describe("listStackedThirds", () => {
  it("gives a dominant seventh a major third under two minor thirds", () => {
    const thirds = listStackedThirds({ root: 7, quality: "7", bass: null });
    expect(thirds.map(({ id, semitones }) => `${id}:${semitones}`)).toEqual([
      "3M:4",
      "3m:3",
      "3m:3",
    ]);
  });
});

describe("listFunctionDegreeIndexes", () => {
  it.each([
    [
      C_MAJOR,
      [
        [0, 2, 5],
        [3, 1],
        [4, 6],
      ],
    ],
    [
      A_MINOR,
      [
        [0, 2],
        [3, 1, 5],
        [4, 6],
      ],
    ],
  ])("groups the degrees of %j with the primary chord first", (key, expectedGroups) => {
    expect(DIATONIC_FUNCTIONS.map((name) => listFunctionDegreeIndexes(key, name))).toEqual(
      expectedGroups,
    );
  });
});

describe("getProgressionChords", () => {
  it.each([
    [C_MAJOR, ["C G Am F", "C F G7 C", "C B♭ F C", "Am7 Dm7 G7 Cmaj7"]],
    [A_MINOR, ["Am F C G", "Am Dm Em Am", "Am G F E", "Fmaj7 Bm7♭5 E7 Am7"]],
  ])("builds every progression in %j", (key, expectedSymbols) => {
    expect(PROGRESSION_IDS.map((id) => formatChords(getProgressionChords(id, key), key))).toEqual(
      expectedSymbols,
    );
  });
});

describe("voiceProgression", () => {
  it("voices each chord from the one before", () => {
    const voicings = voiceProgression(getProgressionChords("rock", C_MAJOR).slice(2));
    expect(voicings.map(({ notes }) => notes)).toEqual([
      [53, 57, 60],
      [52, 55, 60],
    ]);
  });
});

describe("getNeighbourKey", () => {
  it("keeps the flat spelling from D♭ down to G♭", () => {
    expect(getKeySignature(getNeighbourKey(createKey(1, "major"), "down").key)).toBe(-6);
  });

  it("takes the enharmonic key past seven sharps", () => {
    expect(spellTonic(getNeighbourKey(createKey(1, "major", "sharp"), "up").key)).toBe("Ab");
  });
});

describe("listScaleMidiNotes", () => {
  it("ends on the octave", () => {
    expect(listScaleMidiNotes(A_MINOR)).toEqual([57, 59, 60, 62, 64, 65, 67, 69]);
  });
});

describe.each(ALL_KEYS)("what the cards state about %s", (_name, key) => {
  const { notes, chords } = getKeyFacts(key);

  it("every other note of the scale spells the chord on each degree", () => {
    const alternateNotes = getDiatonicChords(key, "seventh").map((_chord, degreeIndex) =>
      rotateKeyScale(key, degreeIndex).filter((_note, index) => index % 2 === 0),
    );
    expect(alternateNotes).toEqual(
      getDiatonicChords(key, "seventh").map((chord) => spellChordTones(chord, key)),
    );
  });

  it.each([
    ["up", 1],
    ["down", -1],
  ] as const)("a fifth %s moves one note by %d semitone", (direction, shift) => {
    const neighbour = getNeighbourKey(key, direction);
    const expectedScale = spellKeyScale(key).map((note, index) =>
      toPitchClass(getNotePitchClass(note) + (index === neighbour.changedDegreeIndex ? shift : 0)),
    );
    expect(
      rotateKeyScale(neighbour.key, neighbour.tonicDegreeIndex).map(getNotePitchClass),
    ).toEqual(expectedScale);
  });

  it("the tonic, third and fifth spell the home chord", () => {
    expect([notes.tonic, notes.third, notes.fifth]).toEqual(spellChordTones(chords.chord1, key));
  });

  it("the only diminished triad is on diminishedRoot", () => {
    const diminishedTriads = getDiatonicChords(key, "triad").filter(
      ({ quality }) => quality === "dim",
    );
    expect(diminishedTriads.map((chord) => spellChordTones(chord, key)[0])).toEqual([
      notes.diminishedRoot,
    ]);
  });

  it("there is one dominant seventh", () => {
    expect(getDiatonicChords(key, "seventh").filter(({ quality }) => quality === "7")).toEqual([
      chords.dominantSeventh,
    ]);
  });

  it("the half-diminished chord holds the dominant seventh's tritone", () => {
    const [, third, , seventh] = getChordPitchClasses(chords.dominantSeventh);
    expect(getChordPitchClasses(chords.halfDiminished)).toEqual(
      expect.arrayContaining([third, seventh]),
    );
  });

  it("the leading note is the third of the major dominant", () => {
    expect(spellChordTones(chords.majorDominant, key)[1]).toBe(notes.leadingNote);
  });

  it("chord 6 shares two notes with chord 1 and two with chord 4", () => {
    expect(
      [chords.chord1, chords.chord4].map((chord) => countSharedTones(chord, chords.chord6)),
    ).toEqual([2, 2]);
  });
});
