import { usePlaybackStore } from "@/hooks/useStores";
import type { Chord, Voicing } from "@/lib/theory";
import { voiceProgression } from "@/lib/theoryCards";

type DiagramPlayback = {
  /** The sounding step of `playSteps` or `playProgression`. */
  stepIndex: number | null;
  playChord(chord: Chord, voicing?: Voicing): void;
  playSteps(steps: number[][]): void;
  playProgression(chords: readonly Chord[]): void;
  stop(): void;
};

/** Plays on the piano, one thing at a time, so that the diagram always shows what sounds. */
export function useDiagramPlayback(): DiagramPlayback {
  const stepIndex = usePlaybackStore((state) => state.sequenceIndex);
  const playChord = usePlaybackStore((state) => state.playChord);
  const playSequence = usePlaybackStore((state) => state.playSequence);
  const stop = usePlaybackStore((state) => state.stop);

  return {
    stepIndex,
    stop,
    playChord(chord, voicing) {
      if (stepIndex !== null) stop();
      playChord(chord, voicing);
    },
    playSteps: (steps) => playSequence(steps, "piano"),
    playProgression(chords) {
      playSequence(
        voiceProgression(chords).map(({ bass, notes }) => [bass, ...notes]),
        "piano",
      );
    },
  };
}
