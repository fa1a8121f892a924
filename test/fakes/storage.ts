import type { KeyValueStorage } from "@/services/storage";

export type FakeStorage = KeyValueStorage & {
  items: Map<string, string>;
  /** While true, every read rejects. */
  failsReads: boolean;
  /** While true, every write rejects and changes nothing. */
  failsWrites: boolean;
};

export function createFakeStorage(initialItems: Record<string, string> = {}): FakeStorage {
  const items = new Map(Object.entries(initialItems));

  async function read<Result>(getResult: () => Result): Promise<Result> {
    if (storage.failsReads) throw new Error("Fake storage has failsReads set");
    return getResult();
  }

  async function write(applyChange: () => void): Promise<void> {
    if (storage.failsWrites) throw new Error("Fake storage has failsWrites set");
    applyChange();
  }

  const storage: FakeStorage = {
    items,
    failsReads: false,
    failsWrites: false,
    getItem: (key) => read(() => items.get(key) ?? null),
    getAllKeys: () => read(() => [...items.keys()]),
    multiGet: (keys) => read(() => keys.map((key) => [key, items.get(key) ?? null] as const)),
    setItem: (key, value) => write(() => items.set(key, value)),
    removeItem: (key) => write(() => items.delete(key)),
  };
  return storage;
}
