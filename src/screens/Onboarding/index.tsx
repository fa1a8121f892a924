import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler } from "react-native";

import { Button, Screen } from "@/components/ui";
import { useSettingsStore } from "@/hooks/useStores";

import { HandednessStep } from "./HandednessStep";
import { InstrumentStep } from "./InstrumentStep";
import { LevelStep } from "./LevelStep";
import { StepProgress } from "./StepProgress";
import { TuningStep } from "./TuningStep";

const STRING_STEPS = [InstrumentStep, TuningStep, HandednessStep, LevelStep];
const PIANO_STEPS = [InstrumentStep, LevelStep];

/** Each step writes its answer to the settings at once, which is what redraws its preview. */
export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation("onboarding");
  const navigation = useNavigation();
  const isPiano = useSettingsStore((state) => state.instrument === "piano");
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [stepIndex, setStepIndex] = useState(0);
  const steps = isPiano ? PIANO_STEPS : STRING_STEPS;
  const Step = steps[stepIndex];

  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function completeStep(): void {
    if (stepIndex < steps.length - 1) return setStepIndex(stepIndex + 1);
    updateSettings({ hasCompletedOnboarding: true });
    navigation.reset({ index: 1, routes: [{ name: "Home" }, { name: "Paywall" }] });
  }

  return (
    <Screen
      isScrollable={false}
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
      actions={<StepProgress stepIndex={stepIndex} stepCount={steps.length} />}
      footer={<Button label={t("continue")} onPress={completeStep} />}
    >
      {Step && <Step />}
    </Screen>
  );
}
