import { memo, type ReactElement } from "react";

import { useNotation } from "@/hooks/useNotation";
import type { Chart } from "@/lib/import";
import type { Transposition } from "@/lib/theory";

import { NoticeList } from "./NoticeList";
import { SectionPreview } from "./SectionPreview";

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
        <SectionPreview key={index} section={section} notation={notation} />
      ))}
      <NoticeList notices={chart.notices} severity="remark" />
    </>
  );
});
