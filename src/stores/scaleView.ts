import { createStore, type StoreApi } from "zustand/vanilla";

import type { LabelMode, ScaleRoot } from "@/lib/scales";

/** The choices that the scale list, the instrument view and its landscape form share. */
export type ScaleViewState = {
  /** Null until the user picks a root: the screens then follow the selected key's tonic. */
  root: ScaleRoot | null;
  labelMode: LabelMode;
  selectRoot(root: ScaleRoot): void;
  selectLabelMode(labelMode: LabelMode): void;
};

export function createScaleViewStore(): StoreApi<ScaleViewState> {
  return createStore<ScaleViewState>()((set) => ({
    root: null,
    labelMode: "notes",
    selectRoot: (root) => set({ root }),
    selectLabelMode: (labelMode) => set({ labelMode }),
  }));
}
