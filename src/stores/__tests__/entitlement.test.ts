import { randomUUID } from "node:crypto";

import { createFakeBilling } from "@dev/fakeBilling";
import { createFakeAppState } from "@test/fakes/appState";
import { createFakeStorage } from "@test/fakes/storage";
import { createSong } from "@test/songs/createSong";

import { DAY_MS, type Entitlement, NO_ENTITLEMENT } from "@/lib/entitlement";
import { setTitle, toSongDraft } from "@/lib/song";

import { createEntitlementStore, ENTITLEMENT_KEY } from "../entitlement";
import { createSongsStore } from "../songs";

const CHECKED_AT = Date.UTC(2027, 0, 1);

function createDevice() {
  const storage = createFakeStorage();
  const clock = { now: jest.fn(() => CHECKED_AT) };
  const billing = createFakeBilling({ storage: createFakeStorage(), clock });
  billing.stateStore.setState({ subscription: "active" });
  return { storage, clock, billing, secureStorage: createFakeStorage(), createId: randomUUID };
}

async function launch(device = createDevice()) {
  const appState = createFakeAppState();
  const songsStore = createSongsStore(device);
  const store = createEntitlementStore({ ...device, appState, songsStore });
  await songsStore.getState().load();
  await store.getState().load();
  await jest.advanceTimersByTimeAsync(0);
  return { device, appState, songsStore, store };
}

/** Returns the ids of three songs, edited in that order, after the subscription has expired. */
async function launchExpiredWithSongs() {
  const app = await launch();
  const songIds = [1, 2, 3].map((dayCount) => {
    app.device.clock.now.mockReturnValue(CHECKED_AT + dayCount * DAY_MS);
    return app.songsStore.getState().createSong(toSongDraft(createSong("C"))).id;
  });
  await app.device.billing.updateState({ subscription: "expired" });
  await app.store.getState().refresh();
  return { ...app, songIds };
}

beforeEach(() => jest.useFakeTimers());

describe("refreshing", () => {
  it("asks billing at launch", async () => {
    const { store } = await launch();

    expect(store.getState().status).toBe("subscribed");
  });

  it("asks billing on returning to the foreground", async () => {
    const { device, appState, store } = await launch();
    await device.billing.updateState({ subscription: "expired" });

    appState.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().status).toBe("expired");
  });

  it("does not let an older refresh undo a purchase", async () => {
    const { device, store } = await launch();
    let resolveRefresh: (entitlement: Entitlement) => void = () => undefined;
    jest
      .spyOn(device.billing, "getEntitlement")
      .mockReturnValue(new Promise((resolve) => (resolveRefresh = resolve)));
    const refresh = store.getState().refresh();

    await store.getState().requestPurchase({ type: "startTrial", planId: "monthly" });
    resolveRefresh(NO_ENTITLEMENT);
    await refresh;

    expect(store.getState().status).toBe("trial");
  });

  it("keeps working when the cache cannot be written", async () => {
    const device = createDevice();
    const { store } = await launch(device);
    device.storage.failsWrites = true;

    const result = await store.getState().requestPurchase({ type: "restore" });

    expect(result).toBe("entitled");
  });
});

describe("offline", () => {
  it.each([
    ["exactly 7 days", 7 * DAY_MS, "subscribed"],
    ["7 days and 1 ms", 7 * DAY_MS + 1, "unverified"],
    ["a clock set back", -1, "unverified"],
  ])("launches after %s", async (_name, elapsedMs, expectedStatus) => {
    const { device } = await launch();
    await device.billing.updateState({ behaviour: "unreachable" });
    device.clock.now.mockReturnValue(CHECKED_AT + elapsedMs);

    const { store } = await launch(device);

    expect(store.getState().status).toBe(expectedStatus);
  });

  it("blocks an action once the cache lapses in the foreground", async () => {
    const { device, store } = await launch();
    const run = jest.fn();
    device.clock.now.mockReturnValue(CHECKED_AT + 8 * DAY_MS);

    store.getState().requestAction({ type: "export" }, run);

    expect(run).not.toHaveBeenCalled();
  });

  it("treats a damaged cache as no entitlement", async () => {
    const device = createDevice();
    device.storage.items.set(ENTITLEMENT_KEY, '{"formatVersion":1,"entitlement":"yes"}');
    await device.billing.updateState({ behaviour: "unreachable" });

    const { store } = await launch(device);

    expect(store.getState().status).toBe("none");
  });
});

describe("the editable song", () => {
  it("is the one last edited when the limit began", async () => {
    const { store, songIds } = await launchExpiredWithSongs();

    expect(store.getState().editableSongId).toBe(songIds[2]);
  });

  it("survives a later edit to another song, and a relaunch", async () => {
    const { device, songsStore, songIds } = await launchExpiredWithSongs();
    device.clock.now.mockReturnValue(CHECKED_AT + 4 * DAY_MS);
    songsStore.getState().editSong(songIds[0]!, (song) => setTitle(song, "Edited elsewhere"));
    await jest.advanceTimersByTimeAsync(0);

    const { store } = await launch(device);

    expect(store.getState().editableSongId).toBe(songIds[2]);
  });

  it("passes to the next song when it is deleted", async () => {
    const { store, songsStore, songIds } = await launchExpiredWithSongs();

    songsStore.getState().deleteSong(songIds[2]!);

    expect(store.getState().editableSongId).toBe(songIds[1]);
  });
});
