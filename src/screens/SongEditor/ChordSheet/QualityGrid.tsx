import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { type Choice, ChoiceGrid, useContentWidth } from "@/components/ui";
import { useSettingsStore } from "@/hooks/useStores";
import {
  BASIC_CHORD_QUALITIES,
  CHORD_QUALITIES,
  type ChordQuality,
  formatQuality,
} from "@/lib/theory";

const MORE = "more";
/** The width that the longest label, "maj7♯11", needs. */
const WIDE_TILE_WIDTH = 70;
/** These read better as words than as the suffixes "", "m", "°" and "+". */
const QUALITIES_SHOWN_BY_ID: readonly ChordQuality[] = ["maj", "min", "dim", "aug"];

type QualityGridProps = { value: ChordQuality | null; onChange: (quality: ChordQuality) => void };

export function QualityGrid({ value, onChange }: QualityGridProps): ReactElement {
  const { t } = useTranslation(["editor", "music"]);
  const isAdvanced = useSettingsStore((state) => state.level === "advanced");
  const [hasAskedForMore, setHasAskedForMore] = useState(false);
  const wideColumnCount = Math.min(6, Math.floor(useContentWidth() / WIDE_TILE_WIDTH));
  const isBasicValue = value === null || BASIC_CHORD_QUALITIES.some((quality) => quality === value);
  const showsAll = isAdvanced || hasAskedForMore || !isBasicValue;

  const choices: Choice<ChordQuality | typeof MORE>[] = (
    showsAll ? CHORD_QUALITIES : BASIC_CHORD_QUALITIES
  ).map((quality) => ({
    value: quality,
    label: QUALITIES_SHOWN_BY_ID.includes(quality) ? quality : formatQuality(quality),
    spokenLabel: t(`music:qualities.${quality}`),
  }));
  if (!showsAll)
    choices.push({ value: MORE, label: t("chord.more"), spokenLabel: t("chord.moreQualities") });

  return (
    <ChoiceGrid
      aria-label={t("chord.quality")}
      columnCount={showsAll ? wideColumnCount : 6}
      choices={choices}
      value={value}
      onChange={(choice) => (choice === MORE ? setHasAskedForMore(true) : onChange(choice))}
    />
  );
}
