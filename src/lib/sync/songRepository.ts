import type { Song } from "@/lib/song";

import { EditCounter, isProvisional } from "./editCounter";
import {
  listStoredSongIds,
  readSongRecords,
  RECENT_SONGS_KEY,
  type SongRecord,
  toSongKey,
  type VersionedSong,
} from "./songRecord";
import type { ItemStorage, ListableStorage } from "./storage";
import { isSameEdit } from "./version";
import { WriteQueue } from "./writeQueue";

const LOAD_BATCH_SIZE = 40;
const TOMBSTONE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export type SongRepositoryDependencies = {
  storage: ListableStorage;
  secureStorage: ItemStorage;
  clock: { now(): number };
  createId: () => string;
};

export type SongRepositoryEvent =
  /** The content of `songIds` changed: it was read from storage, edited here, or pulled. */
  | { type: "loaded" | "edited" | "pulled"; songIds: string[] }
  | { type: "refusalsChanged" }
  | { type: "flushed"; isSaved: boolean };

/** Holds this device's songs in memory and mirrors each change to storage. */
export class SongRepository {
  private readonly records = new Map<string, SongRecord>();
  private readonly unreadableSongIds = new Set<string>();
  private readonly refusedSongIds = new Set<string>();
  private readonly listeners = new Set<(event: SongRepositoryEvent) => void>();
  private readonly editCounter: EditCounter;
  private readonly writeQueue: WriteQueue;
  private recentSongIds: string[] = [];
  private loading: Promise<void> | null = null;

  constructor(private readonly dependencies: SongRepositoryDependencies) {
    this.editCounter = new EditCounter(dependencies.secureStorage, dependencies.createId);
    this.writeQueue = new WriteQueue(dependencies.storage);
  }

