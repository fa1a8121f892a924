/** Rotation is best effort: a window that the system will not rotate stays as it is. */
export type OrientationService = {
  lockLandscape(): void;
  /** Returns to portrait, or to free rotation on a tablet. */
  restoreDefault(): void;
};
