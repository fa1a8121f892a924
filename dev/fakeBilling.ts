import * as z from "zod/mini";
import { createStore, type StoreApi } from "zustand/vanilla";

import { DAY_MS, type Entitlement, NO_ENTITLEMENT } from "@/lib/entitlement";
import { type Billing, BillingRefusedError, type Plan } from "@/services/billing";
import type { Clock } from "@/services/clock";
import type { KeyValueStorage } from "@/services/storage";

import {
  FAKE_BEHAVIOURS,
  FAKE_BILLING_STORAGE_KEY,
  FAKE_OFFERS,
  FAKE_SUBSCRIPTIONS,
  type FakeBillingState,
} from "./fakeBillingState";

const SLOW_RESPONSE_MS = 3000;
const TRIAL_DAYS = 7;
const YEAR_DAYS = 365;

const PAID_PLANS: Plan[] = [
  {
    id: "monthly",
    trialDays: TRIAL_DAYS,
    price: { amount: 3.99, currencyCode: "USD", period: "month" },
  },
  { id: "yearly", trialDays: 0, price: { amount: 24.99, currencyCode: "USD", period: "year" } },
];

const PLANS_BY_OFFER: Record<FakeBillingState["offer"], Plan[]> = {
  paidPlans: PAID_PLANS,
  freeTrial: [{ id: "free-trial", trialDays: TRIAL_DAYS, price: null }],
  nothing: [],
};

const storedStateSchema = z.partial(
  z.object({
    offer: z.enum(FAKE_OFFERS),
    behaviour: z.enum(FAKE_BEHAVIOURS),
    subscription: z.enum(FAKE_SUBSCRIPTIONS),
    changedAt: z.number(),
  }),
);

export type FakeBilling = Billing & {
  stateStore: StoreApi<FakeBillingState>;
  /** Applies and stores `patch`. The app notices at its next entitlement refresh. */
  updateState(patch: Partial<FakeBillingState>): Promise<void>;
};

type FakeBillingOptions = {
  storage: KeyValueStorage;
  clock: Clock;
};

function toEntitlement({ subscription, changedAt }: FakeBillingState): Entitlement {
  switch (subscription) {
    case "none":
    case "restorable":
      return NO_ENTITLEMENT;
    case "trial":
      return { active: true, inTrial: true, expiresAt: changedAt + TRIAL_DAYS * DAY_MS };
    case "active":
      return { active: true, inTrial: false, expiresAt: changedAt + YEAR_DAYS * DAY_MS };
    case "expired":
      return { active: false, inTrial: false, expiresAt: changedAt };
  }
}

export function createFakeBilling({ storage, clock }: FakeBillingOptions): FakeBilling {
  const stateStore = createStore<FakeBillingState>(() => ({
    offer: "paidPlans",
    behaviour: "succeed",
    subscription: "none",
    changedAt: clock.now(),
  }));
  const stateLoaded = loadState();

  async function loadState(): Promise<void> {
    const json = await storage.getItem(FAKE_BILLING_STORAGE_KEY);
    if (json !== null) stateStore.setState(storedStateSchema.parse(JSON.parse(json)));
  }

  async function updateState(patch: Partial<FakeBillingState>): Promise<void> {
    await stateLoaded;
    stateStore.setState(patch.subscription ? { changedAt: clock.now(), ...patch } : patch);
    await storage.setItem(FAKE_BILLING_STORAGE_KEY, JSON.stringify(stateStore.getState()));
  }

  async function simulateRead(): Promise<void> {
    await stateLoaded;
    const { behaviour } = stateStore.getState();
    if (behaviour === "unreachable") throw new Error('Fake billing behaviour is "unreachable"');
    if (behaviour === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  async function simulatePurchase(): Promise<void> {
    await simulateRead();
    if (stateStore.getState().behaviour === "refuse") {
      throw new BillingRefusedError('Fake billing behaviour is "refuse"');
    }
  }

  return {
    stateStore,
    updateState,

    async getPlans() {
      await simulateRead();
      return PLANS_BY_OFFER[stateStore.getState().offer];
    },

    async startTrial(planId) {
      await simulatePurchase();
      const plan = PLANS_BY_OFFER[stateStore.getState().offer].find(({ id }) => id === planId);
      if (plan === undefined) throw new BillingRefusedError(`Unknown planId "${planId}"`);
      await updateState({ subscription: plan.trialDays > 0 ? "trial" : "active" });
      return toEntitlement(stateStore.getState());
    },

    async restore() {
      await simulatePurchase();
      if (stateStore.getState().subscription === "restorable") {
        await updateState({ subscription: "active" });
      }
      return toEntitlement(stateStore.getState());
    },

    async getEntitlement() {
      await simulateRead();
      return toEntitlement(stateStore.getState());
    },

    async manage() {
      await simulateRead();
      return "nothingBilled";
    },
  };
}
