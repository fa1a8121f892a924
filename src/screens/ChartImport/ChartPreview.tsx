import { memo, type ReactElement } from "react";

import { SectionPreview } from "@/components/BarGrid";
import { useNotation } from "@/hooks/useNotation";
import type { Chart } from "@/lib/import";
import type { Transposition } from "@/lib/theory";

import { NoticeList } from "./NoticeList";

type ChartPreviewProps = { chart: Chart; transposition: Transposition };

/** The sections that `chart` gives, between its warnings and its remarks. */
export const ChartPreview = memo(function ChartPreview({
  chart,
  transposition,
}: ChartPreviewProps): ReactElement {
  const notation = useNotation(chart.key, transposition);
  return (
    <>
      <NoticeList notices={chart.notices} severity="warning" />
      {chart.sections.map((section, index) => (
        <SectionPreview key={index} section={section} describeChord={notation.describeChord} />
      ))}
      <NoticeList notices={chart.notices} severity="remark" />
    </>
  );
});
