import AudioLines from "lucide-react-native/icons/audio-lines";
import Guitar from "lucide-react-native/icons/guitar";
import Hand from "lucide-react-native/icons/hand";
import Piano from "lucide-react-native/icons/piano";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { InstrumentSheet } from "@/components/InstrumentSheet";
import { TuningSheet } from "@/components/TuningSheet";
import { ListGroup, ListRow, SwitchRow } from "@/components/ui";
import { useSettingsStore } from "@/hooks/useStores";
import { useTuning } from "@/hooks/useTuning";

export function InstrumentSettings(): ReactElement {
  const { t } = useTranslation(["settings", "instruments"]);
  const tuning = useTuning();
  const leftHanded = useSettingsStore((state) => state.leftHanded);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [openSheet, setOpenSheet] = useState<"instrument" | "tuning" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const hasStrings = tuning.instrument !== "piano";

  return (
    <>
      <ListGroup>
        <ListRow
          icon={hasStrings ? Guitar : Piano}
          title={t("instrument")}
          value={t(`instruments:names.${tuning.instrument}`)}
          onPress={() => setOpenSheet("instrument")}
        />
        {hasStrings && (
          <ListRow
            icon={AudioLines}
            title={t("tuning")}
            value={tuning.name}
            onPress={() => setOpenSheet("tuning")}
          />
        )}
        {hasStrings && (
          <SwitchRow
            icon={Hand}
            title={t("leftHanded")}
            isOn={leftHanded}
            onChange={(isOn) => updateSettings({ leftHanded: isOn })}
          />
        )}
      </ListGroup>
      {openSheet === "instrument" && <InstrumentSheet onClose={closeSheet} />}
      {openSheet === "tuning" && <TuningSheet onClose={closeSheet} />}
    </>
  );
}
