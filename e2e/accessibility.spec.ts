import { expect, type Page, test } from "@playwright/test";
import type axe from "axe-core";

import { openScene, waitForStableLayout } from "./support/app";
import { createDeviceEmulator, PHONE, SMALL_PHONE } from "./support/devices";
import { loadScenes } from "./support/loadScenes";
import { exposeReactProps } from "./support/reactProps";

const MIN_TARGET_SIZE = 44;

async function findAxeViolations(page: Page): Promise<string[]> {
  await page.addScriptTag({ path: require.resolve("axe-core/axe.min.js") });
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run("#root", {
      runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"],
      rules: {
        // "B♭m7" is spoken as "B flat minor seven". WCAG 2.5.3 exempts symbols; axe cannot tell.
        "label-content-name-mismatch": { enabled: false },
      },
    }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
  );
}

async function findSmallTargets(page: Page): Promise<string[]> {
  await exposeReactProps(page);
  return page
    .getByRole("button")
    .or(page.getByRole("radio"))
    .or(page.getByRole("switch"))
    .or(page.getByRole("tab"))
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements.flatMap((element) => {
          const hitSlop = Number(window.findReactProps(element, "hitSlop")?.hitSlop ?? 0);
          const size = Math.min(element.offsetWidth, element.offsetHeight) + 2 * hitSlop;
          return size < minSize ? [`${element.ariaLabel}: ${size}`] : [];
        }),
      MIN_TARGET_SIZE,
    );
}

for (const scene of loadScenes()) {
  test(`${scene.name} is accessible and logs no error`, async ({ page }) => {
    const consoleErrors: string[] = [];
    page.on("pageerror", (error) => consoleErrors.push(error.message));
    page.on("console", (message) => {
      const isExpected = scene.expectedConsoleError?.test(message.text());
      if (message.type() === "error" && !isExpected) consoleErrors.push(message.text());
    });

    const emulateDevice = await createDeviceEmulator(page, scene);
    await emulateDevice(PHONE);
    await openScene(page, scene);
    const axeViolations = await findAxeViolations(page);
    const smallTargets = await findSmallTargets(page);
    await emulateDevice(SMALL_PHONE);
    await waitForStableLayout(page);
    smallTargets.push(...(await findSmallTargets(page)));

    expect({ axeViolations, smallTargets, consoleErrors }).toEqual({
      axeViolations: [],
      smallTargets: [],
      consoleErrors: [],
    });
  });
}
