import { createFakeStorage } from "@test/fakes/storage";
import * as z from "zod/mini";

import { createPersistedRecord } from "../persistedRecord";

const schema = z.object({ count: z.number() });

function createRecord(storedText) {
  const storage = createFakeStorage(storedText ? { counter: storedText } : {});
  return { storage, record: createPersistedRecord(storage, "counter", schema) };
}

test("a written value is read back", async () => {
  const { record } = createRecord();
  await record.write({ count: 1 });
  expect(await record.read()).toEqual({ count: 1 });
});

test.each(["{", '{"formatVersion":1,"count":"one"}', '{"formatVersion":2,"count":1}'])(
  "the unreadable record %s is set aside before it is replaced",
  async (storedText) => {
    const { storage, record } = createRecord(storedText);
    expect(await record.read()).toBeNull();
    await record.write({ count: 2 });
    expect(storage.items.get("counter.unreadable")).toBe(storedText);
  },
);

test("a failed write does not block the next", async () => {
  const { storage, record } = createRecord();
  storage.failsWrites = true;
  await expect(record.write({ count: 1 })).rejects.toThrow("failsWrites");
  storage.failsWrites = false;
  await record.write({ count: 2 });
  expect(await record.read()).toEqual({ count: 2 });
});
