import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";

import { useServices, useStores } from "@/hooks/useStores";
import type { Song } from "@/lib/song";
import { searchSongs } from "@/lib/songSearch";

const CLOCK_INTERVAL_MS = 60_000;

type ListedSongs = { songs: Song[]; hasSongs: boolean; now: number };

/** The songs that match `query`, newest first. Edits made on another screen cost the list nothing. */
export function useListedSongs(query: string): ListedSongs {
  const { clock } = useServices();
  const songsStore = useStores().songs;
  const [songsById, setSongsById] = useState(songsStore.getState().songs);
  const [now, setNow] = useState(() => clock.now());

  useFocusEffect(
    useCallback(() => {
      setSongsById(songsStore.getState().songs);
      setNow(clock.now());
      const unsubscribe = songsStore.subscribe((state) => setSongsById(state.songs));
      const timer = setInterval(() => setNow(clock.now()), CLOCK_INTERVAL_MS);
      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    }, [clock, songsStore]),
  );

  const allSongs = useMemo(() => Object.values(songsById), [songsById]);
  const songs = useMemo(() => searchSongs(allSongs, query), [allSongs, query]);
  return { songs, hasSongs: allSongs.length > 0, now };
}
