import type { Entitlement } from "@/lib/entitlement";

export type PlanPrice = {
  /** In major units of the currency: 3.99. */
  amount: number;
  /** ISO 4217: "USD". */
  currencyCode: string;
  period: "month" | "year";
};

export type Plan = {
  id: string;
  /** 0 when the plan has no free trial. */
  trialDays: number;
  /** Null when the plan never charges and ends with its trial. */
  price: PlanPrice | null;
};

/** Billing answered and declined the request. Any other rejection means that it was unreachable. */
export class BillingRefusedError extends Error {
  override name = "BillingRefusedError";
}

export type Billing = {
  /** The plans that this user can start now. Empty when there is nothing left to start. */
  getPlans(): Promise<Plan[]>;
  /** Starts the plan, beginning with its trial when it has one. */
  startTrial(planId: string): Promise<Entitlement>;
  /** Resolves with an inactive entitlement when there is nothing to restore. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Opens the page where the user changes or cancels the plan, if anything is billed. */
  manage(): Promise<"opened" | "nothingBilled">;
};
