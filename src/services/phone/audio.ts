import { createAudioPlayer, type AudioPlayer } from "expo-audio";
import { Directory, File, Paths } from "expo-file-system";

import type { AudioService } from "@/services/audio";
import { getSampleBankAsset } from "@/services/sampleAssets";

import { configureAudioSession, releasePlayer } from "./audioPlayers";
import { createPhoneTrack } from "./audioTrack";

/** With the two tracks of a swap, this makes five players at most. */
const CLIP_PLAYER_COUNT = 3;

type Clip = { player: AudioPlayer; file: File };

function deleteClipFile({ file }: Clip): void {
  if (file.exists) file.delete();
}

export function createPhoneAudio(): AudioService {
  /** Oldest first. */
  const clips: Clip[] = [];
  let fileCount = 0;

  /** No name is used twice in one run, so a player never reads a file that is being rewritten. */
  function createFile(): File {
    const directory = new Directory(Paths.cache, "playback");
    // A run that was killed while playing leaves its files behind.
    if (fileCount === 0 && directory.exists) directory.delete();
    const file = new File(directory, `${fileCount++}.wav`);
    file.create({ intermediates: true });
    return file;
  }

  function acquireClipPlayer(file: File): AudioPlayer {
    const oldestClip = clips.length === CLIP_PLAYER_COUNT ? clips.shift() : undefined;
    if (!oldestClip) return createAudioPlayer({ uri: file.uri }, { keepAudioSessionActive: true });
    oldestClip.player.replace({ uri: file.uri });
    deleteClipFile(oldestClip);
    return oldestClip.player;
  }

  return {
    async readSampleBank(instrument) {
      const { localUri } = await getSampleBankAsset(instrument).downloadAsync();
      if (localUri === null) throw new Error(`The ${instrument} sample bank has no localUri`);
      return new File(localUri).bytes();
    },

    createTrack: () => createPhoneTrack(createFile()),

    async playClip(wavBytes) {
      if (clips.length === 0) await configureAudioSession();
      const file = createFile();
      file.write(wavBytes);
      const player = acquireClipPlayer(file);
      clips.push({ player, file });
      player.play();
    },

    stopClips() {
      for (const clip of clips.splice(0)) {
        releasePlayer(clip.player);
        deleteClipFile(clip);
      }
    },
  };
}
