import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { Platform } from "react-native";

import type { OrientationService } from "../orientation";

function lockOrientation(orientationLock: OrientationLock): void {
  // The screens lay out in either orientation, so a refused lock needs no recovery.
  lockAsync(orientationLock).catch(() => undefined);
}

export const phoneOrientation: OrientationService = {
  lockLandscape: () => lockOrientation(OrientationLock.LANDSCAPE),
  restoreDefault() {
    const isPad = Platform.OS === "ios" && Platform.isPad;
    // `ALL` is rejected on any device with a home indicator, iPads included.
    lockOrientation(isPad ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP);
  },
};
