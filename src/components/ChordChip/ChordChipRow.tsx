import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useContentWidth } from "@/components/ui";
import { sizes, spacing } from "@/themes";

import { ChordChip, getMinChipWidth } from ".";

type ChordChipRowProps = {
  items: readonly ComponentProps<typeof ChordChip>[];
  /** In points. The default is the width of a screen's or sheet's content. */
  width?: number;
};

/** Chips of equal width on as few lines as keep them wide enough to tap and read. */
export function ChordChipRow({ items, width }: ChordChipRowProps): ReactElement {
  const contentWidth = useContentWidth();
  const availableWidth = (width ?? contentWidth) + spacing.xs;
  const minWidth = Math.max(sizes.touchTarget, ...items.map(({ label }) => getMinChipWidth(label)));
  const maxColumnCount = Math.max(1, Math.floor(availableWidth / (minWidth + spacing.xs)));
  const columnCount = Math.ceil(items.length / Math.ceil(items.length / maxColumnCount));
  // Rounded down, so that floating-point error cannot wrap the last chip.
  const chipWidth = Math.floor((10 * availableWidth) / columnCount) / 10 - spacing.xs;
  return (
    <View style={styles.row}>
      {items.map((item, index) => (
        <ChordChip key={index} {...item} width={chipWidth} isShort />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
