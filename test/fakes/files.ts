import type { ExportedFile, FilesService } from "@/services/files";

type WrittenFile = { name: string; content: Uint8Array | string };

export type FakeFiles = FilesService & {
  /** The content of a PDF is the HTML that it was printed from. */
  writtenFiles: WrittenFile[];
  sharedFiles: (WrittenFile & { mimeType: string })[];
};

export function createFakeFiles(): FakeFiles {
  const writtenFiles: FakeFiles["writtenFiles"] = [];
  const sharedFiles: FakeFiles["sharedFiles"] = [];

  async function writeFile(name: string, content: Uint8Array | string): Promise<ExportedFile> {
    writtenFiles.push({ name, content });
    return { uri: `file:///exports/${name}`, name };
  }

  return {
    writtenFiles,
    sharedFiles,
    getPaperSize: () => "a4",
    readLeadSheetFonts: async () => ({ regular: btoa("regular"), bold: btoa("bold") }),
    writeFile,
    writePdf: writeFile,
    async shareFile({ name }, mimeType) {
      const file = writtenFiles.findLast((candidate) => candidate.name === name);
      if (!file) throw new Error(`File ${name} was shared before it was written`);
      sharedFiles.push({ ...file, mimeType });
    },
  };
}
