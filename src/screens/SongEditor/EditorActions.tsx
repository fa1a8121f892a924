import Redo from "lucide-react-native/icons/redo-2";
import Share from "lucide-react-native/icons/share";
import Undo from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui";
import { useAccessGate } from "@/hooks/useAccessGate";
import { useSongsStore } from "@/hooks/useStores";

type EditorActionsProps = { songId: string; onExport: () => void };

export function EditorActions({ songId, onExport }: EditorActionsProps): ReactElement {
  const { t } = useTranslation(["editor", "common"]);
  const runIfAllowed = useAccessGate();
  const history = useSongsStore((state) => state.history[songId]);
  const undo = useSongsStore((state) => state.undo);
  const redo = useSongsStore((state) => state.redo);
  return (
    <>
      <IconButton
        icon={Undo}
        aria-label={t("common:undo")}
        disabled={!history?.undoStack.length}
        onPress={() => runIfAllowed({ type: "editSong", songId }, () => undo(songId))}
      />
      <IconButton
        icon={Redo}
        aria-label={t("redo")}
        disabled={!history?.redoStack.length}
        onPress={() => runIfAllowed({ type: "editSong", songId }, () => redo(songId))}
      />
      <IconButton icon={Share} aria-label={t("export")} onPress={onExport} />
    </>
  );
}
