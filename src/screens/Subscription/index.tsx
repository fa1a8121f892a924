import { useNavigation } from "@react-navigation/native";
import Eye from "lucide-react-native/icons/eye";
import FileX from "lucide-react-native/icons/file-x";
import ListMusic from "lucide-react-native/icons/list-music";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PurchaseNotice } from "@/components/PurchaseNotice";
import { Button, ListGroup, ListRow, Notice, Screen, SectionLabel } from "@/components/ui";
import { usePurchase } from "@/hooks/usePurchase";
import { useEntitlementStore, useServices } from "@/hooks/useStores";
import { isEntitled } from "@/lib/entitlement";
import { spacing } from "@/themes";

import { EntitlementCard } from "./EntitlementCard";

const LIMITS = [
  { id: "songs", icon: ListMusic },
  { id: "browse", icon: Eye },
  { id: "export", icon: FileX },
] as const;

type ManageStatus = "idle" | "pending" | "opened" | "nothingBilled" | "failed";

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation(["settings", "paywall", "common"]);
  const navigation = useNavigation();
  const { billing } = useServices();
  const status = useEntitlementStore((state) => state.status);
  const { pendingPurchase, outcome, startPurchase } = usePurchase();
  const [manageStatus, setManageStatus] = useState<ManageStatus>("idle");

  function manageSubscription(): void {
    setManageStatus("pending");
    billing.manage().then(setManageStatus, () => setManageStatus("failed"));
  }

  function restorePurchase(): void {
    setManageStatus("idle");
    startPurchase({ type: "restore" });
  }

  return (
    <Screen title={t("subscription.title")} onBack={navigation.goBack}>
      <EntitlementCard />
      {!isEntitled(status) && (
        <Button label={t("subscription.seePlans")} onPress={() => navigation.navigate("Paywall")} />
      )}
      <View style={styles.actions}>
        <Button
          label={t("subscription.manage")}
          variant="secondary"
          isLoading={manageStatus === "pending"}
          onPress={manageSubscription}
          style={styles.action}
        />
        <Button
          label={t("subscription.restore")}
          variant="secondary"
          isLoading={pendingPurchase !== null}
          onPress={restorePurchase}
          style={styles.action}
        />
      </View>
      {manageStatus === "nothingBilled" && <Notice message={t("subscription.nothingBilled")} />}
      {manageStatus === "failed" && (
        <Notice
          tone="error"
          message={t("paywall:results.unreachable")}
          action={{ label: t("common:retry"), onPress: manageSubscription }}
        />
      )}
      {manageStatus === "idle" && outcome && (
        <PurchaseNotice outcome={outcome} onRetry={restorePurchase} />
      )}
      <SectionLabel>{t("subscription.limits.heading")}</SectionLabel>
      <ListGroup>
        {LIMITS.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`subscription.limits.${id}.title`)}
            subtitle={t(`subscription.limits.${id}.subtitle`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
