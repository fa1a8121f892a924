import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { createThemedStyles, radii, spacing } from "@/themes";

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.gutter,
    borderRadius: radii.card,
    borderCurve: "continuous",
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
