import type { ReactElement } from "react";

import { useSettingsStore } from "@/hooks/useStores";
import { useTuning } from "@/hooks/useTuning";
import type { Tuning } from "@/lib/instruments";

import { FretboardView } from "../FretboardView";
import type { DiagramProps } from "../NoteMarker/diagram";
import { PianoKeyboard } from "../PianoKeyboard";

type InstrumentDiagramProps = DiagramProps & {
  /** Both default to the user's settings. */
  tuning?: Tuning;
  isLeftHanded?: boolean;
};

/** A scale on the fretboard or keyboard of the tuning's instrument, at concert pitch. */
export function InstrumentDiagram({
  tuning,
  isLeftHanded,
  ...diagramProps
}: InstrumentDiagramProps): ReactElement {
  const userTuning = useTuning();
  const isUserLeftHanded = useSettingsStore((state) => state.leftHanded);
  const { instrument, strings } = tuning ?? userTuning;
  if (instrument === "piano") return <PianoKeyboard {...diagramProps} />;
  return (
    <FretboardView
      {...diagramProps}
      instrument={instrument}
      strings={strings}
      isLeftHanded={isLeftHanded ?? isUserLeftHanded}
    />
  );
}
