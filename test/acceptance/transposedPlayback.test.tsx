import { detectBassPitchClass, findLoudestNote, sliceWav } from "@test/audio/signal";
import { renderEditor } from "@test/editor";
import { press } from "@test/interactions";
import { createSong } from "@test/songs/createSong";
import { screen } from "@testing-library/react-native";

it("shows a song in C as D for a B♭ instrument, and still sounds C", async () => {
  const song = createSong("C | G", { transposition: "Bb" });
  const { services } = await renderEditor(song);
  expect(await screen.findByRole("button", { name: /D major, one/ })).toBeOnTheScreen();

  await press("Play");

  const frames = sliceWav(services.audio.getPlayingTrack().getWavBytes(), 0, 1);
  expect(detectBassPitchClass(frames)).toBe(0);
  // E, the third of C major, rather than F♯, the third of D major.
  expect(findLoudestNote(frames, [52, 54])).toBe(52);
});
