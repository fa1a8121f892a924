import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import {
  type Chord,
  formatAccidental,
  formatChordSymbol,
  formatNumeral,
  getChordDegree,
  getHarmonicFunction,
  type HarmonicFunction,
  type Key,
  spellChordBass,
  spellChordRoot,
  spellTonic,
  toWrittenChord,
  toWrittenKey,
  type Transposition,
} from "@/lib/theory";

import { type NoteNames, useNoteNames } from "./useNoteNames";
import { useSettingsStore } from "./useStores";

export type ChordLabel = {
  symbol: string;
  numeral: string;
  harmonicFunction: HarmonicFunction;
  /** "B flat minor seven". */
  spokenSymbol: string;
  /** "B flat minor seven, two". */
  spokenLabel: string;
};

export type Notation = NoteNames & {
  writtenKey: Key;
  /** The written key: "D major". */
  keyLabel: string;
  /** "D major, sounds C" under a transposition, else `keyLabel`. */
  fullKeyLabel: string;
  /** Labels a concert chord in written pitch. Equal chords get the same object. */
  describeChord(concertChord: Chord): ChordLabel;
};

/** Labels the chords of `concertKey` under the user's notation settings. */
export function useNotation(concertKey: Key, transposition: Transposition = "concert"): Notation {
  const { t } = useTranslation("music");
  const names = useNoteNames();
  const noteNames = useSettingsStore((state) => state.noteNames);
  const numbering = useSettingsStore((state) => state.numbering);
  const { root, mode, spelling } = concertKey;

  return useMemo(() => {
    const key = { root, mode, spelling };
    const writtenKey = toWrittenKey(key, transposition);
    const keyLabel = names.formatKey(writtenKey);
    const degreeWords = t("spoken.degrees", { returnObjects: true });
    const labelsByChord = new Map<string, ChordLabel>();

    function speakSymbol(chord: Chord): string {
      const name = `${names.speakNote(spellChordRoot(chord, writtenKey))} ${t(`qualities.${chord.quality}`)}`;
      const bass = spellChordBass(chord, writtenKey);
      return bass ? t("spoken.slashChord", { chord: name, bass: names.speakNote(bass) }) : name;
    }

    function buildLabel(chord: Chord): ChordLabel {
      const { degree, alteration } = getChordDegree(chord, writtenKey);
      const spokenSymbol = speakSymbol(chord);
      const spokenDegree = names.speakAccidentals(
        formatAccidental(alteration) + degreeWords[degree - 1],
      );
      return {
        symbol: formatChordSymbol(chord, writtenKey, noteNames),
        numeral: formatNumeral(chord, writtenKey, numbering),
        harmonicFunction: getHarmonicFunction(chord, writtenKey),
        spokenSymbol,
        spokenLabel: `${spokenSymbol}, ${spokenDegree}`,
      };
    }

    return {
      ...names,
      writtenKey,
      keyLabel,
      fullKeyLabel:
        transposition === "concert"
          ? keyLabel
          : t("writtenKeyName", {
              writtenKey: keyLabel,
              concertTonic: names.formatNote(spellTonic(key)),
            }),
      describeChord(concertChord) {
        const cacheKey = `${concertChord.root} ${concertChord.quality} ${concertChord.bass}`;
        const label =
          labelsByChord.get(cacheKey) ?? buildLabel(toWrittenChord(concertChord, transposition));
        labelsByChord.set(cacheKey, label);
        return label;
      },
    };
  }, [t, names, noteNames, numbering, root, mode, spelling, transposition]);
}
