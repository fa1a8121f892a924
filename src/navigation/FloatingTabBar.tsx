import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import BookOpen from "lucide-react-native/icons/book-open";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Guitar from "lucide-react-native/icons/guitar";
import ListMusic from "lucide-react-native/icons/list-music";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";

import { AppText, haptics, type Icon, Touchable } from "@/components/ui";
import { createThemedStyles, radii, sizes, spacing, useTheme, withOpacity } from "@/themes";

import type { TabParams } from "./routes";

const TAB_ICONS: Record<keyof TabParams, Icon> = {
  Songs: ListMusic,
  Circle: CircleDot,
  Scales: Guitar,
  Theory: BookOpen,
  Settings,
};

// VoiceOver has no trait for a tab. It announces the children of a tab bar as tabs.
const BAR_ROLE: ViewProps =
  Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" };

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom - 6, spacing.md) }]}>
      <LinearGradient
        colors={[withOpacity(colors.background, 0), colors.background]}
        locations={[0, 0.6]}
        style={[StyleSheet.absoluteFill, styles.fade]}
      />
      <View {...BAR_ROLE} collapsable={false} style={styles.bar}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const TabIcon = TAB_ICONS[name];
          const isSelected = index === state.index;
          const color = isSelected ? colors.text : colors.secondaryText;

          function selectTab(): void {
            haptics.playSelection();
            // The tab's stack listens for this event to return to its first screen.
            navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(route.name);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={t(`tabs.${name}`)}
              onPress={selectTab}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <TabIcon color={color} size={sizes.largeIcon} strokeWidth={isSelected ? 2.2 : 1.8} />
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    pointerEvents: "box-none",
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: "center",
    paddingHorizontal: spacing.gutter,
  },
  fade: { pointerEvents: "none" },
  bar: {
    width: "100%",
    maxWidth: 480,
    height: sizes.tabBar,
    flexDirection: "row",
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radii.pill,
  },
  selectedTab: { backgroundColor: colors.fill },
}));
