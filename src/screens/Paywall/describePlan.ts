import type { TFunction } from "i18next";

import type { Plan } from "@/services/billing";

const MONTHS_PER_YEAR = 12;

type PlanDescription = {
  title: string;
  subtitle: string;
  /** Null when the plan never charges. */
  price: string | null;
  /** What starting the plan commits the user to. */
  terms: string;
};

export function describePlan({ price, trialDays }: Plan, t: TFunction<"paywall">): PlanDescription {
  if (price === null) {
    const subtitle = t("plan.freeTrial", { count: trialDays });
    return { title: t("plan.free"), subtitle, price: null, terms: t("terms.free") };
  }

  const currencyFormat = new Intl.NumberFormat(undefined, {
    style: "currency",
    currency: price.currencyCode,
  });
  const amount = currencyFormat.format(price.amount);
  const recurringPrice = t(`plan.pricePer.${price.period}`, { price: amount });
  const heading = { title: t(`plan.${price.period}`), price: amount };

  if (trialDays > 0) {
    return {
      ...heading,
      subtitle: t("plan.trial", { count: trialDays }),
      terms: t("terms.trial", { count: trialDays, price: recurringPrice }),
    };
  }
  return {
    ...heading,
    subtitle:
      price.period === "year"
        ? t("plan.pricePer.month", { price: currencyFormat.format(price.amount / MONTHS_PER_YEAR) })
        : t("plan.cancelAnyTime"),
    terms: t("terms.paid", { price: recurringPrice }),
  };
}
