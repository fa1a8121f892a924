import { choose, openSong, press } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { createSong } from "@test/songs/createSong";
import { act, screen, waitFor } from "@testing-library/react-native";

import type { Song } from "@/lib/song";

const BAR_SECONDS = 2;
const song = createSong(
  { Verse: "C | Am | F | G", Chorus: "Dm | G7 | C", Bridge: "F | F" },
  { tempo: 120 },
);

async function renderConnections(shownSong: Song = song) {
  const app = await renderApp({ songs: [shownSong] });
  await openSong(shownSong.title);
  await press("Connections");
  return app;
}

it("shows a change's root motion, shared notes and voices", async () => {
  await renderConnections();

  expect(screen.getByText("Down a minor third")).toBeOnTheScreen();
  expect(screen.getByText("C, E")).toBeOnTheScreen();
  expect(screen.getByLabelText("G rises 2 semitones to A")).toBeOnTheScreen();
});

it("shows the change into a chosen chord, and plays the chord", async () => {
  const { services } = await renderConnections();

  await choose("3: F major, four");

  expect(screen.getByRole("heading", { name: "A minor to F major" })).toBeOnTheScreen();
  expect(services.audio.clips).toHaveLength(1);
});

it("draws arrows for the shown change and the next one only", async () => {
  await renderConnections();

  expect(screen.getAllByTestId("circle-arrow", { includeHiddenElements: true })).toHaveLength(2);
});

it("names a half cadence at the end of a phrase", async () => {
  await renderConnections();

  await press(/^F major to G major, Half cadence/);

  expect(screen.getByText(/pauses on the dominant/)).toBeOnTheScreen();
});

it("names an authentic cadence and its ii–V–I in another section", async () => {
  await renderConnections();

  await choose("Chorus");

  expect(
    screen.getByRole("button", { name: /^G seven to C major, Authentic cadence, two five one/ }),
  ).toBeOnTheScreen();
});

it("follows playback into the next section", async () => {
  const { services } = await renderConnections();
  await press("Play");
  const track = await waitFor(() => services.audio.getPlayingTrack());

  act(() => track.reportProgress(5.5 * BAR_SECONDS));

  expect(screen.getByRole("radio", { name: "2: G seven, five" })).toBeChecked();
});

it("stays on the sounding chord after Stop", async () => {
  const { services } = await renderConnections();
  await press("Play");
  const track = await waitFor(() => services.audio.getPlayingTrack());
  act(() => track.reportProgress(2.5 * BAR_SECONDS));

  await press("Stop");

  expect(screen.getByRole("radio", { name: "3: F major, four" })).toBeChecked();
});

it("names the notes at written pitch under a transposition", async () => {
  await renderConnections(createSong("C | Am", { transposition: "Bb" }));

  expect(screen.getByText("D, F♯")).toBeOnTheScreen();
});

it("explains a section that has no change", async () => {
  await renderConnections();

  await choose("Bridge");

  expect(screen.getByText(/Put two different chords in Bridge/)).toBeOnTheScreen();
});

it("says so when the song has been deleted", async () => {
  const { stores } = await renderConnections();

  act(() => stores.songs.getState().deleteSong(song.id));

  expect(screen.getByRole("heading", { name: "This song is gone" })).toBeOnTheScreen();
});
