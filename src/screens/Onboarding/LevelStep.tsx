import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChordChip } from "@/components/ChordChip";
import { OptionCard } from "@/components/OptionCard";
import { useNotation } from "@/hooks/useNotation";
import { useSettingsStore } from "@/hooks/useStores";
import { createKey } from "@/lib/theory";
import { parseNumerals } from "@/lib/theoryCards";
import { type Level, LEVELS } from "@/stores/settings";
import { spacing } from "@/themes";

import { ScalePreview } from "./ScalePreview";
import { StepLayout, useIsShortWindow } from "./StepLayout";

const C_MAJOR = createKey(0, "major");

const LEVEL_PREVIEWS: Record<Level, { numerals: string[]; scaleId: string }> = {
  beginner: { numerals: ["I", "vi", "IV", "V"], scaleId: "major-pentatonic" },
  intermediate: { numerals: ["Imaj7", "vi7", "ii7", "V7"], scaleId: "major" },
  advanced: { numerals: ["Imaj9", "VI7♭9", "ii9", "V13"], scaleId: "lydian" },
};

function LevelPreview({ level }: { level: Level }): ReactElement {
  const { describeChord } = useNotation(C_MAJOR);
  const isShortWindow = useIsShortWindow();
  const { numerals, scaleId } = LEVEL_PREVIEWS[level];
  return (
    <View style={styles.preview}>
      <View style={styles.chords}>
        {parseNumerals(numerals, C_MAJOR).map((chord) => (
          <ChordChip key={chord.root} label={describeChord(chord)} />
        ))}
      </View>
      {!isShortWindow && (
        <ScalePreview scaleId={scaleId} labelMode={level === "advanced" ? "degrees" : "notes"} />
      )}
    </View>
  );
}

export function LevelStep(): ReactElement {
  const { t } = useTranslation("settings");
  const selectedLevel = useSettingsStore((state) => state.level);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <StepLayout step="level" preview={<LevelPreview level={selectedLevel} />}>
      {LEVELS.map((level) => (
        <OptionCard
          key={level}
          title={t(`level.names.${level}`)}
          description={t(`level.descriptions.${level}`)}
          isSelected={level === selectedLevel}
          onPress={() => updateSettings({ level })}
        />
      ))}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.md },
  chords: { flexDirection: "row", gap: spacing.sm },
});
