import { format } from "date-fns/format";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Card, type Icon } from "@/components/ui";
import { useEntitlementStore } from "@/hooks/useStores";
import { type EntitlementStatus, isEntitled } from "@/lib/entitlement";
import { radii, spacing, useTheme } from "@/themes";

const STATUS_ICONS: Record<EntitlementStatus, Icon> = {
  none: Lock,
  trial: Hourglass,
  subscribed: BadgeCheck,
  expired: Lock,
  unverified: CloudOff,
};

export function StatusCard(): ReactElement {
  const { t } = useTranslation("settings");
  const { colors } = useTheme();
  const status = useEntitlementStore((state) => state.status);
  const expiresAt = useEntitlementStore((state) => state.entitlement?.expiresAt ?? null);
  const hasAccess = isEntitled(status);
  const StatusIcon = STATUS_ICONS[status];

  return (
    <Card style={styles.card}>
      <View style={[styles.icon, { backgroundColor: hasAccess ? colors.primary : colors.fill }]}>
        <StatusIcon color={hasAccess ? colors.onPrimary : colors.text} size={26} />
      </View>
      <AppText variant="title" isCentered>
        {t(`subscription.headings.${status}`)}
      </AppText>
      <AppText color={colors.secondaryText} isCentered>
        {t(`subscription.messages.${status}`)}
      </AppText>
      {expiresAt !== null && (hasAccess || status === "expired") && (
        <AppText variant="control" isCentered style={styles.date}>
          {t(hasAccess ? "subscription.until" : "subscription.endedOn", {
            date: format(expiresAt, "d MMMM yyyy"),
          })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.lg },
  icon: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  date: { marginTop: spacing.sm },
});
