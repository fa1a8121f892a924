import type { ReactElement } from "react";

import { CapoSheet } from "@/components/CapoSheet";
import { RenameSongSheet } from "@/components/RenameSongSheet";
import { TranspositionSheet } from "@/components/TranspositionSheet";
import { useEditSong } from "@/hooks/useEditSong";
import { setTransposition, type Song } from "@/lib/song";

import { BarMenuSheet } from "./BarMenuSheet";
import { ChordSheet } from "./ChordSheet";
import type { EditorSheet, OpenEditorSheet } from "./editorSheet";
import { ExportSheet } from "./ExportSheet";
import { LyricsSheet } from "./LyricsSheet";
import { MeterSheet } from "./MeterSheet";
import { SectionMenuSheet } from "./SectionMenuSheet";
import { AddSectionSheet, RenameSectionSheet } from "./SectionNameSheets";
import { SongKeySheet } from "./SongKeySheet";
import { TempoSheet } from "./TempoSheet";

type EditorSheetsProps = {
  song: Song;
  sheet: EditorSheet;
  onOpenSheet: OpenEditorSheet;
  onClose: () => void;
};

/** Renders the open sheet. One whose section or bar was removed, as by sync, is not shown. */
export function EditorSheets({
  song,
  sheet,
  onOpenSheet,
  onClose,
}: EditorSheetsProps): ReactElement | null {
  const editSong = useEditSong(song.id);
  const songProps = { song, onClose };

  if ("position" in sheet) {
    const { position } = sheet;
    const section = song.sections.find(({ id }) => id === position.sectionId);
    if (!section || position.barIndex >= section.barCount) return null;
    const barProps = { ...songProps, section, position };
    if (sheet.type === "barMenu") return <BarMenuSheet {...barProps} />;
    return <ChordSheet {...barProps} onOpenSheet={onOpenSheet} />;
  }

  if ("sectionId" in sheet) {
    const section = song.sections.find(({ id }) => id === sheet.sectionId);
    if (!section) return null;
    if (sheet.type === "lyrics") return <LyricsSheet {...songProps} section={section} />;
    if (sheet.type === "sectionName")
      return <RenameSectionSheet section={section} onClose={onClose} />;
    return <SectionMenuSheet {...songProps} section={section} onOpenSheet={onOpenSheet} />;
  }

  switch (sheet.type) {
    case "title":
      return <RenameSongSheet {...songProps} />;
    case "key":
      return <SongKeySheet {...songProps} />;
    case "tempo":
      return <TempoSheet {...songProps} />;
    case "meter":
      return <MeterSheet {...songProps} />;
    case "capo":
      return <CapoSheet {...songProps} />;
    case "export":
      return <ExportSheet {...songProps} />;
    case "addSection":
      return <AddSectionSheet {...songProps} />;
    case "transposition":
      return (
        <TranspositionSheet
          value={song.transposition}
          onSelect={(transposition) =>
            editSong((current) => setTransposition(current, transposition))
          }
          onClose={onClose}
        />
      );
  }
}
