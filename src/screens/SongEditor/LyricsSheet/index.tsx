import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Sheet, SheetButtons, TextField } from "@/components/ui";
import { useEditSong } from "@/hooks/useEditSong";
import {
  countCodePoints,
  type Section,
  setSectionLyrics,
  type Song,
  SONG_LIMITS,
} from "@/lib/song";

/** The field scrolls beyond this share of the window, so that the buttons clear the keyboard. */
const FIELD_HEIGHT_RATIO = 0.24;

type LyricsSheetProps = { song: Song; section: Section; onClose: () => void };

/** Edits a section's lyrics. Dismissing the sheet saves, so typed text is never lost. */
export function LyricsSheet({ song, section, onClose }: LyricsSheetProps): ReactElement {
  const { t } = useTranslation("import");
  const editSong = useEditSong(song.id);
  const { height } = useWindowDimensions();
  const [initialLyrics] = useState(section.lyrics);
  const [text, setText] = useState(initialLyrics);

  const isChanged = text !== initialLyrics;
  const lyrics = text.trimEnd();
  const length = countCodePoints(lyrics);
  const maxLength = SONG_LIMITS.maxLyricsLength;
  const isTooLong = length > maxLength;

  function saveLyrics(): void {
    if (!isChanged) onClose();
    else if (!isTooLong)
      editSong((current) => setSectionLyrics(current, section.id, lyrics), onClose);
  }

  return (
    <Sheet
      title={t("lyrics.title")}
      subtitle={section.name}
      onClose={saveLyrics}
      hasUnsavedChanges={isChanged}
    >
      <TextField
        label={t("lyrics.title")}
        isLabelHidden
        value={text}
        onChangeText={setText}
        placeholder={t("lyrics.placeholder")}
        hint={t("lyrics.length", { length, maxLength })}
        error={isTooLong ? t("lyrics.tooLong", { count: length - maxLength }) : null}
        multiline
        autoFocus={initialLyrics === ""}
        style={{ height: height * FIELD_HEIGHT_RATIO }}
      />
      <SheetButtons
        cancelLabel={isChanged ? t("lyrics.discard") : undefined}
        canSave={!isTooLong}
        onCancel={onClose}
        onSave={saveLyrics}
      />
    </Sheet>
  );
}
