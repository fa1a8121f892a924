import { expect, test } from "@playwright/test";

import { choose, launchApp, openTab, press } from "./support/app";
import { FRESH_INSTALL } from "./support/freshInstall";

test("a new user goes from launch to a first chord in seven taps", async ({ page }) => {
  await launchApp(page, FRESH_INSTALL);

  for (let step = 1; step <= 4; step++) await press(page, "Continue");
  await press(page, "Start trial");
  await openTab(page, "Circle");
  await press(page, "F major, four");

  await expect(page.getByRole("img", { name: "Piano: F, A, C" })).toBeVisible();
});

test("the dev panel expires the subscription", async ({ page }) => {
  await launchApp(page);
  await openTab(page, "Settings");

  await page.keyboard.press("Control+.");
  await choose(page, "expired");
  await press(page, "Close");

  await expect(page.getByRole("button", { name: "Subscription, Ended" })).toBeVisible();
});

test("the dev panel loads the demo songs", async ({ page }) => {
  await launchApp(page);

  await page.keyboard.press("Control+.");
  await press(page, "Load demo songs");

  await expect(page.getByRole("button", { name: /^Harbour Lights,/ })).toBeVisible();
});

test("About shows the version from the app's manifest", async ({ page }) => {
  await launchApp(page);

  await openTab(page, "Settings");
  await press(page, "About");

  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
});
