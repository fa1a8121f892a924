import { usePlaybackStore, useStores } from "@/hooks/useStores";
import type { Song } from "@/lib/song";

type PreviewPlayback = { isPlaying: boolean; togglePlayback(): void };

export function usePreviewPlayback(song: Song): PreviewPlayback {
  const { playback } = useStores();
  const isPlaying = usePlaybackStore(
    (state) => state.songId === song.id && state.status !== "stopped",
  );
  return {
    isPlaying,
    togglePlayback() {
      if (isPlaying) playback.getState().stop();
      else playback.getState().previewSong(song);
    },
  };
}
