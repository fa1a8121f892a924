import { expect, test } from "@playwright/test";
import { createSong } from "@test/songs/createSong";

import { choose, launchApp, openSong, press } from "./support/app";

const song = createSong({ Verse: "C | F", Chorus: "Am | G" }, { tempo: 120 });

test("a song plays through, and keeps playing when one section is looped", async ({ page }) => {
  await launchApp(page, { songs: [song] });
  await openSong(page, song.title);

  await press(page, "Play");
  await expect(page.getByText("Chorus · bar 2 of 2")).toBeVisible({ timeout: 30_000 });

  await press(page, "Practice options");
  await choose(page, "Verse");
  await press(page, "Close");
  await expect(page.getByText("Verse · bar 2 of 2")).toBeVisible({ timeout: 30_000 });

  await press(page, "Stop");
  await expect(page.getByText("2 bars · 0:04")).toBeVisible();
});
