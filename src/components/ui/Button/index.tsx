import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { type Colors, radii, sizes, spacing, useTheme } from "@/themes";

import { AppText } from "../AppText";
import type { Icon } from "../icon";
import { Touchable } from "../Touchable";

type ButtonVariant = "primary" | "secondary" | "outline" | "plain" | "danger";

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: "large" | "small";
  icon?: Icon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
};

function getButtonColors(
  variant: ButtonVariant,
  colors: Colors,
): { fill?: string; border?: string; text: string } {
  switch (variant) {
    case "primary":
      return { fill: colors.primary, text: colors.onPrimary };
    case "secondary":
      return { fill: colors.fill, text: colors.text };
    case "outline":
      return { fill: colors.surface, border: colors.border, text: colors.text };
    case "plain":
      return { text: colors.text };
    case "danger":
      return { fill: colors.dangerTint, text: colors.danger };
  }
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon: ButtonIcon,
  isLoading = false,
  disabled,
  "aria-label": accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { fill, border, text } = getButtonColors(variant, useTheme().colors);
  const isLarge = size === "large";
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        isLarge && styles.large,
        { backgroundColor: fill, borderColor: border, borderWidth: border ? 1 : 0 },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={text} />}
      {ButtonIcon && !isLoading && (
        <ButtonIcon color={text} size={isLarge ? sizes.icon : sizes.smallIcon} />
      )}
      <AppText
        variant={isLarge ? "bodyStrong" : "control"}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    borderCurve: "continuous",
  },
  large: { minHeight: 52, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
