import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FunctionShape } from "@/components/DegreeShape";
import { AppText } from "@/components/ui";
import { useSettingsStore } from "@/hooks/useStores";
import type { HarmonicFunction } from "@/lib/theory";
import { radii, spacing, useTheme } from "@/themes";

const HARMONIC_FUNCTIONS: HarmonicFunction[] = ["tonic", "subdominant", "dominant", "chromatic"];

/** The name of each harmonic function on its colour, in the words of the user's level. */
export function FunctionLegend(): ReactElement {
  const { t } = useTranslation(["circle", "music"]);
  const { harmony, usesShapes } = useTheme();
  const isBeginner = useSettingsStore((state) => state.level === "beginner");

  return (
    <View style={styles.legend}>
      {HARMONIC_FUNCTIONS.map((harmonicFunction) => {
        const { text, tint } = harmony[harmonicFunction];
        return (
          <View key={harmonicFunction} style={[styles.entry, { backgroundColor: tint }]}>
            {usesShapes && <FunctionShape harmonicFunction={harmonicFunction} color={text} />}
            <AppText variant="numeral" color={text}>
              {isBeginner
                ? t(`beginnerFunctions.${harmonicFunction}`)
                : t(`music:harmonicFunctions.${harmonicFunction}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  entry: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.smallChip,
    borderCurve: "continuous",
  },
});
