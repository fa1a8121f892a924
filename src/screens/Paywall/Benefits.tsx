import ListMusic from "lucide-react-native/icons/list-music";
import Share from "lucide-react-native/icons/share";
import Volume2 from "lucide-react-native/icons/volume-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui";
import { sizes, spacing, useTheme } from "@/themes";

const BENEFITS = [
  { id: "songs", BenefitIcon: ListMusic },
  { id: "export", BenefitIcon: Share },
  { id: "sound", BenefitIcon: Volume2 },
] as const;

export function Benefits(): ReactElement {
  const { t } = useTranslation("paywall");
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ id, BenefitIcon }) => (
        <View key={id} style={styles.row}>
          <View>
            <BenefitIcon color={colors.text} size={sizes.icon} />
          </View>
          <AppText style={styles.text}>{t(`benefits.${id}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: "center", maxWidth: "100%", gap: spacing.sm, marginBottom: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flexShrink: 1 },
});
