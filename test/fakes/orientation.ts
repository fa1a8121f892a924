import type { OrientationService } from "@/services/orientation";

export type FakeOrientation = OrientationService & { isLandscape: boolean };

export function createFakeOrientation(): FakeOrientation {
  const orientation: FakeOrientation = {
    isLandscape: false,
    lockLandscape() {
      orientation.isLandscape = true;
    },
    restoreDefault() {
      orientation.isLandscape = false;
    },
  };
  return orientation;
}
