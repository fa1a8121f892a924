import type { LabelMode, ScaleNote } from "@/lib/scales";
import type { PitchClass } from "@/lib/theory";

import type { MarkerEmphasis } from ".";
import { useNoteLabels } from "./useNoteLabels";

/** The props that the fretboard and the keyboard share. */
export type DiagramProps = {
  /** The root comes first. */
  notes: readonly ScaleNote[];
  labelMode?: LabelMode;
  /** When given and not empty, the other notes are muted. */
  highlightedPitchClasses?: readonly PitchClass[] | null;
  /** The sounding note, which is lit and scrolled into view. */
  activeMidi?: number | null;
  /** Without it the diagram is one image, cropped to its width, that does not scroll. */
  onPressNote?: (midi: number) => void;
  isCompact?: boolean;
  /** Fills at most this height, and fits a whole octave in the width. */
  expandedHeight?: number;
};

function getMarkerEmphasis(
  note: ScaleNote,
  isSounding: boolean,
  highlightedPitchClasses: DiagramProps["highlightedPitchClasses"],
): MarkerEmphasis {
  if (isSounding) return "sounding";
  if (!highlightedPitchClasses?.length) return "normal";
  return highlightedPitchClasses.includes(note.pitchClass) ? "normal" : "muted";
}

type MarkerProps = { note: ScaleNote; label: string; emphasis: MarkerEmphasis };

/** Returns a function that gives a note's `NoteMarker` props in this diagram. */
export function useMarkerProps({
  labelMode = "notes",
  highlightedPitchClasses,
}: DiagramProps): (note: ScaleNote, isSounding: boolean) => MarkerProps {
  const { formatLabel } = useNoteLabels();
  return (note, isSounding) => ({
    note,
    label: formatLabel(note, labelMode),
    emphasis: getMarkerEmphasis(note, isSounding, highlightedPitchClasses),
  });
}
