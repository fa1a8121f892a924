import type { Locator } from "@playwright/test";

import { exposeReactProps } from "./reactProps";

/** Only a sync deletes an open song, so this gives the route of `element`'s screen an unknown id. */
export async function showMissingSong(element: Locator): Promise<void> {
  await exposeReactProps(element.page());
  await element.evaluate((node) => {
    const { navigation } = window.findReactProps(node, "navigation") as {
      navigation: { setParams(params: { songId: string }): void };
    };
    navigation.setParams({ songId: "deleted" });
  });
  await element.page().getByRole("heading", { name: "This song is gone" }).waitFor();
}
