import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { createThemedStyles, fonts, radii, sizes, spacing, useTheme } from "@/themes";

import { AppText } from "../AppText";
import { useContentWidth } from "../Screen";

const TOAST_DURATION_MS = 3500;
const MAX_WIDTH = 420;

export function showToast(message: string): void {
  Toast.show({ type: "message", text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ message }: { message?: string }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const width = Math.min(useContentWidth(), MAX_WIDTH);
  return (
    <View style={[styles.toast, { width }]}>
      <AppText variant="control" color={colors.onPrimary} isCentered style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ text1 }) => <ToastMessage message={text1} />,
  // The library renders its default type before the first message.
  empty: () => null,
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="empty"
      topOffset={top + spacing.sm}
      visibilityTime={TOAST_DURATION_MS}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    // It covers the top bar, whose buttons stay usable.
    pointerEvents: "none",
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.gutter + 2,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderCurve: "continuous",
    backgroundColor: colors.primary,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { fontFamily: fonts.medium },
}));
