import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { KeyCircle, type Wedge } from "@/components/KeyCircle";
import { AppText, SegmentedControl, useContentWidth } from "@/components/ui";
import type { Notation } from "@/hooks/useNotation";
import { useSelectionStore } from "@/hooks/useStores";
import { type Key, type NoteName, spellKeyScale, toConcertKey } from "@/lib/theory";
import {
  type FifthDirection,
  getNeighbourKey,
  listScaleMidiNotes,
  rotateKeyScale,
} from "@/lib/theoryCards";
import { spacing } from "@/themes";

import { DiagramCard, type DiagramProps } from "./DiagramCard";
import { LabelCell } from "./LabelCell";
import { SoundCard } from "./SoundCard";
import { useDiagramPlayback } from "./useDiagramPlayback";

const MAX_CIRCLE_SIZE = 440;

type ScaleRowProps = {
  writtenKey: Key;
  noteNames: NoteName[];
  changedIndex: number;
  notation: Notation;
};

function ScaleRow({ writtenKey, noteNames, changedIndex, notation }: ScaleRowProps): ReactElement {
  const spokenScale = `${notation.speakKey(writtenKey)}: ${noteNames.map(notation.speakNote).join(", ")}`;
  return (
    <View accessible role="img" aria-label={spokenScale} style={styles.scale}>
      <AppText variant="secondary" style={styles.scaleLabel}>
        {notation.formatKey(writtenKey)} · {notation.formatKeySignature(writtenKey)}
      </AppText>
      <View style={styles.notes}>
        {noteNames.map((noteName, index) => (
          <LabelCell
            key={noteName}
            label={notation.formatNote(noteName)}
            isHighlighted={index === changedIndex}
          />
        ))}
      </View>
    </View>
  );
}

export function CircleDiagram(props: DiagramProps): ReactElement {
  const { concertKey, transposition, notation } = props;
  const { t } = useTranslation("theory");
  const selectKey = useSelectionStore((state) => state.selectKey);
  const { stepIndex, playChord, playSteps, stop } = useDiagramPlayback();
  const [direction, setDirection] = useState<FifthDirection>("up");
  const size = Math.min(useContentWidth(), MAX_CIRCLE_SIZE);

  const { writtenKey } = notation;
  const scale = spellKeyScale(writtenKey);
  const neighbour = getNeighbourKey(writtenKey, direction);
  const concertNeighbourKey = toConcertKey(neighbour.key, transposition);
  const neighbourNotes = listScaleMidiNotes(concertNeighbourKey);

  function selectWedge({ key, chord }: Wedge): void {
    if (key) selectKey(key);
    playChord(chord);
  }

  function selectDirection(nextDirection: FifthDirection): void {
    stop();
    setDirection(nextDirection);
  }

  return (
    <>
      <KeyCircle
        size={size}
        concertKey={concertKey}
        transposition={transposition}
        getWedgeProps={(wedge) => ({ onPress: () => selectWedge(wedge) })}
      />
      <DiagramCard>
        <SegmentedControl
          aria-label={t("circle.direction.label")}
          choices={[
            { value: "down", label: t("circle.direction.down") },
            { value: "up", label: t("circle.direction.up") },
          ]}
          value={direction}
          onChange={selectDirection}
        />
        <ScaleRow
          writtenKey={writtenKey}
          noteNames={scale}
          changedIndex={neighbour.changedDegreeIndex}
          notation={notation}
        />
        <ScaleRow
          writtenKey={neighbour.key}
          noteNames={rotateKeyScale(neighbour.key, neighbour.tonicDegreeIndex)}
          changedIndex={neighbour.changedDegreeIndex}
          notation={notation}
        />
      </DiagramCard>
      <SoundCard
        {...props}
        concertKey={concertNeighbourKey}
        title={notation.formatKey(neighbour.key)}
        description={t(`circle.change.${direction}`, {
          key: notation.keyLabel,
          note: notation.formatNote(neighbour.changedNote),
        })}
        notes={stepIndex === null ? neighbourNotes : neighbourNotes.slice(stepIndex, stepIndex + 1)}
        playLabel={t("circle.play")}
        onPlay={() => playSteps(neighbourNotes.map((midi) => [midi]))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scale: { gap: spacing.xs },
  scaleLabel: { marginLeft: spacing.xs },
  notes: { flexDirection: "row", gap: spacing.xs },
});
