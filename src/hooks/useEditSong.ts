import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import { getMaxChordsPerBar, type Song, SONG_LIMITS, SongLimitError } from "@/lib/song";

import { useAccessGate } from "./useAccessGate";
import { useStores } from "./useStores";

export type EditSong = (edit: (song: Song) => Song, onApplied?: (song: Song) => void) => void;

/**
 * Returns a function that edits a song as one undo step. It leads to the Paywall when the song is
 * read-only, and explains a song limit in a toast. `onApplied` runs only after a successful edit.
 */
export function useEditSong(songId: string): EditSong {
  const { t } = useTranslation("editor");
  const { songs } = useStores();
  const runIfAllowed = useAccessGate();

  return (edit, onApplied) =>
    runIfAllowed({ type: "editSong", songId }, () => {
      const song = songs.getState().songs[songId];
      if (!song) return;
      try {
        songs.getState().editSong(songId, edit);
      } catch (error) {
        if (!(error instanceof SongLimitError)) throw error;
        const maxChordsPerBar = getMaxChordsPerBar(song.timeSignature);
        showToast(t(`limits.${error.limit}`, { ...SONG_LIMITS, maxChordsPerBar }));
        return;
      }
      onApplied?.(songs.getState().songs[songId] ?? song);
    });
}
