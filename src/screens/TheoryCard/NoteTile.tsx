import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Touchable, type TouchableProps } from "@/components/ui";
import { type HarmonyColors, radii, useTheme } from "@/themes";

type NoteTileProps = TouchableProps & {
  label: string;
  caption?: string;
  emphasis: "none" | "tint" | "solid";
  /** The default is the tonic's. */
  harmonyColors?: HarmonyColors;
};

export function NoteTile({
  label,
  caption,
  emphasis,
  harmonyColors,
  style,
  ...touchableProps
}: NoteTileProps): ReactElement {
  const { colors, harmony } = useTheme();
  const { text, tint, solid, onSolid } = harmonyColors ?? harmony.tonic;
  const tileColors = {
    none: { fill: colors.fill, label: colors.secondaryText, caption: colors.secondaryText },
    tint: { fill: tint, label: colors.text, caption: text },
    solid: { fill: solid, label: onSolid, caption: onSolid },
  }[emphasis];

  return (
    <Touchable
      {...touchableProps}
      style={[styles.tile, { backgroundColor: tileColors.fill }, style]}
    >
      <AppText
        variant="bodyStrong"
        color={tileColors.label}
        maxFontSizeMultiplier={1.15}
        numberOfLines={1}
      >
        {label}
      </AppText>
      {caption && (
        <AppText variant="caption" color={tileColors.caption} numberOfLines={1}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    height: 50,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.chip - 2,
    borderCurve: "continuous",
  },
});
