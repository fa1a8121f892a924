import NativeSegmentedControl from "@react-native-segmented-control/segmented-control";
import type { ReactElement } from "react";
import { Platform, type StyleProp, View, type ViewStyle } from "react-native";

import { createThemedStyles, fonts, radii, sizes, spacing, useTheme } from "@/themes";

import { AppText } from "../AppText";
import type { Choice } from "../ChoiceGrid";
import { haptics } from "../haptics";
import { Touchable } from "../Touchable";

type SegmentedControlProps<Value> = {
  "aria-label": string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The control fills its column. In a row, give it a width. */
  style?: StyleProp<ViewStyle>;
};

const FONT_SIZE = 13;

/**
 * iOS has a native control. The library's Android imitation announces each segment by its index,
 * so Android gets a radio group in the same shape.
 */
export function SegmentedControl<Value extends string | number>({
  "aria-label": accessibilityLabel,
  choices,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();

  function selectIndex(index: number): void {
    const choice = choices[index];
    if (!choice) return;
    haptics.playSelection();
    onChange(choice.value);
  }

  if (Platform.OS === "ios") {
    return (
      <NativeSegmentedControl
        accessibilityLabel={accessibilityLabel}
        values={choices.map((choice) => choice.label)}
        selectedIndex={choices.findIndex((choice) => choice.value === value)}
        onChange={(event) => selectIndex(event.nativeEvent.selectedSegmentIndex)}
        appearance={isDark ? "dark" : "light"}
        fontStyle={{ fontFamily: fonts.medium, fontSize: FONT_SIZE, color: colors.text }}
        activeFontStyle={{ fontFamily: fonts.semibold, fontSize: FONT_SIZE, color: colors.text }}
        style={[styles.native, style]}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={[styles.group, style]}>
      <View style={styles.track} />
      {choices.map((choice, index) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={choice.spokenLabel ?? choice.label}
            onPress={() => selectIndex(index)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="control"
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={[styles.label, isSelected && styles.selectedLabel]}
              >
                {choice.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  native: { height: sizes.touchTarget },
  group: { height: sizes.touchTarget, flexDirection: "row", paddingHorizontal: 3 },
  track: {
    position: "absolute",
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  segment: { flexGrow: 1, flexShrink: 1, minWidth: sizes.touchTarget, paddingVertical: 6 },
  thumb: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  selectedThumb: { backgroundColor: colors.raisedFill, boxShadow: `0 1px 4px ${colors.shadow}` },
  label: { fontFamily: fonts.medium, fontSize: FONT_SIZE },
  selectedLabel: { fontFamily: fonts.semibold },
}));
