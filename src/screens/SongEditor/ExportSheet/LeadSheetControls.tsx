import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow, SectionLabel, SegmentedControl, SwitchRow } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import { useServices, useSettingsStore } from "@/hooks/useStores";
import { hasChordShapes } from "@/lib/instruments";
import { getSongKey, type Song } from "@/lib/song";
import { TRANSPOSITIONS } from "@/lib/theory";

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
  const { t } = useTranslation(["export", "music", "instruments"]);
  const paperSize = useServices().files.getPaperSize();
  const numbering = useSettingsStore((state) => state.numbering);
  const instrument = useSettingsStore((state) => state.instrument);
  const { fullKeyLabel, formatNote, formatTransposition, speakAccidentals } = useNotation(
    getSongKey(song),
    choices.transposition,
  );

  return (
    <>
      <SectionLabel>{t("pdfOptions", { paperSize: t(`paperSizes.${paperSize}`) })}</SectionLabel>
      <SegmentedControl
        aria-label={t("music:transposition")}
        choices={TRANSPOSITIONS.map((transposition) => ({
          value: transposition,
          label:
            transposition === "concert"
              ? formatTransposition(transposition)
              : formatNote(transposition),
          spokenLabel: speakAccidentals(formatTransposition(transposition)),
        }))}
        value={choices.transposition}
        onChange={(transposition) => onChange({ ...choices, transposition })}
      />
      <ListGroup>
        <ListRow title={t("writtenKey")} value={fullKeyLabel} />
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
    </>
  );
}
