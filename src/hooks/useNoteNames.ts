import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import {
  formatNoteName,
  getKeySignature,
  type Key,
  type NoteName,
  spellTonic,
  type Transposition,
} from "@/lib/theory";

import { useSettingsStore } from "./useStores";

export type NoteNames = {
  /** "B♭", or "B" with German names. */
  formatNote(noteName: NoteName): string;
  /** "B flat". */
  speakNote(noteName: NoteName): string;
  /** "B♭ major". */
  formatKey(key: Key): string;
  speakKey(key: Key): string;
  /** "2 flats". */
  formatKeySignature(key: Key): string;
  /** "Concert" or "B♭ instrument". */
  formatTransposition(transposition: Transposition): string;
  /** Replaces each accidental sign in `text` with its word. */
  speakAccidentals(text: string): string;
};

const ACCIDENTAL_SIGNS = ["♭", "♯", "𝄫", "𝄪"] as const;

/** Names notes and keys in the user's note-name system. */
export function useNoteNames(): NoteNames {
  const { t } = useTranslation("music");
  const noteNames = useSettingsStore((state) => state.noteNames);

  return useMemo(() => {
    const formatNote = (noteName: NoteName): string => formatNoteName(noteName, noteNames);
    const formatKey = (key: Key): string =>
      t("keyName", { tonic: formatNote(spellTonic(key)), mode: t(`modes.${key.mode}`) });

    function speakAccidentals(text: string): string {
      let spokenText = text;
      for (const sign of ACCIDENTAL_SIGNS) {
        if (!text.includes(sign)) continue;
        spokenText = spokenText.replaceAll(sign, ` ${t(`spoken.accidentals.${sign}`)} `);
      }
      return spokenText.replaceAll(/ +/g, " ").trim();
    }

    return {
      formatNote,
      formatKey,
      speakAccidentals,
      speakNote: (noteName) => speakAccidentals(formatNote(noteName)),
      speakKey: (key) => speakAccidentals(formatKey(key)),
      formatKeySignature(key) {
        const signature = getKeySignature(key);
        if (signature === 0) return t("noAccidentals");
        return t(signature > 0 ? "sharpCount" : "flatCount", { count: Math.abs(signature) });
      },
      formatTransposition: (transposition) =>
        transposition === "concert"
          ? t("transpositions.concert")
          : t(`transpositions.${transposition}`, { note: formatNote(transposition) }),
    };
  }, [t, noteNames]);
}
