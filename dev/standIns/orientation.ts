import type { OrientationService } from "@/services/orientation";

/** A page cannot rotate its window: resize the window to see the landscape layout. */
export const browserOrientation: OrientationService = {
  lockLandscape: () => undefined,
  restoreDefault: () => undefined,
};
