import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SyncSettingsRow } from "@/components/SyncSettingsRow";
import { ListGroup, ListRow, Screen, SectionLabel } from "@/components/ui";
import { useEntitlementStore, useServices } from "@/hooks/useStores";
import { countDaysLeft } from "@/lib/entitlement";
import type { SettingsStackParams } from "@/navigation/routes";

import { InstrumentSettings } from "./InstrumentSettings";
import { NotationSettings } from "./NotationSettings";

export function SettingsHomeScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const navigation = useNavigation<NativeStackNavigationProp<SettingsStackParams>>();
  const { clock } = useServices();
  const status = useEntitlementStore((state) => state.status);
  const entitlement = useEntitlementStore((state) => state.entitlement);
  const subscriptionSummary =
    status === "trial" && entitlement?.expiresAt
      ? t("subscription.trialDaysLeft", {
          count: countDaysLeft(entitlement.expiresAt, clock.now()),
        })
      : t(`subscription.summaries.${status}`);

  return (
    <Screen title={t("title")}>
      <SectionLabel>{t("sections.instrument")}</SectionLabel>
      <InstrumentSettings />
      <SectionLabel>{t("sections.notation")}</SectionLabel>
      <NotationSettings />
      <SectionLabel>{t("sections.account")}</SectionLabel>
      <ListGroup>
        <SyncSettingsRow />
        <ListRow
          icon={BadgeCheck}
          title={t("subscription.title")}
          value={subscriptionSummary}
          onPress={() => navigation.navigate("Subscription")}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Info}
          title={t("about.title")}
          onPress={() => navigation.navigate("About")}
        />
      </ListGroup>
    </Screen>
  );
}
