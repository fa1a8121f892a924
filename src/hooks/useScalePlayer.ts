import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";

import { buildScaleRun, type ScaleNote } from "@/lib/scales";
import type { Chord } from "@/lib/theory";

import { useAccessGate } from "./useAccessGate";
import { usePlaybackStore, useStores } from "./useStores";
import { useTuning } from "./useTuning";

type ScalePlayer = {
  isPlaying: boolean;
  /** The note of the run that is sounding. */
  activeMidi: number | null;
  /** Starts or stops the run up and down the scale. */
  toggleRun(): void;
  playNote(midi: number): void;
  playChord(chord: Chord): void;
};

/** Plays a scale on the user's instrument, through the access gate. */
export function useScalePlayer(notes: readonly ScaleNote[]): ScalePlayer {
  const { playback } = useStores();
  const tuning = useTuning();
  const runIfAllowed = useAccessGate();
  const sequenceIndex = usePlaybackStore((state) => state.sequenceIndex);
  const run = useMemo(() => buildScaleRun(notes, tuning), [notes, tuning]);
  // Other screens play sequences too, so `sequenceIndex` counts only for a run started here.
  const [startedRun, setStartedRun] = useState<readonly number[] | null>(null);
  const isPlaying = startedRun === run && sequenceIndex !== null;

  // A run stops when its screen loses focus, or its root or tuning changes.
  useFocusEffect(
    useCallback(() => {
      if (startedRun !== run) return undefined;
      return () => {
        if (playback.getState().sequenceIndex !== null) playback.getState().stop();
        setStartedRun(null);
      };
    }, [playback, run, startedRun]),
  );

  function playIfAllowed(play: () => void): void {
    runIfAllowed({ type: "playFromCircleOrScales" }, play);
  }

  function startRun(): void {
    const steps = run.map((midi) => [midi]);
    playback.getState().playSequence(steps, tuning.instrument);
    setStartedRun(run);
  }

  return {
    isPlaying,
    activeMidi: isPlaying ? (run[sequenceIndex] ?? null) : null,
    toggleRun: () => (isPlaying ? playback.getState().stop() : playIfAllowed(startRun)),
    playNote: (midi) => playIfAllowed(() => playback.getState().playNote(midi, tuning.instrument)),
    playChord: (chord) => playIfAllowed(() => playback.getState().playChord(chord)),
  };
}
