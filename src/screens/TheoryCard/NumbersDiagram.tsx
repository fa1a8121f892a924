import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChordChip } from "@/components/ChordChip";
import { AppText, SegmentedControl } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import { useSettingsStore } from "@/hooks/useStores";
import {
  createKey,
  formatNumeral,
  type Key,
  type NumberingSystem,
  type Transposition,
} from "@/lib/theory";
import {
  getProgressionChords,
  PROGRESSION_IDS,
  type ProgressionId,
  getProgressionStep,
} from "@/lib/theoryCards";
import { spacing } from "@/themes";

import { ChordSoundCard } from "./ChordSoundCard";
import { DiagramCard, type DiagramProps } from "./DiagramCard";
import { LabelCell } from "./LabelCell";
import { useDiagramPlayback } from "./useDiagramPlayback";

/** The second row is a whole tone higher, a common move for a singer. */
const COMPARISON_SEMITONES = 2;

type ChordRowProps = {
  concertKey: Key;
  transposition: Transposition;
  progressionId: ProgressionId;
  activeIndex: number | null;
  onPressChord: (chordIndex: number) => void;
};

function ChordRow({
  concertKey,
  transposition,
  progressionId,
  activeIndex,
  onPressChord,
}: ChordRowProps): ReactElement {
  const { t } = useTranslation("theory");
  const { keyLabel, describeChord } = useNotation(concertKey, transposition);
  return (
    <View style={styles.section}>
      <AppText variant="secondary" style={styles.rowLabel}>
        {t("numbers.inKey", { key: keyLabel })}
      </AppText>
      <View style={styles.row}>
        {getProgressionChords(progressionId, concertKey).map((chord, index) => (
          <ChordChip
            key={index}
            label={describeChord(chord)}
            isActive={index === activeIndex}
            onPress={() => onPressChord(index)}
          />
        ))}
      </View>
    </View>
  );
}

type NumeralRowProps = {
  concertKey: Key;
  progressionId: ProgressionId;
  numbering: NumberingSystem;
  activeIndex: number;
};

function NumeralRow({
  concertKey,
  progressionId,
  numbering,
  activeIndex,
}: NumeralRowProps): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <View accessible style={styles.section}>
      <AppText variant="secondary" style={styles.rowLabel}>
        {t(`numbering.names.${numbering}`)}
      </AppText>
      <View style={styles.row}>
        {getProgressionChords(progressionId, concertKey).map((chord, index) => (
          <LabelCell
            key={index}
            label={formatNumeral(chord, concertKey, numbering)}
            isHighlighted={index === activeIndex}
          />
        ))}
      </View>
    </View>
  );
}

export function NumbersDiagram({ concertKey, transposition }: DiagramProps): ReactElement {
  const { t } = useTranslation("theory");
  const isRomanFirst = useSettingsStore((state) => state.numbering === "roman");
  const { stepIndex, playChord, playProgression } = useDiagramPlayback();
  const [progressionId, setProgressionId] = useState<ProgressionId>("pop");
  const [tapped, setTapped] = useState({ semitones: 0, chordIndex: 0 });

  const getRowKey = (semitones: number): Key =>
    semitones === 0 ? concertKey : createKey(concertKey.root + semitones, concertKey.mode);
  const shownKey = getRowKey(tapped.semitones);
  const notation = useNotation(shownKey, transposition);
  const chords = getProgressionChords(progressionId, shownKey);
  const activeIndex = stepIndex ?? tapped.chordIndex;
  const activeStep = getProgressionStep(chords, activeIndex);
  const numberings = isRomanFirst
    ? (["roman", "nashville"] as const)
    : (["nashville", "roman"] as const);

  function selectProgression(id: ProgressionId): void {
    setProgressionId(id);
    playProgression(getProgressionChords(id, shownKey));
  }

  function selectChord(semitones: number, chordIndex: number): void {
    setTapped({ semitones, chordIndex });
    const rowChords = getProgressionChords(progressionId, getRowKey(semitones));
    const { chord, voicing } = getProgressionStep(rowChords, chordIndex);
    playChord(chord, voicing);
  }

  return (
    <>
      <DiagramCard>
        <SegmentedControl
          aria-label={t("numbers.progressionsLabel")}
          choices={PROGRESSION_IDS.map((id) => ({
            value: id,
            label: t(`numbers.progressions.${id}`),
          }))}
          value={progressionId}
          onChange={selectProgression}
        />
        {numberings.map((numbering) => (
          <NumeralRow
            key={numbering}
            concertKey={concertKey}
            progressionId={progressionId}
            numbering={numbering}
            activeIndex={activeIndex}
          />
        ))}
        {[0, COMPARISON_SEMITONES].map((semitones) => (
          <ChordRow
            key={semitones}
            concertKey={getRowKey(semitones)}
            transposition={transposition}
            progressionId={progressionId}
            activeIndex={semitones === tapped.semitones ? activeIndex : null}
            onPressChord={(chordIndex) => selectChord(semitones, chordIndex)}
          />
        ))}
      </DiagramCard>
      <ChordSoundCard
        concertKey={shownKey}
        transposition={transposition}
        notation={notation}
        description={t("numbers.inKey", { key: notation.keyLabel })}
        chord={activeStep.chord}
        notes={activeStep.voicing.notes}
        playLabel={t("numbers.play")}
        onPlay={() => playProgression(chords)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  rowLabel: { marginLeft: spacing.xs },
  row: { flexDirection: "row", gap: 6 },
});
