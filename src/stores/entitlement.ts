import * as z from "zod/mini";
import { createStore, type StoreApi } from "zustand/vanilla";

import {
  type Access,
  type CachedEntitlement,
  type Entitlement,
  type GatedAction,
  getEntitlementStatus,
  isActionAllowed,
  isEntitled,
  isViewOnlyAction,
  selectEditableSongId,
} from "@/lib/entitlement";
import type { AppStateService } from "@/services/appState";
import { type Billing, BillingRefusedError } from "@/services/billing";
import type { Clock } from "@/services/clock";
import type { KeyValueStorage } from "@/services/storage";

import { createPersistedRecord } from "./persistedRecord";
import type { SongsState } from "./songs";

export const ENTITLEMENT_KEY = "entitlement";

const recordSchema = z.object({
  entitlement: z.nullable(
    z.object({
      active: z.boolean(),
      inTrial: z.boolean(),
      expiresAt: z.nullable(z.number()),
      checkedAt: z.number(),
    }),
  ),
  editableSongId: z.nullable(z.string()),
});

export type Purchase = { type: "startTrial"; planId: string } | { type: "restore" };
export type PurchaseResult = "entitled" | "nothingToRestore" | "refused" | "unreachable";

/** An action that limited mode blocked, and the screen that currently explains why. */
type BlockedRequest = { action: GatedAction; run: () => void; stage: "prompt" | "paywall" };

export type EntitlementState = Access & {
  entitlement: CachedEntitlement | null;
  pendingPurchase: Purchase | null;
  blockedRequest: BlockedRequest | null;
  /** Reads the cache. The first refresh starts here but is not awaited. */
  load(): Promise<void>;
  /** Never rejects: when billing is unreachable the cache stays in force. */
  refresh(): Promise<void>;
  /** Never rejects. While a purchase is pending, a further call joins it instead of starting one. */
  requestPurchase(purchase: Purchase): Promise<PurchaseResult>;
  /** Calls `run` now if `action` is allowed; otherwise keeps it in `blockedRequest`. */
  requestAction(action: GatedAction, run: () => void): void;
  setBlockedRequest(request: BlockedRequest | null): void;
  /** Clears `blockedRequest`, and runs it if its action has become allowed. */
  settleBlockedRequest(): void;
};

type EntitlementDependencies = {
  billing: Billing;
  storage: KeyValueStorage;
  clock: Clock;
  appState: AppStateService;
  songsStore: StoreApi<SongsState>;
};

export function createEntitlementStore({
  billing,
  storage,
  clock,
  appState,
  songsStore,
}: EntitlementDependencies): StoreApi<EntitlementState> {
  const record = createPersistedRecord(storage, ENTITLEMENT_KEY, recordSchema);
  /** Increases with each refresh and completed purchase; an outdated refresh is discarded. */
  let latestRequestId = 0;
  let purchaseInFlight: Promise<PurchaseResult> | null = null;
  let isSubscribed = false;

  return createStore<EntitlementState>()((set, get) => {
    function getLimitedSongId(): string | null {
      const { songs, loadStatus } = songsStore.getState();
      const currentSongId = get().editableSongId;
      // Until every song has loaded, a missing song is not evidence of a deletion.
      if (loadStatus !== "loaded" && currentSongId !== null) return currentSongId;
      return selectEditableSongId(Object.values(songs), currentSongId);
    }

    /** Derives `status` and `editableSongId` from the cache, the clock and the songs. */
    function updateAccess(entitlement = get().entitlement): void {
      const previous = get();
      const status = getEntitlementStatus(entitlement, clock.now());
      const editableSongId = isEntitled(status) ? null : getLimitedSongId();
      const hasRecordChanged =
        entitlement !== previous.entitlement || editableSongId !== previous.editableSongId;

      if (hasRecordChanged || status !== previous.status)
        set({ entitlement, status, editableSongId });
      // The record is a cache: after a failed write, the next refresh writes it again.
      if (hasRecordChanged) record.write({ entitlement, editableSongId }).catch(() => undefined);
    }

    function cacheEntitlement({ active, inTrial, expiresAt }: Entitlement): void {
      updateAccess({ active, inTrial, expiresAt, checkedAt: clock.now() });
    }

    async function runPurchase(purchase: Purchase): Promise<PurchaseResult> {
      const isRestore = purchase.type === "restore";
      try {
        const entitlement = await (isRestore
          ? billing.restore()
          : billing.startTrial(purchase.planId));
        latestRequestId += 1;
        cacheEntitlement(entitlement);
      } catch (error) {
        return error instanceof BillingRefusedError ? "refused" : "unreachable";
      }
      if (isEntitled(get().status)) return "entitled";
      return isRestore ? "nothingToRestore" : "refused";
    }

    function subscribeOnce(): void {
      if (isSubscribed) return;
      isSubscribed = true;
      songsStore.subscribe(() => updateAccess());
      appState.subscribe((isForeground) => {
        if (isForeground) void get().refresh();
      });
    }

    return {
      entitlement: null,
      status: "none",
      editableSongId: null,
      pendingPurchase: null,
      blockedRequest: null,

      async load() {
        set((await record.read()) ?? {});
        subscribeOnce();
        void get().refresh();
      },

      async refresh() {
        updateAccess();
        const requestId = ++latestRequestId;
        const entitlement = await billing.getEntitlement().catch(() => null);
        if (entitlement !== null && requestId === latestRequestId) cacheEntitlement(entitlement);
      },

      requestPurchase(purchase) {
        if (purchaseInFlight !== null) return purchaseInFlight;
        set({ pendingPurchase: purchase });
        purchaseInFlight = runPurchase(purchase).finally(() => {
          purchaseInFlight = null;
          set({ pendingPurchase: null });
        });
        return purchaseInFlight;
      },

      requestAction(action, run) {
        // The entitlement can lapse while the app stays in the foreground.
        updateAccess();
        if (isActionAllowed(action, get())) return run();
        const stage = isViewOnlyAction(action) ? "prompt" : "paywall";
        set({ blockedRequest: { action, run, stage } });
      },

      setBlockedRequest: (blockedRequest) => set({ blockedRequest }),

      settleBlockedRequest() {
        const request = get().blockedRequest;
        set({ blockedRequest: null });
        if (request !== null && isActionAllowed(request.action, get())) request.run();
      },
    };
  });
}
