import type { ReactElement } from "react";
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
} from "react-native";

import { maxFontScales, textStyles, type TextVariant, useTheme } from "@/themes";

type AppTextProps = TextProps & {
  variant?: TextVariant;
  /** A theme colour. The default is the text colour, or the secondary one for small variants. */
  color?: string;
  isCentered?: boolean;
};

function scaleText({ fontSize, lineHeight }: TextStyle, scale: number): TextStyle {
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

export function AppText({
  variant = "body",
  color,
  isCentered = false,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const isSecondary = variant === "secondary" || variant === "label";
  const textStyle: TextProps["style"] = [
    textStyles[variant],
    { color: color ?? (isSecondary ? colors.secondaryText : colors.text) },
    isCentered && { textAlign: "center" },
    style,
  ];

  // Android applies `maxFontSizeMultiplier` to the font size but not to the line height.
  const maxScale = maxFontSizeMultiplier ?? maxFontScales[variant];
  const isScaledManually =
    Platform.OS === "android" && allowFontScaling && PixelRatio.getFontScale() > maxScale;

  return (
    <Text
      {...textProps}
      // `Text`, unlike `View`, does not read `aria-live`.
      accessibilityLiveRegion={textProps["aria-live"] === "polite" ? "polite" : undefined}
      allowFontScaling={allowFontScaling && !isScaledManually}
      maxFontSizeMultiplier={maxScale}
      style={[textStyle, isScaledManually && scaleText(StyleSheet.flatten(textStyle), maxScale)]}
    />
  );
}
