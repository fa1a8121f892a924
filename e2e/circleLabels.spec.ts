import { expect, type Page, test } from "@playwright/test";
import { createSong } from "@test/songs/createSong";

import { choose, launchApp, openTab, press } from "./support/app";
import { getCircle } from "./support/circle";

const THEMES = ["light", "dark", "colourblind"] as const;
const NOTATIONS = [
  { noteNames: "english", numbering: "roman" },
  { noteNames: "german", numbering: "nashville" },
] as const;
const OVERLAYS = ["In key", "Borrowed", "Dominants", "Related keys", "Path"];

const ROOTS = "C Db D Eb E F Gb G Ab A Bb B".split(" ");
/** Its path marks every wedge, and numbers both rings and two neighbouring diminished cells. */
const song = createSong({
  Major: ROOTS.join("|"),
  Minor: ROOTS.map((root) => `${root}m`).join("|"),
  Ending: "C | G#m | C | G#m | Bdim | F#dim",
});

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: "reduce" } });

declare global {
  interface Window {
    /** The text of each label of the circle that has a glyph or a shape outside its wedge. */
    findOverflowingLabels(): string[];
  }
}

/** Defines `window.findOverflowingLabels`, so that a loop over many states can run in the page. */
async function exposeLabelCheck(page: Page): Promise<void> {
  await page.evaluate(() => {
    const canvas = document.createElement("canvas").getContext("2d")!;
    const range = document.createRange();

    function listInkBoxes(label: HTMLElement): DOMRect[] {
      const boxes = [...label.querySelectorAll("path")].map((shape) =>
        shape.getBoundingClientRect(),
      );
      const walker = document.createTreeWalker(label, NodeFilter.SHOW_TEXT);
      for (let node = walker.nextNode(); node; node = walker.nextNode()) {
        const { fontSize, fontFamily } = getComputedStyle(node.parentElement!);
        canvas.font = `${fontSize} ${fontFamily}`;
        for (let index = 0; index < node.textContent!.length; index++) {
          range.setStart(node, index);
          range.setEnd(node, index + 1);
          const { left, top } = range.getBoundingClientRect();
          const ink = canvas.measureText(range.toString());
          boxes.push(
            new DOMRect(
              left - ink.actualBoundingBoxLeft,
              top + ink.fontBoundingBoxAscent - ink.actualBoundingBoxAscent,
              ink.actualBoundingBoxLeft + ink.actualBoundingBoxRight,
              ink.actualBoundingBoxAscent + ink.actualBoundingBoxDescent,
            ),
          );
        }
      }
      return boxes;
    }

    function fitsWedge(label: HTMLElement): boolean {
      const shapeId = label.dataset.testid!.replace("label", "shape");
      const wedge = document.querySelector<SVGPathElement>(`[data-testid="${shapeId}"]`)!;
      const toWedgeSpace = wedge.getScreenCTM()!.inverse();
      return listInkBoxes(label)
        .flatMap(({ left, right, top, bottom }) =>
          [left, right].flatMap((x) => [new DOMPoint(x, top), new DOMPoint(x, bottom)]),
        )
        .map((corner) => corner.matrixTransform(toWedgeSpace))
        .every((corner) => wedge.isPointInFill(corner) || wedge.isPointInStroke(corner));
    }

    window.findOverflowingLabels = () =>
      [...document.querySelectorAll<HTMLElement>('[data-testid^="wedge-label-"]')]
        .filter((label) => !fitsWedge(label))
        .map((label) => label.innerText.replace("\n", " "));
  });
}

/**
 * Shows every overlay in each of the 15 keys of the open key sheet. The loop runs in the page, and
 * clicks through the DOM because the sheet covers the overlay chips.
 */
function findOverflowsInListedKeys(page: Page): Promise<string[]> {
  return page.evaluate(async (overlayNames) => {
    const keyChoices = document.querySelectorAll<HTMLElement>(
      '[role="dialog"] [aria-label="Key"] [role="radio"]',
    );
    if (keyChoices.length !== 15) throw new Error(`expected 15 keys, got ${keyChoices.length}`);
    const waitForFrame = () => new Promise(requestAnimationFrame);
    const overflows: string[] = [];
    for (const keyChoice of keyChoices) {
      // React renders the key and the first overlay together.
      keyChoice.click();
      for (const [index, name] of overlayNames.entries()) {
        const chip = document.querySelector<HTMLElement>(`[role="radio"][aria-label="${name}"]`)!;
        chip.click();
        // React usually renders a click in a microtask, so most overlays need no frame.
        await Promise.resolve();
        while (chip.ariaChecked !== "true" || keyChoice.ariaChecked !== "true")
          await waitForFrame();
        // A new key's rotation is set in one frame and applied in the next.
        if (index === 0) await waitForFrame().then(waitForFrame);
        overflows.push(...window.findOverflowingLabels());
      }
    }
    return overflows;
  }, OVERLAYS);
}

for (const theme of THEMES) {
  for (const notation of NOTATIONS) {
    const state = {
      songs: [song],
      selection: { openSongId: song.id },
      settings: { theme, ...notation },
    };

    test(`every label fits its wedge in all keys: ${theme}, ${notation.noteNames}`, async ({
      page,
    }) => {
      test.slow();
      await launchApp(page, state);
      await openTab(page, "Circle");
      // Sevenths have the longer numerals.
      await press(page, "Circle options");
      await choose(page, "Sevenths");
      await press(page, "Close");
      await press(page, /^Key: /);
      await exposeLabelCheck(page);

      await choose(page, "Major");
      const majorOverflows = await findOverflowsInListedKeys(page);
      await choose(page, "Minor");
      const minorOverflows = await findOverflowsInListedKeys(page);

      expect(new Set([...majorOverflows, ...minorOverflows])).toEqual(new Set());
    });
  }
}

for (const notation of NOTATIONS) {
  test(`a played chord's ${notation.numbering} number and shape fit any wedge`, async ({
    page,
  }) => {
    await launchApp(page, { settings: { theme: "colourblind", ...notation } });
    await openTab(page, "Circle");
    await choose(page, "Play chords");
    await exposeLabelCheck(page);

    const overflows = await getCircle(page)
      .getByRole("button", { name: /^[A-H] / })
      .evaluateAll(async (wedges: HTMLElement[]) => {
        const labels: string[] = [];
        for (const wedge of wedges) {
          wedge.click();
          await new Promise(requestAnimationFrame);
          labels.push(...window.findOverflowingLabels());
        }
        return labels;
      });

    expect(overflows).toEqual([]);
  });
}
