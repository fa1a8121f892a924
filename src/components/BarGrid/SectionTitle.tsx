import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui";
import { spacing } from "@/themes";

export function SectionTitle({ name, barCount }: { name: string; barCount: number }): ReactElement {
  const { t } = useTranslation("music");
  return (
    <View style={styles.title}>
      <AppText variant="heading" role="heading" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="secondary">{t("barCount", { count: barCount })}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
    paddingVertical: 6,
  },
  name: { flexShrink: 1 },
});
