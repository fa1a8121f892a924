import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, sizes, spacing } from "@/themes";

import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { useContentInset, useScreenContentStyle } from "./useScreenContentStyle";

export * from "./useScreenContentStyle";

type ScreenProps = {
  /** A page title beside the actions; with `onBack`, a detail title that scrolls with the content. */
  title?: string;
  onBack?: () => void;
  /** Controls at the trailing edge of the top bar. */
  actions?: ReactNode;
  /** Stays in view below the content and above the keyboard. Not for screens under the tab bar. */
  footer?: ReactNode;
  /** False when `children` is a list; give the list `useScreenContentStyle()`. */
  isScrollable?: boolean;
  children: ReactNode;
};

export function Screen({
  title,
  onBack,
  actions,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const column = { paddingHorizontal: useContentInset() };
  const contentStyle = useScreenContentStyle();
  const footerInset = Math.max(insets.bottom, spacing.md);
  const detailTitle = onBack && title && (
    <AppText variant="detailTitle" role="heading">
      {title}
    </AppText>
  );

  return (
    // Android draws edge to edge, so the window does not resize for the keyboard on either platform.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so it may cover the footer's inset for it too.
      keyboardVerticalOffset={footer ? spacing.md - footerInset : 0}
      style={styles.screen}
    >
      <View style={{ height: insets.top + spacing.sm }} />
      {(onBack || title || actions) && (
        <View style={[styles.topBar, column]}>
          {onBack && <IconButton icon={ChevronLeft} aria-label={t("back")} onPress={onBack} />}
          {!onBack && title && (
            <AppText variant="pageTitle" role="heading">
              {title}
            </AppText>
          )}
          <View style={styles.actions}>{actions}</View>
        </View>
      )}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyle, Boolean(footer) && styles.contentAboveFooter]}
        >
          {detailTitle}
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>
          {detailTitle && <View style={[styles.fixedTitle, column]}>{detailTitle}</View>}
          {children}
        </View>
      )}
      {footer && (
        <View style={[styles.footer, column, { paddingBottom: footerInset }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  topBar: {
    minHeight: sizes.touchTarget + spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  actions: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
  },
  body: { flex: 1 },
  fixedTitle: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  contentAboveFooter: { paddingBottom: spacing.gutter },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
}));
