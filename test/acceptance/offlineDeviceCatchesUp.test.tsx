import { advanceTime } from "@test/renderApp";
import { renderSignedInApp, SYNCED_SONG } from "@test/sync/renderSyncApp";
import { screen } from "@testing-library/react-native";

import { setTitle } from "@/lib/song";

const MINUTE_MS = 60_000;

test("a device that was offline shows the new title within a minute of coming online", async () => {
  const { client, otherDevice } = await renderSignedInApp();
  client.setOnline(false);
  otherDevice.songs.getState().editSong(SYNCED_SONG.id, (song) => setTitle(song, "Low Tide"));
  // Long enough for the retry delay to reach its maximum.
  await advanceTime(5 * MINUTE_MS);
  expect(screen.getByText(SYNCED_SONG.title)).toBeOnTheScreen();

  client.setOnline(true);
  await advanceTime(MINUTE_MS);

  expect(screen.getByText("Low Tide")).toBeOnTheScreen();
});
