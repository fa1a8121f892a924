import { expect, test } from "@playwright/test";

import { launchApp, press, waitForStableLayout } from "./support/app";

test("a tap on the backdrop closes a sheet", async ({ page }) => {
  await launchApp(page);
  await press(page, "New song");
  await expect(page.getByRole("button", { name: "Close" })).toBeInViewport();
  await waitForStableLayout(page);

  await page.touchscreen.tap(195, 40);

  await expect(page.getByRole("dialog")).toHaveCount(0);
});
