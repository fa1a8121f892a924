import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextPromptSheet } from "@/components/ui";
import { useResolveTitle } from "@/hooks/useCreateSong";
import { useEditSong } from "@/hooks/useEditSong";
import { setTitle, type Song, SONG_LIMITS } from "@/lib/song";

type RenameSongSheetProps = { song: Song; onClose: () => void };

export function RenameSongSheet({ song, onClose }: RenameSongSheetProps): ReactElement {
  const { t } = useTranslation("songs");
  const editSong = useEditSong(song.id);
  const resolveTitle = useResolveTitle();
  return (
    <TextPromptSheet
      title={t("renameTitle")}
      label={t("titleLabel")}
      initialValue={song.title}
      maxLength={SONG_LIMITS.maxTitleLength}
      onSubmit={(title) => editSong((current) => setTitle(current, resolveTitle(title)))}
      onClose={onClose}
    />
  );
}
