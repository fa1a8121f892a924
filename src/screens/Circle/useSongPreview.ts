import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useMemo } from "react";

import { useAccessGate } from "@/hooks/useAccessGate";
import { usePlaybackStore, useStores } from "@/hooks/useStores";
import { findSoundingEvent } from "@/lib/audio";
import { getNoteEvents, type NoteEvent, type Song } from "@/lib/song";

type SongPreview = {
  isPlaying: boolean;
  /** Null while stopped and in a silent bar. */
  soundingEvent: NoteEvent | null;
  togglePlayback: () => void;
};

/** Loops the open song while the screen has the focus, and keeps the loop current with its edits. */
export function useSongPreview(song: Song | null): SongPreview {
  const { playback } = useStores();
  const runIfAllowed = useAccessGate();
  const isPlaying = usePlaybackStore((state) => state.songId === song?.id);
  const position = usePlaybackStore((state) => (state.songId === song?.id ? state.position : null));
  const events = useMemo(() => (song && isPlaying ? getNoteEvents(song) : []), [song, isPlaying]);

  useEffect(() => {
    if (song && isPlaying) playback.getState().updateSong(song);
  }, [playback, song, isPlaying]);
  useFocusEffect(useCallback(() => playback.getState().stop, [playback]));

  function togglePlayback(): void {
    if (isPlaying || !song) playback.getState().stop();
    else
      runIfAllowed({ type: "playFromCircleOrScales" }, () => playback.getState().previewSong(song));
  }

  return {
    isPlaying,
    soundingEvent: position && findSoundingEvent(events, position),
    togglePlayback,
  };
}
