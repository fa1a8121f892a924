import type { Page } from "@playwright/test";
import { createSong, toKey } from "@test/songs/createSong";

import { CHORD_SITE_CHART, CHORDPRO_CHART } from "@/lib/import/__tests__/fixtures";
import { setSectionLyrics } from "@/lib/song";

import { openSong, press } from "../support/app";
import type { Scene } from "../support/scene";

const song = setSectionLyrics(
  createSong({ Verse: "G | D/F# | Em | C | G | B7 | Em | Am D7" }, { key: toKey("G") }),
  "s1",
  "Lanterns on the water\nCarry me home",
);

async function openImport(page: Page): Promise<void> {
  await press(page, "Create song");
  await press(page, /^Paste chords/);
  await page.getByRole("textbox", { name: "Chords" }).waitFor();
}

async function openSectionMenu(page: Page): Promise<void> {
  await openSong(page, song.title);
  await press(page, "More for Verse");
}

/** A scene of the import screen with `text` in its field. */
function createTextScene(name: string, text: string, then?: (page: Page) => Promise<void>): Scene {
  return {
    name,
    async open(page) {
      await openImport(page);
      await page.getByRole("textbox", { name: "Chords" }).fill(text);
      // The preview renders after the field.
      await page
        .getByRole("button", { name: /^Key / })
        .or(page.getByRole("alert"))
        .first()
        .waitFor();
      await then?.(page);
    },
  };
}

export const scenes: Scene[] = [
  { name: "import-empty", open: openImport },
  createTextScene(
    "import-bar-lines",
    "Verse\n|: C Am | F . . G :|\nChorus\n| Dm7 | G7/B | N.C. | C |",
  ),
  createTextScene("import-chord-site", CHORD_SITE_CHART),
  createTextScene("import-remarks", CHORDPRO_CHART, (page) =>
    page.getByText("Directives and comments left out").scrollIntoViewIfNeeded(),
  ),
  createTextScene("import-warnings", "| Dm7 | G7(b9,#11) | Cmja7 | H7 |"),
  createTextScene("import-unsupported-meter", "{time: 12/8}\n| A7 | D7 | A7 | E7 |"),
  createTextScene("import-too-many-sections", "Verse\nC G\n".repeat(21)),
  createTextScene("import-key", "I V vi IV", (page) => press(page, "Key C major")),
  createTextScene("import-discard", "C Am F G", (page) => press(page, "Back")),
  {
    name: "import-section",
    state: { songs: [{ ...song, transposition: "Bb" }] },
    async open(page) {
      await openSectionMenu(page);
      await press(page, /^Type chords/);
      await page.getByRole("textbox", { name: "Chords" }).waitFor();
    },
  },
  {
    name: "lyrics",
    state: { songs: [song] },
    async open(page) {
      await openSectionMenu(page);
      await press(page, "Edit lyrics");
    },
  },
  {
    name: "lyrics-too-long",
    state: { songs: [song] },
    async open(page) {
      await openSectionMenu(page);
      await press(page, "Edit lyrics");
      await page.getByRole("textbox", { name: "Lyrics" }).fill("Carry me home\n".repeat(150));
    },
  },
];
