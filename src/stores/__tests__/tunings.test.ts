import { createFakeStorage } from "@test/fakes/storage";
import { OPEN_E_MINOR, toTuningItems } from "@test/instruments/tunings";

import type { KeyValueStorage } from "@/services/storage";

import { createTuningsStore, TUNINGS_KEY } from "../tunings";

async function loadStore(storage: KeyValueStorage) {
  const store = createTuningsStore({ storage, createId: () => OPEN_E_MINOR.id });
  await store.getState().load();
  return store;
}

it("keeps a saved tuning across launches", async () => {
  const storage = createFakeStorage();
  await (await loadStore(storage)).getState().saveTuning({ ...OPEN_E_MINOR, id: null });
  expect((await loadStore(storage)).getState().customTunings).toEqual([OPEN_E_MINOR]);
});

it("replaces an edited tuning", async () => {
  const store = await loadStore(createFakeStorage(toTuningItems(OPEN_E_MINOR)));
  await store.getState().saveTuning({ ...OPEN_E_MINOR, name: "Cross-note" });
  expect(store.getState().customTunings).toEqual([{ ...OPEN_E_MINOR, name: "Cross-note" }]);
});

it("changes nothing when a write fails", async () => {
  const storage = createFakeStorage(toTuningItems(OPEN_E_MINOR));
  const store = await loadStore(storage);
  storage.failsWrites = true;
  await expect(store.getState().deleteTuning(OPEN_E_MINOR.id)).rejects.toThrow("failsWrites");
  expect(store.getState().customTunings).toEqual([OPEN_E_MINOR]);
});

it("rejects strings outside the instrument's range", async () => {
  const store = await loadStore(createFakeStorage());
  const draft = { ...OPEN_E_MINOR, id: null, strings: [0, 45, 50, 55] };
  await expect(store.getState().saveTuning(draft)).rejects.toThrow("openStringMidi");
});

it("leaves a damaged record in storage", async () => {
  const storage = createFakeStorage({ [TUNINGS_KEY]: "{" });
  expect((await loadStore(storage)).getState().customTunings).toEqual([]);
  expect(storage.items.get(TUNINGS_KEY)).toBe("{");
});
