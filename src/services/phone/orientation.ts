import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { Dimensions } from "react-native";

import type { OrientationService } from "../orientation";

/** In points. Android's own threshold, which every iPad exceeds and no iPhone does. */
const MIN_TABLET_WIDTH = 600;

function lockOrientation(orientationLock: OrientationLock): void {
  // The screens lay out in either orientation, so a refused lock needs no recovery.
  lockAsync(orientationLock).catch(() => undefined);
}

export const phoneOrientation: OrientationService = {
  lockLandscape: () => lockOrientation(OrientationLock.LANDSCAPE),
  restoreDefault() {
    const { width, height } = Dimensions.get("screen");
    const isTablet = Math.min(width, height) >= MIN_TABLET_WIDTH;
    // `ALL` is rejected on any device with a home indicator, iPads included.
    lockOrientation(isTablet ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP);
  },
};
