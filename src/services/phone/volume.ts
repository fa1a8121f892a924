import { getVolume } from "react-native-volume-manager";

import type { VolumeService } from "@/services/volume";

/** Expo Go lacks the native module, so only the release entry point imports this file. */
export const phoneVolume: VolumeService = {
  isMuted: async () => (await getVolume()).volume === 0,
};
