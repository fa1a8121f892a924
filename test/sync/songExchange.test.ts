import { setTitle, toSongDraft } from "@/lib/song";
import { SyncError, type SyncProgress } from "@/lib/sync";

import { createFakeStorage } from "../fakes/storage";
import { createSong } from "../songs/createSong";
import { InMemoryServer, type InMemoryServerOptions } from "./inMemoryServer";
import { launchDevice, TEST_EMAIL, type TestDevice } from "./testDevice";

const DAY_MS = 24 * 60 * 60 * 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function waitForSync() {
  return jest.advanceTimersByTimeAsync(60_000);
}

function addSong(device: TestDevice, title: string) {
  return device.songs.getState().createSong(toSongDraft(createSong("C", { title }))).id;
}

function rename(device: TestDevice, songId: string, title: string) {
  device.songs.getState().editSong(songId, (song) => setTitle(song, title));
}

/** Two signed-in devices that both hold one song, "Original". */
async function launchPair(options?: InMemoryServerOptions) {
  const server = new InMemoryServer(options);
  const [phone, tablet] = [await launchDevice(server), await launchDevice(server)];
  const songId = addSong(phone, "Original");
  await phone.signIn();
  await tablet.signIn();
  await waitForSync();
  return { server, phone, tablet, songId };
}

describe("two devices", () => {
  test("an edit arrives by event, before any poll", async () => {
    const { phone, tablet, songId } = await launchPair();
    rename(phone, songId, "Edited");
    await jest.advanceTimersByTimeAsync(1000);
    expect(tablet.listTitles()).toEqual(["Edited"]);
  });

  test("a deletion arrives", async () => {
    const { phone, tablet, songId } = await launchPair();
    phone.songs.getState().deleteSong(songId);
    await waitForSync();
    expect(tablet.listTitles()).toEqual([]);
  });

  test("concurrent edits are both kept", async () => {
    const { phone, tablet, songId } = await launchPair();
    rename(phone, songId, "Phone");
    rename(tablet, songId, "Tablet");
    await waitForSync();
    expect([phone.listTitles(), tablet.listTitles()]).toEqual([
      ["Phone", "Tablet"],
      ["Phone", "Tablet"],
    ]);
  });

  test("undo does not revert a change from the other device", async () => {
    const { phone, tablet, songId } = await launchPair();
    rename(phone, songId, "Phone");
    await waitForSync();
    rename(tablet, songId, "Tablet");
    await waitForSync();
    phone.songs.getState().undo(songId);
    expect(phone.listTitles()).toEqual(["Tablet"]);
  });

  test("the echo of an own edit leaves the song object and its undo history alone", async () => {
    const { phone, songId } = await launchPair();
    rename(phone, songId, "Phone");
    const { songs, history } = phone.songs.getState();
    await waitForSync();
    expect(phone.songs.getState().songs).toBe(songs);
    expect(phone.songs.getState().history).toBe(history);
  });

  test("returning to the foreground pulls at once", async () => {
    const { phone, tablet, songId } = await launchPair();
    tablet.appState.setForeground(false);
    rename(phone, songId, "Edited");
    await waitForSync();
    tablet.appState.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(tablet.listTitles()).toEqual(["Edited"]);
  });

  test("a device that missed a purged tombstone drops the song", async () => {
    const { server, phone, tablet, songId } = await launchPair();
    tablet.client.setOnline(false);
    phone.songs.getState().deleteSong(songId);
    await waitForSync();
    jest.setSystemTime(Date.now() + 31 * DAY_MS);
    server.purgeTombstones();
    tablet.client.setOnline(true);
    await waitForSync();
    expect(tablet.listTitles()).toEqual([]);
  });

  test("a synced tombstone leaves storage after 30 days", async () => {
    const { server, phone, songId } = await launchPair();
    phone.songs.getState().deleteSong(songId);
    await waitForSync();
    jest.setSystemTime(Date.now() + 31 * DAY_MS);
    await launchDevice(server, phone);
    await waitForSync();
    expect(phone.storage.items.has(`song.${songId}`)).toBe(false);
  });

  test("a restored database receives the edits that it lost", async () => {
    const { server, phone, songId } = await launchPair();
    const backup = server.createBackup();
    rename(phone, songId, "Edited");
    await waitForSync();
    server.restoreBackup(backup);
    phone.sync.getState().syncNow();
    await waitForSync();
    const { token } = server.createSession(TEST_EMAIL);
    expect(server.listSongs(token).map((song) => song.title)).toEqual(["Edited"]);
  });

  test("an edit is not pushed before it is in storage", async () => {
    const { phone, tablet, songId } = await launchPair();
    phone.storage.failsWrites = true;
    rename(phone, songId, "Edited");
    await waitForSync();
    expect(tablet.listTitles()).toEqual(["Original"]);
  });

  test("a pull leaves an unreadable record untouched", async () => {
    const { server, songId } = await launchPair();
    const storage = createFakeStorage({ [`song.${songId}`]: '{"formatVersion":2}' });
    await (await launchDevice(server, { storage })).signIn();
    await waitForSync();
    expect(storage.items.get(`song.${songId}`)).toBe('{"formatVersion":2}');
  });
});

