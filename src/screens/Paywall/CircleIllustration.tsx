import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { KeyCircle } from "@/components/KeyCircle";
import { useSelectionStore } from "@/hooks/useStores";

/** The approximate height of the rest of the Paywall, safe areas included. */
const RESERVED_HEIGHT = 610;
/** Below this the circle's labels cannot be read, and the plans need the room. */
const MIN_SIZE = 180;
const MAX_SIZE = 340;

export function CircleIllustration(): ReactElement | null {
  const concertKey = useSelectionStore((state) => state.key);
  const size = Math.min(useWindowDimensions().height - RESERVED_HEIGHT, MAX_SIZE);
  return size < MIN_SIZE ? null : <KeyCircle size={size} concertKey={concertKey} />;
}
