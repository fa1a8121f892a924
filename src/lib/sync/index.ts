export {
  isUnauthorized,
  type PullPage,
  type PullPosition,
  type PullResult,
  type PushResult,
  type RequestContext,
  type Session,
  type SyncClient,
  SyncError,
} from "./client";
export { CODE_LENGTH, extractCodeDigits, parseEmail } from "./signInInput";
export { type SongRecord, toSongKey, type VersionedSong } from "./songRecord";
export {
  SongRepository,
  type SongRepositoryDependencies,
  type SongRepositoryEvent,
} from "./songRepository";
export { parseRecord, serializeRecord } from "./storage";
export { SyncEngine, type SyncProgress } from "./syncEngine";
export { SyncScheduler } from "./syncScheduler";
export { type Version, versionSchema } from "./version";
