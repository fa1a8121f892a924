import type { Page } from "@playwright/test";
import { type InitialState, toStorageItems } from "@test/initialState";

import type { Scene } from "./scene";

type Name = string | RegExp;

/** Loads the app with `state` in storage. A reload keeps whatever the app has stored since. */
export async function launchApp(page: Page, state: InitialState = {}): Promise<void> {
  await page.addInitScript((items) => {
    if (localStorage.length > 0) return;
    for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
  }, toStorageItems(state));
  // Metro's sockets would reload the page whenever a source file is saved.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  const startupError = page.waitForEvent("pageerror", { timeout: 0 }).then((error) => {
    throw error;
  });
  const firstScreen = page
    .goto("/")
    .then(() => page.getByRole("heading").first().waitFor({ timeout: 0 }));
  await Promise.race([firstScreen, startupError]);
}

export async function openScene(
  page: Page,
  scene: Scene,
  settings: InitialState["settings"] = {},
): Promise<void> {
  await scene.prepare?.(page);
  await launchApp(page, { ...scene.state, settings: { ...settings, ...scene.state?.settings } });
  await scene.open?.(page);
  await waitForStableLayout(page);
}

/** Waits until no control has moved for ten frames. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let previousPositions = "";
    for (let stableFrameCount = 0; stableFrameCount < 10; stableFrameCount++) {
      await new Promise(requestAnimationFrame);
      const positions = [...document.querySelectorAll('[role="button"], [role="radio"]')]
        .map((element) => element.getBoundingClientRect())
        .flatMap(({ left, top }) => [left, top])
        .join();
      if (positions !== previousPositions) stableFrameCount = 0;
      previousPositions = positions;
    }
  });
}

/** Taps a control. With stacked sheets, the topmost match is the last in the document. */
export async function press(
  page: Page,
  name: Name,
  role: "button" | "radio" | "tab" | "switch" = "button",
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export function choose(page: Page, name: Name): Promise<void> {
  return press(page, name, "radio");
}

export function openTab(page: Page, name: string): Promise<void> {
  return press(page, name, "tab");
}

/** Opens a song from the song list. */
export function openSong(page: Page, title: string): Promise<void> {
  return page
    .getByRole("button", { name: `${title},` })
    .first()
    .click();
}
