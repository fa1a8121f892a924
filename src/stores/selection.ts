import * as z from "zod/mini";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createKey, type Key } from "@/lib/theory";
import type { KeyValueStorage } from "@/services/storage";

import { createPersistedRecord } from "./persistedRecord";

export const SELECTION_KEY = "selection";

const selectionSchema = z.object({
  key: z.object({
    root: z.int().check(z.gte(0), z.lte(11)),
    mode: z.enum(["major", "minor"]),
    spelling: z.enum(["sharp", "flat"]),
  }),
  openSongId: z.nullable(z.string()),
});

export type Selection = {
  /** The concert key that the Circle and Theory show. */
  key: Key;
  /** The song last opened in the editor. It may have been deleted since. */
  openSongId: string | null;
};

export type SelectionState = Selection & {
  load(): Promise<void>;
  selectKey(key: Key): void;
  openSong(songId: string): void;
};

export const DEFAULT_SELECTION: Selection = { key: createKey(0, "major"), openSongId: null };

export function createSelectionStore({
  storage,
}: {
  storage: KeyValueStorage;
}): StoreApi<SelectionState> {
  const record = createPersistedRecord(storage, SELECTION_KEY, selectionSchema);
  return createStore<SelectionState>()((set, get) => {
    function updateSelection(patch: Partial<Selection>): void {
      set(patch);
      const { key, openSongId } = get();
      // The selection is view state: a failed write costs the user nothing that they made.
      record.write({ key, openSongId }).catch(() => undefined);
    }

    return {
      ...DEFAULT_SELECTION,
      async load() {
        set((await record.read()) ?? {});
      },
      selectKey: (key) => updateSelection({ key }),
      openSong: (openSongId) => updateSelection({ openSongId }),
    };
  });
}
