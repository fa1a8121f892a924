import type { AudioService, AudioTrack } from "@/services/audio";
import { getSampleBankAsset } from "@/services/sampleAssets";

const PROGRESS_INTERVAL_MS = 100;

function createWavUrl(wavChunks: Uint8Array[]): string {
  const parts = wavChunks.map((chunk) => new Uint8Array(chunk));
  return URL.createObjectURL(new Blob(parts, { type: "audio/wav" }));
}

function releaseElement(element: HTMLAudioElement): void {
  element.onpause = null;
  element.pause();
  URL.revokeObjectURL(element.src);
}

function createBrowserTrack(): AudioTrack {
  const wavChunks: Uint8Array[] = [];
  const element = new Audio();
  let progressTimer: ReturnType<typeof setInterval> | undefined;

  return {
    write: (wavChunk) => void wavChunks.push(wavChunk),

    load({ isLooping, onProgress, onEnd }) {
      element.loop = isLooping;
      element.src = createWavUrl(wavChunks.splice(0));
      element.onpause = () => onEnd(element.ended ? "finished" : "interrupted");
      progressTimer = setInterval(() => {
        if (!element.paused) onProgress(element.currentTime);
      }, PROGRESS_INTERVAL_MS);
      return new Promise((resolve, reject) => {
        element.oncanplay = () => resolve();
        element.onerror = () => reject(element.error);
      });
    },

    play(startSeconds) {
      element.currentTime = startSeconds;
      return element.play();
    },

    getPositionSeconds: () => element.currentTime,

    release() {
      clearInterval(progressTimer);
      releaseElement(element);
    },
  };
}

/** Plays through `<audio>` elements, since a browser has no file system to stream tracks to. */
export function createBrowserAudio(): AudioService {
  const clipElements = new Set<HTMLAudioElement>();

  function releaseClip(element: HTMLAudioElement): void {
    clipElements.delete(element);
    releaseElement(element);
  }

  return {
    async readSampleBank(instrument) {
      const response = await fetch(getSampleBankAsset(instrument).uri);
      return new Uint8Array(await response.arrayBuffer());
    },

    createTrack: createBrowserTrack,

    async playClip(wavBytes) {
      const element = new Audio(createWavUrl([wavBytes]));
      element.onended = () => releaseClip(element);
      await element.play();
      clipElements.add(element);
    },

    stopClips: () => clipElements.forEach(releaseClip),
  };
}
