import { choose, openSong, press, selectSegment } from "@test/interactions";
import { advanceTime, renderApp } from "@test/renderApp";
import { createSong } from "@test/songs/createSong";
import { readLeadSheetText } from "@test/songs/leadSheetText";
import { fireEvent, screen } from "@testing-library/react-native";

import type { Song } from "@/lib/song";
import type { ExportedFile } from "@/services/files";
import type { Settings } from "@/stores/settings";

async function openExportSheet(
  song: Song = createSong("C | G7"),
  settings: Partial<Settings> = {},
) {
  const { services, stores } = await renderApp({ songs: [song], settings });
  await openSong(song.title);
  await press("Export");
  const { files } = services;

  async function shareLeadSheet() {
    await press("Share PDF");
    return readLeadSheetText(String(files.sharedFiles.at(-1)?.content));
  }

  /** Holds the next PDF until the returned function is called. */
  function delayNextPdf() {
    let resolveFile: (file: ExportedFile) => void;
    jest
      .spyOn(files, "writePdf")
      .mockReturnValueOnce(new Promise((resolve) => (resolveFile = resolve)));
    return async function finishPdf() {
      resolveFile(await files.writeFile("Delayed.pdf", ""));
      await advanceTime(0);
    };
  }

  return { files, stores, shareLeadSheet, delayNextPdf };
}

function turnOn(name: string) {
  fireEvent(screen.getByRole("switch", { name }), "valueChange", true);
}

test.each([
  [/^PDF/, "Share PDF", "AC DC.pdf", "application/pdf"],
  [/^MIDI/, "Share MIDI", "AC DC.mid", "audio/midi"],
  [/^Chord chart/, "Share chord chart", "AC DC.txt", "text/plain"],
])("%s is shared under a safe name with its type", async (format, buttonName, name, mimeType) => {
  const { files } = await openExportSheet(createSong("C", { title: "AC/DC" }));
  await choose(format);
  await press(buttonName);
  expect(files.sharedFiles).toMatchObject([{ name, mimeType }]);
});

test("the chord chart is ChordPro", async () => {
  const { files } = await openExportSheet();
  await choose(/^Chord chart/);
  await press("Share chord chart");
  expect(files.sharedFiles[0]?.content).toContain("{title: Harbour Lights}");
});

test("a MIDI file of a transposed song is announced as concert pitch", async () => {
  await openExportSheet(createSong("C", { transposition: "Bb" }));
  await choose(/^MIDI/);
  expect(screen.getByText("This file is at concert pitch: C major.")).toBeOnTheScreen();
});

describe("the lead sheet", () => {
  test("states the key, tempo, meter and capo", async () => {
    const { shareLeadSheet } = await openExportSheet(createSong("C", { tempo: 96, capoFret: 2 }));
    expect(await shareLeadSheet()).toContain("Key C major Tempo 96 BPM Time 4/4 Capo 2");
  });

  test("starts in the song's transposition", async () => {
    const { shareLeadSheet } = await openExportSheet(createSong("C | G7", { transposition: "Bb" }));
    expect(await shareLeadSheet()).toMatch(/Key D major, sounds C .* D A7$/);
  });

  test("takes another transposition without editing the song", async () => {
    const song = createSong("C | G7");
    const { shareLeadSheet, stores } = await openExportSheet(song);
    await selectSegment("Transposition", "E♭");
    expect(await shareLeadSheet()).toContain("For E♭ instrument Verse 1 A E7");
    expect(stores.songs.getState().songs[song.id]).toEqual(song);
  });

  test("adds numerals in the user's numbering system", async () => {
    const { shareLeadSheet } = await openExportSheet(createSong("C | G7"), {
      numbering: "nashville",
    });
    turnOn("Nashville numbers");
    expect(await shareLeadSheet()).toContain("C 1 G7 5⁷");
  });

  test("adds chord shapes for a guitarist", async () => {
    const { shareLeadSheet } = await openExportSheet(createSong("C"), { instrument: "guitar" });
    turnOn("Guitar shapes");
    expect(await shareLeadSheet()).toContain("Guitar · Standard C");
  });

  test("offers a pianist no chord shapes", async () => {
    await openExportSheet(createSong("C"), { instrument: "piano" });
    expect(screen.queryByRole("switch", { name: /shapes/ })).not.toBeOnTheScreen();
  });
});

describe("while a file is being created", () => {
  test("a second tap starts no second export", async () => {
    const { files, delayNextPdf } = await openExportSheet();
    const finishPdf = delayNextPdf();
    await press("Share PDF");
    await press("Creating file…");
    await finishPdf();
    expect(files.sharedFiles).toHaveLength(1);
  });

  test("closing the sheet cancels the share", async () => {
    const { files, delayNextPdf } = await openExportSheet();
    const finishPdf = delayNextPdf();
    await press("Share PDF");
    // The test renderer has no layout, so the sheet's closing animation never ends by itself.
    fireEvent(screen.getByRole("heading", { name: "Export" }), "close");
    await finishPdf();
    expect(files.sharedFiles).toEqual([]);
  });
});

describe("after a failure", () => {
  test("a failed write is reported and nothing is shared", async () => {
    const { files } = await openExportSheet();
    jest.spyOn(files, "writePdf").mockRejectedValueOnce(new Error("ENOSPC"));
    await press("Share PDF");
    expect(screen.getByRole("alert", { name: "Couldn't create file" })).toBeOnTheScreen();
    expect(files.sharedFiles).toEqual([]);
  });

  test("Retry shares the file and clears the error", async () => {
    const { files } = await openExportSheet();
    jest.spyOn(files, "writePdf").mockRejectedValueOnce(new Error("ENOSPC"));
    await press("Share PDF");
    await press("Retry");
    expect(files.sharedFiles).toHaveLength(1);
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  test("choosing another format clears the error", async () => {
    const { files } = await openExportSheet();
    jest.spyOn(files, "writePdf").mockRejectedValueOnce(new Error("ENOSPC"));
    await press("Share PDF");
    await choose(/^MIDI/);
    expect(screen.getByRole("button", { name: "Share MIDI" })).toBeOnTheScreen();
  });

  test("a share sheet that cannot open is reported", async () => {
    const { files } = await openExportSheet();
    jest.spyOn(files, "shareFile").mockRejectedValueOnce(new Error("No activity"));
    await press("Share PDF");
    expect(screen.getByRole("alert", { name: "Couldn't open the share sheet" })).toBeOnTheScreen();
  });
});
