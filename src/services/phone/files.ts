import boldFont from "@assets/fonts/InterChords-Bold.ttf";
import regularFont from "@assets/fonts/InterChords-Regular.ttf";
import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { getRegionPaperSize, PAGE_MARGIN, PAPER_DIMENSIONS } from "@/lib/export";
import type { FilesService } from "@/services/files";

async function readAssetBase64(assetId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no localUri`);
  return new File(localUri).base64();
}

/** A subdirectory keeps a name taken from a song title apart from the other cache files. */
function createExportFile(name: string): File {
  const file = new File(Paths.cache, "exports", name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const phoneFiles: FilesService = {
  getPaperSize: () => getRegionPaperSize(getLocales()[0].regionCode),

  async readLeadSheetFonts() {
    return { regular: await readAssetBase64(regularFont), bold: await readAssetBase64(boldFont) };
  },

  async writeFile(name, content) {
    const file = createExportFile(name);
    file.write(content);
    return { uri: file.uri, name };
  },

  async writePdf(name, html, paperSize) {
    const { uri } = await printToFileAsync({
      html,
      ...PAPER_DIMENSIONS[paperSize],
      // iOS only. Android reads the same margin from the document's @page rule.
      margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
      // Android only. The default follows the system font size, which would overflow the bars.
      textZoom: 100,
    });
    // expo-print gives the file a random name.
    const file = createExportFile(name);
    await new File(uri).move(file, { overwrite: true });
    return { uri: file.uri, name };
  },

  // Only Android reads `mimeType`; iOS takes the type from the extension.
  shareFile: ({ uri, name }, mimeType) => shareAsync(uri, { mimeType, dialogTitle: name }),
};
