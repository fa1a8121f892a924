import type { Instrument } from "@/lib/instruments";

/** Why a track stopped without `release` being called. */
export type TrackEndReason = "finished" | "interrupted" | "failed";

export type TrackOptions = {
  isLooping: boolean;
  /** Called about ten times a second while the track plays. */
  onProgress: (positionSeconds: number) => void;
  /** Called at most once. The track never resumes afterwards. */
  onEnd: (reason: TrackEndReason) => void;
};

/** One WAV file and its player. Call `write` for each chunk, then `load`, then `play`. */
export type AudioTrack = {
  write(wavChunk: Uint8Array): void;
  load(options: TrackOptions): Promise<void>;
  /** Resolves once the track is sounding. */
  play(startSeconds: number): Promise<void>;
  getPositionSeconds(): number;
  /** Stops the player and deletes the file. Valid at any stage, once. */
  release(): void;
};

export type AudioService = {
  /** Reads the bundled WAV file that holds the note samples of `instrument`. */
  readSampleBank(instrument: Instrument): Promise<Uint8Array>;
  createTrack(): AudioTrack;
  /** Plays a short WAV file at once, over the tracks and the most recent clips. */
  playClip(wavBytes: Uint8Array): Promise<void>;
  stopClips(): void;
};
