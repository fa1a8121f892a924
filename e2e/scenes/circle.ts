import type { Page } from "@playwright/test";
import type { InitialState } from "@test/initialState";
import { createSong, toKey } from "@test/songs/createSong";

import { getSongKey, type Song } from "@/lib/song";

import { choose, openSong, openTab, press } from "../support/app";
import { addChord, getChordButton, waitForCircleAtRest } from "../support/circle";
import { showMissingSong } from "../support/missingSong";
import type { Scene } from "../support/scene";

const SONG_ID = "00000000-0000-4000-8000-000000000001";

const popSong = createSong(
  {
    Verse: "G | D/F# | Em | C | G | B7 | Em | Am D7",
    Chorus: "Cmaj7 | D | G | Em7 | C | Cm | G",
    Bridge: " | ",
  },
  { id: SONG_ID, key: toKey("G") },
);

const jazzSong = createSong(
  {
    Head: "Ebmaj7 Edim7 | Fm7 F#dim7 | Gm7b5 C7b9 | Fm7 Bb13 | Bbm7 Eb7 | Abmaj7 Db9 | Gm7 C7 | Fm7 Bb7sus4 | Bb7 | Cm7 | F7 | Bb7 | Eb69",
  },
  {
    id: SONG_ID,
    key: toKey("Eb"),
    title: "The last tram home from the harbour on a wet Tuesday",
    transposition: "Bb",
  },
);

function withOpenSong(song: Song, state: InitialState = {}): InitialState {
  return { ...state, songs: [song], selection: { key: getSongKey(song), openSongId: song.id } };
}

function createCircleScene(
  name: string,
  state: InitialState,
  act?: (page: Page) => Promise<void>,
): Scene {
  return {
    name,
    state,
    async open(page) {
      await openTab(page, "Circle");
      await act?.(page);
      await waitForCircleAtRest(page);
    },
  };
}

function createConnectionsScene(
  name: string,
  song: Song,
  act?: (page: Page) => Promise<void>,
): Scene {
  return {
    name,
    state: { songs: [song] },
    async open(page) {
      await openSong(page, song.title);
      await press(page, "Connections");
      await page.getByRole("heading", { name: "Connections" }).waitFor();
      await act?.(page);
    },
  };
}

export const scenes: Scene[] = [
  createCircleScene("circle", withOpenSong(popSong)),
  createCircleScene("circle-no-song", {}),
  createCircleScene("circle-added", {}, async (page) => {
    for (const name of ["C major", "A minor", "F major", "G major"]) await addChord(page, name);
  }),
  createCircleScene("circle-other-key", withOpenSong(popSong), (page) =>
    press(page, "E flat major"),
  ),
  createCircleScene("circle-convert", withOpenSong(popSong), async (page) => {
    await press(page, /^C minor/);
    await press(page, "Move song to C minor");
  }),
  createCircleScene("circle-next", withOpenSong(popSong), (page) => choose(page, "Next")),
  createCircleScene("circle-borrowed", { selection: { key: toKey("C#m") } }, (page) =>
    choose(page, "Borrowed"),
  ),
  createCircleScene("circle-dominants", { settings: { level: "advanced" } }, (page) =>
    choose(page, "Dominants"),
  ),
  createCircleScene("circle-related-keys", { settings: { level: "intermediate" } }, (page) =>
    choose(page, "Related keys"),
  ),
  createCircleScene("circle-path", withOpenSong(popSong), (page) => choose(page, "Path")),
  createCircleScene("circle-path-empty", {}, (page) => choose(page, "Path")),
  createCircleScene("circle-path-long", withOpenSong(jazzSong), (page) => choose(page, "Path")),
  createCircleScene("circle-options", { selection: { key: toKey("F#") } }, (page) =>
    press(page, "Circle options"),
  ),
  createCircleScene(
    "circle-sevenths",
    { selection: { key: toKey("G#m") }, settings: { noteNames: "german", numbering: "nashville" } },
    async (page) => {
      await press(page, "Circle options");
      await choose(page, "Sevenths");
      await press(page, "Close");
      await page.getByRole("dialog").waitFor({ state: "detached" });
    },
  ),
  createCircleScene("circle-limited", { billing: { subscription: "none" } }, async (page) => {
    await getChordButton(page, "F major").click();
    await page.getByRole("dialog").waitFor();
  }),
  createConnectionsScene("connections", popSong, (page) => choose(page, /^7: /)),
  createConnectionsScene("connections-long", jazzSong, (page) => choose(page, /^11: /)),
  createConnectionsScene("connections-list", popSong, (page) =>
    page.getByRole("button", { name: /^A minor to D seven/ }).scrollIntoViewIfNeeded(),
  ),
  createConnectionsScene("connections-playing", popSong, async (page) => {
    await press(page, "Play");
    await page.getByRole("radio", { name: /^2: /, checked: true }).waitFor();
  }),
  createConnectionsScene("connections-empty", popSong, (page) => choose(page, "Bridge")),
  createConnectionsScene("connections-deleted", popSong, (page) =>
    showMissingSong(page.getByRole("heading", { name: "Connections" })),
  ),
];
