import { choose, openSong, press } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { createSong } from "@test/songs/createSong";
import { Midi } from "@tonejs/midi";

test("an exported MIDI file has the song's tempo, meter and chord notes in each bar", async () => {
  const song = createSong("C | Am | F | G", { tempo: 96, timeSignature: "6/8" });
  const { services } = await renderApp({ songs: [song] });

  await openSong(song.title);
  await press("Export");
  await choose(/^MIDI/);
  await press("Share MIDI");

  const { header, tracks } = new Midi(services.files.sharedFiles[0]!.content as Uint8Array);
  const chordNotes = tracks.find(({ name }) => name === "Chords")!.notes;
  const notesByBar = [0, 1, 2, 3].map((barIndex) =>
    chordNotes.filter(({ bars }) => bars === barIndex).map(({ name }) => name),
  );
  expect(header.tempos).toMatchObject([{ bpm: 96 }]);
  expect(header.timeSignatures).toMatchObject([{ timeSignature: [6, 8] }]);
  expect(notesByBar).toEqual([
    ["C3", "E3", "G3"],
    ["C3", "E3", "A3"],
    ["C3", "F3", "A3"],
    ["D3", "G3", "B3"],
  ]);
});
