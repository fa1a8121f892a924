import type { VersionedSong } from "./songRecord";

type SyncErrorCode =
  /** No connection, or no answer within the timeout. */
  | "unreachable"
  /** A wrong or expired sign-in code, or a session that has ended. */
  | "unauthorized"
  | "rateLimited"
  | "invalidRequest"
  | "serverFailure";

export class SyncError extends Error {
  constructor(
    readonly code: SyncErrorCode,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`Sync request failed: ${code}`);
    this.name = "SyncError";
  }
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof SyncError && error.code === "unauthorized";
}

export type Session = { token: string; accountId: string };

/** Aborting `signal` cancels the request, which then rejects. */
export type RequestContext = { token: string; signal?: AbortSignal };

export type PushResult = { type: "accepted"; epoch: string } | { type: "refused" };

/** `since` and `baseline` are account revisions. Both are 0 at the start of a full pull. */
export type PullPosition = { since: number; baseline: number };

export type PullPage = {
  type: "page";
  changes: VersionedSong[];
  /** The page's songs that failed validation, for example because a newer app version wrote them. */
  skippedSongIds: string[];
  nextSince: number;
  baseline: number;
  hasMore: boolean;
  epoch: string;
};

/** "expired" means that the server has purged tombstones newer than the position. */
export type PullResult = PullPage | { type: "expired"; epoch: string };

/** The sync server's API. Every method rejects with a SyncError. */
export type SyncClient = {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Session>;
  endSession(context: RequestContext): Promise<void>;
  deleteAccount(context: RequestContext): Promise<void>;
  pushSong(context: RequestContext, change: VersionedSong): Promise<PushResult>;
  pullSongs(context: RequestContext, position: PullPosition): Promise<PullResult>;
  /** Calls `onEvent` on connecting and after each change. Settles when the connection ends. */
  watchChanges(context: RequestContext, onEvent: () => void): Promise<void>;
};
