import { randomInt, randomUUID } from "node:crypto";

import { type Song, songSchema } from "@/lib/song";
import {
  type PullPosition,
  type PullResult,
  type PushResult,
  type Session,
  SyncError,
  type VersionedSong,
} from "@/lib/sync";

import { mergeSongs } from "./mergeSongs";

const TOMBSTONE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
const MAX_CODE_ATTEMPTS = 5;

type SongRow = { change: VersionedSong; accountRevision: number; receivedAt: number };

type Account = {
  id: string;
  email: string;
  revision: number;
  purgedRevision: number;
  /** In account revision order. */
  rows: Map<string, SongRow>;
};

type Stream = { token: string; onEvent(revision: number): void; onEnd(): void };

export type ServerBackup = readonly Account[];

export type InMemoryServerOptions = {
  clock?: { now(): number };
  pageSize?: number;
  maxSongCount?: number;
};

function copyAccount(account: Account): Account {
  return { ...account, rows: new Map(account.rows) };
}

/** The sync server's behaviour without I/O. e2e/syncContract.spec.ts keeps the two alike. */
export class InMemoryServer {
  private readonly options: Required<InMemoryServerOptions>;
  private readonly codes = new Map<string, { code: string; attemptsLeft: number }>();
  private readonly accountIdsByToken = new Map<string, string>();
  private readonly streams = new Set<Stream>();
  private accounts: Account[] = [];
  private epoch = randomUUID();

  constructor(options: InMemoryServerOptions = {}) {
    this.options = { clock: Date, pageSize: 100, maxSongCount: 10_000, ...options };
  }

  requestCode(email: string): void {
    const code = String(randomInt(100_000, 1_000_000));
    this.codes.set(email, { code, attemptsLeft: MAX_CODE_ATTEMPTS });
  }

  /** Returns the code that the real server would have mailed. */
  getMailedCode(email: string): string {
    const entry = this.codes.get(email);
    if (!entry) throw new Error(`No code was requested for email ${email}`);
    return entry.code;
  }

  verifyCode(email: string, code: string): Session {
    const entry = this.codes.get(email);
    if (!entry || entry.attemptsLeft === 0) throw new SyncError("unauthorized");
    entry.attemptsLeft -= 1;
    if (entry.code !== code) throw new SyncError("unauthorized");
    entry.attemptsLeft = 0;
    return this.createSession(email);
  }

  /** Signs in without a code, creating the account if it is new. */
  createSession(email: string): Session {
    let account = this.accounts.find((candidate) => candidate.email === email);
    if (!account) {
      account = { id: randomUUID(), email, revision: 0, purgedRevision: 0, rows: new Map() };
      this.accounts.push(account);
    }
    const token = randomUUID();
    this.accountIdsByToken.set(token, account.id);
    return { token, accountId: account.id };
  }

  endSession(token: string): void {
    this.getAccount(token);
    this.accountIdsByToken.delete(token);
    this.endUnauthorizedStreams();
  }

  deleteAccount(token: string): void {
    const account = this.getAccount(token);
    this.accounts = this.accounts.filter((candidate) => candidate !== account);
    this.endUnauthorizedStreams();
  }

  pushSong(token: string, { song, version }: VersionedSong): PushResult {
    const account = this.getAccount(token);
    const parsedSong = songSchema.safeParse(song);
    if (!parsedSong.success) return { type: "refused" };

    const stored = account.rows.get(song.id)?.change;
    const outcome = mergeSongs(stored, { song: parsedSong.data, version });
    if (!outcome) return { type: "accepted", epoch: this.epoch };

    const { winner, conflictCopy } = outcome;
    const isNewCopy = conflictCopy !== null && !account.rows.has(conflictCopy.song.id);
    const writes = isNewCopy ? [conflictCopy, winner] : [winner];
    const otherSongs = this.listSongs(token).filter(({ id }) => id !== song.id);
    const liveCount = otherSongs.length + writes.filter((write) => !write.song.deleted).length;
    if (liveCount > this.options.maxSongCount) return { type: "refused" };

    for (const write of writes) this.writeRow(account, write);
    for (const stream of this.streams) {
      if (this.findAccount(stream.token) === account) stream.onEvent(account.revision);
    }
    return { type: "accepted", epoch: this.epoch };
  }

  pullSongs(token: string, position: PullPosition): PullResult {
    const account = this.getAccount(token);
    const { epoch } = this;
    const baseline = position.since === 0 ? account.revision : position.baseline;
    if (Math.max(position.since, baseline) < account.purgedRevision) {
      return { type: "expired", epoch };
    }
    const rows = Array.from(account.rows.values()).filter(
      (row) => row.accountRevision > position.since,
    );
    const pageRows = rows.slice(0, this.options.pageSize);
    const hasMore = rows.length > pageRows.length;
    const nextSince = (hasMore ? pageRows.at(-1)?.accountRevision : undefined) ?? account.revision;
    const changes = pageRows.map((row) => row.change);
    return { type: "page", changes, skippedSongIds: [], nextSince, baseline, hasMore, epoch };
  }

  /** Sends the current account revision at once. Returns a function that closes the stream. */
  openStream(stream: Stream): () => void {
    stream.onEvent(this.getAccount(stream.token).revision);
    this.streams.add(stream);
    return () => this.streams.delete(stream);
  }

  /** Lists the account's live songs. */
  listSongs(token: string): Song[] {
    const songs = Array.from(this.getAccount(token).rows.values(), (row) => row.change.song);
    return songs.filter((song) => !song.deleted);
  }

  purgeTombstones(): void {
    const cutoff = this.options.clock.now() - TOMBSTONE_RETENTION_MS;
    for (const account of this.accounts) {
      for (const [songId, row] of account.rows) {
        if (!row.change.song.deleted || row.receivedAt > cutoff) continue;
        account.rows.delete(songId);
        account.purgedRevision = Math.max(account.purgedRevision, row.accountRevision);
      }
    }
  }

  createBackup(): ServerBackup {
    return this.accounts.map(copyAccount);
  }

  /** Restores the songs and changes the epoch, as the documented restore procedure does. */
  restoreBackup(backup: ServerBackup): void {
    this.accounts = backup.map(copyAccount);
    this.epoch = randomUUID();
  }

  private writeRow(account: Account, change: VersionedSong): void {
    account.revision += 1;
    const row = { change, accountRevision: account.revision, receivedAt: this.options.clock.now() };
    account.rows.delete(change.song.id);
    account.rows.set(change.song.id, row);
  }

  private endUnauthorizedStreams(): void {
    for (const stream of this.streams) {
      if (this.findAccount(stream.token)) continue;
      this.streams.delete(stream);
      stream.onEnd();
    }
  }

  private findAccount(token: string): Account | undefined {
    const accountId = this.accountIdsByToken.get(token);
    return this.accounts.find((account) => account.id === accountId);
  }

  private getAccount(token: string): Account {
    const account = this.findAccount(token);
    if (!account) throw new SyncError("unauthorized");
    return account;
  }
}
