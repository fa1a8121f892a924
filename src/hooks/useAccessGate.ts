import { type GatedAction, isActionAllowed } from "@/lib/entitlement";

import { useEntitlementStore } from "./useStores";

/**
 * Returns a function that calls `run` at once if `action` is allowed. Otherwise it leads to the
 * Paywall, and calls `run` after the user has gained access and is back on the same screen.
 */
export function useAccessGate(): (action: GatedAction, run: () => void) => void {
  return useEntitlementStore((state) => state.requestAction);
}

export function useIsAllowed(action: GatedAction): boolean {
  return useEntitlementStore((state) => isActionAllowed(action, state));
}
