import type { ReactElement } from "react";

import { InstrumentDiagram } from "@/components/InstrumentDiagram";
import { getScale, type LabelMode, spellScale } from "@/lib/scales";

type ScalePreviewProps = { scaleId?: string; labelMode?: LabelMode };

/** A scale on C, on the instrument, tuning and handedness chosen so far. */
export function ScalePreview({
  scaleId = "major-pentatonic",
  labelMode,
}: ScalePreviewProps): ReactElement {
  return (
    <InstrumentDiagram isCompact notes={spellScale(getScale(scaleId), "C")} labelMode={labelMode} />
  );
}
