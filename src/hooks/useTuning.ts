import { useMemo } from "react";

import { resolveTuning, type Tuning } from "@/lib/instruments";

import { useSettingsStore, useTuningsStore } from "./useStores";

/** The user's instrument in its selected preset or custom tuning. */
export function useTuning(): Tuning {
  const instrument = useSettingsStore((state) => state.instrument);
  const tuningId = useSettingsStore((state) => state.tuningId);
  const customTunings = useTuningsStore((state) => state.customTunings);
  return useMemo(
    () => resolveTuning(instrument, tuningId, customTunings),
    [instrument, tuningId, customTunings],
  );
}
