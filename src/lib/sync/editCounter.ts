import * as z from "zod/mini";

import { type ItemStorage, parseRecord, serializeRecord } from "./storage";
import type { Version } from "./version";

const DEVICE_KEY = "sync.device";
const PROVISIONAL_DEVICE_ID = "";
export const COUNTS_PER_RESERVATION = 10_000;

const deviceSchema = z.object({ deviceId: z.string(), reservedCount: z.int() });

/** A provisional version has no count of its own yet, and must not be pushed. */
export function isProvisional(version: Version): boolean {
  return version.deviceId === PROVISIONAL_DEVICE_ID;
}

/**
 * Issues versions. A (deviceId, count) pair must never be issued twice, so counts are reserved in
 * secure storage before they are used. Without a reservation a version is provisional, so that a
 * secure storage failure delays sync and never the saving of a song.
 */
export class EditCounter {
  private deviceId = "";
  private count = 0;
  private reservedCount = 0;

  constructor(
    private readonly secureStorage: ItemStorage,
    private readonly createId: () => string,
  ) {}

  /** Does nothing while reserved counts are left. Rejects when secure storage fails. */
  async reserveCounts(): Promise<void> {
    if (this.count < this.reservedCount) return;
    const stored = parseRecord(await this.secureStorage.getItem(DEVICE_KEY), deviceSchema);
    const deviceId = stored?.deviceId ?? this.createId();
    const count = stored?.reservedCount ?? 0;
    const reservedCount = count + COUNTS_PER_RESERVATION;
    await this.secureStorage.setItem(DEVICE_KEY, serializeRecord({ deviceId, reservedCount }));
    this.deviceId = deviceId;
    this.count = count;
    this.reservedCount = reservedCount;
  }

  /** Returns the version of an edit made on `previous`, which is undefined for a new song. */
  createVersion(previous: Version | undefined): Version {
    if (this.count === this.reservedCount) {
      return { deviceId: PROVISIONAL_DEVICE_ID, vector: { ...previous?.vector } };
    }
    this.count += 1;
    return {
      deviceId: this.deviceId,
      vector: { ...previous?.vector, [this.deviceId]: this.count },
    };
  }
}
