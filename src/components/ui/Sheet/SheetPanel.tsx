import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/themes";

import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import {
  SheetBackdrop,
  SheetBackground,
  SheetChromeContext,
  SheetFooter,
  SheetHandle,
} from "./SheetChrome";
import { useIsSheetCovered } from "./SheetHost";

const MAX_FULL_HEIGHT = 960;

export type SheetProps = {
  /** The heading, and the dialog's accessibility label. */
  title: string;
  subtitle?: string;
  /** Replaces the heading and close button. It stays in view while the content scrolls. */
  header?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** Called when the user dismisses the sheet. The caller then unmounts it. */
  onClose: () => void;
  /** Disables the swipe and calls `onClose` with the sheet still open, so the caller can ask first. */
  hasUnsavedChanges?: boolean;
  /** Keeps one height whatever the content, so that controls stay under the thumb. */
  isFullHeight?: boolean;
  children: ReactNode;
};

export function SheetPanel({
  title,
  subtitle,
  header,
  footer,
  onClose,
  hasUnsavedChanges = false,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isCovered = useIsSheetCovered();
  const [footerHeight, setFooterHeight] = useState(0);
  const topInset = insets.top + spacing.md;

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasUnsavedChanges) onClose();
    else sheetRef.current?.close();
  }

  useBackButton(requestClose);

  const defaultHeader = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="title" role="heading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      <IconButton icon={X} aria-label={t("close")} onPress={requestClose} />
    </View>
  );

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={isCovered}
      onAccessibilityEscape={requestClose}
      // A flattened view has no native view to receive VoiceOver's escape gesture.
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      <SheetChromeContext
        value={{
          header: header ?? defaultHeader,
          footer,
          requestClose,
          onFooterHeight: setFooterHeight,
        }}
      >
        <BottomSheet
          // The library closes a sheet that a rotation leaves below the window, so start it again.
          key={width}
          ref={sheetRef}
          onClose={onClose}
          enablePanDownToClose={!hasUnsavedChanges}
          topInset={topInset}
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? [Math.min(height - topInset, MAX_FULL_HEIGHT)] : undefined}
          maxDynamicContentSize={height - topInset}
          keyboardBlurBehavior="restore"
          // The default groups the whole sheet into one element for screen readers.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          footerComponent={footer ? SheetFooter : undefined}
          style={{ marginHorizontal: Math.max(0, (width - sizes.maxContentWidth) / 2) }}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[
                styles.content,
                { paddingBottom: spacing.md + (footer ? footerHeight : insets.bottom) },
              ]}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetChromeContext>
    </View>
  );
}

/** Subscribes once, so that the sheet opened last is the first to receive Android's back button. */
function useBackButton(onBackPress: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onBackPress();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", handleBackPress);
    return () => subscription.remove();
  }, []);
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  // Centres the title's first line on the close button.
  titles: { flex: 1, paddingLeft: spacing.xs, paddingTop: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
