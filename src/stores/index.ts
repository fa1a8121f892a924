import type { StoreApi } from "zustand/vanilla";

import type { Services } from "@/services";

import { createEntitlementStore, type EntitlementState } from "./entitlement";
import { createPlaybackStore, type PlaybackState } from "./playback";
import { createScaleViewStore, type ScaleViewState } from "./scaleView";
import { createSelectionStore, type SelectionState } from "./selection";
import { createSettingsStore, type SettingsState } from "./settings";
import { createSongsStore, type SongsState } from "./songs";
import { createSyncStore, type SyncState } from "./sync";
import { createTuningsStore, type TuningsState } from "./tunings";

export type Stores = {
  entitlement: StoreApi<EntitlementState>;
  playback: StoreApi<PlaybackState>;
  scaleView: StoreApi<ScaleViewState>;
  selection: StoreApi<SelectionState>;
  settings: StoreApi<SettingsState>;
  songs: StoreApi<SongsState>;
  sync: StoreApi<SyncState>;
  tunings: StoreApi<TuningsState>;
};

export function createStores(services: Services): Stores {
  const settingsStore = createSettingsStore(services);
  const songsStore = createSongsStore(services);
  const dependencies = { ...services, settingsStore, songsStore };
  return {
    entitlement: createEntitlementStore(dependencies),
    playback: createPlaybackStore(services),
    scaleView: createScaleViewStore(),
    selection: createSelectionStore(services),
    settings: settingsStore,
    songs: songsStore,
    sync: createSyncStore(dependencies),
    tunings: createTuningsStore(services),
  };
}

export async function loadStores(stores: Stores): Promise<void> {
  await Promise.all([
    stores.playback.getState().load(),
    stores.selection.getState().load(),
    stores.settings.getState().load(),
    stores.songs.getState().load(),
    stores.tunings.getState().load(),
  ]);
  // These read the settings and the songs.
  await Promise.all([stores.entitlement.getState().load(), stores.sync.getState().load()]);
}
