import type { VolumeService } from "@/services/volume";

/** Neither Expo Go nor a browser can read the device's volume. */
export const audibleVolume: VolumeService = { isMuted: async () => false };
