import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { enterText, openTab, press } from "../interactions";
import { type RenderedApp, renderApp } from "../renderApp";
import { toKey } from "../songs/createSong";

type RenderOptions = Parameters<typeof renderApp>[0];

/** Launches the app on the Scales tab, with `tonic` as the selected key's tonic. */
export async function renderScaleList(
  tonic: string,
  options?: RenderOptions,
): Promise<RenderedApp> {
  const app = await renderApp({ selection: { key: toKey(tonic) }, ...options });
  await openTab("Scales");
  return app;
}

export function searchScales(query: string): Promise<void> {
  return enterText("Search scales and modes", query);
}

/** Launches the app on the instrument view of the scale that the list shows as `title`. */
export async function renderScale(
  tonic: string,
  title: string,
  options?: RenderOptions,
): Promise<RenderedApp> {
  const app = await renderScaleList(tonic, options);
  await searchScales(title);
  await press(new RegExp(`^${title},`));
  return app;
}

/** The position of a fretboard marker's touch target, from the board's top left corner. */
export function getMarkerFrame(label: string): { left: number; top: number; width: number } {
  return StyleSheet.flatten(screen.getByLabelText(label).props.style);
}
