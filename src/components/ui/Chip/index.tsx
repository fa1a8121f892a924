import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, fonts, radii, sizes, spacing, useTheme } from "@/themes";

import { AppText } from "../AppText";
import { haptics } from "../haptics";
import type { Icon } from "../icon";
import { Touchable } from "../Touchable";

type ChipProps = {
  label: string;
  onPress: () => void;
  /** A secondary word before the label, as in "Key G major". */
  prefix?: string;
  icon?: Icon;
  /** When given, the chip is one choice of several and has the radio role. */
  isSelected?: boolean;
  disabled?: boolean;
  "aria-label"?: string;
};

export function Chip({
  label,
  onPress,
  prefix,
  icon: ChipIcon,
  isSelected,
  disabled,
  "aria-label": accessibilityLabel = prefix ? `${prefix} ${label}` : label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const textColor = isSelected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {ChipIcon && <ChipIcon color={textColor} size={sizes.smallIcon} />}
        {prefix && (
          <AppText
            variant="control"
            color={isSelected ? textColor : colors.secondaryText}
            style={styles.prefix}
          >
            {prefix}
          </AppText>
        )}
        <AppText variant="control" color={textColor} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
  pill: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    paddingHorizontal: spacing.md + 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  prefix: { fontFamily: fonts.regular, fontSize: 13 },
  label: { flexShrink: 1 },
}));
