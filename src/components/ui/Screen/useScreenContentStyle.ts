import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useWindowDimensions, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/themes";

/** The width of a screen's content column, inside the gutters. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.min(width - 2 * Math.max(left, right), sizes.maxContentWidth) - 2 * spacing.gutter;
}

/** The horizontal padding that centres the content column. */
export function useContentInset(): number {
  return (useWindowDimensions().width - useContentWidth()) / 2;
}

/** A `contentContainerStyle` that centres the column and clears the tab bar and home indicator. */
export function useScreenContentStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarHeight = isInTab ? sizes.tabBar + spacing.md : 0;
  return {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: useContentInset(),
    paddingTop: spacing.xs,
    paddingBottom: bottom + tabBarHeight + spacing.gutter,
  };
}
