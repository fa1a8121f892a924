import type { Page } from "@playwright/test";
import type { InitialState } from "@test/initialState";

import { serializeRecord } from "@/lib/sync";

import { choose, openTab, press } from "../support/app";
import { FRESH_INSTALL } from "../support/freshInstall";
import type { Scene } from "../support/scene";

const UNVERIFIED: InitialState = {
  billing: { behaviour: "unreachable" },
  storageItems: {
    entitlement: serializeRecord({
      entitlement: { active: true, inTrial: false, expiresAt: null, checkedAt: 0 },
      editableSongId: null,
    }),
  },
};

async function continueSteps(page: Page, stepCount: number): Promise<void> {
  for (let index = 0; index < stepCount; index++) await press(page, "Continue");
}

async function openSetting(page: Page, name: RegExp): Promise<void> {
  await openTab(page, "Settings");
  await press(page, name);
}

async function openPaywall(page: Page): Promise<void> {
  await openSetting(page, /^Subscription/);
  await press(page, "See full access");
}

function createPaywallScene(
  name: string,
  billing: InitialState["billing"],
  buttonName?: string,
): Scene {
  return {
    name: `paywall-${name}`,
    state: { billing: { subscription: "none", ...billing } },
    async open(page) {
      await openPaywall(page);
      if (buttonName) await press(page, buttonName);
    },
  };
}

function createSettingScene(name: string, rowName: RegExp, state?: InitialState): Scene {
  return { name, state, open: (page) => openSetting(page, rowName) };
}

export const scenes: Scene[] = [
  { name: "onboarding-instrument", state: FRESH_INSTALL },
  { name: "onboarding-tuning", state: FRESH_INSTALL, open: (page) => continueSteps(page, 1) },
  {
    name: "onboarding-handedness",
    state: FRESH_INSTALL,
    async open(page) {
      await continueSteps(page, 2);
      await choose(page, /^Left-handed/);
    },
  },
  { name: "onboarding-level", state: FRESH_INSTALL, open: (page) => continueSteps(page, 3) },
  {
    name: "onboarding-level-piano",
    state: FRESH_INSTALL,
    async open(page) {
      await choose(page, "Piano");
      await continueSteps(page, 1);
      await choose(page, /^Advanced/);
    },
  },

  createPaywallScene("plans", {}),
  createPaywallScene("free-trial", { offer: "freeTrial" }),
  createPaywallScene("trial-over", { offer: "nothing", subscription: "expired" }),
  createPaywallScene("loading", { behaviour: "slow" }),
  createPaywallScene("in-progress", { behaviour: "slow" }, "Start trial"),
  createPaywallScene("unreachable", { behaviour: "unreachable" }),
  createPaywallScene("refused", { behaviour: "refuse" }, "Start trial"),
  createPaywallScene("nothing-to-restore", {}, "Restore"),
  { name: "paywall-unverified", state: UNVERIFIED, open: openPaywall },
  {
    name: "paywall-subscriber",
    state: { settings: { hasCompletedOnboarding: false }, billing: { subscription: "active" } },
    open: (page) => continueSteps(page, 4),
  },

  {
    name: "settings",
    state: { billing: { subscription: "trial" } },
    open: (page) => openTab(page, "Settings"),
  },
  createSettingScene("settings-level", /^Level/),
  createSettingScene("settings-theme", /^Theme/),
  createSettingScene("subscription-trial", /^Subscription/, { billing: { subscription: "trial" } }),
  createSettingScene("subscription-expired", /^Subscription/, {
    billing: { subscription: "expired" },
  }),
  createSettingScene("subscription-unverified", /^Subscription/, UNVERIFIED),
  {
    name: "subscription-manage",
    async open(page) {
      await openSetting(page, /^Subscription/);
      await press(page, "Manage");
    },
  },
  createSettingScene("about", /^About/),
  {
    name: "about-licence",
    async open(page) {
      await openSetting(page, /^About/);
      await press(page, /^Typeface/);
    },
  },
  {
    name: "about-privacy",
    async open(page) {
      await openSetting(page, /^About/);
      // Without a browser to open the server's page in, the app shows its own text.
      await page.evaluate(() => {
        window.open = () => {
          throw new Error("No browser");
        };
      });
      await page.getByRole("link", { name: /^Privacy/ }).click();
      await page.getByRole("dialog").waitFor();
    },
  },
  { name: "dev-panel", open: (page) => page.keyboard.press("Control+.") },
];
