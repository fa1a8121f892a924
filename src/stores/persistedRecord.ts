import * as z from "zod/mini";

import type { SecureStorage } from "@/services/storage";

const FORMAT_VERSION = 1;

type PersistedRecord<Value> = {
  /** Resolves to null when the record is absent or invalid. Rejects when the storage fails. */
  read(): Promise<Value | null>;
  /** Writes are applied in call order. */
  write(value: Value): Promise<void>;
};

export function serializeRecord(value: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...value });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** One JSON object under `key`, stored with its `formatVersion` and validated on read. */
export function createPersistedRecord<Value extends object>(
  storage: SecureStorage,
  key: string,
  schema: z.ZodMiniType<Value>,
): PersistedRecord<Value> {
  const versionSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION) });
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
      if (text === null) return null;
      const json = parseJson(text);
      const result = schema.safeParse(json);
      if (result.success && versionSchema.safeParse(json).success) return result.data;
      unreadableText = text;
      return null;
    },
    write(value) {
      const write = lastWrite.then(() => writeValue(value));
      lastWrite = write.catch(() => undefined);
      return write;
    },
  };
}
