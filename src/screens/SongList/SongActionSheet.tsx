import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RenameSongSheet } from "@/components/RenameSongSheet";
import { ConfirmSheet, MenuSheet } from "@/components/ui";
import { useAccessGate } from "@/hooks/useAccessGate";
import { useEditSong } from "@/hooks/useEditSong";
import { useSongsStore } from "@/hooks/useStores";
import { countCodePoints, type Song, SONG_LIMITS, toSongDraft, truncateText } from "@/lib/song";

import type { SongAction } from "./SongCard";

type SongActionSheetProps = {
  song: Song;
  action: SongAction;
  onAction: (action: SongAction, songId: string) => void;
  onClose: () => void;
};

export function SongActionSheet({
  song,
  action,
  onAction,
  onClose,
}: SongActionSheetProps): ReactElement {
  const { t } = useTranslation(["songs", "common"]);
  const runIfAllowed = useAccessGate();
  const editSong = useEditSong(song.id);
  const createSong = useSongsStore((state) => state.createSong);
  const deleteSong = useSongsStore((state) => state.deleteSong);

  function duplicateSong(): void {
    const suffixLength = countCodePoints(t("copyTitle", { title: "" }));
    const title = truncateText(song.title, SONG_LIMITS.maxTitleLength - suffixLength);
    createSong({ ...toSongDraft(song), title: t("copyTitle", { title }) });
  }

  if (action === "rename") return <RenameSongSheet song={song} onClose={onClose} />;
  if (action === "delete") {
    return (
      <ConfirmSheet
        title={t("deleteTitle")}
        message={t("deleteMessage", { title: song.title })}
        confirmLabel={t("deleteAction")}
        isDestructive
        onConfirm={() => deleteSong(song.id)}
        onClose={onClose}
      />
    );
  }

  const keepConflictCopy = {
    label: t("conflict.keep"),
    icon: Check,
    onPress: () => editSong((current) => ({ ...current, conflictSourceSongId: null })),
  };
  return (
    <MenuSheet
      title={song.title}
      onClose={onClose}
      items={[
        ...(song.conflictSourceSongId ? [keepConflictCopy] : []),
        {
          label: t("rename"),
          icon: Pencil,
          onPress: () =>
            runIfAllowed({ type: "editSong", songId: song.id }, () => onAction("rename", song.id)),
        },
        {
          label: t("duplicate"),
          icon: Copy,
          onPress: () => runIfAllowed({ type: "createSong" }, duplicateSong),
        },
        {
          label: t("common:delete"),
          icon: Trash,
          isDestructive: true,
          onPress: () => onAction("delete", song.id),
        },
      ]}
    />
  );
}
