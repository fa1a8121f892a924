import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionCard } from "@/components/OptionCard";
import { useSettingsStore } from "@/hooks/useStores";

import { ScalePreview } from "./ScalePreview";
import { StepLayout } from "./StepLayout";

export function HandednessStep(): ReactElement {
  const { t } = useTranslation("onboarding");
  const selectedHand = useSettingsStore((state) => (state.leftHanded ? "left" : "right"));
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <StepLayout step="handedness" preview={<ScalePreview />}>
      {(["right", "left"] as const).map((hand) => (
        <OptionCard
          key={hand}
          title={t(`handedness.${hand}.title`)}
          description={t(`handedness.${hand}.description`)}
          isSelected={hand === selectedHand}
          onPress={() => updateSettings({ leftHanded: hand === "left" })}
        />
      ))}
    </StepLayout>
  );
}
