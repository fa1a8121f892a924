import ArrowLeftToLine from "lucide-react-native/icons/arrow-left-to-line";
import ArrowRightToLine from "lucide-react-native/icons/arrow-right-to-line";
import Eraser from "lucide-react-native/icons/eraser";
import Minus from "lucide-react-native/icons/minus";
import Play from "lucide-react-native/icons/play";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { haptics, MenuSheet } from "@/components/ui";
import { useEditSong } from "@/hooks/useEditSong";
import { useNotation } from "@/hooks/useNotation";
import { usePlaybackStore } from "@/hooks/useStores";
import {
  type ChordPosition,
  clearBar,
  getSectionBars,
  getSongKey,
  insertBar,
  removeBar,
  removeChord,
  type Section,
} from "@/lib/song";

import type { SongSheetProps } from "./editorSheet";

export type BarSheetProps = SongSheetProps & { section: Section; position: ChordPosition };

export function BarMenuSheet({ song, section, position, onClose }: BarSheetProps): ReactElement {
  const { t } = useTranslation("editor");
  const editSong = useEditSong(song.id);
  const playSong = usePlaybackStore((state) => state.playSong);
  const { describeChord } = useNotation(getSongKey(song), song.transposition);
  const { sectionId, barIndex, chordIndex } = position;
  const bar = getSectionBars(section)[barIndex] ?? [];
  const splitBarChord = bar.length > 1 ? bar[chordIndex]?.chord : undefined;

  function insertBarAt(index: number): void {
    editSong((current) => insertBar(current, { sectionId, barIndex: index }), haptics.playAddition);
  }

  const removeChordItem = splitBarChord && {
    label: t("bar.removeChord", { chord: describeChord(splitBarChord).symbol }),
    icon: Minus,
    onPress: () => editSong((current) => removeChord(current, position)),
  };
  return (
    <MenuSheet
      title={t("bar.title", { section: section.name, number: barIndex + 1 })}
      onClose={onClose}
      items={[
        {
          label: t("section.play"),
          icon: Play,
          onPress: () => playSong(song, { sectionId, barIndex }),
        },
        {
          label: t("bar.insertBefore"),
          icon: ArrowLeftToLine,
          onPress: () => insertBarAt(barIndex),
        },
        {
          label: t("bar.insertAfter"),
          icon: ArrowRightToLine,
          onPress: () => insertBarAt(barIndex + 1),
        },
        ...(removeChordItem ? [removeChordItem] : []),
        {
          label: t("bar.clear"),
          icon: Eraser,
          disabled: bar.length === 0,
          onPress: () => editSong((current) => clearBar(current, position)),
        },
        {
          label: t("bar.remove"),
          icon: Trash,
          isDestructive: true,
          onPress: () => editSong((current) => removeBar(current, position), haptics.playWarning),
        },
      ]}
    />
  );
}
