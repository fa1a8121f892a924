import boldFont from "@assets/fonts/InterChords-Bold.ttf";
import regularFont from "@assets/fonts/InterChords-Regular.ttf";
import { Asset } from "expo-asset";
import { getLocales } from "expo-localization";

import { getRegionPaperSize } from "@/lib/export";
import type { ExportedFile, FilesService } from "@/services/files";

async function fetchAssetBase64(assetId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
}

function createBlobFile(name: string, content: BlobPart, type: string): ExportedFile {
  return { uri: URL.createObjectURL(new Blob([content], { type })), name };
}

function openPrintDialog({ uri, name }: ExportedFile): void {
  const tab = window.open(uri);
  if (!tab) throw new Error(`The browser blocked the tab for ${name}`);
  tab.addEventListener("load", () => void tab.document.fonts.ready.then(() => tab.print()));
}

function downloadFile({ uri, name }: ExportedFile): void {
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
}

/**
 * Downloads stand in for the share sheet. A page cannot write a PDF, so the lead sheet opens in a
 * new tab with the print dialog, which can save one.
 */
export const browserFiles: FilesService = {
  getPaperSize: () => getRegionPaperSize(getLocales()[0].regionCode),
  async readLeadSheetFonts() {
    return { regular: await fetchAssetBase64(regularFont), bold: await fetchAssetBase64(boldFont) };
  },
  writeFile: async (name, content) => createBlobFile(name, content, "application/octet-stream"),
  writePdf: async (name, html) => createBlobFile(name, html, "text/html"),
  async shareFile(file, mimeType) {
    if (mimeType === "application/pdf") openPrintDialog(file);
    else downloadFile(file);
  },
};
