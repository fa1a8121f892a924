import { useTranslation } from "react-i18next";

import { useNoteNames } from "@/hooks/useNoteNames";
import type { LabelMode, ScaleNote } from "@/lib/scales";

type NoteLabels = {
  formatLabel(note: ScaleNote, labelMode: LabelMode): string;
  /** "G, flat 3", or "E, root". */
  speakScaleNote(note: ScaleNote): string;
  /** "E, G, A, B, D". */
  speakScaleNotes(notes: readonly ScaleNote[]): string;
};

export function useNoteLabels(): NoteLabels {
  const { t } = useTranslation("instruments");
  const { formatNote, speakNote, speakAccidentals } = useNoteNames();
  const rootLabel = t("diagram.root");
  return {
    formatLabel(note, labelMode) {
      if (labelMode === "notes") return formatNote(note.name);
      return labelMode === "intervals" ? note.intervalLabel : note.degreeLabel;
    },
    speakScaleNote: ({ name, semitones, degreeLabel }) =>
      `${speakNote(name)}, ${semitones === 0 ? rootLabel : speakAccidentals(degreeLabel)}`,
    speakScaleNotes: (notes) => notes.map(({ name }) => speakNote(name)).join(", "),
  };
}
