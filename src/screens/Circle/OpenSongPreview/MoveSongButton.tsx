import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmSheet, showToast } from "@/components/ui";
import { useEditSong } from "@/hooks/useEditSong";
import { useNotation } from "@/hooks/useNotation";
import { changeKey, changeMode, type Song } from "@/lib/song";
import { getPositionTriad, getKeyPosition, type Key } from "@/lib/theory";

/** Transposes `song` to `concertKey`. A key of the other mode changes its chords, so that asks first. */
export function MoveSongButton({
  song,
  concertKey,
}: {
  song: Song;
  concertKey: Key;
}): ReactElement {
  const { t } = useTranslation(["circle", "music"]);
  const notation = useNotation(concertKey, song.transposition);
  const editSong = useEditSong(song.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const tonicTriad = getPositionTriad(getKeyPosition(concertKey));
  const mode = t(`music:modes.${concertKey.mode}`);

  function moveSong(): void {
    editSong(
      (currentSong) => changeKey(changeMode(currentSong, concertKey.mode, "convert"), concertKey),
      () => showToast(t("song.moved", { title: song.title, key: notation.keyLabel })),
    );
  }

  return (
    <>
      <Button
        label={t("song.moveShort", { key: notation.describeChord(tonicTriad).symbol })}
        aria-label={t("song.move", { key: notation.speakKey(notation.writtenKey) })}
        variant="secondary"
        size="small"
        onPress={concertKey.mode === song.mode ? moveSong : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("song.move", { key: notation.keyLabel })}
          message={t("song.convertMessage", { mode })}
          confirmLabel={t("song.convert", { mode })}
          onConfirm={moveSong}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
