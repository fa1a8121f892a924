import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OptionCard } from "@/components/OptionCard";
import type { Plan } from "@/services/billing";
import { createThemedStyles, radii, spacing } from "@/themes";

import { describePlan } from "./describePlan";

type PlanPickerProps = {
  plans: readonly Plan[];
  selectedPlanId: string;
  disabled: boolean;
  onSelect: (planId: string) => void;
};

export function PlanPicker({
  plans,
  selectedPlanId,
  disabled,
  onSelect,
}: PlanPickerProps): ReactElement {
  const { t } = useTranslation("paywall");
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t("plansLabel")} style={styles.list}>
      {plans.map((plan) => {
        const { title, subtitle, price } = describePlan(plan, t);
        const isSelected = plan.id === selectedPlanId;
        return (
          <OptionCard
            key={plan.id}
            title={title}
            description={subtitle}
            value={price}
            isSelected={isSelected}
            disabled={disabled && !isSelected}
            onPress={() => onSelect(plan.id)}
          />
        );
      })}
    </View>
  );
}

export function PlanPickerSkeleton(): ReactElement {
  const { t } = useTranslation("paywall");
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t("loadingPlans")} style={styles.list}>
      <View style={styles.skeleton} />
      <View style={styles.skeleton} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  skeleton: {
    height: 66,
    borderRadius: radii.card,
    borderCurve: "continuous",
    backgroundColor: colors.fill,
  },
}));
