import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";

import { usePlaybackStore, useStores } from "@/hooks/useStores";
import type { Song } from "@/lib/song";

/** How long the song must go unedited before its bars are rendered ahead of Play. */
const IDLE_DELAY_MS = 800;

/** Keeps playback in step with the song that the editor shows, for as long as it shows it. */
export function useSongPlayback(song: Song): void {
  const { playback } = useStores();
  const isStopped = usePlaybackStore((state) => state.status === "stopped");
  const songId = song.id;

  useEffect(() => playback.getState().updateSong(song), [playback, song]);

  useEffect(() => {
    if (!isStopped) return;
    let cancelWarming: (() => void) | undefined;
    const timer = setTimeout(() => {
      cancelWarming = playback.getState().warmCache(song);
    }, IDLE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      cancelWarming?.();
    };
  }, [playback, song, isStopped]);

  // A screen that covers the editor has no Stop button.
  useFocusEffect(
    useCallback(
      () => () => {
        if (playback.getState().songId === songId) playback.getState().stop();
      },
      [playback, songId],
    ),
  );

  useEffect(() => () => playback.getState().closeSong(songId), [playback, songId]);
}
