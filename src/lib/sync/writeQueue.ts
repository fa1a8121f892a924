import { type ItemStorage, serializeRecord } from "./storage";

/**
 * Writes records one at a time and keeps only the latest unwritten record of each key.
 * A record whose write fails stays queued for the next flush and blocks no other key.
 */
export class WriteQueue {
  private readonly unwrittenRecords = new Map<string, object | null>();
  private lastFlush: Promise<boolean> = Promise.resolve(true);

  constructor(private readonly storage: ItemStorage) {}

  /** Queues `record` for `key`. A null record removes the key. */
  enqueue(key: string, record: object | null): void {
    this.unwrittenRecords.set(key, record);
  }

  /** Resolves to whether every record queued before the call is now in storage. */
  flush(): Promise<boolean> {
    this.lastFlush = this.lastFlush.then(() => this.writeRecords());
    return this.lastFlush;
  }

  private async writeRecords(): Promise<boolean> {
    let isComplete = true;
    for (const [key, record] of Array.from(this.unwrittenRecords)) {
      try {
        if (record === null) await this.storage.removeItem(key);
        else await this.storage.setItem(key, serializeRecord(record));
        if (this.unwrittenRecords.get(key) === record) this.unwrittenRecords.delete(key);
      } catch {
        isComplete = false;
      }
    }
    return isComplete;
  }
}
