import type { ReactElement } from "react";
import { View } from "react-native";

import { SyncProgressBar } from "@/components/SyncProgressBar";
import { AppText } from "@/components/ui";
import { useSyncStore } from "@/hooks/useStores";
import { useSyncSummary } from "@/hooks/useSyncSummary";
import { createThemedStyles, radii, sizes, spacing, useTheme } from "@/themes";

/** Shows a long transfer's progress above the song list, whose footer is then out of view. */
export function SyncProgressNotice(): ReactElement | null {
  const { colors } = useTheme();
  const styles = useStyles();
  const { icon: StatusIcon, label, detail } = useSyncSummary();
  const hasProgress = useSyncStore((state) => state.progress !== null);
  if (!hasProgress) return null;

  return (
    <View style={styles.notice}>
      <View style={styles.line}>
        <StatusIcon color={colors.text} size={sizes.smallIcon} />
        <AppText variant="control" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="secondary">{detail}</AppText>
      </View>
      <SyncProgressBar />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.chip,
    borderCurve: "continuous",
    backgroundColor: colors.fill,
  },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  label: { flexGrow: 1 },
}));
