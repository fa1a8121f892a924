import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { maxFontScales, textStyles, type TextVariant, useTheme } from "@/themes";

type AppTextProps = TextProps & {
  variant?: TextVariant;
  /** A theme colour. The default is the text colour, or the secondary one for small variants. */
  color?: string;
  isCentered?: boolean;
};

export function AppText({
  variant = "body",
  color,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const isSecondary = variant === "secondary" || variant === "label";
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[
        textStyles[variant],
        { color: color ?? (isSecondary ? colors.secondaryText : colors.text) },
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
