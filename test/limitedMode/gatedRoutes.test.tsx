import { getChordButton, longPressElement, pressElement } from "@test/circleInteractions";
import { choose, enterText, openSong, openTab, press } from "@test/interactions";
import { advanceTime, type RenderedApp, renderApp, TEST_NOW } from "@test/renderApp";
import { createSong } from "@test/songs/createSong";
import { act, screen } from "@testing-library/react-native";

import type { Song } from "@/lib/song";

const MINUTE_MS = 60_000;

/** "Song 1" was edited last. */
const SONGS = [1, 2, 3, 4, 5].map((number): Song => ({
  ...createSong("C | G", {
    id: `00000000-0000-4000-8000-00000000000${number}`,
    title: `Song ${number}`,
  }),
  updatedAt: new Date(TEST_NOW - number * MINUTE_MS).toISOString(),
}));

function renderExpiredApp() {
  return renderApp({ songs: SONGS, billing: { subscription: "expired" } });
}

async function expireSubscription({ services }: RenderedApp) {
  await services.billing.updateState({ subscription: "expired" });
  act(() => services.appState.setForeground(true));
  await advanceTime(0);
}

function expectPaywall() {
  expect(screen.getByRole("button", { name: "Start trial" })).toBeOnTheScreen();
}

function countSongs({ stores }: RenderedApp) {
  return Object.keys(stores.songs.getState().songs).length;
}

describe("after an expiry with five songs", () => {
  it("opens and plays all five", async () => {
    const app = await renderApp({ songs: SONGS });
    await expireSubscription(app);
    const playedSongIds = [];

    for (const song of SONGS) {
      await openSong(song.title);
      await press("Play");
      await advanceTime(100);
      const { status, songId } = app.stores.playback.getState();
      if (status === "playing") playedSongIds.push(songId);
      await press("Back");
    }

    expect(playedSongIds).toEqual(SONGS.map(({ id }) => id));
  });

  it("edits the song that was edited last", async () => {
    await renderExpiredApp();
    await openSong("Song 1");

    await press("Key C major");
    await choose("D major");

    expect(screen.getByText(/^D major · /)).toBeOnTheScreen();
  });

  it("deletes a read-only song", async () => {
    const app = await renderExpiredApp();

    await press("More for Song 2");
    await press("Delete");
    await press("Delete song");

    expect(countSongs(app)).toBe(4);
  });
});

describe("creating a song", () => {
  it("allows the first one", async () => {
    const app = await renderApp({ billing: { subscription: "none" } });

    await press("Create song");
    await press(/^Blank song/);

    expect(countSongs(app)).toBe(1);
  });

  it("gates New", async () => {
    await renderExpiredApp();

    await press("New song");

    expectPaywall();
  });

  it("gates Duplicate, and duplicates once after the trial starts", async () => {
    const app = await renderExpiredApp();
    await press("More for Song 1");
    await press("Duplicate");
    expect(countSongs(app)).toBe(5);

    await press("Start trial");

    expect(countSongs(app)).toBe(6);
  });

  it("gates a blank song when access ends with the sheet open", async () => {
    const app = await renderApp({ songs: SONGS });
    await press("New song");
    await expireSubscription(app);

    await press(/^Blank song/);

    expectPaywall();
  });

  it("gates a template when access ends in the picker", async () => {
    const app = await renderApp({ songs: SONGS });
    await press("New song");
    await press(/^From a template/);
    await choose("Blues");
    await press(/^12-bar blues,/);
    await expireSubscription(app);

    await press("Create song");

    expectPaywall();
  });

  it("gates an import, and opens the song after the trial starts", async () => {
    const app = await renderApp({ songs: SONGS });
    await press("New song");
    await press(/^Paste chords/);
    await enterText("Chords", "Am | F");
    await advanceTime(1000);
    await expireSubscription(app);
    await press("Create song");

    await press("Start trial");

    expect(await screen.findByRole("button", { name: /bar 1: A minor/ })).toBeOnTheScreen();
  });
});

describe("editing a read-only song", () => {
  it.each([/^Verse bar 1/, "Key C major", /^Add section/])("gates %s", async (buttonName) => {
    await renderExpiredApp();
    await openSong("Song 2");

    await press(buttonName);

    expectPaywall();
  });

  it("gates Rename in the list", async () => {
    await renderExpiredApp();
    await press("More for Song 2");

    await press("Rename");

    expectPaywall();
  });

  it("gates an edit when access ends with its sheet open", async () => {
    const app = await renderApp({ songs: SONGS });
    await openSong("Song 2");
    await press("Key C major");
    await expireSubscription(app);

    await choose("D major");

    expectPaywall();
  });
});

describe("exporting", () => {
  it("opens the export sheet after the trial starts", async () => {
    await renderExpiredApp();
    await openSong("Song 1");
    await press("Export");

    await press("Start trial");

    expect(await screen.findByRole("radio", { name: /^MIDI/ })).toBeOnTheScreen();
  });

  it("creates no file when access ends with the sheet open", async () => {
    const app = await renderApp({ songs: SONGS });
    await openSong("Song 1");
    await press("Export");
    await expireSubscription(app);

    await press(/^Share/);

    expect(app.services.files.writtenFiles).toEqual([]);
  });
});

describe("the view-only Circle and Scales", () => {
  async function pressCircleChord(gesture = pressElement) {
    await openTab("Circle");
    await gesture(getChordButton("F major"));
  }

  async function openMajorScale() {
    await openTab("Scales");
    await press(/^Major,/);
  }

  it.each([
    ["playing a Circle chord", () => pressCircleChord()],
    ["adding a Circle chord", () => pressCircleChord(longPressElement)],
    ["playing a scale", () => openMajorScale().then(() => press(/^Play/))],
    ["playing a scale's note", () => openMajorScale().then(() => press(/string 1, open/))],
    ["playing a scale's chord", () => openMajorScale().then(() => press("D minor", "checkbox"))],
  ])("prompts instead of %s", async (_name, attemptAction) => {
    const { services } = await renderExpiredApp();

    await attemptAction();

    expect(screen.getByRole("heading", { name: "View-only for now" })).toBeOnTheScreen();
    expect([...services.audio.clips, ...services.audio.tracks]).toEqual([]);
  });

  it("plays the chord after the prompt and the Paywall", async () => {
    const { services } = await renderExpiredApp();
    await pressCircleChord();

    await press("See full access");
    await press("Start trial");

    expect(services.audio.clips).toHaveLength(1);
  });

  it("stays on the screen after Not now", async () => {
    await renderExpiredApp();
    await pressCircleChord();

    await press("Not now");

    expect(screen.getByRole("heading", { name: "Circle" })).toBeOnTheScreen();
  });
});
