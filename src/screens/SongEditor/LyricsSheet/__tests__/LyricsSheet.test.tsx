import { enterText, openSong, press } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { createSong } from "@test/songs/createSong";
import { screen } from "@testing-library/react-native";

import { setSectionLyrics } from "@/lib/song";

const song = setSectionLyrics(createSong("C | G"), "s1", "Old words");

/** Opens the sheet, types `text`, and returns a getter of the stored lyrics. */
async function typeLyrics(text: string): Promise<() => string | undefined> {
  const { stores } = await renderApp({ songs: [song] });
  await openSong(song.title);
  await press("More for Verse");
  await press("Edit lyrics");
  await enterText("Lyrics", text);
  return () => stores.songs.getState().songs[song.id]?.sections[0]?.lyrics;
}

test.each(["Save", "Close"])("%s stores the lyrics", async (buttonName) => {
  const getLyrics = await typeLyrics("Lanterns on the water\nCarry me home\n");
  await press(buttonName);
  expect(getLyrics()).toBe("Lanterns on the water\nCarry me home");
});

test("discarding keeps the earlier lyrics", async () => {
  const getLyrics = await typeLyrics("New words");
  await press("Discard changes");
  expect(getLyrics()).toBe("Old words");
});

test("the limit counts an emoji as one character", async () => {
  const getLyrics = await typeLyrics("🎸".repeat(2000));
  await press("Save");
  expect(getLyrics()).toBe("🎸".repeat(2000));
});

test("overlong lyrics stay in the open sheet, with the excess named", async () => {
  await typeLyrics("a".repeat(2003));
  await press("Close");
  expect(screen.getByRole("alert")).toHaveTextContent(/^3 characters too many/);
});
