import type { Page } from "@playwright/test";
import { createSong, toKey } from "@test/songs/createSong";

import { choose, openSong, press, waitForStableLayout } from "../support/app";
import type { Scene } from "../support/scene";

const CHARTS = {
  Verse: "G | D/F# | Em | C | G | B7 | Em | Am D7",
  Chorus: "Cmaj7 | D | G | Em7 | C | Cm | G",
};
/** Slow, so that a chord is still sounding when the scene is captured. */
const DRAFT = { key: toKey("G"), tempo: 40 };
const song = createSong(CHARTS, DRAFT);
const blues = createSong("A7 | A7 | A7 | A7 | D7 | D7 | A7 | A7 | E7 | D7 | A7 | E7", {
  ...DRAFT,
  key: toKey("A"),
});
const pianist = { instrument: "piano", tuningId: "piano-standard" } as const;

async function playSong(page: Page): Promise<void> {
  await press(page, "Play");
  await page.getByText(/ · bar \d/).waitFor();
}

async function openAndPlay(page: Page): Promise<void> {
  await openSong(page, song.title);
  await playSong(page);
}

async function openPractice(page: Page): Promise<void> {
  await openSong(page, song.title);
  await press(page, "Practice options");
  await waitForStableLayout(page);
}

async function closePractice(page: Page): Promise<void> {
  await press(page, "Close");
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

async function showScale(page: Page): Promise<void> {
  await openPractice(page);
  await press(page, "Show scale", "switch");
}

async function playWithScale(page: Page): Promise<void> {
  await showScale(page);
  await closePractice(page);
  await playSong(page);
}

export const scenes: Scene[] = [
  { name: "playback-piano", state: { songs: [song], settings: pianist }, open: openAndPlay },
  { name: "playback-guitar", state: { songs: [song] }, open: openAndPlay },
  {
    name: "playback-long-names",
    state: {
      songs: [
        createSong(
          { "Instrumental before last verse": "F#m7b5/C | Bbmaj7#11", Outro: "G" },
          { ...DRAFT, capoFret: 3 },
        ),
      ],
    },
    open: openAndPlay,
  },
  { name: "playback-practice", state: { songs: [song] }, open: openPractice },
  { name: "playback-practice-scale", state: { songs: [blues] }, open: showScale },
  {
    name: "playback-section-loop",
    state: { songs: [song] },
    async open(page) {
      await openPractice(page);
      await choose(page, "70%");
      await choose(page, "Chorus");
      await closePractice(page);
    },
  },
  {
    name: "playback-count-in",
    state: { songs: [song] },
    async open(page) {
      await openPractice(page);
      await press(page, "Count-in", "switch");
      await closePractice(page);
      await press(page, "Play");
      await page.getByText("Count-in").waitFor();
    },
  },
  { name: "playback-scale-guitar", state: { songs: [song] }, open: playWithScale },
  {
    name: "playback-scale-blues-left-handed",
    state: { songs: [blues], settings: { leftHanded: true } },
    open: playWithScale,
  },
  {
    name: "playback-scale-piano",
    state: { songs: [song], settings: pianist },
    open: playWithScale,
  },
  {
    name: "playback-no-chords",
    state: { songs: [createSong(" | | | ")] },
    async open(page) {
      await openSong(page, song.title);
      await press(page, "Play");
      await page.getByText(/^Nothing to play yet/).waitFor();
    },
  },
];
