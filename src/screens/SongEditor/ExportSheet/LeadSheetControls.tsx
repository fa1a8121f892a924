import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { TranspositionSheet } from "@/components/TranspositionSheet";
import { ListGroup, ListRow, SectionLabel, SwitchRow } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import { useServices, useSettingsStore } from "@/hooks/useStores";
import { hasChordShapes } from "@/lib/instruments";
import { getSongKey, type Song } from "@/lib/song";

import type { LeadSheetChoices } from "./useLeadSheetOptions";

type LeadSheetControlsProps = {
  song: Song;
  choices: LeadSheetChoices;
  onChange: (choices: LeadSheetChoices) => void;
};

export function LeadSheetControls({
  song,
  choices,
  onChange,
}: LeadSheetControlsProps): ReactElement {
  const { t } = useTranslation(["export", "instruments"]);
  const paperSize = useServices().files.getPaperSize();
  const numbering = useSettingsStore((state) => state.numbering);
  const instrument = useSettingsStore((state) => state.instrument);
  const { fullKeyLabel, formatTransposition } = useNotation(
    getSongKey(song),
    choices.transposition,
  );
  const [isTranspositionSheetOpen, setIsTranspositionSheetOpen] = useState(false);

  return (
    <>
      <SectionLabel>{t("pdfOptions", { paperSize: t(`paperSizes.${paperSize}`) })}</SectionLabel>
      <ListGroup>
        <ListRow
          title={t("writtenFor")}
          subtitle={fullKeyLabel}
          value={formatTransposition(choices.transposition)}
          onPress={() => setIsTranspositionSheetOpen(true)}
        />
        <SwitchRow
          title={t(`numerals.${numbering}`)}
          isOn={choices.hasNumerals}
          onChange={(hasNumerals) => onChange({ ...choices, hasNumerals })}
        />
        {hasChordShapes(instrument) && (
          <SwitchRow
            title={t("instruments:shapes.title", {
              instrument: t(`instruments:names.${instrument}`),
            })}
            isOn={choices.hasChordShapes}
            onChange={(isOn) => onChange({ ...choices, hasChordShapes: isOn })}
          />
        )}
      </ListGroup>
      {isTranspositionSheetOpen && (
        <TranspositionSheet
          value={choices.transposition}
          onSelect={(transposition) => onChange({ ...choices, transposition })}
          onClose={() => setIsTranspositionSheetOpen(false)}
        />
      )}
    </>
  );
}
