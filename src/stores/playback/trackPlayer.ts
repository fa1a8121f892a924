import type { AudioService, AudioTrack, TrackEndReason } from "@/services/audio";
import type { Clock } from "@/services/clock";

import {
  createPositionFollower,
  type PositionFollower,
  type PositionHandler,
} from "./positionFollower";
import { consumeInTimeSlices } from "./timeSlicing";

export type TrackRequest = {
  renderWavChunks: () => Promise<Iterable<Uint8Array>>;
  isLooping: boolean;
  /** Called once the track has loaded, while the previous track is still playing. */
  getStartSeconds: () => number;
  onStart?: () => void;
  onPosition: PositionHandler;
};

export type TrackPlayer = {
  /** Prepares a track while the current one plays on, then swaps them. */
  play(request: TrackRequest): void;
  /** Prepares a track and starts it when the current one finishes. */
  enqueue(request: TrackRequest): void;
  getPositionSeconds(): number;
  stop(): void;
};

type Slot = { track: AudioTrack; follower: PositionFollower };

/**
 * Holds at most two tracks: the one that is sounding and the one being prepared. A new request
 * cancels the one being prepared. `onEnd` reports that playback has stopped without `stop`.
 */
export function createTrackPlayer(dependencies: {
  audio: AudioService;
  clock: Clock;
  onEnd: (reason: TrackEndReason) => void;
}): TrackPlayer {
  const { audio, clock, onEnd } = dependencies;
  let current: Slot | null = null;
  let pending: Slot | null = null;
  let startEnqueuedTrack: (() => void) | null = null;

  function releaseSlot(slot: Slot | null): void {
    slot?.follower.cancel();
    slot?.track.release();
  }

  function cancelPending(): void {
    releaseSlot(pending);
    pending = null;
    startEnqueuedTrack = null;
  }

  function stop(): void {
    cancelPending();
    releaseSlot(current);
    current = null;
  }

  function handleEnd(reason: TrackEndReason): void {
    if (reason === "finished" && pending) {
      startEnqueuedTrack?.();
      return;
    }
    stop();
    onEnd(reason);
  }

  async function prepareAndStart(
    slot: Slot,
    request: TrackRequest,
    startSignal?: Promise<void>,
  ): Promise<void> {
    const { track, follower } = slot;
    const isCancelled = (): boolean => pending !== slot;
    await consumeInTimeSlices(await request.renderWavChunks(), {
      clock,
      isCancelled,
      consume: (wavChunk) => track.write(wavChunk),
    });
    if (isCancelled()) return;

    await track.load({
      isLooping: request.isLooping,
      onProgress: (seconds) => {
        if (current === slot) follower.reportPosition(seconds);
      },
      onEnd: handleEnd,
    });
    await startSignal;
    if (isCancelled()) return;

    const startSeconds = request.getStartSeconds();
    await track.play(startSeconds);
    if (isCancelled()) return;

    // Released only now: Android gives up the audio focus whenever no player is sounding.
    releaseSlot(current);
    current = slot;
    pending = null;
    request.onStart?.();
    follower.reportPosition(startSeconds);
  }

  async function requestTrack(request: TrackRequest, isEnqueued: boolean): Promise<void> {
    cancelPending();
    const startSignal = isEnqueued
      ? new Promise<void>((resolve) => (startEnqueuedTrack = resolve))
      : undefined;
    let slot: Slot | null = null;
    try {
      slot = { track: audio.createTrack(), follower: createPositionFollower(request.onPosition) };
      pending = slot;
      await prepareAndStart(slot, request, startSignal);
    } catch {
      if (pending === slot) handleEnd("failed");
    }
  }

  return {
    play: (request) => void requestTrack(request, false),
    enqueue: (request) => void requestTrack(request, true),
    getPositionSeconds: () => current?.track.getPositionSeconds() ?? 0,
    stop,
  };
}
