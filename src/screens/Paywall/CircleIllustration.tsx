import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { KeyCircle } from "@/components/KeyCircle";
import { useSelectionStore } from "@/hooks/useStores";
import { spacing } from "@/themes";

/** The approximate height of the rest of the Paywall, safe areas included. */
const RESERVED_HEIGHT = 610;
/** In a shorter window, or with larger text, the circle would push Start trial out of view. */
const MIN_WINDOW_HEIGHT = 640;
const MIN_SIZE = 180;
const MAX_SIZE = 340;

/** The circle, or in a short window a spacer that keeps the title clear of the close button. */
export function CircleIllustration(): ReactElement {
  const concertKey = useSelectionStore((state) => state.key);
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale < MIN_WINDOW_HEIGHT) return <View style={{ height: spacing.xl }} />;
  const size = Math.max(MIN_SIZE, Math.min(height - RESERVED_HEIGHT, MAX_SIZE));
  return <KeyCircle size={size} concertKey={concertKey} isIllustration />;
}
