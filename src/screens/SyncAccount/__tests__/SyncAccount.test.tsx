import { openTab, press } from "@test/interactions";
import { advanceTime } from "@test/renderApp";
import { renderSignedInApp, SYNCED_SONG } from "@test/sync/renderSyncApp";
import { TEST_EMAIL } from "@test/sync/testDevice";
import { act, screen } from "@testing-library/react-native";

import { setTitle } from "@/lib/song";
import { SyncError } from "@/lib/sync";

async function openSyncAccount() {
  const app = await renderSignedInApp();
  await openTab("Settings");
  await press(/^Account/);
  return app;
}

test("shows the account and that it is synced", async () => {
  await openSyncAccount();
  expect(screen.getByText(TEST_EMAIL)).toBeOnTheScreen();
  expect(screen.getByText("Synced")).toBeOnTheScreen();
});

test("Sync now without a connection says that the songs are safe", async () => {
  const { client } = await openSyncAccount();
  jest.spyOn(client, "pullSongs").mockRejectedValue(new SyncError("unreachable"));
  await press("Sync now");
  expect(screen.getByText(/Can't sync right now/)).toBeOnTheScreen();
});

test("a session that the server ended offers to sign in again", async () => {
  const { otherDevice } = await openSyncAccount();
  await act(() => otherDevice.sync.getState().deleteAccount());
  await advanceTime(0);
  expect(screen.getByText("Not signed in to cloud account")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

describe("Sign out", () => {
  test("turns sync off and keeps the songs", async () => {
    const { stores } = await openSyncAccount();
    await press("Sign out");
    await press("Sign out of this device");
    expect(screen.getByText("Sync off")).toBeOnTheScreen();
    expect(stores.songs.getState().songs).toHaveProperty([SYNCED_SONG.id]);
  });

  test("can be cancelled", async () => {
    await openSyncAccount();
    await press("Sign out");
    await press("Cancel");
    expect(screen.getByText("Synced")).toBeOnTheScreen();
  });

  test("warns of changes that have not been uploaded", async () => {
    const { client, stores } = await openSyncAccount();
    client.setOnline(false);
    act(() => stores.songs.getState().editSong(SYNCED_SONG.id, (song) => setTitle(song, "New")));
    await press("Sign out");
    expect(await screen.findByText(/1 song has changes/)).toBeOnTheScreen();
  });
});

describe("Delete account", () => {
  test("empties the account and keeps the songs", async () => {
    const { server, stores } = await openSyncAccount();
    await press("Delete account");
    await press("Delete for good");
    expect(server.listSongs(server.createSession(TEST_EMAIL).token)).toEqual([]);
    expect(stores.songs.getState().songs).toHaveProperty([SYNCED_SONG.id]);
  });

  test("without a connection says so", async () => {
    const { client } = await openSyncAccount();
    client.setOnline(false);
    await press("Delete account");
    await press("Delete for good");
    expect(screen.getByRole("alert")).toHaveTextContent(/No connection/);
  });

  test("with an ended session says that it did not happen", async () => {
    const { client } = await openSyncAccount();
    jest.spyOn(client, "deleteAccount").mockRejectedValue(new SyncError("unauthorized"));
    await press("Delete account");
    await press("Delete for good");
    expect(await screen.findByText(/Your account wasn't deleted/)).toBeOnTheScreen();
  });
});
