import { type Page, test } from "@playwright/test";

import type { ThemeName } from "@/themes/palettes";

import { openScene, waitForStableLayout } from "./support/app";
import { createDeviceEmulator, PHONE, SMALL_PHONE, TABLET } from "./support/devices";
import { overrideFontScale, scaleText } from "./support/largeText";
import { loadScenes } from "./support/loadScenes";

const LARGE_FONT_SCALE = 2;

async function saveScreenshot(page: Page, theme: ThemeName, fileName: string): Promise<void> {
  await waitForStableLayout(page);
  await page.screenshot({ path: `screenshots/${theme}/${fileName}.png` });
}

for (const scene of loadScenes()) {
  test(scene.name, async ({ page }, { project }) => {
    const theme = project.name as ThemeName;
    const emulateDevice = await createDeviceEmulator(page, scene);
    await emulateDevice(PHONE);
    await openScene(page, scene, { theme });
    // The tablet comes last, because its height resets a scene's scroll offset.
    for (const device of [PHONE, SMALL_PHONE, TABLET]) {
      await emulateDevice(device);
      await saveScreenshot(page, theme, `${scene.name}-${device.width}`);
    }
  });

  test(`${scene.name} with large text`, { tag: "@largeText" }, async ({ page }) => {
    const emulateDevice = await createDeviceEmulator(page, scene);
    await emulateDevice(PHONE);
    await overrideFontScale(page, LARGE_FONT_SCALE);
    await openScene(page, scene, { theme: "light" });
    await scaleText(page, LARGE_FONT_SCALE);
    await saveScreenshot(page, "light", `${scene.name}-large-text`);
  });
}
