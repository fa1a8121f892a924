import { SERVER_URL_STORAGE_KEY } from "@dev/storageKeys";
import { expect, type Page, test } from "@playwright/test";

import { launchApp } from "./support/app";
import { enterCode, openSignIn, submitEmail } from "./support/signIn";

/** The part of a 320 × 568 phone that stays visible above its keyboard. */
const ABOVE_KEYBOARD = { width: 320, height: 295 };

test.beforeEach(async ({ page }) => {
  await page.route("**/auth/request", (route) => route.fulfill({ status: 204 }));
  await page.route("**/auth/verify", (route) => route.fulfill({ status: 401 }));
  await launchApp(page, { storageItems: { [SERVER_URL_STORAGE_KEY]: "/mock-api" } });
  await openSignIn(page);
  await page.setViewportSize(ABOVE_KEYBOARD);
});

async function expectFieldAndErrorInView(page: Page, fieldName: string) {
  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("textbox", { name: fieldName })).toBeInViewport({ ratio: 1 });
}

test("an invalid address and its error stay above the keyboard", async ({ page }) => {
  await submitEmail(page, "writer@");

  await expectFieldAndErrorInView(page, "Email");
});

test("a wrong code and its error stay above the keyboard", async ({ page }) => {
  await submitEmail(page, "writer@example.com");
  await enterCode(page, "000000");

  await expectFieldAndErrorInView(page, "Six-digit code");
});
