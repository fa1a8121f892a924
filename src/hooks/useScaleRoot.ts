import { useMemo } from "react";

import type { ScaleRoot } from "@/lib/scales";

import { useScaleViewStore, useSelectionStore } from "./useStores";

/** The root that the user picked for scales, or until then the selected key's tonic. */
export function useScaleRoot(): ScaleRoot {
  const selectedRoot = useScaleViewStore((state) => state.root);
  const tonic = useSelectionStore((state) => state.key.root);
  return useMemo(
    () => selectedRoot ?? { pitchClass: tonic, spelling: null },
    [selectedRoot, tonic],
  );
}
