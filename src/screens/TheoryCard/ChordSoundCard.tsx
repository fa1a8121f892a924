import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type Chord, getChordDegree, spellChordRoot, toWrittenChord } from "@/lib/theory";

import type { DiagramProps } from "./DiagramCard";
import { SoundCard } from "./SoundCard";

type ChordSoundCardProps = DiagramProps & {
  /** At concert pitch. */
  chord: Chord;
  /** The default describes the role of a diatonic chord's degree. */
  description?: string;
  notes: readonly number[];
  playLabel: string;
  onPlay: () => void;
};

/** A SoundCard that names a chord in words. */
export function ChordSoundCard({ description, ...props }: ChordSoundCardProps): ReactElement {
  const { chord, concertKey, transposition, notation } = props;
  const { t } = useTranslation("theory");
  const { degree } = getChordDegree(chord, concertKey);
  const writtenRoot = spellChordRoot(toWrittenChord(chord, transposition), notation.writtenKey);
  const title = t("chordName", {
    context: chord.quality,
    root: notation.formatNote(writtenRoot),
    symbol: notation.describeChord(chord).symbol,
  });
  return (
    <SoundCard
      {...props}
      title={title}
      description={description ?? t(`degreeRoles.${concertKey.mode}.${degree}`)}
    />
  );
}
