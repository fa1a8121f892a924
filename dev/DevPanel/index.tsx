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

type StateFieldProps<Value> = {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
};

function StateField<Value extends string>({
  label,
  values,
  ...gridProps
}: StateFieldProps<Value>): ReactElement {
  const choices = values.map((value) => ({ value, label: value }));
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <ChoiceGrid {...gridProps} aria-label={label} columnCount={3} choices={choices} />
    </>
  );
}

/** Sets the fake billing's state and loads demo songs. It draws nothing until it is opened. */
export function DevPanel({ billing }: { billing: FakeBilling }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const billingState = useStore(billing.stateStore);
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
      <StateField
        label="Subscription"
        values={FAKE_SUBSCRIPTIONS}
        value={billingState.subscription}
        onChange={(subscription) => updateBilling({ subscription })}
      />
      <StateField
        label="Billing behaviour"
        values={FAKE_BEHAVIOURS}
        value={billingState.behaviour}
        onChange={(behaviour) => updateBilling({ behaviour })}
      />
      <StateField
        label="Offer"
        values={FAKE_OFFERS}
        value={billingState.offer}
        onChange={(offer) => updateBilling({ offer })}
      />
      <Button label="Load demo songs" variant="secondary" onPress={loadDemoSongs} />
    </Sheet>
  );
}
