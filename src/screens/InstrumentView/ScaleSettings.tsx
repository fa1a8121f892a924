import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { InstrumentSheet } from "@/components/InstrumentSheet";
import { RootSheet } from "@/components/RootSheet";
import { TuningSheet } from "@/components/TuningSheet";
import { Chip, ChipRow } from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useTuning } from "@/hooks/useTuning";
import type { Scale } from "@/lib/scales";
import type { NoteName } from "@/lib/theory";

/** The root, instrument and tuning chips, and the sheets that they open. */
export function ScaleSettings({
  scale,
  rootName,
}: {
  scale: Scale;
  rootName: NoteName;
}): ReactElement {
  const { t } = useTranslation(["instruments", "scales"]);
  const { formatNote, speakNote } = useNoteNames();
  const { instrument, name: tuningName } = useTuning();
  const [openSheet, setOpenSheet] = useState<"root" | "instrument" | "tuning" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ChipRow>
        <Chip
          prefix={t("scales:root")}
          label={formatNote(rootName)}
          aria-label={`${t("scales:root")} ${speakNote(rootName)}`}
          onPress={() => setOpenSheet("root")}
        />
        <Chip
          label={t(`names.${instrument}`)}
          aria-label={`${t("instrument")} ${t(`names.${instrument}`)}`}
          onPress={() => setOpenSheet("instrument")}
        />
        {instrument !== "piano" && (
          <Chip prefix={t("tuning")} label={tuningName} onPress={() => setOpenSheet("tuning")} />
        )}
      </ChipRow>
      {openSheet === "root" && <RootSheet scale={scale} onClose={closeSheet} />}
      {openSheet === "instrument" && <InstrumentSheet onClose={closeSheet} />}
      {openSheet === "tuning" && <TuningSheet onClose={closeSheet} />}
    </>
  );
}
