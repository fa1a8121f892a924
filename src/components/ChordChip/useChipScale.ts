import { useWindowDimensions } from "react-native";

import { maxFontScales, sizes } from "@/themes";

const REGULAR_HEIGHT = 58;
const SHORT_HEIGHT = 52;

/** The factor on a chip's text and height. A tablet is read from further away than a phone. */
export function useChipScale(): number {
  const { width, fontScale } = useWindowDimensions();
  const isTablet = width >= sizes.maxContentWidth;
  return isTablet ? maxFontScales.chord : Math.min(fontScale, maxFontScales.chord);
}

/** Small system text does not shrink a chip, which stays a touch target. */
export function useChipHeight(isShort = false): number {
  return Math.round((isShort ? SHORT_HEIGHT : REGULAR_HEIGHT) * Math.max(1, useChipScale()));
}
