import type { Page } from "@playwright/test";

import { openTab, press } from "./app";

/** Turns sync on in Settings, which opens the sign-in screen. */
export async function openSignIn(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await press(page, "Sync", "switch");
  await page.getByRole("textbox", { name: "Email" }).waitFor();
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await press(page, "Send code");
}

export function enterCode(page: Page, code: string): Promise<void> {
  return page.getByRole("textbox", { name: "Six-digit code" }).fill(code);
}
