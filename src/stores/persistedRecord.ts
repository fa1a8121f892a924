import type * as z from "zod/mini";

import { parseRecord, serializeRecord } from "@/lib/sync";
import type { SecureStorage } from "@/services/storage";

type PersistedRecord<Value> = {
  /** Resolves to null when the record is absent or invalid. Rejects when the storage fails. */
  read(): Promise<Value | null>;
  /** Writes are applied in call order. */
  write(value: Value): Promise<void>;
};

/** One JSON object under `key`, stored with its `formatVersion` and validated on read. */
export function createPersistedRecord<Value extends object>(
  storage: SecureStorage,
  key: string,
  schema: z.ZodMiniType<Value>,
): PersistedRecord<Value> {
  let lastWrite: Promise<unknown> = Promise.resolve();
  let unreadableText: string | null = null;

  async function writeValue(value: Value): Promise<void> {
    // A damaged record, or one from a newer release, is set aside before it is replaced.
    if (unreadableText !== null) await storage.setItem(`${key}.unreadable`, unreadableText);
    unreadableText = null;
    await storage.setItem(key, serializeRecord(value));
  }

  return {
    async read() {
      const text = await storage.getItem(key);
      const value = parseRecord(text, schema);
      unreadableText = value === null ? text : null;
      return value;
    },
    write(value) {
      const write = lastWrite.then(() => writeValue(value));
      lastWrite = write.catch(() => undefined);
      return write;
    },
  };
}
