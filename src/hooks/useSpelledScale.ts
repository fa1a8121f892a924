import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { getScale, type Scale, type ScaleNote, spellScale, spellScaleRoot } from "@/lib/scales";
import type { NoteName } from "@/lib/theory";

import { useNoteNames } from "./useNoteNames";
import { useScaleRoot } from "./useScaleRoot";

type SpelledScale = {
  scale: Scale;
  rootName: NoteName;
  notes: ScaleNote[];
  /** "E minor pentatonic". */
  title: string;
};

/** A catalog scale on the current root. */
export function useSpelledScale(scaleId: string): SpelledScale {
  const { t } = useTranslation("scales");
  const { formatNote } = useNoteNames();
  const scale = getScale(scaleId);
  const rootName = spellScaleRoot(scale, useScaleRoot());
  const notes = useMemo(() => spellScale(scale, rootName), [scale, rootName]);
  const title = t("scaleName", { root: formatNote(rootName), scale: scale.name });
  return { scale, rootName, notes, title };
}
