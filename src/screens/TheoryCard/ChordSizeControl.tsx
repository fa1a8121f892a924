import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/ui";
import { useSettingsStore } from "@/hooks/useStores";
import type { ChordSize } from "@/lib/theory";

export function useInitialChordSize(): ChordSize {
  return useSettingsStore((state) => (state.level === "advanced" ? "seventh" : "triad"));
}

type ChordSizeControlProps = { value: ChordSize; onChange: (size: ChordSize) => void };

export function ChordSizeControl(props: ChordSizeControlProps): ReactElement {
  const { t } = useTranslation("theory");
  return (
    <SegmentedControl
      {...props}
      aria-label={t("chordSize.label")}
      choices={[
        { value: "triad", label: t("chordSize.triad") },
        { value: "seventh", label: t("chordSize.seventh") },
      ]}
    />
  );
}
