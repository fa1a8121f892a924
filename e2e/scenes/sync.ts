import { SECURE_STORAGE_PREFIX, SERVER_URL_STORAGE_KEY } from "@dev/storageKeys";
import type { Page, Route } from "@playwright/test";
import type { InitialState } from "@test/initialState";
import { createSong } from "@test/songs/createSong";

import { serializeRecord } from "@/lib/sync";
import { ACCOUNT_KEY, SESSION_KEY } from "@/stores/accountStorage";

import { openTab, press } from "../support/app";
import type { Scene } from "../support/scene";
import { enterCode, openSignIn, submitEmail } from "../support/signIn";

const API_PATH = "/scene-api";
const EMAIL = "writer@example.com";
const LONG_EMAIL = "the.longest.running.tribute.band.in.the.county@rehearsal-rooms.example.com";
const FAILED_REQUEST = /Failed to load resource/;
const EPOCH = "epoch-1";

const SONGS = [
  createSong("C | Am | F | G", { id: "song-1" }),
  createSong("Am | F | C | E7", { id: "song-2", title: "Night Bus" }),
];

type Reply = (route: Route) => Promise<void> | void;

const noAnswer: Reply = () => undefined;
const noConnection: Reply = (route) => route.abort();
const replyWith =
  (status: number, json?: object, headers?: Record<string, string>): Reply =>
  (route) =>
    route.fulfill({ status, json, headers });

const SYNCED_PAGE = {
  changes: SONGS.map((song) => ({ song, version: { deviceId: "phone", vector: { phone: 1 } } })),
  nextSince: SONGS.length,
  baseline: SONGS.length,
  hasMore: false,
  epoch: EPOCH,
};

const PAGE_WITH_INVALID_SONG = {
  ...SYNCED_PAGE,
  changes: [...SYNCED_PAGE.changes, { song: { id: "song-3" } }],
};

/** Answers the app's requests by method and first path segment. The defaults succeed. */
function mockServer(overrides: Record<string, Reply> = {}): Scene["prepare"] {
  const replies: Record<string, Reply> = {
    "POST /auth/request": replyWith(204),
    "POST /auth/verify": replyWith(200, { token: "token", accountId: "account-2" }),
    "PUT /songs": replyWith(200, { epoch: EPOCH }),
    "GET /songs": replyWith(200, SYNCED_PAGE),
    ...overrides,
  };
  return async (page) => {
    await page.route(`**${API_PATH}/**`, (route) => {
      const request = route.request();
      const path = new URL(request.url()).pathname.slice(API_PATH.length);
      const name = `${request.method()} ${path.replace(/^\/songs\/.*/, "/songs")}`;
      return (replies[name] ?? noAnswer)(route);
    });
  };
}

/** Sends the first 100 of 250 songs, and never answers the next page. */
const stalledDownload: Reply = (route) => {
  if (!route.request().url().includes("since=0")) return undefined;
  const changes = Array.from({ length: 100 }, (_, index) => ({
    song: createSong("C | G | Am | F", { id: `idea-${index}`, title: `Idea ${index + 1}` }),
    version: { deviceId: "tablet", vector: { tablet: index + 1 } },
  }));
  return route.fulfill({
    json: { changes, nextSince: 100, baseline: 250, hasMore: true, epoch: EPOCH },
  });
};

const SIGNED_OUT: InitialState = {
  songs: SONGS,
  storageItems: { [SERVER_URL_STORAGE_KEY]: API_PATH },
};

function createAccountState({ email = EMAIL, hasSession = true } = {}): InitialState {
  const accountId = "account-1";
  const session = serializeRecord({ accountId, token: "token" });
  return {
    songs: SONGS,
    settings: { syncEnabled: true },
    storageItems: {
      ...SIGNED_OUT.storageItems,
      [ACCOUNT_KEY]: serializeRecord({ accountId, email }),
      ...(hasSession && { [SECURE_STORAGE_PREFIX + SESSION_KEY]: session }),
    },
  };
}

type Step = (page: Page) => Promise<void>;

const waitForText =
  (text: string | RegExp): Step =>
  (page) =>
    page.getByText(text).filter({ visible: true }).last().waitFor();

const pressButton =
  (name: string): Step =>
  (page) =>
    press(page, name);

const sendEmail: Step = (page) => submitEmail(page, EMAIL);
const sendCode: Step = (page) => enterCode(page, "482913");

const openSettings: Step = async (page) => {
  await openTab(page, "Settings");
  await page.getByRole("switch", { name: "Sync" }).evaluate((element) => element.scrollIntoView());
};

