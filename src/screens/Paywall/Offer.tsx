import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PurchaseNotice } from "@/components/PurchaseNotice";
import { AppText, Button, Card, Notice } from "@/components/ui";
import { usePurchase } from "@/hooks/usePurchase";
import { spacing } from "@/themes";

import { describePlan } from "./describePlan";
import { PlanPicker, PlanPickerSkeleton } from "./PlanPicker";
import { usePlans } from "./usePlans";

/** The plans and the three ways to leave the Paywall: start one, restore, or continue limited. */
export function Offer({ onContinueLimited }: { onContinueLimited: () => void }): ReactElement {
  const { t } = useTranslation(["paywall", "common"]);
  const { request, retry } = usePlans();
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
      {request.status === "loading" && <PlanPickerSkeleton />}
      {request.status === "failed" && (
        <Notice
          tone="error"
          message={t("plansFailed")}
          action={{ label: t("common:retry"), onPress: retry }}
        />
      )}
      {request.status === "loaded" && !selectedPlan && (
        <Card style={styles.trialOver}>
          <AppText variant="heading">{t("trialOver.title")}</AppText>
          <AppText variant="secondary">{t("trialOver.message")}</AppText>
        </Card>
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
  trialOver: { gap: spacing.xs },
  secondaryActions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    marginTop: -spacing.sm,
  },
});
