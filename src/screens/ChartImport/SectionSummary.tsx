import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Notice } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import type { Chart, SectionTarget } from "@/lib/import";

/** The key and meter in which the typed chords of an existing section are read. */
export function SectionSummary({
  song,
  section,
  chart,
}: SectionTarget & { chart: Chart }): ReactElement {
  const { t } = useTranslation("import");
  const { fullKeyLabel } = useNotation(chart.key, song.transposition);
  const replacesLyrics = section.lyrics !== "" && chart.sections[0]?.lyrics !== section.lyrics;
  return (
    <>
      <AppText variant="secondary">
        {[song.title, fullKeyLabel, song.timeSignature].join(" · ")}
      </AppText>
      {replacesLyrics && <Notice message={t("lyricsReplaced")} />}
    </>
  );
}