describe("a song over the quota", () => {
  async function exceedQuota() {
    const pair = await launchPair({ maxSongCount: 1 });
    const refusedSongId = addSong(pair.phone, "Refused");
    await waitForSync();
    return { ...pair, refusedSongId };
  }

  test("is marked", async () => {
    const { phone, refusedSongId } = await exceedQuota();
    expect(phone.songs.getState().refusedSongIds).toEqual([refusedSongId]);
  });

  test("keeps the status from reading synced", async () => {
    expect((await exceedQuota()).phone.getStatus()).toBe("syncing");
  });

  test("blocks no other song", async () => {
    const { phone, tablet, songId } = await exceedQuota();
    rename(phone, songId, "Edited");
    await waitForSync();
    expect(tablet.listTitles()).toEqual(["Edited"]);
  });

  test("loses its mark once there is room", async () => {
    const { phone, songId } = await exceedQuota();
    phone.songs.getState().deleteSong(songId);
    await waitForSync();
    expect(phone.songs.getState().refusedSongIds).toEqual([]);
  });
});

describe("a pulled song that fails validation", () => {
  /** The phone retitles the song "Newer", which stands for content that the tablet cannot read. */
  async function pullInvalidSong() {
    const pair = await launchPair();
    jest.spyOn(pair.tablet.client, "pullSongs").mockImplementation(async ({ token }, position) => {
      const page = pair.server.pullSongs(token, position);
      if (page.type !== "page") return page;
      const invalidChanges = page.changes.filter(({ song }) => song.title === "Newer");
      return {
        ...page,
        changes: page.changes.filter((change) => !invalidChanges.includes(change)),
        skippedSongIds: invalidChanges.map(({ song }) => song.id),
      };
    });
    rename(pair.phone, pair.songId, "Newer");
    await waitForSync();
    return pair;
  }

  test("blocks no other song", async () => {
    const { phone, tablet } = await pullInvalidSong();
    addSong(phone, "Second");
    await waitForSync();
    expect(tablet.listTitles()).toContain("Second");
  });

  test("keeps the status from reading synced", async () => {
    expect((await pullInvalidSong()).tablet.getStatus()).toBe("syncing");
  });

  test("is no longer counted after a valid edit", async () => {
    const { phone, tablet, songId } = await pullInvalidSong();
    rename(phone, songId, "Valid");
    await waitForSync();
    expect(tablet.getStatus()).toBe("synced");
  });

  test("keeps its local copy through a pull from 0", async () => {
    const { server, tablet } = await pullInvalidSong();
    server.restoreBackup(server.createBackup());
    tablet.sync.getState().syncNow();
    await waitForSync();
    expect(tablet.listTitles()).toEqual(["Original"]);
  });

  test("is not overwritten by an edit of the local copy", async () => {
    const { phone, tablet, songId } = await pullInvalidSong();
    rename(tablet, songId, "Tablet");
    await waitForSync();
    expect(phone.listTitles()).toEqual(["Newer", "Tablet"]);
  });

  test("arrives at the launch of an app version that can read it", async () => {
    const { server, tablet } = await pullInvalidSong();
    const [updated] = await Promise.all([launchDevice(server, tablet), waitForSync()]);
    expect(updated.listTitles()).toEqual(["Newer"]);
  });
});

describe("a first sync of 1,000 songs", () => {
  async function launchWithLibrary() {
    const server = new InMemoryServer();
    const phone = await launchDevice(server);
    for (let index = 0; index < 1000; index += 1) addSong(phone, `Song ${index}`);
    return { server, phone };
  }

  async function launchAfterUpload() {
    const { server, phone } = await launchWithLibrary();
    await phone.signIn();
    await waitForSync();
    return { server, tablet: await launchDevice(server) };
  }

  /** Relaunches `device` and returns it with its requests observed from the first one. */
  async function relaunch(server: InMemoryServer, device: TestDevice) {
    device.client.setOnline(false);
    const pushSong = jest.spyOn(server, "pushSong").mockClear();
    const pullSongs = jest.spyOn(server, "pullSongs").mockClear();
    const [relaunched] = await Promise.all([launchDevice(server, device), waitForSync()]);
    return { relaunched, pushSong, pullSongs };
  }

  test("reports each page as progress", async () => {
    const { tablet } = await launchAfterUpload();
    const reports = new Set<SyncProgress>();
    tablet.sync.subscribe(({ progress }) => progress && reports.add(progress));
    await tablet.signIn();
    await waitForSync();
    expect(Array.from(reports)).toEqual(
      [1, 2, 3, 4, 5, 6, 7, 8, 9].map((pageCount) => ({
        direction: "pull",
        songCount: pageCount * 100,
        fraction: pageCount / 10,
      })),
    );
  });

  test("resumes a download at the page after the last saved one", async () => {
    const { server, tablet } = await launchAfterUpload();
    jest.spyOn(tablet.client, "pullSongs").mockImplementation(async ({ token }, position) => {
      if (position.since >= 400) throw new SyncError("unreachable");
      return server.pullSongs(token, position);
    });
    await tablet.signIn();
    await waitForSync();
    const { relaunched, pullSongs } = await relaunch(server, tablet);
    expect(pullSongs.mock.calls[0]?.[1]).toEqual({ since: 400, baseline: 1000 });
    expect(relaunched.listTitles()).toHaveLength(1000);
  });

  test("resumes an upload with the songs that were not acknowledged", async () => {
    const { server, phone } = await launchWithLibrary();
    let acceptedCount = 0;
    jest.spyOn(phone.client, "pushSong").mockImplementation(async ({ token }, change) => {
      if (acceptedCount === 600) throw new SyncError("unreachable");
      acceptedCount += 1;
      return server.pushSong(token, change);
    });
    await phone.signIn();
    await waitForSync();
    expect((await relaunch(server, phone)).pushSong).toHaveBeenCalledTimes(400);
  });
});
