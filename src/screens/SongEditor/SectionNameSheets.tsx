import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { haptics, TextPromptSheet } from "@/components/ui";
import { useEditSong } from "@/hooks/useEditSong";
import {
  addSection,
  createBlankSection,
  renameSection,
  type Section,
  SONG_LIMITS,
} from "@/lib/song";

import type { SongSheetProps } from "./editorSheet";

type SectionNameSheetProps = {
  title: string;
  initialValue: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
};

function SectionNameSheet(props: SectionNameSheetProps): ReactElement {
  const { t } = useTranslation("editor");
  return (
    <TextPromptSheet
      {...props}
      label={t("section.name")}
      maxLength={SONG_LIMITS.maxSectionNameLength}
      suggestions={Object.values(t("sectionNames", { returnObjects: true }))}
      isRequired
    />
  );
}

export function AddSectionSheet({ song, onClose }: SongSheetProps): ReactElement {
  const { t } = useTranslation("editor");
  const editSong = useEditSong(song.id);
  return (
    <SectionNameSheet
      title={t("addSection")}
      initialValue=""
      onSubmit={(name) =>
        editSong((current) => addSection(current, createBlankSection(name)), haptics.playAddition)
      }
      onClose={onClose}
    />
  );
}

type RenameSectionSheetProps = { section: Section; onClose: () => void };

export function RenameSectionSheet({ section, onClose }: RenameSectionSheetProps): ReactElement {
  const { t } = useTranslation("editor");
  const editSong = useEditSong(section.songId);
  return (
    <SectionNameSheet
      title={t("section.renameTitle")}
      initialValue={section.name}
      onSubmit={(name) => editSong((song) => renameSection(song, section.id, name))}
      onClose={onClose}
    />
  );
}
