import { createAudioPlayer, type AudioPlayer, type AudioStatus } from "expo-audio";
import type { File } from "expo-file-system";

import type { AudioTrack, TrackEndReason, TrackOptions } from "@/services/audio";

import { configureAudioSession, releasePlayer, waitForStatus } from "./audioPlayers";

const PROGRESS_INTERVAL_MS = 100;
const END_TOLERANCE_SECONDS = 0.05;

/**
 * Neither platform has an interruption event: the player just reports that it is paused. iOS can
 * also report the pause at the end of a file before it reports `didJustFinish`.
 */
function getEndReason(status: AudioStatus): TrackEndReason | null {
  if (status.error) return "failed";
  if (status.didJustFinish) return "finished";
  if (status.timeControlStatus !== "paused") return null;
  const isAtEnd = status.duration - status.currentTime < END_TOLERANCE_SECONDS;
  return isAtEnd && !status.loop ? "finished" : "interrupted";
}

/** Streams the track into `file`, which must be new and empty, and plays it with expo-audio. */
export function createPhoneTrack(file: File): AudioTrack {
  const fileHandle = file.open();
  const releaseController = new AbortController();
  const { signal } = releaseController;
  let loaded: { player: AudioPlayer; options: TrackOptions } | null = null;
  let isFileOpen = true;

  function closeFile(): void {
    if (isFileOpen) fileHandle.close();
    isFileOpen = false;
  }

  function assertNotReleased(): void {
    if (signal.aborted) throw new Error(`The track ${file.uri} was released`);
  }

  function subscribeToStatus(player: AudioPlayer, options: TrackOptions): void {
    const subscription = player.addListener("playbackStatusUpdate", (status) => {
      const endReason = getEndReason(status);
      if (endReason === null) {
        options.onProgress(status.currentTime);
        return;
      }
      subscription.remove();
      options.onEnd(endReason);
    });
    signal.addEventListener("abort", () => subscription.remove());
  }

  return {
    write: (wavChunk) => fileHandle.writeBytes(wavChunk),

    async load(options) {
      closeFile();
      await configureAudioSession();
      assertNotReleased();
      const player = createAudioPlayer(
        { uri: file.uri },
        { updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true },
      );
      loaded = { player, options };
      player.loop = options.isLooping;
      if (!player.isLoaded) await waitForStatus(player, "isLoaded", signal);
    },

    async play(startSeconds) {
      if (!loaded) throw new Error(`The track ${file.uri} was played before load()`);
      const { player, options } = loaded;
      // Without a zero tolerance, iOS may seek to any nearby time.
      if (startSeconds > 0) await player.seekTo(startSeconds, 0, 0);
      assertNotReleased();
      player.play();
      // `player.playing` is true at once, while "paused" statuses from the load and the seek can
      // still be queued. They precede the first "playing" status, and are not interruptions.
      await waitForStatus(player, "playing", signal);
      assertNotReleased();
      subscribeToStatus(player, options);
    },

    getPositionSeconds: () => loaded?.player.currentTime ?? 0,

    release() {
      releaseController.abort();
      closeFile();
      if (loaded) releasePlayer(loaded.player);
      // The system can purge the cache directory at any time.
      if (file.exists) file.delete();
    },
  };
}
