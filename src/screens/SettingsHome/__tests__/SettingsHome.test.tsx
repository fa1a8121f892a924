import type { InitialState } from "@test/initialState";
import { choose, openSong, openTab, press, selectSegment } from "@test/interactions";
import { advanceTime, renderApp } from "@test/renderApp";
import { createSong, toKey } from "@test/songs/createSong";
import { fireEvent, screen } from "@testing-library/react-native";

import { THEMES } from "@/themes";

const SONG = createSong("Bb | Gm", { key: toKey("Bb") });

async function openSettings(state?: InitialState) {
  const app = await renderApp(state);
  await openTab("Settings");
  return app;
}

it("shows the new instrument's standard tuning", async () => {
  await openSettings({ settings: { tuningId: "guitar-dadgad" } });

  await press("Instrument, Guitar");
  await choose(/^Violin/);

  expect(screen.getByRole("button", { name: "Tuning, Standard" })).toBeOnTheScreen();
});

it("changes the tuning", async () => {
  const { stores } = await openSettings();

  await press("Tuning, Standard");
  await choose(/^Open G/);

  expect(stores.settings.getState().tuningId).toBe("guitar-open-g");
});

it("has no tuning or handedness for the piano", async () => {
  await openSettings({ settings: { instrument: "piano" } });

  expect(screen.queryByText("Tuning")).toBeNull();
  expect(screen.queryByText("Left-handed")).toBeNull();
});

it("turns on left-hand mode", async () => {
  const { stores } = await openSettings();

  fireEvent(screen.getByRole("switch", { name: "Left-handed" }), "valueChange", true);
  await advanceTime(0);

  expect(stores.settings.getState().leftHanded).toBe(true);
});

it("changes the level", async () => {
  await openSettings();

  await press("Level, Beginner");
  await choose(/^Advanced/);

  expect(screen.getByRole("button", { name: "Level, Advanced" })).toBeOnTheScreen();
});

it("applies German note names to a screen that is already open", async () => {
  await openSettings({ songs: [SONG] });

  await selectSegment("Note names", "B H");
  await openTab("Songs");

  expect(screen.getByText(/^B major/)).toBeOnTheScreen();
});

it("applies Nashville numbers in the editor", async () => {
  await openSettings({ songs: [SONG] });

  await selectSegment("Numbers", "1 4 5");
  await openTab("Songs");
  await openSong(SONG.title);

  expect(screen.getByText("6m")).toBeOnTheScreen();
});

it("applies the default transposition to Theory", async () => {
  await openSettings();

  await press("Transposition, Concert");
  await choose(/^B♭ instrument/);
  await openTab("Theory");

  expect(screen.getByRole("button", { name: "Key D major" })).toBeOnTheScreen();
});

it("applies the theme at once", async () => {
  await openSettings();

  await press("Theme, Automatic");
  await choose(/^Dark/);

  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({
    color: THEMES.dark.colors.text,
  });
});

it.each([
  ["none", "Limited"],
  ["trial", "Trial, 7 days left"],
  ["active", "Active"],
  ["expired", "Ended"],
] as const)("summarises the subscription %s as %s", async (subscription, expectedSummary) => {
  await openSettings({ billing: { subscription } });

  expect(
    screen.getByRole("button", { name: `Subscription, ${expectedSummary}` }),
  ).toBeOnTheScreen();
});
