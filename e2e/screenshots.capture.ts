import { test } from "@playwright/test";

import type { ThemeName } from "@/themes/palettes";

import { openScene, waitForStableLayout } from "./support/app";
import { scaleText } from "./support/largeText";
import { loadScenes } from "./support/loadScenes";

const DEVICES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];

for (const scene of loadScenes()) {
  test(scene.name, async ({ page }, { project }) => {
    const theme = project.name as ThemeName;
    const session = await page.context().newCDPSession(page);
    const capture = async (suffix: string | number): Promise<void> => {
      await waitForStableLayout(page);
      await page.screenshot({ path: `screenshots/${theme}/${scene.name}-${suffix}.png` });
    };
    const emulateDevice = async ({ insets, ...size }: (typeof DEVICES)[number]): Promise<void> => {
      await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
      await page.setViewportSize(size);
    };

    for (const [index, device] of DEVICES.entries()) {
      await emulateDevice(device);
      if (index === 0) await openScene(page, scene, { theme });
      await capture(device.width);
    }
    if (theme === "light" && DEVICES[0]) {
      await emulateDevice(DEVICES[0]);
      await waitForStableLayout(page);
      await scaleText(page, 2);
      await capture("large-text");
    }
  });
}
