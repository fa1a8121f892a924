import { readFileSync } from "node:fs";

import { expect, test } from "@playwright/test";
import { Midi } from "@tonejs/midi";

import { choose, launchApp, press } from "./support/app";
import { printPdf, shareLeadSheet } from "./support/leadSheet";

const MINOR_STANDARD = `Title: November Rain Check
[A]
|: Cm7 | F7 | Bbmaj7 | Ebmaj7 |
| Am7b5 | D7b9 | Gm6 | Gm6 :|
[B]
| Aø7 | D7(b9) | Gm | Gm |
| C-7 | F7 | BbΔ | EbΔ |
[C]
| Am7b5 | D7 | Gm7 C7 | Fm7 Bb7 |
| Eb7 | Am7b5 D7 | Gm6 | % |`;

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await press(page, "Create song");
});

test("a blues in A is played, moved to E♭ and exported as MIDI and PDF", async ({ page }) => {
  await press(page, /^From a template/);
  await press(page, "Key, C");
  await choose(page, "A major");
  await press(page, /^12-bar blues,/);
  await press(page, "Create song");
  await press(page, "Play");
  await expect(page.getByText(/^Verse · bar \d+ of 12$/)).toBeVisible();

  await press(page, "Key A major");
  await choose(page, "E flat major");
  await press(page, "Close");
  await press(page, "Export");
  await choose(page, /^MIDI/);
  const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Share MIDI")]);
  await choose(page, /^PDF/);
  const { pageTexts } = await printPdf(await shareLeadSheet(page));

  const bassTrack = new Midi(readFileSync(await download.path())).tracks.at(-1);
  expect(bassTrack?.notes[0]?.name).toBe("D#2");
  expect(pageTexts[0]?.split(/\s/)).toEqual(expect.arrayContaining(["E♭7", "A♭7", "B♭7"]));
});

test("a 32-bar standard in G minor is pasted and printed for a B♭ instrument", async ({ page }) => {
  await press(page, /^Paste chords/);
  await page.getByRole("textbox", { name: "Chords" }).fill(MINOR_STANDARD);
  await expect(page.getByRole("button", { name: /^Key.*G minor/ })).toBeVisible();
  await press(page, "Create song");
  await expect(page.getByText(/^32 bars/)).toBeVisible();

  await press(page, "Export");
  await choose(page, /^B( flat|♭)/);
  const { pageTexts } = await printPdf(await shareLeadSheet(page));

  expect(pageTexts).toHaveLength(1);
  expect(pageTexts[0]).toContain("A minor");
  expect(pageTexts[0]?.replaceAll(/\s+/g, " ")).toContain("Am7 D7 Gm7 C7");
});
