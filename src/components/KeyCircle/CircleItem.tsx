import type { ComponentProps, ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Animated from "react-native-reanimated";

import { Touchable, type TouchableProps } from "@/components/ui";
import { sizes } from "@/themes";

import { STEP_DEGREES, toPoint, VIEW_BOX_SIZE } from "./geometry";

export type UprightStyle = ComponentProps<typeof Animated.View>["style"];

type CircleItemProps = {
  index: number;
  /** The distance of the item's centre from the circle's. Lengths are in view-box units. */
  radius: number;
  /** Along the ring. */
  width: number;
  /** Across the ring. */
  height: number;
  scale: number;
  /** Cancels the circle's rotation. */
  uprightStyle: UprightStyle;
  /** Makes the item a button. */
  touchableProps?: TouchableProps;
  testID?: string;
  children: ReactNode;
};

/** Wider than any label, so that none wraps in a narrow wedge. */
const CONTENT_WIDTH = 64;

/** A rectangle that turns with the circle, around content that stays upright. */
export function CircleItem({
  index,
  radius,
  width,
  height,
  scale,
  uprightStyle,
  touchableProps,
  testID,
  children,
}: CircleItemProps): ReactElement {
  const degrees = index * STEP_DEGREES;
  const { x, y } = toPoint(radius, degrees);
  const frameWidth = Math.max(width * scale, sizes.touchTarget);
  const frameHeight = Math.max(height * scale, sizes.touchTarget);
  const frame: ViewStyle = {
    left: (VIEW_BOX_SIZE / 2 + x) * scale - frameWidth / 2,
    top: (VIEW_BOX_SIZE / 2 + y) * scale - frameHeight / 2,
    width: frameWidth,
    height: frameHeight,
    transform: [{ rotate: `${degrees}deg` }],
  };
  const content = (
    <Animated.View aria-hidden style={[styles.content, uprightStyle]}>
      <View
        testID={testID}
        style={[
          styles.label,
          { width: CONTENT_WIDTH * scale, transform: [{ rotate: `${-degrees}deg` }] },
        ]}
      >
        {children}
      </View>
    </Animated.View>
  );

  if (!touchableProps) return <View style={[styles.item, styles.content, frame]}>{content}</View>;
  return (
    <Touchable {...touchableProps} style={[styles.item, frame]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { position: "absolute", alignItems: "center", justifyContent: "center" },
  content: { pointerEvents: "none" },
  label: { alignItems: "center" },
});
