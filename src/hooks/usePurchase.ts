import { useState } from "react";

import type { Purchase, PurchaseResult } from "@/stores/entitlement";

import { useEntitlementStore } from "./useStores";

export type PurchaseOutcome = { purchase: Purchase; result: PurchaseResult };

type PurchaseControls = {
  pendingPurchase: Purchase | null;
  /** The last purchase that this screen started, once it has finished. */
  outcome: PurchaseOutcome | null;
  startPurchase(purchase: Purchase): void;
};

export function usePurchase(): PurchaseControls {
  const pendingPurchase = useEntitlementStore((state) => state.pendingPurchase);
  const requestPurchase = useEntitlementStore((state) => state.requestPurchase);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  function startPurchase(purchase: Purchase): void {
    setOutcome(null);
    void requestPurchase(purchase).then((result) => setOutcome({ purchase, result }));
  }

  return { pendingPurchase, outcome, startPurchase };
}
