import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChordChip, getMinChipWidth } from "@/components/ChordChip";
import { ChipRow, useContentWidth } from "@/components/ui";
import { sizes, spacing } from "@/themes";

type ChordButtonRowProps = { buttons: readonly ComponentProps<typeof ChordChip>[] };

const GAP = spacing.xs;
/** A button's touch target includes half the gap on each side. */
const MIN_BUTTON_WIDTH = sizes.touchTarget - GAP;

/** Equal widths if every minimum allows them; otherwise each minimum plus a share of the rest. */
function distributeWidth(totalWidth: number, minWidths: readonly number[]): number[] {
  const equalWidth = totalWidth / minWidths.length;
  if (Math.max(...minWidths) <= equalWidth) return minWidths.map(() => equalWidth);
  const spareWidth = Math.max(0, totalWidth - minWidths.reduce((sum, width) => sum + width));
  return minWidths.map((width) => width + spareWidth / minWidths.length);
}

/** One line of chord buttons, so that every overlay has the same height. It scrolls on overflow. */
export function ChordButtonRow({ buttons }: ChordButtonRowProps): ReactElement {
  const { t } = useTranslation("circle");
  const contentWidth = useContentWidth();
  // On the narrowest phones, seven touch targets reach into the gutters.
  const rowWidth = Math.max(contentWidth, buttons.length * sizes.touchTarget - GAP);
  const widths = distributeWidth(
    rowWidth - GAP * (buttons.length - 1),
    buttons.map(({ label }) => Math.max(MIN_BUTTON_WIDTH, getMinChipWidth(label))),
  );

  return (
    <ChipRow>
      <View
        role="group"
        aria-label={t("chordButtons")}
        style={[styles.row, { marginHorizontal: (contentWidth - rowWidth) / 2 }]}
      >
        {buttons.map((button, index) => (
          <ChordChip key={index} {...button} width={widths[index]} hitSlop={GAP / 2} isShort />
        ))}
      </View>
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP },
});
