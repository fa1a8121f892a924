import { useMemo } from "react";

import { usePlaybackStore } from "@/hooks/useStores";
import { getSongScale, type Scale, type SongScaleType, suggestSongScaleType } from "@/lib/scales";
import type { Song } from "@/lib/song";

/** The scale that the user chose to practise over `song`, or else the one that suits it. */
export function useSongScale(song: Song): { scale: Scale; scaleType: SongScaleType } {
  const chosenType = usePlaybackStore((state) => state.scaleType);
  return useMemo(() => {
    const scaleType = chosenType ?? suggestSongScaleType(song);
    return { scale: getSongScale(song, scaleType), scaleType };
  }, [song, chosenType]);
}
