import type { ReactElement } from "react";

import { ChoiceGrid } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import { getSongKey, type Song } from "@/lib/song";
import {
  type Chord,
  type PitchClass,
  spellChordBass,
  spellChordRoot,
  toPitchClass,
  toWrittenChord,
} from "@/lib/theory";

type NoteGridProps = {
  "aria-label": string;
  song: Song;
  /** The concert chord that choosing a concert pitch class would give. */
  buildChord: (pitchClass: PitchClass) => Chord;
  value: PitchClass | null;
  onSelect: (chord: Chord) => void;
};

/** The twelve notes upward from the tonic, each spelled as it would be in the resulting chord. */
export function NoteGrid({
  song,
  buildChord,
  onSelect,
  ...gridProps
}: NoteGridProps): ReactElement {
  const { writtenKey, formatNote, speakNote } = useNotation(getSongKey(song), song.transposition);
  const choices = Array.from({ length: 12 }, (_, semitones) => {
    const pitchClass = toPitchClass(song.keyRoot + semitones);
    const chord = toWrittenChord(buildChord(pitchClass), song.transposition);
    const noteName = spellChordBass(chord, writtenKey) ?? spellChordRoot(chord, writtenKey);
    return { value: pitchClass, label: formatNote(noteName), spokenLabel: speakNote(noteName) };
  });
  return (
    <ChoiceGrid
      {...gridProps}
      columnCount={6}
      choices={choices}
      onChange={(pitchClass) => onSelect(buildChord(pitchClass))}
    />
  );
}
