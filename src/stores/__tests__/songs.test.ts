import { randomUUID } from "node:crypto";

import { createFakeStorage } from "@test/fakes/storage";
import { createSong } from "@test/songs/createSong";
import { toSongEntry } from "@test/sync/songEntry";

import { setTempo, setTitle, type Song, SongLimitError, toSongDraft } from "@/lib/song";

import { createSongsStore } from "../songs";

const song = createSong("C | G");

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2026, 5, 1) }));
afterEach(() => jest.useRealTimers());

function createStorage(songs: Song[] = [song]) {
  return createFakeStorage(Object.fromEntries(songs.map(toSongEntry)));
}

function createStore(storage = createStorage(), secureStorage = createFakeStorage()) {
  return createSongsStore({ storage, secureStorage, clock: Date, createId: randomUUID });
}

async function loadStore(storage = createStorage(), secureStorage = createFakeStorage()) {
  // Writes that an earlier store has started finish first.
  await jest.advanceTimersByTimeAsync(0);
  const store = createStore(storage, secureStorage);
  void store.getState().load();
  await jest.advanceTimersByTimeAsync(100);
  return store;
}

function rename(store: ReturnType<typeof createStore>, title: string, songId = song.id) {
  store.getState().editSong(songId, (current) => setTitle(current, title));
}

describe("editing", () => {
  test("a new song is there after a restart", async () => {
    const storage = createStorage([]);
    const created = (await loadStore(storage)).getState().createSong(toSongDraft(song));
    expect((await loadStore(storage)).getState().songs).toEqual({ [created.id]: created });
  });

  test("an edit stamps revision and updatedAt", async () => {
    const store = await loadStore();
    rename(store, "Low Tide");
    expect(store.getState().songs[song.id]).toMatchObject({
      revision: 2,
      updatedAt: new Date().toISOString(),
    });
  });

  test("an edit that returns the same song changes nothing", async () => {
    const store = await loadStore();
    const before = store.getState();
    before.editSong(song.id, (current) => current);
    expect(store.getState()).toBe(before);
  });

  test("a limit error reaches the caller", async () => {
    const { editSong } = (await loadStore()).getState();
    expect(() => editSong(song.id, (current) => setTempo(current, 999))).toThrow(SongLimitError);
  });

  test("a deletion stores a pending tombstone without content", async () => {
    const storage = createStorage();
    (await loadStore(storage)).getState().deleteSong(song.id);
    await jest.advanceTimersByTimeAsync(0);
    expect(JSON.parse(storage.items.get("song.song-1")!)).toMatchObject({
      song: { deleted: true, title: "", sections: [], revision: 2 },
      isPending: true,
    });
  });

  test("a deleted song is not listed after a restart", async () => {
    const storage = createStorage();
    (await loadStore(storage)).getState().deleteSong(song.id);
    expect((await loadStore(storage)).getState().songs).toEqual({});
  });
});

describe("undo", () => {
  test("restores the content under a new revision", async () => {
    const store = await loadStore();
    rename(store, "Low Tide");
    store.getState().undo(song.id);
    expect(store.getState().songs[song.id]).toMatchObject({ title: song.title, revision: 3 });
  });

  test("redo applies the edit again under a new revision", async () => {
    const store = await loadStore();
    rename(store, "Low Tide");
    store.getState().undo(song.id);
    store.getState().redo(song.id);
    expect(store.getState().songs[song.id]).toMatchObject({ title: "Low Tide", revision: 4 });
  });

  test("a new edit clears the redo stack", async () => {
    const store = await loadStore();
    rename(store, "Low Tide");
    store.getState().undo(song.id);
    rename(store, "High Tide");
    expect(store.getState().history[song.id]?.redoStack).toEqual([]);
  });

  test("keeps the last 100 steps", async () => {
    const store = await loadStore();
    for (let step = 1; step <= 120; step += 1) rename(store, `Take ${step}`);
    expect(store.getState().history[song.id]?.undoStack[0]?.title).toBe("Take 20");
  });
});

