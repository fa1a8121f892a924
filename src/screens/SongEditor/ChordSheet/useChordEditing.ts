import { useTranslation } from "react-i18next";

import { haptics, showToast } from "@/components/ui";
import { useEditSong } from "@/hooks/useEditSong";
import { useNotation } from "@/hooks/useNotation";
import { usePlaybackStore } from "@/hooks/useStores";
import {
  type ChordPosition,
  getMaxChordsPerBar,
  getSectionBars,
  getSongKey,
  insertBar,
  setChord,
} from "@/lib/song";
import { type Chord, getDominantTarget, isSameChord, voiceChord } from "@/lib/theory";

import type { BarSheetProps } from "../BarMenuSheet";
import type { OpenEditorSheet } from "../editorSheet";
import { getChordContext } from "./chordCursor";

type ChordEditing = {
  /** Undefined in an empty slot. */
  chord: Chord | undefined;
  notes: number[];
  previousChords: Chord[];
  /** "Verse · bar 6 · pulls towards Em". */
  details: string;
  selectChord: (chord: Chord) => void;
  splitBar: () => void;
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
  onAddBar: () => void;
};

export function useChordEditing({
  song,
  section,
  position: requestedPosition,
  onOpenSheet,
}: BarSheetProps & { onOpenSheet: OpenEditorSheet }): ChordEditing {
  const { t } = useTranslation("editor");
  const editSong = useEditSong(song.id);
  const playChord = usePlaybackStore((state) => state.playChord);
  const key = getSongKey(song);
  const { describeChord } = useNotation(key, song.transposition);
  const chordCount = getSectionBars(section)[requestedPosition.barIndex]?.length ?? 0;
  // A synced change may have taken chords out of the bar since the sheet opened.
  const position = {
    ...requestedPosition,
    chordIndex: Math.min(requestedPosition.chordIndex, chordCount),
  };
  const { event, earlierEvents, previousPosition, nextPosition } = getChordContext(song, position);
  const chord = event?.chord;
  const target = chord && getDominantTarget(chord, key);
  const slotCount = Math.max(chordCount, position.chordIndex + 1);
  const details = [
    t("bar.title", { section: section.name, number: position.barIndex + 1 }),
    slotCount > 1 && t("chord.indexInBar", { number: position.chordIndex + 1, count: slotCount }),
    target && t("chord.pullsTowards", { target: describeChord(target).symbol }),
  ];

  function moveTo(nextPosition: ChordPosition): void {
    haptics.playTick();
    onOpenSheet({ type: "chord", position: nextPosition });
  }

  return {
    chord,
    notes: event?.voicing.notes ?? [],
    previousChords: earlierEvents.map((earlierEvent) => earlierEvent.chord),
    details: details.filter(Boolean).join(" · "),
    selectChord(nextChord) {
      playChord(nextChord, voiceChord(nextChord, earlierEvents.at(-1)?.voicing ?? null));
      if (chord && isSameChord(chord, nextChord)) return;
      editSong((current) => setChord(current, position, nextChord));
    },
    splitBar() {
      const maxChordsPerBar = getMaxChordsPerBar(song.timeSignature);
      if (chordCount < maxChordsPerBar) moveTo({ ...position, chordIndex: chordCount });
      else showToast(t("limits.maxChordsPerBar", { maxChordsPerBar }));
    },
    onPrevious: previousPosition && (() => moveTo(previousPosition)),
    onNext: nextPosition && (() => moveTo(nextPosition)),
    onAddBar() {
      const newPosition = { sectionId: section.id, barIndex: section.barCount, chordIndex: 0 };
      editSong(
        (current) => insertBar(current, newPosition),
        () => moveTo(newPosition),
      );
    },
  };
}
