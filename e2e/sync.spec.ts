// Two browser contexts as two devices, through the real server, PostgreSQL and SMTP.

import { randomUUID } from "node:crypto";

import { SERVER_URL_STORAGE_KEY } from "@dev/storageKeys";
import { type Browser, expect, type Page, test } from "@playwright/test";
import type { InitialState } from "@test/initialState";
import { createSong } from "@test/songs/createSong";

import { choose, launchApp, openSong, openTab, press } from "./support/app";
import { FRESH_INSTALL } from "./support/freshInstall";
import { enterCode, openSignIn, submitEmail } from "./support/signIn";
import { SERVER_BUILD_TIMEOUT_MS, startSyncServer, type SyncServer } from "./support/syncServer";

/** The specification's limit for a device that comes back online. */
const RECONNECT_TIMEOUT_MS = 60_000;
const TIMED_EDIT_COUNT = 5;

// Each test launches two apps and may then wait for RECONNECT_TIMEOUT_MS twice.
test.describe.configure({ timeout: 300_000 });

let server: SyncServer;

test.beforeAll(async ({ baseURL }) => {
  test.setTimeout(SERVER_BUILD_TIMEOUT_MS);
  server = await startSyncServer(baseURL);
});
test.afterAll(() => server.close());
test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));

async function launchDevice(browser: Browser, state: InitialState) {
  const page = await (await browser.newContext()).newPage();
  await launchApp(page, { ...state, storageItems: { [SERVER_URL_STORAGE_KEY]: server.url } });
  return page;
}

async function completeSignIn(page: Page, email: string) {
  await submitEmail(page, email);
  await page.getByText("Check your email").waitFor();
  await enterCode(page, server.getMailedCode(email));
}

async function signInFromSettings(page: Page, email: string) {
  await openSignIn(page);
  await completeSignIn(page, email);
  await expect(page.getByRole("switch", { name: "Sync" })).toBeChecked();
  await openTab(page, "Songs");
}

/** Goes from a fresh install to the trial, as a ukulele player who reads German note names. */
async function launchGermanUkuleleDevice(browser: Browser) {
  const page = await launchDevice(browser, FRESH_INSTALL);
  await choose(page, "Ukulele");
  for (let step = 1; step <= 4; step++) await press(page, "Continue");
  await press(page, "Start trial");
  await openTab(page, "Settings");
  await page.getByText("B H", { exact: true }).click();
  await openTab(page, "Songs");
  return page;
}

function findSong(page: Page, title: string) {
  return page.getByRole("button", { name: new RegExp(`^${title},`) });
}

async function launchPair(browser: Browser) {
  const email = `${randomUUID()}@example.com`;
  const song = createSong("C | Am | F | G", { id: randomUUID(), title: "Original" });
  const phone = await launchDevice(browser, { songs: [song] });
  await signInFromSettings(phone, email);
  const tablet = await launchDevice(browser, {});
  await signInFromSettings(tablet, email);
  await findSong(tablet, "Original").waitFor();
  return { phone, tablet };
}

async function typeNewTitle(page: Page, title: string, newTitle: string) {
  await press(page, `More for ${title}`);
  await press(page, "Rename");
  const titleField = page.getByRole("textbox", { name: "Title" });
  await titleField.fill(newTitle);
  return titleField;
}

async function renameSong(page: Page, title: string, newTitle: string) {
  const titleField = await typeNewTitle(page, title, newTitle);
  await titleField.press("Enter");
}

test("a ukulele lesson with German names reaches a second device", async ({ browser }) => {
  const email = `${randomUUID()}@example.com`;
  const phone = await launchGermanUkuleleDevice(browser);
  await press(phone, "Create song");
  await press(phone, /^Paste/);
  await phone.getByRole("textbox").last().fill("{title: Übung 1}\n| G | Hm | B | D7 |");
  await press(phone, "Create song");
  await press(phone, "Back");
  await signInFromSettings(phone, email);

  const tablet = await launchGermanUkuleleDevice(browser);
  await press(tablet, "Songs on another device? Sign in");
  await completeSignIn(tablet, email);
  await openSong(tablet, "Übung 1");
  await press(tablet, /bar 2: H minor/);

  await expect(tablet.getByRole("button", { name: "H minor shape: 4, 2, 2, 2" })).toBeVisible();
});

test("a device that was offline shows the new title within a minute", async ({ browser }) => {
  const { phone, tablet } = await launchPair(browser);
  await tablet.context().setOffline(true);
  await renameSong(phone, "Original", "Low Tide");
  await tablet.getByRole("button", { name: "Syncing" }).waitFor({ timeout: RECONNECT_TIMEOUT_MS });
  await expect(findSong(tablet, "Original")).toBeVisible();

  await tablet.context().setOffline(false);

  await expect(findSong(tablet, "Low Tide")).toBeVisible({ timeout: RECONNECT_TIMEOUT_MS });
});

test("edits made on both devices at once are both kept", async ({ browser }) => {
  const { phone, tablet } = await launchPair(browser);
  await tablet.context().setOffline(true);
  await renameSong(phone, "Original", "Phone");
  await renameSong(tablet, "Original", "Tablet");

  await tablet.context().setOffline(false);

  for (const page of [phone, tablet]) {
    await expect(findSong(page, "(Phone|Tablet)")).toHaveCount(2, {
      timeout: RECONNECT_TIMEOUT_MS,
    });
    await expect(page.getByText("Conflict copy")).toHaveCount(1);
  }
});

// scripts/bench/syncLatency.bench.ts reads this test's annotations.
test("with both online, each edit shows on the other screen", async ({ browser }, testInfo) => {
  const { phone, tablet } = await launchPair(browser);
  let title = "Original";
  for (let take = 1; take <= TIMED_EDIT_COUNT; take += 1) {
    const titleField = await typeNewTitle(phone, title, `Take ${take}`);
    const startTime = performance.now();
    await titleField.press("Enter");
    title = `Take ${take}`;
    await expect.poll(() => tablet.getByText(title).count(), { intervals: [10] }).toBe(1);
    testInfo.annotations.push({ type: "latency", description: `${performance.now() - startTime}` });
  }
});
