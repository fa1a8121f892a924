import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Touchable } from "@/components/ui";
import { useSyncSummary } from "@/hooks/useSyncSummary";
import { sizes, spacing, useTheme } from "@/themes";

/** The sync status as one line that opens SyncAccount. Renders nothing while sync is off. */
export function SyncStatusLine(): ReactElement | null {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { status, icon: StatusIcon, label } = useSyncSummary();
  if (status === "off") return null;

  function openSyncAccount(): void {
    const params = { screen: "SyncAccount", initial: false } as const;
    navigation.navigate("Home", { screen: "Settings", params });
  }

  return (
    <Touchable onPress={openSyncAccount} style={styles.line}>
      <StatusIcon color={colors.secondaryText} size={sizes.smallIcon} />
      <AppText variant="secondary" style={styles.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    alignSelf: "center",
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.gutter,
  },
  text: { flexShrink: 1 },
});
