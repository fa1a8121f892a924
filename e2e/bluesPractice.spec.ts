import { expect, test } from "@playwright/test";

import { choose, launchApp, press } from "./support/app";
import { FRESH_INSTALL } from "./support/freshInstall";

test("a new left-handed guitarist learns a 12-bar blues in A", async ({ page }) => {
  await test.step("sets up a left-handed guitar", async () => {
    await launchApp(page, FRESH_INSTALL);
    await press(page, "Continue");
    await press(page, "Continue");
    await choose(page, /^Left-handed/);
    await press(page, "Continue");
    await press(page, "Continue");
    await press(page, "Start trial");
  });

  await test.step("creates the song from a template", async () => {
    await press(page, "New song");
    await press(page, /^From a template/);
    await press(page, "Key, C");
    await choose(page, /^A major/);
    await press(page, /^12-bar blues,/);
    await press(page, "Create song");
  });

  await test.step("finds the three shapes", async () => {
    await press(page, /^A seven shape/);
    await expect(page.getByRole("dialog").getByRole("button", { name: / shape: / })).toHaveText([
      /^A7/,
      /^D7/,
      /^E7/,
    ]);
    await press(page, "Close");
  });

  await test.step("practises slowly under the blues scale", async () => {
    await press(page, "Practice options");
    await choose(page, "60%");
    await press(page, "Show scale", "switch");
    await press(page, "Close");
    await expect(page.getByText("24 bars · 60% speed")).toBeVisible();

    await press(page, "Play");
    await expect(page.getByText(/^Verse · bar \d+ of 12$/)).toBeVisible({ timeout: 30_000 });
    const fretboard = page.getByRole("img", { name: /^Guitar: A, C, D, E flat, E, G/ });
    const nutBox = await fretboard.getByTestId("nut").boundingBox();
    const firstFretBox = await fretboard.getByTestId("fret").first().boundingBox();
    expect(nutBox?.x).toBeGreaterThan(firstFretBox?.x ?? Infinity);
  });
});
