import { openSong, press } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { createSong } from "@test/songs/createSong";
import { readLeadSheetText } from "@test/songs/leadSheetText";

// e2e/leadSheet.spec.ts prints the same HTML and counts its pages.
test("exporting a PDF opens the share sheet with the title and the chord symbols", async () => {
  const song = createSong("C | Am7 | Bb | G/B");
  const { services } = await renderApp({ songs: [song] });

  await openSong(song.title);
  await press("Export");
  await press("Share PDF");

  const [file] = services.files.sharedFiles;
  expect(file).toMatchObject({ name: "Harbour Lights.pdf", mimeType: "application/pdf" });
  expect(readLeadSheetText(String(file?.content))).toMatch(/^Harbour Lights .* C Am7 B♭ G\/B$/);
});
