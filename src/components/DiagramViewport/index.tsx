import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

type DiagramViewportProps = {
  "aria-label": string;
  /** False makes the content one image for screen readers. */
  isInteractive: boolean;
  width: number;
  onWidthChange: (width: number) => void;
  contentSize: { width: number; height: number };
  /** The scroll offset to open at, and to return to whenever it changes. */
  initialOffset: number;
  /** An x coordinate in the content to keep in view. */
  focusX: number | null;
  children: ReactNode;
};

const FOCUS_MARGIN = 24;

/** The horizontally scrolling window onto a fretboard or keyboard of absolutely positioned parts. */
export function DiagramViewport({
  "aria-label": accessibilityLabel,
  isInteractive,
  width,
  onWidthChange,
  contentSize,
  initialOffset,
  focusX,
  children,
}: DiagramViewportProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(initialOffset);
  const isMotionReduced = useReducedMotion();

  function scrollToOffset(offset: number, animated: boolean): void {
    offsetRef.current = Math.max(0, Math.min(offset, contentSize.width - width));
    scrollViewRef.current?.scrollTo({ x: offsetRef.current, animated });
  }

  const resetOffset = useEffectEvent((offset: number) => scrollToOffset(offset, false));
  useEffect(() => resetOffset(initialOffset), [initialOffset]);

  const revealX = useEffectEvent((x: number) => {
    const visibleX = x - offsetRef.current;
    if (visibleX >= FOCUS_MARGIN && visibleX <= width - FOCUS_MARGIN) return;
    scrollToOffset(x - width / 2, !isMotionReduced);
  });
  useEffect(() => {
    if (focusX !== null) revealX(focusX);
  }, [focusX]);

  return (
    <View
      role={isInteractive ? "group" : "img"}
      aria-label={accessibilityLabel}
      accessible={!isInteractive}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && onWidthChange(layout.width)}
      style={styles.viewport}
    >
      {isInteractive ? (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentOffset={{ x: initialOffset, y: 0 }}
          onContentSizeChange={() => scrollToOffset(initialOffset, false)}
          onScroll={(event) => (offsetRef.current = event.nativeEvent.contentOffset.x)}
          scrollEventThrottle={32}
        >
          <View style={contentSize}>{children}</View>
        </ScrollView>
      ) : (
        <View aria-hidden style={{ height: contentSize.height }}>
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { alignSelf: "stretch", overflow: "hidden" } });
