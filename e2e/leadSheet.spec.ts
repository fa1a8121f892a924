import { expect, type Page, test } from "@playwright/test";
import { createSong } from "@test/songs/createSong";

import { PAGE_MARGIN, PAPER_DIMENSIONS } from "@/lib/export";
import { WEBKIT_PRINT_SCALE } from "@/lib/export/leadSheet/metrics";
import type { Song } from "@/lib/song";

import { launchApp, openSong, press } from "./support/app";
import { printPdf, shareLeadSheet } from "./support/leadSheet";

const WIDEST_BAR = "F#m7b5/C Bbmaj7#11/F Ebmadd9/Gb Ab9sus4/Db";

function createSongOfSections(barCounts: number[], bar: string): Song {
  const charts = barCounts.map((barCount, index) => [
    `Part ${index + 1}`,
    Array(barCount).fill(bar).join("|"),
  ]);
  return createSong(Object.fromEntries(charts));
}

/** Exports `song` with numerals, and returns a tab that shows the exported HTML. */
async function openLeadSheet(page: Page, song: Song): Promise<Page> {
  await launchApp(page, { songs: [song] });
  await openSong(page, song.title);
  await press(page, "Export");
  await press(page, "Roman numerals", "switch");
  return shareLeadSheet(page);
}

test("a song prints as one A4 page with its title and chord symbols", async ({ page }) => {
  const song = createSong("C | Am7 | Bb | D/F#", { title: '<b>AC/DC</b> "live"' });
  const { info, pageTexts } = await printPdf(await openLeadSheet(page, song));

  expect(info).toMatch(/Pages: +1\n/);
  expect(info).toContain("(A4)");
  expect(pageTexts[0]).toContain(song.title);
  expect(pageTexts[0]?.split(/\s/)).toEqual(expect.arrayContaining(["C", "Am7", "B♭", "D/F♯"]));
});

test("a page break never falls inside a section's bars", async ({ page }) => {
  const song = createSongOfSections(Array(20).fill(16), "Am7");
  const { pageTexts } = await printPdf(await openLeadSheet(page, song));

  expect(pageTexts.length).toBeGreaterThan(1);
  for (const text of pageTexts) {
    const sectionCount = text.split("Part").length - 1;
    expect(text.match(/Am7/g)).toHaveLength(16 * sectionCount);
    expect(text.match(/vi7/g)).toHaveLength(16 * sectionCount);
  }
});

test("the widest chords stay inside their row", async ({ page }) => {
  const tab = await openLeadSheet(page, createSongOfSections([4], WIDEST_BAR));
  // The narrowest printable area: A4 on iOS, in CSS pixels.
  const printableWidth = (PAPER_DIMENSIONS.a4.width - 2 * PAGE_MARGIN) / 0.75 / WEBKIT_PRINT_SCALE;
  await tab.setViewportSize({ width: Math.round(printableWidth), height: 800 });
  await tab.emulateMedia({ media: "print" });
  const row = await tab.locator(".row").boundingBox();
  const lastBar = await tab.locator(".bar").last().boundingBox();

  expect(lastBar!.x + lastBar!.width).toBeCloseTo(row!.x + row!.width, 0);
});

test.describe("in the United States", () => {
  test.use({ locale: "en-US" });

  test("48 bars in six uneven sections fit one Letter page, on Android and iOS", async ({
    page,
  }) => {
    // These lengths need 16 rows, the most that 48 bars in six sections can.
    const tab = await openLeadSheet(page, createSongOfSections([9, 9, 9, 9, 5, 7], "Dm7 G7"));

    for (const scale of [1, WEBKIT_PRINT_SCALE]) {
      const { info } = await printPdf(tab, scale);
      expect(info).toMatch(/Pages: +1\n/);
      expect(info).toContain("(letter)");
    }
  });
});
