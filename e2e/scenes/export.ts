import type { Page } from "@playwright/test";
import { createSong } from "@test/songs/createSong";

import { choose, openSong, press } from "../support/app";
import type { Scene } from "../support/scene";

const song = createSong({ Verse: "C | G/B | Am | F", Chorus: "F | G | C | Dm G7" });
const FONT_URL_PATTERN = /\.ttf/;

async function openExportSheet(page: Page): Promise<void> {
  await openSong(page, song.title);
  await press(page, "Export");
}

export const scenes: Scene[] = [
  { name: "export-pdf", state: { songs: [song] }, open: openExportSheet },
  {
    name: "export-midi-transposed",
    state: { songs: [{ ...song, transposition: "Bb" }] },
    async open(page) {
      await openExportSheet(page);
      await choose(page, /^MIDI/);
    },
  },
  {
    name: "export-creating",
    state: { songs: [song] },
    async open(page) {
      await openExportSheet(page);
      // The request for the lead sheet's font stays pending.
      await page.route(FONT_URL_PATTERN, () => undefined);
      await press(page, "Share PDF");
      await page.getByText("Creating file…").waitFor();
    },
  },
  {
    name: "export-failed",
    state: { songs: [song] },
    expectedConsoleError: /Failed to load resource/,
    async open(page) {
      await openExportSheet(page);
      await page.route(FONT_URL_PATTERN, (route) => route.abort());
      await press(page, "Share PDF");
      await page.getByText("Couldn't create file").waitFor();
    },
  },
];
