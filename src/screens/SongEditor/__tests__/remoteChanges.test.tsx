import { openSong, press } from "@test/interactions";
import { advanceTime } from "@test/renderApp";
import { renderSignedInApp, SYNCED_SONG } from "@test/sync/renderSyncApp";
import { screen } from "@testing-library/react-native";

import { setTitle } from "@/lib/song";

async function renameRemotelyWhilePlaying() {
  const { services, otherDevice } = await renderSignedInApp();
  await openSong(SYNCED_SONG.title);
  await press("Play");
  await screen.findByRole("button", { name: "Stop" });
  await advanceTime(1000);
  const track = services.audio.getPlayingTrack();
  otherDevice.songs.getState().editSong(SYNCED_SONG.id, (song) => setTitle(song, "Low Tide"));
  await advanceTime(2000);
  return { services, track };
}

test("a change from another device appears in the open editor", async () => {
  await renameRemotelyWhilePlaying();
  expect(screen.getByText("Low Tide")).toBeOnTheScreen();
});

test("a change from another device leaves the playing track alone", async () => {
  const { services, track } = await renameRemotelyWhilePlaying();
  expect(services.audio.getPlayingTrack()).toBe(track);
});
