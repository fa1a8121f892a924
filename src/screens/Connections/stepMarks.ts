import type { CircleMark } from "@/components/KeyCircle";
import { getChordPosition, isSamePosition, type ProgressionStep } from "@/lib/theory";

/** A badge holds two one-digit numbers, or one longer number. */
const MAX_BADGE_LENGTH = 3;

/**
 * Numbers the wedges of `steps`. A wedge that the path visits more often than its badge can hold
 * shows its next visit, counted from `activeIndex`, so the numbers ahead can always be followed.
 */
export function buildStepMarks(
  steps: readonly ProgressionStep[],
  activeIndex: number,
): CircleMark[] {
  const visits = steps.map(({ chord }, index) => ({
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
