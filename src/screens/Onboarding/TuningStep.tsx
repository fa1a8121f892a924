import type { ReactElement } from "react";

import { OptionCard } from "@/components/OptionCard";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useSettingsStore } from "@/hooks/useStores";
import { useTuning } from "@/hooks/useTuning";
import { listPresetTunings, spellOpenStrings } from "@/lib/instruments";

import { ScalePreview } from "./ScalePreview";
import { StepLayout } from "./StepLayout";

export function TuningStep(): ReactElement {
  const { formatNote } = useNoteNames();
  const selectedTuning = useTuning();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <StepLayout step="tuning" preview={<ScalePreview />}>
      {listPresetTunings(selectedTuning.instrument).map((tuning) => (
        <OptionCard
          key={tuning.id}
          title={tuning.name}
          description={spellOpenStrings(tuning.strings)
            .map(({ name }) => formatNote(name))
            .join(" ")}
          isSelected={tuning.id === selectedTuning.id}
          onPress={() => updateSettings({ tuningId: tuning.id })}
        />
      ))}
    </StepLayout>
  );
}
