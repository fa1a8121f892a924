import { readChips, renderEditor } from "../editor";
import { choose, press } from "../interactions";
import { createSong } from "../songs/createSong";

test("changing the key from C to E♭ transposes the chords and keeps the numerals", async () => {
  await renderEditor(createSong("C | Am | F | G"));

  await press("Key C major");
  await choose("E flat major");

  expect(readChips()).toEqual(["E♭ I", "Cm vi", "A♭ IV", "B♭ V"]);
});
