import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/hooks/useStores";
import { encodeMidi, formatChordPro, renderLeadSheetHtml, toFileName } from "@/lib/export";
import type { Song } from "@/lib/song";
import type { ExportedFile } from "@/services/files";

import { type ExportFormat, FORMAT_DETAILS } from "./formats";
import { type LeadSheetChoices, useLeadSheetOptions } from "./useLeadSheetOptions";

type ExportStatus = "idle" | "creating" | "sharing" | "createFailed" | "shareFailed";

type SongExport = {
  status: ExportStatus;
  /** Creates the file and opens the share sheet. Never rejects: a failure sets `status`. */
  exportSong(format: ExportFormat): Promise<void>;
  clearFailure(): void;
};

export function useSongExport(song: Song, choices: LeadSheetChoices): SongExport {
  const { t } = useTranslation("export");
  const { files } = useServices();
  const leadSheetOptions = useLeadSheetOptions(song, choices);
  const [status, setStatus] = useState<ExportStatus>("idle");
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function createFile(format: ExportFormat): Promise<ExportedFile> {
    const name = toFileName(song.title, FORMAT_DETAILS[format].extension, t("fallbackFileName"));
    switch (format) {
      case "midi":
        return files.writeFile(name, encodeMidi(song));
      case "chordChart":
        return files.writeFile(name, formatChordPro(song));
      case "pdf": {
        const paperSize = files.getPaperSize();
        const fonts = await files.readLeadSheetFonts();
        const html = renderLeadSheetHtml(song, { ...leadSheetOptions, paperSize, fonts });
        return files.writePdf(name, html, paperSize);
      }
    }
  }

  async function exportSong(format: ExportFormat): Promise<void> {
    setStatus("creating");
    let file: ExportedFile;
    try {
      file = await createFile(format);
    } catch {
      setStatus("createFailed");
      return;
    }
    // Closing the sheet cancels the export.
    if (!isMounted.current) return;

    setStatus("sharing");
    try {
      await files.shareFile(file, FORMAT_DETAILS[format].mimeType);
      setStatus("idle");
    } catch {
      setStatus("shareFailed");
    }
  }

  function clearFailure(): void {
    if (status === "createFailed" || status === "shareFailed") setStatus("idle");
  }

  return { status, exportSong, clearFailure };
}
