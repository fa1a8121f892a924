import type { ReactElement } from "react";
import { View } from "react-native";

import { BARS_PER_ROW } from "@/components/BarGrid";
import { AppText } from "@/components/ui";
import type { Notation } from "@/hooks/useNotation";
import { getSectionBars, type Section } from "@/lib/song";
import { createThemedStyles, radii, spacing, useTheme } from "@/themes";

type BarStripProps = { section: Section; barIndex: number; notation: Notation };

/** The row of bars around the one being edited, which the sheet itself covers. */
export function BarStrip({ section, barIndex, notation }: BarStripProps): ReactElement {
  const { colors, harmony } = useTheme();
  const styles = useStyles();
  const bars = getSectionBars(section);
  const firstIndex = barIndex - (barIndex % BARS_PER_ROW);

  return (
    <View aria-hidden style={styles.strip}>
      {Array.from({ length: BARS_PER_ROW }, (_, column) => {
        const bar = bars[firstIndex + column];
        const labels = (bar ?? []).map(({ chord }) => notation.describeChord(chord));
        const tint = labels[0] ? harmony[labels[0].harmonicFunction].tint : colors.fill;
        return (
          <View
            key={column}
            style={[
              styles.bar,
              bar && { backgroundColor: tint },
              firstIndex + column === barIndex && styles.current,
            ]}
          >
            <AppText variant="numeral" numberOfLines={1}>
              {labels.map(({ symbol }) => symbol).join("  ")}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: "row", gap: spacing.xs },
  bar: {
    flex: 1,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.smallChip,
    borderCurve: "continuous",
    borderWidth: 1.5,
    borderColor: "transparent",
  },
  current: { borderColor: colors.text },
}));
