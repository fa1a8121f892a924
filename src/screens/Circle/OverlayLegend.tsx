import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FunctionShape } from "@/components/DegreeShape";
import { AppText } from "@/components/ui";
import type { HarmonicFunction } from "@/lib/theory";
import type { Level } from "@/stores/settings";
import { createThemedStyles, fonts, spacing, useTheme } from "@/themes";

type OverlayLegendProps = {
  explanation: string;
  level: Level;
  /** The functions that the circle shows, in any order and with repeats. */
  harmonicFunctions: readonly HarmonicFunction[];
  hasSuggestions: boolean;
};

const LEGEND_ORDER: HarmonicFunction[] = ["tonic", "subdominant", "dominant", "chromatic"];

/** One line about the overlay, over the meaning of each colour and mark. */
export function OverlayLegend({
  explanation,
  level,
  harmonicFunctions,
  hasSuggestions,
}: OverlayLegendProps): ReactElement {
  const { t } = useTranslation(["circle", "music"]);
  const { harmony, usesShapes } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.legend}>
      <AppText variant="secondary" aria-live="polite">
        {explanation}
      </AppText>
      <View aria-hidden style={styles.entries}>
        {LEGEND_ORDER.filter((entry) => harmonicFunctions.includes(entry)).map((entry) => (
          <View key={entry} style={styles.entry}>
            {usesShapes ? (
              <FunctionShape harmonicFunction={entry} color={harmony[entry].text} />
            ) : (
              <View style={[styles.swatch, { backgroundColor: harmony[entry].solid }]} />
            )}
            <AppText variant="caption" color={harmony[entry].text} style={styles.name}>
              {level === "beginner"
                ? t(`legend.beginner.${entry}`)
                : t(`music:harmonicFunctions.${entry}`)}
            </AppText>
          </View>
        ))}
        {hasSuggestions && (
          <View style={styles.entry}>
            <View style={styles.suggestionDot} />
            <AppText variant="caption" style={styles.name}>
              {t("legend.suggested")}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: { gap: 2, marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
  entries: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
  entry: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  swatch: { width: 8, height: 8, borderRadius: 2.5 },
  suggestionDot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.text },
  name: { fontFamily: fonts.medium },
}));
