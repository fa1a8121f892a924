import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from "react-native";

import { AppText, useContentInset } from "@/components/ui";
import { createThemedStyles, spacing, useTheme } from "@/themes";

type StepLayoutProps = {
  step: "instrument" | "tuning" | "handedness" | "level";
  /** A drawing of the current answer. It stays in view while the answers scroll. */
  preview?: ReactNode;
  /** The answers, as radio buttons. */
  children: ReactNode;
};

const SHORT_WINDOW_HEIGHT = 700;

/** True on a small phone, where a step leaves out what would push its answers out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}

export function StepLayout({ step, preview, children }: StepLayoutProps): ReactElement {
  const { t } = useTranslation("onboarding");
  const { colors } = useTheme();
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const title = t(`${step}.title`);

  // The focus stays on Continue, so a screen reader would not notice the new question.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <ScrollView
      stickyHeaderIndices={[1]}
      contentContainerStyle={{ paddingHorizontal: useContentInset() }}
    >
      <View style={styles.titles}>
        <AppText variant={isShortWindow ? "detailTitle" : "pageTitle"} role="heading">
          {title}
        </AppText>
        <AppText color={colors.secondaryText}>{t(`${step}.subtitle`)}</AppText>
      </View>
      <View>{preview && <View style={styles.preview}>{preview}</View>}</View>
      <View role="radiogroup" aria-label={title} style={styles.answers}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  titles: { gap: spacing.xs, paddingBottom: spacing.md },
  preview: { paddingVertical: spacing.sm, backgroundColor: colors.background },
  answers: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.gutter },
}));
