/** Holds songs and settings. It is included in device backups. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
}

/** Encrypted, and never restored to another device. Keys may hold letters, digits, ".", "-" and "_". */
export type SecureStorage = Pick<KeyValueStorage, "getItem" | "setItem" | "removeItem">;
