import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Touchable, type TouchableProps } from "@/components/ui";
import type { ChordLabel } from "@/hooks/useNotation";
import { radii, useTheme } from "@/themes";

import { FunctionShape } from "../DegreeShape";
import { fitChordLabel } from "./fitChordLabel";
import { useChipHeight, useChipScale } from "./useChipScale";

export { getMinChipWidth } from "./fitChordLabel";
export { useChipHeight, useChipScale } from "./useChipScale";

const UNMEASURED_WIDTH = 72;

type ChordChipProps = TouchableProps & {
  label: ChordLabel;
  /** Inverts the chip: the chord is sounding or chosen. */
  isActive?: boolean;
  /** For a row of choices, which is less tall than a row of bars. */
  isShort?: boolean;
  /** In points. Without it the chip shares its row equally and measures itself. */
  width?: number;
};

/** A chord symbol over its numeral, coloured by harmonic function. A button if it has a handler. */
export function ChordChip({
  label,
  isActive = false,
  isShort = false,
  width,
  style,
  children,
  ...touchableProps
}: ChordChipProps): ReactElement {
  const { colors, harmony, usesShapes } = useTheme();
  const [measuredWidth, setMeasuredWidth] = useState(UNMEASURED_WIDTH);
  const chipScale = useChipScale();
  const height = useChipHeight(isShort);
  const { symbolLines, symbolSize, numeralSize } = fitChordLabel(
    label,
    width ?? measuredWidth,
    chipScale,
    usesShapes,
  );
  const { text, tint, solid, onSolid } = harmony[label.harmonicFunction];
  const accentColor = isActive ? onSolid : text;
  const isButton = Boolean(touchableProps.onPress ?? touchableProps.onPressIn);

  return (
    <Touchable
      aria-label={label.spokenLabel}
      role={isButton ? "button" : "img"}
      focusable={isButton}
      onLayout={width ? undefined : (event) => setMeasuredWidth(event.nativeEvent.layout.width)}
      {...touchableProps}
      style={[
        styles.chip,
        width ? { width } : styles.flexible,
        { height, backgroundColor: isActive ? solid : tint },
        !isButton && styles.inert,
        style,
      ]}
    >
      {/* The fitted sizes already include the system font scale. */}
      {symbolLines.map((line) => (
        <AppText
          key={line}
          variant="chord"
          color={isActive ? onSolid : colors.text}
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize: symbolSize, lineHeight: (24 * chipScale) / symbolLines.length + 2 }}
        >
          {line}
        </AppText>
      ))}
      <View style={styles.numeralRow}>
        {usesShapes && (
          <FunctionShape harmonicFunction={label.harmonicFunction} color={accentColor} />
        )}
        <AppText
          variant="numeral"
          color={accentColor}
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize: numeralSize, lineHeight: 15 * chipScale }}
        >
          {label.numeral}
        </AppText>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: 2,
    borderRadius: radii.chip,
    borderCurve: "continuous",
  },
  flexible: { flex: 1 },
  inert: { pointerEvents: "none" },
  numeralRow: { flexDirection: "row", alignItems: "center", gap: 2 },
});
