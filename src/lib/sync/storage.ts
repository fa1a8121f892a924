import type * as z from "zod/mini";

const FORMAT_VERSION = 1;

export type ItemStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type ListableStorage = ItemStorage & {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
};

export function serializeRecord(record: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...record });
}

/** Returns null if `json` is null, is malformed, has another format version or fails `schema`. */
export function parseRecord<T>(json: string | null, schema: z.ZodMiniType<T>): T | null {
  if (json === null) return null;
  try {
    const record = JSON.parse(json);
    return record.formatVersion === FORMAT_VERSION ? schema.parse(record) : null;
  } catch {
    return null;
  }
}
