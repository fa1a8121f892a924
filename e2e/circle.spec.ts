import { expect, type Page, test } from "@playwright/test";

import { launchApp, openTab, press } from "./support/app";
import { addChord, getCircle, waitForCircleAtRest } from "./support/circle";

const DEGREES_PER_TOUCH_EVENT = 4;
/** The middle of the outer ring, as a share of the circle's width. */
const TOUCH_RADIUS_RATIO = 0.385;

/** Puts a finger on the ring at each of `startAngles`, and moves them all clockwise by `degrees`. */
async function turnCircle(
  page: Page,
  startAngles: number[],
  degrees: number,
): Promise<() => Promise<void>> {
  const { x, y, width } = (await getCircle(page).boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (offsetDegrees: number) =>
    startAngles.map((startAngle, id) => {
      const radians = ((startAngle + offsetDegrees) * Math.PI) / 180;
      return {
        id,
        x: x + width * (0.5 + TOUCH_RADIUS_RATIO * Math.sin(radians)),
        y: y + width * (0.5 - TOUCH_RADIUS_RATIO * Math.cos(radians)),
      };
    });

  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: getTouchPoints(0),
  });
  const eventCount = Math.ceil(Math.abs(degrees) / DEGREES_PER_TOUCH_EVENT);
  for (let eventNumber = 1; eventNumber <= eventCount; eventNumber++) {
    const touchPoints = getTouchPoints((degrees * eventNumber) / eventCount);
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
  }
  return async function liftFingers() {
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    await waitForCircleAtRest(page);
  };
}

/** The label's horizontal distance from the circle's centre. */
async function measureLabelOffset(page: Page, wedgeId: string): Promise<number> {
  const circle = (await getCircle(page).boundingBox())!;
  const label = (await page.getByTestId(`wedge-label-${wedgeId}`).boundingBox())!;
  return Math.abs(label.x + label.width / 2 - (circle.x + circle.width / 2));
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await openTab(page, "Circle");
});

test("a new user builds C–Am–F–G, hears it and turns the circle to E♭ with two fingers", async ({
  page,
}) => {
  for (const name of ["C major", "A minor", "F major", "G major"]) await addChord(page, name);
  await press(page, "Play Untitled song 1");
  await expect(page.getByRole("img", { name: "Piano: C, E, A" })).toBeVisible();
  await press(page, "Stop Untitled song 1");

  const liftFingers = await turnCircle(page, [90, 270], 96);
  await liftFingers();

  await expect(page.getByRole("button", { name: "Key: E flat major, 3 flats" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Piano: B flat, D, F" })).toBeVisible();
  await expect(
    page.getByRole("button", { name: /Last chords: C major, A minor, F major, G major/ }),
  ).toBeVisible();
});

test("one finger turns the circle, which snaps the nearest key to the top", async ({ page }) => {
  const liftFingers = await turnCircle(page, [120], -70);
  await liftFingers();

  await expect(page.getByRole("button", { name: "Key: D major, 2 sharps" })).toBeVisible();
  await expect.poll(() => measureLabelOffset(page, "major-2")).toBeLessThan(1);
});

test("the labels stay upright in the middle of a turn", async ({ page }) => {
  const label = page.getByTestId("wedge-label-major-6");
  const restingBounds = (await label.boundingBox())!;

  await turnCircle(page, [90, 270], 48);

  await expect.poll(() => measureLabelOffset(page, "major-6")).toBeGreaterThan(50);
  expect((await label.boundingBox())!.height).toBeCloseTo(restingBounds.height, 0);
});
