import { type Chord, getChordPosition, isSamePosition } from "@/lib/theory";

import type { CircleMark } from "./wedges";

/** A badge holds two one-digit numbers, or one longer number. */
const MAX_BADGE_LENGTH = 3;

/**
 * Numbers the wedges of `chords` in order. A wedge that the path visits more often than its badge
 * can hold shows its next visit from `activeIndex`, so the numbers ahead can always be followed.
 */
export function buildPathMarks(chords: readonly Chord[], activeIndex = 0): CircleMark[] {
  const visits = chords.map((chord, index) => ({
    chord,
    number: index + 1,
    position: getChordPosition(chord),
  }));
  const upcomingVisits = [...visits.slice(activeIndex), ...visits.slice(0, activeIndex)];
  return upcomingVisits.map(({ chord, number, position }) => {
    const allNumbers = visits
      .filter((visit) => isSamePosition(visit.position, position))
      .map((visit) => visit.number)
      .join("·");
    return { chord, badge: allNumbers.length <= MAX_BADGE_LENGTH ? allNumbers : String(number) };
  });
}
