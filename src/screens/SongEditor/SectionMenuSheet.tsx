import { useNavigation } from "@react-navigation/native";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Copy from "lucide-react-native/icons/copy";
import Keyboard from "lucide-react-native/icons/keyboard";
import MicVocal from "lucide-react-native/icons/mic-vocal";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { haptics, MenuSheet } from "@/components/ui";
import { useAccessGate } from "@/hooks/useAccessGate";
import { useEditSong } from "@/hooks/useEditSong";
import { usePlaybackStore } from "@/hooks/useStores";
import { duplicateSection, moveSection, removeSection, type Section } from "@/lib/song";

import type { OpenEditorSheet, SongSheetProps } from "./editorSheet";

type SectionMenuSheetProps = SongSheetProps & { section: Section; onOpenSheet: OpenEditorSheet };

export function SectionMenuSheet({
  song,
  section,
  onOpenSheet,
  onClose,
}: SectionMenuSheetProps): ReactElement {
  const { t } = useTranslation("editor");
  const navigation = useNavigation();
  const runIfAllowed = useAccessGate();
  const editSong = useEditSong(song.id);
  const playSong = usePlaybackStore((state) => state.playSong);
  const { id: sectionId, songId, order } = section;

  return (
    <MenuSheet
      title={section.name}
      onClose={onClose}
      items={[
        {
          label: t("section.play"),
          icon: Play,
          onPress: () => playSong(song, { sectionId, barIndex: 0 }),
        },
        {
          label: t("section.typeChords"),
          icon: Keyboard,
          onPress: () =>
            runIfAllowed({ type: "editSong", songId }, () =>
              navigation.navigate("ChartImport", { songId, sectionId }),
            ),
        },
        {
          label: t(section.lyrics === "" ? "section.addLyrics" : "section.editLyrics"),
          icon: MicVocal,
          onPress: () => onOpenSheet({ type: "lyrics", sectionId }),
        },
        {
          label: t("section.rename"),
          icon: Pencil,
          onPress: () => onOpenSheet({ type: "sectionName", sectionId }),
        },
        {
          label: t("section.duplicate"),
          icon: Copy,
          onPress: () =>
            editSong((current) => duplicateSection(current, sectionId), haptics.playAddition),
        },
        {
          label: t("section.moveUp"),
          icon: ArrowUp,
          disabled: order === 0,
          onPress: () => editSong((current) => moveSection(current, sectionId, order - 1)),
        },
        {
          label: t("section.moveDown"),
          icon: ArrowDown,
          disabled: order === song.sections.length - 1,
          onPress: () => editSong((current) => moveSection(current, sectionId, order + 1)),
        },
        {
          label: t("section.remove"),
          icon: Trash,
          isDestructive: true,
          onPress: () =>
            editSong((current) => removeSection(current, sectionId), haptics.playWarning),
        },
      ]}
    />
  );
}
