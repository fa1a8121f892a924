import * as z from "zod/mini";
import { createStore, type StoreApi } from "zustand/vanilla";

import {
  type CustomTuning,
  customTuningSchema,
  normalizeTuningName,
  type TuningDraft,
} from "@/lib/instruments";
import type { KeyValueStorage } from "@/services/storage";

import { createPersistedRecord } from "./persistedRecord";

export const TUNINGS_KEY = "tunings";

const tuningsSchema = z.object({ customTunings: z.array(customTuningSchema) });

export type TuningsState = {
  customTunings: CustomTuning[];
  load(): Promise<void>;
  /** Adds or replaces a tuning, and resolves to its id. A failed write rejects and changes nothing. */
  saveTuning(draft: TuningDraft): Promise<string>;
  /** A failed write rejects and changes nothing. */
  deleteTuning(tuningId: string): Promise<void>;
};

export function createTuningsStore({
  storage,
  createId,
}: {
  storage: KeyValueStorage;
  createId: () => string;
}): StoreApi<TuningsState> {
  const record = createPersistedRecord(storage, TUNINGS_KEY, tuningsSchema);

  return createStore<TuningsState>()((set, get) => {
    async function writeTunings(customTunings: CustomTuning[]): Promise<void> {
      await record.write({ customTunings });
      set({ customTunings });
    }

    return {
      customTunings: [],
      async load() {
        set((await record.read()) ?? {});
      },
      async saveTuning(draft) {
        const id = draft.id ?? createId();
        const name = normalizeTuningName(draft.name);
        const tuning = customTuningSchema.parse({ ...draft, id, name });
        const { customTunings } = get();
        await writeTunings(
          draft.id === null
            ? [...customTunings, tuning]
            : customTunings.map((existing) => (existing.id === id ? tuning : existing)),
        );
        return id;
      },
      deleteTuning: (tuningId) =>
        writeTunings(get().customTunings.filter(({ id }) => id !== tuningId)),
    };
  });
}
