import { expect, test } from "@playwright/test";
import { createSong } from "@test/songs/createSong";

import { choose, launchApp, openSong, press } from "./support/app";

test("choosing a step scrolls the steps after it into view", async ({ page }) => {
  const song = createSong("C | Am | F | G | Em | Dm | E7 | A7 | D7 | G7");
  await launchApp(page, { songs: [song] });
  await openSong(page, song.title);
  await press(page, "Connections");

  await choose(page, /^5: /);

  await expect(page.getByRole("radio", { name: /^7: / })).toBeInViewport({ ratio: 1 });
});