  subscribe(listener: (event: SongRepositoryEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Reads every song, emitting "loaded" for the first batch and for the rest. Reruns after a failure. */
  load(): Promise<void> {
    this.loading ??= this.readBatches().catch((error: unknown) => {
      this.loading = null;
      throw error;
    });
    return this.loading;
  }

  /** Returns undefined for an unknown or deleted song. */
  getLiveSong(songId: string): Song | undefined {
    const song = this.records.get(songId)?.song;
    return song?.deleted ? undefined : song;
  }

  /** Includes tombstones. */
  listSongIds(): string[] {
    return Array.from(this.records.keys());
  }

  listPendingRecords(): SongRecord[] {
    return Array.from(this.records.values()).filter((record) => record.isPending);
  }

  listRefusedSongIds(): string[] {
    return Array.from(this.refusedSongIds);
  }

  countUnreadableSongs(): number {
    return this.unreadableSongIds.size;
  }

  /** Records a new song, an edit or a tombstone as pending, and starts writing it. */
  saveEdit(editedSong: Song): Song {
    const previous = this.records.get(editedSong.id);
    const song = {
      ...editedSong,
      revision: previous ? previous.song.revision + 1 : editedSong.revision,
      updatedAt: new Date(this.dependencies.clock.now()).toISOString(),
    };
    const version = this.editCounter.createVersion(previous?.version);
    this.putRecord({ song, version, isPending: true });
    this.announceChanges("edited", [song.id]);
    void this.flush();
    return song;
  }

  /** Replaces every provisional version with a counted one. Rejects when secure storage fails. */
  async finalizeVersions(): Promise<void> {
    // A Map iterator also visits the songs that are created during the awaits.
    for (const [songId, { version }] of this.records) {
      if (!isProvisional(version)) continue;
      await this.editCounter.reserveCounts();
      const record = this.records.get(songId);
      if (record) {
        this.putRecord({ ...record, version: this.editCounter.createVersion(record.version) });
      }
    }
  }

  /** Stores songs from the server, except over a pending or unreadable record. */
  applyPulledSongs(changes: readonly VersionedSong[]): void {
    const changedSongIds: string[] = [];
    for (const { song, version } of changes) {
      const local = this.records.get(song.id);
      if (local?.isPending || this.unreadableSongIds.has(song.id)) continue;
      // The echo of a known edit keeps its Song object, so that undo history and playback continue.
      const isEcho = local !== undefined && isSameEdit(local.version, version);
      this.putRecord({ song: isEcho ? local.song : song, version, isPending: false });
      if (!isEcho) changedSongIds.push(song.id);
    }
    this.announceChanges("pulled", changedSongIds);
  }

  /** Removes those of `songIds` that are not pending. */
  dropSyncedSongs(songIds: readonly string[]): void {
    const droppedSongIds = songIds.filter((id) => this.records.get(id)?.isPending === false);
    for (const songId of droppedSongIds) {
      this.records.delete(songId);
      this.writeQueue.enqueue(toSongKey(songId), null);
    }
    this.announceChanges("pulled", droppedSongIds);
  }

  /** Clears the pending flag of `pushedRecord`, unless its song was edited during the push. */
  markAccepted(pushedRecord: SongRecord): void {
    const songId = pushedRecord.song.id;
    if (this.records.get(songId) === pushedRecord) {
      this.putRecord({ ...pushedRecord, isPending: false });
    }
    if (this.refusedSongIds.delete(songId)) this.emit({ type: "refusalsChanged" });
  }

  markRefused(songId: string): void {
    if (this.refusedSongIds.has(songId)) return;
    this.refusedSongIds.add(songId);
    this.emit({ type: "refusalsChanged" });
  }

  clearRefusals(): void {
    this.refusedSongIds.clear();
    this.emit({ type: "refusalsChanged" });
  }

  markAllPending(): void {
    for (const record of this.records.values()) {
      if (!record.isPending) this.putRecord({ ...record, isPending: true });
    }
  }

  /** Writes every unsaved change, and resolves to whether all of them reached storage. */
  async flush(): Promise<boolean> {
    const isSaved = await this.writeQueue.flush();
    this.emit({ type: "flushed", isSaved });
    return isSaved;
  }

  private async readBatches(): Promise<void> {
    const { storage } = this.dependencies;
    // After a failure, edits get provisional versions and `finalizeVersions` tries again.
    await this.editCounter.reserveCounts().catch(() => undefined);
    const songIds = await listStoredSongIds(storage);
    const loadedSongIds: string[] = [];
    try {
      for (let start = 0; start < songIds.length; start += LOAD_BATCH_SIZE) {
        // Lets the first screen render. Between later batches, the native read yields to the UI.
        if (start === LOAD_BATCH_SIZE) await new Promise((resolve) => setTimeout(resolve, 0));
        const batch = await readSongRecords(storage, songIds.slice(start, start + LOAD_BATCH_SIZE));
        for (const songId of batch.unreadableSongIds) this.unreadableSongIds.add(songId);
        loadedSongIds.push(...this.addStoredRecords(batch.records));
        if (start === 0) this.announceLoad(loadedSongIds.splice(0));
      }
    } finally {
      // Announcing every batch would sort and draw the growing list again each time.
      if (songIds.length > LOAD_BATCH_SIZE) this.announceLoad(loadedSongIds);
    }
  }

  /** Returns the ids of the added records. */
  private addStoredRecords(storedRecords: readonly SongRecord[]): string[] {
    const songIds: string[] = [];
    for (const record of storedRecords) {
      const songId = record.song.id;
      if (this.records.has(songId)) continue;
      if (this.isExpiredTombstone(record)) {
        this.writeQueue.enqueue(toSongKey(songId), null);
      } else {
        this.records.set(songId, record);
        songIds.push(songId);
      }
    }
    return songIds;
  }

  private announceLoad(songIds: string[]): void {
    this.recentSongIds = this.selectRecentSongIds(songIds);
    this.emit({ type: "loaded", songIds });
  }

  private isExpiredTombstone({ song, isPending }: SongRecord): boolean {
    if (!song.deleted || isPending) return false;
    return this.dependencies.clock.now() - Date.parse(song.updatedAt) > TOMBSTONE_RETENTION_MS;
  }

  private putRecord(record: SongRecord): void {
    this.records.set(record.song.id, record);
    this.writeQueue.enqueue(toSongKey(record.song.id), record);
  }

  /** Updates the list of songs that the next launch loads first, then notifies the listeners. */
  private announceChanges(type: "edited" | "pulled", songIds: string[]): void {
    if (songIds.length === 0) return;
    const recentSongIds = this.selectRecentSongIds(songIds);
    if (recentSongIds.join() !== this.recentSongIds.join()) {
      this.recentSongIds = recentSongIds;
      this.writeQueue.enqueue(RECENT_SONGS_KEY, { songIds: recentSongIds });
    }
    this.emit({ type, songIds });
  }

  private selectRecentSongIds(changedSongIds: readonly string[]): string[] {
    return Array.from(new Set([...changedSongIds, ...this.recentSongIds]))
      .flatMap((songId) => this.getLiveSong(songId) ?? [])
      .map((song) => ({ songId: song.id, editTime: Date.parse(song.updatedAt) }))
      .sort((first, second) => second.editTime - first.editTime)
      .slice(0, LOAD_BATCH_SIZE)
      .map(({ songId }) => songId);
  }

  private emit(event: SongRepositoryEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
