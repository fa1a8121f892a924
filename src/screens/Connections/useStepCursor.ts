import { useMemo, useState } from "react";

import { usePlaybackStore, useStores } from "@/hooks/useStores";
import { type ChordPosition, getNoteEvents, type Section, type Song } from "@/lib/song";
import { listProgressionSteps, type ProgressionStep } from "@/lib/theory";

type StepCursor = {
  section: Section | undefined;
  steps: ProgressionStep[];
  stepIndex: number;
  isPlaying: boolean;
  selectSection: (sectionId: string) => void;
  selectStep: (stepIndex: number) => void;
  togglePlayback: () => void;
};

function findStepIndex(steps: readonly ProgressionStep[], position: ChordPosition): number {
  const stepIndex = steps.findLastIndex(
    ({ barIndex, chordIndex }) =>
      barIndex < position.barIndex ||
      (barIndex === position.barIndex && chordIndex <= position.chordIndex),
  );
  return Math.max(0, stepIndex);
}

/** The shown section and step: the sounding ones during playback, and otherwise the chosen ones. */
export function useStepCursor(song: Song, initialSectionId: string | undefined): StepCursor {
  const { playback } = useStores();
  const isPlaying = usePlaybackStore((state) => state.songId === song.id);
  const playingPosition = usePlaybackStore((state) =>
    state.songId === song.id ? state.position : null,
  );
  const events = useMemo(() => getNoteEvents(song), [song]);
  const [chosenPosition, setChosenPosition] = useState<ChordPosition>({
    sectionId: initialSectionId ?? events[0]?.sectionId ?? "",
    barIndex: 0,
    chordIndex: 0,
  });

  const position = playingPosition ?? chosenPosition;
  const section = song.sections.find(({ id }) => id === position.sectionId) ?? song.sections[0];
  const steps = useMemo(
    () => listProgressionSteps(events.filter(({ sectionId }) => sectionId === section?.id)),
    [events, section],
  );

  function moveCursor(newPosition: ChordPosition): void {
    setChosenPosition(newPosition);
    if (isPlaying) playback.getState().playSong(song, newPosition);
  }

  function selectStep(stepIndex: number): void {
    const step = steps[stepIndex];
    if (!section || !step) return;
    moveCursor({ sectionId: section.id, barIndex: step.barIndex, chordIndex: step.chordIndex });
    if (!isPlaying) playback.getState().playChord(step.chord, step.voicing);
  }

  function togglePlayback(): void {
    // Stopping leaves the cursor on the chord that was sounding.
    setChosenPosition(position);
    if (isPlaying) playback.getState().stop();
    else playback.getState().playSong(song, section && { sectionId: section.id, barIndex: 0 });
  }

  return {
    section,
    steps,
    stepIndex: findStepIndex(steps, position),
    isPlaying,
    selectSection: (sectionId) => moveCursor({ sectionId, barIndex: 0, chordIndex: 0 }),
    selectStep,
    togglePlayback,
  };
}
