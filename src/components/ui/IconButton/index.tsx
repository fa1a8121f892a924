import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, useTheme } from "@/themes";

import type { Icon } from "../icon";
import { Touchable } from "../Touchable";

type IconButtonProps = {
  icon: Icon;
  /** Required, because the control has no visible text. */
  "aria-label": string;
  onPress: () => void;
  variant?: "glass" | "primary" | "plain";
  /** The diameter, in points. */
  size?: number;
  /** Fills the icon's outline, as for play and stop. */
  isFilled?: boolean;
  disabled?: boolean;
};

export function IconButton({
  icon: ButtonIcon,
  "aria-label": accessibilityLabel,
  onPress,
  variant = "glass",
  size = sizes.touchTarget,
  isFilled = false,
  disabled,
}: IconButtonProps): ReactElement {
  const { colors, isDark } = useTheme();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  const iconColor = {
    glass: colors.text,
    primary: colors.onPrimary,
    plain: colors.secondaryText,
  }[variant];
  const icon = (
    <ButtonIcon color={iconColor} fill={isFilled ? iconColor : "none"} size={sizes.icon} />
  );
  const fill = {
    glass: { backgroundColor: colors.fill, borderColor: colors.border, borderWidth: 1 },
    primary: { backgroundColor: colors.primary },
    plain: null,
  }[variant];

  return (
    <Touchable aria-label={accessibilityLabel} disabled={disabled} onPress={onPress}>
      {variant === "glass" && isLiquidGlassAvailable() ? (
        <GlassView colorScheme={isDark ? "dark" : "light"} style={[styles.center, circle]}>
          {icon}
        </GlassView>
      ) : (
        <View style={[styles.center, circle, fill]}>{icon}</View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: "center", justifyContent: "center" },
});
