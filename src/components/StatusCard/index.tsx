import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText, Card, type Icon } from "@/components/ui";
import { createThemedStyles, radii, spacing, useTheme } from "@/themes";

type StatusCardProps = {
  icon: Icon;
  title: string;
  message: string;
  /** Fills the icon's circle, for a status that needs no action. */
  isHighlighted: boolean;
  children?: ReactNode;
};

export function StatusCard({
  icon: StatusIcon,
  title,
  message,
  isHighlighted,
  children,
}: StatusCardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={[styles.iconCircle, isHighlighted && styles.highlightedCircle]}>
        <StatusIcon color={isHighlighted ? colors.onPrimary : colors.text} size={26} />
      </View>
      <View style={styles.texts}>
        <AppText variant="title" aria-live="polite" isCentered>
          {title}
        </AppText>
        <AppText color={colors.secondaryText} isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { alignItems: "center", gap: spacing.md, paddingVertical: spacing.lg },
  iconCircle: { padding: spacing.gutter, borderRadius: radii.pill, backgroundColor: colors.fill },
  highlightedCircle: { backgroundColor: colors.primary },
  texts: { width: "100%", maxWidth: 360, gap: spacing.xs },
}));
