import { expect, test } from "@playwright/test";
import { createSong } from "@test/songs/createSong";

import { spacing } from "@/themes/metrics";

import { launchApp, openSong, press, waitForStableLayout } from "./support/app";

test("a tap on the backdrop closes a sheet", async ({ page }) => {
  await launchApp(page);
  await press(page, "New song");
  await expect(page.getByRole("button", { name: "Close" })).toBeInViewport();
  await waitForStableLayout(page);

  await page.touchscreen.tap(195, 40);

  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a sheet that focuses its field rests on the bottom edge", async ({ page }) => {
  await launchApp(page, { songs: [createSong("C")] });
  await openSong(page, "Harbour Lights");
  await press(page, /, rename$/);
  await expect(page.getByRole("button", { name: "Save" })).toBeInViewport();
  await waitForStableLayout(page);

  const box = await page.getByRole("button", { name: "Save" }).boundingBox();

  expect(box!.y + box!.height).toBeCloseTo(page.viewportSize()!.height - spacing.md, -1);
});
