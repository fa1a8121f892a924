import * as z from "zod/mini";

import type { PullPage, PullPosition, PullResult, PushResult } from "./client";
import { isProvisional } from "./editCounter";
import type { VersionedSong } from "./songRecord";
import type { SongRepository } from "./songRepository";
import { type ItemStorage, parseRecord, serializeRecord } from "./storage";

const CURSOR_KEY = "sync.cursor";
const PUSH_BATCH_SIZE = 6;

const cursorSchema = z.object({
  accountId: z.string(),
  /** Null until the server's first answer for this account. */
  epoch: z.nullable(z.string()),
  since: z.int(),
  baseline: z.int(),
  /** During a pull from 0, the local songs that no page has listed yet. */
  unlistedSongIds: z.array(z.string()),
  /** The songs before `since` whose latest version failed validation. */
  skippedSongIds: z.array(z.string()),
});

type Cursor = z.infer<typeof cursorSchema>;

const START_POSITION = { since: 0, baseline: 0, unlistedSongIds: [], skippedSongIds: [] };

/** `fraction` is from 0 to 1. `songCount` counts the songs transferred so far in this round. */
export type SyncProgress = { direction: "push" | "pull"; songCount: number; fraction: number };

export type SyncRound = {
  accountId: string;
  pushSong(change: VersionedSong): Promise<PushResult>;
  pullSongs(position: PullPosition): Promise<PullResult>;
  /** Called only when the transfer takes more than one batch or page. */
  onProgress(progress: SyncProgress): void;
  /** Called after a pull's last page, with the number of the account's songs that were skipped. */
  onPullComplete(skippedCount: number): void;
};

/** Exchanges songs between a repository and the server. docs/sync.md describes the protocol. */
export class SyncEngine {
  private lastRound: Promise<unknown> = Promise.resolve();
  private isFirstRound = true;

  constructor(
    private readonly repository: SongRepository,
    private readonly storage: ItemStorage,
  ) {}

  /**
   * Pushes every pending song, then pulls. Resolves to false if the cursor was reset and another
   * round is needed. Rounds run one at a time, and one that is interrupted anywhere loses nothing.
   */
  runRound(round: SyncRound): Promise<boolean> {
    const result = this.lastRound.then(() => this.exchangeSongs(round));
    this.lastRound = result.catch(() => undefined);
    return result;
  }

  private async exchangeSongs(round: SyncRound): Promise<boolean> {
    await this.repository.load();
    const cursor = await this.loadCursor(round.accountId);
    this.isFirstRound = false;
    const cursorAfterPush = await this.pushPendingSongs(round, cursor);
    return cursorAfterPush !== null && this.pullChanges(round, cursorAfterPush);
  }

  private async loadCursor(accountId: string): Promise<Cursor> {
    const cursor = parseRecord(await this.storage.getItem(CURSOR_KEY), cursorSchema);
    if (cursor?.accountId !== accountId) return this.startHistory(accountId, null);
    // The app may have been updated since the last launch, and can then read the skipped songs.
    if (this.isFirstRound && cursor.skippedSongIds.length > 0) {
      return this.saveCursor({ ...cursor, ...START_POSITION });
    }
    return cursor;
  }

  /** Returns the cursor to pull from, or null if the epoch changed. */
  private async pushPendingSongs(round: SyncRound, initialCursor: Cursor): Promise<Cursor | null> {
    let cursor = initialCursor;
    await this.repository.finalizeVersions();
    // A song edited during that call may be provisional again; its edit starts another round.
    const records = this.repository
      .listPendingRecords()
      .filter(({ version }) => !isProvisional(version));
    // A version that reached the server but not storage could be overwritten after a restart.
    await this.flushSongs();
    for (let start = 0; start < records.length; start += PUSH_BATCH_SIZE) {
      if (records.length > PUSH_BATCH_SIZE) {
        round.onProgress({ direction: "push", songCount: start, fraction: start / records.length });
      }
      const replies = await Promise.all(
        records.slice(start, start + PUSH_BATCH_SIZE).map(async (record) => ({
          record,
          result: await round.pushSong({ song: record.song, version: record.version }),
        })),
      );
      for (const { record, result } of replies) {
        if (result.type === "refused") {
          this.repository.markRefused(record.song.id);
          continue;
        }
        const checkedCursor = await this.checkEpoch(cursor, result.epoch);
        if (checkedCursor === null) return null;
        cursor = checkedCursor;
        this.repository.markAccepted(record);
      }
      await this.flushSongs();
    }
    return cursor;
  }

  private async pullChanges(round: SyncRound, initialCursor: Cursor): Promise<boolean> {
    let cursor = initialCursor;
    let songCount = 0;
    for (;;) {
      const result = await round.pullSongs({ since: cursor.since, baseline: cursor.baseline });
      const checkedCursor = await this.checkEpoch(cursor, result.epoch);
      if (checkedCursor === null) return false;
      if (result.type === "expired") {
        await this.saveCursor({ ...checkedCursor, ...START_POSITION });
        return false;
      }
      cursor = await this.applyPage(checkedCursor, result);
      if (!result.hasMore) {
        round.onPullComplete(cursor.skippedSongIds.length);
        return true;
      }
      songCount += result.changes.filter(({ song }) => !song.deleted).length;
      // Only a pull from 0 knows its end, the baseline. A later pull reports no progress.
      if (cursor.since < cursor.baseline) {
        const fraction = cursor.since / cursor.baseline;
        round.onProgress({ direction: "pull", songCount, fraction });
      }
    }
  }

  private async applyPage(cursor: Cursor, page: PullPage): Promise<Cursor> {
    const listedSongIds = new Set([
      ...page.changes.map(({ song }) => song.id),
      ...page.skippedSongIds,
    ]);
    const candidateSongIds =
      cursor.since === 0 ? this.repository.listSongIds() : cursor.unlistedSongIds;
    const unlistedSongIds = candidateSongIds.filter((songId) => !listedSongIds.has(songId));

    this.repository.applyPulledSongs(page.changes);
    if (!page.hasMore) this.repository.dropSyncedSongs(unlistedSongIds);
    await this.flushSongs();
    return this.saveCursor({
      ...cursor,
      since: page.nextSince,
      baseline: page.baseline,
      unlistedSongIds: page.hasMore ? unlistedSongIds : [],
      skippedSongIds: [
        ...cursor.skippedSongIds.filter((songId) => !listedSongIds.has(songId)),
        ...page.skippedSongIds,
      ],
    });
  }

  /** Returns the cursor under `epoch`, or null if the server's database has another history. */
  private async checkEpoch(cursor: Cursor, epoch: string): Promise<Cursor | null> {
    if (cursor.epoch === epoch) return cursor;
    if (cursor.epoch === null) return this.saveCursor({ ...cursor, epoch });
    await this.startHistory(cursor.accountId, epoch);
    return null;
  }

  /** The server may lack any local song, so all become pending before the cursor is replaced. */
  private async startHistory(accountId: string, epoch: string | null): Promise<Cursor> {
    this.repository.markAllPending();
    await this.flushSongs();
    return this.saveCursor({ accountId, epoch, ...START_POSITION });
  }

  private async flushSongs(): Promise<void> {
    const isSaved = await this.repository.flush();
    if (!isSaved) throw new Error("Cannot continue the sync round: a song write failed");
  }

  private async saveCursor(cursor: Cursor): Promise<Cursor> {
    await this.storage.setItem(CURSOR_KEY, serializeRecord(cursor));
    return cursor;
  }
}
