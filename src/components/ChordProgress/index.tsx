import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { usePlaybackStore, useServices } from "@/hooks/useStores";
import { radii, spacing, withOpacity } from "@/themes";

const TRACK_OPACITY = 0.3;

/**
 * A thin bar along the bottom of its parent that fills while the sounding chord lasts. Under Reduce
 * Motion, Reanimated shows it full at once. `color` is `#rrggbb`.
 */
export function ChordProgress({ color }: { color: string }): ReactElement {
  const { clock } = useServices();
  const chordTiming = usePlaybackStore((state) => state.chordTiming);
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!chordTiming) return;
    const { startMs, durationMs } = chordTiming;
    const elapsedMs = Math.min(durationMs, clock.now() - startMs);
    progress.set(elapsedMs / durationMs);
    progress.set(withTiming(1, { duration: durationMs - elapsedMs, easing: Easing.linear }));
  }, [chordTiming, clock, progress]);

  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  return (
    <View style={[styles.track, { backgroundColor: withOpacity(color, TRACK_OPACITY) }]}>
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: "absolute",
    left: "15%",
    right: "15%",
    bottom: spacing.xs,
    height: 3,
    borderRadius: radii.pill,
    overflow: "hidden",
  },
  fill: { flex: 1, transformOrigin: "left" },
});
