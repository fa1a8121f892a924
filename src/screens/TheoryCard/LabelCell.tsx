import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui";
import { createThemedStyles, radii, useTheme } from "@/themes";

type LabelCellProps = { label: string; isHighlighted: boolean };

/** One read-only cell of a row that a diagram compares with another. */
export function LabelCell({ label, isHighlighted }: LabelCellProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.cell, isHighlighted && styles.highlighted]}>
      <AppText
        variant="control"
        color={isHighlighted ? colors.onPrimary : colors.text}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    flex: 1,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.smallChip,
    borderCurve: "continuous",
    backgroundColor: colors.fill,
  },
  highlighted: { backgroundColor: colors.primary },
}));
