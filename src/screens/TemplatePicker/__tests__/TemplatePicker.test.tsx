import type { InitialState } from "@test/initialState";
import { choose, press } from "@test/interactions";
import { advanceTime, renderApp } from "@test/renderApp";
import { createSong, toKey } from "@test/songs/createSong";
import { act, screen, within } from "@testing-library/react-native";

import { toSongDraft } from "@/lib/song";

const PREPARATION_MS = 1000;

async function openTemplatePicker(state: InitialState = {}) {
  const app = await renderApp(state);
  await press("New song");
  await press(/^From a template/);
  await choose("Blues");
  return app;
}

async function playTwelveBarBlues() {
  await press("Play 12-bar blues");
  await advanceTime(PREPARATION_MS);
}

function getCard(name: string) {
  return within(screen.getByRole("button", { name: new RegExp(`^${name},`) }));
}

test("the genre filter hides the other genres", async () => {
  await openTemplatePicker();
  expect(screen.queryByText("Four-chord pop")).not.toBeOnTheScreen();
  await choose("All");
  expect(screen.getByText("Four-chord pop")).toBeOnTheScreen();
});

test("the previews start in the Circle's key", async () => {
  await openTemplatePicker({ selection: { key: toKey("E") } });
  expect(getCard("12-bar blues").getByText("B7")).toBeOnTheScreen();
});

test("a minor template takes the chosen tonic", async () => {
  await openTemplatePicker();
  await press("Key, C");
  await choose("G major");
  expect(getCard("Minor blues").getByText(/^G minor/)).toBeOnTheScreen();
});

test("the previews show written pitch under the default transposition", async () => {
  await openTemplatePicker({ settings: { defaultTransposition: "Bb" } });
  expect(getCard("12-bar blues").getByText(/^D major/)).toBeOnTheScreen();
});

test("a template's sheet shows each section", async () => {
  await openTemplatePicker();
  await press(/^8-bar blues,/);
  expect(screen.getByRole("heading", { name: "Verse" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Bridge" })).toBeOnTheScreen();
});

test("a template's sheet returns in the key chosen from it", async () => {
  await openTemplatePicker();
  await press(/^Minor blues,/);
  await press("Key, C minor");
  await choose("F sharp minor");
  expect(screen.getByRole("button", { name: "Key, F sharp minor" })).toBeOnTheScreen();
});

describe("a preview", () => {
  test("plays without storing a song", async () => {
    const { stores } = await openTemplatePicker();
    await playTwelveBarBlues();
    expect(stores.playback.getState().status).toBe("playing");
    expect(stores.songs.getState().songs).toEqual({});
  });

  test("renders again when the key changes", async () => {
    const { services } = await openTemplatePicker();
    await playTwelveBarBlues();
    const trackInC = services.audio.getPlayingTrack();
    await press("Key, C");
    await choose("G major");
    await advanceTime(PREPARATION_MS);
    expect(services.audio.getPlayingTrack()).not.toBe(trackInC);
  });

  test.each([
    ["Stop is pressed", () => press("Stop 12-bar blues")],
    ["the filter changes", () => choose("Pop")],
    ["the screen closes", () => press("Back")],
  ])("stops when %s", async (_, interact) => {
    const { stores } = await openTemplatePicker();
    await playTwelveBarBlues();
    await interact();
    expect(stores.playback.getState().status).toBe("stopped");
  });
});

describe("creating a song", () => {
  test("keeps the template's id, meter, tempo and pattern", async () => {
    const { stores } = await openTemplatePicker();
    await press(/^Slow blues,/);
    await press("Create song");
    expect(Object.values(stores.songs.getState().songs)).toMatchObject([
      {
        title: "Slow blues",
        templateId: "slowBlues",
        timeSignature: "6/8",
        tempo: 76,
        playbackPattern: "repeated",
      },
    ]);
  });

  test("replaces the picker, so Back leads to the song list", async () => {
    await openTemplatePicker();
    await press(/^Slow blues,/);
    await press("Create song");
    await press("Back");
    expect(screen.getByRole("heading", { name: "Songs" })).toBeOnTheScreen();
  });

  test("is refused when limited mode's one song exists by then", async () => {
    const { stores } = await openTemplatePicker({ billing: { subscription: "none" } });
    await press(/^Slow blues,/);
    act(() => void stores.songs.getState().createSong(toSongDraft(createSong("C"))));
    await press("Create song");
    expect(Object.values(stores.songs.getState().songs)).toHaveLength(1);
  });
});
