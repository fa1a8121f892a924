import { screen, within } from "@testing-library/react-native";

import type { Song } from "@/lib/song";

import { openSong } from "./interactions";
import { renderApp, type RenderedApp } from "./renderApp";

type RenderedEditor = RenderedApp & { getSong(): Song | undefined };

/** Launches the app with `song` as its only song, and opens it. */
export async function renderEditor(
  song: Song,
  options: Parameters<typeof renderApp>[0] = {},
): Promise<RenderedEditor> {
  const app = await renderApp({ songs: [song], ...options });
  await openSong(song.title);
  return { ...app, getSong: () => app.stores.songs.getState().songs[song.id] };
}

/** The text of each chip in the editor, such as "Am vi", also while a sheet covers it. */
export function readChips(): string[] {
  const options = { includeHiddenElements: true };
  return screen.getAllByLabelText(/ bar \d+: /, options).map((chip) =>
    within(chip)
      .getAllByText(/./, options)
      .map((text) => text.props.children)
      .join(" "),
  );
}
