import * as z from "zod/mini";

import { type Song, songSchema } from "@/lib/song";

import { type ListableStorage, parseRecord } from "./storage";
import { type Version, versionSchema } from "./version";

const SONG_KEY_PREFIX = "song.";
export const RECENT_SONGS_KEY = "recentSongs";

export type VersionedSong = { song: Song; version: Version };

/** `isPending` is true until the server has acknowledged `version`. */
export type SongRecord = VersionedSong & { isPending: boolean };

const songRecordSchema = z.object({
  song: songSchema,
  version: versionSchema,
  isPending: z.boolean(),
});

const recentSongsSchema = z.object({ songIds: z.array(z.string()) });

export function toSongKey(songId: string): string {
  return SONG_KEY_PREFIX + songId;
}

function toSongId(key: string): string {
  return key.slice(SONG_KEY_PREFIX.length);
}

/** Lists the ids of the stored songs, starting with the recently edited ones. */
export async function listStoredSongIds(storage: ListableStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  const songIds = new Set(keys.filter((key) => key.startsWith(SONG_KEY_PREFIX)).map(toSongId));
  const recentSongs = parseRecord(await storage.getItem(RECENT_SONGS_KEY), recentSongsSchema);
  const recentSongIds = (recentSongs?.songIds ?? []).filter((songId) => songIds.has(songId));
  return Array.from(new Set([...recentSongIds, ...songIds]));
}

/** Reads and validates the records of `songIds`. A damaged or newer record is unreadable. */
export async function readSongRecords(
  storage: ListableStorage,
  songIds: readonly string[],
): Promise<{ records: SongRecord[]; unreadableSongIds: string[] }> {
  const records: SongRecord[] = [];
  const unreadableSongIds: string[] = [];
  for (const [key, json] of await storage.multiGet(songIds.map(toSongKey))) {
    const record = parseRecord(json, songRecordSchema);
    if (record?.song.id === toSongId(key)) records.push(record);
    else unreadableSongIds.push(toSongId(key));
  }
  return { records, unreadableSongIds };
}
