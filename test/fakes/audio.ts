import { readFileSync } from "node:fs";
import path from "node:path";

import type { Instrument } from "@/lib/instruments";
import type { AudioService, AudioTrack, TrackEndReason, TrackOptions } from "@/services/audio";

const SAMPLE_DIRECTORY = path.join(__dirname, "../../assets/samples");

export function readSampleBankFile(instrument: Instrument): Uint8Array {
  return new Uint8Array(readFileSync(path.join(SAMPLE_DIRECTORY, `${instrument}.wav`)));
}

/** A track whose position moves only when the test calls `reportProgress`. */
export class FakeTrack implements AudioTrack {
  status: "writing" | "loaded" | "playing" | "ended" | "released" = "writing";
  options: TrackOptions | null = null;
  private positionSeconds = 0;
  private readonly wavChunks: Uint8Array[] = [];

  write(wavChunk: Uint8Array): void {
    this.wavChunks.push(wavChunk);
  }

  async load(options: TrackOptions): Promise<void> {
    this.options = options;
    this.status = "loaded";
  }

  async play(startSeconds: number): Promise<void> {
    this.positionSeconds = startSeconds;
    this.status = "playing";
  }

  getPositionSeconds(): number {
    return this.positionSeconds;
  }

  release(): void {
    this.status = "released";
  }

  getWavBytes(): Uint8Array {
    return new Uint8Array(Buffer.concat(this.wavChunks));
  }

  reportProgress(positionSeconds: number): void {
    this.positionSeconds = positionSeconds;
    this.options?.onProgress(positionSeconds);
  }

  reportEnd(reason: TrackEndReason): void {
    this.status = "ended";
    this.options?.onEnd(reason);
  }
}

export type FakeAudio = AudioService & {
  /** Every track created, oldest first. */
  tracks: FakeTrack[];
  /** The WAV bytes of every tapped note and chord, oldest first. */
  clips: Uint8Array[];
  /** Throws when no track is playing, so it can be passed to `waitFor`. */
  getPlayingTrack(): FakeTrack;
};

/** Reads the real sample banks and records what the app renders from them. */
export function createFakeAudio(): FakeAudio {
  const tracks: FakeTrack[] = [];
  const clips: Uint8Array[] = [];
  return {
    tracks,
    clips,
    readSampleBank: async (instrument) => readSampleBankFile(instrument),
    createTrack() {
      const track = new FakeTrack();
      tracks.push(track);
      return track;
    },
    async playClip(wavBytes) {
      clips.push(wavBytes);
    },
    stopClips: jest.fn(),
    getPlayingTrack() {
      const track = tracks.find(({ status }) => status === "playing");
      if (!track) throw new Error(`None of ${tracks.length} tracks has status "playing"`);
      return track;
    },
  };
}
