import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BarChip, type BarSlot, CHIP_HIT_SLOP } from "@/components/BarGrid";
import { ChordProgress } from "@/components/ChordProgress";
import { usePlaybackStore } from "@/hooks/useStores";
import type { Section } from "@/lib/song";
import { useTheme } from "@/themes";

import type { OpenEditorSheet } from "./editorSheet";

type EditableChipProps = BarSlot & { section: Section; onOpenSheet: OpenEditorSheet };

/** One chord of a bar. It subscribes to playback itself, so a passing bar re-renders two chips. */
export function EditableChip({
  section,
  barIndex,
  onOpenSheet,
  ...slot
}: EditableChipProps): ReactElement {
  const { t } = useTranslation(["editor", "music"]);
  const { colors, harmony } = useTheme();
  const { chordIndex, label } = slot;
  const isSounding = usePlaybackStore(
    ({ songId, position }) =>
      songId === section.songId &&
      position?.sectionId === section.id &&
      position.barIndex === barIndex &&
      position.chordIndex === chordIndex,
  );

  const position = { sectionId: section.id, barIndex, chordIndex };
  const openBarMenu = (): void => onOpenSheet({ type: "barMenu", position });
  return (
    <BarChip
      {...slot}
      isActive={isSounding}
      aria-label={t("bar.chordLabel", {
        section: section.name,
        number: barIndex + 1,
        chord: label?.spokenLabel ?? t("music:spoken.noChord"),
      })}
      hitSlop={CHIP_HIT_SLOP}
      onPress={() => onOpenSheet({ type: "chord", position })}
      onLongPress={openBarMenu}
      accessibilityActions={[{ name: "longpress", label: t("bar.actions") }]}
      onAccessibilityAction={openBarMenu}
    >
      {isSounding && (
        <ChordProgress color={label ? harmony[label.harmonicFunction].onSolid : colors.onPrimary} />
      )}
    </BarChip>
  );
}
