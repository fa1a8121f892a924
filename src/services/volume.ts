export type VolumeService = {
  /** Whether the device's media volume is zero. */
  isMuted(): Promise<boolean>;
};
