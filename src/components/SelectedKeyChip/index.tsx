import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import { useCurrentTransposition } from "@/hooks/useOpenSong";
import { usePlaybackStore, useSelectionStore } from "@/hooks/useStores";

import { KeySheet } from "../KeySheet";

/** Shows the selection's key at written pitch, and opens the sheet that changes it. */
export function SelectedKeyChip(): ReactElement {
  const { t } = useTranslation("music");
  const concertKey = useSelectionStore((state) => state.key);
  const selectKey = useSelectionStore((state) => state.selectKey);
  const stopPlayback = usePlaybackStore((state) => state.stop);
  const transposition = useCurrentTransposition();
  const { keyLabel, writtenKey, speakKey } = useNotation(concertKey, transposition);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    stopPlayback();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Chip
        prefix={t("key")}
        label={keyLabel}
        aria-label={`${t("key")} ${speakKey(writtenKey)}`}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <KeySheet
          concertKey={concertKey}
          transposition={transposition}
          onChange={selectKey}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
