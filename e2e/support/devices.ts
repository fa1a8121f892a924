import type { Page } from "@playwright/test";

import type { Scene } from "./scene";

type Insets = { top?: number; bottom?: number; left?: number; right?: number };

/** The upright size, and the safe-area insets in each orientation, in points. */
type Device = { width: number; height: number; insets: Insets; landscapeInsets: Insets };

export const PHONE: Device = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
  landscapeInsets: { left: 47, right: 47, bottom: 21 },
};
export const SMALL_PHONE: Device = {
  width: 320,
  height: 568,
  insets: { top: 20 },
  landscapeInsets: {},
};
export const TABLET: Device = {
  width: 820,
  height: 1180,
  insets: { top: 24, bottom: 20 },
  landscapeInsets: { top: 24, bottom: 20 },
};

/** Returns a function that gives `page` a device's size and safe areas, in `scene`'s orientation. */
export async function createDeviceEmulator(
  page: Page,
  scene: Scene,
): Promise<(device: Device) => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  return async ({ width, height, insets, landscapeInsets }) => {
    await session.send("Emulation.setSafeAreaInsetsOverride", {
      insets: scene.isLandscape ? landscapeInsets : insets,
    });
    await page.setViewportSize(
      scene.isLandscape ? { width: height, height: width } : { width, height },
    );
  };
}
