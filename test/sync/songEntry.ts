import type { Song } from "@/lib/song";
import { serializeRecord, type SongRecord, toSongKey } from "@/lib/sync";

const FIXTURE_DEVICE_ID = "00000000-0000-4000-8000-000000000000";

/** Returns the storage entry of `song` as a pending edit, to seed a test or a scene. */
export function toSongEntry(song: Song): [key: string, value: string] {
  const record: SongRecord = {
    song,
    version: { deviceId: FIXTURE_DEVICE_ID, vector: { [FIXTURE_DEVICE_ID]: 1 } },
    isPending: true,
  };
  return [toSongKey(song.id), serializeRecord(record)];
}
