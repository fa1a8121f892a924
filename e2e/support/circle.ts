import type { Locator, Page } from "@playwright/test";

export function getCircle(page: Page): Locator {
  return page.getByRole("group", { name: "Circle of fifths" });
}

export function getChordButton(page: Page, name: string): Locator {
  return page.getByRole("group", { name: "Chords", exact: true }).getByRole("button", { name });
}

/** Holds the chord button `name` until the song's preview offers to undo the addition. */
export async function addChord(page: Page, name: string): Promise<void> {
  await getChordButton(page, `${name},`).hover();
  await page.mouse.down();
  await page.getByRole("button", { name: `Undo adding ${name}` }).waitFor();
  await page.mouse.up();
}

/** Waits until the circle has not turned for five frames. */
export async function waitForCircleAtRest(page: Page): Promise<void> {
  await page
    .getByTestId("wedge-shape-major-0")
    .last()
    .evaluate(async (wedge) => {
      let previousBounds = "";
      for (let stableFrameCount = 0; stableFrameCount < 5; stableFrameCount++) {
        await new Promise(requestAnimationFrame);
        const bounds = JSON.stringify(wedge.getBoundingClientRect());
        if (bounds !== previousBounds) stableFrameCount = 0;
        previousBounds = bounds;
      }
    });
}
