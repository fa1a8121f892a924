import type { Page } from "@playwright/test";

import { choose, press } from "../support/app";
import type { Scene } from "../support/scene";

async function openTemplatePicker(page: Page): Promise<void> {
  await press(page, "New song");
  await press(page, /^From a template/);
  await page.getByRole("heading", { name: "Templates" }).waitFor();
}

export const scenes: Scene[] = [
  { name: "templates", open: openTemplatePicker },
  {
    name: "templates-playing",
    async open(page) {
      await openTemplatePicker(page);
      await choose(page, "Blues");
      await press(page, "Play 12-bar blues");
    },
  },
  {
    name: "templates-key",
    async open(page) {
      await openTemplatePicker(page);
      await press(page, "Key, C");
    },
  },
  {
    name: "templates-preview",
    async open(page) {
      await openTemplatePicker(page);
      await press(page, /^12-bar blues,/);
      await press(page, "Listen");
    },
  },
  {
    name: "templates-preview-long",
    state: { settings: { defaultTransposition: "Bb" } },
    async open(page) {
      await openTemplatePicker(page);
      await press(page, /^Rhythm changes,/);
    },
  },
];
