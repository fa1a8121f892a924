import type { ReactElement } from "react";
import { View } from "react-native";

import { SyncProgressBar } from "@/components/SyncProgressBar";
import { AppText, Card } from "@/components/ui";
import { useSyncSummary } from "@/hooks/useSyncSummary";
import { createThemedStyles, radii, spacing, useTheme } from "@/themes";

export function StatusCard(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { status, icon: StatusIcon, label, detail } = useSyncSummary();
  const isSynced = status === "synced";
  return (
    <Card style={styles.card}>
      <View style={[styles.iconCircle, isSynced && styles.syncedIconCircle]}>
        <StatusIcon color={isSynced ? colors.onPrimary : colors.text} size={28} />
      </View>
      <View style={styles.texts}>
        <AppText variant="title" aria-live="polite" isCentered>
          {label}
        </AppText>
        <AppText color={colors.secondaryText} isCentered>
          {detail}
        </AppText>
      </View>
      <SyncProgressBar />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { alignItems: "center", gap: spacing.gutter, paddingVertical: spacing.lg },
  iconCircle: {
    padding: 18,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  syncedIconCircle: { backgroundColor: colors.primary },
  texts: { maxWidth: 320, gap: spacing.xs },
}));
