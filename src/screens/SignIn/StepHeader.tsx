import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText, type Icon } from "@/components/ui";
import { createThemedStyles, radii, spacing, useTheme } from "@/themes";

/** On a shorter window the keyboard would cover the field, so the icon is left out. */
const MIN_HEIGHT_FOR_ICON = 800;

type StepHeaderProps = { icon: Icon; title: string; children: ReactNode };

export function StepHeader({ icon: StepIcon, title, children }: StepHeaderProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const hasIcon = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICON;
  return (
    <View style={styles.header}>
      {hasIcon && (
        <View style={styles.iconTile}>
          <StepIcon color={colors.onPrimary} size={28} />
        </View>
      )}
      <AppText variant="detailTitle" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color={colors.secondaryText} isCentered style={styles.message}>
        {children}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { alignItems: "center", gap: spacing.sm, marginBottom: spacing.sm },
  iconTile: {
    padding: spacing.gutter,
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    borderCurve: "continuous",
    backgroundColor: colors.primary,
  },
  message: { width: "100%", maxWidth: 340 },
}));
