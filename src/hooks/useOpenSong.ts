import type { Song } from "@/lib/song";
import type { Transposition } from "@/lib/theory";

import { useSelectionStore, useSettingsStore, useSongsStore } from "./useStores";

/** The song last opened in the editor, or null when there is none or it was deleted. */
export function useOpenSong(): Song | null {
  const openSongId = useSelectionStore((state) => state.openSongId);
  return useSongsStore((state) => (openSongId ? (state.songs[openSongId] ?? null) : null));
}

/** The transposition of the Circle and Theory: the open song's, else the default. */
export function useCurrentTransposition(): Transposition {
  const defaultTransposition = useSettingsStore((state) => state.defaultTransposition);
  return useOpenSong()?.transposition ?? defaultTransposition;
}
