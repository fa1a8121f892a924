import type { Page } from "@playwright/test";
import { createSong, toKey } from "@test/songs/createSong";

import { openSong, press, waitForStableLayout } from "../support/app";
import type { Scene } from "../support/scene";

const SONG = createSong("Eb | Cm7 | Ab | Bb7 | Gm | Eb/G", { key: toKey("Eb") });
const SONG_WITH_CAPO = { ...SONG, capoFret: 3 };

async function openCapoSheet(page: Page): Promise<void> {
  await openSong(page, SONG.title);
  await press(page, /^Capo/);
}

async function openChordShapes(page: Page): Promise<void> {
  await openSong(page, SONG.title);
  await press(page, /^Verse bar 1:/);
  await waitForStableLayout(page);
  await page.getByRole("radiogroup", { name: "Root" }).hover();
  await page.mouse.wheel(0, 2000);
}

export const scenes: Scene[] = [
  { name: "capo-sheet-suggestion", state: { songs: [SONG] }, open: openCapoSheet },
  { name: "capo-sheet-applied", state: { songs: [SONG_WITH_CAPO] }, open: openCapoSheet },
  { name: "chord-shapes-guitar", state: { songs: [SONG_WITH_CAPO] }, open: openChordShapes },
  {
    name: "chord-shapes-ukulele-left-handed",
    state: {
      songs: [SONG],
      settings: { instrument: "ukulele", tuningId: "ukulele-standard", leftHanded: true },
    },
    open: openChordShapes,
  },
];
