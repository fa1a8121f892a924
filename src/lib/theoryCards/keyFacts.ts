import type { Chord, Key, NoteName } from "@/lib/theory";

import { getDiatonicChord } from "./functionGroups";
import { getTonicInterval, getTonicThirdId } from "./intervals";

type KeyFacts = {
  notes: Record<
    "tonic" | "second" | "third" | "fourth" | "fifth" | "leadingNote" | "diminishedRoot",
    NoteName
  >;
  chords: Record<
    `chord${1 | 2 | 4 | 5 | 6}` | "majorDominant" | "dominantSeventh" | "halfDiminished",
    Chord
  >;
};

/** The notes and chords that the cards' text names, by their interpolation keys. */
export function getKeyFacts(key: Key): KeyFacts {
  const isMajor = key.mode === "major";
  const getTriad = (degree: number): Chord => getDiatonicChord(key, degree - 1, "triad");
  const getSeventh = (degree: number): Chord => getDiatonicChord(key, degree - 1, "seventh");

  return {
    notes: {
      tonic: getTonicInterval("8P", key).noteName,
      second: getTonicInterval("2M", key).noteName,
      third: getTonicInterval(getTonicThirdId(key), key).noteName,
      fourth: getTonicInterval("4P", key).noteName,
      fifth: getTonicInterval("5P", key).noteName,
      leadingNote: getTonicInterval("7M", key).noteName,
      diminishedRoot: getTonicInterval(isMajor ? "7M" : "2M", key).noteName,
    },
    chords: {
      chord1: getTriad(1),
      chord2: getTriad(2),
      chord4: getTriad(4),
      chord5: getTriad(5),
      chord6: getTriad(6),
      majorDominant: { ...getTriad(5), quality: "maj" },
      dominantSeventh: getSeventh(isMajor ? 5 : 7),
      halfDiminished: getSeventh(isMajor ? 7 : 2),
    },
  };
}
