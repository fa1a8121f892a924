import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui";
import type { ChordLabel } from "@/hooks/useNotation";
import { radii, spacing, useTheme } from "@/themes";

import { FunctionShape } from "../DegreeShape";

const TAG_HEIGHT = 27;

/** A small, static chord symbol for lists and previews. */
function ChordTag({ label }: { label: ChordLabel }): ReactElement {
  const { harmony, usesShapes } = useTheme();
  const { text, tint } = harmony[label.harmonicFunction];
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      {usesShapes && <FunctionShape harmonicFunction={label.harmonicFunction} color={text} />}
      <AppText variant="control" maxFontSizeMultiplier={1.3} style={styles.symbol}>
        {label.symbol}
      </AppText>
    </View>
  );
}

/** One line of chord tags. Tags that do not fit are left out whole. */
export function ChordTagRow({ labels }: { labels: readonly ChordLabel[] }): ReactElement {
  return (
    <View style={styles.row}>
      {labels.map((label, index) => (
        <ChordTag key={index} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: TAG_HEIGHT,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
    overflow: "hidden",
  },
  tag: {
    height: TAG_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.smallChip,
    borderCurve: "continuous",
  },
  symbol: { fontSize: 13 },
});
