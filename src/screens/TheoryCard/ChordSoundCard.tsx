import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type Chord, getChordDegree } from "@/lib/theory";

import type { DiagramProps } from "./DiagramCard";
import { SoundCard } from "./SoundCard";

type ChordSoundCardProps = DiagramProps & {
  /** A diatonic chord at concert pitch. */
  chord: Chord;
  notes: readonly number[];
  playLabel: string;
  onPlay: () => void;
};

/** A SoundCard that names a chord and says what it does in the key. */
export function ChordSoundCard(props: ChordSoundCardProps): ReactElement {
  const { chord, concertKey, notation } = props;
  const { t } = useTranslation("theory");
  const { degree } = getChordDegree(chord, concertKey);
  return (
    <SoundCard
      {...props}
      title={notation.describeChord(chord).symbol}
      description={t(`degreeRoles.${concertKey.mode}.${degree}`)}
    />
  );
}
