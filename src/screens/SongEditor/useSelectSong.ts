import { useEffect } from "react";

import { useSelectionStore } from "@/hooks/useStores";
import { getSongKey, type Song } from "@/lib/song";

/** Makes `song` the open song, and moves the Circle and Theory to its key whenever that changes. */
export function useSelectSong({ id, keyRoot, mode, keySpelling }: Song): void {
  const openSong = useSelectionStore((state) => state.openSong);
  const selectKey = useSelectionStore((state) => state.selectKey);
  useEffect(() => {
    openSong(id);
    selectKey(getSongKey({ keyRoot, mode, keySpelling }));
  }, [openSong, selectKey, id, keyRoot, mode, keySpelling]);
}
