import {
  findBarIndex,
  getBarSeconds,
  getCueAt,
  isSamePlan,
  mapTrackSeconds,
  planLeadIn,
  type Cue,
  type TrackPlan,
} from "@/lib/audio";
import type { BarPosition } from "@/lib/song";

import type { SampleLoader } from "./sampleLoader";
import type { TrackPlayer, TrackRequest } from "./trackPlayer";

export type SongSession = {
  /** Starts `loop`, or changes to it at the position that is sounding. */
  playLoop(loop: TrackPlan): void;
};

type SongSessionOptions = {
  trackPlayer: TrackPlayer;
  sampleLoader: SampleLoader;
  startPosition: BarPosition | null;
  hasCountIn: boolean;
  /** Called when the cue changes, with the time that has already passed in it. */
  onCue: (cue: Cue, elapsedSeconds: number) => void;
};

/** Two reports fall in the same cue when their start times differ by less than this. */
const SAME_CUE_TOLERANCE_SECONDS = 0.001;

/** The playback of one song from Play to Stop, across every edit in between. */
export function createSongSession(options: SongSessionOptions): SongSession {
  const { trackPlayer, sampleLoader, startPosition, hasCountIn, onCue } = options;
  let requestedLoop: TrackPlan | null = null;
  let soundingPlan: TrackPlan | null = null;
  let cue: Cue | null = null;

  function createRequest(
    plan: TrackPlan,
    getStartSeconds: () => number,
    nextRequest?: TrackRequest,
  ): TrackRequest {
    let cueStartSeconds = -Infinity;
    return {
      renderWavChunks: async () => (await sampleLoader.loadSongRenderer()).renderTrack(plan),
      isLooping: plan.isLooping,
      getStartSeconds,
      onStart() {
        soundingPlan = plan;
        if (nextRequest) trackPlayer.enqueue(nextRequest);
      },
      onPosition(seconds) {
        cue = getCueAt(plan, seconds);
        if (Math.abs(cue.startSeconds - cueStartSeconds) > SAME_CUE_TOLERANCE_SECONDS) {
          cueStartSeconds = cue.startSeconds;
          onCue(cue, seconds - cue.startSeconds);
        }
        return cue.endSeconds;
      },
    };
  }

  function createFirstRequest(loop: TrackPlan): TrackRequest {
    const startBarIndex = startPosition ? Math.max(0, findBarIndex(loop, startPosition)) : 0;
    const createLoopRequest = (barIndex: number): TrackRequest =>
      createRequest(loop, () => barIndex * getBarSeconds(loop));
    const leadIn = planLeadIn(loop, startBarIndex, hasCountIn);
    return leadIn
      ? createRequest(leadIn.plan, () => 0, createLoopRequest(leadIn.nextBarIndex))
      : createLoopRequest(startBarIndex);
  }

  return {
    playLoop(loop) {
      if (requestedLoop && isSamePlan(requestedLoop, loop)) return;
      requestedLoop = loop;
      // An edit before the first bar has sounded starts over, count-in included.
      const previousPlan = cue?.position ? soundingPlan : null;
      trackPlayer.play(
        previousPlan
          ? createRequest(loop, () =>
              mapTrackSeconds(previousPlan, trackPlayer.getPositionSeconds(), loop),
            )
          : createFirstRequest(loop),
      );
    },
  };
}
