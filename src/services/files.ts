import type { LeadSheetFonts, PaperSize } from "@/lib/export";

export type ExportedFile = { uri: string; name: string };

/** Creates temporary files and hands them to other apps. A new file replaces one of its name. */
export type FilesService = {
  /** The paper size of the device's region. */
  getPaperSize(): PaperSize;
  readLeadSheetFonts(): Promise<LeadSheetFonts>;
  /** Writes a string as UTF-8. */
  writeFile(name: string, content: Uint8Array<ArrayBuffer> | string): Promise<ExportedFile>;
  writePdf(name: string, html: string, paperSize: PaperSize): Promise<ExportedFile>;
  /** Opens the system share sheet, and resolves when it closes, whatever the user chose. */
  shareFile(file: ExportedFile, mimeType: string): Promise<void>;
};
