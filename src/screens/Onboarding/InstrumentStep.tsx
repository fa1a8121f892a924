import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SelectableCard, SelectionMark } from "@/components/SelectableCard";
import { AppText, useContentWidth } from "@/components/ui";
import { useSettingsStore } from "@/hooks/useStores";
import { getDefaultTuningId, type Instrument, INSTRUMENTS } from "@/lib/instruments";
import { spacing } from "@/themes";

import { InstrumentThumbnail } from "./InstrumentThumbnail";
import { StepLayout } from "./StepLayout";

export function InstrumentStep(): ReactElement {
  const { t } = useTranslation("instruments");
  const selectedInstrument = useSettingsStore((state) => state.instrument);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const cardWidth = Math.floor((useContentWidth() - spacing.sm) / 2);

  function selectInstrument(instrument: Instrument): void {
    if (instrument === selectedInstrument) return;
    updateSettings({ instrument, tuningId: getDefaultTuningId(instrument) });
  }

  return (
    <StepLayout step="instrument">
      <View style={styles.grid}>
        {INSTRUMENTS.map((instrument) => (
          <SelectableCard
            key={instrument}
            aria-label={t(`names.${instrument}`)}
            isSelected={instrument === selectedInstrument}
            onPress={() => selectInstrument(instrument)}
            style={[styles.card, { width: cardWidth }]}
          >
            <InstrumentThumbnail instrument={instrument} width={cardWidth - 2 * spacing.gutter} />
            <View style={styles.caption}>
              <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3}>
                {t(`names.${instrument}`)}
              </AppText>
              {instrument === selectedInstrument && <SelectionMark isSelected />}
            </View>
          </SelectableCard>
        ))}
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  card: { gap: spacing.sm },
  caption: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
