import { randomUUID } from "node:crypto";

import type { StoreApi } from "zustand/vanilla";

import { createSettingsStore } from "@/stores/settings";
import { createSongsStore, type SongsState } from "@/stores/songs";
import { createSyncStore, selectSyncStatus, type SyncState, type SyncStatus } from "@/stores/sync";

import { createFakeAppState, type FakeAppState } from "../fakes/appState";
import { createFakeStorage, type FakeStorage } from "../fakes/storage";
import { createInMemoryClient, type InMemoryClient } from "./inMemoryClient";
import type { InMemoryServer } from "./inMemoryServer";

export const TEST_EMAIL = "writer@example.com";

type DeviceStorage = { storage: FakeStorage; secureStorage: FakeStorage };

export type TestDevice = DeviceStorage & {
  client: InMemoryClient;
  appState: FakeAppState;
  songs: StoreApi<SongsState>;
  sync: StoreApi<SyncState>;
  getStatus(): SyncStatus;
  listTitles(): string[];
  signIn(email?: string): Promise<void>;
};

/** Launches the app's stores without screens. Pass a device's storages to launch it again. */
export async function launchDevice(
  server: InMemoryServer,
  {
    storage = createFakeStorage(),
    secureStorage = createFakeStorage(),
  }: Partial<DeviceStorage> = {},
): Promise<TestDevice> {
  const client = createInMemoryClient(server);
  const appState = createFakeAppState();
  const settingsStore = createSettingsStore({ storage });
  const songs = createSongsStore({ storage, secureStorage, clock: Date, createId: randomUUID });
  const sync = createSyncStore({
    syncClient: client,
    storage,
    secureStorage,
    appState,
    songsStore: songs,
    settingsStore,
  });
  await settingsStore.getState().load();
  await songs.getState().load();
  await sync.getState().load();

  return {
    storage,
    secureStorage,
    client,
    appState,
    songs,
    sync,
    getStatus: () => selectSyncStatus(sync.getState()),
    listTitles: () =>
      Object.values(songs.getState().songs)
        .map((song) => song.title)
        .sort(),
    signIn: (email = TEST_EMAIL) => sync.getState().signIn(email, server.createSession(email)),
  };
}
