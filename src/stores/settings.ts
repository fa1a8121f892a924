import * as z from "zod/mini";
import { createStore, type StoreApi } from "zustand/vanilla";

import { getDefaultTuningId, INSTRUMENTS } from "@/lib/instruments";
import { TRANSPOSITIONS } from "@/lib/theory";
import type { KeyValueStorage } from "@/services/storage";

import { createPersistedRecord } from "./persistedRecord";

export const SETTINGS_KEY = "settings";
export const LEVELS = ["beginner", "intermediate", "advanced"] as const;
export const THEME_SETTINGS = ["system", "light", "dark", "colourblind"] as const;

const settingsSchema = z.object({
  instrument: z.enum(INSTRUMENTS),
  tuningId: z.string(),
  leftHanded: z.boolean(),
  level: z.enum(LEVELS),
  noteNames: z.enum(["english", "german"]),
  numbering: z.enum(["roman", "nashville"]),
  theme: z.enum(THEME_SETTINGS),
  defaultTransposition: z.enum(TRANSPOSITIONS),
  syncEnabled: z.boolean(),
  hasCompletedOnboarding: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Level = Settings["level"];

export const DEFAULT_SETTINGS: Settings = {
  instrument: "guitar",
  tuningId: getDefaultTuningId("guitar"),
  leftHanded: false,
  level: "beginner",
  noteNames: "english",
  numbering: "roman",
  theme: "system",
  defaultTransposition: "concert",
  syncEnabled: false,
  hasCompletedOnboarding: false,
};

export type SettingsState = Settings & {
  hasSaveError: boolean;
  load(): Promise<void>;
  updateSettings(patch: Partial<Settings>): void;
};

export function createSettingsStore({
  storage,
}: {
  storage: KeyValueStorage;
}): StoreApi<SettingsState> {
  const record = createPersistedRecord(storage, SETTINGS_KEY, settingsSchema);
  return createStore<SettingsState>()((set, get) => ({
    ...DEFAULT_SETTINGS,
    hasSaveError: false,
    async load() {
      set((await record.read()) ?? {});
    },
    updateSettings(patch) {
      set(patch);
      record.write(settingsSchema.parse(get())).then(
        () => set({ hasSaveError: false }),
        () => set({ hasSaveError: true }),
      );
    },
  }));
}
