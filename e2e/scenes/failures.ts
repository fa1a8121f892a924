import { createDemoSongs } from "@dev/demoSongs";
import type { Page } from "@playwright/test";
import { createSong } from "@test/songs/createSong";

import { openSong, press } from "../support/app";
import { showMissingSong } from "../support/missingSong";
import type { Scene } from "../support/scene";

const songs = createDemoSongs(Date.now());

/** Makes every read of the storage item `key` throw, from before the app loads. */
async function failStorageReads(page: Page, key: string): Promise<void> {
  await page.addInitScript((failingKey) => {
    const getItem = localStorage.getItem.bind(localStorage);
    Storage.prototype.getItem = (requestedKey) => {
      if (requestedKey === failingKey) throw new Error("Storage is unreadable");
      return getItem(requestedKey);
    };
  }, key);
}

export const scenes: Scene[] = [
  { name: "startup-failure", prepare: (page) => failStorageReads(page, "settings") },
  {
    name: "songs-load-failed",
    state: { songs: [createSong("C")] },
    prepare: (page) => failStorageReads(page, "recentSongs"),
  },
  {
    name: "crash",
    state: { songs },
    expectedConsoleError: /Rendering failed/,
    async open(page) {
      await page.evaluate(() => {
        String.prototype.normalize = () => {
          throw new Error("Rendering failed");
        };
      });
      await page.getByRole("searchbox").fill("harbour");
      await page.getByRole("searchbox").waitFor({ state: "detached" });
    },
  },
  {
    name: "editor-deleted",
    state: { songs },
    async open(page) {
      await openSong(page, "Harbour Lights");
      await showMissingSong(page.getByRole("button", { name: "Add section" }));
    },
  },
  {
    name: "editor-save-failed",
    state: { songs },
    async open(page) {
      await openSong(page, "Harbour Lights");
      await page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error("Storage is full");
        };
      });
      await press(page, "Add a bar to Verse");
      await page.getByRole("button", { name: "Retry" }).waitFor();
    },
  },
];
