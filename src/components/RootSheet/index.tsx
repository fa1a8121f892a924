import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type Choice, ChoiceGrid, SectionLabel, Sheet } from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useScaleRoot } from "@/hooks/useScaleRoot";
import { useScaleViewStore } from "@/hooks/useStores";
import { isBlackKey } from "@/lib/instruments";
import { getRootSpelling, type Scale, type ScaleRoot, spellRootName } from "@/lib/scales";
import type { PitchClass } from "@/lib/theory";

const PITCH_CLASSES = Array.from({ length: 12 }, (_, pitchClass) => pitchClass);
const SPELLINGS = ["sharp", "flat"] as const;

type RootSheetProps = {
  /** Decides which name of a black key the picker starts on. */
  scale: Scale;
  onClose: () => void;
};

/** Picks the root of the scales, and for a black key which of its two names to use. */
export function RootSheet({ scale, onClose }: RootSheetProps): ReactElement {
  const { t } = useTranslation("scales");
  const { formatNote, speakNote } = useNoteNames();
  const root = useScaleRoot();
  const selectRoot = useScaleViewStore((state) => state.selectRoot);

  function selectRootAndClose(selectedRoot: ScaleRoot): void {
    onClose();
    selectRoot(selectedRoot);
  }

  function toRootChoice(pitchClass: PitchClass): Choice<PitchClass> {
    const sharp = spellRootName(pitchClass, "sharp");
    const flat = spellRootName(pitchClass, "flat");
    if (sharp === flat) return { value: pitchClass, label: formatNote(sharp) };
    return {
      value: pitchClass,
      label: `${formatNote(sharp)} / ${formatNote(flat)}`,
      spokenLabel: t("rootChoice", { sharp: speakNote(sharp), flat: speakNote(flat) }),
    };
  }

  return (
    <Sheet title={t("root")} onClose={onClose}>
      <ChoiceGrid
        aria-label={t("root")}
        columnCount={4}
        choices={PITCH_CLASSES.map(toRootChoice)}
        value={root.pitchClass}
        onChange={(pitchClass) => selectRootAndClose({ pitchClass, spelling: null })}
      />
      {isBlackKey(root.pitchClass) && (
        <>
          <SectionLabel>{t("spelling")}</SectionLabel>
          <ChoiceGrid
            aria-label={t("spelling")}
            columnCount={2}
            choices={SPELLINGS.map((spelling) => {
              const name = spellRootName(root.pitchClass, spelling);
              return { value: spelling, label: formatNote(name), spokenLabel: speakNote(name) };
            })}
            value={getRootSpelling(scale, root)}
            onChange={(spelling) => selectRootAndClose({ ...root, spelling })}
          />
        </>
      )}
    </Sheet>
  );
}
