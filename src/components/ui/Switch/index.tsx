import type { ReactElement } from "react";
import { Switch as NativeSwitch, Platform, View } from "react-native";
import Animated from "react-native-reanimated";

import { createThemedStyles, radii, sizes, useTheme } from "@/themes";

import { Touchable } from "../Touchable";

const TRACK_WIDTH = 51;
const THUMB_SIZE = 27;
const TRACK_PADDING = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

type SwitchProps = {
  "aria-label": string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

/** React Native's Android switch is the small Material 2 one, so Android gets a full-size switch. */
export function Switch({
  "aria-label": accessibilityLabel,
  value,
  onValueChange,
  disabled,
}: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  if (Platform.OS === "ios") {
    return (
      <NativeSwitch
        // The native switch ignores `aria-label`.
        accessibilityLabel={accessibilityLabel}
        value={value}
        onValueChange={onValueChange}
        disabled={disabled}
        trackColor={{ false: colors.strongBorder, true: colors.switchTrack }}
        style={styles.native}
      />
    );
  }
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      disabled={disabled}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && { backgroundColor: colors.switchTrack }]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
              transitionProperty: "transform",
              transitionDuration: 150,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  native: { alignSelf: "center" },
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.strongBorder,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
