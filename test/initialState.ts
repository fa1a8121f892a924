import { FAKE_BILLING_STORAGE_KEY, type FakeBillingState } from "@dev/fakeBillingState";

import type { Song } from "@/lib/song";
import { serializeRecord } from "@/lib/sync";
import { DEFAULT_SELECTION, type Selection, SELECTION_KEY } from "@/stores/selection";
import { DEFAULT_SETTINGS, type Settings, SETTINGS_KEY } from "@/stores/settings";

import { toSongEntry } from "./sync/songEntry";

/** What the device has stored at launch. By default: onboarding done, subscribed, no songs. */
export type InitialState = {
  songs?: Song[];
  settings?: Partial<Settings>;
  selection?: Partial<Selection>;
  billing?: Partial<FakeBillingState>;
  /** Further raw storage items. */
  storageItems?: Record<string, string>;
};

export function toStorageItems(state: InitialState): Record<string, string> {
  const settings = { ...DEFAULT_SETTINGS, hasCompletedOnboarding: true, ...state.settings };
  return {
    [SETTINGS_KEY]: serializeRecord(settings),
    [SELECTION_KEY]: serializeRecord({ ...DEFAULT_SELECTION, ...state.selection }),
    [FAKE_BILLING_STORAGE_KEY]: JSON.stringify({ subscription: "active", ...state.billing }),
    ...Object.fromEntries((state.songs ?? []).map(toSongEntry)),
    ...state.storageItems,
  };
}
