import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useContentWidth } from "@/components/ui";
import { sizes, spacing } from "@/themes";

type CircleLayout = {
  circleSize: number;
  pianoHeight: number;
  /** True when the screen has to scroll to show the song's preview. */
  isCompact: boolean;
};

/** The title bar, the overlay chips, the buttons, the explanation, the piano and the preview. */
const OTHER_CONTENT_HEIGHT = 329;
const MIN_CIRCLE_SIZE = 340;
const MIN_PIANO_HEIGHT = 48;
const MAX_CIRCLE_SIZE = 640;
/** From this system font scale, the wrapped explanation pushes the preview out of view. */
const COMPACT_FONT_SCALE = 1.3;
/** The key signatures leave the square's sides almost empty, so it reaches into the gutters. */
const GUTTER_OVERLAP = spacing.md;

/** Fits the whole screen into the window where that leaves the circle legible. */
export function useCircleLayout(): CircleLayout {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const maxSize = Math.min(useContentWidth() + 2 * GUTTER_OVERLAP, MAX_CIRCLE_SIZE);
  const freeHeight = height - top - bottom - sizes.tabBar - OTHER_CONTENT_HEIGHT;
  const circleSize = Math.min(maxSize, Math.max(freeHeight, MIN_CIRCLE_SIZE));
  return {
    circleSize,
    pianoHeight: Math.max(MIN_PIANO_HEIGHT, circleSize / 8),
    isCompact: circleSize > freeHeight + spacing.xl || fontScale >= COMPACT_FONT_SCALE,
  };
}
