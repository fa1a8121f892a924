import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSyncStore } from "@/hooks/useStores";
import { createThemedStyles, radii } from "@/themes";

/** Renders only while a sync transfers many songs. */
export function SyncProgressBar(): ReactElement | null {
  const { t } = useTranslation("sync");
  const styles = useStyles();
  const fraction = useSyncStore((state) => state.progress?.fraction);
  if (fraction === undefined) return null;

  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("progress")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: "100%",
    height: 4,
    borderRadius: radii.pill,
    overflow: "hidden",
    backgroundColor: colors.border,
  },
  fill: { height: "100%", borderRadius: radii.pill, backgroundColor: colors.primary },
}));
