import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { phoneFiles } from "../files";

const mockFileContents = new Map<string, string | Uint8Array>();

jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  // Like the native module, refuses to replace a file without `overwrite`.
  File: class {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join("/");
    }
    create({ overwrite = false }) {
      if (mockFileContents.has(this.uri) && !overwrite) throw new Error(`${this.uri} exists`);
      mockFileContents.set(this.uri, "");
    }
    write(content: string | Uint8Array) {
      mockFileContents.set(this.uri, content);
    }
    async move({ uri }: { uri: string }, { overwrite = false }) {
      if (mockFileContents.has(uri) && !overwrite) throw new Error(`${uri} exists`);
      mockFileContents.set(uri, mockFileContents.get(this.uri)!);
      mockFileContents.delete(this.uri);
    }
    async base64() {
      return `base64 of ${this.uri}`;
    }
  },
}));
jest.mock("expo-asset", () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: "file:///font.ttf" }) }) },
}));
jest.mock("expo-localization", () => ({ getLocales: () => [{ regionCode: "US" }] }));
jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async ({ html }) => {
    mockFileContents.set("file:///cache/Print/random.pdf", `PDF of ${html}`);
    return { uri: "file:///cache/Print/random.pdf" };
  }),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

beforeEach(() => mockFileContents.clear());

test("the paper size follows the device's region", () => {
  expect(phoneFiles.getPaperSize()).toBe("letter");
});

test("the fonts are read from their downloaded assets", async () => {
  expect(await phoneFiles.readLeadSheetFonts()).toEqual({
    regular: "base64 of file:///font.ttf",
    bold: "base64 of file:///font.ttf",
  });
});

test("a second export replaces the file of the same name", async () => {
  await phoneFiles.writeFile("Song.mid", Uint8Array.of(1));
  const { uri } = await phoneFiles.writeFile("Song.mid", Uint8Array.of(2));
  expect(mockFileContents.get(uri)).toEqual(Uint8Array.of(2));
});

test("a PDF is printed at the paper size, with iOS margins and no Android text zoom", async () => {
  await phoneFiles.writePdf("Song.pdf", "<p>", "a4");
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: "<p>",
    width: 595,
    height: 842,
    margins: { top: 38, right: 38, bottom: 38, left: 38 },
    textZoom: 100,
  });
});

test("a printed PDF is moved to the requested name", async () => {
  const { uri } = await phoneFiles.writePdf("Song.pdf", "<p>", "a4");
  expect(uri).toBe("file:///cache/exports/Song.pdf");
  expect([...mockFileContents]).toEqual([[uri, "PDF of <p>"]]);
});

test("sharing passes the MIME type and no UTI", async () => {
  await phoneFiles.shareFile({ uri: "file:///Song.mid", name: "Song.mid" }, "audio/midi");
  expect(shareAsync).toHaveBeenCalledWith("file:///Song.mid", {
    mimeType: "audio/midi",
    dialogTitle: "Song.mid",
  });
});
