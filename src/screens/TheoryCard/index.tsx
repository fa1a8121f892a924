import { useFocusEffect } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SelectedKeyChip } from "@/components/SelectedKeyChip";
import { AppText, Notice, Screen, SectionLabel, SegmentedControl } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import { useCurrentTransposition } from "@/hooks/useOpenSong";
import { usePlaybackStore, useSelectionStore, useSettingsStore } from "@/hooks/useStores";
import type { TheoryCardId } from "@/lib/theoryCards";
import type { TheoryStackParams } from "@/navigation/routes";
import { type Level, LEVELS } from "@/stores/settings";
import { spacing, useTheme } from "@/themes";

import { ChordBuildingDiagram } from "./ChordBuildingDiagram";
import { CircleDiagram } from "./CircleDiagram";
import type { DiagramProps } from "./DiagramCard";
import { HarmonyDiagram } from "./HarmonyDiagram";
import { IntervalsDiagram } from "./IntervalsDiagram";
import { NumbersDiagram } from "./NumbersDiagram";
import { useCardTextValues } from "./useCardTextValues";

const DIAGRAMS: Record<TheoryCardId, (props: DiagramProps) => ReactElement> = {
  intervals: IntervalsDiagram,
  chords: ChordBuildingDiagram,
  harmony: HarmonyDiagram,
  numbers: NumbersDiagram,
  circle: CircleDiagram,
};

export function TheoryCardScreen({
  navigation,
  route,
}: NativeStackScreenProps<TheoryStackParams, "TheoryCard">): ReactElement {
  const { cardId } = route.params;
  const { t } = useTranslation("theory");
  const { colors } = useTheme();
  const level = useSettingsStore((state) => state.level);
  const concertKey = useSelectionStore((state) => state.key);
  const stopPlayback = usePlaybackStore((state) => state.stop);
  const transposition = useCurrentTransposition();
  const notation = useNotation(concertKey, transposition);
  const textValues = useCardTextValues(concertKey, notation);
  const [chosenDepth, setChosenDepth] = useState<Level | null>(null);
  const depth = chosenDepth ?? level;
  const Diagram = DIAGRAMS[cardId];

  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  return (
    <Screen title={t(`${cardId}.title`)} onBack={navigation.goBack} actions={<SelectedKeyChip />}>
      <AppText color={colors.secondaryText} style={styles.intro}>
        {t(`${cardId}.intro.${level}`, { replace: textValues })}
      </AppText>
      {transposition !== "concert" && (
        <Notice
          icon={ArrowUpDown}
          message={`${notation.formatTransposition(transposition)} · ${notation.fullKeyLabel}`}
        />
      )}
      <Diagram concertKey={concertKey} transposition={transposition} notation={notation} />
      <SectionLabel>{t("depth.heading")}</SectionLabel>
      <SegmentedControl
        aria-label={t("depth.label")}
        choices={LEVELS.map((value) => ({ value, label: t(`depth.${value}`) }))}
        value={depth}
        onChange={setChosenDepth}
      />
      <AppText style={styles.detail}>
        {t(`${cardId}.detail.${depth}`, { replace: textValues })}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  detail: { marginHorizontal: spacing.xs, lineHeight: 24 },
});
