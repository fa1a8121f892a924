import { format } from "date-fns/format";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusCard } from "@/components/StatusCard";
import { AppText, type Icon } from "@/components/ui";
import { useEntitlementStore } from "@/hooks/useStores";
import { type EntitlementStatus, isEntitled } from "@/lib/entitlement";

const STATUS_ICONS: Record<EntitlementStatus, Icon> = {
  none: Lock,
  trial: Hourglass,
  subscribed: BadgeCheck,
  expired: Lock,
  unverified: CloudOff,
};

export function EntitlementCard(): ReactElement {
  const { t } = useTranslation("settings");
  const status = useEntitlementStore((state) => state.status);
  const expiresAt = useEntitlementStore((state) => state.entitlement?.expiresAt ?? null);
  const hasAccess = isEntitled(status);

  return (
    <StatusCard
      icon={STATUS_ICONS[status]}
      title={t(`subscription.headings.${status}`)}
      message={t(`subscription.messages.${status}`)}
      isHighlighted={hasAccess}
    >
      {expiresAt !== null && (hasAccess || status === "expired") && (
        <AppText variant="control" isCentered>
          {t(hasAccess ? "subscription.until" : "subscription.endedOn", {
            date: format(expiresAt, "d MMMM yyyy"),
          })}
        </AppText>
      )}
    </StatusCard>
  );
}
