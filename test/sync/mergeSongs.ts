import { createHash } from "node:crypto";

import type { Song } from "@/lib/song";
import type { Version, VersionedSong } from "@/lib/sync";

type MergeOutcome = { winner: VersionedSong; conflictCopy: VersionedSong | null };

function getEditCount(version: Version, deviceId: string): number {
  return version.vector[deviceId] ?? 0;
}

function includesVersion(version: Version, other: Version): boolean {
  return getEditCount(version, other.deviceId) >= getEditCount(other, other.deviceId);
}

function mergeVectors(winner: Version, loser: Version): Version {
  const vector = { ...winner.vector };
  for (const [deviceId, count] of Object.entries(loser.vector)) {
    vector[deviceId] = Math.max(count, getEditCount(winner, deviceId));
  }
  return { deviceId: winner.deviceId, vector };
}

function outranks(song: Song, other: Song): boolean {
  if (song.revision !== other.revision) return song.revision > other.revision;
  return Date.parse(song.updatedAt) > Date.parse(other.updatedAt);
}

function hasSameContent(song: Song, other: Song): boolean {
  const { createdAt, updatedAt, revision } = other;
  return JSON.stringify({ ...song, createdAt, updatedAt, revision }) === JSON.stringify(other);
}

/** Returns the version 5 UUID of `name` in the namespace `namespaceId`. */
function deriveUuid(namespaceId: string, name: string): string {
  const namespace = Buffer.from(namespaceId.replaceAll("-", ""), "hex");
  const bytes = createHash("sha1").update(namespace).update(name).digest().subarray(0, 16);
  bytes.writeUInt8((bytes.readUInt8(6) & 0x0f) | 0x50, 6);
  bytes.writeUInt8((bytes.readUInt8(8) & 0x3f) | 0x80, 8);
  return bytes.toString("hex").replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}

function buildConflictCopy({ song, version }: VersionedSong): VersionedSong {
  const id = deriveUuid(song.id, `${version.deviceId}:${getEditCount(version, version.deviceId)}`);
  const sections = song.sections.map((section) => ({ ...section, songId: id }));
  return { song: { ...song, id, conflictSourceSongId: song.id, sections }, version };
}

/** The merge rule of docs/sync.md. Returns null for a retry, which changes nothing. */
export function mergeSongs(
  stored: VersionedSong | undefined,
  incoming: VersionedSong,
): MergeOutcome | null {
  if (!stored) return { winner: incoming, conflictCopy: null };
  if (includesVersion(stored.version, incoming.version)) return null;

  const isConcurrent = !includesVersion(incoming.version, stored.version);
  const isStoredWinner = isConcurrent && !outranks(incoming.song, stored.song);
  const [winner, loser] = isStoredWinner ? [stored, incoming] : [incoming, stored];
  const needsCopy = isConcurrent && !loser.song.deleted && !hasSameContent(loser.song, winner.song);
  return {
    winner: { song: winner.song, version: mergeVectors(winner.version, loser.version) },
    conflictCopy: needsCopy ? buildConflictCopy(loser) : null,
  };
}
