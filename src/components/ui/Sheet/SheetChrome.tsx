import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
} from "@gorhom/bottom-sheet";
import { LinearGradient } from "expo-linear-gradient";
import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, radii, spacing, useTheme, withOpacity } from "@/themes";

type SheetChrome = {
  header: ReactNode;
  footer: ReactNode;
  requestClose: () => void;
  onFooterHeight: (height: number) => void;
};

/** The library takes components, not elements; a context keeps their identity stable. */
export const SheetChromeContext = createContext<SheetChrome>({
  header: null,
  footer: null,
  requestClose: () => undefined,
  onFooterHeight: () => undefined,
});

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { requestClose } = useContext(SheetChromeContext);
  const { colors, isDark } = useTheme();
  return (
    <View aria-hidden style={props.style}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={isDark ? 0.65 : 0.4}
        // Every other behaviour moves the sheet after `onPress`, which would cancel the close.
        pressBehavior="none"
        accessible={false}
        accessibilityRole="none"
        style={[props.style, { backgroundColor: colors.backdrop }]}
      >
        <Pressable tabIndex={-1} onPress={requestClose} style={StyleSheet.absoluteFill} />
      </BottomSheetBackdrop>
    </View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactElement {
  const { header } = useContext(SheetChromeContext);
  const { surface } = useTheme().colors;
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grabber} />
      {header}
      <LinearGradient colors={[surface, withOpacity(surface, 0)]} style={styles.fade} />
    </View>
  );
}

export function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  const { footer, onFooterHeight } = useContext(SheetChromeContext);
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <BottomSheetFooter {...props}>
      <View
        onLayout={(event) => onFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.md) }]}
      >
        {footer}
      </View>
    </BottomSheetFooter>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    pointerEvents: "none",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: "continuous",
    backgroundColor: colors.surface,
  },
  handle: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, gap: spacing.xs },
  grabber: {
    alignSelf: "center",
    width: 36,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.strongBorder,
  },
  fade: {
    pointerEvents: "none",
    position: "absolute",
    left: 0,
    right: 0,
    bottom: -spacing.md,
    height: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
  },
}));
