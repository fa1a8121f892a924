import { type Chord, isSameChord } from "@/lib/theory/chords";
import type { Key } from "@/lib/theory/keys";
import type { TransitionTable } from "@/lib/theory/suggestionsModel";

import { splitIntoFolds } from "../corpus";
import { buildTransitionTable, type Progression } from "./transitionTable";

export type Ranker = (
  previousChords: readonly Chord[],
  key: Key,
  table: TransitionTable,
) => Chord[];
/** `rank` is the 0-based index of the song's next chord in the ranking. */
type Prediction = { changeIndex: number; rank: number };

const OPENING_CHANGE_COUNT = 8;

function predictChanges(progressions: readonly Progression[], rankChords: Ranker): Prediction[] {
  return splitIntoFolds(progressions).flatMap(({ trainingItems, testItems }) => {
    const table = buildTransitionTable(trainingItems);
    return testItems.flatMap(({ key, chords }) =>
      chords.slice(1).map((nextChord, changeIndex) => {
        const ranking = rankChords(chords.slice(0, changeIndex + 1), key, table);
        return { changeIndex, rank: ranking.findIndex((chord) => isSameChord(chord, nextChord)) };
      }),
    );
  });
}

function formatAccuracies(predictions: Prediction[]): string {
  const accuracies = [1, 3, 5].map((topCount) => {
    const hitCount = predictions.filter(({ rank }) => rank >= 0 && rank < topCount).length;
    return `top ${topCount} ${((100 * hitCount) / predictions.length).toFixed(1)}%`;
  });
  return `${accuracies.join(", ")} (${predictions.length} changes)`;
}

/** Five-fold accuracy of `rankChords`, as one line for openings and one for whole songs. */
export function reportCrossValidation(
  progressions: readonly Progression[],
  rankChords: Ranker,
): string {
  const predictions = predictChanges(progressions, rankChords);
  const openings = predictions.filter(({ changeIndex }) => changeIndex < OPENING_CHANGE_COUNT);
  return [
    `  First ${OPENING_CHANGE_COUNT} changes: ${formatAccuracies(openings)}`,
    `  Whole songs:     ${formatAccuracies(predictions)}`,
  ].join("\n");
}
