import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";

import { haptics, Touchable, type TouchableProps } from "@/components/ui";
import { createThemedStyles, radii, sizes, spacing, useTheme } from "@/themes";

type SelectableCardProps = TouchableProps & {
  "aria-label": string;
  isSelected: boolean;
  onPress: () => void;
};

/** An outlined card that is one choice of a radio group. */
export function SelectableCard({
  isSelected,
  onPress,
  style,
  ...touchableProps
}: SelectableCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      {...touchableProps}
      style={[styles.card, isSelected && styles.selected, style]}
    />
  );
}

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const { colors } = useTheme();
  return isSelected ? (
    <CircleCheck color={colors.text} size={sizes.icon} />
  ) : (
    <Circle color={colors.strongBorder} size={sizes.icon} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingHorizontal: spacing.gutter - 1,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderCurve: "continuous",
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding shrinks by the extra border width, so that selection does not move the content.
  selected: {
    paddingHorizontal: spacing.gutter - 2,
    paddingVertical: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.primary,
  },
}));
