import { createContext, useContext } from "react";
import { type ExtractState, useStore } from "zustand";

import type { Services } from "@/services";
import type { Stores } from "@/stores";

export type AppDependencies = { services: Services; stores: Stores };

export const AppDependenciesContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = useContext(AppDependenciesContext);
  if (!dependencies) throw new Error("AppDependenciesContext is missing: render inside <App>");
  return dependencies;
}

export function useServices(): Services {
  return useAppDependencies().services;
}

/** The stores themselves, for reading state in an event handler without subscribing to it. */
export function useStores(): Stores {
  return useAppDependencies().stores;
}

type StoreHook<Name extends keyof Stores> = <Slice>(
  selector: (state: ExtractState<Stores[Name]>) => Slice,
) => Slice;

function createStoreHook<Name extends keyof Stores>(name: Name): StoreHook<Name> {
  return function useStoreSlice(selector) {
    return useStore(useStores()[name], selector);
  };
}

export const useEntitlementStore = createStoreHook("entitlement");
export const usePlaybackStore = createStoreHook("playback");
export const useScaleViewStore = createStoreHook("scaleView");
export const useSelectionStore = createStoreHook("selection");
export const useSettingsStore = createStoreHook("settings");
export const useSongsStore = createStoreHook("songs");
export const useSyncStore = createStoreHook("sync");
export const useTuningsStore = createStoreHook("tunings");
