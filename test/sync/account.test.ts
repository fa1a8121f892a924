import { toSongDraft } from "@/lib/song";
import { SESSION_KEY } from "@/stores/accountStorage";

import { createSong } from "../songs/createSong";
import { InMemoryServer } from "./inMemoryServer";
import { launchDevice, TEST_EMAIL, type TestDevice } from "./testDevice";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function waitForSync() {
  return jest.advanceTimersByTimeAsync(60_000);
}

function addSong(device: TestDevice, title: string) {
  device.songs.getState().createSong(toSongDraft(createSong("C", { title })));
}

function listServerTitles(server: InMemoryServer, email = TEST_EMAIL) {
  return server.listSongs(server.createSession(email).token).map((song) => song.title);
}

async function launchSignedIn() {
  const server = new InMemoryServer();
  const phone = await launchDevice(server);
  const session = server.createSession(TEST_EMAIL);
  addSong(phone, "Original");
  await phone.sync.getState().signIn(TEST_EMAIL, session);
  await waitForSync();
  return { server, phone, token: session.token };
}

describe("status", () => {
  test("is off on a new installation", async () => {
    expect((await launchDevice(new InMemoryServer())).getStatus()).toBe("off");
  });

  test("is synced after a complete round", async () => {
    expect((await launchSignedIn()).phone.getStatus()).toBe("synced");
  });

  test("is syncing from the moment of an edit", async () => {
    const { phone } = await launchSignedIn();
    addSong(phone, "New");
    expect(phone.getStatus()).toBe("syncing");
  });

  test("is syncing while the server is unreachable", async () => {
    const { phone } = await launchSignedIn();
    phone.client.setOnline(false);
    await waitForSync();
    expect(phone.getStatus()).toBe("syncing");
  });

  test("is notSignedIn after a 401", async () => {
    const { server, phone, token } = await launchSignedIn();
    server.endSession(token);
    await waitForSync();
    expect(phone.getStatus()).toBe("notSignedIn");
  });
});

describe("session", () => {
  test("the token is in secure storage only", async () => {
    const { phone, token } = await launchSignedIn();
    expect(phone.secureStorage.items.get(SESSION_KEY)).toContain(token);
    expect(Array.from(phone.storage.items.values()).join()).not.toContain(token);
  });

  test("survives a restart", async () => {
    const { server, phone } = await launchSignedIn();
    const [relaunched] = await Promise.all([launchDevice(server, phone), waitForSync()]);
    expect(relaunched.getStatus()).toBe("synced");
  });

  test("does not survive a reinstall that keeps the keychain", async () => {
    const { server, phone } = await launchSignedIn();
    await launchDevice(server, { secureStorage: phone.secureStorage });
    expect(phone.secureStorage.items.has(SESSION_KEY)).toBe(false);
  });

  test("a backup restored to a new phone is not signed in", async () => {
    const { server, phone } = await launchSignedIn();
    expect((await launchDevice(server, { storage: phone.storage })).getStatus()).toBe(
      "notSignedIn",
    );
  });

  test("a 401 stops all requests", async () => {
    const { server, phone, token } = await launchSignedIn();
    server.endSession(token);
    await waitForSync();
    const pushSong = jest.spyOn(phone.client, "pushSong");
    addSong(phone, "New");
    await waitForSync();
    expect([pushSong.mock.calls.length, jest.getTimerCount()]).toEqual([0, 0]);
  });

  test("nothing is pushed while sync is switched off", async () => {
    const { server, phone } = await launchSignedIn();
    phone.sync.getState().setEnabled(false);
    addSong(phone, "New");
    await waitForSync();
    expect(listServerTitles(server)).toEqual(["Original"]);
  });
});

describe("signing out", () => {
  test("ends the session on the server", async () => {
    const { server, phone, token } = await launchSignedIn();
    await phone.sync.getState().signOut();
    expect(() => server.listSongs(token)).toThrow("unauthorized");
  });

  test("works offline and keeps the songs", async () => {
    const { phone } = await launchSignedIn();
    phone.client.setOnline(false);
    await phone.sync.getState().signOut();
    expect([phone.getStatus(), phone.listTitles()]).toEqual(["off", ["Original"]]);
  });

  test("the same account then receives only the new edits", async () => {
    const { phone } = await launchSignedIn();
    await phone.sync.getState().signOut();
    addSong(phone, "New");
    const pushSong = jest.spyOn(phone.client, "pushSong");
    await phone.signIn();
    await waitForSync();
    expect(pushSong.mock.calls.map(([, change]) => change.song.title)).toEqual(["New"]);
  });

  test("a different account then receives every song", async () => {
    const { server, phone } = await launchSignedIn();
    await phone.sync.getState().signOut();
    await phone.signIn("band@example.com");
    await waitForSync();
    expect(listServerTitles(server, "band@example.com")).toEqual(["Original"]);
  });
});

describe("deleting the account", () => {
  test("empties the server and keeps the local songs", async () => {
    const { server, phone } = await launchSignedIn();
    await phone.sync.getState().deleteAccount();
    await waitForSync();
    expect([listServerTitles(server), phone.listTitles()]).toEqual([[], ["Original"]]);
  });

  test("removes the address from the device", async () => {
    const { phone } = await launchSignedIn();
    await phone.sync.getState().deleteAccount();
    expect(Array.from(phone.storage.items.values()).join()).not.toContain(TEST_EMAIL);
  });

  test("rejects offline and stays signed in", async () => {
    const { phone } = await launchSignedIn();
    phone.client.setOnline(false);
    await expect(phone.sync.getState().deleteAccount()).rejects.toThrow("unreachable");
    expect(phone.sync.getState().isSignedIn).toBe(true);
  });
});
