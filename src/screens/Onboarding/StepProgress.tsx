import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles, radii, sizes } from "@/themes";

type StepProgressProps = { stepIndex: number; stepCount: number };

export function StepProgress({ stepIndex, stepCount }: StepProgressProps): ReactElement {
  const { t } = useTranslation("onboarding");
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("progress", { stepNumber: stepIndex + 1, stepCount })}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flex: 1, height: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: 6 },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
}));
