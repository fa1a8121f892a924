import { defineConfig } from "@playwright/test";

import baseConfig from "../playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "screenshots.capture.ts",
  use: { ...baseConfig.use, deviceScaleFactor: 1.5 },
  projects: [
    { name: "light" },
    { name: "dark", grepInvert: /@largeText/ },
    { name: "colourblind", grepInvert: /@largeText/ },
  ],
});
