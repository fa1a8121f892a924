import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles, spacing, useTheme } from "@/themes";

import { AppText } from "../AppText";
import { Button } from "../Button";
import type { Icon } from "../icon";

type EmptyStateProps = {
  title: string;
  message: string;
  icon?: Icon;
  /** A drawing in place of the icon. */
  illustration?: ReactNode;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({
  title,
  message,
  icon: StateIcon,
  illustration,
  action,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      {StateIcon && (
        <View style={styles.iconCircle}>
          <StateIcon color={colors.secondaryText} size={28} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color={colors.secondaryText} isCentered>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  iconCircle: {
    width: 64,
    height: 64,
    borderRadius: 32,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.fill,
  },
  texts: { maxWidth: 320, gap: spacing.sm },
  action: { minWidth: 200 },
}));
