import type { VolumeService } from "@/services/volume";

export function createFakeVolume({ isMuted = false } = {}): VolumeService {
  return { isMuted: async () => isMuted };
}
