import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PurchaseNotice } from "@/components/PurchaseNotice";
import { AppText, Button, Notice } from "@/components/ui";
import { usePurchase } from "@/hooks/usePurchase";
import { spacing } from "@/themes";

import { describePlan } from "./describePlan";
import { PlanPicker, PlanPickerSkeleton } from "./PlanPicker";
import type { PlansRequest } from "./usePlans";

type OfferProps = {
  request: PlansRequest;
  onReloadPlans: () => void;
  onContinueLimited: () => void;
};

/** The plans and the three ways to leave the Paywall: start one, restore, or continue limited. */
export function Offer({ request, onReloadPlans, onContinueLimited }: OfferProps): ReactElement {
  const { t } = useTranslation(["paywall", "common"]);
  const { pendingPurchase, outcome, startPurchase } = usePurchase();
  const [selectedPlanId, setSelectedPlanId] = useState<string | null>(null);
  const plans = request.status === "loaded" ? request.plans : [];
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans[0];

  function startSelectedPlan(): void {
    if (selectedPlan) startPurchase({ type: "startTrial", planId: selectedPlan.id });
  }

  function restorePurchase(): void {
    startPurchase({ type: "restore" });
  }

  return (
    <View style={styles.offer}>
      {request.status === "loading" && (
        <>
          <PlanPickerSkeleton />
          {/* Holds the space, so that the real button cannot appear under a tap on Continue limited. */}
          <Button label={t("startTrial")} disabled onPress={startSelectedPlan} />
        </>
      )}
      {request.status === "failed" && (
        <Notice
          tone="error"
          message={t("plansFailed")}
          action={{ label: t("common:retry"), onPress: onReloadPlans }}
        />
      )}
      {selectedPlan && (
        <PlanPicker
          plans={plans}
          selectedPlanId={selectedPlan.id}
          disabled={pendingPurchase !== null}
          onSelect={setSelectedPlanId}
        />
      )}
      {outcome && (
        <PurchaseNotice
          outcome={outcome}
          onRetry={outcome.purchase.type === "restore" ? restorePurchase : startSelectedPlan}
        />
      )}
      {selectedPlan && (
        <>
          <Button
            label={t(selectedPlan.trialDays > 0 ? "startTrial" : "subscribe")}
            isLoading={pendingPurchase?.type === "startTrial"}
            disabled={pendingPurchase?.type === "restore"}
            onPress={startSelectedPlan}
          />
          <AppText variant="secondary" isCentered>
            {describePlan(selectedPlan, t).terms}
          </AppText>
        </>
      )}
      <View style={styles.secondaryActions}>
        <Button
          label={t("restore")}
          variant="plain"
          size="small"
          isLoading={pendingPurchase?.type === "restore"}
          disabled={pendingPurchase?.type === "startTrial"}
          onPress={restorePurchase}
        />
        <Button
          label={t("continueLimited")}
          variant="plain"
          size="small"
          onPress={onContinueLimited}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.md },
  secondaryActions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    marginTop: -spacing.sm,
  },
});
