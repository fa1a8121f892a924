import Replace from "lucide-react-native/icons/replace";
import Tag from "lucide-react-native/icons/tag";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ChordTagRow } from "@/components/ChordTag";
import { KeySheet } from "@/components/KeySheet";
import { MenuSheet } from "@/components/ui";
import { useEditSong } from "@/hooks/useEditSong";
import { useNotation } from "@/hooks/useNotation";
import { changeKey, changeMode, getSongKey, listSongChords } from "@/lib/song";
import { getParallelKey, type Key } from "@/lib/theory";

import type { SongSheetProps } from "./editorSheet";

export function SongKeySheet({ song, onClose }: SongSheetProps): ReactElement {
  const { t } = useTranslation(["editor", "music"]);
  const editSong = useEditSong(song.id);
  const [isAskingAboutChords, setIsAskingAboutChords] = useState(false);
  const key = getSongKey(song);
  const parallelKey = getParallelKey(key);
  const { describeChord } = useNotation(key, song.transposition);
  const parallelKeyLabel = useNotation(parallelKey, song.transposition).keyLabel;
  const distinctLabels = [...new Set(listSongChords(song).map(describeChord))];

  function switchMode(strategy: "keep" | "convert"): void {
    editSong((current) => changeMode(current, parallelKey.mode, strategy));
  }

  function selectKey(nextKey: Key): void {
    if (nextKey.mode === song.mode) editSong((current) => changeKey(current, nextKey));
    else if (distinctLabels.length === 0) switchMode("keep");
    else setIsAskingAboutChords(true);
  }

  if (isAskingAboutChords) {
    const mode = t(`music:modes.${parallelKey.mode}`);
    return (
      <MenuSheet
        title={t("mode.title", { key: parallelKeyLabel })}
        onClose={() => setIsAskingAboutChords(false)}
        items={[
          {
            label: t("mode.convert", { mode }),
            description: t("mode.convertHint", { mode }),
            icon: Replace,
            onPress: () => switchMode("convert"),
          },
          {
            label: t("mode.keep"),
            description: t("mode.keepHint"),
            icon: Tag,
            onPress: () => switchMode("keep"),
          },
        ]}
      />
    );
  }
  return (
    <KeySheet
      concertKey={key}
      transposition={song.transposition}
      onChange={selectKey}
      onClose={onClose}
    >
      {distinctLabels.length > 0 && <ChordTagRow labels={distinctLabels} />}
    </KeySheet>
  );
}
