import { defineConfig } from "@playwright/test";

import { getLaunchOptions } from "./scripts/chromium";

const APP_PORT = 8081;

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  globalSetup: require.resolve("./e2e/support/buildBundle"),
  fullyParallel: true,
  workers: "50%",
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `npx expo start dev --port ${APP_PORT}`,
    cwd: __dirname,
    port: APP_PORT,
    timeout: 600_000,
    reuseExistingServer: true,
    env: { CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  },
});
