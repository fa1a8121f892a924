import { useTranslation } from "react-i18next";

import { useNotation } from "@/hooks/useNotation";
import { useSettingsStore } from "@/hooks/useStores";
import { useTuning } from "@/hooks/useTuning";
import type { LeadSheetOptions } from "@/lib/export";
import { getSongKey, type Song } from "@/lib/song";
import type { Transposition } from "@/lib/theory";

export type LeadSheetChoices = {
  transposition: Transposition;
  hasNumerals: boolean;
  hasChordShapes: boolean;
};

/** Combines the sheet's choices with the user's settings and the translated text. */
export function useLeadSheetOptions(
  song: Song,
  { transposition, hasNumerals, hasChordShapes }: LeadSheetChoices,
): Omit<LeadSheetOptions, "fonts" | "paperSize"> {
  const { t } = useTranslation(["export", "music", "instruments"]);
  const noteNames = useSettingsStore((state) => state.noteNames);
  const numbering = useSettingsStore((state) => state.numbering);
  const isLeftHanded = useSettingsStore((state) => state.leftHanded);
  const tuning = useTuning();
  const { fullKeyLabel, formatTransposition } = useNotation(getSongKey(song), transposition);
  const isConcert = transposition === "concert";

  const details = [
    { label: t("leadSheet.key"), value: fullKeyLabel },
    { label: t("leadSheet.tempo"), value: t("leadSheet.beatsPerMinute", { tempo: song.tempo }) },
    { label: t("leadSheet.time"), value: song.timeSignature },
  ];
  if (song.capoFret > 0) details.push({ label: t("leadSheet.capo"), value: String(song.capoFret) });
  if (!isConcert)
    details.push({ label: t("leadSheet.part"), value: formatTransposition(transposition) });

  const chordShapes = {
    tuning,
    isLeftHanded,
    heading: t(isConcert ? "leadSheet.shapes" : "leadSheet.concertShapes", {
      instrument: t(`instruments:names.${tuning.instrument}`),
      tuning: tuning.name,
    }),
    formatShapeName: (shape: string) => t("instruments:shapes.shapeName", { shape }),
  };

  return {
    transposition,
    noteNames,
    numbering: hasNumerals ? numbering : null,
    chordShapes: hasChordShapes ? chordShapes : null,
    details,
    noChordLabel: t("music:noChord"),
  };
}
