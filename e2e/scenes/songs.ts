import { createDemoSongs, getDemoSongId } from "@dev/demoSongs";
import type { Page } from "@playwright/test";
import { createSong, toKey } from "@test/songs/createSong";

import { setSectionLyrics } from "@/lib/song";

import { choose, openSong, press } from "../support/app";
import type { Scene } from "../support/scene";

const songs = createDemoSongs(Date.now());
const LONG_TITLE =
  "The Extraordinarily Long and Winding Ballad of the Last Lighthouse on the Coast!";
const longSong = setSectionLyrics(
  createSong(
    {
      "Pre-chorus with a long name 30": [
        "F#maj7#11/A# C#m7b5/G D#mMaj7 G#7b13/C",
        "Bmaj9 A#m11 | D#m | C#7sus4 C#7 F#",
        "F# | | B | C#",
      ].join("|"),
    },
    { id: getDemoSongId(10), title: LONG_TITLE, key: toKey("F#") },
  ),
  "s1",
  "The lamp turns slow above the bay,\nand every boat comes home today.",
);
const blankSong = createSong("|||||||", { id: getDemoSongId(11), title: "Untitled song 1" });

function createListScene(name: string, open: Scene["open"]): Scene {
  return { name: `songs-${name}`, state: { songs }, open };
}

/** A scene in the editor, reached by pressing the buttons `names` in order. */
function createEditorScene(name: string, ...names: (string | RegExp)[]): Scene {
  return {
    name: `editor${name && `-${name}`}`,
    state: { songs },
    async open(page) {
      await openSong(page, "Harbour Lights");
      for (const buttonName of names) await press(page, buttonName);
    },
  };
}

async function openSongAction(page: Page, action: string): Promise<void> {
  await press(page, "More for Harbour Lights");
  await press(page, action);
}

export const scenes: Scene[] = [
  { name: "songs-empty" },
  createListScene("list", undefined),
  createListScene("no-results", (page) => page.getByRole("searchbox").fill("lighthouse")),
  {
    name: "songs-loading",
    state: {
      songs: Array.from({ length: 100 }, (_, index) =>
        createSong("C | G | Am | F", { id: `idea-${index}`, title: `Idea ${index}` }),
      ),
    },
    async prepare(page) {
      // Stalls the second batch: the storage module awaits whatever `getItem` returns.
      await page.addInitScript(() => {
        const getItem = localStorage.getItem.bind(localStorage);
        let songCount = 0;
        Object.assign(Storage.prototype, {
          getItem: (key: string) =>
            key.startsWith("song.") && ++songCount > 40
              ? new Promise(() => undefined)
              : getItem(key),
        });
      });
    },
    open: (page) => page.getByRole("searchbox").fill("lighthouse"),
  },
  createListScene("new", (page) => press(page, "New song")),
  createListScene("menu", (page) => press(page, "More for Harbour Lights")),
  createListScene("rename", (page) => openSongAction(page, "Rename")),
  createListScene("delete", (page) => openSongAction(page, "Delete")),
  {
    name: "songs-problems",
    state: {
      songs: [{ ...longSong, conflictSourceSongId: getDemoSongId(0) }, blankSong],
      storageItems: { "song.damaged": "{" },
    },
  },
  createEditorScene(""),
  createEditorScene("chord", /^Verse bar 6/),
  createEditorScene("bass", /^Verse bar 2/, /^Bass/),
  createEditorScene("bar-menu", /^Verse bar 8: A/, "More for this bar"),
  createEditorScene("key", /^Key/),
  createEditorScene("tempo", /^BPM/),
  createEditorScene("meter", /^Time signature/),
  createEditorScene("transposition", /^Transposition/),
  createEditorScene("section-menu", "More for Verse"),
  createEditorScene("section-rename", "More for Verse", "Rename"),
  createEditorScene("add-section", "Add section"),
  {
    name: "editor-mode",
    state: { songs },
    async open(page) {
      await openSong(page, "Harbour Lights");
      await press(page, /^Key/);
      await choose(page, "Minor");
    },
  },
  {
    name: "editor-blank-chord",
    state: { songs: [blankSong] },
    async open(page) {
      await openSong(page, blankSong.title);
      await press(page, /^Verse bar 1/);
    },
  },
  {
    name: "editor-long-rename",
    state: { songs: [longSong] },
    async open(page) {
      await openSong(page, LONG_TITLE);
      await press(page, /, rename$/);
    },
  },
  {
    name: "editor-blank",
    state: { songs: [blankSong] },
    open: (page) => openSong(page, blankSong.title),
  },
  { name: "editor-long", state: { songs: [longSong] }, open: (page) => openSong(page, LONG_TITLE) },
  {
    name: "editor-meter-confirmation",
    state: { songs: [longSong] },
    async open(page) {
      await openSong(page, LONG_TITLE);
      await press(page, /^Time signature/);
      await choose(page, /^3\/4/);
    },
  },
  {
    name: "editor-chord-advanced",
    state: { songs: [longSong], settings: { level: "advanced", numbering: "nashville" } },
    async open(page) {
      await openSong(page, LONG_TITLE);
      await press(page, /bar 1: F sharp/);
    },
  },
  {
    name: "editor-read-only",
    state: { songs, billing: { subscription: "expired" } },
    open: (page) => openSong(page, "Paper Boats"),
  },
];
