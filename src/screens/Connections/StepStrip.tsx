import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { ChordChip, getMinChipWidth, useChipScale } from "@/components/ChordChip";
import { AppText, useContentWidth } from "@/components/ui";
import type { ChordLabel } from "@/hooks/useNotation";
import { spacing, useTheme } from "@/themes";

type StepStripProps = {
  labels: readonly ChordLabel[];
  activeIndex: number;
  onSelect: (stepIndex: number) => void;
};

const MIN_CHIP_WIDTH = 58;

/** The section's chords under their numbers on the circle. It scrolls to keep the active one central. */
export function StepStrip({ labels, activeIndex, onSelect }: StepStripProps): ReactElement {
  const { t } = useTranslation("connections");
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const minWidths = labels.map((label) => getMinChipWidth(label));
  const chipWidth = Math.max(MIN_CHIP_WIDTH, ...minWidths) * useChipScale();
  const offset = activeIndex * (chipWidth + spacing.xs) - (useContentWidth() - chipWidth) / 2;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset), animated: !isMotionReduced });
  }, [offset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <View role="radiogroup" aria-label={t("steps")} style={styles.steps}>
        {labels.map((label, index) => (
          <View key={index} style={styles.step}>
            <AppText aria-hidden variant="caption" color={colors.secondaryText} isCentered>
              {index + 1}
            </AppText>
            <ChordChip
              label={label}
              role="radio"
              aria-checked={index === activeIndex}
              aria-label={t("spokenStep", { number: index + 1, chord: label.spokenLabel })}
              width={chipWidth}
              isActive={index === activeIndex}
              onPress={() => onSelect(index)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter, marginTop: -spacing.sm },
  content: { flexGrow: 1, justifyContent: "center", paddingHorizontal: spacing.gutter },
  steps: { flexDirection: "row", gap: spacing.xs },
  step: { gap: 2 },
});
