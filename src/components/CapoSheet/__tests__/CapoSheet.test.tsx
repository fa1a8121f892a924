import { renderEditor } from "@test/editor";
import { choose, press } from "@test/interactions";
import { createSong, toKey } from "@test/songs/createSong";
import { screen } from "@testing-library/react-native";

import type { Song } from "@/lib/song";

const SONG_IN_B_FLAT = createSong("Bb | Eb | F | Gm", { key: toKey("Bb") });

async function renderCapoSheet(song: Song) {
  const app = await renderEditor(song);
  await press(/^Capo/);
  return app;
}

it("applies the suggested capo", async () => {
  const { getSong } = await renderCapoSheet(SONG_IN_B_FLAT);
  await press("Use capo 3");
  expect(getSong()?.capoFret).toBe(3);
});

it("shows the shapes that the chosen capo gives", async () => {
  await renderCapoSheet(SONG_IN_B_FLAT);
  await choose("Capo 1");
  expect(screen.getByLabelText("A major shape: muted, open, 2, 2, 2, open")).toHaveTextContent(
    /sounds B♭/,
  );
});

it("plays a shape when it is tapped", async () => {
  const { services } = await renderCapoSheet(SONG_IN_B_FLAT);
  const playClip = jest.spyOn(services.audio, "playClip");
  await press(/^G minor shape/);
  expect(playClip).toHaveBeenCalledTimes(1);
});

it("offers to remove a capo that makes the song harder", async () => {
  await renderCapoSheet(createSong("G | C | D | Em", { key: toKey("G"), capoFret: 1 }));
  await press("Remove capo");
  expect(screen.getByRole("radio", { name: "No capo" })).toBeChecked();
});

it("asks for chords before it suggests anything", async () => {
  await renderCapoSheet(createSong(" | "));
  expect(screen.getByText(/^Add some chords/)).toBeOnTheScreen();
});
