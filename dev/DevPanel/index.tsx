import { type ReactElement, useCallback, useState } from "react";
import { useStore } from "zustand";

import { Button, ChoiceGrid, SectionLabel, Sheet, showToast } from "@/components/ui";
import { useEntitlementStore, useSongsStore } from "@/hooks/useStores";

import { DEMO_SONG_DRAFTS } from "../demoSongs";
import type { FakeBilling } from "../fakeBilling";
import {
  FAKE_BEHAVIOURS,
  FAKE_OFFERS,
  FAKE_SUBSCRIPTIONS,
  type FakeBillingState,
} from "../fakeBillingState";
import { useOpenTriggers } from "./useOpenTriggers";

const COLUMN_COUNT = 3;

/** Sets the fake billing's state and loads demo songs. It draws nothing until it is opened. */
export function DevPanel({ billing }: { billing: FakeBilling }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const { behaviour, offer, subscription } = useStore(billing.stateStore);
  const status = useEntitlementStore((state) => state.status);
  const refreshEntitlement = useEntitlementStore((state) => state.refresh);
  const createSong = useSongsStore((state) => state.createSong);

  useOpenTriggers(useCallback(() => setIsOpen(true), []));

  function updateBilling(patch: Partial<FakeBillingState>): void {
    void billing.updateState(patch).then(refreshEntitlement);
  }

  function loadDemoSongs(): void {
    for (const draft of DEMO_SONG_DRAFTS) createSong(draft);
    showToast(`Added ${DEMO_SONG_DRAFTS.length} demo songs`);
    setIsOpen(false);
  }

  if (!isOpen) return null;
  return (
    <Sheet
      title="Dev panel"
      subtitle={`Entitlement status: ${status}`}
      onClose={() => setIsOpen(false)}
    >
      <SectionLabel>Subscription</SectionLabel>
      <ChoiceGrid
        aria-label="Subscription"
        columnCount={COLUMN_COUNT}
        choices={FAKE_SUBSCRIPTIONS.map((value) => ({ value, label: value }))}
        value={subscription}
        onChange={(value) => updateBilling({ subscription: value })}
      />
      <SectionLabel>Billing behaviour</SectionLabel>
      <ChoiceGrid
        aria-label="Billing behaviour"
        columnCount={COLUMN_COUNT}
        choices={FAKE_BEHAVIOURS.map((value) => ({ value, label: value }))}
        value={behaviour}
        onChange={(value) => updateBilling({ behaviour: value })}
      />
      <SectionLabel>Offer</SectionLabel>
      <ChoiceGrid
        aria-label="Offer"
        columnCount={COLUMN_COUNT}
        choices={FAKE_OFFERS.map((value) => ({ value, label: value }))}
        value={offer}
        onChange={(value) => updateBilling({ offer: value })}
      />
      <Button label="Load demo songs" variant="secondary" onPress={loadDemoSongs} />
    </Sheet>
  );
}
