import { type EntitlementStatus, isEntitled } from "./entitlement";

export type GatedAction =
  | { type: "createSong" }
  | { type: "editSong"; songId: string }
  | { type: "export" }
  | { type: "playFromCircleOrScales" }
  | { type: "addFromCircleOrScales" };

export type Access = {
  status: EntitlementStatus;
  /** The one song that limited mode can edit. Null when entitled, or when there is no song. */
  editableSongId: string | null;
};

/** The single definition of what limited mode allows. Anything without a GatedAction is free. */
export function isActionAllowed(action: GatedAction, access: Access): boolean {
  if (isEntitled(access.status)) return true;

  switch (action.type) {
    case "createSong":
      return access.editableSongId === null;
    case "editSong":
      return action.songId === access.editableSongId;
    case "export":
    case "playFromCircleOrScales":
    case "addFromCircleOrScales":
      return false;
  }
}

/** These start with a casual tap while browsing, so a short prompt precedes the Paywall. */
export function isViewOnlyAction(action: GatedAction): boolean {
  return action.type === "playFromCircleOrScales" || action.type === "addFromCircleOrScales";
}

/**
 * Keeps `currentSongId` while that song exists, so that a synced edit to another song cannot move
 * the allowance. Otherwise selects the song with the latest `updatedAt`.
 */
export function selectEditableSongId(
  songs: readonly { id: string; updatedAt: string }[],
  currentSongId: string | null,
): string | null {
  if (songs.some((song) => song.id === currentSongId)) return currentSongId;

  let latestSong = songs[0];
  if (latestSong === undefined) return null;
  for (const song of songs) {
    if (Date.parse(song.updatedAt) > Date.parse(latestSong.updatedAt)) latestSong = song;
  }
  return latestSong.id;
}
