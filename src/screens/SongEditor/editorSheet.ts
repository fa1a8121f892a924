import type { ChordPosition, Song } from "@/lib/song";

/** A sheet over the editor, and what it is about. */
export type EditorSheet =
  | {
      type:
        | "title"
        | "key"
        | "tempo"
        | "meter"
        | "transposition"
        | "capo"
        | "export"
        | "addSection";
    }
  | { type: "sectionMenu" | "sectionName" | "lyrics"; sectionId: string }
  | { type: "chord" | "barMenu"; position: ChordPosition };

export type OpenEditorSheet = (sheet: EditorSheet) => void;

export type SongSheetProps = { song: Song; onClose: () => void };
