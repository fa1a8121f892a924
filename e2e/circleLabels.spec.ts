import { expect, type Locator, type Page, test } from "@playwright/test";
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

/** The text of each label that has a glyph or a shape outside its wedge. */
function findOverflowingLabels(page: Page): Promise<string[]> {
  return page
    .locator('[data-testid^="wedge-label-"]')
    .evaluateAll(async (labels: HTMLElement[]) => {
      await new Promise(requestAnimationFrame);
      const canvas = document.createElement("canvas").getContext("2d")!;
      const range = document.createRange();

      return labels.flatMap((label) => {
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

        const shapeId = label.dataset.testid!.replace("label", "shape");
        const wedge = document.querySelector<SVGPathElement>(`[data-testid="${shapeId}"]`)!;
        const toWedgeSpace = wedge.getScreenCTM()!.inverse();
        const fits = boxes
          .flatMap(({ left, right, top, bottom }) =>
            [left, right].flatMap((x) => [new DOMPoint(x, top), new DOMPoint(x, bottom)]),
          )
          .map((corner) => corner.matrixTransform(toWedgeSpace))
          .every((corner) => wedge.isPointInFill(corner) || wedge.isPointInStroke(corner));
        return fits ? [] : [label.innerText.replace("\n", " ")];
      });
    });
}

/** Presses a control wherever it is: the key sheet covers the overlay chips. */
function activate(control: Locator): Promise<void> {
  return control.dispatchEvent("click");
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
      const keyChoices = page
        .getByRole("dialog", { name: "Key" })
        .locator('[aria-label="Key"] [role="radio"]');
      await expect(keyChoices).toHaveCount(15);

      const overflows = new Set<string>();
      for (const mode of ["Major", "Minor"]) {
        await choose(page, mode);
        for (const keyChoice of await keyChoices.all()) {
          await activate(keyChoice);
          for (const overlay of OVERLAYS) {
            await activate(page.locator(`[role="radio"][aria-label="${overlay}"]`));
            for (const text of await findOverflowingLabels(page)) overflows.add(text);
          }
        }
      }

      expect([...overflows]).toEqual([]);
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

    const overflows: string[] = [];
    for (const wedge of await getCircle(page)
      .getByRole("button", { name: /^[A-H] / })
      .all()) {
      await activate(wedge);
      overflows.push(...(await findOverflowingLabels(page)));
    }

    expect(overflows).toEqual([]);
  });
}