const openAccount: Step = async (page) => {
  await openTab(page, "Settings");
  await press(page, /^Account/);
};

function createScene(
  name: string,
  { state = createAccountState(), replies = {}, steps }: SceneOptions,
): Scene {
  return {
    name,
    state,
    prepare: mockServer(replies),
    expectedConsoleError: FAILED_REQUEST,
    async open(page) {
      for (const step of steps) await step(page);
    },
  };
}

type SceneOptions = { state?: InitialState; replies?: Record<string, Reply>; steps: Step[] };

const signInScenes = [
  createScene("sign-in-email", { state: SIGNED_OUT, steps: [openSignIn] }),
  createScene("sign-in-invalid-email", {
    state: SIGNED_OUT,
    steps: [openSignIn, (page) => submitEmail(page, "writer@"), waitForText(/^Enter an email/)],
  }),
  createScene("sign-in-offline", {
    state: SIGNED_OUT,
    replies: { "POST /auth/request": noConnection },
    steps: [openSignIn, sendEmail, waitForText(/^No connection/)],
  }),
  createScene("sign-in-code", {
    state: SIGNED_OUT,
    steps: [openSignIn, (page) => submitEmail(page, LONG_EMAIL), (page) => enterCode(page, "482")],
  }),
  createScene("sign-in-wrong-code", {
    state: SIGNED_OUT,
    replies: { "POST /auth/verify": replyWith(401) },
    steps: [openSignIn, sendEmail, sendCode, waitForText(/^That code is wrong/)],
  }),
  createScene("sign-in-too-many-tries", {
    state: SIGNED_OUT,
    replies: { "POST /auth/verify": replyWith(429, {}, { "Retry-After": "900" }) },
    steps: [openSignIn, sendEmail, sendCode, waitForText(/^Too many tries/)],
  }),
  createScene("sign-in-other-account", {
    state: createAccountState({ email: "band@example.com", hasSession: false }),
    steps: [openSignIn, sendEmail, sendCode, waitForText("Use a different account?")],
  }),
];

const accountScenes = [
  createScene("sync-settings-synced", { steps: [openSettings, waitForText("Synced")] }),
  createScene("sync-settings-not-signed-in", {
    state: createAccountState({ hasSession: false }),
    steps: [openSettings],
  }),
  createScene("sync-account-synced", { steps: [openAccount, waitForText(/^Every song/)] }),
  createScene("sync-account-off", {
    state: { ...createAccountState({ email: LONG_EMAIL }), settings: { syncEnabled: false } },
    steps: [openAccount, waitForText(/^Changes stay/)],
  }),
  createScene("sync-account-offline", {
    replies: { "PUT /songs": noConnection },
    steps: [openAccount, waitForText(/^Can't sync/)],
  }),
  createScene("sync-account-refused", {
    replies: { "PUT /songs": replyWith(422) },
    steps: [openAccount, waitForText(/couldn't take/)],
  }),
  createScene("sync-account-skipped", {
    replies: { "GET /songs": replyWith(200, PAGE_WITH_INVALID_SONG) },
    steps: [openAccount, waitForText(/needs a newer Fifthwise/)],
  }),
  createScene("sync-account-progress", {
    replies: { "GET /songs": stalledDownload },
    steps: [openAccount, waitForText("100 songs downloaded")],
  }),
  createScene("sync-account-not-signed-in", {
    replies: { "PUT /songs": replyWith(401) },
    steps: [openAccount, waitForText(/Sign in again/)],
  }),
  createScene("sync-account-sign-out", {
    steps: [openAccount, pressButton("Sign out"), waitForText("Sign out?")],
  }),
  createScene("sync-account-delete", {
    steps: [openAccount, pressButton("Delete account"), waitForText("Delete your account?")],
  }),
  createScene("sync-account-delete-failed", {
    replies: { "DELETE /account": noConnection },
    steps: [
      openAccount,
      pressButton("Delete account"),
      pressButton("Delete for good"),
      waitForText(/^No connection/),
    ],
  }),
];

const songListScenes = [
  createScene("sync-list-synced", { steps: [waitForText("Synced")] }),
  createScene("sync-list-refused", {
    replies: { "PUT /songs": replyWith(422) },
    steps: [waitForText("Not synced")],
  }),
  createScene("sync-list-progress", {
    replies: { "GET /songs": stalledDownload },
    steps: [waitForText("100 songs downloaded")],
  }),
];

export const scenes: Scene[] = [...signInScenes, ...accountScenes, ...songListScenes];
