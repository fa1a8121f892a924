import * as z from "zod/mini";

import { type ItemStorage, parseRecord, serializeRecord } from "./storage";
import type { Version } from "./version";

const DEVICE_KEY = "sync.device";
export const COUNTS_PER_LAUNCH = 10_000;

const deviceSchema = z.object({ deviceId: z.string(), reservedCount: z.int() });

/**
 * Issues versions. A (deviceId, count) pair must never be issued twice, so each launch saves a
 * reservation of counts before it uses them. Without a saved reservation it uses a new device id,
 * which is always correct and costs one more entry in a version vector.
 */
export class EditCounter {
  private deviceId = "";
  private count = 0;
  private reservedCount = 0;

  constructor(
    private readonly secureStorage: ItemStorage,
    private readonly createId: () => string,
  ) {}

  /** Never rejects: a secure storage failure must not prevent songs from being edited. */
  async reserveCounts(): Promise<void> {
    try {
      const stored = parseRecord(await this.secureStorage.getItem(DEVICE_KEY), deviceSchema);
      const deviceId = stored?.deviceId ?? this.createId();
      const count = stored?.reservedCount ?? 0;
      const reservedCount = count + COUNTS_PER_LAUNCH;
      await this.secureStorage.setItem(DEVICE_KEY, serializeRecord({ deviceId, reservedCount }));
      this.deviceId = deviceId;
      this.count = count;
      this.reservedCount = reservedCount;
    } catch {
      this.switchToUnsavedDeviceId();
    }
  }

  /** Returns the version of an edit made on `previous`, which is undefined for a new song. */
  createVersion(previous: Version | undefined): Version {
    if (this.count === this.reservedCount) this.switchToUnsavedDeviceId();
    this.count += 1;
    return {
      deviceId: this.deviceId,
      vector: { ...previous?.vector, [this.deviceId]: this.count },
    };
  }

  private switchToUnsavedDeviceId(): void {
    this.deviceId = this.createId();
    this.count = 0;
    this.reservedCount = Number.POSITIVE_INFINITY;
  }
}
