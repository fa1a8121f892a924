import { advanceTime } from "@test/renderApp";
import { createSong } from "@test/songs/createSong";
import { renderSyncApp } from "@test/sync/renderSyncApp";
import { TEST_EMAIL } from "@test/sync/testDevice";
import { screen } from "@testing-library/react-native";

test("the song list shows how far a first download is", async () => {
  const { server, client, stores } = await renderSyncApp();
  const session = server.createSession(TEST_EMAIL);
  const version = { deviceId: "tablet", vector: { tablet: 1 } };
  for (let index = 0; index < 199; index += 1) {
    server.pushSong(session.token, { song: createSong("C", { id: `song-${index}` }), version });
  }
  jest
    .spyOn(client, "pullSongs")
    .mockImplementation(async ({ token }, position) =>
      position.since === 0 ? server.pullSongs(token, position) : new Promise(() => undefined),
    );

  void stores.sync.getState().signIn(TEST_EMAIL, session);
  await advanceTime(0);

  expect(screen.getByText("100 songs downloaded")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 50 });
});
