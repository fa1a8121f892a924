import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, radii, sizes, spacing, useTheme } from "@/themes";

import { AppText } from "../AppText";
import { haptics } from "../haptics";
import { Touchable } from "../Touchable";

export type Choice<Value> = { value: Value; label: string; spokenLabel?: string };

type ChoiceGridProps<Value> = {
  "aria-label": string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  columnCount: number;
};

/** Equal tiles of short labels, one of which is selected: roots, qualities, keys. */
export function ChoiceGrid<Value extends string | number>({
  "aria-label": accessibilityLabel,
  choices,
  value,
  onChange,
  columnCount,
}: ChoiceGridProps<Value>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.grid}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={choice.spokenLabel ?? choice.label}
            onPress={() => {
              haptics.playSelection();
              onChange(choice.value);
            }}
            // Rounded down, so that floating-point error cannot wrap the last column.
            style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
          >
            <View style={[styles.tile, isSelected && styles.selected]}>
              <AppText
                variant="control"
                color={isSelected ? colors.onPrimary : colors.text}
                maxFontSizeMultiplier={1.15}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {choice.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const CELL_PADDING = 3;

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  tile: {
    minHeight: sizes.touchTarget - 2,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.xs,
    borderRadius: radii.chip - 2,
    borderCurve: "continuous",
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.primary },
}));
