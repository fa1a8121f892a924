import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccessGate } from "@/hooks/useAccessGate";
import { useCreateSong } from "@/hooks/useCreateSong";
import { useEditSong } from "@/hooks/useEditSong";
import { useSongsStore } from "@/hooks/useStores";
import { appendChord, type Song } from "@/lib/song";
import type { Chord, Key } from "@/lib/theory";

type Addition = { chord: Chord; previousSong: Song };

type ChordAdditions = {
  /** Adds `chord` to the open song, or to a new one in `key`. `onAdded` runs only on success. */
  addChord: (chord: Chord, key: Key, onAdded: () => void) => void;
  /** The added chord that `undoAddition` would remove, or null after any other edit. */
  undoableChord: Chord | null;
  undoAddition: () => void;
};

const MAX_ADDITION_COUNT = 32;

export function useChordAdditions(openSong: Song | null): ChordAdditions {
  const { t } = useTranslation("circle");
  const songId = openSong?.id ?? "";
  const runIfAllowed = useAccessGate();
  const createSong = useCreateSong();
  const editOpenSong = useEditSong(songId);
  const editSong = useSongsStore((state) => state.editSong);
  const undo = useSongsStore((state) => state.undo);
  const undoTarget = useSongsStore((state) => state.history[songId]?.undoStack.at(-1));
  const [additions, setAdditions] = useState<Addition[]>([]);

  function addChord(chord: Chord, key: Key, onAdded: () => void): void {
    function applyAddition(previousSong: Song): Song {
      const sectionName = t("song.sectionName", { number: previousSong.sections.length + 1 });
      const editedSong = appendChord(previousSong, chord, sectionName);
      setAdditions((earlier) => [{ chord, previousSong }, ...earlier].slice(0, MAX_ADDITION_COUNT));
      return editedSong;
    }

    function startSong(): void {
      // One bar, which grows with each chord, so that the loop has no silent bars.
      const sections = [{ name: t("song.firstSectionName"), bars: [[]] }];
      editSong(createSong({ title: "", key, sections }).id, applyAddition);
      onAdded();
    }

    runIfAllowed({ type: "addFromCircleOrScales" }, () => {
      if (openSong) editOpenSong(applyAddition, onAdded);
      else runIfAllowed({ type: "createSong" }, startSong);
    });
  }

  return {
    addChord,
    undoableChord: additions.find(({ previousSong }) => previousSong === undoTarget)?.chord ?? null,
    undoAddition: () => runIfAllowed({ type: "editSong", songId }, () => undo(songId)),
  };
}
