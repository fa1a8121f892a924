export const FAKE_BILLING_STORAGE_KEY = "dev.fakeBilling";

/** `refuse` declines `startTrial()` and `restore()`; `slow` and `unreachable` affect every call. */
export const FAKE_BEHAVIOURS = ["succeed", "slow", "refuse", "unreachable"] as const;

/** `restorable` is a subscription from another device: inactive until `restore()`. */
export const FAKE_SUBSCRIPTIONS = ["none", "trial", "active", "expired", "restorable"] as const;

/** `freeTrial` and `nothing` are what the release offers before and after its device trial. */
export const FAKE_OFFERS = ["paidPlans", "freeTrial", "nothing"] as const;

export type FakeBillingState = {
  offer: (typeof FAKE_OFFERS)[number];
  behaviour: (typeof FAKE_BEHAVIOURS)[number];
  subscription: (typeof FAKE_SUBSCRIPTIONS)[number];
  /** When `subscription` took its value, in milliseconds since the Unix epoch. */
  changedAt: number;
};
