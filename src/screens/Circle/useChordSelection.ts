import { useState } from "react";

import { type Chord, type Key, type Mode, transposeChord } from "@/lib/theory";

type ChordSelection = {
  selectedChord: Chord | null;
  selectChord: (chord: Chord | null) => void;
};

/** The chord last played. It transposes with `key`, and is cleared by a change of mode. */
export function useChordSelection(key: Key): ChordSelection {
  const [selection, setSelection] = useState<{ chordInC: Chord; mode: Mode } | null>(null);
  return {
    selectedChord:
      selection?.mode === key.mode ? transposeChord(selection.chordInC, key.root) : null,
    selectChord: (chord) =>
      setSelection(chord && { chordInC: transposeChord(chord, -key.root), mode: key.mode }),
  };
}
