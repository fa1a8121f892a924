import type { InitialState } from "@test/initialState";
import { toTuningItems } from "@test/instruments/tunings";
import { openSong, press } from "@test/interactions";
import { type RenderedApp, renderApp } from "@test/renderApp";
import { createSong, toKey } from "@test/songs/createSong";
import { screen } from "@testing-library/react-native";

const C_SHAPE = "C major shape: muted, 3, 2, open, 1, open";

async function renderChordSheet(state: InitialState): Promise<RenderedApp> {
  const app = await renderApp(state);
  await openSong("Harbour Lights");
  await press(/^Verse bar 1:/);
  return app;
}

it("plays a tapped shape", async () => {
  const { services } = await renderChordSheet({ songs: [createSong("C")] });
  const clipCount = services.audio.clips.length;
  await press(C_SHAPE);
  expect(services.audio.clips).toHaveLength(clipCount + 1);
});

it("names the shape under a capo", async () => {
  await renderChordSheet({ songs: [createSong("Eb", { key: toKey("Eb"), capoFret: 3 })] });
  expect(screen.getByText("E♭, capo 3: C shape")).toBeOnTheScreen();
  expect(screen.getByLabelText(C_SHAPE)).toBeOnTheScreen();
});

it("stays at concert pitch under a transposition", async () => {
  await renderChordSheet({ songs: [createSong("C", { transposition: "Bb" })] });
  expect(screen.getByText("C at concert pitch")).toBeOnTheScreen();
  expect(screen.getByLabelText(C_SHAPE)).toBeOnTheScreen();
});

it("says so when the tuning has no shape for the chord", async () => {
  await renderChordSheet({
    songs: [createSong("Db")],
    settings: { instrument: "ukulele", tuningId: "unison" },
    storageItems: toTuningItems({
      id: "unison",
      instrument: "ukulele",
      name: "Unison",
      strings: [60, 60, 60, 60],
    }),
  });
  expect(screen.getByText(/^No playable shape for D♭/)).toBeOnTheScreen();
});

it("is absent for an instrument without shapes", async () => {
  await renderChordSheet({ songs: [createSong("C")], settings: { instrument: "cello" } });
  expect(screen.queryByText(/shape/)).toBeNull();
});