describe("loading", () => {
  const library = Array.from({ length: 100 }, (_, index) =>
    createSong("C", { id: `song-${index}` }),
  );

  test("the first batch is available before the rest", async () => {
    const store = createStore(createStorage(library));
    const countSongs = () => Object.keys(store.getState().songs).length;
    const countWhenResolved = store.getState().load().then(countSongs);
    await jest.runAllTimersAsync();
    expect(await countWhenResolved).toBe(40);
  });

  test("every batch arrives", async () => {
    const { songs, loadStatus } = (await loadStore(createStorage(library))).getState();
    expect([Object.keys(songs).length, loadStatus]).toEqual([100, "loaded"]);
  });

  test("the most recently edited song is read first", async () => {
    const storage = createStorage(library);
    rename(await loadStore(storage), "Low Tide", "song-99");
    expect(Object.keys((await loadStore(storage)).getState().songs)[0]).toBe("song-99");
  });

  test("a failed read is reported", async () => {
    const storage = createStorage();
    storage.failsReads = true;
    expect((await loadStore(storage)).getState().loadStatus).toBe("failed");
  });

  test("a failed load can be repeated", async () => {
    const storage = createStorage();
    storage.failsReads = true;
    const store = await loadStore(storage);
    storage.failsReads = false;
    await store.getState().load();
    expect(store.getState().songs).toEqual({ [song.id]: song });
  });

  const [, otherJson] = toSongEntry({ ...song, id: "other" });
  describe.each([
    ["truncated JSON", otherJson.slice(0, 50)],
    ["null", "null"],
    ["a newer format", otherJson.replace('"formatVersion":1', '"formatVersion":2')],
    ["an invalid field", otherJson.replace('"tempo":120', '"tempo":0')],
    ["another song's id", toSongEntry(song)[1]],
  ])("a record with %s", (_, json) => {
    function createDamagedStorage() {
      const storage = createStorage();
      storage.items.set("song.other", json);
      return storage;
    }

    test("is reported, and the other songs open", async () => {
      const { songs, unreadableCount } = (await loadStore(createDamagedStorage())).getState();
      expect({ songs, unreadableCount }).toEqual({
        songs: { [song.id]: song },
        unreadableCount: 1,
      });
    });

    test("stays untouched", async () => {
      const storage = createDamagedStorage();
      rename(await loadStore(storage), "Low Tide");
      await jest.advanceTimersByTimeAsync(0);
      expect(storage.items.get("song.other")).toBe(json);
    });
  });
});

describe("saving", () => {
  async function renameWithFullStorage() {
    const storage = createStorage();
    const store = await loadStore(storage);
    storage.failsWrites = true;
    rename(store, "Low Tide");
    await jest.advanceTimersByTimeAsync(0);
    return { storage, store };
  }

  test("a failed write is reported and the edit stays in memory", async () => {
    const { store } = await renameWithFullStorage();
    expect(store.getState()).toMatchObject({
      hasSaveError: true,
      songs: { [song.id]: { title: "Low Tide" } },
    });
  });

  test("a failed write is retried without the user", async () => {
    const { storage } = await renameWithFullStorage();
    storage.failsWrites = false;
    await jest.advanceTimersByTimeAsync(5000);
    expect(storage.items.get("song.song-1")).toContain("Low Tide");
  });

  test("a successful retry clears the error", async () => {
    const { storage, store } = await renameWithFullStorage();
    storage.failsWrites = false;
    store.getState().retrySave();
    await jest.advanceTimersByTimeAsync(0);
    expect(store.getState().hasSaveError).toBe(false);
  });

  test("a slow write does not overwrite a later edit", async () => {
    const storage = createStorage();
    const store = await loadStore(storage);
    jest.spyOn(storage, "setItem").mockImplementationOnce(async (key, value) => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      storage.items.set(key, value);
    });
    rename(store, "First");
    await jest.advanceTimersByTimeAsync(0);
    rename(store, "Second");
    await jest.advanceTimersByTimeAsync(500);
    expect(storage.items.get("song.song-1")).toContain("Second");
  });

  test("songs are saved when secure storage fails", async () => {
    const storage = createStorage();
    const secureStorage = createFakeStorage();
    secureStorage.failsWrites = true;
    rename(await loadStore(storage, secureStorage), "Low Tide");
    await jest.advanceTimersByTimeAsync(0);
    expect(storage.items.get("song.song-1")).toContain("Low Tide");
  });
});
