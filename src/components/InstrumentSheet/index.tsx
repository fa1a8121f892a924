import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "@/components/ui";
import { useSettingsStore } from "@/hooks/useStores";
import { getDefaultTuningId, type Instrument, INSTRUMENTS } from "@/lib/instruments";

/** Picks the user's instrument. A different instrument starts in its standard tuning. */
export function InstrumentSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("instruments");
  const currentInstrument = useSettingsStore((state) => state.instrument);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  function selectInstrument(instrument: Instrument): void {
    if (instrument === currentInstrument) return;
    updateSettings({ instrument, tuningId: getDefaultTuningId(instrument) });
  }

  return (
    <OptionSheet
      title={t("instrument")}
      options={INSTRUMENTS.map((value) => ({ value, label: t(`names.${value}`) }))}
      value={currentInstrument}
      onSelect={selectInstrument}
      onClose={onClose}
    />
  );
}
