import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText, Button, Touchable } from "@/components/ui";
import { useSongsStore, useSyncStore } from "@/hooks/useStores";
import { useSyncSummary } from "@/hooks/useSyncSummary";
import { sizes, spacing, useTheme } from "@/themes";

/**
 * The sync status as one line that opens SyncAccount. While sync is off it renders nothing, except
 * on a device with no account and no song, where it opens SignIn.
 */
export function SyncStatusLine(): ReactElement | null {
  const { t } = useTranslation("sync");
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { status, icon: StatusIcon, label } = useSyncSummary();
  const needsAccount = useSyncStore((state) => state.isAvailable && state.account === null);
  const isLibraryEmpty = useSongsStore(
    (state) => state.loadStatus === "loaded" && Object.keys(state.songs).length === 0,
  );

  if (needsAccount && isLibraryEmpty) {
    return (
      <Button
        label={t("getSongs")}
        variant="plain"
        size="small"
        onPress={() => navigation.navigate("SignIn")}
      />
    );
  }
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
