import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { Platform } from "react-native";

import type { OrientationService } from "../orientation";

function lockOrientation(orientationLock: OrientationLock): void {
  // The screens lay out in either orientation, so a refused lock needs no recovery.
  lockAsync(orientationLock).catch(() => undefined);
}

export const phoneOrientation: OrientationService = {
  lockLandscape: () => lockOrientation(OrientationLock.LANDSCAPE),
  // Android ignores the lock on tablets from version 16, and locks to the manifest's portrait before.
  restoreDefault: () =>
    lockOrientation(
      Platform.OS === "ios" && Platform.isPad ? OrientationLock.ALL : OrientationLock.PORTRAIT_UP,
    ),
};
